"""A create that carries an id can be repeated after a lost response."""

from functools import partial
from typing import NamedTuple
from uuid import uuid4

import pytest

from prelift.models import ChecklistRow, QuestionRow
from prelift.organisations.limits import MAX_ROW_COUNTS
from tests.support.api import parse_error, run_concurrently
from tests.support.organisation import build_question


class CreateRequest(NamedTuple):
    path: str
    body: dict
    list_path: str
    edit: dict


def build_request(org, route):
    rename = {"name": "Edited"}
    if route == "question":
        return CreateRequest("/questions", build_question(), "/questions", {"category": "horn"})
    if route == "checklist":
        return CreateRequest("/checklists", org.build_checklist(), "/checklists", rename)
    return CreateRequest(f"{org.checklist_path}/duplicate", {}, "/checklists", rename)


def send_request(org, create, **fields):
    return org.manager.post(create.path, {**create.body, **fields})


@pytest.fixture(params=["question", "checklist", "duplicate"])
def route(request):
    return request.param


@pytest.fixture
def create(org, route):
    return build_request(org, route)


@pytest.fixture
def record_id():
    return str(uuid4())


def test_simultaneous_repeats_create_one_record(org, create, record_id):
    expected_ids = [*org.manager.list_values(create.list_path), record_id]
    run_concurrently(*[partial(send_request, org, create, id=record_id)] * 3)
    assert sorted(org.manager.list_values(create.list_path)) == sorted(expected_ids)


def test_delayed_attempt_does_not_revert_an_edit(org, create, record_id):
    send_request(org, create, id=record_id)
    expected = org.manager.patch(f"{create.list_path}/{record_id}", create.edit)
    assert send_request(org, create, id=record_id) == expected


def test_repeat_succeeds_in_a_full_organisation(org, create, record_id, monkeypatch):
    expected = send_request(org, create, id=record_id)
    for table in (ChecklistRow, QuestionRow):
        monkeypatch.setitem(MAX_ROW_COUNTS, table, 1)
    assert send_request(org, create, id=record_id) == expected


def test_each_request_without_an_id_creates_a_record(org, create):
    assert send_request(org, create)["id"] != send_request(org, create)["id"]


def test_other_organisations_id_gets_404(org, other_org, route, create):
    foreign_id = send_request(other_org, build_request(other_org, route))["id"]
    response = org.manager.request("POST", create.path, {**create.body, "id": foreign_id})
    assert parse_error(response) == (404, "not_found", "id")


def test_repeated_starter_import_creates_one_draft(org, record_id):
    expected_ids = [*org.manager.list_values("/checklists"), record_id]
    import_starter = partial(org.manager.post, "/starter-checklists/lpg/import", {"id": record_id})
    assert import_starter() == import_starter()
    assert sorted(org.manager.list_values("/checklists")) == sorted(expected_ids)
