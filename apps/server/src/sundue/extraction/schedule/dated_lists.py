"""Finds where each dated list ends, so that its last date does not govern the text after it."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta
from itertools import groupby
from statistics import mode

from sundue.extraction.dates.arithmetic import ONE_WEEK
from sundue.extraction.schedule.segment import Role, Segment, group_dates_by_list

MAX_ENTRY_SEGMENT_COUNT = 40
MAX_LAST_ENTRY_SEGMENT_COUNT = 12
MAX_GAP_BETWEEN_ENTRIES = timedelta(days=45)
MIN_PROSE_LENGTH = 150
MIN_WEEKLY_ENTRY_COUNT = 3
MIN_WEEKLY_ENTRY_SHARE = 0.75

OTHER_SECTION_PATTERN = re.compile(
    r"(?:\w+\.?\s)?(?:grading|grades|course description|prerequisites"
    r"|attendance|(?:\w+ )?polic(?:y|ies)(?! (?:brief|memo|paper))"
    r"|academic (?:integrity|honesty))\b(?: \w+){0,2}(?::|$)",
    re.IGNORECASE,
)


def close_lists(segments: Sequence[Segment]) -> list[Segment]:
    """Return `segments` with a `list_index` per dated list, and no anchor between the lists."""
    entries = [list(entry) for _, entry in groupby(segments, key=lambda segment: segment.anchor)]
    closed: list[Segment] = []
    first_index = list_index = segments[0].list_index if segments else 0
    for entry, next_entry in zip(entries, [*entries[1:], None], strict=False):
        is_last = not next_entry or not _are_consecutive(entry, next_entry)
        length = _measure_entry(entry, is_last=is_last)
        closed += [replace(segment, list_index=list_index) for segment in entry[:length]]
        if is_last or length < len(entry):
            list_index = first_index + len(closed)
        closed += [replace(rest, anchor=None, list_index=list_index) for rest in entry[length:]]
    return closed


def mark_weekly_lists(segments: Sequence[Segment]) -> list[Segment]:
    weekly_dates = {
        (list_index, day)
        for list_index, dates in group_dates_by_list(segments).items()
        for day in _select_weekly_dates(dates)
    }
    return [
        replace(segment, is_in_weekly_list=True)
        if segment.anchor
        and segment.anchor.mentions
        and (segment.list_index, segment.anchor.first_date) in weekly_dates
        else segment
        for segment in segments
    ]


def _select_weekly_dates(dates: set[date]) -> list[date]:
    """Return the dates on the usual weekday if there is one for most weeks, and few others."""
    if len(dates) < MIN_WEEKLY_ENTRY_COUNT:
        return []
    usual_weekday = mode(day.weekday() for day in dates)
    weekly_dates = [day for day in dates if day.weekday() == usual_weekday]
    week_count = (max(dates) - min(dates)) / ONE_WEEK + 1
    is_weekly = len(weekly_dates) >= max(len(dates), week_count) * MIN_WEEKLY_ENTRY_SHARE
    return weekly_dates if is_weekly else []


def _are_consecutive(entry: Sequence[Segment], next_entry: Sequence[Segment]) -> bool:
    anchor, next_anchor = entry[0].anchor, next_entry[0].anchor
    if not anchor or not next_anchor or len(entry) > MAX_ENTRY_SEGMENT_COUNT:
        return False
    if not anchor.mentions or not next_anchor.mentions:
        return True
    return abs(next_anchor.first_date - anchor.first_date) <= MAX_GAP_BETWEEN_ENTRIES


def _measure_entry(entry: Sequence[Segment], *, is_last: bool) -> int:
    """Return how many segments precede the start of another section."""
    max_count = MAX_LAST_ENTRY_SEGMENT_COUNT if is_last else len(entry)
    for index, segment in enumerate(entry[1:max_count], start=1):
        if OTHER_SECTION_PATTERN.match(segment.text.masked) and not segment.is_list_item:
            return index
        if is_last and index > 1 and segment.heading != entry[1].heading and _is_prose(segment):
            return index - 1
    return max_count


def _is_prose(segment: Segment) -> bool:
    text = segment.text.masked
    return len(text) > MIN_PROSE_LENGTH or (segment.role is Role.NONE and text.endswith("."))
