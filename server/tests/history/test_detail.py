import pytest

from tests.support.images import upload_photo


def test_questions_are_shown_as_they_were_asked(org):
    receipt = org.upload_check()
    org.manager.patch(f"/questions/{org.question_ids['brakes']}", {"texts": {"en": "Edited?"}})
    org.manager.post(f"{org.checklist_path}/publish")
    assert org.get_answers(receipt["id"])["brakes"]["question"]["texts"] == {
        "en": "Check the brakes?"
    }


@pytest.mark.parametrize(
    ("values", "state", "expected"),
    [
        ({"mirrors": None}, "passed", ["ok", "skipped", "ok", "ok"]),
        (
            {"mirrors": None, "hydraulics": "yes", "tyres": None},
            "failed",
            ["ok", "skipped", "defect", "unanswered"],
        ),
        (
            {"hydraulics": None, "tyres": None},
            "abandoned",
            ["ok", "ok", "unanswered", "unanswered"],
        ),
    ],
)
def test_each_question_has_a_result(org, values, state, expected):
    answers = org.get_answers(org.upload_check(values, state=state)["id"])
    assert [answer["result"] for answer in answers.values()] == expected


def test_photos_say_whether_they_arrived(org):
    first, second = org.build_photo("tyres"), org.build_photo("tyres")
    receipt = org.upload_check({"tyres": "no"}, photos=[first, second])
    upload_photo(org.driver, receipt["id"], first["id"])
    assert org.get_answers(receipt["id"])["tyres"]["photos"] == [
        {"id": first["id"], "note": None, "uploaded": True},
        {"id": second["id"], "note": None, "uploaded": False},
    ]


def test_unanswered_question_keeps_its_photos(org):
    photo = org.build_photo("tyres")
    receipt = org.upload_check({"tyres": None}, state="abandoned", photos=[photo])
    assert org.get_answers(receipt["id"])["tyres"]["photos"] == [
        {"id": photo["id"], "note": None, "uploaded": False}
    ]


def test_notes_are_distinct_and_not_empty(org):
    photos = [org.build_photo("tyres", note) for note in ("Cut", "Cut", "", None, "Front left")]
    receipt = org.upload_check({"tyres": "no"}, photos=photos)
    assert org.get_answers(receipt["id"])["tyres"]["notes"] == ["Cut", "Front left"]


def test_defect_carries_its_resolution(org):
    org.resolve_defect(org.report_defect("brakes"), note="New pads")
    [session_id] = org.manager.list_values("/history")
    defect = org.get_answers(session_id)["brakes"]["defect"]
    assert (defect["status"], defect["resolvedNote"]) == ("resolved", "New pads")
