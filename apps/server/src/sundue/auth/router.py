from http import HTTPStatus

from fastapi import APIRouter

from sundue.auth import email_service, throttling
from sundue.auth.dependencies import IpAddressDep, SignInDep
from sundue.auth.email_codes import create_email_code
from sundue.auth.schemas import (
    EmailCodeRequest,
    PasswordResetRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
)
from sundue.auth.service import delete_sign_in
from sundue.auth.tasks import send_email_code
from sundue.errors import declare_errors
from sundue.services import ServicesDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-in", responses=declare_errors(401, 429))
def sign_in(body: SignInRequest, ip_address: IpAddressDep, services: ServicesDep) -> SignInResponse:
    throttling.count_password_attempt(services, email=body.email, ip_address=ip_address)
    response = email_service.sign_in_with_password(services, body)
    throttling.reset_password_attempts(services, email=body.email, ip_address=ip_address)
    return response


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(401))
def sign_out(claims: SignInDep, services: ServicesDep) -> None:
    with services.database.begin() as session:
        delete_sign_in(session, claims)


@router.post("/email-codes", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(429))
def request_email_code(
    body: EmailCodeRequest, ip_address: IpAddressDep, services: ServicesDep
) -> None:
    """Emails a code, whether or not the address has an account."""
    throttling.count_code_request(services, email=body.email, ip_address=ip_address)
    with services.database.begin() as session:
        code_id = create_email_code(session, email=body.email, purpose=body.purpose)
    services.task_queue.enqueue(send_email_code, str(code_id))


@router.post("/sign-up", status_code=HTTPStatus.CREATED, responses=declare_errors(409))
def sign_up(body: SignUpRequest, services: ServicesDep) -> SignInResponse:
    return email_service.create_account(services, body)


@router.post("/reset-password", responses=declare_errors(404))
def reset_password(
    body: PasswordResetRequest, ip_address: IpAddressDep, services: ServicesDep
) -> SignInResponse:
    response = email_service.reset_password(services, body)
    throttling.reset_password_attempts(services, email=body.email, ip_address=ip_address)
    return response
