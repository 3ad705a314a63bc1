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
    rf"(?P<first>{DAY})(?P<separator>[.-])(?P<second>{DAY}){NOT_A_QUANTITY}(?!-\d\d?\b(?!\.)|\w)",
    re.IGNORECASE,
)


def find_short_date_separator(texts: Iterable[str], other_date_count: int) -> str | None:
    """Return "." or "-" if most of the schedule's dates are written with it."""
    searches = (SHORT_DATE_PATTERN.search(text, 0, MAX_ENTRY_PREFIX_LENGTH) for text in texts)
    matches = [match for match in searches if match]
    for separator in ".-":
        pairs = [
            sorted((int(match["first"]), int(match["second"])))
            for match in matches
            if match["separator"] == separator
        ]
        late_day_count = sum(smaller <= 12 < larger for smaller, larger in pairs)
        is_frequent = len(pairs) >= max(MIN_SHORT_DATE_COUNT, 2 * other_date_count)
        if is_frequent and late_day_count >= len(pairs) * MIN_LATE_DAY_SHARE:
            return separator
    return None


def rewrite_short_dates(text: str, separator: str) -> str:
    """Return `text`, at the same length, with a slash in each date that has `separator`."""

    def rewrite_match(match: re.Match[str]) -> str:
        is_date = match["separator"] == separator
        return f"{match['lead']}{match['first']}/{match['second']}" if is_date else match[0]

    return SHORT_DATE_PATTERN.sub(rewrite_match, text)
