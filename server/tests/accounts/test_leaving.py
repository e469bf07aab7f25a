from functools import partial

import pytest

from prelift.accounts import service
from tests.support.api import (
    NEW_PASSWORD,
    PASSWORD,
    ApiUser,
    create_user,
    parse_error,
    parse_success,
    request_reset,
    run_concurrently,
    sign_in,
)
from tests.support.images import upload_photo


def request_leave(user, password=PASSWORD):
    return user.request("POST", "/me/leave-organisation", {"password": password})


def leave_organisation(user):
    """Return the account under its new token and user id."""
    token = parse_success(request_leave(user))["token"]
    return ApiUser(user.client, token, ApiUser(user.client, token).get("/me")["id"], user.email)


def move_user(user, org):
    moved_user = leave_organisation(user)
    moved_user.post("/orgs/join", {"inviteCode": org.record["inviteCode"]})
    return moved_user


@pytest.fixture
def deactivated_driver(client, org):
    org.update_member(org.driver, active=False)
    return sign_in(client, org.driver.email)


def test_account_keeps_its_sign_in_data_name_and_language(client, org):
    account = org.driver.patch("/me", {"language": "pl"})
    new_id = leave_organisation(org.driver).id
    expected = {**account, "id": new_id, "membership": None, "organisation": None}
    assert sign_in(client, org.driver.email).get("/me") == expected


def test_wrong_password_gets_422(org):
    response = request_leave(org.driver, "wrong")
    assert parse_error(response) == (422, "password_incorrect", "password")
    assert org.driver.get("/me")["membership"]["active"]


def test_user_without_membership_gets_403(client):
    assert parse_error(request_leave(create_user(client))) == (403, "membership_required")


def test_tokens_of_other_phones_are_revoked(client, org):
    other_phone = sign_in(client, org.driver.email)
    leave_organisation(org.driver)
    assert parse_error(other_phone.request("GET", "/trucks")) == (401, "unauthenticated")


def test_password_change_during_the_request_refuses_it(org, interleave_action):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    change_password = partial(org.driver.post, "/auth/change-password", body)
    interleave_action(service, "end_membership", change_password)
    assert parse_error(request_leave(org.driver)) == (401, "unauthenticated")
    assert org.get_member(org.driver)["active"]


def test_only_one_of_two_simultaneous_requests_succeeds(org):
    responses = run_concurrently(*[partial(request_leave, org.driver)] * 2)
    assert sorted(response.status_code for response in responses) == [200, 401]


def test_history_can_still_be_filtered_by_the_former_member(org):
    check = org.upload_check()
    leave_organisation(org.driver)
    [item] = org.manager.get("/history", driverId=org.get_member(org.driver)["id"])["items"]
    assert (item["id"], item["driver"]["displayName"]) == (check["id"], "Dan Driver")


def test_previous_organisation_learns_nothing_of_the_next(org, other_org):
    org.upload_check()
    driver = move_user(org.driver, other_org)
    paths = ["/members", "/history", "/dashboard", "/defects"]
    expected = [org.manager.get(path) for path in paths]

    driver.patch("/me", {"displayName": "Dan at the other site"})
    driver.post("/sessions", other_org.build_check({"brakes": "no"}))

    assert [org.manager.get(path) for path in paths] == expected
    assert org.get_member(org.driver).items() >= {"active": False, "email": None}.items()


def test_next_organisation_sees_nothing_of_the_previous(org, other_org):
    photo = org.build_photo("brakes")
    check = org.upload_check({"brakes": "no"}, photos=[photo])
    parse_success(upload_photo(org.driver, check["id"], photo["id"]))

    driver = move_user(org.driver, other_org)

    assert other_org.get_member(driver)["lastCheck"] is None
    for user in (driver, other_org.manager):
        assert user.list_values("/history") == []
        response = user.request("GET", "/history", params={"driverId": org.driver.id})
        assert parse_error(response) == (404, "not_found", "driverId")
        for path in (f"/sessions/{check['id']}", f"/photos/{photo['id']}"):
            assert parse_error(user.request("GET", path)) == (404, "not_found")


def test_socket_gets_only_the_next_organisations_events(client, org, other_org):
    driver = move_user(org.driver, other_org)
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": driver.token})
        assert socket.receive_json() == {"type": "ready"}
        org.add_truck()
        other_org.manager.patch("/orgs/current", {})
        assert socket.receive_json() == {"type": "resync"}


