import socket
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from sundue.app import MAX_BODY_BYTES, create_app
from sundue.database import Database
from tests.builders import build_body


@pytest.fixture
def client_without_database(services, client):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database = Database(f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/sundue")
        yield TestClient(create_app(replace(services, database=database)), headers=client.headers)


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def test_health_is_ok_while_the_database_is_reachable(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_unreachable_database_is_service_unavailable(client_without_database, path):
    response = client_without_database.get(path)

    assert get_status_and_code(response) == (503, "service_unavailable")


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_ledger_cannot_be_written(client):
    response = client.post("/sunset-entries", json={"amount": 100})

    assert get_status_and_code(response) == (405, "bad_request")


def test_malformed_json_is_a_validation_failure(client):
    response = client.post("/courses", content="{", headers={"Content-Type": "application/json"})

    assert get_status_and_code(response) == (422, "validation_failed")


def test_oversized_body_is_refused(client):
    response = client.post("/courses", json=build_body("courses", name="x" * MAX_BODY_BYTES))

    assert response.status_code == 413


def test_unexpected_exception_reveals_no_detail(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json() == {"code": "internal_error", "message": "unexpected error"}
