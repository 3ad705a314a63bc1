"""Dates written "9.14" or "9-14", which in most syllabi are sections and page ranges."""

import re
from collections.abc import Iterable

from sundue.extraction.dates.patterns import DAY, NOT_A_QUANTITY, WEEKDAY_PREFIX

MIN_SHORT_DATE_COUNT = 5
MAX_ENTRY_PREFIX_LENGTH = 30
# Three in five days of a month are above 12, unlike section numbers.
MIN_LATE_DAY_SHARE = 0.3

SHORT_DATE_PATTERN = re.compile(
    rf"(?P<lead>^|[\t(]|: |\b(?:due|on|by) |{WEEKDAY_PREFIX})"
    rf"(?P<first>{DAY})[.-](?P<second>{DAY}){NOT_A_QUANTITY}(?!-\d\d?\b(?!\.)|\w)",
    re.IGNORECASE,
)


def uses_short_dates(texts: Iterable[str], other_date_count: int) -> bool:
    pairs = [
        sorted((int(match["first"]), int(match["second"])))
        for text in texts
        if (match := SHORT_DATE_PATTERN.search(text[:MAX_ENTRY_PREFIX_LENGTH]))
    ]
    late_day_count = sum(smaller <= 12 < larger for smaller, larger in pairs)
    is_frequent = len(pairs) >= max(MIN_SHORT_DATE_COUNT, 2 * other_date_count)
    return is_frequent and late_day_count >= len(pairs) * MIN_LATE_DAY_SHARE


def rewrite_short_dates(text: str) -> str:
    """Return `text`, at the same length, with a slash in each short date."""
    return SHORT_DATE_PATTERN.sub(r"\g<lead>\g<first>/\g<second>", text)
