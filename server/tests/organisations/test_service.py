import re

import pytest

from tests.support.api import create_user, parse_error
from tests.support.organisation import ORGANISATION


def test_creator_becomes_the_manager(org):
    assert org.manager.get("/me")["membership"] == {"role": "manager", "active": True}


def test_manager_reads_an_invite_code_without_look_alike_characters(org):
    assert re.fullmatch(r"[^01OILa-z]{8}", org.manager.get("/orgs/current")["inviteCode"])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("languages", []),
        ("languages", ["en", "en"]),
        ("timeZone", "Mars/Olympus"),
        ("timeZone", "Europe"),
        ("timeZone", "\0"),
    ],
)
def test_invalid_field_gets_422(client, field, value):
    response = create_user(client).request("POST", "/orgs", {**ORGANISATION, field: value})
    assert parse_error(response) == (422, "validation_failed", field)


def test_invite_code_ignores_letter_case_spaces_and_hyphens(client, org):
    code = org.record["inviteCode"].lower()
    account = create_user(client).post("/orgs/join", {"inviteCode": f" {code[:4]} - {code[4:]} "})
    assert account["organisation"]["id"] == org.record["id"]


def test_unknown_invite_code_gets_404(client):
    response = create_user(client).request("POST", "/orgs/join", {"inviteCode": "00000000"})
    assert parse_error(response) == (404, "invite_code_invalid", "inviteCode")


def test_member_cannot_join_a_second_organisation(org, other_org):
    body = {"inviteCode": other_org.record["inviteCode"]}
    assert parse_error(org.driver.request("POST", "/orgs/join", body)) == (409, "already_member")


def test_member_cannot_create_a_second_organisation(org):
    assert parse_error(org.driver.request("POST", "/orgs", ORGANISATION)) == (409, "already_member")


def test_deactivated_member_cannot_rejoin(org, run_sql):
    run_sql("UPDATE members SET active = false WHERE user_id = $1", org.driver.id)
    body = {"inviteCode": org.record["inviteCode"]}
    assert parse_error(org.driver.request("POST", "/orgs/join", body)) == (409, "already_member")
