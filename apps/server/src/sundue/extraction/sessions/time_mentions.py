"""The start and end times that a line may give to a weekly meeting."""

import re
from dataclasses import dataclass
from datetime import time

from sundue.extraction.clock_times import (
    find_clock_times,
    find_time_ranges,
)

# A later time without an end is a deadline.
LATEST_START_TIME = time(21)

# A start time and an end time in adjacent table columns.
TIME_COLUMNS_PATTERN = re.compile(r"(:\d\d(?: ?[ap]m)?)\t(?=\d\d?:\d\d)", re.IGNORECASE)
CLASS_PERIOD_PATTERN = re.compile(r"periods? $", re.IGNORECASE)


@dataclass(frozen=True)
class TimeMention:
    start_time: time
    end_time: time | None
    start: int
    end: int
    is_explicit: bool


def find_time_mentions(text: str) -> list[TimeMention]:
    """Return the ranges in `text` or, if it has none, its single times."""
    ranges = [
        TimeMention(found.start_time, found.end_time, found.start, found.end, found.is_explicit)
        for found in find_time_ranges(TIME_COLUMNS_PATTERN.sub(r"\1-", text))
        if not CLASS_PERIOD_PATTERN.search(text, 0, found.start)
    ]
    return ranges or [
        TimeMention(found.value, None, found.start, found.end, is_explicit=True)
        for found in find_clock_times(text)
        if found.value <= LATEST_START_TIME
    ]
