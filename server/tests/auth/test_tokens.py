from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import Engine, event

from tests.support.api import ApiUser, create_user, parse_error, sign_in

UNAUTHENTICATED = (401, "unauthenticated")


@pytest.fixture
def user(client):
    return create_user(client)


def set_remaining_lifetime(run_sql, user, lifetime):
    expires_at = datetime.now(UTC) + lifetime
    run_sql("UPDATE tokens SET expires_at = $2 WHERE user_id = $1", user.id, expires_at)
    return expires_at


def get_expiry(run_sql, user):
    return run_sql("SELECT expires_at FROM tokens WHERE user_id = $1", user.id)[0]["expires_at"]


def test_sign_out_revokes_the_token_at_once(user):
    user.post("/auth/sign-out")
    assert parse_error(user.request("GET", "/me")) == UNAUTHENTICATED


def test_sign_out_keeps_the_token_of_another_phone(client, user):
    sign_in(client, user.email).post("/auth/sign-out")
    assert user.get("/me")["id"] == user.id


def test_expired_token_gets_401(run_sql, user):
    set_remaining_lifetime(run_sql, user, timedelta(seconds=-1))
    assert parse_error(user.request("GET", "/me")) == UNAUTHENTICATED


def test_use_renews_the_token_to_30_days(run_sql, user):
    set_remaining_lifetime(run_sql, user, timedelta(days=28))
    earliest_expiry = datetime.now(UTC) + timedelta(days=30)
    user.get("/me")
    assert earliest_expiry <= get_expiry(run_sql, user) <= datetime.now(UTC) + timedelta(days=30)


def test_token_is_not_renewed_twice_in_a_day(run_sql, user):
    expires_at = set_remaining_lifetime(run_sql, user, timedelta(days=29, hours=1))
    user.get("/me")
    assert get_expiry(run_sql, user) == expires_at


def test_token_with_another_signature_gets_401(client, user):
    signed_part = user.headers["Authorization"].removeprefix("Bearer ").rpartition(".")[0]
    caller = ApiUser(client, f"{signed_part}.{'A' * 43}")
    assert parse_error(caller.request("GET", "/me")) == UNAUTHENTICATED


def test_malformed_token_gets_401(client):
    assert parse_error(ApiUser(client, "x.y.z").request("GET", "/me")) == UNAUTHENTICATED


def test_authentication_with_membership_costs_one_query(org):
    driver = org.driver
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    response = driver.request("GET", "/members")
    event.remove(Engine, "before_cursor_execute", record_statement)

    assert parse_error(response) == (403, "forbidden")
    assert len(statements) == 1
