from tests.support.images import upload_photo


def test_truck_must_not_be_cached(org):
    response = org.driver.request("GET", f"/trucks/by-nfc/{org.truck['nfcModuleId']}")
    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


def test_withdrawal_must_not_be_cached(org):
    org.manager.post(f"{org.checklist_path}/withdraw")
    response = org.driver.request("GET", org.snapshot_path)
    assert (response.status_code, response.headers["Cache-Control"]) == (410, "no-store")


def test_photo_is_cached_per_token(org):
    photo = org.build_photo("tyres")
    upload_photo(org.driver, org.upload_check({"tyres": "no"}, photos=[photo])["id"], photo["id"])
    headers = org.driver.request("GET", f"/photos/{photo['id']}").headers
    assert headers["Cache-Control"].startswith("private, max-age=")
    assert "Authorization" in headers["Vary"]
