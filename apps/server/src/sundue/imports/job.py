"""Runs one attempt of an extraction job in a worker process."""

import logging
import math
import time
import traceback
from contextlib import suppress
from zoneinfo import ZoneInfo

from celery.exceptions import SoftTimeLimitExceeded

from sundue.clock import get_local_date
from sundue.database import Database, DatabaseUnavailableError
from sundue.errors import ServiceUnavailableError
from sundue.extraction.errors import NoCourseContentError, UnreadableCause, UnreadableFileError
from sundue.extraction.schemas import ExtractedSyllabus
from sundue.imports import job_state
from sundue.imports.heartbeat import send_heartbeats
from sundue.imports.job_state import Attempt
from sundue.imports.models import ImportFailure, SyllabusImport
from sundue.services import Services
from sundue.users.models import User

MIN_PROGRESS_INTERVAL_SECONDS = 0.5

logger = logging.getLogger(__name__)


def run_attempt(services: Services, attempt: Attempt) -> None:
    """Raises ServiceUnavailableError, after which the same attempt can run again."""
    with services.database.begin() as session:
        syllabus_import = job_state.claim_job(session, attempt)
        if syllabus_import is None:
            return
        time_zone = session.get_one(User, syllabus_import.user_id).time_zone
    try:
        with send_heartbeats(services.database, attempt):
            syllabus = _extract_files(services, attempt, syllabus_import, time_zone)
        with services.database.begin() as session:
            job_state.complete_job(session, attempt, syllabus)
    except ServiceUnavailableError:
        raise
    except Exception as error:
        failure, cause = _classify_error(error, attempt)
        with services.database.begin() as session:
            job_state.fail_job(session, attempt, failure, cause)


def _extract_files(
    services: Services, attempt: Attempt, syllabus_import: SyllabusImport, time_zone: str
) -> ExtractedSyllabus:
    # The API imports this module to enqueue the task, and has no use for OpenCV and PDFium.
    from sundue.extraction.pipeline import extract_syllabus

    return extract_syllabus(
        [services.file_storage.read_file(key) for key in syllabus_import.file_keys],
        upload_date=get_local_date(syllabus_import.created_at, time_zone),
        time_zone=ZoneInfo(time_zone),
        report_progress=_ProgressWriter(services.database, attempt).write_progress,
    )


def _classify_error(
    error: Exception, attempt: Attempt
) -> tuple[ImportFailure, UnreadableCause | None]:
    match error:
        case SoftTimeLimitExceeded():
            return ImportFailure.TIMEOUT, None
        case NoCourseContentError():
            return ImportFailure.NO_COURSE_CONTENT, None
        case UnreadableFileError():
            return ImportFailure.UNREADABLE_FILE, error.cause
    # The exception's message is omitted, because it can quote the syllabus.
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("import id=%s raised %s\n%s", attempt.import_id, type(error).__name__, stack)
    return ImportFailure.UNREADABLE_FILE, None


class _ProgressWriter:
    """Throttles progress, since a text page is read faster than a row is updated."""

    def __init__(self, database: Database, attempt: Attempt) -> None:
        self._database = database
        self._attempt = attempt
        self._last_write_seconds = -math.inf

    def write_progress(self, completed_page_count: int, page_count: int) -> None:
        is_recent = time.monotonic() - self._last_write_seconds < MIN_PROGRESS_INTERVAL_SECONDS
        if is_recent and completed_page_count < page_count:
            return
        with suppress(DatabaseUnavailableError), self._database.begin() as session:
            job_state.record_progress(
                session,
                self._attempt,
                completed_page_count=completed_page_count,
                page_count=page_count,
            )
        self._last_write_seconds = time.monotonic()
