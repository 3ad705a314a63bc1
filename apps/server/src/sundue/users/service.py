from uuid import UUID

from sqlalchemy.orm import Session

from sundue.errors import AccountDeletedError
from sundue.users.models import User


def get_user(session: Session, user_id: UUID) -> User:
    return _require_active_user(session.get(User, user_id), user_id)


def lock_user(session: Session, user_id: UUID) -> User:
    """Serialise this transaction with the user's other writes, without a new revision."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    return _require_active_user(user, user_id)


def _require_active_user(user: User | None, user_id: UUID) -> User:
    if user is None or user.deletion_requested_at is not None:
        raise AccountDeletedError(user_id)
    return user
