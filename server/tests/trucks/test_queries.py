from urllib.parse import quote

import pytest

from tests.support.api import parse_error


def test_driver_gets_the_truck_with_its_published_checklist(org):
    org.manager.patch(org.checklist_path, {"name": "Unpublished name"})
    assert org.driver.get(f"/trucks/by-nfc/{org.truck['nfcModuleId']}") == {
        "id": org.truck["id"],
        "orgId": org.record["id"],
        "fleetNumber": "FL-01",
        "model": "Linde E20",
        "nfcModuleId": org.truck["nfcModuleId"],
        "checklistId": org.checklist["id"],
        "checklist": {
            "id": org.checklist["id"],
            "name": "Electric",
            "status": "published",
            "version": 1,
            "qrToken": org.checklist["qrToken"],
        },
        "lockedOut": False,
        "deleted": False,
    }


@pytest.mark.parametrize("module_id", ["04:A2:2B", "site/7/a", "/a b?c#d/", "overview"])
def test_module_id_may_hold_url_characters(org, module_id):
    truck = org.add_truck(nfcModuleId=module_id)
    assert org.driver.get(f"/trucks/by-nfc/{quote(module_id, safe='')}") == truck


def test_module_id_with_a_nul_character_gets_422(org):
    response = org.driver.request("GET", "/trucks/by-nfc/a%00b")
    assert parse_error(response) == (422, "validation_failed", "nfcModuleId")


def test_fleet_numbers_sort_naturally(org):
    for fleet_number in ["FL-10", "RT-1", "fl-2", "7"]:
        org.add_truck(fleetNumber=fleet_number)
    assert org.driver.list_values("/trucks", "fleetNumber") == ["7", "fl-2", "FL-10", "RT-1"]


def test_deleted_truck_is_not_listed(org):
    org.manager.delete(org.truck_path)
    assert org.driver.list_values("/trucks") == []


def test_module_of_a_deleted_truck_gets_404(org):
    org.manager.delete(org.truck_path)
    response = org.driver.request("GET", f"/trucks/by-nfc/{org.truck['nfcModuleId']}")
    assert parse_error(response) == (404, "not_found")


def test_manager_finds_a_deleted_truck_by_its_module(org):
    org.manager.delete(org.truck_path)
    org.manager.delete(f"/trucks/{org.add_truck()['id']}")
    truck_ids = org.manager.list_values("/trucks/deleted", nfcModuleId=org.truck["nfcModuleId"])
    assert truck_ids == [org.truck["id"]]
