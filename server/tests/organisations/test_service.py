import re

import pytest

from tests.support.api import PASSWORD, create_user, parse_error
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


def test_update_reaches_the_members_account(org):
    changes = {"name": "North Site", "languages": ["pl", "en"], "timeZone": "Europe/Warsaw"}
    org.manager.patch("/orgs/current", changes)
    assert org.driver.get("/me")["organisation"] == {"id": org.record["id"], **changes}


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("languages", []), ("timeZone", "Berlin")]
)
def test_invalid_update_gets_422(org, field, value):
    response = org.manager.request("PATCH", "/orgs/current", {field: value})
    assert parse_error(response) == (422, "validation_failed", field)


def request_join(client, organisation):
    return create_user(client).request(
        "POST", "/orgs/join", {"inviteCode": organisation["inviteCode"]}
    )


def test_rotation_replaces_the_invite_code(client, org):
    rotated = org.manager.post("/orgs/current/rotate-invite-code")
    assert request_join(client, org.record).status_code == 404
    assert request_join(client, rotated).status_code == 200


def test_organisation_without_a_manager_cannot_be_joined(client, org):
    org.manager.post("/me/delete", {"password": PASSWORD})
    assert request_join(client, org.record).status_code == 404


def test_time_zone_list_omits_legacy_names(client):
    names = set(create_user(client).get("/orgs/time-zones")["items"])
    assert names >= {"Europe/Berlin", "America/Argentina/Buenos_Aires", "UTC"}
    assert names.isdisjoint({"EST5EDT", "Etc/GMT+1", "US/Eastern"})
