"""Decides which days a notice such as "No class" or "Spring break" covers."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import takewhile

from sundue.extraction.dates.arithmetic import ONE_DAY, find_monday, find_next_weekday, list_days
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.schedule.segment import Anchor
from sundue.extraction.sessions.notices import (
    BREAK_PATTERN,
    MONDAY_HOLIDAY_PATTERN,
    NO_CLASS_PATTERN,
    WEEK_LONG_PATTERN,
)

MAX_BREAK_DAY_COUNT = 31
MONDAY, THURSDAY, FRIDAY, SATURDAY = 1, 4, 5, 6
OCTOBER = 10


@dataclass(frozen=True)
class ScheduleEntry:
    """The dates of a row or a heading, and its texts in the column of the notice."""

    anchor: Anchor
    texts: list[str]

    @property
    def starts_with_notice(self) -> bool:
        return NO_CLASS_PATTERN.search(self.texts[0]) is not None

    @property
    def has_lessons(self) -> bool:
        return not all(NO_CLASS_PATTERN.search(text.partition(" (")[0]) for text in self.texts)


def list_stated_days(notice: MaskedText, scheduled_days: set[date]) -> list[date]:
    days = _list_mentioned_days(notice.dates)
    is_week_start = len(days) == 1 and "week of" in notice.masked.lower()
    return _extend_over_week(days[0], scheduled_days) if is_week_start else days


def list_entry_days(
    notice: MaskedText, entry: ScheduleEntry, scheduled_days: set[date]
) -> list[date]:
    """Return the days of `entry` that an undated `notice` cancels, or none if that is unclear."""
    # A break that follows an entry's topics lies between that entry and the next.
    if BREAK_PATTERN.search(notice.masked) and not entry.starts_with_notice:
        return _list_unscheduled_weeks(entry.anchor.last_date, scheduled_days)
    days = _list_mentioned_days(entry.anchor.mentions)
    is_week_long = WEEK_LONG_PATTERN.search(notice.masked)
    if len(days) == 1 and (entry.anchor.is_week_start or is_week_long or notice.weekdays):
        days = _extend_over_week(days[0], scheduled_days)
    if len(days) == 1 and entry.starts_with_notice:
        return days
    if weekdays := notice.weekdays or _list_holiday_weekdays(entry):
        return [day for day in days if day.isoweekday() in weekdays]
    return days if len(days) == 1 or is_week_long or not entry.has_lessons else []


def _extend_over_week(first_day: date, scheduled_days: set[date]) -> list[date]:
    """Return the days from `first_day` to Saturday, or to the schedule's next entry."""
    later_days = list_days(first_day + ONE_DAY, find_next_weekday(first_day, SATURDAY))
    return [first_day, *takewhile(lambda day: day not in scheduled_days, later_days)]


def _list_unscheduled_weeks(last_day: date, scheduled_days: set[date]) -> list[date]:
    """Return the days of the whole weeks between `last_day` and the schedule's next entry."""
    next_day = min((day for day in scheduled_days if day > last_day), default=last_day)
    monday = find_next_weekday(last_day + ONE_DAY, MONDAY)
    return _list_break_days(monday, find_monday(next_day) - ONE_DAY)


def _list_holiday_weekdays(entry: ScheduleEntry) -> list[int]:
    text = " ".join(entry.texts)
    if MONDAY_HOLIDAY_PATTERN.search(text):
        return [MONDAY]
    if "thanksgiving" in text.lower() and entry.has_lessons:
        is_canadian = entry.anchor.first_date.month == OCTOBER
        return [MONDAY] if is_canadian else [THURSDAY, FRIDAY]
    return []


def _list_mentioned_days(mentions: Sequence[DateMention]) -> list[date]:
    return [day for item in mentions for day in _list_break_days(item.first_date, item.last_date)]


def _list_break_days(first_day: date, last_day: date) -> list[date]:
    """Return no days for a range that is too long for a break, such as the term's."""
    days = list_days(first_day, last_day)
    return days if len(days) <= MAX_BREAK_DAY_COUNT else []
