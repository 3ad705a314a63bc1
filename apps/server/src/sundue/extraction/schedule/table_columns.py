"""Classifies the columns of a table by their headers and their content."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from sundue.extraction.dates import patterns
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Row, Table
from sundue.extraction.schedule.masking import MaskedText, mask_text
from sundue.extraction.schedule.partial_dates import MONTH_ONLY_PATTERN
from sundue.extraction.schedule.roles import DUE_PATTERN, classify_label
from sundue.extraction.schedule.segment import Role
from sundue.extraction.vocabulary import CLASS_ACTIVITY_NOUN, NOUN, NOUN_PATTERN

MIN_MATCHING_CELL_SHARE = 0.5
MIN_DATE_SHARE_UNDER_DATE_HEADER = 0.2
MAX_WORD_COUNT_BESIDE_DATE = 4
MIN_COURSEWORK_CELL_COUNT = 3

DATE_HEADER_PATTERN = re.compile(r"\b(?:dates?|when|deadlines?|due)\b", re.IGNORECASE)
CLOSING_HEADER_PATTERN = re.compile(r"\b(?:clos(?:es?|ing)|^ends?)\b", re.IGNORECASE)
GRADING_DATE_HEADER_PATTERN = re.compile(
    r"\b(?:evaluation|return(?:ed)?|grad(?:ed|ing|es)|feedback|late|solutions?)\b", re.IGNORECASE
)
WEEK_HEADER_PATTERN = re.compile(r"\W*(?:weeks?|wk)\b", re.IGNORECASE)
WEIGHT_HEADER_PATTERN = re.compile(r"%|\b(?:weight|percent)", re.IGNORECASE)
WEEK_CELL_PATTERN = re.compile(r"(?:(?:week|wk|w)\.? ?#?)?(?P<number>\d\d?)\W*", re.IGNORECASE)
WEEKDAY_CELL_PATTERN = re.compile(
    rf"(?:{patterns.WEEKDAY}|{patterns.WEEKDAY_CODE})\W*", re.IGNORECASE
)
PARTIAL_DATE_CELL_PATTERN = re.compile(
    rf"(?:{patterns.WEEKDAY_PREFIX})?\d\d?(?:\W{{1,3}}\d\d?)?\D{{0,7}}", re.IGNORECASE
)
VAGUE_HEADER_PATTERN = re.compile(
    r"(?:note|comment|remark|reminder|event|item|detail|name|title|other|activit(?:y|ie))?s?\W*",
    re.IGNORECASE,
)
POINTS_HEADER_PATTERN = re.compile(r"\b(?:points?|pts|marks?|value)\b", re.IGNORECASE)
GRADED_WORK_PATTERN = re.compile(rf"(?:\S+ ){{0,2}}(?!{CLASS_ACTIVITY_NOUN}){NOUN}", re.IGNORECASE)
NUMBERED_ITEM_PATTERN = re.compile(r"#\d|.*\w.*\bdue\b", re.IGNORECASE)
CONTENT_WORD_PATTERN = re.compile(r"\b(?!week|module|unit|due|class)[^\W\d]{3,}", re.IGNORECASE)


class ColumnKind(Enum):
    TEXT = auto()
    WEEK_NUMBER = auto()
    MONTH = auto()
    WEEKDAY = auto()
    CLASS_DATE = auto()
    RELEASE_DATE = auto()
    DUE_DATE = auto()
    GRADING_DATE = auto()
    WEIGHT = auto()
    POINTS = auto()


@dataclass(frozen=True, eq=False)
class Column:
    index: int
    kind: ColumnKind
    role: Role
    header: MaskedText
    has_words: bool


def classify_columns(table: Table, calendar: CourseCalendar) -> list[Column]:
    columns: list[Column] = []
    body_rows = [row for row in table.rows if len(row.cells) > 1]
    for index, header in enumerate(table.headers):
        cells = {cell for row in body_rows for cell in row.cells if cell.column_index == index}
        texts = [mask_text(cell.single_line_text, calendar) for cell in cells]
        # Beside a column of months, bare numbers are dates whatever their header.
        follows_months = columns and columns[-1].kind is ColumnKind.MONTH
        kind = _classify_column("date" if follows_months else header, texts)
        has_words = bool(texts) and _is_typical(texts, _count_content_words)
        header_text = mask_text(header, calendar)
        columns.append(Column(index, kind, _find_role(header, texts), header_text, has_words))
    return columns


def select_columns(columns: Sequence[Column], *kinds: ColumnKind) -> list[Column]:
    return [column for column in columns if column.kind in kinds]


def list_cell_texts(row: Row, columns: Sequence[Column], kind: ColumnKind) -> list[str]:
    return [cell.single_line_text for cell in row.cells if columns[cell.column_index].kind is kind]


def _find_role(header: str, texts: Sequence[MaskedText]) -> Role:
    """A column headed "Notes", or not at all, lists coursework if most of its cells name some."""
    role = classify_label(header)
    is_varied = len({text.original for text in texts}) >= MIN_COURSEWORK_CELL_COUNT
    if is_varied and VAGUE_HEADER_PATTERN.fullmatch(header):
        is_coursework = _is_typical(texts, lambda text: GRADED_WORK_PATTERN.match(text.masked))
        return Role.COURSEWORK if is_coursework else role
    return role


def _classify_column(header: str, texts: Sequence[MaskedText]) -> ColumnKind:
    if not texts:
        return ColumnKind.TEXT
    if _is_typical(texts, lambda text: MONTH_ONLY_PATTERN.fullmatch(text.original)):
        return ColumnKind.MONTH
    if _is_date_column(header, texts):
        return _classify_date_column(header)
    is_week_column = WEEK_HEADER_PATTERN.match(header) or any(text.week_numbers for text in texts)
    if is_week_column and _is_typical(
        texts, lambda text: WEEK_CELL_PATTERN.fullmatch(text.original)
    ):
        return ColumnKind.WEEK_NUMBER
    if _is_typical(texts, lambda text: WEEKDAY_CELL_PATTERN.fullmatch(text.original)):
        return ColumnKind.WEEKDAY
    has_weights = WEIGHT_HEADER_PATTERN.search(header) or _is_typical(
        texts, lambda text: text.weights
    )
    is_numeric = _is_typical(texts, lambda text: _count_content_words(text) <= bool(text.weights))
    if has_weights and is_numeric:
        return ColumnKind.WEIGHT
    return (
        ColumnKind.POINTS
        if is_numeric and POINTS_HEADER_PATTERN.search(header)
        else ColumnKind.TEXT
    )


def _is_date_column(header: str, texts: Sequence[MaskedText]) -> bool:
    if not DATE_HEADER_PATTERN.search(header):
        return _is_typical(texts, _is_date_cell)
    if _is_typical(texts, _names_coursework):
        return False
    if _is_typical(texts, _is_date_cell, MIN_DATE_SHARE_UNDER_DATE_HEADER):
        return True
    if DUE_PATTERN.search(header) and _is_typical(texts, lambda text: text.week_numbers):
        return True
    return "date" in header.lower() and _is_typical(
        texts, lambda text: PARTIAL_DATE_CELL_PATTERN.fullmatch(text.original)
    )


def _classify_date_column(header: str) -> ColumnKind:
    if GRADING_DATE_HEADER_PATTERN.search(header):
        return ColumnKind.GRADING_DATE
    if DUE_PATTERN.search(header) or CLOSING_HEADER_PATTERN.search(header):
        return ColumnKind.DUE_DATE
    role = classify_label(header)
    if role is Role.RELEASED and not WEEK_HEADER_PATTERN.match(header):
        return ColumnKind.RELEASE_DATE
    return ColumnKind.DUE_DATE if role is Role.COURSEWORK else ColumnKind.CLASS_DATE


def _is_date_cell(text: MaskedText) -> bool:
    has_few_words = _count_content_words(text) <= MAX_WORD_COUNT_BESIDE_DATE
    is_item = _names_coursework(text) or NUMBERED_ITEM_PATTERN.match(text.masked)
    return bool(text.dates) and has_few_words and not is_item


def _names_coursework(text: MaskedText) -> bool:
    return NOUN_PATTERN.search(text.masked) is not None


def _count_content_words(text: MaskedText) -> int:
    return len(CONTENT_WORD_PATTERN.findall(text.masked))


def _is_typical(
    texts: Sequence[MaskedText],
    predicate: Callable[[MaskedText], object],
    min_share: float = MIN_MATCHING_CELL_SHARE,
) -> bool:
    return sum(bool(predicate(text)) for text in texts) >= len(texts) * min_share
