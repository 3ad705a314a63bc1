from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sundue.assignments.models import AssignmentStatus
from sundue.courses.models import Source
from sundue.courses.schemas import CourseItemCreate
from sundue.field_types import Instant, Note, Title
from sundue.kinds import AssignmentKind
from sundue.revisions.schemas import Row, RowUpdate
from sundue.schemas import ApiModel, create_omittable_field

WeightPercent = Annotated[float, Field(ge=0, le=100)]


class AssignmentFields(ApiModel):
    title: Title
    kind: AssignmentKind
    due_at: Instant | None = None
    weight_pct: WeightPercent | None = None
    notes: Note | None = None


class AssignmentCreate(AssignmentFields, CourseItemCreate):
    module_id: UUID | None = None


class AssignmentUpdate(RowUpdate):
    course_id: UUID = create_omittable_field()
    module_id: UUID | None = None
    title: Title = create_omittable_field()
    kind: AssignmentKind = create_omittable_field()
    due_at: Instant | None = None
    weight_pct: WeightPercent | None = None
    notes: Note | None = None


class StatusChange(RowUpdate):
    """Completing and reopening are edits of `status`."""


class AssignmentCompletion(StatusChange):
    completed_at: Instant | None = None
    """When undoing a reopening, the time of the original completion. Defaults to `updatedAt`."""


class Assignment(Row):
    course_id: UUID
    module_id: UUID | None
    title: str
    kind: AssignmentKind
    due_at: datetime | None
    due_at_source: Source
    schedule_changed_at: datetime
    """When the assignment was created, or when its `dueAt` or `kind` last changed."""
    weight_pct: float | None
    notes: str | None
    confidence: float | None
    status: AssignmentStatus
    completed_at: datetime | None
    sunsets_awarded: int
