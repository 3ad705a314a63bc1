"""Decides once per syllabus whether "6/5" is June 5 or 6 May."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from zoneinfo import ZoneInfo

from sundue.extraction.dates.scanner import WrittenDate

DAYS_PER_MONTH = 31
DAYS_PER_YEAR = 12 * DAYS_PER_MONTH
MIN_DATE_COUNT_FOR_SEQUENCE = 3
MIN_PATH_LENGTH_RATIO = 2

MONTH_FIRST_ZONE_PREFIXES = ("America/", "US/", "Canada/", "Pacific/Honolulu", "Asia/Manila", "UTC")
DAY_FIRST_AMERICAN_ZONE_PREFIXES = (
    "America/Argentina/",
    "America/Bogota",
    "America/Caracas",
    "America/Lima",
    "America/Mexico_City",
    "America/Santiago",
    "America/Sao_Paulo",
)


@dataclass(frozen=True)
class DateOrder:
    is_day_first: bool
    is_ambiguous: bool = False


def choose_date_order(written_dates: Sequence[WrittenDate], time_zone: ZoneInfo) -> DateOrder:
    """Decide by numbers above 12, then by the more compact sequence, then by `time_zone`."""
    numeric_dates = [written for written in written_dates if written.is_numeric]
    day_first_count = len({written for written in numeric_dates if written.month > 12})
    month_first_count = len({written for written in numeric_dates if written.day > 12})
    if day_first_count != month_first_count:
        return DateOrder(is_day_first=day_first_count > month_first_count)
    if len(set(written_dates)) >= MIN_DATE_COUNT_FOR_SEQUENCE:
        day_first_length = _measure_path_length(written_dates, is_day_first=True)
        month_first_length = _measure_path_length(written_dates, is_day_first=False)
        shorter_length, longer_length = sorted((day_first_length, month_first_length))
        if longer_length > MIN_PATH_LENGTH_RATIO * shorter_length:
            return DateOrder(is_day_first=day_first_length < month_first_length)
    return DateOrder(is_day_first=_is_day_first_zone(time_zone), is_ambiguous=True)


def _measure_path_length(written_dates: Sequence[WrittenDate], *, is_day_first: bool) -> int:
    """Return the approximate sum of the days between consecutive dates."""
    ordered_dates = (written.apply_order(is_day_first=is_day_first) for written in written_dates)
    days_of_year = (written.month * DAYS_PER_MONTH + written.day for written in ordered_dates)
    distances = (abs(second - first) for first, second in pairwise(days_of_year))
    return sum(min(distance, DAYS_PER_YEAR - distance) for distance in distances)


def _is_day_first_zone(time_zone: ZoneInfo) -> bool:
    if time_zone.key.startswith(DAY_FIRST_AMERICAN_ZONE_PREFIXES):
        return True
    return not time_zone.key.startswith(MONTH_FIRST_ZONE_PREFIXES)
