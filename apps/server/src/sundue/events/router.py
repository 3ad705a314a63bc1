from http import HTTPStatus

from fastapi import APIRouter

from sundue.errors import declare_errors
from sundue.events import schemas, service
from sundue.events.models import CalendarEvent
from sundue.path_parameters import RowId
from sundue.revisions.queries import list_rows
from sundue.revisions.service import delete_row
from sundue.user_scope import UserScopeDep

router = APIRouter(tags=["events"], responses=declare_errors(401))


@router.get("/events")
def list_calendar_events(scope: UserScopeDep) -> list[schemas.CalendarEvent]:
    with scope.begin() as session:
        return list_rows(session, CalendarEvent, schemas.CalendarEvent, user_id=scope.user_id)


@router.post("/events", status_code=HTTPStatus.CREATED, responses=declare_errors(404, 410))
def create_calendar_event(
    body: schemas.CalendarEventCreate, scope: UserScopeDep
) -> schemas.CalendarEvent:
    with scope.begin_write() as write:
        return schemas.CalendarEvent.model_validate(service.create_event(write, body))


@router.patch("/events/{id}", responses=declare_errors(404, 410))
def update_calendar_event(
    row_id: RowId, body: schemas.CalendarEventUpdate, scope: UserScopeDep
) -> schemas.CalendarEvent:
    with scope.begin_write() as write:
        return schemas.CalendarEvent.model_validate(service.update_event(write, row_id, body))


@router.delete("/events/{id}", status_code=HTTPStatus.NO_CONTENT, responses=declare_errors(404))
def delete_calendar_event(row_id: RowId, scope: UserScopeDep) -> None:
    with scope.begin_write() as write:
        delete_row(write, CalendarEvent, row_id)
