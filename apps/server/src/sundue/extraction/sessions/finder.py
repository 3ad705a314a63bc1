"""Finds the class sessions of a syllabus."""

import re
from datetime import date, datetime, time, timedelta

from sundue import limits
from sundue.extraction.dates.arithmetic import find_monday
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Document
from sundue.extraction.schemas import LOW_CONFIDENCE_THRESHOLD, ExtractedClassSession, FlagReason
from sundue.extraction.sessions.candidates import SessionCandidate, find_session_candidates
from sundue.extraction.sessions.meeting_times import MeetingTime
from sundue.extraction.sessions.no_class_days import NoClassDays
from sundue.extraction.text import build_quote, truncate_text

INFERRED_TIME_CONFIDENCE = 0.5
DEFAULT_DURATION = timedelta(minutes=50)
DEFAULT_TERM_LENGTH = timedelta(weeks=16)
MIN_TERM_LENGTH = timedelta(weeks=4)

ALTERNATE_WEEKS_PATTERN = re.compile(
    r"\b(?:bi-?weekly|fortnight\w*|every (?:other|second|two|2)|alternat(?:e|ing)"
    r"|(?:odd|even)(?:-numbered)? weeks)\b",
    re.IGNORECASE,
)


def find_class_sessions(
    document: Document, calendar: CourseCalendar, no_class_days: NoClassDays, upload_date: date
) -> list[ExtractedClassSession]:
    term_dates = _choose_term_dates(document, calendar, upload_date)
    return [
        _build_session(
            candidate, _find_stated_dates(candidate, calendar) or term_dates, no_class_days
        )
        for candidate in find_session_candidates(document.lines)
    ]


def _build_session(
    candidate: SessionCandidate, dates: tuple[date, date], no_class_days: NoClassDays
) -> ExtractedClassSession:
    meeting_time = candidate.meeting_time
    start_date, end_date = dates
    line = meeting_time.cursor.line
    confidence, flag_reason = _assess_candidate(candidate)
    return ExtractedClassSession(
        kind=candidate.kind,
        weekdays=sorted(candidate.weekdays),
        start_time=meeting_time.start_time,
        end_time=meeting_time.end_time or _infer_end_time(meeting_time),
        location=candidate.location
        and truncate_text(candidate.location, limits.MAX_LOCATION_LENGTH),
        start_date=start_date,
        end_date=end_date,
        interval_weeks=2 if _is_in_alternate_weeks(meeting_time) else 1,
        skipped_dates=[
            day
            for day in _list_skipped_dates(candidate, no_class_days)
            if start_date <= day <= end_date
        ],
        optional_reason=candidate.optional_reason,
        confidence=confidence,
        flag_reason=flag_reason,
        source_page=line.page_number,
        source_text=build_quote(line.text),
    )


def _list_skipped_dates(candidate: SessionCandidate, no_class_days: NoClassDays) -> list[date]:
    return sorted(
        day
        for day, kinds in no_class_days.items()
        if candidate.kind in kinds and day.isoweekday() in candidate.weekdays
    )


def _assess_candidate(candidate: SessionCandidate) -> tuple[float, FlagReason | None]:
    if candidate.meeting_time.end_time is None:
        return INFERRED_TIME_CONFIDENCE, FlagReason.TIME_INFERRED
    is_weak = candidate.confidence < LOW_CONFIDENCE_THRESHOLD
    return candidate.confidence, FlagReason.WEAK_EVIDENCE if is_weak else None


def _infer_end_time(meeting_time: MeetingTime) -> time:
    return (datetime.combine(date.min, meeting_time.start_time) + DEFAULT_DURATION).time()


def _is_in_alternate_weeks(meeting_time: MeetingTime) -> bool:
    clause_before = meeting_time.text_before.rpartition(";")[2]
    clause_after = meeting_time.text_after.partition(";")[0]
    return ALTERNATE_WEEKS_PATTERN.search(f"{clause_before} {clause_after}") is not None


def _find_stated_dates(
    candidate: SessionCandidate, calendar: CourseCalendar
) -> tuple[date, date] | None:
    for mention in calendar.find_dates(candidate.meeting_time.cursor.line.text):
        if mention.last_date - mention.first_date >= MIN_TERM_LENGTH:
            return mention.first_date, mention.last_date
    return None


def _choose_term_dates(
    document: Document, calendar: CourseCalendar, upload_date: date
) -> tuple[date, date]:
    """Return the term, the span of the dated items, or the default of a class added by hand."""
    if calendar.start_date and calendar.end_date:
        return calendar.start_date, calendar.end_date
    dates = sorted(
        day
        for passage in document.passages
        for mention in calendar.find_dates(passage.text)
        for day in (mention.first_date, mention.last_date)
    )
    if dates and dates[-1] - dates[0] >= MIN_TERM_LENGTH:
        return dates[0], dates[-1]
    monday = find_monday(upload_date)
    return monday, monday + DEFAULT_TERM_LENGTH
