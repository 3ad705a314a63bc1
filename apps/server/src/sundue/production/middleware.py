"""The ASGI middleware of the production API."""

import logging
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SECURITY_HEADERS = {
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
    # The phone's HTTP cache is unencrypted and outlives sign-out.
    "Cache-Control": "no-store",
}

logger = logging.getLogger(__name__)


class SecurityHeadersMiddleware:
    """Adds each of SECURITY_HEADERS that the route did not set."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in SECURITY_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self._app(scope, receive, send_with_headers)


class RequestLogMiddleware:
    """Logs each request's path without its query, which can hold an authorization code."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        fields = {"method": scope["method"], "path": scope["path"]}
        start_time = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields["status_code"] = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            fields["duration_ms"] = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info("request finished", extra={"fields": fields})
