"""Recognises a table's header row by its wording."""

import re
from collections.abc import Sequence

from sundue.extraction.dates.patterns import DATE_PATTERN, WEEKDAY

MAX_HEADER_WORD_COUNT = 12
MIN_COLUMN_NAME_COUNT = 2

COLUMN_NAME = (
    r"(?:date|day|week|wk|month|topic|theme|subject|content|reading|chapter|text|assignment"
    r"|homework|hw|due|deadline|deliverable|assessment|activit(?:y|ie)|lecture|class|session"
    r"|module|unit|lesson|lab|quiz(?:ze)?|exam|test|project|note|comment|detail|description|task"
    r"|item|event|weight(?:ing)?|point|percent(?:age)?|value|component|time|title|type|agenda"
    rf"|submission|discussion|tutorial|milestone|{WEEKDAY})s?"
)
COLUMN_NAME_PATTERN = re.compile(rf"\b{COLUMN_NAME}\b(?! ?#?\d)", re.IGNORECASE)
COLUMN_NAMES_ONLY_PATTERN = re.compile(rf"(?:\W*\b{COLUMN_NAME}\b)+\W*", re.IGNORECASE)
VALUE_PATTERN = re.compile(r"(?:week )?[\d.]+ ?%?", re.IGNORECASE)


def is_header(cell_texts: Sequence[str]) -> bool:
    if len(cell_texts) < MIN_COLUMN_NAME_COUNT:
        return False
    name_count = sum(
        len(text.split()) <= MAX_HEADER_WORD_COUNT and COLUMN_NAME_PATTERN.search(text) is not None
        for text in cell_texts
    )
    if name_count < max(MIN_COLUMN_NAME_COUNT, len(cell_texts) / 3):
        return False
    return not any(
        VALUE_PATTERN.fullmatch(text) or DATE_PATTERN.search(text) for text in cell_texts
    )


def is_header_continuation(text: str) -> bool:
    return COLUMN_NAMES_ONLY_PATTERN.fullmatch(text) is not None
