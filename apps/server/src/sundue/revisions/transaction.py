from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from sundue.clock import get_current_time
from sundue.database import Database
from sundue.errors import AccountDeletedError
from sundue.revisions.notifications import RevisionCommittedFrame, publish_notification
from sundue.users.models import User

INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
    .values(revision=User.revision + 1)
    .returning(User)
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class WriteTransaction:
    session: Session
    user: User
    now: datetime

    @property
    def revision(self) -> int:
        return self.user.revision

    def clamp_time(self, device_time: datetime) -> datetime:
        """Limit `device_time` to the server's, so that a fast clock cannot win later edits."""
        return min(device_time, self.now)


@contextmanager
def begin_write(database: Database, user_id: UUID) -> Iterator[WriteTransaction]:
    """Open a transaction that changes the user's synced rows.

    Incrementing the revision locks the user's row until the commit. One user's writes therefore
    commit in revision order, and a pull cannot skip one.
    """
    with database.begin() as session:
        user = session.scalar(INCREMENT_REVISION, {"user_id": user_id})
        if user is None:
            raise AccountDeletedError(user_id)
        yield WriteTransaction(session, user, get_current_time())
        publish_notification(session, user_id, RevisionCommittedFrame(revision=user.revision))
