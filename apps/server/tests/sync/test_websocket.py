import json
from contextlib import contextmanager
from uuid import uuid4

import httpx2
import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text
from websockets.sync.client import connect

from dev.live_api import build_environment, run_api
from sundue.revisions.notifications import ImportChangedFrame, publish_notification
from tests.auth.builders import reset_password
from tests.builders import build_body, create_course, create_signed_in_client, pull_changes

READY_FRAME = {"type": "ready"}


@pytest.fixture
def listening_client(app):
    """Runs the app's lifespan, which holds the LISTEN connection."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def open_socket(listening_client):
    @contextmanager
    def open_authenticated_socket(client):
        token = client.headers["Authorization"].removeprefix("Bearer ")
        with listening_client.websocket_connect("/ws") as socket:
            socket.send_json({"type": "authenticate", "token": token})
            assert socket.receive_json() == READY_FRAME
            yield socket

    return open_authenticated_socket


@pytest.fixture
def socket(open_socket, client):
    with open_socket(client) as socket:
        yield socket


def build_current_revision_frame(client):
    return {"type": "revision_committed", "revision": pull_changes(client)["cursor"]}


def receive_close(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code, raised.value.reason


def publish_import_change(database, user):
    import_id = uuid4()
    with database.begin() as session:
        publish_notification(session, user.id, ImportChangedFrame(import_id=import_id))
    return {"type": "import_changed", "importId": str(import_id)}


def test_write_notifies_every_socket_of_the_user(client, socket, open_socket):
    with open_socket(client) as second_socket:
        create_course(client)

        frames = [socket.receive_json(), second_socket.receive_json()]

    assert frames == [build_current_revision_frame(client)] * 2


def test_import_change_reaches_the_socket(database, user, socket):
    expected_frame = publish_import_change(database, user)

    assert socket.receive_json() == expected_frame


def test_write_of_another_user_sends_no_frame(database, user, other_client, socket):
    create_course(other_client)

    marker_frame = publish_import_change(database, user)
    assert socket.receive_json() == marker_frame


def test_rejected_write_sends_no_frame(database, user, client, course, socket):
    client.post("/courses", json=build_body("courses", name=course["name"]))

    marker_frame = publish_import_change(database, user)
    assert socket.receive_json() == marker_frame


def test_invalid_token_closes_the_socket(listening_client):
    with listening_client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "authenticate", "token": "invalid"})

        assert receive_close(socket) == (4401, "unauthorized")


@pytest.mark.parametrize(
    "payload", [{"text": "not json"}, {"text": '{"type": "authenticate"}'}, {"bytes": b"\x00"}]
)
def test_first_frame_without_a_token_closes_the_socket(listening_client, payload):
    with listening_client.websocket_connect("/ws") as socket:
        socket.send({"type": "websocket.receive", **payload})

        assert receive_close(socket) == (1008, "expected AuthenticateFrame")


def test_socket_that_sends_nothing_is_closed(listening_client, monkeypatch):
    monkeypatch.setattr("sundue.sync.websocket.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with listening_client.websocket_connect("/ws") as socket:
        assert receive_close(socket) == (1008, "expected AuthenticateFrame")


def test_sign_out_closes_the_socket_of_that_sign_in(client, socket):
    client.post("/auth/sign-out")

    assert receive_close(socket) == (4401, "unauthorized")


def test_password_reset_closes_the_socket(anonymous_client, user, receive_code, socket):
    reset_password(anonymous_client, receive_code("password_reset", user.email), user.email)

    assert receive_close(socket) == (4401, "unauthorized")


def test_account_deletion_closes_the_socket(client, socket):
    client.delete("/account")

    assert receive_close(socket) == (4401, "account_deleted")


def test_sign_out_on_another_device_leaves_the_socket_open(app, user, client, socket):
    create_signed_in_client(app, user).post("/auth/sign-out")

    create_course(client)

    assert socket.receive_json() == build_current_revision_frame(client)


def test_socket_is_told_to_pull_after_the_listener_reconnects(database, socket):
    with database.begin() as session:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )

    assert socket.receive_json() == READY_FRAME


@pytest.mark.usefixtures("database")
def test_write_to_one_api_process_notifies_a_socket_on_another(database_url, tmp_path):
    environment = build_environment(database_url, tmp_path)
    with (
        run_api(environment) as writer_url,
        run_api(environment) as listener_url,
        httpx2.Client(base_url=writer_url, trust_env=False, timeout=30) as client,
        connect(f"{listener_url.replace('http', 'ws')}/ws", proxy=None) as socket,
    ):
        token = client.post("/dev/accounts").json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        socket.send(json.dumps({"type": "authenticate", "token": token}))
        socket.recv(timeout=30)

        create_course(client)

        assert json.loads(socket.recv(timeout=30)) == build_current_revision_frame(client)
