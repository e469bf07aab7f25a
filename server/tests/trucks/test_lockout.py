from functools import partial

import pytest

from prelift.check_sessions import first_upload
from prelift.defects import service as defect_service
from prelift.trucks import queries as truck_queries
from tests.support.api import parse_error, run_concurrently
from tests.support.organisation import build_truck


@pytest.fixture
def replacement_truck(org):
    """A truck that got the module of `org.truck` before that truck's offline shutdown arrived."""
    org.manager.delete(org.truck_path)
    truck = org.add_truck(nfcModuleId=org.truck["nfcModuleId"])
    org.report_defect("brakes")
    return truck


def test_shutdown_locks_out_only_its_truck(org):
    org.add_truck(fleetNumber="FL-02")
    org.report_defect("brakes")
    assert org.driver.list_values("/trucks", "lockedOut") == [True, False]


def test_shutdown_does_not_lock_out_another_organisations_module(org, other_org):
    other_org.add_truck(nfcModuleId=org.truck["nfcModuleId"])
    org.report_defect("brakes")
    assert other_org.manager.list_values("/trucks", "lockedOut") == [False]


def test_photo_defect_does_not_lock_out(org):
    org.report_defect("tyres")
    assert not org.is_locked_out()


def test_later_pass_does_not_release(org):
    org.report_defect("brakes")
    org.upload_check()
    assert org.is_locked_out()


def test_resolving_the_shutdown_defect_releases(org):
    assert org.resolve_defect(org.report_defect("brakes"))["truckLockedOut"] is False
    assert not org.is_locked_out()


@pytest.mark.parametrize("category", ["tyres", "hydraulics", "brakes"])
def test_resolving_another_defect_does_not_release(org, category):
    org.report_defect("brakes")
    assert org.resolve_defect(org.report_defect(category))["truckLockedOut"] is True
    assert org.is_locked_out()


def test_shutdown_that_races_a_resolution_keeps_the_lockout(org):
    defect_id = org.report_defect("brakes")
    for _ in range(20):
        _, defect_id = run_concurrently(
            partial(org.resolve_defect, defect_id), partial(org.report_defect, "brakes")
        )
        assert org.is_locked_out()


def test_shutdown_that_commits_within_a_resolution_keeps_the_lockout(org, interleave_action):
    defect_id = org.report_defect("brakes")
    interleave_action(defect_service, "publish_to_members", lambda: org.report_defect("brakes"))
    assert org.resolve_defect(defect_id)["truckLockedOut"] is True
    assert org.is_locked_out()


def test_resolution_that_commits_within_a_shutdown_keeps_the_lockout(org, interleave_action):
    defect_id = org.report_defect("brakes")
    interleave_action(first_upload, "publish_to_members", lambda: org.resolve_defect(defect_id))
    org.report_defect("brakes")
    assert org.manager.get(f"/defects/{defect_id}")["status"] == "resolved"
    assert org.is_locked_out()


def test_module_change_that_commits_within_a_read_hides_no_lockout(org, run_sql, interleave_action):
    org.report_defect("brakes")
    # Stands for a change that was validated just before the shutdown arrived.
    statement = "UPDATE trucks SET nfc_module_id = 'NEW' WHERE id = $1"
    interleave_action(
        truck_queries, "_load_versioned_checklists", lambda: run_sql(statement, org.truck["id"])
    )
    assert org.is_locked_out()


def test_locked_out_trucks_module_cannot_change(org):
    org.report_defect("brakes")
    response = org.manager.request("PATCH", org.truck_path, {"nfcModuleId": "NEW"})
    assert parse_error(response) == (409, "truck_locked_out", "nfcModuleId")


def test_locked_out_truck_can_be_edited_with_its_module_unchanged(org):
    org.report_defect("brakes")
    assert org.manager.patch(org.truck_path, {**org.truck, "model": "X"})["model"] == "X"


@pytest.mark.parametrize(("method", "path"), [("POST", "/trucks"), ("PATCH", "/trucks/{id}")])
def test_module_of_a_deleted_locked_out_truck_requires_a_restore(org, method, path):
    org.report_defect("brakes")
    org.manager.delete(org.truck_path)
    body = build_truck(nfcModuleId=org.truck["nfcModuleId"])
    response = org.manager.request(method, path.format(id=org.add_truck()["id"]), body)
    assert parse_error(response) == (409, "truck_restore_required", "nfcModuleId")


def test_module_of_a_registered_locked_out_truck_is_reported_as_taken(org):
    org.report_defect("brakes")
    response = org.manager.request(
        "POST", "/trucks", build_truck(nfcModuleId=org.truck["nfcModuleId"])
    )
    assert parse_error(response) == (409, "nfc_module_taken", "nfcModuleId")


def test_restored_truck_is_still_locked_out(org):
    org.report_defect("brakes")
    org.manager.delete(org.truck_path)
    assert org.manager.post(f"{org.truck_path}/restore")["lockedOut"] is True


def test_late_shutdown_locks_out_the_modules_new_truck(org, replacement_truck):
    assert org.driver.get("/trucks")["items"] == [{**replacement_truck, "lockedOut": True}]


def test_inherited_lockout_is_counted_in_the_overview(org, replacement_truck):
    assert org.manager.list_values("/trucks/overview", "openDefectCount") == [1]


def test_inherited_lockout_names_the_new_truck_on_the_dashboard(org, replacement_truck):
    [item] = org.manager.get("/dashboard")["lockedOutTrucks"]
    assert item["truckId"] == replacement_truck["id"]


def test_inherited_lockout_is_resolved_from_the_new_trucks_defects(org, replacement_truck):
    [defect_id] = org.manager.list_values("/defects", truckId=replacement_truck["id"])
    org.resolve_defect(defect_id)
    assert not org.is_locked_out()
