import json
import re

from prelift.export_openapi import OPENAPI_PATH, render_openapi


def find_references(node):
    return set(re.findall(r"#/components/schemas/([\w-]+)", json.dumps(node)))


def test_committed_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


def test_every_response_field_is_required():
    document = json.loads(render_openapi())
    schemas = document["components"]["schemas"]
    operations = [operation for path in document["paths"].values() for operation in path.values()]
    names = find_references([operation["responses"] for operation in operations])
    while nested_names := find_references([schemas[name] for name in names]) - names:
        names |= nested_names

    optional_fields = [
        f"{name}.{field}"
        for name in names
        for field in schemas[name].get("properties", [])
        if field not in schemas[name].get("required", [])
    ]
    assert "AssignedChecklist" in names
    assert optional_fields == []
