from uuid import uuid4

import pytest

from tests.support.api import parse_error, run_concurrently


def test_new_checklist_is_a_draft(org):
    expected = {**org.build_checklist(), "status": "draft", "version": 0, "questionCount": 4}
    assert org.add_draft().items() >= expected.items()


@pytest.mark.parametrize(
    "question_ids",
    [[], [str(uuid4()) for _ in range(61)], [str(uuid4())] * 2],
    ids=["empty", "too many", "repeated"],
)
def test_invalid_question_list_gets_422(org, question_ids):
    response = org.manager.request(
        "POST", "/checklists", org.build_checklist(questionIds=question_ids)
    )
    assert parse_error(response) == (422, "validation_failed", "questionIds")


def test_other_organisations_question_cannot_be_selected(org, other_org):
    response = org.manager.request("POST", "/checklists", other_org.build_checklist())
    assert parse_error(response) == (404, "not_found", "questionIds")


def test_other_organisations_question_cannot_be_added(org, other_org):
    response = org.manager.request("PATCH", org.checklist_path, other_org.build_checklist())
    assert parse_error(response) == (404, "not_found", "questionIds")


def test_archived_question_cannot_be_selected(org):
    org.manager.patch(f"/questions/{org.question_ids['tyres']}", {"archived": True})
    response = org.manager.request("POST", "/checklists", org.build_checklist())
    assert parse_error(response) == (409, "question_archived", "questionIds")


def test_checklist_with_an_archived_question_can_be_reordered(org):
    question_ids = org.checklist["questionIds"][::-1]
    org.manager.patch(f"/questions/{question_ids[0]}", {"archived": True})
    org.manager.patch(org.checklist_path, {"questionIds": question_ids})
    assert org.manager.get(org.checklist_path)["questionIds"] == question_ids


def test_simultaneous_publishes_get_different_versions(org):
    path = f"/checklists/{org.add_draft()['id']}/publish"
    checklists = run_concurrently(*[lambda: org.manager.post(path)] * 5)
    assert sorted(checklist["version"] for checklist in checklists) == [1, 2, 3, 4, 5]


def test_draft_whose_questions_were_deleted_cannot_be_published(org):
    question_id = org.add_question()["id"]
    draft = org.add_draft(questionIds=[question_id])
    org.manager.delete(f"/questions/{question_id}")
    response = org.manager.request("POST", f"/checklists/{draft['id']}/publish")
    assert parse_error(response) == (409, "checklist_empty", "questionIds")


def test_publishing_ends_a_withdrawal(org):
    org.manager.post(f"{org.checklist_path}/withdraw")
    checklist = org.manager.post(f"{org.checklist_path}/publish")
    assert (checklist["status"], checklist["version"]) == ("published", 2)


def test_withdrawal_shows_on_the_assigned_trucks(org):
    truck_path = org.truck_path
    org.manager.post(f"{org.checklist_path}/withdraw")
    assert org.manager.get(truck_path)["checklist"]["status"] == "withdrawn"


def test_withdrawal_reassigns_only_its_own_trucks(org):
    org.add_truck(fleetNumber="1", checklistId=org.checklist["id"])
    org.add_truck(fleetNumber="2")
    replacement_id = org.add_published_checklist()["id"]
    org.manager.post(f"{org.checklist_path}/withdraw", {"replacementChecklistId": replacement_id})
    assert org.manager.list_values("/trucks", "checklistId") == [replacement_id, None]


@pytest.mark.parametrize(
    ("get_replacement", "expected"),
    [
        (lambda org, _: org.add_draft(), (409, "checklist_not_published")),
        (lambda org, _: org.checklist, (422, "validation_failed")),
        (lambda _, other_org: other_org.checklist, (404, "not_found")),
    ],
    ids=["draft", "itself", "other organisation"],
)
def test_invalid_replacement_prevents_the_withdrawal(org, other_org, get_replacement, expected):
    body = {"replacementChecklistId": get_replacement(org, other_org)["id"]}
    response = org.manager.request("POST", f"{org.checklist_path}/withdraw", body)
    assert parse_error(response) == (*expected, "replacementChecklistId")
    assert org.manager.get(org.checklist_path)["status"] == "published"


def test_draft_cannot_be_withdrawn(org):
    response = org.manager.request("POST", f"/checklists/{org.add_draft()['id']}/withdraw")
    assert parse_error(response) == (409, "checklist_not_published")


def test_duplicate_is_a_draft_with_its_own_token(org):
    duplicate = org.manager.post(f"{org.checklist_path}/duplicate", {"name": "Copy"})
    assert duplicate.items() >= org.build_checklist(name="Copy", status="draft", version=0).items()
    assert duplicate["qrToken"] != org.checklist["qrToken"]


def test_draft_can_be_deleted(org):
    org.manager.delete(f"/checklists/{org.add_draft()['id']}")
    assert org.manager.list_values("/checklists") == []


def test_published_checklist_cannot_be_deleted(org):
    assert parse_error(org.manager.request("DELETE", org.checklist_path)) == (
        409,
        "checklist_not_draft",
    )
