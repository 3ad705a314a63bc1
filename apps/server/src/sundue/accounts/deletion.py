from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from sundue.accounts.models import AccountPurge
from sundue.auth.models import EmailCode, ProviderIdentity
from sundue.auth.service import delete_all_sign_ins
from sundue.clock import get_current_time
from sundue.integrations.file_storage import build_user_prefix
from sundue.services import Services
from sundue.users.models import User
from sundue.users.service import lock_user

# An upload that was in flight at the deletion can store its file after the first purge.
PURGE_REPEAT_PERIOD = timedelta(days=1)


def request_deletion(session: Session, user_id: UUID) -> None:
    """End all access, free the email address and provider identities, and record the purge."""
    now = get_current_time()
    user = lock_user(session, user_id)
    delete_all_sign_ins(session, user_id)
    session.execute(delete(ProviderIdentity).where(ProviderIdentity.user_id == user_id))
    session.execute(delete(EmailCode).where(EmailCode.email == user.email))
    user.email = None
    user.deletion_requested_at = now
    session.add(AccountPurge(user_id=user_id, repeat_until=now + PURGE_REPEAT_PERIOD))


def purge_user_data(services: Services, user_id: UUID) -> None:
    """Delete the rows and files of a deleted account. It is idempotent."""
    started_at = get_current_time()
    with services.database.begin() as session:
        purge = session.get(AccountPurge, user_id)
        if purge is None:
            return
        # Every table with user data cascades from `users`.
        session.execute(delete(User).where(User.id == user_id))

    services.file_storage.delete_prefix(build_user_prefix(user_id))

    if started_at >= purge.repeat_until:
        with services.database.begin() as session:
            session.execute(delete(AccountPurge).where(AccountPurge.user_id == user_id))
