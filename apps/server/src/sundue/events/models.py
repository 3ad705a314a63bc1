from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sundue.revisions.models import ResourceType, SyncedRow, create_revision_index


class CalendarEvent(SyncedRow):
    __tablename__ = "calendar_events"
    __table_args__ = (
        create_revision_index(),
        CheckConstraint("title <> ''", name="title_length"),
        CheckConstraint("end_at > start_at", name="time_order"),
    )
    resource_type = ResourceType.EVENTS

    course_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    note: Mapped[str | None]
