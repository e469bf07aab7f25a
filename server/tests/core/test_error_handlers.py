import pytest

from prelift.core.body_limit import MAX_JSON_BYTES, MAX_MULTIPART_BYTES
from tests.support.api import parse_error
from tests.support.organisation import build_question

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_gets_404(client):
    assert parse_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_gets_405(client):
    assert parse_error(client.put("/health")) == (405, "method_not_allowed")


def test_oversized_json_gets_413(client):
    response = client.post("/auth/sign-in", json={"email": "x" * MAX_JSON_BYTES})
    assert parse_error(response) == (413, "payload_too_large")


def test_oversized_body_without_content_length_gets_413(client):
    chunks = iter([b" " * MAX_JSON_BYTES, b"{}"])
    response = client.post("/auth/sign-in", content=chunks, headers=JSON_HEADERS)
    assert parse_error(response) == (413, "payload_too_large")


def test_oversized_multipart_body_gets_413(client):
    response = client.post("/sessions/1/photos", files={"file": bytes(MAX_MULTIPART_BYTES)})
    assert parse_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000],
    ids=["empty", "truncated", "array", "binary", "deeply nested", "huge integer"],
)
def test_malformed_json_is_a_validation_error(client, content):
    response = client.post("/auth/sign-in", content=content, headers=JSON_HEADERS)
    assert parse_error(response) in {(400, "validation_failed"), (422, "validation_failed")}


def test_malformed_multipart_body_is_a_validation_error(client):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = client.post("/sessions/1/photos", content=b"not multipart", headers=headers)
    assert parse_error(response) == (400, "validation_failed")


def test_validation_error_names_every_field_in_camel_case(client):
    response = client.post("/auth/sign-up", json={"email": "a@example.com", "language": "xx"})
    assert parse_error(response) == (
        422,
        "validation_failed",
        "password",
        "displayName",
        "language",
    )


def test_validation_error_does_not_echo_the_password(client):
    response = client.post("/auth/sign-up", json={"password": "hunter2"})
    assert response.status_code == 422
    assert "hunter2" not in response.text


def test_lone_surrogate_in_a_key_is_a_validation_error(org):
    response = org.manager.request("POST", "/questions", build_question(texts={"\ud83d": "Text"}))
    assert parse_error(response)[:2] == (422, "validation_failed")


def test_malformed_path_id_names_the_parameter(org):
    assert parse_error(org.manager.request("GET", "/trucks/1")) == (422, "validation_failed", "id")
