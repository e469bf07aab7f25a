import pytest

from tests.support.api import (
    NEW_PASSWORD,
    ApiUser,
    generate_email,
    parse_error,
    parse_success,
    request_reset,
    run_concurrently,
    sign_in,
)

CODE_INVALID = (422, "reset_code_invalid", "code")


@pytest.fixture
def code(org):
    return org.issue_reset_code(org.driver)


def redeem_code(org, code):
    return request_reset(org.client, org.driver.email, code)


def test_reset_returns_a_token_and_revokes_the_others(client, org, code):
    token = parse_success(redeem_code(org, code))["token"]
    assert ApiUser(client, token).get("/me")["id"] == org.driver.id
    assert org.driver.request("GET", "/me").status_code == 401


def test_code_ignores_letter_case_spaces_and_dashes(client, org, code):
    redeem_code(org, f" {code[:4].lower()} \u2013 {code[4:]}\n")
    assert sign_in(client, org.driver.email, NEW_PASSWORD).get("/me")["id"] == org.driver.id


def test_code_works_once_among_simultaneous_requests(org, code):
    responses = run_concurrently(*[lambda: redeem_code(org, code)] * 3)
    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_is_stored_hashed(org, code, run_sql):
    [row] = run_sql("SELECT reset_codes::text FROM reset_codes WHERE user_id = $1", org.driver.id)
    assert code not in row[0]


def test_expired_code_is_refused(org, code, run_sql):
    run_sql("UPDATE reset_codes SET expires_at = now() WHERE user_id = $1", org.driver.id)
    assert parse_error(redeem_code(org, code)) == CODE_INVALID


def test_new_code_replaces_the_previous_one(org, code):
    org.issue_reset_code(org.driver)
    assert parse_error(redeem_code(org, code)) == CODE_INVALID


def test_code_is_refused_alike_for_another_and_an_unknown_email(client, org, code):
    known, unknown = (
        request_reset(client, email, code) for email in (org.manager.email, generate_email())
    )
    assert parse_error(known) == CODE_INVALID
    assert unknown.text == known.text


@pytest.mark.parametrize("changes", [{"role": "manager"}, {"active": False}])
def test_promotion_and_deactivation_revoke_a_managers_code(org, code, changes):
    org.update_member(org.driver, **changes)
    assert parse_error(redeem_code(org, code)) == CODE_INVALID


@pytest.mark.parametrize("role", ["manager", "driver"])
def test_no_code_is_issued_for_a_current_or_demoted_manager(org, role):
    target = org.add_manager()
    org.update_member(target, role=role)
    response = org.manager.request("POST", f"/members/{target.id}/reset-code")
    assert parse_error(response) == (409, "reset_code_not_allowed")
