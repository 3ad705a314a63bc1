from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, exc, make_url
from sqlalchemy.orm import DeclarativeBase, Session

from sundue.connection_ping import register_idle_ping
from sundue.errors import ServiceUnavailableError

DEFAULT_POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECTION_PARAMETERS: dict[str, Any] = {
    # The timeouts keep a process that stalls with a user's lock from exhausting every pool.
    "options": "-c timezone=UTC -c lock_timeout=20s -c idle_in_transaction_session_timeout=60s",
    "connect_timeout": 5,
    # These detect a peer that disappeared without closing the connection.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [item.value for item in members]),
    }


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str = "the database is unavailable") -> None:
        super().__init__(message)


class Database:
    """The connection pool of one process.

    Open and close a transaction inside one function call. A session held by a `yield`
    dependency would commit after the response and keep its connection between threads.
    """

    def __init__(self, url: str, *, pool_size: int = DEFAULT_POOL_SIZE) -> None:
        self.engine = create_engine(
            make_url(url).set(drivername="postgresql+psycopg"),
            connect_args=CONNECTION_PARAMETERS,
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            hide_parameters=True,
        )
        register_idle_ping(self.engine)
        self._snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @property
    def libpq_url(self) -> str:
        return self.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)

    def begin(self) -> AbstractContextManager[Session]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        return _begin_transaction(self.engine)

    def begin_snapshot(self) -> AbstractContextManager[Session]:
        """Open a transaction in which every statement sees the same committed state."""
        return _begin_transaction(self._snapshot_engine)

    def begin_autocommit(self) -> AbstractContextManager[Session]:
        """Open a session that commits each statement, without round trips for BEGIN and COMMIT."""
        return _begin_transaction(self._autocommit_engine)


@contextmanager
def _begin_transaction(engine: Engine) -> Iterator[Session]:
    try:
        with Session(engine, expire_on_commit=False) as session, session.begin():
            yield session
    except (exc.OperationalError, exc.InterfaceError, exc.TimeoutError) as error:
        raise DatabaseUnavailableError from error
