"""Loopback servers for the real mail and identity adapters."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy
from threading import Thread

import uvicorn
from aiosmtpd.controller import Controller

from dev.live_api import LOOPBACK_HOST, find_free_port, wait_until
from dev.oidc_provider import OidcProvider, create_oidc_app


@contextmanager
def serve_app(app):
    """Serve an ASGI app from a thread, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_oidc_provider():
    provider = OidcProvider(issuer_url="")
    with serve_app(create_oidc_app(provider)) as base_url:
        provider.issuer_url = base_url
        yield provider


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@contextmanager
def run_smtp_server(**options):
    server = SmtpServer()
    controller = Controller(server, hostname=LOOPBACK_HOST, port=server.port, **options)
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
