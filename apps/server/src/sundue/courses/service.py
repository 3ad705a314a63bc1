from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from sundue.courses.models import COURSE_NAME_INDEX, Course, Source
from sundue.courses.schemas import CourseCreate, CourseFields, CourseUpdate
from sundue.errors import ApiError, ErrorCode, FieldError
from sundue.revisions.cascade import delete_referencing_rows
from sundue.revisions.service import (
    apply_update,
    delete_row,
    find_row,
    get_row,
    insert_row,
    validate_merged_row,
)
from sundue.revisions.transaction import WriteTransaction


class CourseNameTakenError(ApiError):
    def __init__(self) -> None:
        code, message = ErrorCode.COURSE_NAME_TAKEN, "another course of this user has this name"
        field_errors = [FieldError(field="name", code=code, message=message)]
        super().__init__(HTTPStatus.CONFLICT, code, message, field_errors=field_errors)


def create_course(
    write: WriteTransaction, body: CourseCreate, *, source: Source = Source.MANUAL
) -> Course:
    if stored_course := find_row(write, Course, body.id):
        return stored_course
    with _translate_name_conflict():
        return insert_row(write, Course(**body.dump_fields(), source=source))


def update_course(write: WriteTransaction, course_id: UUID, body: CourseUpdate) -> Course:
    course = get_row(write, Course, course_id)
    apply_update(write, course, body)
    validate_merged_row(course, CourseFields)
    with _translate_name_conflict():
        write.session.flush()
    return course


def delete_course(write: WriteTransaction, course_id: UUID) -> None:
    delete_referencing_rows(write, Course, course_id)
    delete_row(write, Course, course_id)


@contextmanager
def _translate_name_conflict() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == COURSE_NAME_INDEX:
            raise CourseNameTakenError from error
        raise
