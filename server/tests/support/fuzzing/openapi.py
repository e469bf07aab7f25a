"""The operations of openapi.json, each with its parameters and body as one set of fields."""

import json
from urllib.parse import quote

from prelift.export_openapi import OPENAPI_PATH

_DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))


def _inline_references(node):
    if isinstance(node, list):
        return [_inline_references(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return _inline_references(_DOCUMENT["components"]["schemas"][node["$ref"].split("/")[-1]])
    return {key: _inline_references(value) for key, value in node.items()}


def _encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def _quote_value(value):
    # An HTTP client would resolve the path segments "." and "..".
    return quote(_encode_value(value), safe="").replace(".", "%2E")


class Operation:
    def __init__(self, method, path, definition):
        self.id = definition["operationId"]
        self.method = method.upper()
        self.path = path
        self.responses = definition["responses"]

        body = definition.get("requestBody", {}).get("content", {})
        self._media_type = next(iter(body), None)
        body_schema = body[self._media_type]["schema"] if body else {}
        # An optional body is a union of its schema and null.
        body_schema = body_schema.get("anyOf", [body_schema])[0]

        self.field_schemas = dict(body_schema.get("properties", {}))
        self.required_fields = set(body_schema.get("required", []))
        self._locations = dict.fromkeys(self.field_schemas, "body")
        for parameter in definition.get("parameters", []):
            self.field_schemas[parameter["name"]] = parameter["schema"]
            self._locations[parameter["name"]] = parameter["in"]
            if parameter["required"]:
                self.required_fields.add(parameter["name"])

    def send_request(self, user, values):
        path, query, body = self.path, [], {}
        for name, location in self._locations.items():
            if location == "path":
                path = path.replace(f"{{{name}}}", _quote_value(values.get(name, "")))
            elif name in values and location == "query":
                query.append(f"{name}={_quote_value(values[name])}")
            elif name in values:
                body[name] = values[name]

        url = f"{path}?{'&'.join(query)}"
        if self._media_type == "multipart/form-data":
            parts = {
                name: ("photo.jpg" if isinstance(value, bytes) else None, _encode_value(value))
                for name, value in body.items()
            }
            return user.request(self.method, url, files=parts)
        return user.request(self.method, url, body if self._media_type else None)


OPERATIONS = [
    Operation(method, path, _inline_references(definition))
    for path, definitions in _DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
