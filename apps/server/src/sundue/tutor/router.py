from collections.abc import AsyncIterable
from contextlib import aclosing
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from fastapi.sse import EventSourceResponse

from sundue.auth.dependencies import SignInDep
from sundue.errors import NotFoundError, declare_errors
from sundue.field_types import Instant
from sundue.path_parameters import RowId
from sundue.services import ServicesDep
from sundue.tutor import replies, schemas, service
from sundue.tutor.attempts import AnsweredMessage, Attempt
from sundue.tutor.photos import build_photo_prefix
from sundue.user_scope import UserScopeDep

# Fits a photo of 10 MB in base64.
MAX_MESSAGE_BODY_BYTES = 14 * 1024 * 1024
MAX_POSITION = 2**31 - 1

router = APIRouter(tags=["tutor"], responses=declare_errors(401))


@router.get("/conversations")
def list_conversations(
    scope: UserScopeDep, cursor: Instant | None = None
) -> schemas.ConversationPage:
    with scope.begin() as session:
        return service.list_conversations(session, user_id=scope.user_id, cursor=cursor)


@router.post("/conversations", status_code=HTTPStatus.CREATED, responses=declare_errors(404))
def create_conversation(
    body: schemas.ConversationCreate, scope: UserScopeDep
) -> schemas.Conversation:
    with scope.begin() as session:
        conversation = service.create_conversation(session, body, user_id=scope.user_id)
        return schemas.Conversation.model_validate(conversation)


@router.get("/conversations/{id}", responses=declare_errors(404))
def get_conversation(row_id: RowId, scope: UserScopeDep) -> schemas.Conversation:
    with scope.begin() as session:
        conversation = service.get_conversation(session, row_id, user_id=scope.user_id)
        return schemas.Conversation.model_validate(conversation)


@router.patch("/conversations/{id}", responses=declare_errors(404))
def update_conversation(
    row_id: RowId, body: schemas.ConversationUpdate, scope: UserScopeDep
) -> schemas.Conversation:
    with scope.begin() as session:
        conversation = service.update_conversation(session, row_id, body, user_id=scope.user_id)
        return schemas.Conversation.model_validate(conversation)


@router.delete(
    "/conversations/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404)
)
def delete_conversation(row_id: RowId, scope: UserScopeDep, services: ServicesDep) -> None:
    # The files go first: after a failure the conversation is still there to be deleted again.
    photo_prefix = build_photo_prefix(user_id=scope.user_id, conversation_id=row_id)
    services.file_storage.delete_prefix(photo_prefix)
    with scope.begin() as session:
        service.delete_conversation(session, row_id, user_id=scope.user_id)


@router.get("/conversations/{id}/messages", responses=declare_errors(404))
def list_messages(
    row_id: RowId,
    scope: UserScopeDep,
    cursor: Annotated[int | None, Query(ge=0, le=MAX_POSITION)] = None,
) -> schemas.MessagePage:
    with scope.begin() as session:
        conversation = service.get_conversation(session, row_id, user_id=scope.user_id)
        return service.list_messages(session, conversation, cursor=cursor)


def accept_message(
    row_id: RowId, body: schemas.MessageCreate, sign_in: SignInDep, services: ServicesDep
) -> Attempt | AnsweredMessage:
    """A dependency, because a 404 or 429 must be raised before the stream sends its 200."""
    return replies.accept_message(services, body, user_id=sign_in.user_id, conversation_id=row_id)


@router.post(
    "/conversations/{id}/messages",
    response_class=EventSourceResponse,
    responses=declare_errors(404, 429),
    max_body_size=MAX_MESSAGE_BODY_BYTES,
)
async def send_message(
    attempt: Annotated[Attempt | AnsweredMessage, Depends(accept_message)], services: ServicesDep
) -> AsyncIterable[schemas.ReplyEvent]:
    async with aclosing(replies.stream_reply_events(services, attempt)) as events:
        async for event in events:
            yield event


@router.get(
    "/messages/{id}/photo",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}, **declare_errors(404)},
)
def get_message_photo(row_id: RowId, scope: UserScopeDep, services: ServicesDep) -> Response:
    with scope.begin() as session:
        image_key = service.get_image_key(session, row_id, user_id=scope.user_id)
    try:
        content = services.file_storage.read_file(image_key)
    except FileNotFoundError as error:
        raise NotFoundError("photo of Message", row_id) from error
    return Response(content, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
