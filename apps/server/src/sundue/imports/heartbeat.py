"""Lets the sweep distinguish a slow attempt from one whose worker has died."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Event, Thread

from sundue.database import Database, DatabaseUnavailableError
from sundue.imports.job_state import Attempt, record_heartbeat
from sundue.imports.limits import HEARTBEAT_INTERVAL_SECONDS


@contextmanager
def send_heartbeats(database: Database, attempt: Attempt) -> Iterator[None]:
    stop_event = Event()

    def send_until_stopped() -> None:
        while not stop_event.wait(HEARTBEAT_INTERVAL_SECONDS):
            with suppress(DatabaseUnavailableError), database.begin() as session:
                record_heartbeat(session, attempt)

    Thread(target=send_until_stopped, daemon=True).start()
    try:
        yield
    finally:
        stop_event.set()
