import pytest


def get_overview(org):
    [truck] = org.manager.get("/trucks/overview")["items"]
    return truck


def test_new_truck_has_no_last_check(org):
    expected = {**org.truck, "lastCheck": None, "checkedToday": False, "openDefectCount": 0}
    assert get_overview(org) == expected


def test_last_check_is_the_latest_by_finish_time(org):
    latest = org.upload_check(finishedAt="2025-07-02T04:12:00Z")
    org.upload_check(finishedAt="2025-07-01T04:12:00Z")
    assert get_overview(org)["lastCheck"] == {
        "id": latest["id"],
        "state": "passed",
        "finishedAt": "2025-07-02T04:12:00Z",
        "finishedAtLocal": "2025-07-02T06:12:00",
        "driver": {"id": org.driver.id, "displayName": "Dan Driver"},
    }


def test_check_counts_only_for_its_own_truck(org):
    org.add_truck(fleetNumber="FL-02")
    org.upload_check()
    assert org.manager.list_values("/trucks/overview", "checkedToday") == [True, False]


@pytest.mark.parametrize(("offset_seconds", "expected"), [(0, True), (-1, False)])
def test_today_starts_at_the_organisations_midnight(org, offset_seconds, expected):
    org.upload_check(finishedAt=org.format_midnight(seconds=offset_seconds))
    assert get_overview(org)["checkedToday"] is expected


def test_abandoned_check_does_not_count(org):
    org.upload_check(state="abandoned")
    assert get_overview(org)["checkedToday"] is False


def test_check_dated_years_ahead_does_not_hide_todays(org):
    org.upload_check(finishedAt="2999-01-01T00:00:00Z")
    receipt = org.upload_check()
    assert get_overview(org)["lastCheck"]["id"] == receipt["id"]


def test_open_defects_are_counted(org):
    org.report_defect("brakes")
    org.report_defect("tyres")
    org.resolve_defect(org.report_defect("mirrors"))
    assert get_overview(org)["openDefectCount"] == 2
