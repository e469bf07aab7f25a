import pytest
from anyio import to_thread

from prelift.auth import service
from tests.support.api import (
    NEW_PASSWORD,
    PASSWORD,
    ApiUser,
    create_user,
    generate_email,
    parse_error,
    parse_success,
    request_sign_in,
    sign_in,
)


def sign_up(client, **overrides):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Ada", "language": "pl"}
    return client.post("/auth/sign-up", json=body | overrides)


def test_sign_up_returns_a_token_of_the_new_account(client):
    token = parse_success(sign_up(client))["token"]
    account = ApiUser(client, token).get("/me")
    assert (account["displayName"], account["language"]) == ("Ada", "pl")


def test_password_is_stored_as_an_argon2_hash(client, run_sql):
    email = generate_email()
    sign_up(client, email=email)
    [row] = run_sql("SELECT password_hash FROM credentials WHERE email = $1", email)
    assert row["password_hash"].startswith("$argon2id$")


def test_email_ignores_letter_case_and_surrounding_spaces(client):
    email = generate_email()
    sign_up(client, email=f" {email.upper()} ")
    assert sign_in(client, email.title()).get("/me")["email"] == email


def test_registered_email_gets_409(client):
    response = sign_up(client, email=create_user(client).email.upper())
    assert parse_error(response) == (409, "email_taken", "email")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ada"),
        ("email", "ada@example.com\nBcc: eve@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", "  "),
    ],
)
def test_invalid_sign_up_field_gets_422(client, field, value):
    assert parse_error(sign_up(client, **{field: value})) == (422, "validation_failed", field)


@pytest.mark.parametrize("password", ["wrong", f"{PASSWORD}\0"])
def test_wrong_password_gets_401(client, password):
    body = {"email": create_user(client).email, "password": password}
    assert parse_error(client.post("/auth/sign-in", json=body)) == (401, "invalid_credentials")


def test_password_with_a_lone_surrogate_gets_422(client):
    user = create_user(client)
    response = user.request("POST", "/auth/sign-in", {"email": user.email, "password": "\ud83d"})
    assert parse_error(response) == (422, "validation_failed", "password")


def test_unknown_email_is_indistinguishable_from_a_wrong_password(client):
    known, unknown = (
        client.post("/auth/sign-in", json={"email": email, "password": "wrong"})
        for email in (create_user(client).email, generate_email())
    )
    assert (unknown.status_code, unknown.text) == (known.status_code, known.text)


def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user.request("POST", "/auth/change-password", body)


def test_password_change_replaces_the_password(client):
    user = create_user(client)
    change_password(user)
    assert request_sign_in(client, user.email).status_code == 401
    assert request_sign_in(client, user.email, NEW_PASSWORD).is_success


def test_password_change_leaves_only_the_returned_token_valid(client):
    user = create_user(client)
    other_phone = sign_in(client, user.email)
    renewed = ApiUser(client, parse_success(change_password(user))["token"])
    statuses = [caller.request("GET", "/me").status_code for caller in (user, other_phone, renewed)]
    assert statuses == [401, 401, 200]


def test_wrong_current_password_gets_422_and_keeps_the_token(client):
    user = create_user(client)
    response = change_password(user, "wrong")
    assert parse_error(response) == (422, "password_incorrect", "currentPassword")
    assert user.get("/me")["id"] == user.id


def test_sign_in_fails_when_the_password_changes_during_verification(client, run_sql, monkeypatch):
    user = create_user(client)

    async def verify_during_change(*_):
        statement = "UPDATE credentials SET password_hash = 'changed' WHERE user_id = $1"
        await to_thread.run_sync(run_sql, statement, user.id)
        return True

    monkeypatch.setattr(service, "verify_password", verify_during_change)
    assert request_sign_in(client, user.email).status_code == 401


def test_email_ignores_the_case_of_a_turkish_dotted_i(client, run_sql):
    user = create_user(client)
    run_sql("UPDATE credentials SET email = 'ismail' || email WHERE user_id = $1", user.id)
    assert request_sign_in(client, f"İsmail{user.email}").status_code == 200
