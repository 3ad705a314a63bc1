"""The six-digit codes that prove control of an email address."""

import hmac
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sundue.auth.models import EmailCode, EmailCodePurpose
from sundue.auth.schemas import EMAIL_CODE_LENGTH
from sundue.clock import get_current_time
from sundue.errors import ApiError, ErrorCode
from sundue.keyed_hash import compute_keyed_hash
from sundue.services import Services

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


class EmailCodeExpiredError(ApiError):
    def __init__(self) -> None:
        message = f"no code is outstanding: it is used, expired or past {MAX_ATTEMPT_COUNT=}"
        super().__init__(HTTPStatus.BAD_REQUEST, ErrorCode.EMAIL_CODE_EXPIRED, message)


def create_email_code(session: Session, *, email: str, purpose: EmailCodePurpose) -> UUID:
    """Replace the outstanding code for `email` and `purpose`, and return the new one's id."""
    code_id = uuid4()
    values = {
        "id": code_id,
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=values)
    )
    return code_id


def derive_digits(code_id: UUID, token_secret: str) -> str:
    """The API and the worker each derive the digits, so no table or broker message holds them."""
    digest = compute_keyed_hash(token_secret, context="email_code", value=str(code_id))
    return str(int.from_bytes(digest) % 10**EMAIL_CODE_LENGTH).zfill(EMAIL_CODE_LENGTH)


def verify_email_code(
    services: Services, *, email: str, purpose: EmailCodePurpose, digits: str
) -> UUID:
    """Count one attempt and return the code's id. The count commits even if `digits` are wrong."""
    with services.database.begin() as session:
        code_id = session.scalar(
            update(EmailCode)
            .where(
                EmailCode.email == email,
                EmailCode.purpose == purpose,
                EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
                EmailCode.expires_at > get_current_time(),
            )
            .values(attempt_count=EmailCode.attempt_count + 1)
            .returning(EmailCode.id)
        )
    if code_id is None:
        raise EmailCodeExpiredError
    if not hmac.compare_digest(digits, derive_digits(code_id, services.token_secret)):
        raise ApiError(HTTPStatus.BAD_REQUEST, ErrorCode.INVALID_EMAIL_CODE, "code is incorrect")
    return code_id


def consume_email_code(session: Session, code_id: UUID) -> None:
    """Delete a verified code. Of several concurrent requests, only one succeeds."""
    statement = delete(EmailCode).where(EmailCode.id == code_id).returning(EmailCode.id)
    if session.scalar(statement) is None:
        raise EmailCodeExpiredError
