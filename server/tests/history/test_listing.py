import pytest

from tests.support.api import parse_error


def test_row_summarises_the_check(org):
    receipt = org.upload_check(
        {"tyres": "no"},
        photos=[org.build_photo("tyres"), org.build_photo("tyres")],
        startedAt="2025-07-01T22:28:45Z",
        finishedAt="2025-07-01T22:30:00Z",
    )
    assert org.manager.get("/history")["items"] == [
        {
            "id": receipt["id"],
            "truck": {
                "id": org.truck["id"],
                "fleetNumber": "FL-01",
                "model": "Linde E20",
                "deleted": False,
            },
            "driver": {"id": org.driver.id, "displayName": "Dan Driver"},
            "state": "passed",
            "unlockConfirmed": False,
            "finishedAt": "2025-07-01T22:30:00Z",
            "finishedAtLocal": "2025-07-02T00:30:00",
            "durationSeconds": 75,
            "veryFast": False,
            "defectCount": 1,
            "photoCount": 2,
        }
    ]


@pytest.mark.parametrize(
    ("state", "seconds", "expected"),
    [("passed", 7.9, True), ("passed", 8, False), ("abandoned", 1, False)],
)
def test_pass_under_two_seconds_per_answer_is_very_fast(org, state, seconds, expected):
    org.upload_check(
        state=state, startedAt="2025-07-01T06:00:00Z", finishedAt=f"2025-07-01T06:00:0{seconds}Z"
    )
    assert org.manager.list_values("/history", "veryFast") == [expected]


def test_duration_is_unknown_when_the_clock_jumped_back(org):
    org.upload_check(startedAt="2025-07-01T07:00:00Z", finishedAt="2025-07-01T06:00:00Z")
    [item] = org.manager.get("/history")["items"]
    assert (item["durationSeconds"], item["veryFast"]) == (None, False)


def test_pages_hold_every_check_once_newest_first(org):
    timestamps = [f"2025-07-0{day}T06:00:00Z" for day in (2, 1, 2, 3, 2)]
    sort_keys = [(time, org.upload_check(finishedAt=time)["id"]) for time in timestamps]
    expected = [session_id for _, session_id in sorted(sort_keys, reverse=True)]
    assert org.manager.list_ids_of_all_pages("/history", limit=2) == expected


def test_full_last_page_has_no_cursor(org):
    org.upload_check()
    assert org.manager.get("/history", limit=1)["nextCursor"] is None


def test_filter_by_truck_includes_a_deleted_truck(org):
    receipt = org.upload_check()
    org.upload_check(truckId=org.add_truck()["id"])
    org.manager.delete(org.truck_path)
    assert org.manager.list_values("/history", truckId=org.truck["id"]) == [receipt["id"]]


def test_filter_by_driver(org):
    receipt = org.upload_check()
    org.add_driver().post("/sessions", org.build_check())
    assert org.manager.list_values("/history", driverId=org.driver.id) == [receipt["id"]]


def test_filter_by_state(org):
    org.upload_check()
    receipt = org.upload_check({"brakes": "no"})
    assert org.manager.list_values("/history", state="failed") == [receipt["id"]]


def test_date_filter_covers_whole_local_days(org):
    for time in ["01T21:59:59", "01T22:00:00", "02T21:59:59", "02T22:00:00"]:
        org.upload_check(finishedAt=f"2025-07-{time}Z")
    times = org.manager.list_values(
        "/history", "finishedAtLocal", startDate="2025-07-02", endDate="2025-07-02"
    )
    assert times == ["2025-07-02T23:59:59", "2025-07-02T00:00:00"]


def test_extreme_dates_are_valid_filters(org):
    receipt = org.upload_check()
    assert org.manager.list_values("/history", startDate="0001-01-01", endDate="9999-12-31") == [
        receipt["id"]
    ]


def test_driver_sees_only_their_own_checks(org):
    receipt = org.upload_check()
    org.manager.post("/sessions", org.build_check())
    assert org.driver.list_values("/history") == [receipt["id"]]
    assert org.driver.list_values("/history", driverId=org.manager.id) == []


def test_demoted_manager_no_longer_sees_other_checks(org):
    receipt = org.upload_check()
    org.manager.patch(f"/members/{org.driver.id}", {"role": "manager"})
    assert org.manager.list_values("/history") == [receipt["id"]]
    org.driver.patch(f"/members/{org.manager.id}", {"role": "driver"})
    assert org.manager.list_values("/history") == []


@pytest.mark.parametrize("path", ["/history", "/history/export"])
@pytest.mark.parametrize("field", ["truckId", "driverId"])
def test_filter_by_another_organisations_id_gets_404(org, other_org, path, field):
    org.upload_check()
    ids = {"truckId": org.truck["id"], "driverId": org.driver.id}
    response = other_org.manager.request("GET", path, params={field: ids[field]})
    assert parse_error(response) == (404, "not_found", field)


def test_filter_without_a_match_gives_an_empty_page(org):
    assert (
        org.manager.list_values("/history", truckId=org.truck["id"], driverId=org.driver.id) == []
    )
