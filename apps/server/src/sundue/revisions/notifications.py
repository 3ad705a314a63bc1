"""Messages that reach every API process through PostgreSQL's NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sundue.schemas import ApiModel

NOTIFICATION_CHANNEL = "sundue_notifications"


class ReadyFrame(ApiModel):
    """The socket is subscribed. Earlier changes may have been missed, so the client pulls."""

    type: Literal["ready"] = "ready"


class RevisionCommittedFrame(ApiModel):
    """A write was committed. A client whose cursor is below `revision` pulls."""

    type: Literal["revision_committed"] = "revision_committed"
    revision: int


class ImportChangedFrame(ApiModel):
    """The status or the progress of a syllabus import changed."""

    type: Literal["import_changed"] = "import_changed"
    import_id: UUID


class SignInsRevoked(ApiModel):
    """Makes each of the user's sockets check its token again. Clients never receive it."""

    type: Literal["sign_ins_revoked"] = "sign_ins_revoked"


Message = ReadyFrame | RevisionCommittedFrame | ImportChangedFrame | SignInsRevoked


class Notification(ApiModel):
    user_id: UUID
    message: Message = Field(discriminator="type")


def publish_notification(session: Session, user_id: UUID, message: Message) -> None:
    """Deliver `message` to the user's sockets if and when the transaction commits."""
    payload = Notification(user_id=user_id, message=message).model_dump_json()
    session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, payload)))
