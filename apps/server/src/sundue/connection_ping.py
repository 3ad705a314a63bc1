"""Checks a pooled connection before use, but only after it has been idle.

`pool_pre_ping` pings at every checkout, which adds two round trips to each request. A connection
that breaks within `MAX_UNCHECKED_IDLE_SECONDS` of its last use costs one 503, which clients retry.
"""

import time

import psycopg
from sqlalchemy import Engine, event, exc
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

MAX_UNCHECKED_IDLE_SECONDS = 0.5
CHECKIN_TIME_KEY = "checkin_time"


def register_idle_ping(engine: Engine) -> None:
    @event.listens_for(engine, "checkin")
    def record_checkin(_connection: DBAPIConnection | None, entry: ConnectionPoolEntry) -> None:
        entry.info[CHECKIN_TIME_KEY] = time.monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(
        connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: PoolProxiedConnection
    ) -> None:
        now = time.monotonic()
        if now - entry.info.get(CHECKIN_TIME_KEY, now) <= MAX_UNCHECKED_IDLE_SECONDS:
            return
        try:
            engine.dialect.do_ping(connection)
        except psycopg.Error as error:
            # The pool then replaces all its connections, and repeats the checkout.
            raise exc.InvalidatePoolError from error
