"""The two transactions around a streamed reply. No connection is held between them."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sundue.clock import get_current_time
from sundue.errors import FieldError, NotFoundError, ValidationFailedError
from sundue.tutor.context import attach_context
from sundue.tutor.models import Conversation, Message, MessageRole, MessageStatus
from sundue.tutor.prompt import build_system_prompt
from sundue.tutor.quota import consume_quota, refund_quota
from sundue.tutor.schemas import MessageCreate
from sundue.users.models import User

HISTORY_MESSAGE_COUNT = 20


class AttemptOutcome(Enum):
    COMPLETED = auto()
    # The client disconnected, as it does for Stop. The text so far is kept.
    INTERRUPTED = auto()
    # The model or the file storage failed. The message is not counted.
    FAILED = auto()


@dataclass(frozen=True, kw_only=True)
class Attempt:
    """One request to the model for the reply to `message`."""

    message: Message
    history: list[Message]
    system_prompt: str
    step_mode: bool
    quota_resets_at: datetime


@dataclass(frozen=True)
class AnsweredMessage:
    """A retried message whose complete reply is stored, but did not reach the client."""

    message: Message
    reply: Message


def start_attempt(
    session: Session,
    conversation: Conversation,
    body: MessageCreate,
    *,
    locked_user: User,
    image_key: str | None,
) -> Attempt | AnsweredMessage:
    """Store the message as `sending` and count it. Raises NotFoundError or TutorLimitError."""
    message = session.get(Message, body.id)
    if message is None:
        message = _build_message(session, conversation, body, image_key)
    elif message.conversation_id != conversation.id or message.role != MessageRole.USER:
        raise NotFoundError("Message", body.id)
    elif (reply := _find_reply(session, message)) and not reply.is_interrupted:
        return AnsweredMessage(message, reply)
    elif reply:
        session.delete(reply)

    history = _list_history(session, message)
    quota_resets_at = consume_quota(session, locked_user)
    context = attach_context(
        session, conversation, course_id=body.course_id, assignment_id=body.assignment_id
    )
    conversation.step_mode = body.step_mode
    conversation.last_message_at = message.attempt_started_at = get_current_time()
    message.status = MessageStatus.SENDING
    session.add(message)
    return Attempt(
        message=message,
        history=history,
        system_prompt=build_system_prompt(
            context, step_mode=body.step_mode, time_zone=locked_user.time_zone
        ),
        step_mode=body.step_mode,
        quota_resets_at=quota_resets_at,
    )


def finish_attempt(
    session: Session, attempt: Attempt, outcome: AttemptOutcome, reply_text: str
) -> Message | None:
    """Record `outcome`, and return the reply if one is stored."""
    # Every writer locks the user first, which prevents a deadlock with a concurrent deletion.
    # `lock_user` would raise for an account that was deleted during the stream.
    session.get(User, attempt.message.user_id, with_for_update={"key_share": True})
    if outcome is AttemptOutcome.FAILED:
        refund_quota(session, user_id=attempt.message.user_id, resets_at=attempt.quota_resets_at)

    message = session.get(Message, attempt.message.id)
    if message is None or message.attempt_started_at != attempt.message.attempt_started_at:
        return None
    if outcome is AttemptOutcome.FAILED or not reply_text.strip():
        message.status = MessageStatus.FAILED
        return None

    message.status = MessageStatus.SENT
    reply = Message(
        user_id=message.user_id,
        conversation_id=message.conversation_id,
        position=message.position + 1,
        role=MessageRole.ASSISTANT,
        text=reply_text,
        status=MessageStatus.SENT,
        is_interrupted=outcome is AttemptOutcome.INTERRUPTED,
    )
    session.add(reply)
    return reply


def _build_message(
    session: Session, conversation: Conversation, body: MessageCreate, image_key: str | None
) -> Message:
    if not body.text and image_key is None:
        reason = "text must not be empty without a photo"
        raise ValidationFailedError([FieldError(field="text", code="empty", message=reason)])
    last_position = session.scalar(
        select(func.max(Message.position)).where(
            Message.conversation_id == conversation.id, Message.role == MessageRole.USER
        )
    )
    return Message(
        id=body.id,
        user_id=conversation.user_id,
        conversation_id=conversation.id,
        position=0 if last_position is None else last_position + 2,
        role=MessageRole.USER,
        text=body.text,
        image_key=image_key,
    )


def _find_reply(session: Session, message: Message) -> Message | None:
    return session.scalar(
        select(Message).where(
            Message.conversation_id == message.conversation_id,
            Message.position == message.position + 1,
        )
    )


def _list_history(session: Session, message: Message) -> list[Message]:
    """Return the answered messages and the replies that precede `message`, oldest first."""
    newest_first = session.scalars(
        select(Message)
        .where(
            Message.conversation_id == message.conversation_id,
            Message.position < message.position,
            Message.status == MessageStatus.SENT,
        )
        .order_by(Message.position.desc())
        .limit(HISTORY_MESSAGE_COUNT)
    ).all()
    return list(reversed(newest_first))
