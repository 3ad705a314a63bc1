"""Finds the holidays, breaks and cancelled classes of a schedule."""

import re
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from itertools import groupby, takewhile

from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.masking import DATE_MARK, MaskedText
from sundue.extraction.schedule.segment import Anchor, Segment, find_next_weekday
from sundue.extraction.sessions.notices import (
    BREAK_PATTERN,
    CANCELLATION_PATTERN,
    MONDAY_HOLIDAY_PATTERN,
    NO_CLASS_PATTERN,
    WEEK_LONG_PATTERN,
    find_cancelled_kinds,
)
from sundue.kinds import ClassSessionKind

NoClassDays = dict[date, frozenset[ClassSessionKind]]
"""The kinds of session that do not meet, by date."""

MAX_BREAK_DAY_COUNT = 31
MAX_NOTICE_LENGTH = 100
MONDAY, THURSDAY, FRIDAY, SUNDAY = 1, 4, 5, 7
OCTOBER = 10

# These words make a break the reference point of another date.
OTHER_EVENT_PATTERN = re.compile(
    r"\b(?:before|after|prior|until|resumes?|if|religious|due(?! to)|deadline|by)\b", re.IGNORECASE
)
# A full stop ends a clause after a long word or a date, but not after an abbreviation.
CLAUSE_PATTERN = re.compile(rf"(?:[^.;]|(?<!\w{{4}})(?<!{DATE_MARK})\.|[.;](?! [^\W\d]))+")
ENTRY_NUMBER_PATTERN = re.compile(
    r"\W*(?:(?:day|class|lecture|session|w) ?#?\d+)?[\W\d]*", re.IGNORECASE
)


def find_no_class_days(segments: Sequence[Segment]) -> NoClassDays:
    no_class_days: NoClassDays = {}
    for notice, days in _iterate_notices(segments):
        for day in days:
            no_class_days[day] = find_cancelled_kinds(notice).union(no_class_days.get(day, ()))
    return no_class_days


def _iterate_notices(segments: Sequence[Segment]) -> Iterator[tuple[str, list[date]]]:
    """Yield each clause that cancels classes, with its own dates or its schedule entry's."""
    scheduled_days = {
        mention.first_date for item in segments if item.anchor for mention in item.anchor.mentions
    }
    for anchor, group in groupby(segments, key=lambda segment: segment.anchor):
        entry = [
            segment for segment in group if not ENTRY_NUMBER_PATTERN.fullmatch(segment.text.masked)
        ]
        for segment in entry:
            for clause in _iterate_notice_clauses(segment.text):
                texts = _list_column_texts(segment, entry)
                if clause.dates:
                    yield clause.masked, _list_stated_days(clause, scheduled_days)
                elif anchor and anchor.mentions and not segment.text.dates:
                    yield (
                        clause.masked,
                        _list_entry_days(segment.text, texts, anchor, scheduled_days),
                    )


def _list_column_texts(segment: Segment, entry: list[Segment]) -> list[MaskedText]:
    return [
        other.text for other in entry if not segment.label.masked or other.label == segment.label
    ]


def _iterate_notice_clauses(text: MaskedText) -> Iterator[MaskedText]:
    if (not text.dates and len(text.masked) > MAX_NOTICE_LENGTH) or not _is_notice(text):
        return
    for match in CLAUSE_PATTERN.finditer(text.masked):
        pattern = NO_CLASS_PATTERN if len(match[0]) <= MAX_NOTICE_LENGTH else CANCELLATION_PATTERN
        is_about_other_date = OTHER_EVENT_PATTERN.search(match[0]) and (
            text.dates or not CANCELLATION_PATTERN.search(match[0])
        )
        if pattern.search(match[0]) and not is_about_other_date:
            yield text.get_slice(*match.span())


def _list_stated_days(clause: MaskedText, scheduled_days: set[date]) -> list[date]:
    days = _list_days(clause.dates)
    is_week_start = len(days) == 1 and "week of" in clause.masked.lower()
    return _extend_over_week(days[0], scheduled_days) if is_week_start else days


def _extend_over_week(first_day: date, scheduled_days: set[date]) -> list[date]:
    """Return the days from `first_day` to Saturday, or to the schedule's next entry."""
    day_count = SUNDAY - first_day.isoweekday() % SUNDAY
    later_days = (first_day + timedelta(days=offset) for offset in range(1, day_count))
    return [first_day, *takewhile(lambda day: day not in scheduled_days, later_days)]


def _list_entry_days(
    text: MaskedText, entry_texts: list[MaskedText], anchor: Anchor, scheduled_days: set[date]
) -> list[date]:
    """Return the days of a schedule entry that the notice `text` cancels; none if in doubt."""
    # An undated "Fall break" after an entry's topics lies between that entry and the next.
    if BREAK_PATTERN.search(text.masked) and not _is_notice(entry_texts[0]):
        return _list_unscheduled_weeks(anchor.last_date, scheduled_days)
    days = _list_days(anchor.mentions)
    is_week_long = WEEK_LONG_PATTERN.search(text.masked)
    if len(days) == 1 and (anchor.is_week_start or is_week_long or text.weekdays):
        days = _extend_over_week(days[0], scheduled_days)
    if len(days) == 1:
        return days
    if weekdays := text.weekdays or _list_holiday_weekdays(entry_texts, anchor):
        return [day for day in days if day.isoweekday() in weekdays]
    is_remark = not NO_CLASS_PATTERN.search(text.masked.partition("(")[0])
    has_lessons = is_remark or not all(map(_is_notice, entry_texts))
    return days if is_week_long or not has_lessons else []


def _list_unscheduled_weeks(last_day: date, scheduled_days: set[date]) -> list[date]:
    """Return the days of the whole weeks between `last_day` and the schedule's next entry."""
    next_day = min((day for day in scheduled_days if day > last_day), default=last_day)
    monday = find_next_weekday(last_day + timedelta(days=1), MONDAY)
    return _list_range(monday, next_day - timedelta(days=next_day.isoweekday()))


def _list_holiday_weekdays(entry_texts: list[MaskedText], anchor: Anchor) -> list[int]:
    """Return the days that a named holiday takes from an entry of several days."""
    text = " ".join(text.masked for text in entry_texts)
    if MONDAY_HOLIDAY_PATTERN.search(text):
        return [MONDAY]
    if "thanksgiving" in text.lower() and not all(map(_is_notice, entry_texts)):
        is_canadian = anchor.first_date.month == OCTOBER
        return [MONDAY] if is_canadian else [THURSDAY, FRIDAY]
    return []


def _is_notice(text: MaskedText) -> bool:
    return NO_CLASS_PATTERN.search(text.masked) is not None


def _list_days(mentions: Sequence[DateMention]) -> list[date]:
    return [day for item in mentions for day in _list_range(item.first_date, item.last_date)]


def _list_range(first_day: date, last_day: date) -> list[date]:
    """Return no days for a range that is too long for a break, such as the term's."""
    day_count = (last_day - first_day).days + 1
    if day_count > MAX_BREAK_DAY_COUNT:
        return []
    return [first_day + timedelta(days=offset) for offset in range(day_count)]
