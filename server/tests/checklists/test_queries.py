import pytest


def has_unpublished_changes(org):
    [value] = org.manager.list_values("/checklists", "hasUnpublishedChanges")
    return value


def test_checklist_names_its_trucks_except_deleted_ones(org):
    org.manager.delete(org.truck_path)
    truck = org.add_truck(fleetNumber="FL-02", checklistId=org.checklist["id"])
    checklist = org.manager.get(org.checklist_path)
    assert checklist["truckCount"] == 1
    assert checklist["trucks"] == [
        {"id": truck["id"], "fleetNumber": "FL-02", "model": "Linde E20", "deleted": False}
    ]


@pytest.mark.parametrize("changes", [{"name": "New"}, {"area": ""}, {"intensity": "heavy"}])
def test_checklist_edit_is_an_unpublished_change(org, changes):
    org.manager.patch(org.checklist_path, changes)
    assert has_unpublished_changes(org)


def test_reordering_is_an_unpublished_change(org):
    org.manager.patch(org.checklist_path, {"questionIds": org.checklist["questionIds"][::-1]})
    assert has_unpublished_changes(org)


def test_question_edit_is_an_unpublished_change(org):
    org.manager.patch(f"/questions/{org.checklist['questionIds'][0]}", {"okAnswer": "no"})
    assert has_unpublished_changes(org)


def test_archiving_a_question_is_no_unpublished_change(org):
    org.manager.patch(f"/questions/{org.checklist['questionIds'][0]}", {"archived": True})
    assert not has_unpublished_changes(org)


def test_reverted_edit_is_no_unpublished_change(org):
    org.manager.patch(org.checklist_path, {"name": "New"})
    org.manager.patch(org.checklist_path, {"name": org.checklist["name"]})
    assert not has_unpublished_changes(org)


def test_publishing_clears_unpublished_changes(org):
    org.manager.patch(org.checklist_path, {"name": "New"})
    assert org.manager.post(f"{org.checklist_path}/publish")["hasUnpublishedChanges"] is False
