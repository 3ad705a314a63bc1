"""The production Celery app: `celery --app=sundue.worker worker`, and likewise `beat`."""

import logging

from celery import signals

from sundue.celery_app import create_celery_app
from sundue.production.json_logging import configure_logging
from sundue.production.services import create_broker, create_services
from sundue.production.settings import load_settings
from sundue.task_queue import NamedTask

logger = logging.getLogger(__name__)

configure_logging()
settings = load_settings()
app = create_celery_app(create_services(settings), create_broker(settings), entry_module=__name__)


@signals.setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery installs its own handlers unless this signal has a receiver."""


@signals.task_postrun.connect
def log_task_state(task: NamedTask, task_id: str, state: str, **_: object) -> None:
    fields = {"task": task.name, "task_id": task_id, "state": state}
    logger.info("task finished", extra={"fields": fields})
