"""Every route is listed in one of three tables, which decide how it is tested."""

from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import select

from sundue.models import metadata
from tests.account_rows import create_row_ids
from tests.builders import (
    RESOURCE_TYPES,
    build_body,
    format_current_time,
)
from tests.imports.builders import SAMPLE_PDF

PUBLIC_ROUTES = [
    "GET /health",
    "POST /auth/sign-in",
    "POST /auth/email-codes",
    "POST /auth/sign-up",
    "POST /auth/reset-password",
    "GET /auth/providers",
    "POST /auth/providers/{id}/authorizations",
    "GET /auth/providers/{id}/callback",
    "POST /auth/provider-sign-in",
    # Its token is in the first frame, which tests/sync/test_websocket.py covers.
    "WEBSOCKET /ws",
]

ROUTES_WITHOUT_IDS = [
    "POST /auth/sign-out",
    "GET /me",
    "PATCH /me",
    "PUT /me/push-token",
    "DELETE /account",
    "GET /sync",
    "GET /sunset-entries",
    "GET /imports",
    "GET /conversations",
    *(f"GET /{resource_type}" for resource_type in RESOURCE_TYPES),
]

# Each location of an id in the request: "path", or the name of a body field.
ID_LOCATIONS_BY_ROUTE = {
    "POST /courses": ["id"],
    "POST /sessions": ["id", "courseId"],
    "POST /modules": ["id", "courseId"],
    "POST /events": ["id", "courseId"],
    "POST /resources": ["id", "courseId", "moduleId"],
    "POST /assignments": ["id", "courseId", "moduleId"],
    "PATCH /courses/{id}": ["path"],
    "PATCH /sessions/{id}": ["path"],
    "PATCH /modules/{id}": ["path"],
    "PATCH /events/{id}": ["path", "courseId"],
    "PATCH /resources/{id}": ["path", "moduleId"],
    "PATCH /assignments/{id}": ["path", "courseId", "moduleId"],
    **{f"DELETE /{resource_type}/{{id}}": ["path"] for resource_type in RESOURCE_TYPES},
    "POST /assignments/{id}/complete": ["path"],
    "POST /assignments/{id}/reopen": ["path"],
    "POST /imports": ["courseId"],
    "GET /imports/{id}": ["path"],
    "POST /imports/{id}/retry": ["path"],
    "POST /imports/{id}/save": ["path", "courseId"],
    "DELETE /imports/{id}": ["path"],
    "POST /conversations": ["id", "courseId", "assignmentId"],
    "GET /conversations/{id}": ["path"],
    "PATCH /conversations/{id}": ["path", "courseId", "assignmentId"],
    "DELETE /conversations/{id}": ["path"],
    "GET /conversations/{id}/messages": ["path"],
    "POST /conversations/{id}/messages": ["path", "id", "courseId", "assignmentId"],
    "GET /messages/{id}/photo": ["path"],
}

PROTECTED_ROUTES = [*ROUTES_WITHOUT_IDS, *ID_LOCATIONS_BY_ROUTE]
ID_CASES = [
    (route, location)
    for route, locations in ID_LOCATIONS_BY_ROUTE.items()
    for location in locations
]


def build_valid_body(route, course_id):
    action = route.rpartition("/")[2]
    if route.startswith("POST") and action in RESOURCE_TYPES:
        return build_body(action, courseId=course_id)
    context = {"courseId": None, "assignmentId": None}
    bodies_by_route = {
        "POST /imports": {},
        "POST /imports/{id}/save": {"courseId": course_id},
        "POST /conversations": {"id": str(uuid4()), "title": "Limits"},
        "PATCH /conversations/{id}": {"title": "Limits"},
        "POST /conversations/{id}/messages": (
            {"id": str(uuid4()), "text": "Why?", "stepMode": False, **context}
        ),
    }
    return bodies_by_route.get(route, {"updatedAt": format_current_time()})


def send_request(client, route, location, *, own_ids, located_ids):
    """Sends a valid request whose id at `location` is from `located_ids`."""
    method, path = route.split()
    segments = path.strip("/").split("/")
    path_ids = located_ids if location == "path" else own_ids
    body = build_valid_body(route, own_ids["courses"])
    if location != "path":
        collection = segments[-1] if location == "id" else location.replace("Id", "s")
        body[location] = located_ids[collection]
    if route == "POST /imports":
        return client.post(path, data=body, files={"files": SAMPLE_PDF})
    return client.request(method, path.format(id=path_ids[segments[0]]), json=body)


def read_user_rows(database, user):
    tables = [table for table in metadata.sorted_tables if "user_id" in table.columns]
    with database.begin() as session:
        return [session.execute(select(table).filter_by(user_id=user.id)).all() for table in tables]


@pytest.fixture
def own_ids(client, run_pending_tasks):
    return create_row_ids(client, run_pending_tasks)


@pytest.fixture
def foreign_ids(other_client, run_pending_tasks):
    return create_row_ids(other_client, run_pending_tasks)


def test_every_route_is_listed(app):
    routes = [
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    ]

    assert sorted(routes) == sorted(PUBLIC_ROUTES + PROTECTED_ROUTES)


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_request_without_a_token_is_unauthorized(anonymous_client, route):
    method, path = route.split()

    response = anonymous_client.request(method, path.format(id=uuid4()))

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("route", "location"), ID_CASES)
def test_id_is_accepted_only_from_its_owner(client, own_ids, foreign_ids, route, location):
    foreign_response, own_response = (
        send_request(client, route, location, own_ids=own_ids, located_ids=located_ids)
        for located_ids in [foreign_ids, own_ids]
    )

    assert (foreign_response.status_code, foreign_response.json()["code"]) == (404, "not_found")
    assert own_response.is_success


def test_requests_with_foreign_ids_change_none_of_the_owners_rows(
    database, client, other_user, own_ids, foreign_ids
):
    expected_rows = read_user_rows(database, other_user)

    for route, location in ID_CASES:
        send_request(client, route, location, own_ids=own_ids, located_ids=foreign_ids)

    assert read_user_rows(database, other_user) == expected_rows


def test_no_list_contains_a_row_of_another_user(client, foreign_ids):
    paths = [route.removeprefix("GET ") for route in ROUTES_WITHOUT_IDS if route.startswith("GET")]

    response_text = "".join(client.get(path).raise_for_status().text for path in paths)

    assert [row_id for row_id in foreign_ids.values() if row_id in response_text] == []
