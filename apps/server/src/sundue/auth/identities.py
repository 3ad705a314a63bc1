"""Maps a provider identity to an account."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sundue.auth.models import ProviderIdentity
from sundue.integrations.identity_provider import Identity
from sundue.users.models import User
from sundue.users.schemas import MAX_DISPLAY_NAME_LENGTH

DEFAULT_DISPLAY_NAME = "Student"


def resolve_user_id(session: Session, identity: Identity, *, time_zone: str) -> UUID:
    """Return the account of `identity`. A new identity joins or creates one."""
    _lock_identity(session, identity)
    link = session.get(ProviderIdentity, (identity.issuer, identity.subject))
    if link is None:
        user_id = _join_or_create_user(session, identity, time_zone)
        link = ProviderIdentity(issuer=identity.issuer, subject=identity.subject, user_id=user_id)
        session.add(link)
    return link.user_id


def _lock_identity(session: Session, identity: Identity) -> None:
    """Serialise concurrent first sign-ins, which have no row to lock yet."""
    lock_key = func.hashtextextended(f"{identity.issuer} {identity.subject}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def _join_or_create_user(session: Session, identity: Identity, time_zone: str) -> UUID:
    email = identity.verified_email.strip().lower() if identity.verified_email else None
    display_name = (identity.name or "").strip()[:MAX_DISPLAY_NAME_LENGTH] or DEFAULT_DISPLAY_NAME
    # The no-op update makes RETURNING yield the existing account. A NULL email never conflicts.
    return session.execute(
        insert(User)
        .values(email=email, display_name=display_name, time_zone=time_zone)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    ).scalar_one()
