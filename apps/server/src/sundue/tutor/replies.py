"""Accepts a student's message and streams the model's reply."""

import logging
from collections.abc import AsyncGenerator
from contextlib import aclosing
from uuid import UUID

from anyio import CancelScope
from fastapi.concurrency import run_in_threadpool

from sundue.errors import ServiceUnavailableError
from sundue.integrations.chat_model import ChatMessage, ChatModelError
from sundue.integrations.file_storage import FileStorage
from sundue.services import Services
from sundue.tutor import attempts, schemas
from sundue.tutor.attempts import AnsweredMessage, Attempt, AttemptOutcome
from sundue.tutor.batching import batch_chunks
from sundue.tutor.models import Message, MessageRole
from sundue.tutor.photos import store_photo
from sundue.tutor.service import REPLY_TIMEOUT_SECONDS, get_conversation
from sundue.tutor.step_mode import limit_to_one_step
from sundue.users.service import lock_user

# A photo costs as many tokens as a page of text, so older ones are replaced with a note.
CONTEXT_PHOTO_COUNT = 3
OMITTED_PHOTO_NOTE = "[The photo in this message is omitted.]"

logger = logging.getLogger(__name__)


def accept_message(
    services: Services, body: schemas.MessageCreate, *, user_id: UUID, conversation_id: UUID
) -> Attempt | AnsweredMessage:
    # The photo is stored first, so that a slow upload holds neither a connection nor a lock.
    image_key = None
    if body.photo:
        image_key = store_photo(
            services.file_storage, body.photo, user_id=user_id, conversation_id=conversation_id
        )
    referenced_key = None
    try:
        with services.database.begin() as session:
            user = lock_user(session, user_id)
            conversation = get_conversation(session, conversation_id, user_id=user_id)
            accepted = attempts.start_attempt(
                session, conversation, body, locked_user=user, image_key=image_key
            )
        referenced_key = accepted.message.image_key
        return accepted
    finally:
        if image_key and image_key != referenced_key:
            services.file_storage.delete_file(image_key)


async def stream_reply_events(
    services: Services, attempt: Attempt | AnsweredMessage
) -> AsyncGenerator[schemas.ReplyEvent]:
    """Yield `accepted`, any number of `delta` events, and then `completed` or `failed`."""
    accepted_event = schemas.MessageAcceptedEvent(message=attempt.message)
    if isinstance(attempt, AnsweredMessage):
        yield accepted_event
        yield schemas.ReplyCompletedEvent(reply=attempt.reply)
        return

    reply_text = ""
    # A client's disconnection cancels or closes this generator, which leaves the outcome as it is.
    outcome = AttemptOutcome.INTERRUPTED
    try:
        yield accepted_event
        async with aclosing(await _open_reply_stream(services, attempt)) as chunks:
            async for chunk in chunks:
                delta = schemas.ReplyDeltaEvent(text=_make_storable(chunk))
                reply_text += delta.text
                yield delta
        outcome = AttemptOutcome.COMPLETED if reply_text.strip() else AttemptOutcome.FAILED
    except (ChatModelError, TimeoutError, ServiceUnavailableError, FileNotFoundError) as error:
        logger.warning("reply to message id=%s failed: %r", attempt.message.id, error)
        outcome = AttemptOutcome.FAILED
    finally:
        with CancelScope(shield=True):
            reply = await run_in_threadpool(_store_outcome, services, attempt, outcome, reply_text)

    yield schemas.ReplyCompletedEvent(reply=reply) if reply else schemas.ReplyFailedEvent()


async def _open_reply_stream(services: Services, attempt: Attempt) -> AsyncGenerator[str]:
    messages = await run_in_threadpool(_build_chat_messages, services.file_storage, attempt)
    chunks = batch_chunks(
        services.chat_model.stream_reply(messages), timeout_seconds=REPLY_TIMEOUT_SECONDS
    )
    if not attempt.step_mode:
        return chunks
    previous_reply = attempt.history[-1].text if attempt.history else None
    return limit_to_one_step(chunks, previous_reply=previous_reply)


def _make_storable(text: str) -> str:
    """Remove U+0000 and lone surrogates, which PostgreSQL rejects."""
    return text.replace("\x00", "").encode(errors="ignore").decode()


def _build_chat_messages(file_storage: FileStorage, attempt: Attempt) -> list[ChatMessage]:
    messages = [*attempt.history, attempt.message]
    image_keys = [message.image_key for message in messages if message.image_key]
    photos = {key: file_storage.read_file(key) for key in image_keys[-CONTEXT_PHOTO_COUNT:]}
    return [
        ChatMessage("system", attempt.system_prompt),
        *(_convert_message(message, photos) for message in messages),
    ]


def _convert_message(message: Message, photos: dict[str, bytes]) -> ChatMessage:
    if message.role == MessageRole.ASSISTANT:
        return ChatMessage("assistant", message.text)
    if message.image_key is None:
        return ChatMessage("user", message.text)
    if message.image_key in photos:
        return ChatMessage("user", message.text, photos[message.image_key])
    return ChatMessage("user", f"{OMITTED_PHOTO_NOTE} {message.text}")


def _store_outcome(
    services: Services, attempt: Attempt, outcome: AttemptOutcome, reply_text: str
) -> Message | None:
    try:
        with services.database.begin() as session:
            return attempts.finish_attempt(session, attempt, outcome, reply_text)
    except ServiceUnavailableError as error:
        # The message can be retried at once, and otherwise expires to `failed`.
        logger.warning("reply to message id=%s was not stored: %r", attempt.message.id, error)
        return None
