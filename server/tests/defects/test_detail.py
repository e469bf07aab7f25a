from prelift.defects.schemas import MAX_RELATED_DEFECTS


def test_defect_describes_the_report(org):
    photo = org.build_photo("hydraulics", "Oil on the floor")
    defect_id = org.report_defect("hydraulics", photos=[photo], finishedAt="2025-01-02T05:12:00Z")
    expected = {
        "status": "open",
        "locksOut": True,
        "truckId": org.truck["id"],
        "truckLockedOut": True,
        "driver": {"id": org.driver.id, "displayName": "Dan Driver"},
        "category": "hydraulics",
        "texts": {"en": "Check the hydraulics?"},
        "answer": "yes",
        "notes": ["Oil on the floor"],
        "photos": [{"id": photo["id"], "note": "Oil on the floor", "uploaded": False}],
        "reportedAtLocal": "2025-01-02T06:12:00",
    }
    assert org.manager.get(f"/defects/{defect_id}").items() >= expected.items()


def test_defect_has_only_the_photos_of_its_answer(org):
    photos = [org.build_photo(category) for category in ("tyres", "mirrors", "tyres")]
    org.report_defect("tyres", photos=[org.build_photo("tyres")])
    receipt = org.upload_check({"tyres": "no", "mirrors": "no"}, photos=photos)
    defect = org.manager.get(f"/defects/{org.get_answers(receipt['id'])['tyres']['defect']['id']}")
    assert [photo["id"] for photo in defect["photos"]] == [photos[0]["id"], photos[2]["id"]]


def test_related_defects_are_the_open_reports_of_the_same_question_and_truck(org):
    defect_id, related_id = org.report_defect("tyres"), org.report_defect("tyres")
    org.resolve_defect(org.report_defect("tyres"))
    org.report_defect("tyres", truckId=org.add_truck()["id"])
    org.report_defect("mirrors")
    related_defects = org.manager.get(f"/defects/{defect_id}")["relatedDefects"]
    assert [report["id"] for report in related_defects] == [related_id]


def test_related_defects_are_limited_to_the_newest(org):
    defect_id = org.report_defect("mirrors")
    session_ids = [
        org.upload_check({"mirrors": "no"})["id"] for _ in range(MAX_RELATED_DEFECTS + 1)
    ]
    related_defects = org.manager.get(f"/defects/{defect_id}")["relatedDefects"]
    assert [report["sessionId"] for report in reversed(related_defects)] == session_ids[1:]


def test_lockout_defect_ids_name_what_must_be_resolved_for_a_release(org):
    lockout_ids = {org.report_defect("brakes"), org.report_defect("hydraulics")}
    org.resolve_defect(org.report_defect("brakes"))
    defect = org.manager.get(f"/defects/{org.report_defect('tyres')}")
    assert set(defect["lockoutDefectIds"]) == lockout_ids
