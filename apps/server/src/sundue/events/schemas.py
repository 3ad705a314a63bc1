from datetime import datetime
from typing import Annotated
from uuid import UUID

from sundue.field_types import Instant, Note, Title, require_after
from sundue.revisions.schemas import Row, RowCreate, RowUpdate
from sundue.schemas import ApiModel, create_omittable_field


class CalendarEventFields(ApiModel):
    title: Title
    start_at: Instant
    end_at: Annotated[Instant, require_after("start_at")]
    note: Note | None = None


class CalendarEventCreate(CalendarEventFields, RowCreate):
    course_id: UUID | None = None


class CalendarEventUpdate(RowUpdate):
    course_id: UUID | None = None
    title: Title = create_omittable_field()
    start_at: Instant = create_omittable_field()
    end_at: Instant = create_omittable_field()
    note: Note | None = None


class CalendarEvent(Row):
    course_id: UUID | None
    title: str
    start_at: datetime
    end_at: datetime
    note: str | None
