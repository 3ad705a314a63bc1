"""One JSON object per log line, with no user data.

Libraries put user data into exception messages and log arguments: PostgreSQL quotes rows, HTTP
clients log query strings and Celery logs task arguments. So an exception is reduced to its type
and stack, and a library's message to its format string.
"""

import json
import logging
import sys
import traceback
from collections.abc import Iterator
from datetime import UTC, datetime

APPLICATION_LOGGER_NAME = "sundue"


class JsonFormatter(logging.Formatter):
    """Adds the items of `extra={"fields": {...}}` to the object."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = list(_describe_exception_chain(record.exc_info[1]))
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger(APPLICATION_LOGGER_NAME).setLevel(logging.INFO)

    # Uvicorn installs its own handlers before it imports the app.
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    logging.getLogger("uvicorn.error").setLevel(logging.WARNING)
    # Its access log holds query strings. RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True


def _format_message(record: logging.LogRecord) -> str:
    if record.name.partition(".")[0] == APPLICATION_LOGGER_NAME:
        return record.getMessage()
    # asyncio appends the repr of the failed task on further lines.
    return str(record.msg).partition("\n")[0]


def _describe_exception_chain(error: BaseException) -> Iterator[dict[str, object]]:
    """Yield the type and stack of `error`, then of each of its causes."""
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    for exception in chain:
        yield {
            "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
            "stack": [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(exception.__traceback__)
            ],
        }
