from collections.abc import Sequence
from http import HTTPStatus
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends

from sundue.courses import schemas as course_schemas
from sundue.courses.models import Course
from sundue.errors import declare_errors
from sundue.imports import saving, schemas, service
from sundue.imports.files import delete_files, store_files
from sundue.imports.job_state import fail_expired_jobs
from sundue.imports.limits import MAX_UPLOAD_BODY_BYTES
from sundue.imports.models import ImportStatus, SyllabusImport
from sundue.imports.rate_limit import enforce_job_rate_limit
from sundue.imports.tasks import enqueue_extraction
from sundue.imports.upload import UPLOAD_OPENAPI_EXTRA, Upload, read_upload
from sundue.path_parameters import RowId
from sundue.services import ServicesDep
from sundue.user_scope import UserScopeDep

router = APIRouter(prefix="/imports", tags=["imports"], responses=declare_errors(401))


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    response_model=schemas.SyllabusImport,
    responses=declare_errors(404, 409, 415, 429),
    dependencies=[Depends(enforce_job_rate_limit)],
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra=UPLOAD_OPENAPI_EXTRA,
)
def create_import(
    scope: UserScopeDep, services: ServicesDep, upload: Annotated[Upload, Depends(read_upload)]
) -> SyllabusImport:
    user_id, import_id = scope.user_id, uuid4()
    with scope.begin() as session:
        service.validate_new_import(session, user_id=user_id, course_id=upload.course_id)
    keys = store_files(services, user_id=user_id, import_id=import_id, contents=upload.contents)
    with scope.begin() as session:
        syllabus_import = service.create_import(
            session, user_id=user_id, import_id=import_id, upload=upload, file_keys=keys
        )
    enqueue_extraction(services.task_queue, import_id)
    return syllabus_import


@router.get("", response_model=list[schemas.SyllabusImportSummary])
def list_imports(scope: UserScopeDep) -> Sequence[SyllabusImport]:
    """List the imports that are neither saved nor discarded, newest first."""
    with scope.begin() as session:
        # The sweep runs on a worker, so it cannot expire a job while every worker is down.
        fail_expired_jobs(session, user_id=scope.user_id)
        return service.list_imports(session, user_id=scope.user_id)


@router.get("/{id}", response_model=schemas.SyllabusImport, responses=declare_errors(404))
def get_import(scope: UserScopeDep, import_id: RowId) -> SyllabusImport:
    with scope.begin() as session:
        fail_expired_jobs(session, user_id=scope.user_id)
        return service.get_import(session, user_id=scope.user_id, import_id=import_id)


@router.post(
    "/{id}/retry",
    response_model=schemas.SyllabusImport,
    responses=declare_errors(404, 429),
    dependencies=[Depends(enforce_job_rate_limit)],
)
def retry_import(scope: UserScopeDep, services: ServicesDep, import_id: RowId) -> SyllabusImport:
    with scope.begin() as session:
        syllabus_import = service.requeue_import(
            session, user_id=scope.user_id, import_id=import_id
        )
    if syllabus_import.status is ImportStatus.QUEUED:
        enqueue_extraction(services.task_queue, import_id)
    return syllabus_import


@router.post(
    "/{id}/save", response_model=course_schemas.Course, responses=declare_errors(404, 409, 410)
)
def save_import(
    scope: UserScopeDep, services: ServicesDep, import_id: RowId, body: schemas.ImportSave
) -> Course:
    with scope.begin_write() as write:
        course = saving.save_import(write, import_id, body)
    delete_files(services, user_id=scope.user_id, import_id=import_id)
    return course


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404))
def discard_import(scope: UserScopeDep, services: ServicesDep, import_id: RowId) -> None:
    with scope.begin() as session:
        service.delete_import(session, user_id=scope.user_id, import_id=import_id)
    delete_files(services, user_id=scope.user_id, import_id=import_id)
