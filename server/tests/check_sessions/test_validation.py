from uuid import uuid4

import pytest

from tests.support.api import parse_error


def get_refusal(org, values=None, **overrides):
    return parse_error(
        org.driver.request("POST", "/sessions", org.build_check(values, **overrides))
    )


@pytest.mark.parametrize("state", ["passed", "abandoned", "failed"])
def test_shutdown_answer_fails_the_check_whatever_the_phone_claims(org, state):
    receipt = org.upload_check(
        {"hydraulics": "yes", "tyres": None}, state=state, unlockConfirmed=True
    )
    assert (receipt["state"], receipt["unlockConfirmed"]) == ("failed", False)


@pytest.mark.parametrize(
    "values", [{"brakes": None}, {"tyres": "no"}], ids=["unanswered", "no photo"]
)
def test_pass_that_breaks_the_pass_rule_gets_422(org, values):
    assert get_refusal(org, values) == (422, "pass_rule_violated", "state")


def test_unlock_of_an_incomplete_check_gets_422(org):
    refusal = get_refusal(org, {"brakes": None}, state="abandoned", unlockConfirmed=True)
    assert refusal == (422, "pass_rule_violated", "state")


def test_declared_photo_satisfies_the_pass_rule_before_it_arrives(org):
    assert org.upload_check({"tyres": "no"}, photos=[org.build_photo("tyres")])["state"] == "passed"


def test_answers_are_evaluated_against_their_own_version(org):
    check = org.build_check({"brakes": "no"})
    org.manager.patch(f"/questions/{org.question_ids['brakes']}", {"okAnswer": "no"})
    org.manager.post(f"{org.checklist_path}/publish")
    assert org.upload_check({"brakes": "no"}, version=2)["state"] == "passed"
    assert org.driver.post("/sessions", check)["state"] == "failed"


def test_answer_to_an_unknown_question_gets_422(org):
    answer = {**org.build_check()["answers"][0], "questionId": str(uuid4())}
    assert get_refusal(org, answers=[answer]) == (422, "validation_failed", "answers")


def test_question_answered_twice_gets_422(org):
    assert get_refusal(org, answers=org.build_check()["answers"] * 2) == (
        422,
        "validation_failed",
        "answers",
    )


def test_photo_of_an_unknown_question_gets_422(org):
    photo = {"id": str(uuid4()), "questionId": str(uuid4())}
    assert get_refusal(org, photos=[photo]) == (422, "validation_failed", "photos")


def test_sixth_photo_of_a_question_gets_422(org):
    photos = [org.build_photo("tyres") for _ in range(6)]
    assert get_refusal(org, {"tyres": "no"}, photos=photos) == (422, "validation_failed", "photos")


def test_note_over_300_characters_gets_422(org):
    photos = [org.build_photo("tyres", "x" * 301)]
    assert get_refusal(org, {"tyres": "no"}, photos=photos) == (
        422,
        "validation_failed",
        "photos.0.note",
    )


@pytest.mark.parametrize(
    ("field", "value"),
    [("state", "in_progress"), ("version", 10**30), ("startedAt", "2025-01-01T00:00:00")],
)
def test_invalid_field_gets_422(org, field, value):
    assert get_refusal(org, **{field: value}) == (422, "validation_failed", field)
