"""Finds the weekdays that belong to a time, on its line or on a neighbouring one."""

import re

from sundue.extraction.clock_times import (
    find_time_ranges,
)
from sundue.extraction.dates.patterns import DATE
from sundue.extraction.labels import SpanCursor, compile_label_pattern, find_labelled_values
from sundue.extraction.sessions.time_mentions import TimeMention
from sundue.extraction.vocabulary import TIME_ZONE
from sundue.extraction.weekdays import WeekdaySet, find_weekday_sets

MAX_DAYS_LABEL_DISTANCE = 3
MAX_PLURAL_WEEKDAY_GAP = 45
MAX_ROOM_GAP = 30

PUNCTUATION = r"[\s.,:;@|/()\[\]\u00b7\u2022\u2010-\u2015-]"
REMARK = r"(?<=\()[a-z -]{3,15}\)"
TIME_ZONE_NAME = r"(?:eastern|central|mountain|pacific)(?: standard)?(?: time)?"
CONNECTING_WORD = (
    r"from|at|on|every|each|other|alternat\w+|between|weekly|times?|days?|hours|class|meeting"
    rf"|mornings?|afternoons?|evenings?|nights?|periods? \d+(?:\W+\d+)?"
    rf"|{TIME_ZONE}|{TIME_ZONE_NAME}"
)

CONNECTOR_PATTERN = re.compile(
    rf"(?:{PUNCTUATION}|\b(?:{CONNECTING_WORD})\b|{REMARK})*", re.IGNORECASE
)
CONJUNCTION_PATTERN = re.compile(r"\s*[,;&/]?\s*(?:and|or)?\s*", re.IGNORECASE)
TRAILING_DATE_PATTERN = re.compile(rf"{DATE}[\s.,:(]*$", re.IGNORECASE)
LEADING_DATE_PATTERN = re.compile(rf"[\s.,(]*(?:the )?{DATE}", re.IGNORECASE)
DAYS_LABEL_PATTERN = compile_label_pattern(r"(?:(?:class|course|meeting|lecture) )*day")


def find_paired_set(
    text: str, mention: TimeMention, weekday_sets: list[WeekdaySet], previous_end: int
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


def is_dated(text: str, weekday_set: WeekdaySet) -> bool:
    """Return whether the weekday is part of a date, as that of an exam is."""
    if len(weekday_set.weekdays) > 1 or _is_plural(text, weekday_set):
        return False
    return bool(
        TRAILING_DATE_PATTERN.search(text, 0, weekday_set.start)
        or LEADING_DATE_PATTERN.match(text, weekday_set.end)
    )


def find_neighbouring_weekdays(cursor: SpanCursor, mention: TimeMention) -> tuple[int, ...]:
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
                return () if is_dated(above.text, days) else days.weekdays
    for below in cursor.list_below(2)[:1]:
        for days in find_weekday_sets(below.text)[:1]:
            if CONNECTOR_PATTERN.fullmatch(f"{span_after} {below.text[: days.start]}"):
                return () if is_dated(below.text, days) else days.weekdays
    return _find_labelled_weekdays(cursor) if "time" in text.lower() else ()


def _find_labelled_weekdays(cursor: SpanCursor) -> tuple[int, ...]:
    first_index = max(0, cursor.line_index - MAX_DAYS_LABEL_DISTANCE)
    nearby_lines = cursor.lines[first_index : cursor.line_index + MAX_DAYS_LABEL_DISTANCE + 1]
    for value in find_labelled_values(nearby_lines, DAYS_LABEL_PATTERN):
        for weekday_set in find_weekday_sets(value.text):
            return weekday_set.weekdays
    return ()
