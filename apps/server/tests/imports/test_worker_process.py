"""Faults of a real Celery worker process."""

import os
import signal
import time
from datetime import timedelta

import pytest
from kombu import pools

from dev.broker import create_dev_broker, declare_default_queue
from dev.databases import create_temporary_database, migrate_database
from dev.file_storage import DirectoryFileStorage
from dev.processes import run_module
from dev.settings import DevSettings
from sundue.database import Database
from sundue.task_queue import CeleryTaskQueue
from tests.imports.builders import HANGING_PDF, backdate_imports, create_import, fetch_import

WORKER_COMMAND = ["celery", "--app=tests.imports.hanging_worker", "worker", "--concurrency=1"]
WAIT_TIMEOUT_SECONDS = 90


@pytest.fixture(scope="module")
def worker_settings(tmp_path_factory):
    """Runs a worker on a database of its own, which also holds the broker's tables."""
    data_directory = tmp_path_factory.mktemp("worker")
    with create_temporary_database("sundue_test") as url:
        migrate_database(url)
        settings = DevSettings(
            database_url=url, data_directory=data_directory, celery_broker_url=None
        )
        declare_default_queue(create_dev_broker(settings))
        environment = {
            "DATABASE_URL": url,
            "DATA_DIRECTORY": str(data_directory),
            "CELERY_BROKER_URL": "",
        }
        with run_module(WORKER_COMMAND, environment):
            yield settings


@pytest.fixture
def database(worker_settings):
    database = Database(worker_settings.database_url)
    yield database
    database.engine.dispose()


@pytest.fixture
def task_queue(worker_settings, monkeypatch):
    # Celery prefers this variable to the broker that it is given.
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)
    yield CeleryTaskQueue(create_dev_broker(worker_settings))
    pools.reset()


@pytest.fixture
def file_storage(worker_settings):
    return DirectoryFileStorage(worker_settings.data_directory / "files")


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition is false after {WAIT_TIMEOUT_SECONDS=}"
        time.sleep(0.1)
    return result


def wait_for_result(client, syllabus_import):
    wait_until(lambda: fetch_import(client, syllabus_import)["status"] in {"ready", "failed"})
    return fetch_import(client, syllabus_import)


def test_timeout_fails_only_the_hanging_job(client):
    hanging_import, next_import = create_import(client, HANGING_PDF), create_import(client)

    assert wait_for_result(client, hanging_import)["error"] == "timeout after 120 s"
    assert wait_for_result(client, next_import)["status"] == "ready"


def test_killed_worker_fails_only_its_own_job(client, database, worker_settings):
    pid_path = worker_settings.data_directory / "hanging.pid"
    pid_path.write_text("")
    hanging_import, next_import = create_import(client, HANGING_PDF), create_import(client)

    os.kill(int(wait_until(pid_path.read_text)), signal.SIGKILL)

    assert wait_for_result(client, next_import)["status"] == "ready"
    backdate_imports(database, timedelta(minutes=3))
    assert fetch_import(client, hanging_import)["error"] == "timeout after 120 s"
