import pytest

from tests.support.api import parse_error, run_concurrently
from tests.support.organisation import build_truck


def register_truck(org, **overrides):
    return org.manager.request("POST", "/trucks", build_truck(**overrides))


def test_fleet_number_is_unique_ignoring_letter_case_and_spaces(org):
    org.add_truck(fleetNumber="FL-01")
    assert parse_error(register_truck(org, fleetNumber=" fl-01 ")) == (
        409,
        "fleet_number_taken",
        "fleetNumber",
    )


def test_module_id_is_unique(org):
    response = register_truck(org, nfcModuleId=org.truck["nfcModuleId"])
    assert parse_error(response) == (409, "nfc_module_taken", "nfcModuleId")


@pytest.mark.parametrize(
    ("field", "value"),
    [("fleetNumber", " "), ("nfcModuleId", " "), ("nfcModuleId", "a\0"), ("nfcModuleId", "\ud83d")],
)
def test_invalid_identifier_gets_422(org, field, value):
    assert parse_error(register_truck(org, **{field: value})) == (422, "validation_failed", field)


def test_simultaneous_registrations_create_one_truck(org):
    responses = run_concurrently(*[lambda: register_truck(org, fleetNumber="FL-01")] * 3)
    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_other_organisation_may_use_the_same_identifiers(org, other_org):
    identifiers = {"fleetNumber": "FL-01", "nfcModuleId": "NFC-1"}
    other_org.add_truck(**identifiers)
    assert register_truck(org, **identifiers).status_code == 201


def test_deleted_trucks_identifiers_can_be_reused(org):
    org.manager.delete(org.truck_path)
    assert (
        register_truck(org, fleetNumber="FL-01", nfcModuleId=org.truck["nfcModuleId"]).status_code
        == 201
    )


def test_update_changes_only_the_given_fields(org):
    org.manager.patch(org.truck_path, {"nfcModuleId": "NEW"})
    assert org.manager.get(org.truck_path) == {**org.truck, "nfcModuleId": "NEW"}


def test_update_to_a_used_fleet_number_gets_409(org):
    response = org.manager.request(
        "PATCH", org.truck_path, {"fleetNumber": org.add_truck()["fleetNumber"]}
    )
    assert parse_error(response) == (409, "fleet_number_taken", "fleetNumber")


def test_null_removes_the_checklist(org):
    assert org.manager.patch(org.truck_path, {"checklistId": None})["checklist"] is None


def test_deleted_truck_cannot_be_updated(org):
    org.manager.delete(org.truck_path)
    assert parse_error(org.manager.request("PATCH", org.truck_path, {"model": "X"})) == (
        404,
        "not_found",
    )


def test_draft_cannot_be_assigned(org):
    response = register_truck(org, checklistId=org.add_draft()["id"])
    assert parse_error(response) == (409, "checklist_not_published", "checklistId")


def test_withdrawn_checklist_cannot_be_assigned(org):
    org.manager.post(f"{org.checklist_path}/withdraw")
    response = register_truck(org, checklistId=org.checklist["id"])
    assert parse_error(response) == (409, "checklist_withdrawn", "checklistId")


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/trucks"), ("PATCH", "/trucks/{id}"), ("POST", "/trucks/assign-checklist")],
)
def test_other_organisations_checklist_cannot_be_assigned(org, other_org, method, path):
    body = build_truck(checklistId=other_org.checklist["id"], truckIds=[org.truck["id"]])
    response = org.manager.request(method, path.format(id=org.truck["id"]), body)
    assert parse_error(response) == (404, "not_found", "checklistId")


def test_truck_can_be_edited_while_keeping_its_withdrawn_checklist(org):
    form_values = {**org.truck, "model": "Still RX"}
    org.manager.post(f"{org.checklist_path}/withdraw")
    assert org.manager.patch(org.truck_path, form_values)["model"] == "Still RX"


def test_checklist_is_assigned_to_the_selected_trucks(org):
    truck_ids = [org.add_truck(fleetNumber=number)["id"] for number in "123"]
    checklist_id = org.checklist["id"]
    org.manager.post(
        "/trucks/assign-checklist", {"checklistId": checklist_id, "truckIds": truck_ids[:2]}
    )
    assert org.manager.list_values("/trucks", "checklistId") == [checklist_id, checklist_id, None]


def test_assignment_with_another_organisations_truck_changes_nothing(org, other_org):
    body = {
        "checklistId": org.checklist["id"],
        "truckIds": [org.add_truck()["id"], other_org.add_truck()["id"]],
    }
    response = org.manager.request("POST", "/trucks/assign-checklist", body)
    assert parse_error(response) == (404, "not_found", "truckIds")
    assert org.manager.list_values("/trucks", "checklistId") == [None]


def test_restored_truck_is_unchanged(org):
    org.manager.delete(org.truck_path)
    org.manager.post(f"{org.truck_path}/restore")
    assert org.manager.get("/trucks")["items"] == [org.truck]


def test_restore_needs_a_new_fleet_number_when_the_old_one_is_reused(org):
    org.manager.delete(org.truck_path)
    org.add_truck(fleetNumber="FL-01")
    path = f"{org.truck_path}/restore"
    assert parse_error(org.manager.request("POST", path)) == (
        409,
        "fleet_number_taken",
        "fleetNumber",
    )
    assert org.manager.post(path, {"fleetNumber": "FL-02"})["deleted"] is False
