import pytest

from prelift.core.enums import Language
from tests.support.images import create_image, upload_photo
from tests.support.mail import get_body, list_attachments, run_mail_job


@pytest.fixture
def receive_mail(org, smtp_server):
    def receive_only_message():
        run_mail_job(org.client)
        [message] = smtp_server.messages
        return message

    return receive_only_message


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_names_truck_driver_local_time_questions_and_notes(org, receive_mail, subtype):
    photos = [org.build_photo("tyres", "Cut in the sidewall")]
    org.upload_check(
        {"brakes": "no", "tyres": "no"}, photos=photos, finishedAt="2025-06-30T22:30:00Z"
    )
    body = get_body(receive_mail(), subtype)
    expected = [
        "FL-01 · Linde E20",
        "Dan Driver",
        "1 July 2025, 00:30 (Europe/Berlin)",
        "Check the brakes?",
        "Check the tyres?",
        "Cut in the sidewall",
    ]
    assert [text for text in expected if text not in body] == []


@pytest.mark.parametrize(
    ("language", "month"),
    list(zip(Language, ["July", "Juli", "juillet", "julio", "lipca", "Temmuz"], strict=True)),
)
def test_date_is_in_the_managers_language(org, receive_mail, language, month):
    org.manager.patch("/me", {"language": language})
    org.report_defect("brakes", finishedAt="2025-07-01T10:00:00Z")
    assert f" {month} " in get_body(receive_mail())


def test_markup_in_users_text_is_escaped(org, receive_mail):
    markup = "<b>{{ x }}{y}</b>"
    org.driver.patch("/me", {"displayName": markup})
    org.manager.patch(org.truck_path, {"fleetNumber": markup})
    org.upload_check({"brakes": "no"}, photos=[org.build_photo("brakes", markup)])
    message = receive_mail()
    assert "<b>" not in get_body(message, "html")
    assert f"Note: {markup}" in get_body(message)


def test_encoded_word_in_a_fleet_number_stays_text_in_the_subject(org, receive_mail):
    fleet_number = "=?utf-8?q?x=0D=0AX-Added:_1?="
    org.manager.patch(org.truck_path, {"fleetNumber": fleet_number})
    org.report_defect("brakes")
    message = receive_mail()
    assert fleet_number in message["Subject"].replace("\N{WORD JOINER}", "")
    assert "X-Added" not in message


def test_size_limit_keeps_the_photo_of_the_lockout(org, receive_mail):
    photos = [org.build_photo("tyres"), org.build_photo("brakes")]
    contents = [create_image(colour=colour) + bytes(4_000_000) for colour in ("red", "blue")]
    receipt = org.upload_check({"tyres": "no", "brakes": "no"}, photos=photos)
    for photo, content in zip(photos, contents, strict=True):
        upload_photo(org.driver, receipt["id"], photo["id"], content)
    message = receive_mail()
    assert list_attachments(message) == contents[1:]
    assert "1 photo is attached. 1 photo could not be attached." in get_body(message)


def test_lockout_that_is_resolved_before_sending_is_not_claimed(org, receive_mail):
    org.resolve_defect(org.report_defect("brakes"))
    message = receive_mail()
    assert message["Subject"] == "Truck FL-01: 1 defect reported"
    assert "[Resolved]" in get_body(message)
