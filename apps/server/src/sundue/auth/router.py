from http import HTTPStatus

from fastapi import APIRouter

from sundue.auth import service
from sundue.auth.dependencies import SignInDep
from sundue.auth.schemas import SignInRequest, SignInResponse
from sundue.errors import declare_errors
from sundue.services import ServicesDep
from sundue.users.schemas import User
from sundue.users.service import lock_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-in", responses=declare_errors(401))
def sign_in(body: SignInRequest, services: ServicesDep) -> SignInResponse:
    user = service.verify_credentials(services.database, email=body.email, password=body.password)
    with services.database.begin() as session:
        lock_user(session, user.id)
        token = service.create_sign_in(session, user_id=user.id, token_secret=services.token_secret)
    return SignInResponse(token=token, user=User.model_validate(user))


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(401))
def sign_out(claims: SignInDep, services: ServicesDep) -> None:
    with services.database.begin() as session:
        service.delete_sign_in(session, claims)
