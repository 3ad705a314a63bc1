"""Tracks the week and the dates of each table row, which may come from the rows above it."""

import re
from collections.abc import Collection, Sequence
from dataclasses import replace

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.dates.scanner import parse_weekday
from sundue.extraction.layout.document import Row
from sundue.extraction.schedule import anchors
from sundue.extraction.schedule.column_pairs import DATE_KINDS, find_entry_date_column
from sundue.extraction.schedule.masking import MaskedText, mask_text
from sundue.extraction.schedule.partial_dates import PartialDateReader
from sundue.extraction.schedule.segment import Anchor
from sundue.extraction.schedule.table_columns import (
    WEEK_CELL_PATTERN,
    WEEK_HEADER_PATTERN,
    Column,
    ColumnKind,
    list_cell_texts,
    select_columns,
)

FINAL_EXAM_PATTERN = re.compile(r"\bfinals?(?: exam| week|$)", re.IGNORECASE)


class RowAnchors:
    def __init__(
        self,
        columns: Sequence[Column],
        due_columns: Collection[Column],
        caption_anchor: Anchor | None,
        calendar: CourseCalendar,
    ) -> None:
        self._columns = columns
        self._due_columns = due_columns
        self._calendar = calendar
        self._date_readers = {
            column: PartialDateReader(calendar) for column in select_columns(columns, *DATE_KINDS)
        }
        self._week = caption_anchor
        self._weekday: int | None = None
        self._anchors: dict[Column, Anchor | None] = {}

    def read_row(self, row: Row) -> None:
        self._update_week(row)
        weekday_texts = list_cell_texts(row, self._columns, ColumnKind.WEEKDAY)
        self._weekday = next(map(parse_weekday, weekday_texts), None)
        for column, date_reader in self._date_readers.items():
            for cell in row.cells:
                date_reader.note_month(cell.text)
            self._anchors[column] = self._apply_weekday(
                self._read_date_cell(row, column), row, column
            )

    def get_anchor(self, date_column: Column | None) -> Anchor | None:
        """Return the current row's anchor in `date_column`, or its week if there is no column."""
        if date_column:
            return self._anchors.get(date_column)
        if self._week and self._weekday:
            return anchors.narrow_anchor(self._week, self._weekday)
        return self._week

    def _update_week(self, row: Row) -> None:
        for text in list_cell_texts(row, self._columns, ColumnKind.WEEK_NUMBER):
            if match := WEEK_CELL_PATTERN.fullmatch(text):
                self._week = Anchor((), int(match["number"]))
        # A banner, or the first text of a table without a date column, may begin with a date.
        text_columns = [] if self._date_readers else select_columns(self._columns, ColumnKind.TEXT)
        first_indexes = (
            [0] if len(row.cells) == 1 else [column.index for column in text_columns[:1]]
        )
        for cell in filter(None, map(row.get_cell, first_indexes)):
            anchor, _ = anchors.split_anchor(mask_text(cell.single_line_text, self._calendar), None)
            self._week = anchor or self._week

    def _read_date_cell(self, row: Row, column: Column) -> Anchor | None:
        date_cell = row.get_cell(column.index)
        if date_cell is None:
            return self._anchors.get(column) if self._continues_row_above(row, column) else None
        entry_column = find_entry_date_column(self._columns, column)
        week = self._week if entry_column is column else self.get_anchor(entry_column)
        anchor = anchors.build_anchor(self._mask_cell(date_cell.single_line_text, column), week)
        if anchor and anchors.WEEK_START_PATTERN.search(column.header.original):
            return replace(anchor, is_week_start=True)
        return anchor

    def _mask_cell(self, text: str, column: Column) -> MaskedText:
        """Under the header "Week", a bare number is a week and not a day."""
        date_reader = self._date_readers[column]
        is_week_column = WEEK_HEADER_PATTERN.fullmatch(column.header.masked)
        return (
            date_reader.mask_paragraph(text) if is_week_column else date_reader.mask_date_cell(text)
        )

    def _continues_row_above(self, row: Row, column: Column) -> bool:
        """In a list of assignments, and for the final exam, an empty date cell means no date."""
        follows_title = column in self._due_columns and column.index > 0
        return not follows_title and not FINAL_EXAM_PATTERN.search(row.text)

    def _apply_weekday(self, anchor: Anchor | None, row: Row, column: Column) -> Anchor | None:
        if anchor is None or self._weekday is None:
            return anchor
        has_own_day = anchor.mentions and anchor.is_one_day and row.get_cell(column.index)
        if has_own_day and not WEEK_HEADER_PATTERN.match(column.header.masked):
            return anchor
        return anchors.narrow_anchor(anchor, self._weekday)
