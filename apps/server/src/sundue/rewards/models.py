from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sundue.database import Base
from sundue.revisions.models import create_revision_index


class SunsetReason(StrEnum):
    TASK_DONE = "task_done"
    EARLY_BONUS = "early_bonus"
    STREAK = "streak"
    MILESTONE = "milestone"
    REOPEN = "reopen"


class Completion(Base):
    """The record from which the streak and the completion count are derived."""

    __tablename__ = "completions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Not a foreign key: the record outlives a deleted assignment.
    assignment_id: Mapped[UUID] = mapped_column(primary_key=True)
    local_date: Mapped[date]


class SunsetEntry(Base):
    """One line of the append-only ledger, whose sum is `User.sunset_balance`."""

    __tablename__ = "sunset_entries"
    __table_args__ = (
        create_revision_index(),
        Index(None, "user_id", "streak_date", postgresql_where=text("streak_date IS NOT NULL")),
        Index(
            "uq_sunset_entries_milestone",
            "user_id",
            "threshold",
            unique=True,
            postgresql_where=text("reason = 'milestone'"),
        ),
        CheckConstraint("(reason = 'reopen') = (amount < 0)", name="amount_sign"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    amount: Mapped[int]
    reason: Mapped[SunsetReason]
    ref_id: Mapped[UUID | None]
    title: Mapped[str]
    threshold: Mapped[int | None]
    # For a streak bonus, the last of the consecutive days that it pays for.
    streak_date: Mapped[date | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
