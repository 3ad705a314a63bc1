"""Faults of a real Celery worker process."""

import os
import signal
from datetime import timedelta

import pytest
from kombu import pools

from dev.broker import create_dev_broker, declare_queues
from dev.databases import create_temporary_database, migrate_database
from dev.file_storage import DirectoryFileStorage
from dev.live_api import wait_until
from dev.processes import run_module
from dev.settings import DevSettings
from sundue.database import Database
from sundue.imports.tasks import sweep_imports
from sundue.task_queue import CeleryTaskQueue
from tests.imports.builders import backdate_imports, create_import, fetch_import

WORKER_COMMAND = ["celery", "--app=tests.imports.hanging_worker", "worker", "--concurrency=1"]


@pytest.fixture(scope="module")
def worker_settings(tmp_path_factory):
    """Runs a worker on a database of its own, which also holds the broker's tables."""
    data_directory = tmp_path_factory.mktemp("worker")
    with create_temporary_database("sundue_test") as url:
        migrate_database(url)
        settings = DevSettings(
            database_url=url, data_directory=data_directory, celery_broker_url=None
        )
        declare_queues(create_dev_broker(settings))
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


def wait_for_result(client, syllabus_import):
    wait_until(lambda: fetch_import(client, syllabus_import)["status"] in {"ready", "failed"})
    return fetch_import(client, syllabus_import)


@pytest.fixture
def pid_path(worker_settings):
    return worker_settings.data_directory / "hanging.pid"


@pytest.fixture
def hanging_import(client, pid_path):
    pid_path.write_text("")
    return create_import(client)


@pytest.fixture
def killed_import(hanging_import, pid_path):
    """An import whose pool process received SIGKILL during the extraction."""
    os.kill(int(wait_until(pid_path.read_text)), signal.SIGKILL)
    return hanging_import


def test_timeout_fails_only_the_hanging_job(client, hanging_import):
    next_import = create_import(client)

    assert wait_for_result(client, hanging_import)["error"] == "timeout after 120 s"
    assert wait_for_result(client, next_import)["status"] == "ready"


def test_next_job_runs_after_a_worker_is_killed(client, killed_import):
    assert wait_for_result(client, create_import(client))["status"] == "ready"


def test_sweep_recovers_the_job_of_a_killed_worker(client, database, task_queue, killed_import):
    backdate_imports(database, timedelta(seconds=20))

    task_queue.enqueue(sweep_imports)

    assert wait_for_result(client, killed_import)["status"] == "ready"
