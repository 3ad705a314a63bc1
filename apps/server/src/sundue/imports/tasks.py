import time
from contextlib import suppress
from uuid import UUID, uuid4

from celery import shared_task

from sundue.errors import ServiceUnavailableError
from sundue.imports import job_state
from sundue.imports.files import delete_orphaned_files
from sundue.imports.job import run_attempt
from sundue.imports.job_state import Attempt
from sundue.imports.limits import EXTRACTION_TIMEOUT_SECONDS, HARD_TIMEOUT_SECONDS
from sundue.services import get_worker_services
from sundue.task_queue import TaskQueue, TaskQueueUnavailableError

OUTAGE_RETRY_DELAY_SECONDS = 2


@shared_task(
    name="imports.extract",
    soft_time_limit=EXTRACTION_TIMEOUT_SECONDS,
    time_limit=HARD_TIMEOUT_SECONDS,
)
def extract_import(import_id: str) -> None:
    attempt = Attempt(id=uuid4(), import_id=UUID(import_id))
    # The time limit ends this loop. Celery's own retry needs the broker, which may be down too.
    while True:
        try:
            return run_attempt(get_worker_services(), attempt)
        except ServiceUnavailableError:
            time.sleep(OUTAGE_RETRY_DELAY_SECONDS)


@shared_task(name="imports.sweep")
def sweep_imports() -> None:
    """Repair what a dead worker, a lost message or an interrupted request left behind."""
    services = get_worker_services()
    with services.database.begin() as session:
        job_state.fail_expired_jobs(session)
        job_state.delete_imports_past_retention(session)
        stalled_import_ids = job_state.list_stalled_import_ids(session)
        requeued_import_ids = job_state.requeue_abandoned_jobs(session)
    for import_id in [*requeued_import_ids, *stalled_import_ids]:
        enqueue_extraction(services.task_queue, import_id)
    delete_orphaned_files(services)


def enqueue_extraction(task_queue: TaskQueue, import_id: UUID) -> None:
    """Publish the job. If the broker is unavailable, a later sweep publishes it."""
    with suppress(TaskQueueUnavailableError):
        task_queue.enqueue(extract_import, str(import_id))
