from uuid import UUID

from sundue.courses.models import Course
from sundue.events.models import CalendarEvent
from sundue.events.schemas import CalendarEventCreate, CalendarEventFields, CalendarEventUpdate
from sundue.revisions.service import (
    apply_update,
    find_row,
    get_row,
    get_row_unless_deleted,
    insert_row,
    validate_merged_row,
)
from sundue.revisions.transaction import WriteTransaction


def create_event(write: WriteTransaction, body: CalendarEventCreate) -> CalendarEvent:
    if stored_event := find_row(write, CalendarEvent, body.id):
        return stored_event
    event = CalendarEvent(**body.dump_fields())
    _resolve_course_link(write, event)
    return insert_row(write, event)


def update_event(
    write: WriteTransaction, event_id: UUID, body: CalendarEventUpdate
) -> CalendarEvent:
    event = get_row(write, CalendarEvent, event_id)
    if "course_id" in apply_update(write, event, body):
        _resolve_course_link(write, event)
    validate_merged_row(event, CalendarEventFields)
    return event


def _resolve_course_link(write: WriteTransaction, event: CalendarEvent) -> None:
    """Clear `event.course_id` if another device has deleted that course."""
    with write.session.no_autoflush:
        if event.course_id and not get_row_unless_deleted(write, Course, event.course_id):
            event.course_id = None
