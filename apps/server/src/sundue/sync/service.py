from uuid import UUID

from sqlalchemy.orm import Session

from sundue.assignments import schemas as assignment_schemas
from sundue.assignments.models import Assignment
from sundue.courses import schemas as course_schemas
from sundue.courses.models import ClassSession, Course, CourseModule, Resource
from sundue.database import Base
from sundue.events import schemas as event_schemas
from sundue.events.models import CalendarEvent
from sundue.revisions.models import Tombstone
from sundue.revisions.queries import SchemaT, list_rows
from sundue.rewards import schemas as reward_schemas
from sundue.rewards.models import SunsetEntry
from sundue.sync.schemas import Deletion, SyncResponse
from sundue.users.schemas import User
from sundue.users.service import get_user


def read_changes(session: Session, *, user_id: UUID, cursor: int) -> SyncResponse:
    """Return what changed after revision `cursor`. `session` must read from one snapshot."""
    user = get_user(session, user_id)
    profile = User.model_validate(user)
    if cursor == user.revision:
        return SyncResponse(cursor=cursor, is_full_snapshot=False, user=profile)

    # A cursor is ahead of the server after the database has been restored from a backup.
    is_full_snapshot = cursor == 0 or cursor > user.revision
    after_revision = 0 if is_full_snapshot else cursor

    def list_changes(model: type[Base], schema: type[SchemaT]) -> list[SchemaT]:
        return list_rows(session, model, schema, user_id=user_id, after_revision=after_revision)

    return SyncResponse(
        cursor=user.revision,
        is_full_snapshot=is_full_snapshot,
        user=profile,
        courses=list_changes(Course, course_schemas.Course),
        sessions=list_changes(ClassSession, course_schemas.ClassSession),
        assignments=list_changes(Assignment, assignment_schemas.Assignment),
        modules=list_changes(CourseModule, course_schemas.CourseModule),
        resources=list_changes(Resource, course_schemas.Resource),
        events=list_changes(CalendarEvent, event_schemas.CalendarEvent),
        sunset_entries=list_changes(SunsetEntry, reward_schemas.SunsetEntry),
        deletions=[] if is_full_snapshot else list_changes(Tombstone, Deletion),
    )
