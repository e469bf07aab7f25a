"""Requests go to one server process, and sockets to another."""

import json
from contextlib import ExitStack

import pytest
from websockets import ConnectionClosed

from prelift.live import connection
from tests.support.api import NEW_PASSWORD, PASSWORD, create_user, sign_in
from tests.support.images import upload_photo
from tests.support.organisation import OrganisationFixture
from tests.support.servers import open_live_socket, receive_event, run_server_processes

RESYNC = {"type": "resync"}
TRUCKS_CHANGED = {"type": "trucks_changed"}
DEFECTS_CHANGED = {"type": "defects_changed"}


@pytest.fixture(scope="module")
def process_clients(settings):
    with run_server_processes(settings, 2) as clients:
        yield clients


@pytest.fixture
def org(client, process_clients):
    fixture = OrganisationFixture(client)
    fixture.switch_client(process_clients[0])
    return fixture


@pytest.fixture
def open_socket(process_clients):
    with ExitStack() as stack:
        yield lambda message: stack.enter_context(open_live_socket(process_clients[1], message))


@pytest.fixture
def subscribe_user(open_socket):
    def open_as_user(user):
        socket = open_socket(json.dumps({"token": user.token}))
        assert receive_event(socket) == {"type": "ready"}
        return socket

    return open_as_user


def receive_pending_events(org, socket):
    """Cause a resync event as an end marker, and return the events before it."""
    org.manager.patch("/orgs/current", {})
    return list(iter(lambda: receive_event(socket), RESYNC))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_event(socket)
    return closed.value.rcvd.code


def test_lockout_reaches_the_manager_with_its_defect(org, subscribe_user):
    socket = subscribe_user(org.manager)
    defect_id = org.report_defect("brakes")
    expected = {"type": "truck_locked_out", "truckId": org.truck["id"], "defectId": defect_id}
    assert expected in receive_pending_events(org, socket)


def test_repeated_upload_announces_no_second_lockout(org, subscribe_user):
    socket = subscribe_user(org.manager)
    check = org.build_check({"brakes": "no"})
    for _ in range(2):
        org.driver.post("/sessions", check)
    event_types = [event["type"] for event in receive_pending_events(org, socket)]
    assert event_types.count("truck_locked_out") == 1


def test_driver_learns_of_lockout_and_release_and_of_no_check(org, subscribe_user):
    socket = subscribe_user(org.add_driver())
    org.upload_check()
    org.resolve_defect(org.report_defect("tyres"))
    org.resolve_defect(org.report_defect("brakes"))
    assert receive_pending_events(org, socket) == [TRUCKS_CHANGED] * 2


def test_driver_learns_of_a_version_and_a_withdrawal_and_of_no_draft(org, subscribe_user):
    socket = subscribe_user(org.driver)
    org.add_draft()
    org.manager.post(f"{org.checklist_path}/publish")
    org.manager.post(f"{org.checklist_path}/withdraw")
    expected = {"type": "checklist_changed", "checklistId": org.checklist["id"]}
    assert receive_pending_events(org, socket) == [expected] * 2


def test_driver_learns_of_a_deleted_truck(org, subscribe_user):
    socket = subscribe_user(org.driver)
    org.manager.delete(org.truck_path)
    assert receive_event(socket) == TRUCKS_CHANGED


def test_manager_learns_of_a_check_and_of_its_photo(org, subscribe_user):
    socket = subscribe_user(org.manager)
    photo = org.build_photo("tyres")
    session_id = org.upload_check({"tyres": "no"}, photos=[photo])["id"]
    upload_photo(org.driver, session_id, photo["id"])
    expected = [DEFECTS_CHANGED, {"type": "check_changed", "sessionId": session_id}]
    assert receive_pending_events(org, socket) == expected * 2


def test_manager_learns_of_a_new_member_and_a_new_question(org, subscribe_user):
    socket = subscribe_user(org.manager)
    org.add_driver()
    org.add_question()
    expected = [{"type": "members_changed"}, {"type": "catalogue_changed"}]
    assert receive_pending_events(org, socket) == expected


def test_events_stay_within_the_organisation(org, other_org, subscribe_user):
    socket = subscribe_user(org.manager)
    other_org.report_defect("brakes")
    assert receive_pending_events(org, socket) == []


def test_role_change_applies_to_an_open_socket(org, subscribe_user):
    member = org.add_driver()
    socket = subscribe_user(member)
    for role, expected_count in (("manager", 1), ("driver", 0)):
        org.update_member(member, role=role)
        assert receive_event(socket) == RESYNC
        event = {"type": "check_changed", "sessionId": org.upload_check()["id"]}
        assert receive_pending_events(org, socket).count(event) == expected_count


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/sign-out", None),
        ("/auth/change-password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}),
        ("/me/delete", {"password": PASSWORD}),
        ("/me/leave-organisation", {"password": PASSWORD}),
    ],
)
def test_revoked_token_closes_its_socket(org, subscribe_user, path, body):
    socket = subscribe_user(org.driver)
    org.driver.post(path, body)
    assert receive_close_code(socket) == 4401


def test_deactivation_closes_the_socket(org, subscribe_user):
    socket = subscribe_user(org.driver)
    org.update_member(org.driver, active=False)
    assert receive_close_code(socket) == 4401


def test_sign_out_on_another_phone_keeps_the_socket(client, org, subscribe_user):
    socket = subscribe_user(org.driver)
    sign_in(client, org.driver.email).post("/auth/sign-out")
    assert receive_event(socket) == RESYNC


@pytest.mark.parametrize("first_message", ['{"token": "x.y.z"}', "{}", "hello", b"\0"])
def test_first_message_without_a_valid_token_gets_4401(open_socket, first_message):
    assert receive_close_code(open_socket(first_message)) == 4401


def test_user_without_a_membership_gets_4403(client, open_socket):
    assert receive_close_code(open_socket(json.dumps({"token": create_user(client).token}))) == 4403


def test_lost_listen_connection_is_followed_by_a_resync(org, subscribe_user, run_sql):
    socket = subscribe_user(org.driver)
    run_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = 'prelift_live'"
    )
    assert receive_event(socket) == RESYNC
    org.add_truck()
    assert receive_event(socket) == TRUCKS_CHANGED


def test_idle_socket_gets_heartbeats(client, org, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": org.driver.token})
        event_types = [socket.receive_json()["type"] for _ in range(3)]
    assert event_types == ["ready", "heartbeat", "heartbeat"]


def test_socket_that_sends_no_token_gets_4408(client, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    with client.websocket_connect("/live") as socket:
        assert socket.receive()["code"] == 4408
