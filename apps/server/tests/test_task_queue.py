import pytest

from dev.live_api import find_free_port
from sundue.imports.tasks import sweep_imports
from sundue.task_queue import Broker, CeleryTaskQueue, TaskQueueUnavailableError


def test_unreachable_broker_is_service_unavailable(monkeypatch):
    # Celery prefers this variable to the URL that it is given.
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)
    task_queue = CeleryTaskQueue(Broker(f"redis://127.0.0.1:{find_free_port()}"))

    with pytest.raises(TaskQueueUnavailableError):
        task_queue.enqueue(sweep_imports)
