"""Mutates a valid request in a few places, because a wholly random one stops at validation."""

from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

MAX_MUTATED_FIELDS = 2

_BOUNDARY_VALUES = [
    *("", " ", "\x00", "abc\x00", "abc\ud83d", "a" * 5000, "%", "../..", "'", "²³⁴", "İİİ"),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *(-1, 0, 2**31, 2**63, float("inf"), float("nan"), None, True, [], {}),
]
_ANY_VALUE = st.recursive(
    st.sampled_from(_BOUNDARY_VALUES) | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=3,
)


def create_request_strategy(operation, valid_values, record_ids):
    """Generate field values by name. A generated UUID is usually one of `record_ids`."""
    formats = {"uuid": st.sampled_from(record_ids) | st.uuids().map(str)}

    def generate_field(name, schema):
        if name in valid_values:
            return st.just(valid_values[name])
        return from_schema(schema, custom_formats=formats)

    required, optional = {}, {}
    for name, schema in operation.field_schemas.items():
        fields = required if name in operation.required_fields else optional
        fields[name] = generate_field(name, schema)
    valid_requests = st.fixed_dictionaries(required, optional=optional)
    if not operation.field_schemas:
        return valid_requests

    mutations = {
        name: _create_mutation_strategy(valid_values.get(name), schema, formats)
        for name, schema in operation.field_schemas.items()
    }
    return _mutate_object(valid_requests, mutations)


def _create_mutation_strategy(value, schema, formats):
    """Replace `value` with one that matches `schema` or with any value, or mutate a part of it."""
    if isinstance(value, bytes):
        return _mutate_bytes(value) | st.binary() | st.text()
    strategy = (
        from_schema(schema, custom_formats=formats) | st.sampled_from(_BOUNDARY_VALUES) | _ANY_VALUE
    )
    if isinstance(value, list):
        first_items = _create_mutation_strategy(value[0], schema.get("items", {}), formats)
        return first_items.map(lambda item: [item, *value[1:]]) | st.just(value * 2) | strategy
    if isinstance(value, dict):
        properties = schema.get("properties", {})
        mutations = {
            name: _create_mutation_strategy(item, properties.get(name, {"type": "string"}), formats)
            for name, item in value.items()
        }
        return _mutate_object(st.just(value), mutations) | strategy
    return strategy


@st.composite
def _mutate_object(draw, objects, mutations):
    values = dict(draw(objects))
    for name in draw(st.lists(st.sampled_from(list(mutations)), max_size=MAX_MUTATED_FIELDS)):
        is_omitted = draw(st.integers(0, 9)) == 9
        if is_omitted:
            values.pop(name, None)
        else:
            values[name] = draw(mutations[name])
    return values


@st.composite
def _mutate_bytes(draw, content):
    start = draw(st.integers(0, len(content)))
    end = draw(st.integers(start, len(content)))
    return content[:start] + draw(st.binary()) + content[end:]
