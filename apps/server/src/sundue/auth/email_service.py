"""Sign-in, sign-up and password reset with an email address."""

from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert

from sundue.auth.email_codes import consume_email_code, verify_email_code
from sundue.auth.models import EmailCodePurpose
from sundue.auth.passwords import hash_password, verify_password
from sundue.auth.schemas import PasswordResetRequest, SignInRequest, SignInResponse, SignUpRequest
from sundue.auth.service import delete_all_sign_ins, select_user_by_email, sign_in_user
from sundue.errors import ApiError, ErrorCode, UnauthorizedError
from sundue.services import Services
from sundue.users.models import User


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


def sign_in_with_password(services: Services, request: SignInRequest) -> SignInResponse:
    with services.database.begin() as session:
        user = session.scalar(select_user_by_email(request.email))
    password_hash = user.password_hash if user else None
    # Hashing is slow by design, so it runs without a database connection.
    if not verify_password(request.password, password_hash):
        raise InvalidCredentialsError

    with services.database.begin() as session:
        user = session.scalar(select_user_by_email(request.email).with_for_update())
        # A password reset or a deletion may have committed during the hashing.
        if user is None or user.password_hash != password_hash:
            raise InvalidCredentialsError
        return sign_in_user(session, user, token_secret=services.token_secret)


def create_account(services: Services, request: SignUpRequest) -> SignInResponse:
    """Only a correct code, which the address's owner alone has, reveals an existing account."""
    code_id = verify_email_code(
        services, email=request.email, purpose=EmailCodePurpose.SIGN_UP, digits=request.code
    )
    insert_user = insert(User).values(
        email=request.email,
        password_hash=hash_password(request.password),
        display_name=request.display_name,
        time_zone=request.time_zone,
    )
    with services.database.begin() as session:
        user = session.scalar(insert_user.on_conflict_do_nothing().returning(User))
        if user is None:
            raise ApiError(HTTPStatus.CONFLICT, ErrorCode.EMAIL_TAKEN, "email has an account")
        consume_email_code(session, code_id)
        return sign_in_user(session, user, token_secret=services.token_secret)


def reset_password(services: Services, request: PasswordResetRequest) -> SignInResponse:
    """Set the password, and replace all of the account's sign-ins with a new one."""
    code_id = verify_email_code(
        services, email=request.email, purpose=EmailCodePurpose.PASSWORD_RESET, digits=request.code
    )
    password_hash = hash_password(request.password)
    with services.database.begin() as session:
        user = session.scalar(select_user_by_email(request.email).with_for_update())
        if user is None:
            raise ApiError(
                HTTPStatus.NOT_FOUND, ErrorCode.ACCOUNT_NOT_FOUND, "email has no account"
            )
        consume_email_code(session, code_id)
        user.password_hash = password_hash
        delete_all_sign_ins(session, user.id)
        return sign_in_user(session, user, token_secret=services.token_secret)
