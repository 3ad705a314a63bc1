"""Pairs each time range in the document with the weekdays on which it recurs."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import time
from itertools import filterfalse

from sundue.extraction.clock_times import (
    RANGE_BOUND,
    RANGE_SEPARATOR,
    find_clock_times,
    find_time_ranges,
)
from sundue.extraction.dates.patterns import DATE, DATE_PATTERN
from sundue.extraction.labels import SpanCursor, compile_label_pattern, find_labelled_values
from sundue.extraction.layout.document import Line
from sundue.extraction.weekdays import ANY_NAME, WeekdaySet, find_weekday_sets

CONTACT_DETAILS_LINE_COUNT = 40
MAX_DAYS_LABEL_DISTANCE = 3
MAX_PLURAL_WEEKDAY_GAP = 45
MAX_ROOM_GAP = 30

PUNCTUATION = r"[\s.,:;@|/()\[\]\u00b7\u2022\u2010-\u2015-]"
REMARK = r"(?<=\()[a-z -]{3,15}\)"
TIME_ZONE = r"[ecmp][sd]?t|(?:eastern|central|mountain|pacific)(?: standard)?(?: time)?"
CONNECTING_WORD = (
    r"from|at|on|every|each|other|alternat\w+|between|weekly|times?|days?|hours|class|meeting"
    rf"|mornings?|afternoons?|evenings?|nights?|periods? \d+(?:\W+\d+)?|{TIME_ZONE}"
)

TIME_HINT_PATTERN = re.compile(r"\d(?::\d|\s?(?:[ap]\.?m|[-\u2010-\u2015\u2212~]|to\b))", re.I)
CONNECTOR_PATTERN = re.compile(
    rf"(?:{PUNCTUATION}|\b(?:{CONNECTING_WORD})\b|{REMARK})*", re.IGNORECASE
)
CONJUNCTION_PATTERN = re.compile(r"\s*[,;&/]?\s*(?:and|or)?\s*", re.IGNORECASE)
LINE_BREAK_PATTERN = re.compile(
    rf"{RANGE_BOUND}(?:{RANGE_SEPARATOR}\n|\n{RANGE_SEPARATOR}){RANGE_BOUND}"
    rf"|days?(?:,\n|,? (?:and|&)\n|,?\n(?:and|&) )(?:{ANY_NAME})",
    re.IGNORECASE,
)
# A start time and an end time in adjacent table columns.
TIME_COLUMNS_PATTERN = re.compile(r"(:\d\d(?: ?[ap]m)?)\t(?=\d\d?:\d\d)", re.IGNORECASE)
CLASS_PERIOD_PATTERN = re.compile(r"periods? $", re.IGNORECASE)
TRAILING_DATE_PATTERN = re.compile(rf"{DATE}[\s.,:(]*$", re.IGNORECASE)
LEADING_DATE_PATTERN = re.compile(rf"[\s.,(]*(?:the )?{DATE}", re.IGNORECASE)
RECURRENCE_PATTERN = re.compile(r"(?:\wdays|\b(?:every|weekly|hours|meets))\b", re.IGNORECASE)
DAYS_LABEL_PATTERN = compile_label_pattern(r"(?:(?:class|course|meeting|lecture) )*day")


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


@dataclass(frozen=True)
class _TimeMention:
    start_time: time
    end_time: time | None
    start: int
    end: int
    is_explicit: bool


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
    mentions = _find_time_mentions(text)
    unpaired_sets = find_weekday_sets(text) if mentions else []
    weekdays: tuple[int, ...] = ()
    previous_end = 0
    for mention in mentions:
        start, end = mention.start, mention.end
        if weekday_set := _find_paired_set(text, mention, unpaired_sets, previous_end):
            unpaired_sets.remove(weekday_set)
            start, end = min(start, weekday_set.start), max(end, weekday_set.end)
            weekdays = () if _is_dated(text, weekday_set) else weekday_set.weekdays
        cursor = SpanCursor(lines, line_index, text.count("\t", 0, start))
        shares_weekdays = previous_end and CONJUNCTION_PATTERN.fullmatch(text, previous_end, start)
        if not weekday_set and not shares_weekdays:
            weekdays = _find_neighbouring_weekdays(cursor, mention)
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
    if len(meeting_time.weekdays) > 1 and meeting_time.is_explicit:
        return False
    is_doubtful = not meeting_time.is_explicit or DATE_PATTERN.search(text) is not None
    return is_doubtful and not RECURRENCE_PATTERN.search(text)


def _find_time_mentions(text: str) -> list[_TimeMention]:
    ranges = [
        _TimeMention(found.start_time, found.end_time, found.start, found.end, found.is_explicit)
        for found in find_time_ranges(TIME_COLUMNS_PATTERN.sub(r"\1-", text))
        if not CLASS_PERIOD_PATTERN.search(text, 0, found.start)
    ]
    return ranges or [
        _TimeMention(found.value, None, found.start, found.end, is_explicit=True)
        for found in find_clock_times(text)
    ]


def _find_paired_set(
    text: str, mention: _TimeMention, weekday_sets: list[WeekdaySet], previous_end: int
) -> WeekdaySet | None:
    """Prefer the weekdays just before the time, then just after it, then further before it."""
    earlier = [days for days in weekday_sets if previous_end <= days.start < mention.start][::-1]
    later = [days for days in weekday_sets if days.start >= mention.end]
    if later and text[mention.end : later[0].start].lower() == " on ":
        return later[0]
    if earlier and CONNECTOR_PATTERN.fullmatch(text, earlier[0].end, mention.start):
        return earlier[0]
    if later and CONNECTOR_PATTERN.fullmatch(text, mention.end, later[0].start):
        # In "Mon 1-2 and 3-4, Wed 5-6" Wednesday belongs to the range that follows it.
        is_continuation = CONJUNCTION_PATTERN.fullmatch(text, previous_end, mention.start)
        follows_time = any(other.end == previous_end for other in find_time_ranges(text))
        return None if is_continuation and follows_time else later[0]
    if not (mention.is_explicit and mention.end_time):
        return None
    return next((days for days in earlier if _is_within_gap(text, days, mention.start)), None)


def _is_within_gap(text: str, weekday_set: WeekdaySet, time_start: int) -> bool:
    """A room or the term's dates may follow weekdays that evidently recur."""
    gap = time_start - weekday_set.end
    if _is_plural(text, weekday_set):
        return gap <= MAX_PLURAL_WEEKDAY_GAP
    return len(weekday_set.weekdays) > 1 and gap <= MAX_ROOM_GAP


