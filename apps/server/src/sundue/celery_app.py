from datetime import timedelta
from typing import Any

from celery import Celery

import sundue.models  # noqa: F401 (foreign keys resolve only against imported tables)
from sundue.services import Services, set_worker_services
from sundue.task_queue import ROUTING_CONFIG, Broker

TASK_MODULES: list[str] = [
    "sundue.accounts.tasks",
    "sundue.auth.tasks",
    "sundue.imports.tasks",
    # Loaded at start-up, so that the first job does not wait for it.
    "sundue.extraction.pipeline",
]

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-expired-rows": {"task": "auth.delete_expired_rows", "schedule": timedelta(minutes=10)},
    "repeat-purges": {"task": "accounts.repeat_purges", "schedule": timedelta(hours=1)},
    "sweep-imports": {"task": "imports.sweep", "schedule": 15, "options": {"expires": 15}},
}


def create_celery_app(services: Services, broker: Broker, *, entry_module: str) -> Celery:
    """Build the app for `celery worker` and `celery beat`. Pass `__name__` as `entry_module`.

    A pool process that is spawned rather than forked, as on macOS, inherits no services. It
    imports `entry_module` to build its own.
    """
    set_worker_services(services)
    app = Celery("sundue", broker=broker.url, include=[entry_module, *TASK_MODULES])
    app.conf.update(
        ROUTING_CONFIG,
        beat_schedule=BEAT_SCHEDULE,
        broker_transport_options=broker.transport_options,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # A long extraction must not hold back tasks that an idle worker could run.
        worker_prefetch_multiplier=1,
    )
    return app
