from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sundue.database import Base
from sundue.users.models import MergeableRow


class ResourceType(StrEnum):
    """A planner resource. The value is its path segment and its key in a sync response."""

    COURSES = "courses"
    SESSIONS = "sessions"
    ASSIGNMENTS = "assignments"
    MODULES = "modules"
    RESOURCES = "resources"
    EVENTS = "events"


class SyncedRow(MergeableRow):
    """A row that devices create under their own id, edit offline and pull by revision."""

    __abstract__ = True

    resource_type: ClassVar[ResourceType]

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]


def create_revision_index() -> Index:
    return Index(None, "user_id", "revision")


class Tombstone(Base):
    __tablename__ = "tombstones"
    __table_args__ = (create_revision_index(),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[ResourceType] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