def _is_plural(text: str, weekday_set: WeekdaySet) -> bool:
    return text[: weekday_set.end].lower().endswith("days")


def _is_dated(text: str, weekday_set: WeekdaySet) -> bool:
    """Return whether the weekday is part of a date, as that of an exam is."""
    if len(weekday_set.weekdays) > 1 or _is_plural(text, weekday_set):
        return False
    return bool(
        TRAILING_DATE_PATTERN.search(text, 0, weekday_set.start)
        or LEADING_DATE_PATTERN.match(text, weekday_set.end)
    )


def _find_neighbouring_weekdays(cursor: SpanCursor, mention: _TimeMention) -> tuple[int, ...]:
    """Return the weekdays that end the line above, start the line below, or have a label."""
    if not (mention.is_explicit and mention.end_time):
        return ()
    text = cursor.line.text
    span_before = text[: mention.start].rpartition("\t")[2]
    span_after = text[mention.end :].partition("\t")[0]
    for above in cursor.list_above(2)[:1]:
        for days in find_weekday_sets(above.text)[-1:]:
            gap = (
                "" if _is_within_gap(above.text, days, len(above.text)) else above.text[days.end :]
            )
            if CONNECTOR_PATTERN.fullmatch(f"{gap} {span_before}"):
                return () if _is_dated(above.text, days) else days.weekdays
    for below in cursor.list_below(2)[:1]:
        for days in find_weekday_sets(below.text)[:1]:
            if CONNECTOR_PATTERN.fullmatch(f"{span_after} {below.text[: days.start]}"):
                return () if _is_dated(below.text, days) else days.weekdays
    return _find_labelled_weekdays(cursor) if "time" in text.lower() else ()


def _find_labelled_weekdays(cursor: SpanCursor) -> tuple[int, ...]:
    first_index = max(0, cursor.line_index - MAX_DAYS_LABEL_DISTANCE)
    nearby_lines = cursor.lines[first_index : cursor.line_index + MAX_DAYS_LABEL_DISTANCE + 1]
    for value in find_labelled_values(nearby_lines, DAYS_LABEL_PATTERN):
        for weekday_set in find_weekday_sets(value.text):
            return weekday_set.weekdays
    return ()
