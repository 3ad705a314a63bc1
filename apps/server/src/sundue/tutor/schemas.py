from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Base64Bytes, Field, WithJsonSchema
from typing_extensions import TypeAliasType

from sundue.field_types import Text, Title
from sundue.schemas import ApiModel, create_omittable_field
from sundue.tutor.models import MessageRole, MessageStatus

MAX_MESSAGE_LENGTH = 4000

EncodedPhoto = Annotated[Base64Bytes, WithJsonSchema({"type": "string", "format": "byte"})]


class Conversation(ApiModel):
    id: UUID
    title: str
    course_id: UUID | None
    assignment_id: UUID | None
    step_mode: bool
    created_at: datetime
    last_message_at: datetime


class ConversationPage(ApiModel):
    conversations: list[Conversation]
    """The most recently active first."""
    next_cursor: datetime | None


class ConversationCreate(ApiModel):
    id: UUID
    title: Title
    course_id: UUID | None = None
    assignment_id: UUID | None = None
    step_mode: bool | None = None
    """By default, true exactly when `assignmentId` is set."""


class ConversationUpdate(ApiModel):
    """`courseId` and `assignmentId` form the context: sending either one replaces both."""

    title: Title = create_omittable_field()
    course_id: UUID | None = None
    assignment_id: UUID | None = None
    step_mode: bool = create_omittable_field()


class Message(ApiModel):
    id: UUID
    conversation_id: UUID
    position: int
    """Even for a student's message. Its reply has the next position."""
    role: MessageRole
    text: str
    has_photo: bool
    status: MessageStatus
    is_interrupted: bool
    """Whether the client disconnected before this reply was complete."""
    created_at: datetime


class MessagePage(ApiModel):
    messages: list[Message]
    """The newest first."""
    next_cursor: int | None


class MessageCreate(ApiModel):
    """Repeating an `id` retries the stored message, whose text and photo do not change."""

    id: UUID
    text: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)]
    photo: EncodedPhoto | None = None
    """A JPEG, PNG or WebP file in base64."""
    step_mode: bool
    course_id: UUID | None
    assignment_id: UUID | None


class MessageAcceptedEvent(ApiModel):
    type: Literal["accepted"] = "accepted"
    message: Message


class ReplyDeltaEvent(ApiModel):
    type: Literal["delta"] = "delta"
    text: str


class ReplyCompletedEvent(ApiModel):
    type: Literal["completed"] = "completed"
    reply: Message


class ReplyFailedEvent(ApiModel):
    type: Literal["failed"] = "failed"


# Without a named alias, the generated client has no type for the union.
ReplyEvent = TypeAliasType(
    "ReplyEvent",
    Annotated[
        MessageAcceptedEvent | ReplyDeltaEvent | ReplyCompletedEvent | ReplyFailedEvent,
        Field(discriminator="type"),
    ],
)
