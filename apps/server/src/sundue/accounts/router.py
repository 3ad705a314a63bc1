from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter

from sundue.accounts.deletion import request_deletion
from sundue.accounts.schemas import PushTokenUpdate, UserUpdate
from sundue.accounts.tasks import purge_account
from sundue.errors import declare_errors
from sundue.revisions.merge import merge_fields
from sundue.services import ServicesDep
from sundue.task_queue import TaskQueueUnavailableError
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


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(scope: UserScopeDep, services: ServicesDep) -> None:
    """Revokes every token at once. A worker then purges the rows and files."""
    with scope.begin() as session:
        request_deletion(session, scope.user_id)
    # The deletion is committed, and `repeat_purges` enqueues the purge when the broker is back.
    with suppress(TaskQueueUnavailableError):
        services.task_queue.enqueue(purge_account, str(scope.user_id))
