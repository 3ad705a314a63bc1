"""These tests use the real adapter, against a loopback chat-completions server."""

from contextlib import aclosing

import httpx2
import pytest

from sundue.integrations.chat_model import OpenAiChatModel
from tests.chat_completions_server import run_chat_completions_server
from tests.local_servers import serve_app
from tests.tutor.builders import create_conversation


class PerReplyAdapter:
    """Creates an adapter for each reply, because TestClient gives each request a new event loop."""

    def __init__(self, **settings):
        self.settings = settings

    async def stream_reply(self, messages):
        async with aclosing(OpenAiChatModel(**self.settings)) as adapter:
            async for chunk in adapter.stream_reply(messages):
                yield chunk


@pytest.fixture
def model_server():
    with run_chat_completions_server() as server:
        yield server


@pytest.fixture
def idle_timeout_seconds():
    return 30


@pytest.fixture
def chat_model(model_server, idle_timeout_seconds):
    return PerReplyAdapter(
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
    with (
        serve_app(app) as url,
        httpx2.Client(base_url=url, headers=client.headers, timeout=60, trust_env=False) as session,
    ):
        yield session
