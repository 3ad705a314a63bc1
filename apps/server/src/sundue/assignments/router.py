from http import HTTPStatus

from fastapi import APIRouter

from sundue.assignments import schemas, service
from sundue.assignments.models import Assignment
from sundue.courses.item_service import create_course_item
from sundue.errors import declare_errors
from sundue.path_parameters import RowId
from sundue.revisions.queries import list_rows
from sundue.revisions.service import delete_row
from sundue.user_scope import UserScopeDep

router = APIRouter(tags=["assignments"], responses=declare_errors(401))


@router.get("/assignments")
def list_assignments(scope: UserScopeDep) -> list[schemas.Assignment]:
    with scope.begin() as session:
        return list_rows(session, Assignment, schemas.Assignment, user_id=scope.user_id)


@router.post("/assignments", status_code=HTTPStatus.CREATED, responses=declare_errors(404, 410))
def create_assignment(body: schemas.AssignmentCreate, scope: UserScopeDep) -> schemas.Assignment:
    with scope.begin_write() as write:
        return schemas.Assignment.model_validate(create_course_item(write, Assignment, body))


@router.patch("/assignments/{id}", responses=declare_errors(404, 410))
def update_assignment(
    row_id: RowId, body: schemas.AssignmentUpdate, scope: UserScopeDep
) -> schemas.Assignment:
    with scope.begin_write() as write:
        return schemas.Assignment.model_validate(service.update_assignment(write, row_id, body))


@router.delete(
    "/assignments/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404)
)
def delete_assignment(row_id: RowId, scope: UserScopeDep) -> None:
    with scope.begin_write() as write:
        delete_row(write, Assignment, row_id)


@router.post("/assignments/{id}/complete", responses=declare_errors(404, 410))
def complete_assignment(
    row_id: RowId, body: schemas.AssignmentCompletion, scope: UserScopeDep
) -> schemas.Assignment:
    with scope.begin_write() as write:
        return schemas.Assignment.model_validate(
            service.complete_assignment(
                write, row_id, body.updated_at, completed_at=body.completed_at
            )
        )


@router.post("/assignments/{id}/reopen", responses=declare_errors(404, 410))
def reopen_assignment(
    row_id: RowId, body: schemas.StatusChange, scope: UserScopeDep
) -> schemas.Assignment:
    with scope.begin_write() as write:
        return schemas.Assignment.model_validate(
            service.reopen_assignment(write, row_id, body.updated_at)
        )
