from tests.support.api import parse_error, run_concurrently


def test_simultaneous_duplicates_store_one_check(org):
    check, driver = (
        org.build_check({"brakes": "no"}, photos=[org.build_photo("brakes")]),
        org.driver,
    )
    receipts = run_concurrently(*[lambda: driver.post("/sessions", check)] * 20)
    assert receipts == [receipts[0]] * 20
    assert org.manager.list_values("/history", "photoCount") == [1]
    assert org.manager.get("/defects")["openCount"] == 1


def test_manager_sends_a_deactivated_drivers_check(org, run_sql):
    run_sql("UPDATE members SET active = false WHERE user_id = $1", org.driver.id)
    receipt = org.manager.post("/sessions", org.build_check(driverId=org.driver.id))
    detail = org.manager.get(f"/sessions/{receipt['id']}")
    assert (detail["driver"]["id"], detail["sentBy"]["id"]) == (org.driver.id, org.manager.id)


def test_manager_who_sends_a_repeat_is_recorded(org):
    check = org.build_check(driverId=org.driver.id)
    org.driver.post("/sessions", check)
    org.manager.post("/sessions", {**check, "unlockConfirmed": True})
    assert org.manager.get(f"/sessions/{check['id']}")["sentBy"]["id"] == org.manager.id


def test_driver_may_name_themself(org):
    receipt = org.upload_check(driverId=org.driver.id)
    assert org.driver.get(f"/sessions/{receipt['id']}")["sentBy"] is None


def test_driver_cannot_name_another_member(org):
    response = org.driver.request("POST", "/sessions", org.build_check(driverId=org.manager.id))
    assert parse_error(response) == (403, "forbidden", "driverId")


def test_manager_cannot_name_another_organisations_driver(org, other_org):
    response = org.manager.request(
        "POST", "/sessions", org.build_check(driverId=other_org.driver.id)
    )
    assert parse_error(response) == (404, "not_found", "driverId")


def test_other_organisations_truck_gets_404(org, other_org):
    response = org.manager.request(
        "POST", "/sessions", org.build_check(truckId=other_org.truck["id"])
    )
    assert parse_error(response) == (404, "not_found", "truckId")


def test_other_organisations_cached_snapshot_gets_404(org, other_org):
    other_org.upload_check()
    check = other_org.build_check(truckId=org.truck["id"])
    assert parse_error(org.manager.request("POST", "/sessions", check)) == (
        404,
        "not_found",
        "checklistId",
        "version",
    )


def test_unpublished_version_gets_404(org):
    response = org.driver.request("POST", "/sessions", org.build_check(version=2))
    assert parse_error(response) == (404, "not_found", "checklistId", "version")
