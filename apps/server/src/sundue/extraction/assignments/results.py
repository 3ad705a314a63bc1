"""Gives each candidate its due instant, confidence and quote."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from sundue.extraction.assignments.candidate import Candidate
from sundue.extraction.assignments.class_days import find_class_start
from sundue.extraction.assignments.confidence import assess_confidence
from sundue.extraction.assignments.due_rules import DueRule, select_rules
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.schemas import ExtractedAssignment, ExtractedClassSession
from sundue.extraction.text import build_quote, collapse_whitespace, truncate_text
from sundue.limits import MAX_TITLE_LENGTH

DEFAULT_DUE_TIME = time(23, 59)


def build_assignment(
    candidate: Candidate,
    *,
    rules: Sequence[DueRule],
    sessions: Sequence[ExtractedClassSession],
    calendar: CourseCalendar,
    time_zone: ZoneInfo,
) -> ExtractedAssignment:
    due_date = candidate.due_date
    due_time = _find_due_time(candidate, due_date.value, rules, sessions) if due_date else None
    due_at = due_date and datetime.combine(due_date.value, due_time or DEFAULT_DUE_TIME, time_zone)
    confidence, flag_reason = assess_confidence(candidate, calendar)
    quote, date_text = _build_source(candidate)
    return ExtractedAssignment(
        title=truncate_text(candidate.title[0].upper() + candidate.title[1:], MAX_TITLE_LENGTH),
        kind=candidate.kind,
        due_at=due_at.astimezone(UTC) if due_at else None,
        is_time_stated=due_time is not None,
        weight_pct=candidate.weight_pct,
        confidence=confidence,
        flag_reason=flag_reason,
        source_page=candidate.mention.segment.page_number,
        source_text=quote,
        source_date_text=date_text,
        conflicting_date=candidate.conflicting_date,
    )


def _find_due_time(
    candidate: Candidate,
    due_date: date,
    rules: Sequence[DueRule],
    sessions: Sequence[ExtractedClassSession],
) -> time | None:
    """Use what the item says about itself, then the most specific general rule."""
    sources: list[Candidate | DueRule] = [
        candidate,
        *select_rules(rules, candidate.mention),
    ]
    for source in sources:
        if source.due_time:
            return source.due_time
        if source.is_in_class and (class_start := find_class_start(due_date, sessions)):
            return class_start
    return None


def _build_source(candidate: Candidate) -> tuple[str, str | None]:
    """Return the quote, led by the date if that stands in another cell, and the date's text."""
    quote = build_quote(candidate.mention.clause.original.strip(" \t:;,-\u2013\u2014"))
    anchor = candidate.mention.segment.anchor
    source = candidate.due_date.source if candidate.due_date else candidate.mention.own_date
    if not candidate.due_date and anchor and anchor.mentions:
        source = source or anchor.mentions[0]
    if source is None:
        return quote, None
    date_text = collapse_whitespace(source.text)
    return quote if date_text in quote else build_quote(f"{date_text} \u00b7 {quote}"), date_text
