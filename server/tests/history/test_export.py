import codecs
import csv
from io import StringIO
from threading import Thread

import httpx2
import pytest
import uvicorn

from prelift.history import export
from prelift.main import create_app
from tests.support.servers import create_http_client, create_listener


def export_rows(org, **params):
    content = org.manager.request("GET", "/history/export", params=params).content
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def test_row_describes_the_check_in_local_time(org):
    receipt = org.upload_check(
        startedAt="2025-07-01T04:00:00Z", finishedAt="2025-07-01T04:02:30Z", unlockConfirmed=True
    )
    expected = {
        "Truck": "FL-01",
        "Driver": "Dan Driver",
        "Started": "2025-07-01 06:00:00",
        "Finished": "2025-07-01 06:02:30",
        "Time zone": "Europe/Berlin",
        "Checklist": "Electric",
        "Version": "1",
        "Result": "Passed",
        "Unlocked": "Yes",
        "Defects": "",
        "Check ID": receipt["id"],
    }
    [row] = export_rows(org)
    assert row.items() >= expected.items()


def test_defects_and_their_resolutions_are_numbered_alike(org):
    receipt = org.upload_check({"brakes": "no", "tyres": "no"})
    org.resolve_defect(org.get_answers(receipt["id"])["tyres"]["defect"]["id"], note="New\ntyre")
    resolved_at = org.get_answers(receipt["id"])["tyres"]["defect"]["resolvedAtLocal"]
    expected = {
        "Defects": "1) Check the brakes? Answer: NO\n2) Check the tyres? Answer: NO",
        "Defect status": "1) Open, locks the truck\n2) Resolved",
        "Resolved by": "2) Maria Manager",
        "Resolved at": f"2) {resolved_at.replace('T', ' ')}",
        "Resolution": "2) New tyre",
    }
    [row] = export_rows(org)
    assert row.items() >= expected.items()


@pytest.mark.parametrize("filters", [{}, {"state": "failed"}, {"endDate": "2025-01-01"}])
def test_batches_hold_the_same_checks_as_the_history(org, monkeypatch, filters):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    for _ in range(4):
        org.upload_check(finishedAt="2025-01-01T08:00:00Z")
    org.report_defect("brakes")
    exported_ids = [row["Check ID"] for row in export_rows(org, **filters)]
    assert exported_ids == org.manager.list_values("/history", **filters)


@pytest.mark.parametrize(
    ("language", "header"),
    [
        ("en", "Truck,Model,"),
        ("de", "Stapler;Modell;"),
        ("fr", "Chariot;Modèle;"),
        ("es", "Carretilla;Modelo;"),
        ("pl", "Wózek;Model;"),
        ("tr", "Forklift;Model;Operatör;"),
    ],
)
def test_file_has_a_byte_order_mark_and_the_languages_delimiter(org, language, header):
    org.manager.patch("/me", {"language": language})
    response = org.manager.request("GET", "/history/export")
    assert response.content.startswith(codecs.BOM_UTF8 + header.encode())


def test_every_cell_with_users_text_is_escaped(org):
    for user in (org.manager, org.driver):
        user.patch("/me", {"displayName": "=A1"})
    org.manager.patch(f"/questions/{org.question_ids['brakes']}", {"texts": {"en": "=A1"}})
    org.manager.patch(org.truck_path, {"fleetNumber": "=A1", "model": "=A1"})
    check = org.build_check(
        {"brakes": "no"},
        checklistId=org.add_published_checklist(name="=A1")["id"],
        driverId=org.driver.id,
        photos=[org.build_photo("brakes", "=A1")],
    )
    org.manager.post("/sessions", check)
    org.resolve_defect(org.manager.list_values("/defects")[0], note="=A1")
    [row] = export_rows(org)
    assert [cell[:4] for cell in row.values() if "=A1" in cell] == ["'=A1"] * 9


def test_failure_after_the_first_chunk_aborts_the_response(org, settings, monkeypatch):
    async def raise_error(*_):
        raise ConnectionResetError

    monkeypatch.setattr(export, "list_session_records", raise_error)
    server = uvicorn.Server(uvicorn.Config(create_app(settings), log_config=None))
    with create_listener() as listener, create_http_client(listener) as http_client:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            with pytest.raises(httpx2.RemoteProtocolError, match="incomplete"):
                http_client.get("/history/export", headers=org.manager.headers)
        finally:
            server.should_exit = True
            thread.join()
