import pytest

from tests.support.api import create_user, generate_email, parse_error, request_reset
from tests.support.mail import find_reset_code, get_body


@pytest.fixture
def user(mail_client):
    return create_user(mail_client)


def request_code(client, email):
    return client.post("/auth/request-reset-code", json={"email": email})


def test_options_say_whether_mail_is_configured(client, mail_client):
    assert client.get("/auth/options").json() == {"mailConfigured": False}
    assert mail_client.get("/auth/options").json() == {"mailConfigured": True}


def test_request_without_smtp_gets_409(client):
    assert parse_error(request_code(client, generate_email())) == (409, "mail_not_configured")


def test_mailed_code_resets_the_password(mail_client, smtp_server, user):
    request_code(mail_client, user.email.upper())
    [message] = smtp_server.messages
    code = find_reset_code(message)
    assert message["To"] == user.email
    assert code in get_body(message, "html")
    assert request_reset(mail_client, user.email, code).is_success


def test_mail_is_in_the_users_language(mail_client, smtp_server, user):
    user.patch("/me", {"language": "pl"})
    request_code(mail_client, user.email)
    assert "ważny przez 30 minut." in get_body(smtp_server.messages[0])


def test_unknown_email_gets_the_same_responses_and_no_mail(mail_client, smtp_server, user):
    for email in (user.email, generate_email()):
        statuses = [request_code(mail_client, email).status_code for _ in range(4)]
        assert statuses == [204, 204, 204, 429]
    assert [message["To"] for message in smtp_server.messages] == [user.email] * 3


def test_smtp_outage_does_not_change_the_response(mail_client, smtp_server, user):
    smtp_server.stop()
    assert request_code(mail_client, user.email).status_code == 204


def test_request_keeps_a_managers_code_valid(mail_client, org):
    code = org.issue_reset_code(org.driver)
    request_code(mail_client, org.driver.email)
    assert request_reset(mail_client, org.driver.email, code).is_success
