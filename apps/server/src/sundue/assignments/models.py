from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sundue.courses.models import ModuleItem, Source
from sundue.kinds import AssignmentKind
from sundue.revisions.models import ResourceType, create_revision_index


class AssignmentStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class Assignment(ModuleItem):
    __tablename__ = "assignments"
    __table_args__ = (
        create_revision_index(),
        CheckConstraint("char_length(title) BETWEEN 1 AND 120", name="title_length"),
        CheckConstraint("weight_pct BETWEEN 0 AND 100", name="weight_pct_range"),
        CheckConstraint("confidence BETWEEN 0 AND 1", name="confidence_range"),
        CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)", name="completed_at_matches_status"
        ),
        CheckConstraint(
            "status = 'done' OR sunsets_awarded = 0", name="sunsets_awarded_matches_status"
        ),
    )
    resource_type = ResourceType.ASSIGNMENTS

    title: Mapped[str]
    kind: Mapped[AssignmentKind]
    due_at: Mapped[datetime | None]
    due_at_source: Mapped[Source] = mapped_column(default=Source.MANUAL)
    schedule_changed_at: Mapped[datetime] = mapped_column(
        default=lambda context: context.get_current_parameters()["created_at"]
    )
    weight_pct: Mapped[float | None]
    notes: Mapped[str | None]
    confidence: Mapped[float | None]
    status: Mapped[AssignmentStatus] = mapped_column(default=AssignmentStatus.OPEN)
    completed_at: Mapped[datetime | None]
    sunsets_awarded: Mapped[int] = mapped_column(default=0)
