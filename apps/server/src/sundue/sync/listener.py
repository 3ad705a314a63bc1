import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from pydantic import ValidationError

from sundue.database import CONNECTION_PARAMETERS, Database
from sundue.revisions.notifications import (
    NOTIFICATION_CHANNEL,
    Message,
    Notification,
    ReadyFrame,
)

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class NotificationListener:
    """Holds this process's LISTEN connection, and fans its messages out to subscribers."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._queues_by_user: dict[UUID, set[asyncio.Queue[Message]]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[Message]]:
        """Yield a queue of the user's messages.

        It receives a ReadyFrame once notifications flow, and again after each reconnection.
        """
        queue: asyncio.Queue[Message] = asyncio.Queue()
        if self._is_listening:
            queue.put_nowait(ReadyFrame())
        queues = self._queues_by_user.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user[user_id]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnection(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            finally:
                self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database.libpq_url, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            self._is_listening = True
            for user_id in self._queues_by_user:
                self._deliver_message(user_id, ReadyFrame())
            async for notify in connection.notifies():
                self._dispatch_payload(notify.payload)

    def _dispatch_payload(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # During a rolling deployment, a newer process can publish an unknown message type.
            logger.warning("ignored an unknown payload on channel=%s", NOTIFICATION_CHANNEL)
        else:
            self._deliver_message(notification.user_id, notification.message)

    def _deliver_message(self, user_id: UUID, message: Message) -> None:
        for queue in self._queues_by_user.get(user_id, ()):
            queue.put_nowait(message)
