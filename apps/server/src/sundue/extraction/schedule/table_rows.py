"""Reads a table whose rows are class days, weeks or assignments."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Cell, Row, Table
from sundue.extraction.schedule.column_pairs import find_entry_date_column, pair_due_columns
from sundue.extraction.schedule.masking import DATE_MARK, TIME_MARK, MaskedText, mask_text
from sundue.extraction.schedule.outline import OutlineReader
from sundue.extraction.schedule.roles import DUE_LATER_PATTERN
from sundue.extraction.schedule.row_anchors import RowAnchors
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.schedule.stacked_dates import list_paragraph_anchors
from sundue.extraction.schedule.table_columns import (
    CONTENT_WORD_PATTERN,
    Column,
    ColumnKind,
    list_cell_texts,
)
from sundue.extraction.vocabulary import NOUN_PATTERN

# A due date's cell reaches its own title column only, through `_apply_due_cell`.
OTHER_DATE_KINDS = (ColumnKind.RELEASE_DATE, ColumnKind.GRADING_DATE, ColumnKind.DUE_DATE)
NUMBER_PATTERN = re.compile(r"\d\d?(?:\.\d+)?")


class TableReader:
    def __init__(
        self, table: Table, columns: Sequence[Column], context: Segment, calendar: CourseCalendar
    ) -> None:
        self._rows = table.rows
        self._columns = columns
        self._context = context
        self._calendar = calendar
        self._title_columns = pair_due_columns(columns)
        self._anchors = RowAnchors(columns, self._title_columns, context.anchor, calendar)
        self._row_spans = Counter(cell for row in table.rows for cell in row.cells)

    def read_segments(self) -> Iterator[Segment]:
        for column in self._columns:
            # A header such as "Homework (due next class)" states a rule.
            if DUE_LATER_PATTERN.search(column.header.masked):
                yield replace(self._context, text=column.header, anchor=None)
        read_cells: set[Cell] = set()
        for row in self._rows:
            self._anchors.read_row(row)
            details = self._read_details(row)
            for cell in row.cells:
                if cell not in read_cells:
                    yield from self._read_cell(cell, row, details)
            read_cells.update(row.cells)

    def _read_details(self, row: Row) -> MaskedText:
        """Return the times and weights that have cells of their own."""
        texts = (
            mask_text(cell.single_line_text, self._calendar)
            for cell in row.cells
            if self._columns[cell.column_index].kind not in OTHER_DATE_KINDS
        )
        times = [text.remove_dates() for text in texts if _is_time_cell(text)]
        weights = [
            f"{text}%" if NUMBER_PATTERN.fullmatch(text) else text
            for text in list_cell_texts(row, self._columns, ColumnKind.WEIGHT)
        ]
        return mask_text(" ".join(dict.fromkeys(times + weights)), self._calendar)

    def _read_cell(self, cell: Cell, row: Row, details: MaskedText) -> Iterator[Segment]:
        column = self._columns[cell.column_index]
        context = self._context
        due_contexts = {}
        is_banner = cell.column_span >= max(2, len(self._columns) - 1)
        if column.kind is ColumnKind.TEXT and not is_banner:
            context = replace(context, role=column.role, label=column.header, row_details=details)
            context = replace(context, subject=self._read_row_subject(row, cell))
            due_contexts = {
                due_column: self._apply_due_cell(context, due_cell, due_column)
                for due_column, title_column in self._title_columns.items()
                if title_column is column and (due_cell := row.get_cell(due_column.index))
            }
        for due_column, due_context in due_contexts.items():
            yield from self._read_paragraphs(cell, row, due_column, due_context)
        if not due_contexts:
            date_column = find_entry_date_column(self._columns, column)
            yield from self._read_paragraphs(cell, row, date_column, context)

    def _read_row_subject(self, row: Row, cell: Cell) -> MaskedText:
        """In a list of assignments, the first cell names what the other cells describe."""
        first_cell, first_column = row.cells[0], self._columns[row.cells[0].column_index]
        if cell is first_cell or first_column.index > 0 or first_column.kind is not ColumnKind.TEXT:
            return self._context.subject
        return mask_text(first_cell.single_line_text, self._calendar)

    def _apply_due_cell(self, context: Segment, due_cell: Cell, due_column: Column) -> Segment:
        header = due_column.header
        # Beside a column of topics, "Homework due" names the work and the topic describes it.
        is_named_by_header = context.role is Role.TOPIC and NOUN_PATTERN.search(header.masked)
        due_text = mask_text(due_cell.single_line_text, self._calendar)
        return replace(
            context,
            role=Role.DUE,
            label=header if is_named_by_header else context.label.append_text(header),
            row_details=due_text.append_text(context.row_details),
        )

    def _read_paragraphs(
        self, cell: Cell, row: Row, date_column: Column | None, context: Segment
    ) -> Iterator[Segment]:
        anchor = self._anchors.get_anchor(date_column)
        anchors = [anchor] * len(cell.paragraphs)
        if anchor and date_column and (date_cell := row.get_cell(date_column.index)):
            if self._row_spans[cell] > self._row_spans[date_cell]:
                anchor = replace(anchor, is_estimated=True)
            anchors = [*list_paragraph_anchors(anchor, date_cell, cell, self._calendar)]
        pairs = zip(anchors, cell.paragraphs, strict=True)
        for shared_anchor, group in groupby(pairs, key=lambda pair: pair[0]):
            reader = OutlineReader(replace(context, anchor=shared_anchor), self._calendar)
            yield from reader.read_paragraphs([paragraph for _, paragraph in group])


def _is_time_cell(text: MaskedText) -> bool:
    if not text.times or NOUN_PATTERN.search(text.masked):
        return False
    return text.masked.startswith(DATE_MARK) or not CONTENT_WORD_PATTERN.search(
        text.masked.partition(TIME_MARK)[0]
    )
