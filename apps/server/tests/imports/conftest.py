from uuid import UUID, uuid4

import pytest

from sundue.extraction.schemas import ExtractedCourse, ExtractedSyllabus
from sundue.imports import job_state
from tests.imports.builders import create_import


@pytest.fixture
def empty_syllabus():
    course = ExtractedCourse(name="Biology", confidence=1, source_page=1, source_text="Biology")
    return ExtractedSyllabus(course=course, sessions=[], assignments=[], modules=[], resources=[])


@pytest.fixture
def queued_import(client):
    return create_import(client)


@pytest.fixture
def claimed_attempt(database, task_queue, queued_import):
    """The attempt of a worker that has consumed the message and claimed `queued_import`."""
    task_queue.pending_tasks.clear()
    attempt = job_state.Attempt(id=uuid4(), import_id=UUID(queued_import["id"]))
    with database.begin() as session:
        job_state.claim_job(session, attempt)
    return attempt


@pytest.fixture
def ready_import(database, queued_import, claimed_attempt, empty_syllabus):
    with database.begin() as session:
        job_state.complete_job(session, claimed_attempt, empty_syllabus)
    return queued_import
