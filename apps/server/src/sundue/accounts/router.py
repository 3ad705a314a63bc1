from http import HTTPStatus

from fastapi import APIRouter

from sundue.accounts.schemas import PushTokenUpdate, UserUpdate
from sundue.errors import declare_errors
from sundue.revisions.merge import merge_fields
from sundue.user_scope import UserScopeDep
from sundue.users.schemas import User
from sundue.users.service import get_user, lock_user

router = APIRouter(tags=["account"], responses=declare_errors(401))


@router.get("/me")
def get_profile(scope: UserScopeDep) -> User:
    with scope.begin() as session:
        return User.model_validate(get_user(session, scope.user_id))


@router.patch("/me")
def update_profile(body: UserUpdate, scope: UserScopeDep) -> User:
    with scope.begin_write() as write:
        merge_fields(write.user, body.get_changes(), write.clamp_time(body.updated_at))
        return User.model_validate(write.user)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
def set_push_token(body: PushTokenUpdate, scope: UserScopeDep) -> None:
    with scope.begin() as session:
        lock_user(session, scope.user_id).push_token = body.push_token
