"""Gives each candidate its due instant, confidence and quote."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from sundue.extraction.assignments.candidate import Candidate
from sundue.extraction.assignments.class_days import resolve_class_start
from sundue.extraction.assignments.confidence import Confidence
from sundue.extraction.assignments.due_rules import DueRule, select_rules
from sundue.extraction.casing import normalize_capitals
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.deadline_times import LAST_MINUTE
from sundue.extraction.schemas import ExtractedAssignment, ExtractedClassSession
from sundue.extraction.text import build_quote, collapse_whitespace, truncate_text
from sundue.limits import MAX_TITLE_LENGTH

CELL_SEPARATOR = " \u00b7 "
EDGE_CHARACTERS = " \t:;,-\u2013\u2014"


def build_assignment(
    candidate: Candidate,
    *,
    rules: Sequence[DueRule],
    sessions: Sequence[ExtractedClassSession],
    confidence: Confidence,
    time_zone: ZoneInfo,
) -> ExtractedAssignment:
    due_date = candidate.due_date
    due_time = _find_due_time(candidate, due_date.value, rules, sessions) if due_date else None
    due_at = due_date and datetime.combine(due_date.value, due_time or LAST_MINUTE, time_zone)
    quote, date_text = _build_source(candidate)
    return ExtractedAssignment(
        title=_format_title(candidate.title),
        kind=candidate.kind,
        due_at=due_at.astimezone(UTC) if due_at else None,
        is_time_stated=due_time is not None,
        weight_pct=candidate.weight_pct,
        confidence=confidence.value,
        flag_reason=confidence.flag_reason,
        source_page=candidate.mention.segment.page_number,
        source_text=quote,
        source_date_text=date_text,
        conflicting_date=candidate.conflicting_date,
    )


def _format_title(title: str) -> str:
    title = normalize_capitals(title)
    return truncate_text(title[0].upper() + title[1:], MAX_TITLE_LENGTH)


def _find_due_time(
    candidate: Candidate,
    due_date: date,
    rules: Sequence[DueRule],
    sessions: Sequence[ExtractedClassSession],
) -> time | None:
    """Use what the item says about itself, then the most specific general rule."""
    rule_times = (rule.due_time for rule in select_rules(rules, candidate.mention))
    for due_time in (candidate.due_time, *rule_times):
        if isinstance(due_time, time):
            return due_time
        if due_time and (class_time := resolve_class_start(due_time, due_date, sessions)):
            return class_time
    return None


def _build_source(candidate: Candidate) -> tuple[str, str | None]:
    """Return the quote, with the cells that complete it, and the date's text within the quote."""
    mention = candidate.mention
    parts = [mention.clause.original.strip(EDGE_CHARACTERS), mention.segment.row_details.original]
    quote = build_quote(CELL_SEPARATOR.join(part for part in parts if part.strip()))
    source = _find_date_source(candidate)
    date_text = collapse_whitespace(source.text) if source else None
    if date_text and date_text not in quote:
        return build_quote(date_text + CELL_SEPARATOR + quote), date_text
    return quote, date_text


def _find_date_source(candidate: Candidate) -> DateMention | None:
    """An undated item quotes its week, which helps the student to choose the day."""
    if candidate.due_date:
        return candidate.due_date.source
    anchor = candidate.mention.segment.anchor
    return candidate.mention.own_date or next(iter(anchor.mentions if anchor else ()), None)
