from functools import partial

from prelift.starter_checklists.catalogue import STARTER_CHECKLISTS, STARTER_QUESTIONS
from tests.support.api import parse_error, run_concurrently


def import_starter(org, key):
    return org.manager.post(f"/starter-checklists/{key}/import")


def import_shared_question(org):
    """Import a checklist, and return the id of a question that every starter has."""
    return import_starter(org, "diesel")["checklist"]["questionIds"][0]


def test_list_and_draft_are_named_in_the_callers_language(org):
    org.manager.patch("/me", {"language": "de"})
    starter = {"key": "reach_truck", "name": "Schubmaststapler", "questionCount": 19}
    assert starter in org.manager.get("/starter-checklists")["items"]
    draft = import_starter(org, "reach_truck")["checklist"]
    assert (draft["name"], draft["status"]) == ("Schubmaststapler", "draft")


def test_published_import_reaches_drivers_in_order_and_in_all_languages(org):
    draft = import_starter(org, "lpg")["checklist"]
    org.manager.post(f"/checklists/{draft['id']}/publish")
    snapshot = org.driver.get(f"/checklists/by-token/{draft['qrToken']}")
    expected = [STARTER_QUESTIONS[key].texts for key in STARTER_CHECKLISTS["lpg"].question_keys]
    assert [question["texts"] for question in snapshot["questions"]] == expected


def test_simultaneous_imports_duplicate_no_question(org, other_org):
    import_starter(other_org, "diesel")
    run_concurrently(*(partial(import_starter, org, key) for key in STARTER_CHECKLISTS))
    assert len(org.manager.list_values("/questions")) == len(STARTER_QUESTIONS)


def test_edited_question_is_reused_as_edited(org):
    path = f"/questions/{import_shared_question(org)}"
    edited = org.manager.patch(path, {"texts": {"en": "Any oil?"}, "category": "Leaks"})
    assert edited["id"] in import_starter(org, "lpg")["checklist"]["questionIds"]
    assert org.manager.get(path) == edited


def test_archived_question_is_omitted_and_reported(org):
    question_id = import_shared_question(org)
    org.manager.patch(f"/questions/{question_id}", {"archived": True})
    result = import_starter(org, "lpg")
    assert result["archivedQuestionIds"] == [question_id]
    assert result["checklist"]["questionCount"] == 19


def test_deleted_question_is_created_again(org):
    org.manager.delete(f"/questions/{import_shared_question(org)}")
    assert import_starter(org, "diesel")["checklist"]["questionCount"] == 20


def test_unknown_key_gets_422(org):
    response = org.manager.request("POST", "/starter-checklists/crane/import")
    assert parse_error(response) == (422, "validation_failed", "key")
