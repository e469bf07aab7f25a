from datetime import UTC, datetime

import pytest

from tests.support.api import parse_error


def test_confirmed_pass_is_stored(org):
    check = org.build_check(unlockConfirmed=True)
    expected = {"id": check["id"], "state": "passed", "unlockConfirmed": True}
    assert org.driver.post("/sessions", check).items() >= expected.items()
    assert org.manager.get(f"/sessions/{check['id']}").items() >= expected.items()


def test_received_at_is_the_servers_time(org):
    start = datetime.now(UTC)
    receipt = org.upload_check(finishedAt="2020-01-01T00:00:00Z")
    assert start <= datetime.fromisoformat(receipt["receivedAt"]) <= datetime.now(UTC)


def test_receipt_lists_the_declared_photos_as_missing(org):
    photo = org.build_photo("tyres")
    assert org.upload_check({"tyres": "no"}, photos=[photo])["missingPhotoIds"] == [photo["id"]]


@pytest.mark.parametrize("state", ["passed", "abandoned"])
def test_each_non_ok_answer_creates_a_defect(org, state):
    org.upload_check(
        {"mirrors": "no", "tyres": "no"}, photos=[org.build_photo("tyres")], state=state
    )
    assert sorted(org.manager.list_values("/defects", "category")) == ["mirrors", "tyres"]


def test_check_of_a_withdrawn_checklist_with_a_deleted_question_is_accepted(org):
    check = org.build_check({"brakes": "no"})
    org.manager.post(f"{org.checklist_path}/withdraw")
    org.manager.delete(f"/questions/{org.question_ids['brakes']}")
    org.driver.post("/sessions", check)
    assert org.is_locked_out()


def test_check_of_a_deleted_truck_is_accepted(org):
    org.manager.delete(org.truck_path)
    assert org.upload_check()["state"] == "passed"


@pytest.mark.parametrize(
    "timestamp",
    [
        "0001-01-01T00:00:00+14:00",
        "1970-01-01T00:00:00Z",
        "2999-01-01T00:00:00Z",
        "9999-12-31T23:59:59-12:00",
    ],
)
def test_shutdown_is_accepted_with_any_clock(org, timestamp):
    org.report_defect("brakes", finishedAt=timestamp)
    assert org.is_locked_out()


def test_unsupported_characters_in_a_note_are_accepted(org):
    photo = org.build_photo("brakes", "Soft\0 pedal 🛑\nleft\ud83d")
    receipt = org.upload_check({"brakes": "no"}, photos=[photo])
    assert org.get_answers(receipt["id"])["brakes"]["notes"] == ["Soft pedal 🛑\nleft"]


def test_photo_id_of_another_session_gets_409(org):
    photos = [org.build_photo("tyres")]
    org.upload_check({"tyres": "no"}, photos=photos)
    response = org.driver.request(
        "POST", "/sessions", org.build_check({"tyres": "no"}, photos=photos)
    )
    assert parse_error(response) == (409, "session_conflict", "photos")


def test_note_that_normalisation_would_lengthen_is_accepted(org):
    note = "\N{BENGALI LETTER YYA}".ljust(300, "a")
    receipt = org.upload_check({"brakes": "no"}, photos=[org.build_photo("brakes", note)])
    assert org.get_answers(receipt["id"])["brakes"]["notes"] == [note]
