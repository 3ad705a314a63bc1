"""Writes a reviewed import into the planner."""

from http import HTTPStatus
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from sundue.assignments.models import Assignment, AssignmentStatus
from sundue.assignments.schemas import AssignmentUpdate
from sundue.assignments.service import update_assignment
from sundue.courses.models import ClassSession, Course, CourseItem, CourseModule, Resource, Source
from sundue.courses.schemas import CourseCreate, CourseUpdate
from sundue.courses.service import create_course, update_course
from sundue.errors import ApiError, ErrorCode, FieldError, NotFoundError, ValidationFailedError
from sundue.imports.job_state import publish_import_change
from sundue.imports.models import ImportStatus, SyllabusImport
from sundue.imports.schemas import ImportedAssignment, ImportSave, MovedAssignment
from sundue.revisions.service import get_row, get_row_unless_deleted, insert_rows
from sundue.revisions.transaction import WriteTransaction


def save_import(write: WriteTransaction, import_id: UUID, body: ImportSave) -> Course:
    """Return the course that received the items. A repeated request changes nothing."""
    syllabus_import = _lock_ready_import(write, import_id)
    if syllabus_import.is_saved:
        return write.session.get_one(Course, syllabus_import.course_id)

    course = _save_course(write, body)
    _insert_items(write, course, body)
    _move_assignments(write, body.moved_assignments)

    syllabus_import.is_saved = True
    syllabus_import.course_id = course.id
    syllabus_import.extracted = None
    publish_import_change(write.session, syllabus_import)
    return course


def _lock_ready_import(write: WriteTransaction, import_id: UUID) -> SyllabusImport:
    syllabus_import = write.session.scalar(
        select(SyllabusImport).filter_by(id=import_id, user_id=write.user.id).with_for_update()
    )
    if syllabus_import is None:
        raise NotFoundError(SyllabusImport.__name__, import_id)
    if syllabus_import.status is not ImportStatus.READY:
        message = f"import id={import_id} has status={syllabus_import.status}, not ready"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.IMPORT_NOT_READY, message)
    return syllabus_import


def _save_course(write: WriteTransaction, body: ImportSave) -> Course:
    if body.new_course is not None:
        new_course = CourseCreate(id=body.course_id, **body.new_course.dump_fields())
        return create_course(write, new_course, source=Source.IMPORT)
    if body.course_details is not None:
        changes = body.course_details.model_dump(exclude_unset=True)
        return update_course(write, body.course_id, CourseUpdate(updated_at=write.now, **changes))
    return get_row(write, Course, body.course_id)


def _insert_items(write: WriteTransaction, course: Course, body: ImportSave) -> None:
    rows: list[CourseItem] = [
        *(ClassSession(**item.dump_fields()) for item in body.sessions),
        *(_build_assignment(write, item) for item in body.assignments),
        *(CourseModule(**item.dump_fields()) for item in body.modules),
        *(Resource(**item.dump_fields()) for item in body.resources),
    ]
    for row in rows:
        row.course_id = course.id
    try:
        insert_rows(write, rows)
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        field_error = FieldError(field="id", code="id_taken", message="an item's id is in use")
        raise ValidationFailedError([field_error]) from error


def _build_assignment(write: WriteTransaction, item: ImportedAssignment) -> Assignment:
    return Assignment(
        **item.model_dump(by_alias=False, exclude={"is_done"}),
        status=AssignmentStatus.DONE if item.is_done else AssignmentStatus.OPEN,
        completed_at=write.clamp_time(item.due_at or write.now) if item.is_done else None,
    )


def _move_assignments(write: WriteTransaction, moves: list[MovedAssignment]) -> None:
    # Holding these rows in the session spares `update_assignment` one query for each move.
    statement = select(Assignment).where(
        Assignment.user_id == write.user.id, Assignment.id.in_([move.id for move in moves])
    )
    assignments_by_id = {row.id: row for row in write.session.scalars(statement)}
    for move in moves:
        if move.id in assignments_by_id or get_row_unless_deleted(write, Assignment, move.id):
            change = AssignmentUpdate(due_at=move.due_at, updated_at=write.now)
            update_assignment(write, move.id, change, source=move.due_at_source)
