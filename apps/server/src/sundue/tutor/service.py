"""Conversations and their stored messages."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sundue.clock import get_current_time
from sundue.errors import NotFoundError
from sundue.tutor import schemas
from sundue.tutor.context import attach_context
from sundue.tutor.models import Conversation, Message, MessageStatus
from sundue.users.service import lock_user

CONVERSATION_PAGE_SIZE = 50
MESSAGE_PAGE_SIZE = 30
REPLY_TIMEOUT_SECONDS = 120
# An attempt that is still unfinished at this age lost its process or its database connection.
MAX_ATTEMPT_AGE = timedelta(seconds=REPLY_TIMEOUT_SECONDS + 15)


def get_conversation(session: Session, conversation_id: UUID, *, user_id: UUID) -> Conversation:
    conversation = session.get(Conversation, conversation_id)
    if conversation is None or conversation.user_id != user_id:
        raise NotFoundError("Conversation", conversation_id)
    return conversation


def list_conversations(
    session: Session, *, user_id: UUID, cursor: datetime | None
) -> schemas.ConversationPage:
    statement = (
        select(Conversation)
        .where(Conversation.user_id == user_id)
        .order_by(Conversation.last_message_at.desc())
        .limit(CONVERSATION_PAGE_SIZE + 1)
    )
    if cursor is not None:
        statement = statement.where(Conversation.last_message_at <= cursor)
    rows = [schemas.Conversation.model_validate(row) for row in session.scalars(statement)]
    next_cursor = rows.pop().last_message_at if len(rows) > CONVERSATION_PAGE_SIZE else None
    return schemas.ConversationPage(conversations=rows, next_cursor=next_cursor)


def create_conversation(
    session: Session, body: schemas.ConversationCreate, *, user_id: UUID
) -> Conversation:
    lock_user(session, user_id)
    if session.get(Conversation, body.id):
        return get_conversation(session, body.id, user_id=user_id)

    step_mode = body.assignment_id is not None if body.step_mode is None else body.step_mode
    conversation = Conversation(id=body.id, user_id=user_id, title=body.title, step_mode=step_mode)
    attach_context(
        session, conversation, course_id=body.course_id, assignment_id=body.assignment_id
    )
    session.add(conversation)
    session.flush()
    return conversation


def update_conversation(
    session: Session, conversation_id: UUID, body: schemas.ConversationUpdate, *, user_id: UUID
) -> Conversation:
    lock_user(session, user_id)
    conversation = get_conversation(session, conversation_id, user_id=user_id)
    if "title" in body.model_fields_set:
        conversation.title = body.title
    if "step_mode" in body.model_fields_set:
        conversation.step_mode = body.step_mode
    if body.model_fields_set & {"course_id", "assignment_id"}:
        attach_context(
            session, conversation, course_id=body.course_id, assignment_id=body.assignment_id
        )
    return conversation


def delete_conversation(session: Session, conversation_id: UUID, *, user_id: UUID) -> None:
    lock_user(session, user_id)
    session.delete(get_conversation(session, conversation_id, user_id=user_id))


def list_messages(
    session: Session, conversation: Conversation, *, cursor: int | None
) -> schemas.MessagePage:
    _fail_expired_attempts(session, conversation)
    statement = (
        select(Message)
        .where(Message.conversation_id == conversation.id)
        .order_by(Message.position.desc())
        .limit(MESSAGE_PAGE_SIZE + 1)
    )
    if cursor is not None:
        statement = statement.where(Message.position <= cursor)
    rows = [schemas.Message.model_validate(row) for row in session.scalars(statement)]
    next_cursor = rows.pop().position if len(rows) > MESSAGE_PAGE_SIZE else None
    return schemas.MessagePage(messages=rows, next_cursor=next_cursor)


def get_image_key(session: Session, message_id: UUID, *, user_id: UUID) -> str:
    image_key = session.scalar(
        select(Message.image_key).where(Message.user_id == user_id, Message.id == message_id)
    )
    if image_key is None:
        raise NotFoundError("photo of Message", message_id)
    return image_key


def _fail_expired_attempts(session: Session, conversation: Conversation) -> None:
    session.execute(
        update(Message)
        .where(
            Message.conversation_id == conversation.id,
            Message.status == MessageStatus.SENDING,
            Message.attempt_started_at < get_current_time() - MAX_ATTEMPT_AGE,
        )
        .values(status=MessageStatus.FAILED)
    )
