"""Chooses the twelve months in which a syllabus's dates fall, and so the year of each date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from statistics import median_low

from sundue.extraction.dates.scanner import WrittenDate
from sundue.extraction.dates.term import Term

LEAP_YEAR = 2000
# A date's weekday repeats within eleven years.
MAX_YEARS_BEFORE_UPLOAD = 10
TYPICAL_UPLOAD_TO_MIDTERM = timedelta(days=45)
MIN_WEEKDAY_COUNT_TO_OVERRIDE_TERM = 3


@dataclass(frozen=True)
class YearWindow:
    """The twelve months from `start`, in which each month and day occurs once."""

    start: date

    def resolve_date(self, month: int, day: int) -> date | None:
        is_in_next_year = (month, day) < (self.start.month, self.start.day)
        return build_date(self.start.year + is_in_next_year, month, day)


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None


def choose_year_window(
    written_dates: Sequence[WrittenDate], term: Term | None, upload_date: date
) -> YearWindow:
    """Decide by the term, then printed weekdays, then printed years, then `upload_date`.

    `written_dates` must be month-first. Consistent weekdays override a stale term.
    """
    days = {(written.month, written.day) for written in written_dates}
    term_days = {(month, 15) for month in term.typical_months} if term else set()
    days = (days | term_days) - {(2, 29)} or {(upload_date.month, 1)}
    start_month, start_day = _find_window_start(days)
    years = {*range(upload_date.year - MAX_YEARS_BEFORE_UPLOAD, upload_date.year + 2)}
    years |= {term.years[0] - 1, *term.years} if term else set()
    windows = sorted(
        (YearWindow(date(year, start_month, start_day)) for year in years),
        key=lambda window: _measure_upload_distance(window, days, upload_date),
    )
    scores = {window: _count_agreements(window, written_dates) for window in windows}
    best_window = max(windows, key=scores.__getitem__)
    if term is None:
        return best_window
    # A winter term is named after either of the years that it touches.
    naming_days = days if term.period == "Winter" else term_days or days
    term_windows = [
        window for window in windows if _list_years(window, naming_days) & {*term.years}
    ]
    term_window = max(term_windows, key=scores.__getitem__)
    weekday_count, term_weekday_count = scores[best_window][0], scores[term_window][0]
    is_term_stale = weekday_count >= max(MIN_WEEKDAY_COUNT_TO_OVERRIDE_TERM, 2 * term_weekday_count)
    is_nearer_upload = windows.index(best_window) < windows.index(term_window)
    return best_window if is_term_stale and is_nearer_upload else term_window


def _find_window_start(days: set[tuple[int, int]]) -> tuple[int, int]:
    """Return the month and day in the middle of the year's longest period without a date."""
    dates = sorted(date(LEAP_YEAR, month, day) for month, day in days)
    dates.append(dates[0].replace(year=LEAP_YEAR + 1))
    gap_start, gap_end = max(pairwise(dates), key=lambda pair: pair[1] - pair[0])
    middle = gap_start + (gap_end - gap_start) / 2
    return middle.month, min(middle.day, 28)


def _list_dates(window: YearWindow, days: set[tuple[int, int]]) -> list[date]:
    return [resolved for month, day in days if (resolved := window.resolve_date(month, day))]


def _list_years(window: YearWindow, days: set[tuple[int, int]]) -> set[int]:
    return {resolved.year for resolved in _list_dates(window, days)}


def _measure_upload_distance(
    window: YearWindow, days: set[tuple[int, int]], upload_date: date
) -> timedelta:
    return abs(median_low(_list_dates(window, days)) - upload_date - TYPICAL_UPLOAD_TO_MIDTERM)


def _count_agreements(window: YearWindow, written_dates: Sequence[WrittenDate]) -> tuple[int, int]:
    """Return how many printed weekdays, and how many printed years, agree with `window`."""
    weekday_count = year_count = 0
    for written in written_dates:
        if (written.weekday or written.year) and (
            resolved := window.resolve_date(written.month, written.day)
        ):
            weekday_count += resolved.isoweekday() == written.weekday
            year_count += resolved.year == written.year
    # A few printed years among many dates belong to citations and policies.
    return weekday_count, year_count if 2 * year_count >= len(written_dates) else 0
