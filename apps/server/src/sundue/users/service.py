from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sundue.errors import AccountDeletedError
from sundue.users.models import User

# `Session.get` would build this statement again for every pull.
SELECT_USER = select(User).where(User.id == bindparam("user_id"))


def get_user(session: Session, user_id: UUID) -> User:
    return _require_active_user(session.scalar(SELECT_USER, {"user_id": user_id}), user_id)


def lock_user(session: Session, user_id: UUID) -> User:
    """Serialise this transaction with the user's other writes, without a new revision."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    return _require_active_user(user, user_id)


def _require_active_user(user: User | None, user_id: UUID) -> User:
    if user is None or user.deletion_requested_at is not None:
        raise AccountDeletedError(user_id)
    return user
