import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from prelift.main import create_app
from tests.support.api import PASSWORD, generate_email, parse_error


@pytest.fixture
def client_without_database(settings):
    url = make_url(settings.database_url).set(database="prelift_missing_database")
    app = create_app(
        settings.model_copy(update={"database_url": url.render_as_string(hide_password=False)})
    )
    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


def test_health_needs_no_database(client_without_database):
    assert client_without_database.get("/health").json() == {"status": "ok"}


def test_unreachable_database_gets_503(client_without_database):
    body = {"email": generate_email(), "password": PASSWORD}
    response = client_without_database.post("/auth/sign-in", json=body)
    assert parse_error(response) == (503, "service_unavailable")


def test_unexpected_failure_has_the_error_shape(client_without_database):
    client_without_database.app.add_api_route("/failure", lambda: 1 / 0)
    assert parse_error(client_without_database.get("/failure")) == (500, "internal_error")


def test_cors_allows_a_configured_origin(client):
    response = client.get("/me", headers={"Origin": "http://app.example"})
    assert response.headers["access-control-allow-origin"] == "http://app.example"


def test_cors_ignores_other_origins(client):
    response = client.get("/health", headers={"Origin": "http://other.example"})
    assert "access-control-allow-origin" not in response.headers
