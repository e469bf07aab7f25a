"""The server runs with uvicorn's default logging, which includes the access log."""

import json
from uuid import uuid4

import pytest

from tests.support.api import NEW_PASSWORD, PASSWORD, request_reset, request_sign_in, sign_in
from tests.support.database import execute_sql
from tests.support.mail import find_reset_code
from tests.support.servers import ServerProcess, open_live_socket, receive_event, wait_until


@pytest.fixture
def read_log(server, log_path):
    """Return the server's output since the start of the test."""
    offset = len(log_path.read_text())

    def read_until_marker():
        marker = uuid4().hex
        server.client.get("/health", params={"marker": marker})
        wait_until(lambda: marker in log_path.read_text())
        return log_path.read_text()[offset:]

    return read_until_marker


@pytest.fixture
def failing_organisation_update(org, cluster):
    """PostgreSQL's error for a violated check quotes the whole row."""
    statement = "ALTER TABLE organisations ADD CONSTRAINT test_failure CHECK (false) NOT VALID"
    execute_sql(cluster.url, statement)
    yield
    execute_sql(cluster.url, "ALTER TABLE organisations DROP CONSTRAINT test_failure")


def test_access_log_holds_no_qr_token(org, read_log):
    org.driver.get(org.snapshot_path)
    log = read_log()
    assert "GET /checklists/by-token/" in log
    assert org.checklist["qrToken"] not in log


def test_account_requests_log_no_password_token_or_code(org, server, smtp_server, read_log):
    client, email, invite_code = server.client, org.driver.email, org.record["inviteCode"]
    token = sign_in(client, email).token
    request_sign_in(client, email, "wrong password")
    request_sign_in(client, "invalid email")
    org.driver.request("POST", "/orgs/join", {"inviteCode": invite_code})
    with open_live_socket(client, json.dumps({"token": token})) as socket:
        receive_event(socket)
    client.post("/auth/request-reset-code", json={"email": email})
    wait_until(lambda: smtp_server.messages)
    mailed_code = find_reset_code(smtp_server.messages[0])
    issued_code = org.issue_reset_code(org.driver)
    new_token = request_reset(client, email, mailed_code).json()["token"]
    request_reset(client, email, issued_code)

    log = read_log()
    secrets = [PASSWORD, NEW_PASSWORD, "wrong password", token, new_token, org.manager.token]
    secrets += [invite_code, mailed_code, issued_code]
    assert "POST /auth/reset-password" in log
    assert [secret for secret in secrets if secret in log] == []


@pytest.mark.usefixtures("failing_organisation_update")
def test_traceback_holds_neither_parameters_nor_rows(org, read_log):
    # uvicorn closes a connection after a 500, so the next request must not reuse it.
    org.manager.headers["Connection"] = "close"
    response = org.manager.request("PATCH", "/orgs/current", {"name": "Secret parameter"})
    log = read_log()
    assert response.status_code == 500
    assert "in update_organisation" in log
    assert "CheckViolationError 23514 test_failure" in log
    assert "Secret parameter" not in log
    assert org.record["inviteCode"] not in log


def test_database_outage_logs_no_database_password(org, cluster, read_log):
    cluster.stop()
    org.driver.request("GET", "/trucks")
    log = read_log()
    assert "The database is unavailable" in log
    assert cluster.password not in log


def test_malformed_database_url_logs_no_password(settings, tmp_path):
    # The unescaped slash makes the parser report the password as an invalid port.
    database_url = "postgresql://prelift:hunter2/x@127.0.0.1/prelift"
    log_path = tmp_path / "server.log"
    with (
        log_path.open("a") as log_file,
        ServerProcess(settings, log_file, database_url=database_url),
    ):
        wait_until(lambda: "LISTEN connection failed" in log_path.read_text())
    assert "hunter2" not in log_path.read_text()
