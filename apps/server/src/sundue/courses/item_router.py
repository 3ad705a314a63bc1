from http import HTTPStatus

from fastapi import APIRouter

from sundue.courses import item_service, schemas
from sundue.courses.models import ClassSession, CourseModule, Resource
from sundue.errors import declare_errors
from sundue.path_parameters import RowId
from sundue.revisions.queries import list_rows
from sundue.revisions.service import delete_row
from sundue.user_scope import UserScopeDep

router = APIRouter(tags=["courses"], responses=declare_errors(401))


@router.get("/sessions")
def list_class_sessions(scope: UserScopeDep) -> list[schemas.ClassSession]:
    with scope.begin() as session:
        return list_rows(session, ClassSession, schemas.ClassSession, user_id=scope.user_id)


@router.post("/sessions", status_code=HTTPStatus.CREATED, responses=declare_errors(404, 410))
def create_class_session(
    body: schemas.ClassSessionCreate, scope: UserScopeDep
) -> schemas.ClassSession:
    with scope.begin_write() as write:
        return schemas.ClassSession.model_validate(
            item_service.create_course_item(write, ClassSession, body)
        )


@router.patch("/sessions/{id}", responses=declare_errors(404, 410))
def update_class_session(
    row_id: RowId, body: schemas.ClassSessionUpdate, scope: UserScopeDep
) -> schemas.ClassSession:
    with scope.begin_write() as write:
        return schemas.ClassSession.model_validate(
            item_service.update_class_session(write, row_id, body)
        )


@router.delete("/sessions/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404))
def delete_class_session(row_id: RowId, scope: UserScopeDep) -> None:
    with scope.begin_write() as write:
        delete_row(write, ClassSession, row_id)


@router.get("/modules")
def list_course_modules(scope: UserScopeDep) -> list[schemas.CourseModule]:
    with scope.begin() as session:
        return list_rows(session, CourseModule, schemas.CourseModule, user_id=scope.user_id)


@router.post("/modules", status_code=HTTPStatus.CREATED, responses=declare_errors(404, 410))
def create_course_module(
    body: schemas.CourseModuleCreate, scope: UserScopeDep
) -> schemas.CourseModule:
    with scope.begin_write() as write:
        return schemas.CourseModule.model_validate(
            item_service.create_course_item(write, CourseModule, body)
        )


@router.patch("/modules/{id}", responses=declare_errors(404, 410))
def update_course_module(
    row_id: RowId, body: schemas.CourseModuleUpdate, scope: UserScopeDep
) -> schemas.CourseModule:
    with scope.begin_write() as write:
        return schemas.CourseModule.model_validate(
            item_service.update_course_module(write, row_id, body)
        )


@router.delete("/modules/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404))
def delete_course_module(row_id: RowId, scope: UserScopeDep) -> None:
    with scope.begin_write() as write:
        item_service.delete_course_module(write, row_id)


@router.get("/resources")
def list_resources(scope: UserScopeDep) -> list[schemas.Resource]:
    with scope.begin() as session:
        return list_rows(session, Resource, schemas.Resource, user_id=scope.user_id)


@router.post("/resources", status_code=HTTPStatus.CREATED, responses=declare_errors(404, 410))
def create_resource(body: schemas.ResourceCreate, scope: UserScopeDep) -> schemas.Resource:
    with scope.begin_write() as write:
        return schemas.Resource.model_validate(
            item_service.create_course_item(write, Resource, body)
        )


@router.patch("/resources/{id}", responses=declare_errors(404, 410))
def update_resource(
    row_id: RowId, body: schemas.ResourceUpdate, scope: UserScopeDep
) -> schemas.Resource:
    with scope.begin_write() as write:
        return schemas.Resource.model_validate(item_service.update_resource(write, row_id, body))


@router.delete("/resources/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404))
def delete_resource(row_id: RowId, scope: UserScopeDep) -> None:
    with scope.begin_write() as write:
        delete_row(write, Resource, row_id)
