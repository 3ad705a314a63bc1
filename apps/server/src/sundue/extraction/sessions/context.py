"""The text around a meeting time that can say what it is and who holds it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from sundue.extraction.labels import SpanCursor
from sundue.extraction.sessions.meeting_times import MeetingTime

MAX_LABEL_WORD_COUNT = 7
MIN_PROSE_WORD_COUNT = 8
WRAPPED_LINE_COUNT = 2
HEADING_LINE_COUNT = 10

# A full stop after a short word is taken for an abbreviation: "Dr.", "Rm.", "Thurs.", "p.m.".
SENTENCE_END_PATTERN = re.compile(
    r"(?:(?<=\w{4})(?<!prof|tues|hurs|thur|weds|bldg)\.|[!?])\s", re.IGNORECASE
)
LABEL_END_PATTERN = re.compile(r":(?!\d\d|//)")
FUNCTION_WORD_PATTERN = re.compile(r"\b(?:the|will|is|are|be|you|we|to|of)\b", re.IGNORECASE)
ROOM_NUMBER_PATTERN = re.compile(r"(?<![\d#])[1-9]\d{2,3}\b")


@dataclass(frozen=True)
class Label:
    text: str
    has_value: bool
    """False for a heading or a column header, which describes the lines under it."""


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


def get_field_label(sentence_before: str) -> str:
    """Return "Lab" for "Class: MW 9-10; Lab: Elm Hall, ", and "" for a text without a label."""
    *fields, _ = LABEL_END_PATTERN.split(sentence_before)
    return fields[-1].rpartition(";")[2] if fields else ""


def get_sentence_after(meeting_time: MeetingTime) -> str:
    return SENTENCE_END_PATTERN.split(meeting_time.text_after)[0].partition(". ")[0]


def list_row_labels(cursor: SpanCursor) -> list[str]:
    """Return the labels to the left of `cursor` that have no value of their own, nearest first."""
    labels = (_parse_label(left.text) for left in cursor.list_left())
    return [label.text for label in labels if label and not label.has_value]


def iterate_labels_above(cursor: SpanCursor) -> Iterator[Label]:
    """Yield the headings, column headers and field labels above `cursor`, nearest first."""
    for above in cursor.list_above(HEADING_LINE_COUNT):
        if label := _parse_label(above.text):
            has_value_beside = above.span_index < cursor.span_index and bool(above.list_right())
            yield Label(label.text, label.has_value or has_value_beside)
        yield from (Label(text, has_value=True) for text in list_row_labels(above))


def is_prose(text: str) -> bool:
    return len(text.split()) >= MIN_PROSE_WORD_COUNT and bool(FUNCTION_WORD_PATTERN.search(text))


def _parse_label(text: str) -> Label | None:
    """Return the text before a colon, or a short text that is not a room."""
    label, *values = LABEL_END_PATTERN.split(text, maxsplit=1)
    is_short = len(label.split()) <= MAX_LABEL_WORD_COUNT
    if text.endswith(":") or (is_short and (values or not ROOM_NUMBER_PATTERN.search(label))):
        return Label(label, has_value=any(values))
    return None
