import pytest

from tests.support.api import parse_error
from tests.support.organisation import build_question


def test_driver_downloads_the_published_version(org):
    question_id = org.add_question()["id"]
    checklist = org.add_published_checklist(questionIds=[question_id])
    assert org.driver.get(f"/checklists/by-token/{checklist['qrToken']}") == {
        "checklistId": checklist["id"],
        "version": 1,
        "qrToken": checklist["qrToken"],
        "name": "Electric",
        "area": "Dock",
        "intensity": "normal",
        "languages": ["en", "de"],
        "publishedAt": checklist["publishedAt"],
        "questions": [build_question(id=question_id)],
    }


def test_token_has_22_characters(org):
    assert len(org.checklist["qrToken"]) == 22


def test_edits_do_not_reach_drivers_before_a_publish(org):
    org.manager.patch(org.checklist_path, {"name": "New"})
    org.manager.patch(f"/questions/{org.question_ids['brakes']}", {"okAnswer": "no"})
    snapshot = org.driver.get(org.snapshot_path)
    assert (snapshot["name"], snapshot["questions"][0]["okAnswer"]) == ("Electric", "yes")


def test_printed_token_resolves_to_the_latest_version(org):
    questions = org.driver.get(org.snapshot_path)["questions"]
    org.manager.patch(org.checklist_path, {"questionIds": org.checklist["questionIds"][::-1]})
    org.manager.post(f"{org.checklist_path}/publish")
    snapshot = org.driver.get(org.snapshot_path)
    assert (snapshot["version"], snapshot["questions"]) == (2, questions[::-1])


def test_withdrawn_checklist_gets_410_after_an_earlier_download(org):
    org.driver.get(org.snapshot_path)
    org.manager.post(f"{org.checklist_path}/withdraw")
    assert parse_error(org.driver.request("GET", org.snapshot_path)) == (410, "checklist_withdrawn")


def test_token_of_a_draft_gets_404(org):
    response = org.driver.request("GET", f"/checklists/by-token/{org.add_draft()['qrToken']}")
    assert parse_error(response) == (404, "not_found")


@pytest.mark.parametrize("token", ["unknown", "a%00b", "%ED%A0%BD"])
def test_unknown_token_gets_404(org, token):
    assert parse_error(org.driver.request("GET", f"/checklists/by-token/{token}")) == (
        404,
        "not_found",
    )
