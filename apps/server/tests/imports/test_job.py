import json
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import select

from dev.live_api import wait_until
from sundue.imports import job_state
from sundue.imports.heartbeat import send_heartbeats
from sundue.imports.models import SyllabusImport
from sundue.integrations.file_storage import FileStorageUnavailableError
from sundue.revisions.notifications import NOTIFICATION_CHANNEL
from tests.imports.builders import (
    SAMPLE_PDF,
    backdate_imports,
    build_text_pdf,
    create_import,
    fetch_import,
)

RECIPE_TEXT = "Whisk the eggs with the sugar, then fold in the flour and bake until golden."


@pytest.fixture
def extractor(monkeypatch, empty_syllabus):
    extractor = Mock(return_value=empty_syllabus)
    monkeypatch.setattr("sundue.extraction.pipeline.extract_syllabus", extractor)
    return extractor


def test_job_stores_the_extraction(client, queued_import, run_pending_tasks):
    run_pending_tasks()

    result = fetch_import(client, queued_import)
    assert (result["status"], result["extracted"]["course"]["code"]) == ("ready", "CS 160")


def test_job_records_page_progress(client, queued_import, run_pending_tasks):
    run_pending_tasks()

    result = fetch_import(client, queued_import)
    assert (result["completedPageCount"], result["pageCount"]) == (3, 3)


def test_running_job_renews_its_heartbeat(database, claimed_attempt, monkeypatch):
    monkeypatch.setattr("sundue.imports.heartbeat.HEARTBEAT_INTERVAL_SECONDS", 0.01)

    def read_heartbeat_time():
        with database.begin() as session:
            return session.scalar(select(SyllabusImport.heartbeat_at))

    claim_time = read_heartbeat_time()

    with send_heartbeats(database, claimed_attempt):
        assert wait_until(lambda: read_heartbeat_time() > claim_time)


def test_job_uses_the_profile_time_zone(queued_import, extractor, run_pending_tasks):
    run_pending_tasks()

    assert extractor.call_args.kwargs["time_zone"].key == "America/New_York"


def test_each_status_change_is_published(database, queued_import, extractor, run_pending_tasks):
    with psycopg.connect(database.libpq_url, autocommit=True) as listener:
        listener.execute(f"LISTEN {NOTIFICATION_CHANNEL}")

        run_pending_tasks()

        notifications = list(listener.notifies(timeout=10, stop_after=2))
    expected_frame = {"type": "import_changed", "importId": queued_import["id"]}
    assert [json.loads(item.payload)["message"] for item in notifications] == [expected_frame] * 2


@pytest.mark.parametrize(
    ("content", "expected_error", "expected_cause"),
    [
        (SAMPLE_PDF[:300], "unreadable file", "damaged"),
        (build_text_pdf(RECIPE_TEXT, encrypt="secret"), "unreadable file", "encrypted"),
        (build_text_pdf(RECIPE_TEXT), "no course content found", None),
    ],
    ids=["truncated", "encrypted", "recipe"],
)
def test_job_fails_with_the_reason(
    client, run_pending_tasks, content, expected_error, expected_cause
):
    syllabus_import = create_import(client, content)

    run_pending_tasks()

    result = fetch_import(client, syllabus_import)
    assert (result["error"], result["unreadableCause"]) == (expected_error, expected_cause)


def test_unexpected_exception_fails_the_job(client, queued_import, extractor, run_pending_tasks):
    extractor.side_effect = IndexError

    run_pending_tasks()

    assert fetch_import(client, queued_import)["error"] == "unreadable file"


def test_log_omits_the_exception_message(queued_import, extractor, run_pending_tasks, caplog):
    extractor.side_effect = ValueError(RECIPE_TEXT)

    run_pending_tasks()

    assert "ValueError" in caplog.text
    assert RECIPE_TEXT not in caplog.text


def test_duplicate_message_extracts_once(queued_import, extractor, task_queue, run_pending_tasks):
    task_queue.pending_tasks *= 2

    run_pending_tasks()

    assert extractor.call_count == 1


def test_discarded_import_is_not_extracted(client, queued_import, extractor, run_pending_tasks):
    client.delete(f"/imports/{queued_import['id']}")

    run_pending_tasks()

    extractor.assert_not_called()


def test_attempt_resumes_after_an_outage(
    client, queued_import, file_storage, run_pending_tasks, monkeypatch
):
    monkeypatch.setattr("sundue.imports.tasks.OUTAGE_RETRY_DELAY_SECONDS", 0)
    file_storage.read_file = Mock(side_effect=[FileStorageUnavailableError, SAMPLE_PDF])

    run_pending_tasks()

    assert fetch_import(client, queued_import)["status"] == "ready"


def test_retry_runs_a_failed_job_again(
    client, queued_import, extractor, empty_syllabus, run_pending_tasks
):
    extractor.side_effect = [IndexError, empty_syllabus]
    run_pending_tasks()

    client.post(f"/imports/{queued_import['id']}/retry")
    run_pending_tasks()

    assert fetch_import(client, queued_import)["status"] == "ready"


def test_retry_keeps_a_ready_import(client, ready_import):
    assert client.post(f"/imports/{ready_import['id']}/retry").json()["status"] == "ready"


def test_expired_attempt_cannot_overwrite_its_retry(
    client, database, queued_import, claimed_attempt, empty_syllabus
):
    backdate_imports(database, timedelta(minutes=3))
    fetch_import(client, queued_import)
    client.post(f"/imports/{queued_import['id']}/retry")
    retry = job_state.Attempt(id=uuid4(), import_id=claimed_attempt.import_id)

    with database.begin() as session:
        job_state.claim_job(session, retry)
        job_state.complete_job(session, claimed_attempt, empty_syllabus)

    assert fetch_import(client, queued_import)["status"] == "extracting"
