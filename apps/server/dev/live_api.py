"""Runs the dev API on a loopback port, for tests and benchmarks that need real HTTP."""

import socket
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

import httpx2

from dev.processes import build_api_command, run_module
from dev.settings import DevSettings

LOOPBACK_HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1

T = TypeVar("T")


def build_environment(database_url: str, data_directory: Path | str) -> dict[str, str]:
    """Return variables that keep a process's data and tasks apart from every other instance."""
    return {
        "DATABASE_URL": database_url,
        "DATA_DIRECTORY": str(data_directory),
        "CELERY_BROKER_URL": "",
    }


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        port: int = server.getsockname()[1]
        return port


def wait_until(
    get_result: Callable[[], T | None], timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> T:
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"no result from {get_result!r} within {timeout_seconds=}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def is_api_healthy(base_url: str) -> bool:
    try:
        return httpx2.get(f"{base_url}/health", trust_env=False).is_success
    except httpx2.TransportError:
        return False


@contextmanager
def run_api(environment: Mapping[str, str], *, port: int | None = None) -> Iterator[str]:
    """Run one API process, yield its base URL once it is healthy, and kill it on exit."""
    port = port or find_free_port()
    settings = DevSettings(api_host=LOOPBACK_HOST, api_port=port, api_reload=False)
    base_url = f"http://{LOOPBACK_HOST}:{port}"
    with run_module([*build_api_command(settings), "--log-level=warning"], environment) as process:
        wait_until(lambda: is_api_healthy(base_url))
        yield base_url
        process.kill()
