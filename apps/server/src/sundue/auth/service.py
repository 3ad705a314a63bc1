from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from sundue.auth.models import SignIn
from sundue.auth.schemas import SignInResponse
from sundue.auth.tokens import TokenClaims, decode_token, encode_token
from sundue.clock import get_current_time
from sundue.errors import AccountDeletedError, ErrorCode, UnauthorizedError
from sundue.revisions.notifications import SignInsRevoked, publish_notification
from sundue.services import Services
from sundue.users.models import User

SIGN_IN_IDLE_TIMEOUT = timedelta(days=90)
# Recording every use would turn each read into a write.
LAST_USE_RESOLUTION = timedelta(hours=1)

# Every request runs this statement, so it is built once.
SELECT_LAST_USE = (
    select(User.id, SignIn.last_used_at)
    .outerjoin(SignIn, and_(SignIn.id == bindparam("sign_in_id"), SignIn.user_id == User.id))
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
)


def select_user_by_email(email: str) -> Select[User]:
    return select(User).where(User.email == email, User.deletion_requested_at.is_(None))


def sign_in_user(session: Session, user: User, *, token_secret: str) -> SignInResponse:
    token = create_sign_in(session, user_id=user.id, token_secret=token_secret)
    return SignInResponse.model_validate({"token": token, "user": user})


def create_sign_in(session: Session, *, user_id: UUID, token_secret: str) -> str:
    """Store a sign-in record and return its bearer token."""
    sign_in = SignIn(user_id=user_id)
    session.add(sign_in)
    session.flush()
    return encode_token(TokenClaims(user_id=user_id, sign_in_id=sign_in.id), token_secret)


def delete_sign_in(session: Session, claims: TokenClaims) -> None:
    session.execute(delete(SignIn).where(SignIn.id == claims.sign_in_id))
    publish_notification(session, claims.user_id, SignInsRevoked())


def delete_all_sign_ins(session: Session, user_id: UUID) -> None:
    session.execute(delete(SignIn).where(SignIn.user_id == user_id))
    publish_notification(session, user_id, SignInsRevoked())


def authenticate_token(services: Services, token: str) -> TokenClaims:
    """Check `token` against its sign-in record. Raises UnauthorizedError."""
    claims = decode_token(token, services.token_secret)
    now = get_current_time()
    with services.database.begin_autocommit() as session:
        record = session.execute(
            SELECT_LAST_USE, {"user_id": claims.user_id, "sign_in_id": claims.sign_in_id}
        ).one_or_none()
        if record is None:
            raise AccountDeletedError(claims.user_id)
        if record.last_used_at is None or now - record.last_used_at > SIGN_IN_IDLE_TIMEOUT:
            raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the sign-in is revoked or expired")
        if now - record.last_used_at > LAST_USE_RESOLUTION:
            session.execute(update(SignIn).filter_by(id=claims.sign_in_id).values(last_used_at=now))
    return claims
