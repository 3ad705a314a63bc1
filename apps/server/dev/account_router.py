"""Creates a separate account for each end-to-end test."""

from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter

from dev.logins import DEV_PASSWORD
from dev.seed.accounts import DEFAULT_TIME_ZONE, AccountContent, create_account
from sundue.auth.service import create_sign_in
from sundue.field_types import Instant, TimeZoneName
from sundue.schemas import ApiModel
from sundue.services import ServicesDep
from sundue.users.schemas import User

router = APIRouter(prefix="/dev", include_in_schema=False)


class DevAccountRequest(ApiModel):
    content: AccountContent = AccountContent.EMPTY
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE
    seeded_at: Instant | None = None
    """The time to which the content's dates are relative. Defaults to the current time."""


class DevAccount(ApiModel):
    email: str
    password: str
    token: str
    user: User


@router.post("/accounts", status_code=HTTPStatus.CREATED)
def create_dev_account(services: ServicesDep, body: DevAccountRequest | None = None) -> DevAccount:
    body = body or DevAccountRequest()
    email = f"sam-{uuid4().hex[:8]}@example.com"
    with services.database.begin() as session:
        user = create_account(
            session,
            email=email,
            content=body.content,
            time_zone=body.time_zone,
            seeded_at=body.seeded_at,
        )
        token = create_sign_in(session, user_id=user.id, token_secret=services.token_secret)
    return DevAccount(
        email=email, password=DEV_PASSWORD, token=token, user=User.model_validate(user)
    )
