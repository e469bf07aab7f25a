from concurrent.futures import ThreadPoolExecutor

from tests.support.api import parse_error
from tests.support.images import create_image, upload_photo
from tests.support.mail import advance_outbox_time, get_body, list_attachments, run_mail_job
from tests.support.servers import run_server_processes, wait_until

HOUR_SECONDS = 3600
WEEK_SECONDS = 7 * 24 * HOUR_SECONDS


def report_lockout(org, photo_count):
    """Upload a check that declares photos. Return a function that uploads one by its index."""
    photos = [org.build_photo("brakes") for _ in range(photo_count)]
    session_id = org.upload_check({"brakes": "no"}, photos=photos)["id"]
    return lambda index: upload_photo(org.driver, session_id, photos[index]["id"])


def count_attachments(smtp_server):
    return [len(list_attachments(message)) for message in smtp_server.messages]


def test_mail_is_held_so_that_photos_can_arrive(org, smtp_server):
    send_photo = report_lockout(org, 1)
    run_mail_job(org.client, after_seconds=30)
    send_photo(0)
    run_mail_job(org.client, after_seconds=30)
    assert [list_attachments(message) for message in smtp_server.messages] == [[create_image()]]


def test_late_photos_go_out_in_one_follow_up(org, smtp_server):
    send_photo = report_lockout(org, 4)
    for index in range(4):
        send_photo(index)
        run_mail_job(org.client, after_seconds=300)
    assert count_attachments(smtp_server) == [1, 3]
    assert smtp_server.messages[1]["Subject"] == "Truck FL-01: 3 new photos"


def test_follow_up_waits_an_hour_for_a_missing_photo(org, smtp_server):
    send_photo = report_lockout(org, 2)
    run_mail_job(org.client)
    send_photo(0)
    run_mail_job(org.client, HOUR_SECONDS)
    assert count_attachments(smtp_server) == [0, 1]
    assert "1 photo is still on the driver" in get_body(smtp_server.messages[1])


def test_photo_that_a_repeat_declares_is_followed_up(org, smtp_server):
    check, photo = org.build_check({"brakes": "no"}), org.build_photo("brakes")
    org.driver.post("/sessions", check)
    run_mail_job(org.client)
    org.driver.post("/sessions", {**check, "photos": [photo]})
    upload_photo(org.driver, check["id"], photo["id"])
    run_mail_job(org.client)
    assert count_attachments(smtp_server) == [0, 1]


def test_repeated_uploads_cause_no_second_mail(org, smtp_server):
    photo = org.build_photo("brakes")
    check = org.build_check({"brakes": "no"}, photos=[photo])
    for _ in range(2):
        org.driver.post("/sessions", check)
        upload_photo(org.driver, check["id"], photo["id"])
        run_mail_job(org.client, HOUR_SECONDS)
    assert count_attachments(smtp_server) == [1]


def test_refused_upload_causes_no_mail(org, smtp_server):
    photo = org.build_photo("tyres")
    org.upload_check({"tyres": "no"}, photos=[photo])
    response = org.driver.request(
        "POST", "/sessions", org.build_check({"brakes": "no"}, photos=[photo])
    )
    run_mail_job(org.client)
    assert parse_error(response) == (409, "session_conflict", "photos")
    assert smtp_server.messages == []


def test_mail_survives_an_smtp_outage(org, smtp_server):
    smtp_server.stop()
    send_photo = report_lockout(org, 1)
    run_mail_job(org.client)
    send_photo(0)
    run_mail_job(org.client, WEEK_SECONDS)
    smtp_server.start()
    run_mail_job(org.client)
    assert count_attachments(smtp_server) == [1]


def test_rejected_recipient_blocks_no_other_and_is_retried(org, smtp_server):
    second_manager = org.add_manager()
    smtp_server.rejected_recipients.add(org.manager.email)
    org.report_defect("brakes")
    run_mail_job(org.client)
    smtp_server.rejected_recipients.clear()
    run_mail_job(org.client)
    recipients = [message["To"] for message in smtp_server.messages]
    assert recipients == [second_manager.email, org.manager.email]


def test_mail_that_is_rejected_for_days_is_dropped(org, smtp_server, run_sql):
    smtp_server.rejected_recipients.add(org.manager.email)
    org.report_defect("brakes")
    run_mail_job(org.client, WEEK_SECONDS)
    assert run_sql("SELECT id FROM defect_mail_outbox") == []


def test_mail_over_the_smtp_servers_size_limit_goes_without_photos(org, smtp_server):
    smtp_server.stop()
    smtp_server.start(data_size_limit=10_000)
    report_lockout(org, 1)(0)
    run_mail_job(org.client)
    assert count_attachments(smtp_server) == [0]
    assert "1 photo could not be attached" in get_body(smtp_server.messages[0])


def test_stalled_delivery_blocks_neither_an_upload_nor_a_second_job(org, smtp_server):
    send_photo = report_lockout(org, 1)
    smtp_server.may_reply.clear()
    with ThreadPoolExecutor() as executor:
        stalled_job = executor.submit(run_mail_job, org.client)
        wait_until(lambda: smtp_server.messages)
        assert send_photo(0).is_success
        run_mail_job(org.client, after_seconds=0)
        assert not stalled_job.done()
        smtp_server.may_reply.set()
    assert count_attachments(smtp_server) == [0]


def test_two_processes_send_each_mail_once(org, settings, smtp_server, run_sql):
    mail_count = 30
    for _ in range(mail_count):
        org.upload_check({"brakes": "no"})
    with run_server_processes(settings, 2, **smtp_server.settings):
        advance_outbox_time(settings.database_url, 60)
        wait_until(lambda: not run_sql("SELECT id FROM defect_mail_outbox"))
    message_ids = [message["Message-ID"] for message in smtp_server.messages]
    assert len(message_ids) == len(set(message_ids)) == mail_count
