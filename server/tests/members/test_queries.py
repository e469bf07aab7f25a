def test_members_are_listed_by_name_including_deactivated_ones(org):
    org.update_member(org.driver, active=False)
    shared = {"lastCheck": None, "resetCodeAllowed": False}
    assert org.manager.get("/members")["items"] == [
        {
            "id": org.driver.id,
            "displayName": "Dan Driver",
            "role": "driver",
            "active": False,
            "email": org.driver.email,
            **shared,
        },
        {
            "id": org.manager.id,
            "displayName": "Maria Manager",
            "role": "manager",
            "active": True,
            "email": org.manager.email,
            **shared,
        },
    ]


def test_last_check_is_the_members_latest_completed_one(org):
    org.upload_check(finishedAt="2025-01-01T08:00:00Z")
    latest = org.upload_check(finishedAt="2025-01-02T08:00:00Z")
    org.upload_check(state="abandoned")
    org.add_driver().post("/sessions", org.build_check())
    assert org.get_member(org.driver)["lastCheck"] == {
        "id": latest["id"],
        "state": "passed",
        "finishedAt": "2025-01-02T08:00:00Z",
        "finishedAtLocal": "2025-01-02T09:00:00",
        "fleetNumber": "FL-01",
    }
