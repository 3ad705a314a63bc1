"""The transitions of a job. Each is a conditional UPDATE, so concurrent writers are safe."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, select, update
from sqlalchemy.orm import Session

from sundue.clock import get_current_time
from sundue.extraction.errors import UnreadableCause
from sundue.extraction.schemas import ExtractedSyllabus
from sundue.imports import limits
from sundue.imports.models import ImportFailure, ImportStatus, SyllabusImport
from sundue.revisions.notifications import ImportChangedFrame, publish_notification


@dataclass(frozen=True, kw_only=True)
class Attempt:
    """One worker's run of a job. It keeps its `id` when it resumes after an outage."""

    id: UUID
    import_id: UUID


def claim_job(session: Session, attempt: Attempt) -> SyllabusImport | None:
    """Start a queued job, or resume the attempt's own. Return None if neither applies."""
    is_queued = SyllabusImport.status == ImportStatus.QUEUED
    claimed_imports = _update_imports(
        session,
        (SyllabusImport.id == attempt.import_id) & (is_queued | _build_claim_condition(attempt)),
        status=ImportStatus.EXTRACTING,
        status_changed_at=case(
            (is_queued, get_current_time()), else_=SyllabusImport.status_changed_at
        ),
        attempt_id=attempt.id,
        heartbeat_at=get_current_time(),
        completed_page_count=0,
    )
    return claimed_imports[0] if claimed_imports else None


def record_heartbeat(session: Session, attempt: Attempt) -> None:
    statement = update(SyllabusImport).where(_build_claim_condition(attempt))
    session.execute(statement.values(heartbeat_at=get_current_time()))


def record_progress(
    session: Session, attempt: Attempt, *, completed_page_count: int, page_count: int
) -> None:
    _update_imports(
        session,
        _build_claim_condition(attempt),
        completed_page_count=completed_page_count,
        page_count=page_count,
    )


def complete_job(session: Session, attempt: Attempt, syllabus: ExtractedSyllabus) -> None:
    _update_imports(
        session,
        _build_claim_condition(attempt),
        status=ImportStatus.READY,
        status_changed_at=get_current_time(),
        extracted=syllabus.model_dump(mode="json"),
    )


def fail_job(
    session: Session, attempt: Attempt, error: ImportFailure, cause: UnreadableCause | None = None
) -> None:
    _fail_imports(session, _build_claim_condition(attempt), error, cause)


def requeue_abandoned_jobs(session: Session) -> list[UUID]:
    """Queue the jobs whose worker has stopped sending heartbeats, and return their ids."""
    now = get_current_time()
    requeued_imports = _update_imports(
        session,
        (SyllabusImport.status == ImportStatus.EXTRACTING)
        & (SyllabusImport.heartbeat_at < now - limits.HEARTBEAT_TIMEOUT)
        & (SyllabusImport.recovery_count < limits.MAX_RECOVERY_COUNT),
        status=ImportStatus.QUEUED,
        status_changed_at=now,
        recovery_count=SyllabusImport.recovery_count + 1,
    )
    return [syllabus_import.id for syllabus_import in requeued_imports]


def fail_expired_jobs(session: Session, *, user_id: UUID | None = None) -> None:
    """Fail the jobs that have run or waited too long: the user's, or by default all."""
    hard_timeout = timedelta(seconds=limits.HARD_TIMEOUT_SECONDS)
    is_timed_out = _build_age_condition(ImportStatus.EXTRACTING, hard_timeout)
    is_unclaimed = _build_age_condition(ImportStatus.QUEUED, limits.QUEUE_TIMEOUT)
    condition = is_timed_out | is_unclaimed
    if user_id is not None:
        condition &= SyllabusImport.user_id == user_id
    _fail_imports(session, condition, ImportFailure.TIMEOUT)


def list_stalled_import_ids(session: Session) -> Sequence[UUID]:
    """Return the queued imports whose broker message may be lost."""
    is_stalled = _build_age_condition(ImportStatus.QUEUED, limits.REPUBLISH_DELAY)
    return session.scalars(select(SyllabusImport.id).where(is_stalled)).all()


def delete_imports_past_retention(session: Session) -> None:
    session.execute(
        delete(SyllabusImport).where(
            _build_age_condition(ImportStatus.READY, limits.RETENTION_PERIOD)
            | _build_age_condition(ImportStatus.FAILED, limits.RETENTION_PERIOD)
        )
    )


def publish_import_change(session: Session, syllabus_import: SyllabusImport) -> None:
    frame = ImportChangedFrame(import_id=syllabus_import.id)
    publish_notification(session, syllabus_import.user_id, frame)


def _fail_imports(
    session: Session,
    condition: ColumnElement[bool],
    error: ImportFailure,
    cause: UnreadableCause | None = None,
) -> None:
    _update_imports(
        session,
        condition,
        status=ImportStatus.FAILED,
        status_changed_at=get_current_time(),
        error=error,
        unreadable_cause=cause,
    )


def _update_imports(
    session: Session, condition: ColumnElement[bool], **values: Any
) -> Sequence[SyllabusImport]:
    statement = update(SyllabusImport).where(condition).values(values).returning(SyllabusImport)
    updated_imports = session.scalars(statement).all()
    for syllabus_import in updated_imports:
        publish_import_change(session, syllabus_import)
    return updated_imports


def _build_claim_condition(attempt: Attempt) -> ColumnElement[bool]:
    return (
        (SyllabusImport.id == attempt.import_id)
        & (SyllabusImport.status == ImportStatus.EXTRACTING)
        & (SyllabusImport.attempt_id == attempt.id)
    )


def _build_age_condition(status: ImportStatus, min_age: timedelta) -> ColumnElement[bool]:
    is_old = SyllabusImport.status_changed_at < get_current_time() - min_age
    return (SyllabusImport.status == status) & is_old
