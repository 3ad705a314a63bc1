from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sundue.clock import get_current_time
from sundue.database import Base


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    """A student's message is `sending` until its reply is stored. A reply is always `sent`."""

    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "last_message_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    course_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("courses.id", ondelete="SET NULL"), index=True
    )
    assignment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assignments.id", ondelete="SET NULL"), index=True
    )
    step_mode: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "position"),
        CheckConstraint("(role = 'user') = (mod(position, 2) = 0)", name="position_matches_role"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # A student's message has an even position and reserves the next one for its reply. A late
    # retry therefore keeps the order, and the unique constraint rules out a second reply.
    position: Mapped[int]
    role: Mapped[MessageRole]
    text: Mapped[str]
    image_key: Mapped[str | None]
    status: Mapped[MessageStatus]
    is_interrupted: Mapped[bool] = mapped_column(default=False)
    # Identifies the newest attempt to answer a student's message. Only that attempt may finish it.
    attempt_started_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_photo(self) -> bool:
        return self.image_key is not None


class TutorQuota(Base):
    """The day's message count. It is separate from `messages`, which the student can delete."""

    __tablename__ = "tutor_quotas"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    message_count: Mapped[int]
    resets_at: Mapped[datetime]
