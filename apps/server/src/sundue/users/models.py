from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sundue.clock import get_current_time
from sundue.database import Base

DEFAULT_REMINDER_LEAD_HOURS = {"homework": 24, "quiz": 48, "exam": 72, "other": 24}


class MergeableRow(Base):
    """A row that several of a user's devices edit concurrently. See `revisions.merge`."""

    __abstract__ = True

    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The ISO time of each field's newest edit. A field that was never edited has no key.
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)


class User(MergeableRow):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("sunset_balance >= 0", name="sunset_balance_range"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]

    display_name: Mapped[str]
    school: Mapped[str | None]
    time_zone: Mapped[str]
    reminder_lead_hours: Mapped[dict[str, int]] = mapped_column(
        JSONB, default=DEFAULT_REMINDER_LEAD_HOURS.copy
    )
    push_token: Mapped[str | None]

    sunset_balance: Mapped[int] = mapped_column(default=0)
    completion_count: Mapped[int] = mapped_column(default=0)
    streak_days: Mapped[int] = mapped_column(default=0)
    last_active_date: Mapped[date | None]

    # Starts at 1, because a cursor of 0 means that the device has pulled nothing.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None]
