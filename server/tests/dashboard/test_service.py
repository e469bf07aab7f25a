def test_new_organisation_has_zero_counts(org, other_org):
    other_org.report_defect("brakes")
    expected = {"truckCount": 0, "checklistCount": 0, "todayCheckCount": 0, "openDefectCount": 0}
    assert org.manager.get("/dashboard").items() >= expected.items()


def test_truck_count_omits_deleted_trucks(org):
    org.add_truck()
    org.manager.delete(org.truck_path)
    assert org.manager.get("/dashboard")["truckCount"] == 1


def test_checklist_count_omits_withdrawn_checklists(org):
    org.add_draft()
    org.add_published_checklist()
    org.manager.post(f"{org.checklist_path}/withdraw")
    dashboard = org.manager.get("/dashboard")
    assert (dashboard["checklistCount"], dashboard["publishedChecklistCount"]) == (2, 1)


def test_open_defect_count_omits_resolved_defects(org):
    org.report_defect("tyres")
    org.resolve_defect(org.report_defect("brakes"))
    assert org.manager.get("/dashboard")["openDefectCount"] == 1


def test_todays_count_matches_todays_history(org):
    org.upload_check()
    org.upload_check(state="abandoned")
    org.upload_check(finishedAt=org.format_midnight(seconds=-1))
    org.upload_check(finishedAt=org.format_midnight(days=1))
    dashboard = org.manager.get("/dashboard")
    history = org.manager.list_values(
        "/history", startDate=dashboard["today"], endDate=dashboard["today"]
    )
    assert dashboard["todayCheckCount"] == len(history) == 2


def test_checks_are_counted_per_local_day(org):
    org.upload_check(finishedAt=org.format_midnight())
    org.upload_check(finishedAt=org.format_midnight(), state="abandoned")
    org.upload_check({"brakes": "no"}, finishedAt=org.format_midnight(seconds=-1))
    org.upload_check(finishedAt=org.format_midnight(days=-6))
    org.upload_check(finishedAt=org.format_midnight(days=-6, seconds=-1))
    days = org.manager.get("/dashboard")["days"]
    assert [day["passedCount"] for day in days] == [1, 0, 0, 0, 0, 0, 1]
    assert [day["failedCount"] for day in days] == [0, 0, 0, 0, 0, 1, 0]


def test_locked_out_truck_is_listed_once_with_its_newest_shutdown(org):
    defect_id = org.report_defect("hydraulics", finishedAt="2025-07-02T04:12:00Z")
    org.report_defect("brakes", finishedAt="2025-07-01T04:12:00Z")
    assert org.manager.get("/dashboard")["lockedOutTrucks"] == [
        {
            "truckId": org.truck["id"],
            "fleetNumber": "FL-01",
            "defectId": defect_id,
            "category": "hydraulics",
            "reportedAt": "2025-07-02T04:12:00Z",
            "reportedAtLocal": "2025-07-02T06:12:00",
        }
    ]


def test_driver_count_omits_managers_and_deactivated_drivers(org):
    org.add_driver()
    org.update_member(org.add_driver(), active=False)
    assert org.manager.get("/dashboard")["driverCount"] == 1


def test_assigned_truck_count_needs_a_published_checklist(org):
    org.add_truck()
    org.add_truck(checklistId=org.add_published_checklist()["id"])
    org.add_truck(checklistId=org.checklist["id"])
    org.manager.post(f"{org.checklist_path}/withdraw")
    dashboard = org.manager.get("/dashboard")
    assert (dashboard["truckCount"], dashboard["assignedTruckCount"]) == (3, 1)
