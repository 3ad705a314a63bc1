"""Finds the assignments of a syllabus."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, time
from zoneinfo import ZoneInfo

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Document
from sundue.extraction.schemas import ExtractedAssignment, ExtractedClassSession
from sundue.extraction.text import build_quote
from sundue.kinds import AssignmentKind

NUMBERED_TITLE_PATTERN = re.compile(r"\b(homework|quiz|exam|project) ?#?\d+", re.IGNORECASE)


def find_assignments(
    document: Document,
    calendar: CourseCalendar,
    sessions: Sequence[ExtractedClassSession],
    time_zone: ZoneInfo,
) -> list[ExtractedAssignment]:
    return [
        ExtractedAssignment(
            title=match[0],
            kind=AssignmentKind(match[1].lower()),
            due_at=datetime.combine(mention.last_date, time(23, 59), time_zone).astimezone(UTC),
            is_time_stated=False,
            confidence=0.7,
            source_page=passage.page_number,
            source_text=build_quote(passage.text),
        )
        for passage in document.passages
        for mention in calendar.find_dates(passage.text)[-1:]
        for match in NUMBERED_TITLE_PATTERN.finditer(passage.text)
    ]
