"""Fuzzes every route of openapi.json. FUZZ_EXAMPLES sets the number of requests per route."""

import os

import hypothesis
import pytest
from fastapi.testclient import TestClient
from jsonschema import Draft202012Validator, FormatChecker
from passlib.context import CryptContext

from prelift.auth import passwords
from prelift.main import create_app
from tests.support.api import MINIMAL_COST_HASHER
from tests.support.database import execute_sql
from tests.support.fuzzing.openapi import OPERATIONS
from tests.support.fuzzing.scenario import Scenario
from tests.support.fuzzing.strategies import create_request_strategy
from tests.support.mail import SmtpServer

FUZZ_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLES", "15")),
    derandomize="FUZZ_EXAMPLES" not in os.environ,
    # Requests change the server's state, so a failure cannot be replayed for shrinking.
    phases=[hypothesis.Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture(scope="module")
def fuzz_client(settings):
    with SmtpServer() as smtp_server, pytest.MonkeyPatch.context() as patch:
        patch.setattr(passwords, "_context", CryptContext([MINIMAL_COST_HASHER]))
        with TestClient(create_app(settings.model_copy(update=smtp_server.settings))) as client:
            client.app.state.scheduler.pause()
            yield client
    execute_sql(settings.database_url, "DELETE FROM defect_mail_outbox")


@pytest.fixture(scope="module")
def read_only_scenario(fuzz_client):
    return Scenario(fuzz_client)


@pytest.fixture
def scenario(fuzz_client, read_only_scenario, operation):
    return read_only_scenario if operation.method == "GET" else Scenario(fuzz_client)


def assert_matches_schema(operation, response):
    status = str(response.status_code) if response.is_success else "default"
    media_types = operation.responses[status].get("content")
    if media_types is None:
        assert response.content == b""
        return
    media_type = response.headers["Content-Type"].split(";")[0]
    assert media_type in media_types
    if media_type == "application/json":
        schema = media_types[media_type]["schema"]
        Draft202012Validator(schema, format_checker=FormatChecker()).validate(response.json())


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_response_matches_its_schema_and_is_no_server_error(scenario, operation):
    valid_values = scenario.build_valid_values(operation)
    status_codes = set()

    @FUZZ_SETTINGS
    @hypothesis.given(create_request_strategy(operation, valid_values, scenario.record_ids))
    def check_response(values):
        response = operation.send_request(scenario.get_caller(operation), values)
        assert response.status_code < 500, response.text
        assert_matches_schema(operation, response)
        status_codes.add(response.status_code)
        if response.status_code == 429:
            scenario.clear_rate_limits()

    check_response()
    assert min(status_codes) < 300, "No request passed through the whole handler"
