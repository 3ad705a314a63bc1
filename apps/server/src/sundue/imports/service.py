"""What a student does with an import, apart from saving it."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Session, defer

from sundue.clock import get_current_time
from sundue.courses.models import Course
from sundue.errors import ApiError, ErrorCode, NotFoundError
from sundue.imports.job_state import publish_import_change
from sundue.imports.limits import MAX_PENDING_IMPORT_COUNT
from sundue.imports.models import ImportStatus, SyllabusImport
from sundue.imports.upload import Upload
from sundue.users.service import lock_user


def list_imports(session: Session, *, user_id: UUID) -> Sequence[SyllabusImport]:
    return session.scalars(
        select(SyllabusImport)
        .where(_build_pending_condition(user_id))
        .options(defer(SyllabusImport.extracted))
        .order_by(SyllabusImport.created_at.desc())
    ).all()


def get_import(
    session: Session, *, user_id: UUID, import_id: UUID, for_update: bool = False
) -> SyllabusImport:
    statement = select(SyllabusImport).where(
        _build_pending_condition(user_id), SyllabusImport.id == import_id
    )
    syllabus_import = session.scalar(statement.with_for_update() if for_update else statement)
    if syllabus_import is None:
        raise NotFoundError(SyllabusImport.__name__, import_id)
    return syllabus_import


def validate_new_import(session: Session, *, user_id: UUID, course_id: UUID | None) -> None:
    """Check the target course and the pending limit. Both hold until the transaction ends."""
    lock_user(session, user_id)
    owns_course = exists().where(Course.id == course_id, Course.user_id == user_id)
    if course_id is not None and not session.scalar(select(owns_course)):
        raise NotFoundError(Course.__name__, course_id)
    count_statement = select(func.count()).where(_build_pending_condition(user_id))
    pending_count = session.scalars(count_statement).one()
    if pending_count >= MAX_PENDING_IMPORT_COUNT:
        message = f"{pending_count=} has reached {MAX_PENDING_IMPORT_COUNT=}"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.TOO_MANY_IMPORTS, message)


def create_import(
    session: Session, *, user_id: UUID, import_id: UUID, upload: Upload, file_keys: list[str]
) -> SyllabusImport:
    validate_new_import(session, user_id=user_id, course_id=upload.course_id)
    syllabus_import = SyllabusImport(
        id=import_id,
        user_id=user_id,
        course_id=upload.course_id,
        file_keys=file_keys,
        file_name=upload.file_name,
        mime_type=upload.mime_type,
        size_bytes=upload.size_bytes,
    )
    session.add(syllabus_import)
    publish_import_change(session, syllabus_import)
    return syllabus_import


def requeue_import(session: Session, *, user_id: UUID, import_id: UUID) -> SyllabusImport:
    """Queue a failed import again. Any other is returned unchanged, so a repeat is harmless."""
    syllabus_import = get_import(session, user_id=user_id, import_id=import_id, for_update=True)
    if syllabus_import.status is ImportStatus.FAILED:
        syllabus_import.status = ImportStatus.QUEUED
        syllabus_import.status_changed_at = get_current_time()
        syllabus_import.error = None
        syllabus_import.unreadable_cause = None
        syllabus_import.recovery_count = 0
        publish_import_change(session, syllabus_import)
    return syllabus_import


def delete_import(session: Session, *, user_id: UUID, import_id: UUID) -> None:
    syllabus_import = get_import(session, user_id=user_id, import_id=import_id, for_update=True)
    publish_import_change(session, syllabus_import)
    session.delete(syllabus_import)


def _build_pending_condition(user_id: UUID) -> ColumnElement[bool]:
    return (SyllabusImport.user_id == user_id) & ~SyllabusImport.is_saved
