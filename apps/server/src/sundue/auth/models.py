from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sundue.clock import get_current_time
from sundue.database import Base


class SignIn(Base):
    """The record behind one bearer token. Deleting it revokes the token."""

    __tablename__ = "sign_ins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class EmailCodePurpose(StrEnum):
    SIGN_UP = "sign_up"
    PASSWORD_RESET = "password_reset"


class EmailCode(Base):
    """An outstanding emailed code. Its digits are derived from `id` and are never stored."""

    __tablename__ = "email_codes"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    purpose: Mapped[EmailCodePurpose]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class ProviderIdentity(Base):
    """Links a person at an OpenID Connect issuer to an account."""

    __tablename__ = "provider_identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class ProviderAuthorization(Base):
    """A provider sign-in that waits for the provider's callback."""

    __tablename__ = "provider_authorizations"

    state: Mapped[str] = mapped_column(primary_key=True)
    provider_id: Mapped[str]
    nonce: Mapped[str]
    code_verifier: Mapped[str]
    app_code_challenge: Mapped[str]
    app_redirect_uri: Mapped[str]
    time_zone: Mapped[str]
    expires_at: Mapped[datetime]


class ProviderGrant(Base):
    """A provider sign-in that waits for the app to exchange its single-use code for a token."""

    __tablename__ = "provider_grants"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    app_code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
