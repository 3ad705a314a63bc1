"""Recognises the dates that head a schedule entry, as opposed to dates within a sentence."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta

from sundue.extraction.dates.arithmetic import find_monday, find_next_weekday
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.dates.patterns import DASH
from sundue.extraction.schedule.masking import (
    DATE_MARK,
    TIME_MARK,
    WEEK_MARK,
    WEEKDAY_MARK,
    MaskedText,
)
from sundue.extraction.schedule.segment import Anchor
from sundue.extraction.vocabulary import CLASS_ACTIVITY_NOUN, NOUN, NUMBER_WORD

MAX_TOPIC_LENGTH = 70

ENTRY_NAME = r"(?:week|class|lecture|lec|session|day|module|unit|lesson|meeting|topic|seminar|part)"
ENTRY_NUMBER = (
    rf"(?:\d\d?[a-z]?|[ivx]+|{NUMBER_WORD}|eleven|twelve|\w+teen|of|beginning|starting)\b"
)
ENTRY_LABEL = rf"(?:{WEEK_MARK}++|{ENTRY_NAME}s?\.? ?#?{ENTRY_NUMBER}|w?\d\d?(?:\.\d)?\b)"
DAY_MARKS = f"{DATE_MARK}{WEEKDAY_MARK}"
PUNCTUATION = rf"[^\w{DAY_MARKS}{WEEK_MARK}]*+"
DATE_LIST = rf"[{DAY_MARKS}]++(?:(?:{PUNCTUATION}and)?{PUNCTUATION}[{DAY_MARKS}]++)*+"

LEADING_ANCHOR_PATTERN = re.compile(
    rf"{PUNCTUATION}(?:{ENTRY_LABEL}{PUNCTUATION}){{0,3}}{DATE_LIST}(?:(?: at|,)? {TIME_MARK}+)?"
    rf"|{PUNCTUATION}{WEEK_MARK}+",
    re.IGNORECASE,
)
INNER_DATES_PATTERN = re.compile(rf"(?={DATE_MARK}){DATE_LIST}", re.IGNORECASE)
ENTRY_LABEL_PATTERN = re.compile(rf"{PUNCTUATION}(?!\d){ENTRY_LABEL}", re.IGNORECASE)
WEEK_TITLE_PATTERN = re.compile(rf"{WEEK_MARK}+ \w")
PLAIN_HEADING_PATTERN = re.compile(
    rf"[^\"\u201c]{{3,{MAX_TOPIC_LENGTH}}}"
    rf"(?: \({DATE_LIST}\)$| {DASH} {DATE_LIST}$|\t{DATE_LIST}(?:\t|$))"
)
DATE_FIELD_PATTERN = re.compile(rf"dates?:\s{DATE_LIST}", re.IGNORECASE)
NOT_A_HEADING_PATTERN = re.compile(r"\b(?:due|deadline|by)\b|^dates?:", re.IGNORECASE)
COURSEWORK_PATTERN = re.compile(rf"(?!{CLASS_ACTIVITY_NOUN}){NOUN}|\bfinal\b", re.IGNORECASE)
WORD_PATTERN = re.compile(r"\w")
WEEK_START_PATTERN = re.compile(
    r"\b(?:week|wk)\.? (?:of|beginning|starting|commencing|begins|start)\b|\bw/[bc]\b",
    re.IGNORECASE,
)


def split_anchor(
    text: MaskedText, current: Anchor | None, *, is_heading: bool = False
) -> tuple[Anchor | None, MaskedText]:
    """Return the anchor that `text` sets, if any, and the text without it."""
    if not text.marks or _is_named_after_week(text, current):
        return None, text
    leading = LEADING_ANCHOR_PATTERN.match(text.masked)
    dates = None if leading and DATE_MARK in leading[0] else _find_heading_dates(text, is_heading)
    if dates and _is_dated_title(text, dates):
        # Within a schedule, "Risk assessment (Sep 14)" is an entry, whatever else it may be.
        return (build_anchor(text, current) if current else None), text
    if dates:
        rest = text.get_slice(0, dates.start()).append_text(text.get_slice(dates.end()))
        return build_anchor(text.get_slice(0, dates.end()), current), rest
    if leading and (anchor := build_anchor(text.get_slice(0, leading.end()), current)):
        return anchor, text.get_slice(len(leading[0].rstrip(TIME_MARK)))
    return (
        build_anchor(text, current) if DATE_FIELD_PATTERN.fullmatch(text.masked) else None
    ), text


def _is_named_after_week(text: MaskedText, current: Anchor | None) -> bool:
    """Within week 3, "Week 3 report" is a title."""
    is_same_week = current is not None and text.week_numbers == [current.week_number]
    return is_same_week and WEEK_TITLE_PATTERN.match(text.masked) is not None


def _find_heading_dates(text: MaskedText, is_heading: bool) -> re.Match[str] | None:
    """Find the dates after the topic in "Class 5: Deltas (Sep 14)"."""
    dates = INNER_DATES_PATTERN.search(text.masked)
    if dates is None or NOT_A_HEADING_PATTERN.search(text.masked, 0, dates.start()):
        return None
    if ENTRY_LABEL_PATTERN.match(text.masked):
        is_last = not WORD_PATTERN.search(text.masked, dates.end())
        return dates if is_last or dates.start() <= MAX_TOPIC_LENGTH else None
    return dates if is_heading or PLAIN_HEADING_PATTERN.match(text.masked) else None


def _is_dated_title(text: MaskedText, dates: re.Match[str]) -> bool:
    names_coursework = COURSEWORK_PATTERN.search(text.masked, 0, dates.start())
    return names_coursework is not None and not ENTRY_LABEL_PATTERN.match(text.masked)


def build_anchor(text: MaskedText, current: Anchor | None) -> Anchor | None:
    """Build the anchor that `text` states. A lone weekday is a day of the `current` week."""
    week_number = next(iter(text.week_numbers), None)
    if text.dates:
        if week_number is None and current and not current.mentions:
            week_number = current.week_number
        return Anchor(tuple(text.dates), week_number, bool(WEEK_START_PATTERN.search(text.masked)))
    if week_number is not None:
        return Anchor((), week_number, weekday=next(iter(text.weekdays), None))
    if len(text.weekdays) == 1 and current:
        return narrow_anchor(current, text.weekdays[0])
    return None


def narrow_anchor(anchor: Anchor, weekday: int) -> Anchor:
    """Return the day of the anchor's week that has the ISO `weekday`."""
    if not anchor.mentions:
        return replace(anchor, weekday=weekday)
    day = find_next_weekday(anchor.first_date, weekday)
    return Anchor((DateMention(0, 0, anchor.mentions[0].text, day, day),), anchor.week_number)


def find_week_starts(anchors: Sequence[Anchor], term_start: date | None) -> dict[int, date]:
    """Return the Monday of each numbered week whose dates the syllabus states."""
    votes = Counter(
        (anchor.week_number, find_monday(anchor.first_date))
        for anchor in anchors
        if anchor.mentions and anchor.week_number is not None
    )
    week_starts = {1: find_monday(term_start)} if term_start else {}
    return week_starts | {week: monday for (week, monday), _ in reversed(votes.most_common())}


def resolve_week(anchor: Anchor, week_starts: dict[int, date]) -> Anchor:
    """Give dates to an anchor that has only a week number, from the nearest dated week."""
    week_number = anchor.week_number
    if anchor.mentions or week_number is None or not week_starts:
        return anchor
    known_week = min(week_starts, key=lambda week: abs(week - week_number))
    monday = week_starts[known_week] + timedelta(weeks=week_number - known_week)
    mention = DateMention(0, 0, f"Week {week_number}", monday, monday)
    week = Anchor((mention,), week_number, is_week_start=True)
    return narrow_anchor(week, anchor.weekday) if anchor.weekday else week
