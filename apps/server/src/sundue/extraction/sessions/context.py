"""The text around a meeting time that can say what it is and who holds it."""

import re

from sundue.extraction.labels import SpanCursor
from sundue.extraction.sessions.meeting_times import MeetingTime

MAX_LABEL_WORD_COUNT = 7
MIN_PROSE_WORD_COUNT = 8
WRAPPED_LINE_COUNT = 2

# A full stop after a short word is taken for an abbreviation: "Dr.", "Rm.", "Thurs.", "p.m.".
SENTENCE_END_PATTERN = re.compile(
    r"(?:(?<=\w{4})(?<!prof|tues|hurs|thur|weds|bldg)\.|[!?])\s", re.I
)
LABEL_END_PATTERN = re.compile(r":(?!\d\d|//)")
FUNCTION_WORD_PATTERN = re.compile(r"\b(?:the|will|is|are|be|you|we|to|of)\b", re.IGNORECASE)
ROOM_NUMBER_PATTERN = re.compile(r"(?<![\d#])[1-9]\d{2,3}\b")


def get_sentence_before(meeting_time: MeetingTime) -> str:
    """Return the start of the meeting time's sentence, from earlier lines if it wraps."""
    text = meeting_time.text_before.rpartition("\t")[2]
    for above in meeting_time.cursor.list_above(WRAPPED_LINE_COUNT):
        if LABEL_END_PATTERN.search(text) or meeting_time.cursor.span_index > above.span_index:
            break
        if not is_prose(above.text):
            break
        text = f"{above.text} {text}"
    return SENTENCE_END_PATTERN.split(text)[-1]


def get_sentence_after(meeting_time: MeetingTime) -> str:
    return SENTENCE_END_PATTERN.split(meeting_time.text_after)[0].partition(". ")[0]


def list_row_labels(cursor: SpanCursor) -> list[str]:
    """Return the labels to the left of `cursor` that have no value of their own, nearest first."""
    return [
        label
        for left in cursor.list_left()
        if (label := _get_label(left.text)) and len(label) >= len(left.text.rstrip(": "))
    ]


def list_labels_above(cursor: SpanCursor, line_count: int) -> list[str]:
    """Return the headings, column headers and hanging labels above `cursor`, nearest first."""
    return [
        label
        for above in cursor.list_above(line_count)
        for label in (_get_label(above.text), *list_row_labels(above))
        if label
    ]


def is_prose(text: str) -> bool:
    return len(text.split()) >= MIN_PROSE_WORD_COUNT and bool(FUNCTION_WORD_PATTERN.search(text))


def _get_label(text: str) -> str | None:
    """Return the text before a colon, or a short text that is not a room."""
    label, *value = LABEL_END_PATTERN.split(text, maxsplit=1)
    if value == [""]:
        return label
    if len(label.split()) > MAX_LABEL_WORD_COUNT:
        return None
    return label if value or not ROOM_NUMBER_PATTERN.search(label) else None
