"""Prepares the dev database, then runs the API, the workers and beat until one of them stops."""

import argparse
import shutil
import signal
import socket
import sys
import threading
from contextlib import ExitStack

import psycopg
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import make_url

from dev.broker import create_dev_broker, declare_queues
from dev.databases import create_database_if_missing, drop_database, migrate_database
from dev.processes import build_api_command, build_beat_command, build_worker_command, run_module
from dev.sample_syllabus.document import write_sample_syllabus
from dev.seed.accounts import seed_missing_logins
from dev.settings import DevSettings
from sundue.database import Database
from sundue.task_queue import DEFAULT_QUEUE, EXTRACTION_QUEUE

POLL_INTERVAL_SECONDS = 0.2


def main() -> None:
    parser = argparse.ArgumentParser(prog="pdm run dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop and recreate the database")
    arguments = parser.parse_args()
    settings = DevSettings()

    require_free_port(settings)
    prepare_database(settings.database_url, reset=arguments.reset)
    prepare_broker(settings)
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    print(f"Sample syllabus: {write_sample_syllabus(settings.data_directory)}", flush=True)
    warn_if_tesseract_is_missing()
    run_until_stopped(
        {
            "API": build_api_command(settings),
            "default worker": build_worker_command([DEFAULT_QUEUE]),
            "extraction worker": build_worker_command([EXTRACTION_QUEUE]),
            "beat": build_beat_command(settings),
        }
    )


def require_free_port(settings: DevSettings) -> None:
    try:
        socket.create_server((settings.api_host, settings.api_port)).close()
    except OSError as error:
        sys.exit(f"The API cannot listen: {error.strerror}. Free that port or set API_PORT.")


def prepare_database(database_url: str, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"PostgreSQL is not available at {make_url(database_url)} ({cause})."
            " Start PostgreSQL, or set DATABASE_URL to a server where you can create databases."
        )
    migrate_database(database_url)
    database = Database(database_url)
    seed_missing_logins(database)
    database.engine.dispose()


def prepare_broker(settings: DevSettings) -> None:
    try:
        declare_queues(create_dev_broker(settings))
    except BrokerError:
        sys.exit(
            "The broker at CELERY_BROKER_URL is not available. Start it or unset the variable."
        )


def warn_if_tesseract_is_missing() -> None:
    if shutil.which("tesseract") is None:
        print(
            "Warning: Tesseract is not on PATH, so photo import will fail. Install it with"
            " `brew install tesseract` or `apt install tesseract-ocr`.",
            file=sys.stderr,
        )


def run_until_stopped(commands: dict[str, list[str]]) -> None:
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    with ExitStack() as stack:
        processes = {
            name: stack.enter_context(run_module(command)) for name, command in commands.items()
        }
        while not stop_requested.wait(POLL_INTERVAL_SECONDS):
            for name, process in processes.items():
                if process.poll() is not None:
                    sys.exit(f"The {name} process exited with status {process.returncode}.")


if __name__ == "__main__":
    main()
