"""Who may call each route. A new route needs an entry in ROUTES."""

import re
from types import SimpleNamespace
from typing import NamedTuple

import pytest

from prelift.main import create_api
from tests.support.api import create_user, parse_error, parse_success
from tests.support.database import execute_sql
from tests.support.images import upload_photo
from tests.support.organisation import OrganisationFixture

PUBLIC, USER, MEMBER, AUTHOR_OR_MANAGER, MANAGER = range(5)


class Route(NamedTuple):
    method: str
    path: str
    access: int
    # The key in `scenario.ids` of the path parameter's value.
    resource: str | None = None
    # A valid body, for a route that requires one and has a path parameter.
    body: dict | None = None


ROUTES = [
    Route("GET", "/health", PUBLIC),
    Route("POST", "/auth/sign-up", PUBLIC),
    Route("POST", "/auth/sign-in", PUBLIC),
    Route("GET", "/auth/options", PUBLIC),
    Route("POST", "/auth/request-reset-code", PUBLIC),
    Route("POST", "/auth/reset-password", PUBLIC),
    Route("POST", "/auth/change-password", USER),
    Route("POST", "/auth/sign-out", USER),
    Route("GET", "/me", USER),
    Route("PATCH", "/me", USER),
    Route("POST", "/me/delete", USER),
    Route("POST", "/me/leave-organisation", USER),
    Route("GET", "/me/defect-mail", MANAGER),
    Route("PUT", "/me/defect-mail", MANAGER),
    Route("POST", "/orgs", USER),
    Route("POST", "/orgs/join", USER),
    Route("GET", "/orgs/time-zones", USER),
    Route("GET", "/orgs/current", MANAGER),
    Route("PATCH", "/orgs/current", MANAGER),
    Route("POST", "/orgs/current/rotate-invite-code", MANAGER),
    Route("GET", "/members", MANAGER),
    Route("PATCH", "/members/{id}", MANAGER, "member", {"active": False}),
    Route("POST", "/members/{id}/reset-code", MANAGER, "member"),
    Route("GET", "/starter-checklists", MANAGER),
    Route("POST", "/starter-checklists/{key}/import", MANAGER),
    Route("GET", "/dashboard", MANAGER),
    Route("GET", "/questions", MANAGER),
    Route("POST", "/questions", MANAGER),
    Route("GET", "/questions/{id}", MANAGER, "question"),
    Route("PATCH", "/questions/{id}", MANAGER, "question", {"archived": True}),
    Route("DELETE", "/questions/{id}", MANAGER, "question"),
    Route("GET", "/checklists", MANAGER),
    Route("POST", "/checklists", MANAGER),
    Route("GET", "/checklists/by-token/{qrToken}", MEMBER, "qr_token"),
    Route("GET", "/checklists/{id}", MANAGER, "checklist"),
    Route("PATCH", "/checklists/{id}", MANAGER, "checklist", {"name": "Renamed"}),
    Route("DELETE", "/checklists/{id}", MANAGER, "checklist"),
    Route("POST", "/checklists/{id}/publish", MANAGER, "checklist"),
    Route("POST", "/checklists/{id}/withdraw", MANAGER, "checklist"),
    Route("POST", "/checklists/{id}/duplicate", MANAGER, "checklist"),
    Route("GET", "/trucks", MEMBER),
    Route("POST", "/trucks", MANAGER),
    Route("GET", "/trucks/overview", MANAGER),
    Route("GET", "/trucks/deleted", MANAGER),
    Route("GET", "/trucks/by-nfc/{nfcModuleId}", MEMBER, "module"),
    Route("POST", "/trucks/assign-checklist", MANAGER),
    Route("GET", "/trucks/{id}", MANAGER, "truck"),
    Route("PATCH", "/trucks/{id}", MANAGER, "truck", {"model": "Renamed"}),
    Route("DELETE", "/trucks/{id}", MANAGER, "truck"),
    Route("POST", "/trucks/{id}/restore", MANAGER, "deleted_truck"),
    Route("POST", "/sessions", MEMBER),
    Route("GET", "/sessions/{id}", AUTHOR_OR_MANAGER, "session"),
    Route("POST", "/sessions/{id}/photos", AUTHOR_OR_MANAGER, "session"),
    Route("GET", "/photos/{id}", AUTHOR_OR_MANAGER, "photo"),
    Route("GET", "/history", MEMBER),
    Route("GET", "/history/export", MANAGER),
    Route("GET", "/defects", MANAGER),
    Route("GET", "/defects/{id}", MANAGER, "defect"),
    Route("POST", "/defects/{id}/resolve", MANAGER, "defect", {"note": "Repaired"}),
]


