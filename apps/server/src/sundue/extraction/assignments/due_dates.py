"""Decides the day on which a mentioned assignment is due."""

import re
from collections.abc import Sequence
from datetime import timedelta

from sundue.extraction.assignments.candidate import DueDate, Evidence, TitleMention
from sundue.extraction.assignments.due_rules import DueRule
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.anchors import WEEK_START_PATTERN
from sundue.extraction.schedule.segment import Anchor, find_next_weekday
from sundue.extraction.schemas import FlagReason
from sundue.extraction.vocabulary import UNDECIDED_PATTERN

MAX_WINDOW_LENGTH = timedelta(days=14)
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)

NEXT_WEEK_PATTERN = re.compile(
    r"\bdue\W+(?:the |by )?(?:next|following) (?:week|class|day|time)", re.IGNORECASE
)


def resolve_due_date(mention: TitleMention, rules: Sequence[DueRule]) -> DueDate | None:
    """Use the clause's date, then the row's due date, then the date of the schedule entry."""
    clause, segment = mention.clause, mention.segment
    if mention.own_date:
        is_week_start = bool(WEEK_START_PATTERN.search(clause.masked))
        anchor = Anchor((mention.own_date,), is_week_start=is_week_start)
    elif segment.anchor and segment.anchor.mentions and not NEXT_WEEK_PATTERN.search(clause.masked):
        anchor = segment.anchor
    else:
        return None
    if anchor.first_date == anchor.last_date and mention.own_date:
        return _build_exact_date(mention.own_date)
    if weekdays := clause.weekdays or segment.label.weekdays:
        return _find_stated_weekday(anchor, weekdays[-1])
    rule = next((rule for rule in rules if rule.weekday), None)
    if anchor.first_date == anchor.last_date:
        return _resolve_class_day(anchor, mention, rule)
    if anchor.last_date - anchor.first_date > MAX_WINDOW_LENGTH:
        return None
    if UNDECIDED_PATTERN.search(clause.masked):
        return None
    if rule and rule.weekday:
        return _find_stated_weekday(anchor, rule.weekday)
    window = (anchor.first_date, anchor.last_date)
    return DueDate(
        anchor.mentions[-1].last_date, anchor.mentions[-1], window, FlagReason.DATE_INFERRED
    )


def _build_exact_date(source: DateMention) -> DueDate:
    if source.has_weekday_mismatch:
        return DueDate(source.first_date, source, doubt=FlagReason.WEEKDAY_MISMATCH)
    if source.has_ambiguous_order:
        return DueDate(source.first_date, source, doubt=FlagReason.AMBIGUOUS_DATE_ORDER)
    return DueDate(source.first_date, source)


def _find_stated_weekday(anchor: Anchor, weekday: int) -> DueDate:
    start_date = anchor.first_date
    if start_date == anchor.last_date:
        # Beside a class day, the weekday before it means the eve of that class.
        start_date -= ONE_DAY
    start_date = max(start_date, anchor.last_date - ONE_WEEK + ONE_DAY)
    return DueDate(find_next_weekday(start_date, weekday), anchor.mentions[0])


def _resolve_class_day(anchor: Anchor, mention: TitleMention, rule: DueRule | None) -> DueDate:
    """Work that is only listed beside a class day is due on the weekday of its rule."""
    is_only_listed = mention.evidence <= Evidence.COURSEWORK_COLUMN
    if (
        not (rule and rule.weekday and is_only_listed)
        or rule.weekday == anchor.first_date.isoweekday()
    ):
        return _build_exact_date(anchor.mentions[0])
    due_date = find_next_weekday(anchor.first_date, rule.weekday)
    if rule.is_before_class:
        due_date -= ONE_WEEK
    return DueDate(due_date, anchor.mentions[0], doubt=FlagReason.DATE_INFERRED)
