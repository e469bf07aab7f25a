import json
import re

from prelift.export_openapi import OPENAPI_PATH, render_openapi


def find_references(node):
    return set(re.findall(r"#/components/schemas/([\w-]+)", json.dumps(node)))


def load_referenced_schemas(operation_key):
    """Return the schemas that `operation_key` of any operation refers to, at any depth."""
    document = json.loads(render_openapi())
    schemas = document["components"]["schemas"]
    operations = [operation for path in document["paths"].values() for operation in path.values()]
    names = find_references([operation.get(operation_key) for operation in operations])
    while nested_names := find_references([schemas[name] for name in names]) - names:
        names |= nested_names
    return {name: schemas[name] for name in names}


def test_committed_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


def test_every_response_field_is_required():
    schemas = load_referenced_schemas("responses")
    optional_fields = [
        f"{name}.{field}"
        for name in schemas
        for field in schemas[name].get("properties", [])
        if field not in schemas[name].get("required", [])
    ]
    assert "AssignedChecklist" in schemas
    assert optional_fields == []


def test_every_request_list_has_a_maximum_length():
    lists = {
        f"{name}.{field}": variant
        for name, schema in load_referenced_schemas("requestBody").items()
        for field, definition in schema.get("properties", {}).items()
        for variant in definition.get("anyOf", [definition])
        if variant.get("type") == "array"
    }
    assert "ChecklistUpdate.questionIds" in lists
    assert [name for name, schema in lists.items() if "maxItems" not in schema] == []
