"""The days and times at which the class meets."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, time

from sundue.extraction.assignments.due_times import ClassStart
from sundue.extraction.dates.arithmetic import list_days
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.schedule.segment import Segment, group_dates_by_list
from sundue.extraction.schemas import ExtractedClassSession
from sundue.kinds import ClassSessionKind

MIN_SCHEDULE_ENTRY_COUNT = 8


def resolve_class_start(
    class_start: ClassStart, day: date, sessions: Sequence[ExtractedClassSession]
) -> time | None:
    for session in _list_classes(sessions):
        is_stated_kind = session.kind is ClassSessionKind.LAB or not class_start.is_lab
        if is_stated_kind and day.isoweekday() in session.weekdays:
            return (datetime.combine(day, session.start_time) - class_start.lead_time).time()
    return None


def list_class_weekdays(sessions: Sequence[ExtractedClassSession]) -> set[int]:
    classes = _list_classes(sessions)
    return {
        day for session in classes if session.kind is classes[0].kind for day in session.weekdays
    }


def list_class_dates(
    segments: Sequence[Segment],
    sessions: Sequence[ExtractedClassSession],
    calendar: CourseCalendar,
    no_class_dates: Collection[date],
) -> list[date]:
    """Return the dates of the longest schedule, or else the class days of the stated term."""
    dates = max(group_dates_by_list(segments).values(), key=len, default=set())
    if len(dates) < MIN_SCHEDULE_ENTRY_COUNT:
        dates = _list_term_dates(sessions, calendar)
    return sorted(day for day in dates if day not in no_class_dates)


def _list_classes(sessions: Sequence[ExtractedClassSession]) -> list[ExtractedClassSession]:
    """Return the lectures, then the other classes."""
    classes = [session for session in sessions if session.kind is not ClassSessionKind.OFFICE_HOURS]
    return sorted(classes, key=lambda session: session.kind is not ClassSessionKind.LECTURE)


def _list_term_dates(
    sessions: Sequence[ExtractedClassSession], calendar: CourseCalendar
) -> set[date]:
    start_date, end_date = calendar.start_date, calendar.end_date
    if not (start_date and end_date and calendar.is_start_stated):
        return set()
    weekdays = list_class_weekdays(sessions) or {start_date.isoweekday()}
    return {day for day in list_days(start_date, end_date) if day.isoweekday() in weekdays}
