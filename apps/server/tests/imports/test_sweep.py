from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy import select

from sundue.imports import job_state
from sundue.imports.files import store_files
from sundue.imports.models import SyllabusImport
from sundue.imports.tasks import sweep_imports
from sundue.integrations.file_storage import FileStorageUnavailableError
from sundue.task_queue import TaskQueueUnavailableError
from tests.imports.builders import PDF_HEADER, backdate_imports, create_import, fetch_import


@pytest.fixture
def sweep_after(database, task_queue, run_pending_tasks):
    def run_sweep(**age):
        backdate_imports(database, timedelta(**age))
        task_queue.enqueue(sweep_imports)
        run_pending_tasks()

    return run_sweep


@pytest.fixture
def second_attempt(database, claimed_attempt):
    """Claims the job again after the death of its first worker."""
    backdate_imports(database, timedelta(seconds=20))
    with database.begin() as session:
        job_state.requeue_abandoned_jobs(session)
        job_state.claim_job(session, replace(claimed_attempt, id=uuid4()))


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(5, "extracting"), (20, "ready")])
def test_job_runs_again_after_the_heartbeat_timeout(
    client, queued_import, claimed_attempt, sweep_after, age_seconds, expected_status
):
    sweep_after(seconds=age_seconds)

    assert fetch_import(client, queued_import)["status"] == expected_status


def test_job_is_recovered_only_once(client, queued_import, second_attempt, sweep_after):
    sweep_after(seconds=20)

    assert fetch_import(client, queued_import)["status"] == "extracting"


@pytest.mark.parametrize(
    ("age_seconds", "expected_error"), [(100, None), (130, "timeout after 120 s")]
)
def test_claimed_job_expires(database, second_attempt, sweep_after, age_seconds, expected_error):
    sweep_after(seconds=age_seconds)

    with database.begin() as session:
        assert session.scalar(select(SyllabusImport.error)) == expected_error


def test_poll_expires_a_queued_job_without_any_worker(client, database, queued_import):
    backdate_imports(database, timedelta(minutes=6))

    assert fetch_import(client, queued_import)["error"] == "timeout after 120 s"


def test_upload_during_a_broker_outage_is_published_later(client, task_queue, sweep_after):
    with patch.object(task_queue, "enqueue", side_effect=TaskQueueUnavailableError):
        syllabus_import = create_import(client)

    sweep_after(seconds=30)

    assert fetch_import(client, syllabus_import)["status"] == "ready"


def test_files_of_a_deleted_course_are_deleted(client, course, file_storage, sweep_after):
    create_import(client, courseId=course["id"])
    client.delete(f"/courses/{course['id']}")

    sweep_after(hours=1)

    assert file_storage.list_keys() == []


def test_files_that_a_discard_left_are_deleted(client, ready_import, file_storage, sweep_after):
    with patch.object(file_storage, "delete_prefix", side_effect=FileStorageUnavailableError):
        client.delete(f"/imports/{ready_import['id']}")

    sweep_after(hours=1)

    assert file_storage.list_keys() == []


def test_files_of_an_upload_in_progress_are_kept(services, user, file_storage, sweep_after):
    keys = store_files(services, user_id=user.id, import_id=uuid4(), contents=[PDF_HEADER])

    sweep_after(minutes=1)

    assert file_storage.list_keys() == keys


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_unreviewed_import_is_kept_for_30_days(
    client, ready_import, file_storage, sweep_after, age_days, expected_count
):
    sweep_after(days=age_days)

    assert len(client.get("/imports").json()) == len(file_storage.list_keys()) == expected_count
