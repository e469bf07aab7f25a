import pytest

from tests.support.api import PASSWORD, parse_success
from tests.support.mail import run_mail_job


def test_default_preference_is_lockouts_only(org):
    assert org.manager.get("/me/defect-mail") == {"preference": "lockouts", "mailConfigured": True}


def test_server_without_smtp_says_so_and_queues_nothing(other_org, run_sql):
    other_org.report_defect("brakes")
    assert other_org.manager.get("/me/defect-mail")["mailConfigured"] is False
    assert run_sql("SELECT id FROM defect_mail_outbox") == []


@pytest.mark.parametrize(
    ("preference", "expected_subjects"),
    [
        ("all", ["Truck FL-01: 1 defect reported", "Truck FL-01 is locked out"]),
        ("lockouts", ["Truck FL-01 is locked out"]),
        ("none", []),
    ],
)
def test_preference_selects_the_mails(org, smtp_server, preference, expected_subjects):
    parse_success(org.manager.request("PUT", "/me/defect-mail", {"preference": preference}))
    org.upload_check()
    org.report_defect("tyres")
    org.report_defect("brakes")
    run_mail_job(org.client)
    assert [message["Subject"] for message in smtp_server.messages] == expected_subjects


def test_each_active_manager_of_the_organisation_is_mailed_in_their_language(
    org, other_org, smtp_server
):
    polish_manager = org.add_manager()
    polish_manager.patch("/me", {"language": "pl"})
    org.update_member(org.add_manager(), active=False)
    org.report_defect("brakes")
    run_mail_job(org.client)
    assert {message["To"]: message["Subject"] for message in smtp_server.messages} == {
        org.manager.email: "Truck FL-01 is locked out",
        polish_manager.email: "Wózek FL-01: zakaz jazdy",
    }


def test_manager_who_left_after_the_upload_is_not_mailed(org, smtp_server):
    demoted, deleted = org.add_manager(), org.add_manager()
    org.report_defect("brakes")
    org.update_member(demoted, role="driver")
    deleted.post("/me/delete", {"password": PASSWORD})
    run_mail_job(org.client)
    assert [message["To"] for message in smtp_server.messages] == [org.manager.email]
