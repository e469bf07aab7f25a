from tests.support.api import parse_error


def test_open_pages_hold_lockouts_first_then_the_newest(org):
    def report_on_day(category, day):
        return org.report_defect(category, finishedAt=f"2025-07-0{day}T06:00:00Z")

    old_lockout, new_lockout = report_on_day("brakes", 1), report_on_day("hydraulics", 3)
    new_defect, old_defect = report_on_day("tyres", 4), report_on_day("mirrors", 2)
    expected = [new_lockout, old_lockout, new_defect, old_defect]
    assert org.manager.list_ids_of_all_pages("/defects", limit=1) == expected


def test_resolved_pages_start_with_the_latest_resolution(org):
    defect_ids = [org.report_defect(category) for category in ("tyres", "brakes", "mirrors")]
    org.report_defect("hydraulics")
    for defect_id in reversed(defect_ids):
        org.resolve_defect(defect_id)
    assert org.manager.list_ids_of_all_pages("/defects", status="resolved", limit=1) == defect_ids


def test_report_dated_years_ahead_does_not_stay_the_newest(org):
    earlier_id = org.report_defect("tyres", finishedAt="2999-01-01T00:00:00Z")
    later_id = org.report_defect("tyres")
    assert org.manager.list_values("/defects") == [later_id, earlier_id]


def test_open_count_is_independent_of_page_and_status(org):
    org.report_defect("tyres")
    org.report_defect("brakes")
    org.resolve_defect(org.report_defect("mirrors"))
    assert org.manager.get("/defects", status="resolved", limit=1)["openCount"] == 2


def test_filter_by_truck(org):
    defect_id = org.report_defect("tyres")
    org.report_defect("brakes", truckId=org.add_truck()["id"])
    page = org.manager.get("/defects", truckId=org.truck["id"])
    assert ([item["id"] for item in page["items"]], page["openCount"]) == ([defect_id], 1)


def test_filter_by_another_organisations_truck_gets_404(org, other_org):
    response = org.manager.request("GET", "/defects", params={"truckId": other_org.truck["id"]})
    assert parse_error(response) == (404, "not_found", "truckId")


def test_defects_of_a_deleted_truck_stay_listed(org):
    org.report_defect("brakes")
    org.manager.delete(org.truck_path)
    assert [truck["deleted"] for truck in org.manager.list_values("/defects", "truck")] == [True]
