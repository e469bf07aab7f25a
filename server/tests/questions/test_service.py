import pytest

from tests.support.api import parse_error, run_concurrently
from tests.support.organisation import build_question


@pytest.fixture
def question_path(org):
    return f"/questions/{org.question_ids['brakes']}"


def test_created_question_is_listed_as_sent(org):
    body = build_question(
        category="Side <shift>", texts={"en": "Is it <b> & 'safe'?", "pl": "Działa?"}
    )
    org.manager.post("/questions", body)
    [question] = org.manager.get("/questions")["items"]
    assert question.items() >= {**body, "archived": False, "usedBy": []}.items()


def test_blank_translations_are_dropped(org):
    question = org.add_question(texts={"en": "  Horn works? ", "de": " "})
    assert question["texts"] == {"en": "Horn works?"}


@pytest.mark.parametrize(
    ("texts", "field"),
    [
        ({}, "texts"),
        ({"en": " "}, "texts"),
        ({"en": "ab"}, "texts.en"),
        ({"en": "abc", "de": "x" * 201}, "texts.de"),
        ({"xx": "abc"}, "texts.xx"),
    ],
)
def test_invalid_texts_get_422_at_their_field(org, texts, field):
    response = org.manager.request("POST", "/questions", build_question(texts=texts))
    assert parse_error(response) == (422, "validation_failed", field)


def test_update_changes_only_the_given_fields(org, question_path):
    changes = {"texts": {"de": "Hält die Bremse?"}, "mandatory": False}
    org.manager.patch(question_path, changes)
    assert org.manager.get(question_path).items() >= build_question(**changes).items()


def test_archived_question_stays_in_the_list(org):
    org.manager.patch(f"/questions/{org.add_question()['id']}", {"archived": True})
    assert org.manager.list_values("/questions", "archived") == [True]


def test_archived_question_can_be_restored(org, question_path):
    org.manager.patch(question_path, {"archived": True})
    org.manager.patch(question_path, {"archived": False})
    assert org.manager.get(question_path)["archived"] is False


def test_used_by_names_published_checklists_only(org, question_path):
    published = org.add_published_checklist(name="Published")
    org.add_draft(name="Draft")
    assert org.manager.get(question_path)["usedBy"] == [
        {"id": published["id"], "name": "Published"}
    ]


def test_question_of_a_published_checklist_cannot_be_deleted(org, question_path):
    org.add_published_checklist()
    assert parse_error(org.manager.request("DELETE", question_path)) == (409, "question_in_use")


def test_question_stays_in_use_until_its_removal_is_published(org, question_path):
    org.manager.patch(org.checklist_path, {"questionIds": [org.question_ids["tyres"]]})
    assert org.manager.request("DELETE", question_path).status_code == 409

    org.manager.post(f"{org.checklist_path}/publish")
    assert org.manager.request("DELETE", question_path).status_code == 204


def test_question_of_a_withdrawn_checklist_can_be_deleted(org, question_path):
    org.manager.post(f"{org.checklist_path}/withdraw")
    org.manager.delete(question_path)
    assert parse_error(org.manager.request("GET", question_path)) == (404, "not_found")


def test_deleted_question_is_removed_from_drafts(org, question_path):
    draft = org.add_draft()
    org.manager.delete(question_path)
    assert org.manager.get(f"/checklists/{draft['id']}")["questionIds"] == draft["questionIds"][1:]


def test_simultaneous_delete_and_publish_do_not_both_succeed(org, question_path):
    draft = org.add_draft(questionIds=[org.question_ids["brakes"]])
    deletion, publication = run_concurrently(
        lambda: org.manager.request("DELETE", question_path),
        lambda: org.manager.request("POST", f"/checklists/{draft['id']}/publish"),
    )
    assert (deletion.status_code, publication.status_code) in {(204, 409), (409, 200)}
