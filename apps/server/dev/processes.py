"""Starts and stops the server's processes for development, tests and benchmarks."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from typing import IO

from dev.settings import SERVER_DIRECTORY, DevSettings
from sundue.task_queue import QUEUE_NAMES

SHUTDOWN_TIMEOUT_SECONDS = 5
API_DRAIN_SECONDS = 2
WORKER_CONCURRENCY = 2


def build_api_command(settings: DevSettings) -> list[str]:
    reload_options = ["--reload", "--reload-dir=src", "--reload-dir=dev"]
    return [
        "uvicorn",
        "dev.api:app",
        f"--host={settings.api_host}",
        f"--port={settings.api_port}",
        f"--timeout-graceful-shutdown={API_DRAIN_SECONDS}",
        *(reload_options if settings.api_reload else []),
    ]


def build_worker_command(queue_names: Sequence[str] = QUEUE_NAMES) -> list[str]:
    return [
        "celery",
        "--app=dev.worker",
        "--quiet",
        "worker",
        f"--concurrency={WORKER_CONCURRENCY}",
        f"--queues={','.join(queue_names)}",
        f"--hostname={'-'.join(queue_names)}@%h",
    ]


def build_beat_command(settings: DevSettings) -> list[str]:
    schedule_path = settings.data_directory / "beat-schedule"
    return ["celery", "--app=dev.worker", "--quiet", "beat", f"--schedule={schedule_path}"]


@contextmanager
def run_module(
    command: Sequence[str],
    environment: Mapping[str, str] | None = None,
    *,
    output_file: IO[bytes] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <command>` until the block exits, with `environment` added to this one's."""
    process = subprocess.Popen(
        [sys.executable, "-m", *command],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "PYTHONUNBUFFERED": "1", **(environment or {})},
        stdout=output_file,
        stderr=output_file,
    )
    try:
        yield process
    finally:
        process.terminate()
        with suppress(subprocess.TimeoutExpired):
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        process.kill()
        process.wait()
