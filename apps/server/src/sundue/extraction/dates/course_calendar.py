"""Resolves written dates with what the whole syllabus says about its year and date order."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from sundue.extraction.dates.date_order import DateOrder, choose_date_order
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.dates.scanner import DateToken, WrittenDate, scan_dates
from sundue.extraction.dates.short_dates import find_short_date_separator, rewrite_short_dates
from sundue.extraction.dates.term import find_term
from sundue.extraction.dates.term_dates import MAX_GAP_WITHIN_TERM, find_term_dates
from sundue.extraction.dates.years import LEAP_YEAR, YearWindow, build_date, choose_year_window
from sundue.extraction.layout.document import Document

# A year that is further off belongs to a citation, not to last year's copy of the syllabus.
MAX_STALE_YEAR_COUNT = 2
FINALS_PERIOD = timedelta(days=14)


@dataclass(frozen=True)
class CourseCalendar:
    term_name: str | None
    year_window: YearWindow
    date_order: DateOrder
    scan_dates: Callable[[str], list[DateToken]]
    start_date: date | None = None
    end_date: date | None = None
    is_start_stated: bool = False

    def find_dates(self, text: str) -> list[DateMention]:
        mentions = (self._resolve_token(token, text) for token in self.scan_dates(text))
        return [mention for mention in mentions if mention]

    def _resolve_token(self, token: DateToken, text: str) -> DateMention | None:
        first_date = self._resolve_written_date(token.first)
        if first_date is None or self._is_fraction(token.first, first_date):
            return None
        last_date = self._resolve_written_date(token.last) if token.last else None
        return DateMention(
            token.start,
            token.end,
            text[token.start : token.end],
            first_date,
            max(first_date, last_date or first_date),
            has_weekday_mismatch=token.first.weekday not in (None, first_date.isoweekday()),
            has_ambiguous_order=self.date_order.is_ambiguous and token.first.is_swappable,
        )

    def _is_fraction(self, written: WrittenDate, resolved: date) -> bool:
        """Return whether a bare "1/2" or "3/4" falls too far from the term to be a date."""
        if not (written.is_numeric and self.start_date and self.end_date):
            return False
        is_near_term = (
            self.start_date - MAX_GAP_WITHIN_TERM <= resolved <= self.end_date + FINALS_PERIOD
        )
        is_bare = not (written.weekday or written.year) and written.day - written.month in (1, 2)
        return is_bare and not is_near_term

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
    if separator := find_short_date_separator(texts, len(written_dates)):
        scan_dates_once = cache(lambda text: scan_dates(rewrite_short_dates(text, separator)))
        written_dates = [token.first for text in texts for token in scan_dates_once(text)]
    term = find_term(document, upload_date)
    date_order = choose_date_order(written_dates, time_zone)
    ordered_dates = [
        written.apply_order(is_day_first=date_order.is_day_first) for written in written_dates
    ]
    min_year = min([upload_date.year, *(term.years if term else ())]) - MAX_STALE_YEAR_COUNT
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
    term_dates = find_term_dates({text: calendar.find_dates(text) for text in texts})
    return replace(calendar, **term_dates._asdict())
