"""Pairs each time range in the document with the weekdays on which it recurs."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import time
from itertools import filterfalse

from sundue.extraction.clock_times import (
    RANGE_BOUND,
    RANGE_SEPARATOR,
)
from sundue.extraction.dates.patterns import DATE_PATTERN
from sundue.extraction.labels import SpanCursor
from sundue.extraction.layout.document import Line
from sundue.extraction.sessions.time_mentions import find_time_mentions
from sundue.extraction.sessions.weekday_pairing import (
    CONJUNCTION_PATTERN,
    find_neighbouring_weekdays,
    find_paired_set,
    is_dated,
)
from sundue.extraction.weekdays import ANY_NAME, find_weekday_sets

CONTACT_DETAILS_LINE_COUNT = 40

TIME_HINT_PATTERN = re.compile(
    r"\d(?::\d|\s?(?:[ap]\.?m|[-\u2010-\u2015\u2212~]|to\b))", re.IGNORECASE
)
LINE_BREAK_PATTERN = re.compile(
    rf"{RANGE_BOUND}(?:{RANGE_SEPARATOR}\n|\n{RANGE_SEPARATOR}){RANGE_BOUND}"
    rf"|days?(?:,\n|,? (?:and|&)\n|,?\n(?:and|&) )(?:{ANY_NAME})",
    re.IGNORECASE,
)
RECURRENCE_PATTERN = re.compile(r"(?:\wdays|\b(?:every|weekly|hours|meets))\b", re.IGNORECASE)


@dataclass(frozen=True)
class MeetingTime:
    weekdays: tuple[int, ...]
    start_time: time
    end_time: time | None
    is_explicit: bool
    """False for a range such as "1-3", which has neither minutes nor am or pm."""
    cursor: SpanCursor
    """The span in which the meeting time starts."""
    text_before: str
    """The rest of the line, with tabs between its spans; likewise `text_after`."""
    text_after: str


def find_meeting_times(lines: Sequence[Line]) -> list[MeetingTime]:
    """Return every weekly time, be it a class's or a help desk's."""
    meeting_times: list[MeetingTime] = []
    for line_index, line in enumerate(lines):
        if not TIME_HINT_PATTERN.search(line.text):
            continue
        previous_text = lines[line_index - 1].text if line_index else ""
        if LINE_BREAK_PATTERN.search(f"{previous_text}\n{line.text}"):
            joined_text = f"{previous_text} {line.spans[0].text}"
            meeting_times += _find_in_text(joined_text, lines, line_index - 1)
        meeting_times += _find_in_text(line.text, lines, line_index)
    return list(filterfalse(_is_schedule_entry, meeting_times))


def _find_in_text(text: str, lines: Sequence[Line], line_index: int) -> Iterator[MeetingTime]:
    mentions = find_time_mentions(text)
    unpaired_sets = find_weekday_sets(text) if mentions else []
    weekdays: tuple[int, ...] = ()
    previous_end = 0
    for mention in mentions:
        start, end = mention.start, mention.end
        if weekday_set := find_paired_set(text, mention, unpaired_sets, previous_end):
            unpaired_sets.remove(weekday_set)
            start, end = min(start, weekday_set.start), max(end, weekday_set.end)
            weekdays = () if is_dated(text, weekday_set) else weekday_set.weekdays
        cursor = SpanCursor(lines, line_index, text.count("\t", 0, start))
        shares_weekdays = previous_end and CONJUNCTION_PATTERN.fullmatch(text, previous_end, start)
        if not weekday_set and not shares_weekdays:
            weekdays = find_neighbouring_weekdays(cursor, mention)
        previous_end = end
        if weekdays:
            yield MeetingTime(
                weekdays=weekdays,
                start_time=mention.start_time,
                end_time=mention.end_time,
                is_explicit=mention.is_explicit,
                cursor=cursor,
                text_before=text[:start],
                text_after=text[end:],
            )


def _is_schedule_entry(meeting_time: MeetingTime) -> bool:
    """Past the contact details, a lone weekday beside a date or a bare "3-4" is a single day."""
    if meeting_time.cursor.line_index < CONTACT_DETAILS_LINE_COUNT:
        return False
    text = meeting_time.cursor.line.text
    is_explicit_range = meeting_time.is_explicit and meeting_time.end_time is not None
    if len(meeting_time.weekdays) > 1 and is_explicit_range:
        return False
    is_doubtful = not is_explicit_range or DATE_PATTERN.search(text) is not None
    return is_doubtful and not RECURRENCE_PATTERN.search(text)
