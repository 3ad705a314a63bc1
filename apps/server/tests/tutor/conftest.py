"""These tests use the real adapter, against a loopback chat-completions server."""

import socket
from threading import Thread

import httpx2
import pytest
import uvicorn

from dev.live_api import wait_until
from sundue.integrations.chat_model import OpenAiChatModel
from tests.chat_completions_server import run_chat_completions_server
from tests.tutor.builders import create_conversation


@pytest.fixture
def model_server():
    with run_chat_completions_server() as server:
        yield server


@pytest.fixture
def idle_timeout_seconds():
    return 30


@pytest.fixture
def chat_model(model_server, idle_timeout_seconds):
    return OpenAiChatModel(
        base_url=model_server.base_url,
        model_name="test-model",
        api_key="test-key",
        idle_timeout_seconds=idle_timeout_seconds,
    )


@pytest.fixture
def conversation(client):
    return create_conversation(client)


@pytest.fixture
def socket_client(app, client):
    """The signed-in client over a socket. TestClient buffers a response and cannot disconnect."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        wait_until(lambda: server.started)
        with httpx2.Client(
            base_url=base_url, headers=client.headers, timeout=60, trust_env=False
        ) as http_client:
            yield http_client
        server.should_exit = True
        thread.join()
