from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sundue.clock import get_current_time
from sundue.database import Base
from sundue.extraction.errors import UnreadableCause


class ImportStatus(StrEnum):
    QUEUED = "queued"
    EXTRACTING = "extracting"
    READY = "ready"
    FAILED = "failed"


class ImportFailure(StrEnum):
    UNREADABLE_FILE = "unreadable file"
    NO_COURSE_CONTENT = "no course content found"
    TIMEOUT = "timeout after 120 s"


class SyllabusImport(Base):
    """The authoritative state of a job. A broker message only prompts a worker to claim it."""

    __tablename__ = "syllabus_imports"
    __table_args__ = (
        Index(None, "status", "status_changed_at"),
        CheckConstraint("(status = 'failed') = (error IS NOT NULL)", name="error_matches_status"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    course_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    file_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.QUEUED)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Only the attempt that claimed the job last may write its progress and result.
    attempt_id: Mapped[UUID | None]
    heartbeat_at: Mapped[datetime | None]
    recovery_count: Mapped[int] = mapped_column(default=0)
    page_count: Mapped[int | None]
    completed_page_count: Mapped[int] = mapped_column(default=0)
    error: Mapped[ImportFailure | None]
    unreadable_cause: Mapped[UnreadableCause | None]
    extracted: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # A saved import is hidden, and is kept so that a repeated save request succeeds.
    is_saved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def file_count(self) -> int:
        return len(self.file_keys)


class ImportUpload(Base):
    """Records that files may exist for an import, from before their write to their deletion.

    It outlives the import's row, so the sweep finds orphaned files without listing the bucket.
    """

    __tablename__ = "import_uploads"

    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
