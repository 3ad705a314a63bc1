from http import HTTPStatus

from fastapi import APIRouter

from sundue.courses import schemas, service
from sundue.courses.models import Course
from sundue.errors import declare_errors
from sundue.path_parameters import RowId
from sundue.revisions.queries import list_rows
from sundue.user_scope import UserScopeDep

router = APIRouter(tags=["courses"], responses=declare_errors(401))


@router.get("/courses")
def list_courses(scope: UserScopeDep) -> list[schemas.Course]:
    with scope.begin() as session:
        return list_rows(session, Course, schemas.Course, user_id=scope.user_id)


@router.post("/courses", status_code=HTTPStatus.CREATED, responses=declare_errors(404, 409, 410))
def create_course(body: schemas.CourseCreate, scope: UserScopeDep) -> schemas.Course:
    with scope.begin_write() as write:
        return schemas.Course.model_validate(service.create_course(write, body))


@router.patch("/courses/{id}", responses=declare_errors(404, 409, 410))
def update_course(row_id: RowId, body: schemas.CourseUpdate, scope: UserScopeDep) -> schemas.Course:
    with scope.begin_write() as write:
        return schemas.Course.model_validate(service.update_course(write, row_id, body))


@router.delete("/courses/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404))
def delete_course(row_id: RowId, scope: UserScopeDep) -> None:
    with scope.begin_write() as write:
        service.delete_course(write, row_id)
