"""The course and assignment that a conversation is about."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from sundue.assignments.models import Assignment
from sundue.courses.models import Course, CourseModule
from sundue.errors import NotFoundError
from sundue.revisions.models import SyncedRow, Tombstone
from sundue.tutor.models import Conversation

RowT = TypeVar("RowT", bound=SyncedRow)


@dataclass(frozen=True)
class StudyContext:
    course: Course | None
    assignment: Assignment | None
    module: CourseModule | None


def attach_context(
    session: Session,
    conversation: Conversation,
    *,
    course_id: UUID | None,
    assignment_id: UUID | None,
) -> StudyContext:
    """Replace the context of `conversation`. An assignment's own course overrides `course_id`."""
    user_id = conversation.user_id
    course = _resolve_reference(session, Course, course_id, user_id)
    assignment = _resolve_reference(session, Assignment, assignment_id, user_id)
    module = None
    if assignment:
        course = _resolve_reference(session, Course, assignment.course_id, user_id)
        module = _resolve_reference(session, CourseModule, assignment.module_id, user_id)

    conversation.course_id = course.id if course else None
    conversation.assignment_id = assignment.id if assignment else None
    return StudyContext(course, assignment, module)


def _resolve_reference(
    session: Session, model: type[RowT], row_id: UUID | None, user_id: UUID
) -> RowT | None:
    """Return the user's row, or None if another device has deleted it. Raises NotFoundError."""
    if row_id is None:
        return None
    row = session.get(model, row_id)
    if row is not None and row.user_id == user_id:
        return row
    if session.get(Tombstone, (user_id, model.resource_type, row_id)):
        return None
    raise NotFoundError(model.__name__, row_id)
