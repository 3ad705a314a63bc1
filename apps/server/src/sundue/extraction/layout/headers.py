"""Recognises a table's header row by its wording."""

import re
from collections.abc import Sequence

from sundue.extraction.dates.patterns import DATE_PATTERN, DIGIT_PATTERN, WEEKDAY
from sundue.extraction.layout.document import Line

MAX_HEADER_WORD_COUNT = 8
MAX_UNRULED_HEADER_WORD_COUNT = 4
MIN_COLUMN_NAME_COUNT = 2

COLUMN_NAME = (
    r"(?:date|day|week|wk|month|topic|theme|subject|content|reading|chapter|text|assignment"
    r"|homework|hw|due|deadline|deliverable|assessment|activit(?:y|ie)|lecture|class|session"
    r"|module|unit|lesson|lab|quiz(?:ze)?|exam|test|project|note|comment|detail|description|task"
    r"|item|event|weight(?:ing)?|point|percent(?:age)?|value|component|time|title|type|agenda"
    rf"|when|what|prep(?:aration)?|work|focus|material|problem set|pset|to do|turn in"
    rf"|submission|discussion|tutorial|recitation|milestone|{WEEKDAY}|^(?:m|tu?|w|th|r|f)$)s?"
)
COLUMN_NAME_PATTERN = re.compile(rf"\b{COLUMN_NAME}\b(?! ?#?\d)", re.IGNORECASE)
COLUMN_NAMES_ONLY_PATTERN = re.compile(rf"(?:\W*\b{COLUMN_NAME}\b)+\W*", re.IGNORECASE)
TIME_COLUMN_NAME_PATTERN = re.compile(
    rf"\b(?:dates?|days?|weeks?|wk|deadlines?|session|end|(?<=.)due|{WEEKDAY})\b", re.IGNORECASE
)
VALUE_PATTERN = re.compile(r"(?:week |.*# ?)?[\d.]+ ?%?", re.IGNORECASE)


def is_header(cell_texts: Sequence[str]) -> bool:
    if len(cell_texts) < MIN_COLUMN_NAME_COUNT:
        return False
    name_count = sum(_is_column_name(text.partition("\n")[0]) for text in cell_texts)
    if name_count < max(MIN_COLUMN_NAME_COUNT, len(cell_texts) / 3):
        return False
    return not any(
        VALUE_PATTERN.fullmatch(text) or DATE_PATTERN.search(text) for text in cell_texts
    )


def is_header_line(line: Line) -> bool:
    """Apply a stricter test to a line, which lacks a table's borders as evidence."""
    names = [span.text.partition("(")[0] for span in line.spans]
    return (
        is_header(names)
        and TIME_COLUMN_NAME_PATTERN.search(line.text) is not None
        and all(len(name.split()) <= MAX_UNRULED_HEADER_WORD_COUNT for name in names)
        and not any(DIGIT_PATTERN.search(name) or name.endswith(".") for name in names[:2])
    )


def is_header_continuation(text: str) -> bool:
    return COLUMN_NAMES_ONLY_PATTERN.fullmatch(text) is not None


def _is_column_name(text: str) -> bool:
    name = text.partition("(")[0]
    return len(name.split()) <= MAX_HEADER_WORD_COUNT and bool(COLUMN_NAME_PATTERN.search(name))
