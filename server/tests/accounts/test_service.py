from prelift.accounts import service
from tests.support.api import PASSWORD, create_user, parse_error
from tests.support.organisation import ORGANISATION


def test_new_account_has_no_membership(client):
    account = create_user(client).get("/me")
    assert (account["membership"], account["organisation"]) == (None, None)


def test_drivers_account_has_the_organisation_without_its_invite_code(org):
    assert org.driver.get("/me") == {
        "id": org.driver.id,
        "email": org.driver.email,
        "displayName": "Dan Driver",
        "language": "en",
        "membership": {"role": "driver", "active": True},
        "organisation": {"id": org.record["id"], **ORGANISATION},
    }


def test_deactivated_member_can_read_that_state(org, run_sql):
    run_sql("UPDATE members SET active = false WHERE user_id = $1", org.driver.id)
    assert org.driver.get("/me")["membership"] == {"role": "driver", "active": False}


def test_update_changes_only_the_given_fields(org):
    account = org.driver.get("/me")
    org.driver.patch("/me", {"language": "tr"})
    assert org.driver.get("/me") == {**account, "language": "tr"}


def test_display_name_is_cleaned(client):
    account = create_user(client).patch("/me", {"displayName": " Zoe\u0308\0 \n Novak\ud83d"})
    assert account["displayName"] == "Zoë Novak"


def test_deleting_the_sign_in_data_keeps_the_checks(org, run_sql):
    org.upload_check()
    run_sql("DELETE FROM credentials WHERE user_id = $1", org.driver.id)

    assert parse_error(org.driver.request("GET", "/me")) == (401, "unauthenticated")
    assert org.manager.list_values("/history", "driver")[0]["displayName"] == "Dan Driver"


def test_deleted_account_stays_as_an_inactive_member_without_email(org):
    org.driver.post("/me/delete", {"password": PASSWORD})
    assert org.get_member(org.driver).items() >= {"active": False, "email": None}.items()
    assert org.driver.request("GET", "/me").status_code == 401


def test_deleted_accounts_email_can_sign_up_again(client):
    user = create_user(client)
    user.post("/me/delete", {"password": PASSWORD})
    body = {"email": user.email, "password": PASSWORD, "displayName": "Ada", "language": "en"}
    assert client.post("/auth/sign-up", json=body).status_code == 201


def test_deletion_with_a_wrong_password_gets_422(org):
    response = org.driver.request("POST", "/me/delete", {"password": "wrong"})
    assert parse_error(response) == (422, "password_incorrect", "password")
    assert org.driver.get("/me")["membership"]["active"]


def test_account_that_is_deleted_during_a_request_gets_401(client, interleave_action):
    user = create_user(client)
    interleave_action(
        service, "get_account", lambda: user.post("/me/delete", {"password": PASSWORD})
    )
    assert parse_error(user.request("GET", "/me")) == (401, "unauthenticated")
