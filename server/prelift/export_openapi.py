"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from prelift.live.schemas import LiveEvent
from prelift.main import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket, so no route refers to its messages.
    event_schema = LiveEvent.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"].update(event_schema.pop("$defs"), LiveEvent=event_schema)
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
