"""Tells an assistant's office hours from the instructor's."""

import re
from collections.abc import Iterator

from sundue.extraction.sessions.meeting_times import MeetingTime

CONTACT_BLOCK_LINE_COUNT = 12

ASSISTANT = (
    r"(?:teaching|course|graduate|lab|learning|instructional) (?:assistant|fellow)s?|assistants"
    r"|[gu]?ta['\u2019]?s?|t\.a|gsis?|tfs?|graders?|tutors?|preceptors?|si leaders?"
)
INSTRUCTOR = r"instructors?|professors?|prof|lecturers?|faculty|coordinator|dr"
ROLE_PATTERN = re.compile(
    rf"\b(?:(?P<assistant>{ASSISTANT})|(?P<instructor>{INSTRUCTOR}))\b", re.IGNORECASE
)
ASSISTANT_NAME_PATTERN = re.compile(
    rf"\b(?:{ASSISTANT}):\s*(\w{{3,}})|\b(\w{{3,}}) \((?:{ASSISTANT})\)", re.IGNORECASE
)
WORD_PATTERN = re.compile(r"\w+")


def is_held_by_assistant(meeting_time: MeetingTime) -> bool:
    """Decide by an assistant's name on the line, or else by the nearest role before the time."""
    if _mentions_assistant_name(meeting_time):
        return True
    for text in _iterate_context(meeting_time):
        if roles := list(ROLE_PATTERN.finditer(text)):
            return roles[-1].lastgroup == "assistant"
    return False


def _iterate_context(meeting_time: MeetingTime) -> Iterator[str]:
    yield meeting_time.text_before
    yield meeting_time.text_after.partition("\t")[0].partition(")")[0].rpartition("(")[2]
    for above in meeting_time.cursor.list_above(CONTACT_BLOCK_LINE_COUNT):
        yield from (cursor.text for cursor in (above, *above.list_left()))


def _mentions_assistant_name(meeting_time: MeetingTime) -> bool:
    cursor = meeting_time.cursor
    first_index = max(0, cursor.line_index - CONTACT_BLOCK_LINE_COUNT)
    names = {
        (match[1] or match[2]).lower()
        for line in cursor.lines[first_index : cursor.line_index + CONTACT_BLOCK_LINE_COUNT]
        if line is not cursor.line
        for match in ASSISTANT_NAME_PATTERN.finditer(line.text)
    }
    own_text = f"{meeting_time.text_before} {meeting_time.text_after}".lower()
    return not names.isdisjoint(WORD_PATTERN.findall(own_text))
