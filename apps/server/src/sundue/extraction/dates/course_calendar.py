"""Resolves written dates with what the whole syllabus says about its year and date order."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from sundue.extraction.dates.date_order import DateOrder, choose_date_order
from sundue.extraction.dates.scanner import DateToken, WrittenDate, scan_dates
from sundue.extraction.dates.term import find_term
from sundue.extraction.dates.years import LEAP_YEAR, YearWindow, build_date, choose_year_window
from sundue.extraction.layout.document import Document

# A year that is further off belongs to a citation, not to last year's copy of the syllabus.
MAX_STALE_YEAR_COUNT = 2
MAX_GAP_WITHIN_TERM = timedelta(days=45)
MIN_SCHEDULE_DATE_COUNT = 8


@dataclass(frozen=True, slots=True)
class DateMention:
    """A date or a date range at `text[start:end]`."""

    start: int
    end: int
    first_date: date
    last_date: date
    has_weekday_mismatch: bool = False
    has_ambiguous_order: bool = False

    @property
    def is_range(self) -> bool:
        return self.first_date != self.last_date


@dataclass(frozen=True)
class CourseCalendar:
    term_name: str | None
    year_window: YearWindow
    date_order: DateOrder
    scan_dates: Callable[[str], list[DateToken]]
    start_date: date | None = None
    end_date: date | None = None

    def find_dates(self, text: str) -> list[DateMention]:
        return [mention for token in self.scan_dates(text) if (mention := self._resolve(token))]

    def _resolve(self, token: DateToken) -> DateMention | None:
        first_date = self._resolve_written_date(token.first)
        if first_date is None:
            return None
        last_date = self._resolve_written_date(token.last) if token.last else None
        return DateMention(
            token.start,
            token.end,
            first_date,
            max(first_date, last_date or first_date),
            has_weekday_mismatch=token.first.weekday not in (None, first_date.isoweekday()),
            has_ambiguous_order=self.date_order.is_ambiguous and token.first.is_swappable,
        )

    def _resolve_written_date(self, written: WrittenDate) -> date | None:
        ordered = written.apply_order(is_day_first=self.date_order.is_day_first)
        resolved = self.year_window.resolve_date(ordered.month, ordered.day)
        if resolved and written.year and abs(written.year - resolved.year) > MAX_STALE_YEAR_COUNT:
            return None
        return resolved


def build_course_calendar(
    document: Document, *, upload_date: date, time_zone: ZoneInfo
) -> CourseCalendar:
    # Several finders read the same passages. The cache ends with the calendar.
    scan_dates_once = cache(scan_dates)
    texts = [passage.text for passage in document.passages]
    written_dates = [token.first for text in texts for token in scan_dates_once(text)]
    term = find_term(document)
    date_order = choose_date_order(written_dates, time_zone)
    ordered_dates = [
        written.apply_order(is_day_first=date_order.is_day_first) for written in written_dates
    ]
    min_year = min(upload_date.year, term.year if term else upload_date.year) - MAX_STALE_YEAR_COUNT
    course_dates = [
        written
        for written in ordered_dates
        if build_date(LEAP_YEAR, written.month, written.day)
        and (written.year is None or written.year >= min_year)
    ]
    calendar = CourseCalendar(
        term_name=term.name if term else None,
        year_window=choose_year_window(course_dates, term, upload_date),
        date_order=date_order,
        scan_dates=scan_dates_once,
    )
    schedule = _find_schedule_dates(
        [found for text in texts for found in calendar.find_dates(text)]
    )
    if len(schedule) < MIN_SCHEDULE_DATE_COUNT:
        return calendar
    return replace(calendar, start_date=schedule[0], end_date=schedule[-1])


def _find_schedule_dates(mentions: Sequence[DateMention]) -> list[date]:
    """Return the longest run of dates without a long gap, in order."""
    dates = {day for mention in mentions for day in (mention.first_date, mention.last_date)}
    runs: list[list[date]] = []
    for day in sorted(dates):
        if not runs or day - runs[-1][-1] > MAX_GAP_WITHIN_TERM:
            runs.append([])
        runs[-1].append(day)
    return max(runs, key=len, default=[])
