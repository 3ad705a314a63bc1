import pytest
from kombu import Connection

from dev.live_api import find_free_port
from sundue.accounts.tasks import purge_account
from sundue.auth.tasks import send_email_code
from sundue.imports.tasks import extract_import, sweep_imports
from sundue.task_queue import Broker, CeleryTaskQueue, TaskQueueUnavailableError

MEMORY_BROKER = Broker("memory://")


@pytest.fixture(autouse=True)
def unset_broker_variable(monkeypatch):
    # Celery prefers this variable to the URL that it is given.
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)


def drain_task_names(queue_name):
    with Connection(MEMORY_BROKER.url) as connection:
        queue = connection.SimpleQueue(queue_name, no_ack=True)
        return [queue.get_nowait().headers["task"] for _ in range(queue.qsize())]


def test_extractions_share_no_queue_with_other_tasks():
    task_queue = CeleryTaskQueue(MEMORY_BROKER)

    for task in (extract_import, send_email_code, purge_account):
        task_queue.enqueue(task)

    assert drain_task_names("extraction") == [extract_import.name]
    assert drain_task_names("default") == [send_email_code.name, purge_account.name]


def test_unreachable_broker_is_service_unavailable():
    task_queue = CeleryTaskQueue(Broker(f"redis://127.0.0.1:{find_free_port()}"))

    with pytest.raises(TaskQueueUnavailableError):
        task_queue.enqueue(sweep_imports)