def test_last_manager_cannot_leave_other_active_members(org):
    org.add_driver()
    assert parse_error(request_leave(org.manager)) == (409, "last_manager")
    assert org.manager.get("/me")["membership"] == {"role": "manager", "active": True}


def test_only_one_of_two_managers_leaves_in_a_race(org):
    org.add_driver()
    managers = org.manager, org.add_manager()
    responses = run_concurrently(*(partial(request_leave, manager) for manager in managers))
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_manager_who_becomes_the_last_during_the_request_cannot_leave(org, interleave_action):
    step_down = partial(org.update_member, org.add_manager(), role="driver")
    interleave_action(service, "end_membership", step_down)
    assert parse_error(request_leave(org.manager)) == (409, "last_manager")


def test_only_member_leaves_and_the_invite_code_stops_working(org):
    user = leave_organisation(org.manager)
    response = user.request("POST", "/orgs/join", {"inviteCode": org.record["inviteCode"]})
    assert parse_error(response) == (404, "invite_code_invalid", "inviteCode")


def test_active_member_rejoins_as_an_active_driver(org):
    membership = move_user(org.add_manager(), org).get("/me")["membership"]
    assert membership == {"role": "driver", "active": True}


def test_deactivated_member_is_active_in_another_organisation(other_org, deactivated_driver):
    assert move_user(deactivated_driver, other_org).get("/me")["membership"]["active"]


def test_deactivated_member_rejoins_deactivated(org, deactivated_driver):
    driver = move_user(deactivated_driver, org)
    assert parse_error(driver.request("GET", "/trucks")) == (403, "membership_inactive")


def test_deactivation_outlasts_a_stay_in_another_organisation(org, other_org, deactivated_driver):
    driver = move_user(move_user(deactivated_driver, other_org), org)
    assert parse_error(driver.request("GET", "/trucks")) == (403, "membership_inactive")


def test_reactivation_after_rejoining_is_permanent(org, deactivated_driver):
    driver = move_user(deactivated_driver, org)
    org.update_member(driver, active=True)
    assert move_user(driver, org).get("/me")["membership"]["active"]


def test_former_member_cannot_be_reactivated(org):
    leave_organisation(org.driver)
    response = org.manager.request("PATCH", f"/members/{org.driver.id}", {"active": True})
    assert parse_error(response) == (409, "account_deleted")


def test_unsent_check_is_refused_in_the_next_organisation(org, other_org):
    check = org.build_check({"brakes": "no"}, driverId=org.driver.id)
    driver = move_user(org.driver, other_org)
    assert driver.request("POST", "/sessions", check).status_code == 403
    assert other_org.manager.request("POST", "/sessions", check).status_code == 404


def test_previous_manager_sends_an_unsent_lockout_with_its_photo(org, other_org):
    photo = org.build_photo("brakes")
    check = org.build_check({"brakes": "no"}, driverId=org.driver.id, photos=[photo])
    move_user(org.driver, other_org)

    org.manager.post("/sessions", check)
    parse_success(upload_photo(org.manager, check["id"], photo["id"]))

    assert org.manager.get(org.truck_path)["lockedOut"]
    assert org.manager.list_values("/history", driverId=org.driver.id) == [check["id"]]


def test_reset_code_from_before_leaving_is_refused(client, org, other_org):
    code = org.issue_reset_code(org.driver)
    driver = move_user(org.driver, other_org)
    response = request_reset(client, driver.email, code)
    assert parse_error(response) == (422, "reset_code_invalid", "code")


def test_previous_manager_gets_no_new_reset_code(org, other_org):
    driver = move_user(org.driver, other_org)
    responses = [
        org.manager.request("POST", f"/members/{user.id}/reset-code")
        for user in (org.driver, driver)
    ]
    assert [response.status_code for response in responses] == [409, 404]


@pytest.mark.parametrize("role", ["manager", "driver"])
def test_former_manager_gets_no_reset_code_after_rejoining(org, role):
    manager = org.add_manager()
    org.update_member(manager, role=role)
    assert not org.get_member(move_user(manager, org))["resetCodeAllowed"]


def test_manager_role_elsewhere_does_not_prevent_a_reset_code(org, other_org):
    assert other_org.get_member(move_user(org.manager, other_org))["resetCodeAllowed"]
