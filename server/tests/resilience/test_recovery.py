import json

import pytest
from websockets import ConnectionClosed

from tests.support.api import parse_error, run_concurrently
from tests.support.mail import advance_outbox_time
from tests.support.servers import open_live_socket, receive_event, wait_until
from tests.support.upload_load import PHOTO_CONTENT, UploadLoad


def assert_stored_exactly_once(org, load):
    check_ids = org.manager.list_ids_of_all_pages("/history")
    assert sorted(check_ids) == sorted(load.photo_ids_by_check)
    assert org.manager.get("/defects")["openCount"] == len(check_ids)
    for photo_id in load.photo_ids_by_check.values():
        assert org.manager.request("GET", f"/photos/{photo_id}").content == PHOTO_CONTENT


def open_driver_socket(org):
    return open_live_socket(org.driver.client, json.dumps({"token": org.driver.token}))


def receive_event_type(socket):
    """Skip heartbeats, which a slow restart can cause."""
    event_type = receive_event(socket)["type"]
    return receive_event_type(socket) if event_type == "heartbeat" else event_type


def test_killed_server_loses_no_acknowledged_upload(org, server):
    with UploadLoad(org) as load:
        load.wait_for_uploads()
        server.kill()
        server.start()
        load.wait_for_uploads()

    assert load.failure_count > 0
    assert_stored_exactly_once(org, load)


@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
def test_database_restart_loses_no_acknowledged_upload(org, cluster, shutdown_mode):
    with UploadLoad(org) as load:
        load.wait_for_uploads()
        cluster.stop(shutdown_mode)
        cluster.start()
        load.wait_for_uploads()

    assert load.failure_count > 0
    assert_stored_exactly_once(org, load)


def test_request_during_a_database_outage_gets_503(org, cluster):
    cluster.stop()
    response = org.driver.request("POST", "/sessions", org.build_check())
    assert parse_error(response) == (503, "service_unavailable")


def test_first_requests_after_a_database_restart_succeed(org, cluster):
    run_concurrently(*[org.upload_check] * 5)
    cluster.stop()
    cluster.start()
    run_concurrently(*[org.upload_check] * 5)
    assert len(org.manager.list_values("/history")) == 10


def test_socket_that_opens_during_a_database_outage_gets_1013(org, cluster):
    cluster.stop()
    with open_driver_socket(org) as socket, pytest.raises(ConnectionClosed) as closure:
        receive_event(socket)
    assert closure.value.rcvd.code == 1013


def test_live_events_resume_after_a_database_restart(org, cluster):
    with open_driver_socket(org) as socket:
        assert receive_event_type(socket) == "ready"
        cluster.stop()
        cluster.start()
        assert receive_event_type(socket) == "resync"
        org.report_defect("brakes")
        assert receive_event_type(socket) == "trucks_changed"


def test_mail_job_resumes_after_a_database_outage(org, cluster, smtp_server, log_path):
    org.report_defect("brakes")
    cluster.stop()
    log_offset = len(log_path.read_text())
    wait_until(lambda: "in send_due_mail" in log_path.read_text()[log_offset:])
    cluster.start()
    advance_outbox_time(cluster.url, 60)

    wait_until(lambda: smtp_server.messages)
    assert [message["To"] for message in smtp_server.messages] == [org.manager.email]
