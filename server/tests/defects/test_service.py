import pytest

from tests.support.api import parse_error, run_concurrently


def request_resolution(org, defect_id, **overrides):
    return org.manager.request(
        "POST", f"/defects/{defect_id}/resolve", {"note": "Repaired", **overrides}
    )


def test_resolution_records_the_manager_and_the_note(org):
    defect_id = org.report_defect("brakes")
    org.resolve_defect(defect_id, note=" New pads ")
    defect = org.manager.get(f"/defects/{defect_id}")
    assert (defect["status"], defect["resolvedBy"]["id"], defect["resolvedNote"]) == (
        "resolved",
        org.manager.id,
        "New pads",
    )


@pytest.mark.parametrize("note", [None, "  ", "x" * 501], ids=["null", "blank", "too long"])
def test_invalid_note_gets_422(org, note):
    response = request_resolution(org, org.report_defect("brakes"), note=note)
    assert parse_error(response) == (422, "validation_failed", "note")


def test_second_resolution_gets_409(org):
    defect_id = org.report_defect("brakes")
    org.resolve_defect(defect_id)
    assert parse_error(request_resolution(org, defect_id)) == (409, "defect_already_resolved")


def test_one_of_two_simultaneous_resolutions_succeeds(org):
    defect_id = org.report_defect("brakes")
    responses = run_concurrently(*[lambda: request_resolution(org, defect_id)] * 2)
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_named_related_reports_are_resolved_too(org):
    defect_id, related_id = org.report_defect("brakes"), org.report_defect("brakes")
    assert org.resolve_defect(defect_id, relatedDefectIds=[related_id]) == {
        "resolvedDefectIds": [defect_id, related_id],
        "truckLockedOut": False,
    }


def test_unnamed_related_report_stays_open(org):
    defect_id, related_id, unnamed_id = (org.report_defect("brakes") for _ in range(3))
    org.resolve_defect(defect_id, relatedDefectIds=[related_id])
    assert org.manager.list_values("/defects") == [unnamed_id]


def test_resolved_related_report_keeps_its_resolution(org):
    defect_id, related_id = org.report_defect("brakes"), org.report_defect("brakes")
    org.resolve_defect(related_id, note="First")
    org.resolve_defect(defect_id, note="Second", relatedDefectIds=[related_id])
    assert org.manager.get(f"/defects/{related_id}")["resolvedNote"] == "First"


@pytest.mark.parametrize(
    "report_unrelated_defect",
    [
        lambda org, _: org.report_defect("hydraulics"),
        lambda org, _: org.report_defect("brakes", truckId=org.add_truck()["id"]),
        lambda _, other_org: other_org.report_defect("brakes"),
    ],
    ids=["other question", "other truck", "other organisation"],
)
def test_unrelated_report_gets_422(org, other_org, report_unrelated_defect):
    unrelated_id = report_unrelated_defect(org, other_org)
    response = request_resolution(org, org.report_defect("brakes"), relatedDefectIds=[unrelated_id])
    assert parse_error(response) == (422, "validation_failed", "relatedDefectIds")