def parametrize_routes(predicate):
    routes = [route for route in ROUTES if predicate(route)]
    return pytest.mark.parametrize(
        "route", routes, ids=lambda route: f"{route.method} {route.path}"
    )


@pytest.fixture(scope="module")
def scenario(client, database_url):
    """An organisation with one record of each kind. Its tests only read or are refused."""
    org = OrganisationFixture(client)
    photo = org.build_photo("brakes")
    receipt = org.upload_check({"brakes": "no"}, photos=[photo])
    parse_success(upload_photo(org.driver, receipt["id"], photo["id"]))
    deleted_truck = org.add_truck()
    org.manager.delete(f"/trucks/{deleted_truck['id']}")
    inactive_manager = org.add_driver()
    execute_sql(
        database_url,
        "UPDATE members SET role = 'manager', active = false WHERE user_id = $1",
        inactive_manager.id,
    )
    return SimpleNamespace(
        driver=org.driver,
        other_driver=org.add_driver(),
        inactive_manager=inactive_manager,
        non_member=create_user(client),
        other_manager=OrganisationFixture(client).manager,
        ids={
            "organisation": org.record["id"],
            "member": org.driver.id,
            "question": org.question_ids["brakes"],
            "checklist": org.checklist["id"],
            "qr_token": org.checklist["qrToken"],
            "truck": org.truck["id"],
            "deleted_truck": deleted_truck["id"],
            "module": org.truck["nfcModuleId"],
            "session": receipt["id"],
            "photo": photo["id"],
            "defect": org.manager.list_values("/defects")[0],
        },
    )


def build_path(route, scenario):
    path = route.path.replace("{key}", "diesel")
    return re.sub(r"\{\w+\}", lambda _: scenario.ids[route.resource], path)


def call_route(user, route, scenario):
    if route.path == "/sessions/{id}/photos":
        return upload_photo(user, scenario.ids["session"], scenario.ids["photo"])
    return user.request(route.method, build_path(route, scenario), route.body)


def test_table_lists_every_route():
    paths = create_api().openapi()["paths"]
    operations = {(method.upper(), path) for path, methods in paths.items() for method in methods}
    assert {(route.method, route.path) for route in ROUTES} == operations


@parametrize_routes(lambda route: route.access >= USER)
def test_anonymous_caller_gets_401(client, scenario, route):
    response = client.request(route.method, build_path(route, scenario))
    assert parse_error(response) == (401, "unauthenticated")


@parametrize_routes(lambda route: route.access >= MEMBER)
def test_user_without_membership_gets_403(scenario, route):
    response = call_route(scenario.non_member, route, scenario)
    assert parse_error(response) == (403, "membership_required")


@parametrize_routes(lambda route: route.access >= MEMBER)
def test_deactivated_member_gets_403(scenario, route):
    response = call_route(scenario.inactive_manager, route, scenario)
    assert parse_error(response) == (403, "membership_inactive")


@parametrize_routes(lambda route: route.access == MANAGER)
def test_driver_gets_403(scenario, route):
    assert parse_error(call_route(scenario.driver, route, scenario)) == (403, "forbidden")


@parametrize_routes(lambda route: route.access == AUTHOR_OR_MANAGER)
def test_other_driver_gets_404(scenario, route):
    assert parse_error(call_route(scenario.other_driver, route, scenario)) == (404, "not_found")


@parametrize_routes(lambda route: route.resource)
def test_other_organisations_manager_gets_404(scenario, route):
    assert parse_error(call_route(scenario.other_manager, route, scenario)) == (404, "not_found")


@parametrize_routes(
    lambda route: route.method == "GET" and route.access >= USER and not route.resource
)
def test_other_organisations_manager_lists_no_record(scenario, route):
    response = call_route(scenario.other_manager, route, scenario)
    assert response.status_code == 200
    assert [name for name, value in scenario.ids.items() if value in response.text] == []
