from prelift.models import ChecklistRow, MemberRow, QuestionRow, TruckRow
from prelift.organisations.limits import MAX_ROW_COUNTS
from tests.support.api import create_user, parse_error, run_concurrently
from tests.support.organisation import build_question, build_truck

LIMIT_REACHED = (409, "limit_reached")


def test_simultaneous_questions_do_not_exceed_the_limit(org, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, QuestionRow, 2)
    responses = run_concurrently(
        *[lambda: org.manager.request("POST", "/questions", build_question())] * 5
    )
    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409, 409]


def test_import_over_the_question_limit_creates_nothing(org, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, QuestionRow, 2)
    response = org.manager.request("POST", "/starter-checklists/diesel/import")
    assert parse_error(response) == LIMIT_REACHED
    assert org.manager.list_values("/questions") == []


def test_checklist_over_the_limit_gets_409(org, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, ChecklistRow, 1)
    org.add_draft()
    response = org.manager.request("POST", "/checklists", org.build_checklist())
    assert parse_error(response) == LIMIT_REACHED


def test_duplicate_over_the_checklist_limit_gets_409(org, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, ChecklistRow, 1)
    response = org.manager.request("POST", f"{org.checklist_path}/duplicate")
    assert parse_error(response) == LIMIT_REACHED


def test_truck_limit_counts_only_the_organisations_trucks(org, other_org, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, TruckRow, 1)
    other_org.add_truck()
    org.add_truck()
    assert parse_error(org.manager.request("POST", "/trucks", build_truck())) == LIMIT_REACHED


def test_member_over_the_limit_gets_409(client, org, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, MemberRow, 1)
    body = {"inviteCode": org.record["inviteCode"]}
    assert parse_error(create_user(client).request("POST", "/orgs/join", body)) == LIMIT_REACHED
