import pytest

from tests.support.api import parse_error

CONFLICT = (409, "session_conflict", "id")
PASSED = {"state": "passed", "unlockConfirmed": False}
UNLOCKED = {"state": "passed", "unlockConfirmed": True}
ABANDONED = {"state": "abandoned", "unlockConfirmed": False}
FAILED = {"state": "failed", "unlockConfirmed": False}


@pytest.fixture
def shutdown(org):
    """A stored check whose first answer, on the brakes, is a shutdown."""
    check = org.build_check({"brakes": "no"}, state="failed")
    org.driver.post("/sessions", check)
    return check


def upload_note(org, check, note):
    first_answer, *other_answers = check["answers"]
    org.driver.post(
        "/sessions", {**check, "answers": [{**first_answer, "note": note}, *other_answers]}
    )


def get_notes(org):
    [notes] = org.manager.list_values("/defects", "notes")
    return notes


@pytest.mark.parametrize(
    ("first", "repeat", "expected"),
    [
        pytest.param(PASSED, PASSED, PASSED, id="identical repeat"),
        pytest.param(PASSED, UNLOCKED, UNLOCKED, id="unlock"),
        pytest.param(PASSED, ABANDONED, ABANDONED, id="expiry"),
        pytest.param(ABANDONED, UNLOCKED, UNLOCKED, id="unlock confirmed after the expiry"),
        pytest.param(
            ABANDONED, ABANDONED | {"unlockConfirmed": True}, UNLOCKED, id="unlock flag alone"
        ),
        pytest.param(ABANDONED, PASSED, ABANDONED, id="late pass after the expiry"),
        pytest.param(UNLOCKED, PASSED, UNLOCKED, id="late pass after the unlock"),
        pytest.param(UNLOCKED, ABANDONED, UNLOCKED, id="late expiry after the unlock"),
        pytest.param(FAILED, UNLOCKED, FAILED, id="unlock after a failure"),
    ],
)
def test_state_after_a_repeat(org, first, repeat, expected):
    check = org.build_check()
    org.driver.post("/sessions", check | first)
    assert org.driver.post("/sessions", check | repeat).items() >= expected.items()
    assert org.driver.get(f"/sessions/{check['id']}").items() >= expected.items()


def test_incomplete_abandoned_check_cannot_become_a_pass(org):
    check = org.build_check({"tyres": None})
    org.driver.post("/sessions", check | ABANDONED)
    assert parse_error(org.driver.request("POST", "/sessions", check | UNLOCKED)) == (
        422,
        "pass_rule_violated",
        "state",
    )


@pytest.mark.parametrize("values", [{}, {"tyres": "no"}, {"brakes": "no", "tyres": None}])
def test_different_answers_get_409(org, shutdown, values):
    response = org.driver.request("POST", "/sessions", org.build_check(values, id=shutdown["id"]))
    assert parse_error(response) == CONFLICT


def test_different_truck_gets_409(org, shutdown):
    response = org.driver.request(
        "POST", "/sessions", {**shutdown, "truckId": org.add_truck()["id"]}
    )
    assert parse_error(response) == CONFLICT


def test_different_driver_gets_409(org, shutdown):
    assert parse_error(org.add_driver().request("POST", "/sessions", shutdown)) == CONFLICT


def test_other_organisation_cannot_reuse_the_id(other_org, shutdown):
    response = other_org.manager.request(
        "POST", "/sessions", other_org.build_check(id=shutdown["id"])
    )
    assert parse_error(response) == (404, "not_found", "id")


def test_repeat_does_not_reopen_a_resolved_defect(org, shutdown):
    org.resolve_defect(org.manager.list_values("/defects")[0])
    org.driver.post("/sessions", shutdown)
    assert not org.is_locked_out()


def test_repeat_declares_more_photos(org, shutdown):
    photo = org.build_photo("brakes")
    assert org.driver.post("/sessions", {**shutdown, "photos": [photo]})["missingPhotoIds"] == [
        photo["id"]
    ]
    assert org.manager.list_values("/history", "photoCount") == [1]


def test_older_repeat_keeps_the_declared_photos(org, shutdown):
    photo = org.build_photo("brakes")
    org.driver.post("/sessions", {**shutdown, "photos": [photo]})
    assert org.driver.post("/sessions", shutdown)["missingPhotoIds"] == [photo["id"]]


def test_photo_limit_counts_the_stored_photos(org, shutdown):
    org.driver.post(
        "/sessions", {**shutdown, "photos": [org.build_photo("brakes") for _ in range(5)]}
    )
    response = org.driver.request(
        "POST", "/sessions", {**shutdown, "photos": [org.build_photo("brakes")]}
    )
    assert parse_error(response) == (422, "validation_failed", "photos")


def test_repeat_sets_a_note(org, shutdown):
    upload_note(org, shutdown, "Soft")
    assert get_notes(org) == ["Soft"]


def test_repeat_replaces_a_note(org, shutdown):
    upload_note(org, shutdown, "Soft")
    upload_note(org, shutdown, "Soft pedal")
    assert get_notes(org) == ["Soft pedal"]


def test_absent_note_does_not_erase_one(org, shutdown):
    upload_note(org, shutdown, "Soft")
    upload_note(org, shutdown, None)
    assert get_notes(org) == ["Soft"]


@pytest.mark.parametrize("note", ["", " "])
def test_empty_note_erases_one(org, shutdown, note):
    upload_note(org, shutdown, "Soft")
    upload_note(org, shutdown, note)
    assert get_notes(org) == []


@pytest.mark.parametrize(("note", "expected"), [(None, ["Soft"]), ("", [])])
def test_only_an_empty_note_erases_a_photo_note(org, shutdown, note, expected):
    photo = org.build_photo("brakes", "Soft")
    org.driver.post("/sessions", {**shutdown, "photos": [photo]})
    org.driver.post("/sessions", {**shutdown, "photos": [{**photo, "note": note}]})
    assert get_notes(org) == expected


def test_older_repeat_does_not_restore_a_replaced_photo_note(org, shutdown):
    photo = org.build_photo("brakes", "Old")
    older = {**shutdown, "photos": [photo]}
    newer = {**shutdown, "photos": [{**photo, "note": "New"}, org.build_photo("brakes", "New")]}
    for upload in (older, newer, older):
        org.driver.post("/sessions", upload)
    assert get_notes(org) == ["New"]
