"""Finds the room of a meeting time."""

import re
from itertools import dropwhile, takewhile

from sundue.extraction.clock_times import CLOCK_TIME_PATTERN
from sundue.extraction.dates.patterns import DATE
from sundue.extraction.labels import compile_label_pattern, find_labelled_values
from sundue.extraction.sessions.meeting_times import MeetingTime
from sundue.extraction.weekdays import ANY_NAME
from sundue.kinds import ClassSessionKind

MAX_LOCATION_WORD_COUNT = 6
MAX_LOCATION_PART_COUNT = 2
MAX_LABEL_LINE_DISTANCE = 8

ROOM_NUMBER = r"[a-z]{2}.*\d|\d.*[a-z]{2}|\b[a-z]\d{3}|\d{3}[a-z]\b"
BUILDING = r"\b(?:hall|building|bldg|cent(?:er|re)|library|auditorium|theat(?:er|re)|lounge)\b"
REMOTE = r"^(?:zoom|online|remote|virtual|teams|webex)$"
NOT_A_ROOM = (
    r"\b(?:sections?|sec|crn|credits?|units?|hours?|hrs|weeks?|term|appointment|phone|ext|period"
    rf"|fall|spring|summer|winter|\w+mester|will|is|are|{ANY_NAME})\b"
    rf"|@|\.[a-z]{{3}}\b|\d{{5}}|\d{{3}}\W\d{{4}}|{DATE}|\b\d\d?\s?[-\u2013]\s?\d"
    r"|^(?:lab|lecture|discussion|recitation|tutorial|group) \d\d?$"
)

LOCATION_PATTERN = re.compile(f"{ROOM_NUMBER}|{BUILDING}|{REMOTE}", re.IGNORECASE)
REMOTE_PATTERN = re.compile(REMOTE, re.IGNORECASE)
NOT_A_ROOM_PATTERN = re.compile(NOT_A_ROOM, re.IGNORECASE)
DELIMITER_PATTERN = re.compile(
    r"https?://\S+|[\t,;:()\[\]|/\u00b7\u2022]|\s[-\u2013\u2014@]\s|(?<=\w{3})\.\s"
    r"|\b(?:in(?: the)?|at|on|via|or|from|during|for|and)\b",
    re.IGNORECASE,
)
BARE_ROOM_NUMBER_PATTERN = re.compile(r"\d[\d.-]{1,5}")
ROOM_LABEL_PATTERN = compile_label_pattern(
    r"(?:(?:class|course|lecture|meeting|building) ?/? ?)*"
    r"(?:location|room(?: number)?|place|venue|where)"
)
OFFICE_LABEL_PATTERN = compile_label_pattern(r"office(?: location| room| address| number)?")


def find_location(
    meeting_time: MeetingTime, kind: ClassSessionKind, *, is_assistant_hours: bool
) -> str | None:
    """Look after the time, before it, at a nearby "Room" or "Office" field, then below it."""
    text_before = meeting_time.text_before.rpartition("\t")[2]
    _, label_separator, after_label = text_before.rpartition(": ")
    _, preposition, after_preposition = text_before.rpartition(" in ")
    # A distant field describes the lecture's room or the instructor's office.
    is_secondary = is_assistant_hours or kind in (ClassSessionKind.LAB, ClassSessionKind.DISCUSSION)
    max_label_distance = 1 if is_secondary else MAX_LABEL_LINE_DISTANCE
    return (
        _parse_location(_cut_at_next_label(meeting_time.text_after))
        or (_parse_location(after_preposition) if preposition else None)
        or (_parse_location(after_label) if label_separator else None)
        or _find_labelled_location(meeting_time, kind, max_label_distance)
        or _find_location_below(meeting_time)
    )


def _cut_at_next_label(text: str) -> str:
    """Drop a neighbouring field, such as the "Office: 12 Elm Hall" of a second column."""
    before_colon, colon, _ = text.partition(": ")
    return before_colon.rpartition("\t")[0] or before_colon if colon else text


def _find_labelled_location(
    meeting_time: MeetingTime, kind: ClassSessionKind, distance: int
) -> str | None:
    cursor = meeting_time.cursor
    is_office = kind is ClassSessionKind.OFFICE_HOURS
    first_index = max(0, cursor.line_index - distance)
    values = find_labelled_values(
        cursor.lines[first_index : cursor.line_index + distance + 1],
        OFFICE_LABEL_PATTERN if is_office else ROOM_LABEL_PATTERN,
    )
    own_index = cursor.line_index - first_index
    for value in sorted(values, key=lambda value: abs(value.cursor.line_index - own_index)):
        if BARE_ROOM_NUMBER_PATTERN.fullmatch(value.text):
            return value.text
        if location := _parse_location(value.text):
            return location
    return None


def _find_location_below(meeting_time: MeetingTime) -> str | None:
    for below in meeting_time.cursor.list_below(1):
        if ":" not in below.text and len(below.text.split()) <= MAX_LOCATION_WORD_COUNT:
            return _parse_location(below.text)
    return None


def _parse_location(text: str) -> str | None:
    """Return the first run of fragments that name a building or a room."""
    fragments = DELIMITER_PATTERN.split(CLOCK_TIME_PATTERN.sub(",", text))
    candidates = filter(None, (fragment.strip(" .-") for fragment in fragments))
    parts = list(
        takewhile(_is_location, dropwhile(lambda part: not _is_location(part), candidates))
    )
    rooms = [part for part in parts if not REMOTE_PATTERN.match(part)]
    return ", ".join(rooms[:MAX_LOCATION_PART_COUNT] or parts[:1]) or None


def _is_location(text: str) -> bool:
    return (
        len(text.split()) <= MAX_LOCATION_WORD_COUNT
        and LOCATION_PATTERN.search(text) is not None
        and NOT_A_ROOM_PATTERN.search(text) is None
    )
