from collections import Counter

import pytest

from tests.support.api import (
    NEW_PASSWORD,
    PASSWORD,
    create_user,
    generate_email,
    parse_error,
    request_reset,
    request_sign_in,
    run_concurrently,
)

MAX_ATTEMPTS = 10
RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def limited_email(client, org):
    for _ in range(MAX_ATTEMPTS):
        request_sign_in(client, org.driver.email, "wrong")
    return org.driver.email


def test_limit_also_refuses_the_correct_password(client, limited_email):
    response = request_sign_in(client, limited_email.upper())
    assert parse_error(response) == RATE_LIMITED
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_limit_does_not_affect_other_accounts_at_the_same_address(client, org, limited_email):
    assert request_sign_in(client, org.manager.email).is_success


def test_limit_holds_on_another_server(mail_client, limited_email):
    assert parse_error(request_sign_in(mail_client, limited_email)) == RATE_LIMITED


def test_limit_ends_with_its_window(client, limited_email, run_sql):
    run_sql("UPDATE rate_limits SET expires_at = now()")
    assert request_sign_in(client, limited_email).is_success


def test_password_reset_ends_the_limit(client, org, limited_email):
    request_reset(client, limited_email, org.issue_reset_code(org.driver))
    assert request_sign_in(client, limited_email, NEW_PASSWORD).is_success


def test_successful_sign_ins_are_not_limited(client):
    email = create_user(client).email
    assert all(request_sign_in(client, email).is_success for _ in range(MAX_ATTEMPTS + 1))


def test_parallel_guesses_at_an_unknown_email_are_limited(client):
    email = generate_email()
    responses = run_concurrently(*[lambda: request_sign_in(client, email)] * (MAX_ATTEMPTS + 3))
    assert Counter(response.status_code for response in responses) == {401: MAX_ATTEMPTS, 429: 3}


def test_reset_code_guesses_are_limited(client, org):
    code = org.issue_reset_code(org.driver)
    run_concurrently(*[lambda: request_reset(client, org.driver.email, "WRONG")] * MAX_ATTEMPTS)
    assert parse_error(request_reset(client, org.driver.email, code)) == RATE_LIMITED


def test_invite_code_guesses_are_limited(client, org):
    user = create_user(client)
    for _ in range(MAX_ATTEMPTS):
        user.request("POST", "/orgs/join", {"inviteCode": "WRONG"})
    response = user.request("POST", "/orgs/join", {"inviteCode": org.record["inviteCode"]})
    assert parse_error(response) == RATE_LIMITED


def test_password_guesses_with_a_token_are_limited(client):
    user = create_user(client)
    for _ in range(MAX_ATTEMPTS):
        user.request("POST", "/me/delete", {"password": "wrong"})
    assert parse_error(user.request("POST", "/me/delete", {"password": PASSWORD})) == RATE_LIMITED
