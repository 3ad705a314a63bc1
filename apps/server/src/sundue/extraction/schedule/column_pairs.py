"""Decides which date column governs which text column."""

import re
from collections.abc import Sequence

from sundue.extraction.schedule.segment import Role
from sundue.extraction.schedule.table_columns import Column, ColumnKind, select_columns

ENTRY_DATE_KINDS = (ColumnKind.CLASS_DATE, ColumnKind.RELEASE_DATE)
DATE_KINDS = (*ENTRY_DATE_KINDS, ColumnKind.DUE_DATE)
CATEGORY_HEADER_PATTERN = re.compile(r"type|category|format|method", re.IGNORECASE)
TITLE_ROLES = (Role.COURSEWORK, Role.DUE, Role.RELEASED)


def find_entry_date_column(columns: Sequence[Column], column: Column) -> Column | None:
    """Return the nearest date column on the left, as two tables may stand side by side."""
    date_columns = _list_first_date_columns(columns) or select_columns(columns, ColumnKind.DUE_DATE)
    preceding = [other for other in date_columns if other.index <= column.index]
    return preceding[-1] if preceding else next(iter(date_columns), None)


def pair_due_columns(columns: Sequence[Column]) -> dict[Column, Column]:
    """Map each column of due dates to the column of the titles that they belong to."""
    text_columns = select_columns(columns, ColumnKind.TEXT)
    title_columns = [column for column in text_columns if column.role in TITLE_ROLES]
    pairs = {}
    for due_column in _find_due_columns(columns, title_columns) if text_columns else ():
        preceding = [column for column in title_columns if column.index < due_column.index]
        described = [
            column
            for column in text_columns
            if column.role is Role.NONE
            and column.has_words
            and not CATEGORY_HEADER_PATTERN.fullmatch(column.header.masked)
        ]
        pairs[due_column] = (preceding[::-1] or title_columns or described or text_columns)[0]
    return pairs


def _find_due_columns(columns: Sequence[Column], title_columns: Sequence[Column]) -> list[Column]:
    """Return the columns headed "Due", or the plain date column of a list of assignments."""
    if due_columns := select_columns(columns, ColumnKind.DUE_DATE):
        return due_columns
    date_columns = _list_first_date_columns(columns)
    has_topics = any(column.role is Role.TOPIC for column in columns)
    is_grading_table = (
        bool(select_columns(columns, ColumnKind.WEIGHT, ColumnKind.POINTS)) and not has_topics
    )
    ends_with_second_dates = (
        len(date_columns) > 1
        and columns[date_columns[-1].index - 1] in title_columns
        and not select_columns(columns[date_columns[-1].index :], ColumnKind.TEXT)
    )
    is_assignment_list = is_grading_table or columns[0] in title_columns or ends_with_second_dates
    return date_columns[-1:] if is_assignment_list else []


def _list_first_date_columns(columns: Sequence[Column]) -> list[Column]:
    """Adjacent date columns are alternative sections, of which the first counts."""
    return [
        column
        for column in select_columns(columns, *ENTRY_DATE_KINDS)
        if column.index == 0 or columns[column.index - 1].kind not in ENTRY_DATE_KINDS
    ]
