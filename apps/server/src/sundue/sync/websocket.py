"""The `/ws` protocol: one authentication frame in, change notifications out."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from sundue.auth.service import authenticate_token
from sundue.database import DatabaseUnavailableError
from sundue.errors import UnauthorizedError
from sundue.revisions.notifications import Message, ReadyFrame, SignInsRevoked
from sundue.services import Services
from sundue.sync.listener import NotificationListener
from sundue.sync.schemas import AuthenticateFrame

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


async def serve_websocket(
    websocket: WebSocket, services: Services, listener: NotificationListener
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(websocket)
            claims = await run_in_threadpool(authenticate_token, services, token)
            with listener.subscribe(claims.user_id) as messages:
                await _forward_until_disconnect(websocket, messages, services, token)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "expected AuthenticateFrame")
        except UnauthorizedError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except DatabaseUnavailableError as error:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, error.code)


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticateFrame.model_validate_json(event.get("text") or "").token


async def _forward_until_disconnect(
    websocket: WebSocket, messages: asyncio.Queue[Message], services: Services, token: str
) -> None:
    forwarding = asyncio.create_task(_forward_messages(websocket, messages, services, token))
    disconnection = asyncio.create_task(_wait_for_disconnect(websocket))
    try:
        await asyncio.wait([forwarding, disconnection], return_when=asyncio.FIRST_COMPLETED)
        if not disconnection.done():
            forwarding.result()
    finally:
        forwarding.cancel()
        disconnection.cancel()


async def _forward_messages(
    websocket: WebSocket, messages: asyncio.Queue[Message], services: Services, token: str
) -> None:
    while True:
        message = await messages.get()
        # A revocation that was published before a ReadyFrame has not reached this socket.
        if isinstance(message, SignInsRevoked | ReadyFrame):
            await run_in_threadpool(authenticate_token, services, token)
        if not isinstance(message, SignInsRevoked):
            await websocket.send_text(message.model_dump_json())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
