from functools import partial

import pytest

from tests.support.api import PASSWORD, create_user, parse_error, run_concurrently, sign_in


def request_update(caller, target, **changes):
    return caller.request("PATCH", f"/members/{target.id}", changes)


def request_deletion(user):
    return user.request("POST", "/me/delete", {"password": PASSWORD})


def count_successes(*requests):
    return sum(response.is_success for response in run_concurrently(*requests))


def test_role_change_applies_to_the_existing_token(org):
    org.update_member(org.driver, role="manager")
    assert org.driver.request("GET", "/members").status_code == 200
    org.update_member(org.driver, role="driver")
    assert org.driver.request("GET", "/members").status_code == 403


def test_deactivation_revokes_the_tokens(org):
    org.update_member(org.driver, active=False)
    assert parse_error(org.driver.request("GET", "/trucks")) == (401, "unauthenticated")


def test_deactivated_driver_is_refused_until_reactivated(client, org):
    org.update_member(org.driver, active=False)
    driver = sign_in(client, org.driver.email)
    assert parse_error(driver.request("GET", "/trucks")) == (403, "membership_inactive")
    org.update_member(org.driver, active=True)
    assert driver.request("GET", "/trucks").is_success


def test_deleted_account_cannot_be_reactivated(org):
    request_deletion(org.driver)
    response = request_update(org.manager, org.driver, active=True)
    assert parse_error(response) == (409, "account_deleted")


@pytest.mark.parametrize("changes", [{"role": "driver"}, {"active": False}])
def test_last_active_manager_cannot_step_down(org, changes):
    org.update_member(org.add_manager(), active=False)
    assert parse_error(request_update(org.manager, org.manager, **changes)) == (409, "last_manager")
    assert org.manager.get("/me")["membership"] == {"role": "manager", "active": True}


def test_last_manager_can_delete_the_account_only_as_the_last_active_member(org):
    driver = org.add_driver()
    assert parse_error(request_deletion(org.manager)) == (409, "last_manager")
    org.update_member(driver, active=False)
    assert request_deletion(org.manager).status_code == 204


@pytest.mark.parametrize("changes", [{"role": "driver"}, {"active": False}])
def test_only_one_of_two_managers_removes_the_other_in_a_race(org, changes):
    first, second = org.manager, org.add_manager()
    remove_member = partial(request_update, **changes)
    requests = partial(remove_member, first, second), partial(remove_member, second, first)
    assert count_successes(*requests) == 1


def test_only_one_of_two_managers_deletes_the_account_in_a_race(org):
    org.add_driver()
    managers = org.manager, org.add_manager()
    assert count_successes(*(partial(request_deletion, manager) for manager in managers)) == 1


def test_driver_cannot_join_while_the_last_manager_leaves(client, org):
    body = {"inviteCode": org.record["inviteCode"]}
    request_join = partial(create_user(client).request, "POST", "/orgs/join", body)
    assert count_successes(request_join, partial(request_deletion, org.manager)) == 1
