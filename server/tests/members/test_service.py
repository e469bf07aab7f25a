def test_members_are_listed_by_name_including_deactivated_ones(org, run_sql):
    run_sql("UPDATE members SET active = false WHERE user_id = $1", org.driver.id)
    assert org.manager.get("/members")["items"] == [
        {"id": org.driver.id, "displayName": "Dan Driver", "role": "driver", "active": False},
        {"id": org.manager.id, "displayName": "Maria Manager", "role": "manager", "active": True},
    ]
