"""Reads a table whose rows are class days, weeks or assignments."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.dates.scanner import parse_weekday
from sundue.extraction.layout.document import Cell, Row, Table
from sundue.extraction.schedule import anchors
from sundue.extraction.schedule.column_pairs import (
    ENTRY_DATE_KINDS,
    find_entry_date_column,
    pair_due_columns,
    select_columns,
)
from sundue.extraction.schedule.masking import TIME_MARK, MaskedText, mask_text
from sundue.extraction.schedule.outline import OutlineReader
from sundue.extraction.schedule.partial_dates import PartialDateReader
from sundue.extraction.schedule.roles import DUE_LATER_PATTERN
from sundue.extraction.schedule.segment import Anchor, Role, Segment
from sundue.extraction.schedule.stacked_dates import list_paragraph_anchors
from sundue.extraction.schedule.table_columns import (
    CONTENT_WORD_PATTERN,
    WEEK_CELL_PATTERN,
    WEEK_HEADER_PATTERN,
    Column,
    ColumnKind,
)
from sundue.extraction.vocabulary import NOUN_PATTERN

FINAL_EXAM_PATTERN = re.compile(r"\bfinals?(?: exam| week|$)", re.IGNORECASE)
NUMBER_PATTERN = re.compile(r"\d\d?(?:\.\d+)?")


class TableReader:
    """Reads the rows in order, as a row may take its week or date from those above it."""

    def __init__(
        self, columns: Sequence[Column], context: Segment, calendar: CourseCalendar
    ) -> None:
        self._columns = columns
        self._context = context
        self._calendar = calendar
        self._title_columns = pair_due_columns(columns)
        self._date_readers = {
            column: PartialDateReader(calendar)
            for column in select_columns(columns, *ENTRY_DATE_KINDS, ColumnKind.DUE_DATE)
        }
        self._week = context.anchor
        self._row_anchor = context.anchor
        self._column_anchors: dict[Column, Anchor | None] = {}

    def read_table(self, table: Table) -> Iterator[Segment]:
        # A header such as "Homework (due next class)" states a rule.
        rule_headers = (
            c.header for c in self._columns if DUE_LATER_PATTERN.search(c.header.masked)
        )
        yield from (replace(self._context, text=header, anchor=None) for header in rule_headers)
        read_cells: set[Cell] = set()
        for row in table.rows:
            self._update_week(row)
            self._update_anchors(row)
            details = self._read_details(row)
            for cell in row.cells:
                if cell not in read_cells:
                    yield from self._read_cell(cell, row, details)
            read_cells.update(row.cells)

    def _update_week(self, row: Row) -> None:
        for text in self._list_texts(row, ColumnKind.WEEK_NUMBER):
            if match := WEEK_CELL_PATTERN.fullmatch(text):
                self._week = Anchor((), int(match["number"]))
        is_banner = len(row.cells) == 1 and row.cells[0].column_index == 0
        if not is_banner and self._date_readers:
            return
        # Without a date column, the date may lead the row's first text.
        text_columns = select_columns(self._columns, ColumnKind.TEXT)
        cell = (
            row.cells[0] if is_banner or not text_columns else row.get_cell(text_columns[0].index)
        )
        if cell:
            anchor, _ = anchors.split_anchor(mask_text(cell.single_line_text, self._calendar), None)
            self._week = anchor or self._week

    def _update_anchors(self, row: Row) -> None:
        weekdays = map(parse_weekday, self._list_texts(row, ColumnKind.WEEKDAY))
        weekday = next(weekdays, None)
        self._row_anchor = anchors.narrow_week(self._week, weekday)
        for column in self._date_readers:
            anchor = self._read_anchor(row, column)
            is_week_date = WEEK_HEADER_PATTERN.match(column.header.masked) or not row.get_cell(
                column.index
            )
            if anchor and weekday and is_week_date:
                anchor = anchors.narrow_anchor(anchor, weekday)
            self._column_anchors[column] = anchors.narrow_week(anchor, weekday)

    def _read_anchor(self, row: Row, column: Column) -> Anchor | None:
        date_reader = self._date_readers[column]
        for cell in row.cells:
            date_reader.note_month(cell.text)
        date_cell = row.get_cell(column.index)
        if date_cell is None:
            # A row without a date continues the row above, unless it leads with its title.
            is_own_item = column in self._title_columns and column.index > 0
            is_own_item = is_own_item or FINAL_EXAM_PATTERN.search(row.text) is not None
            return None if is_own_item else self._column_anchors.get(column)
        text = date_reader.mask_date_cell(date_cell.single_line_text)
        anchor = anchors.build_anchor(text, self._find_enclosing_week(column))
        if anchor and anchors.WEEK_START_PATTERN.search(column.header.original):
            return replace(anchor, is_week_start=True)
        return anchor

    def _find_enclosing_week(self, column: Column) -> Anchor | None:
        entry_column = find_entry_date_column(self._columns, column)
        is_other_column = entry_column is not None and entry_column is not column
        return (
            self._column_anchors.get(entry_column)
            if entry_column and is_other_column
            else self._week
        )

    def _read_cell(self, cell: Cell, row: Row, details: MaskedText) -> Iterator[Segment]:
        column = self._columns[cell.column_index]
        context = self._context
        due_cells = {}
        is_banner = cell.column_span >= max(2, len(self._columns) - 1)
        if column.kind is ColumnKind.TEXT and not is_banner:
            context = replace(context, role=column.role, label=column.header, row_details=details)
            due_cells = {
                due_column: due_cell
                for due_column, title_column in self._title_columns.items()
                if title_column is column and (due_cell := row.get_cell(due_column.index))
            }
        for due_column, due_cell in due_cells.items():
            due_context = self._apply_due_cell(context, due_cell, due_column)
            yield from self._read_paragraphs(cell, row, due_column, due_context)
        if not due_cells:
            date_column = find_entry_date_column(self._columns, column)
            yield from self._read_paragraphs(cell, row, date_column, context)

    def _read_paragraphs(
        self, cell: Cell, row: Row, date_column: Column | None, context: Segment
    ) -> Iterator[Segment]:
        pairs = zip(self._list_anchors(cell, row, date_column), cell.paragraphs, strict=True)
        for anchor, group in groupby(pairs, key=lambda pair: pair[0]):
            reader = OutlineReader(replace(context, anchor=anchor), self._calendar)
            yield from reader.read_paragraphs([paragraph for _, paragraph in group])

    def _list_anchors(
        self, cell: Cell, row: Row, date_column: Column | None
    ) -> Sequence[Anchor | None]:
        anchor = self._column_anchors[date_column] if date_column else self._row_anchor
        date_cell = row.get_cell(date_column.index) if date_column else None
        if anchor and date_cell:
            return list_paragraph_anchors(anchor, date_cell, cell, self._calendar)
        return [anchor] * len(cell.paragraphs)

    def _apply_due_cell(self, context: Segment, due_cell: Cell, due_column: Column) -> Segment:
        due_text = mask_text(due_cell.single_line_text, self._calendar)
        # Beside a column of topics, "Homework due" names the work and the topic describes it.
        is_named_by_header = context.role is Role.TOPIC and NOUN_PATTERN.search(
            due_column.header.masked
        )
        label = (
            due_column.header
            if is_named_by_header
            else context.label.append_text(due_column.header)
        )
        return replace(
            context,
            role=Role.DUE,
            label=label,
            row_details=due_text.append_text(context.row_details),
        )

    def _read_details(self, row: Row) -> MaskedText:
        weights = [
            f"{text}%" if NUMBER_PATTERN.fullmatch(text) else text
            for text in self._list_texts(row, ColumnKind.WEIGHT)
        ]
        texts = (mask_text(cell.single_line_text, self._calendar) for cell in row.cells)
        times = [
            text.remove_dates()
            for text in texts
            if text.times
            and not CONTENT_WORD_PATTERN.search(text.masked.partition(TIME_MARK)[0])
            and not NOUN_PATTERN.search(text.masked)
        ]
        return mask_text(" ".join(times + weights), self._calendar)

    def _list_texts(self, row: Row, kind: ColumnKind) -> list[str]:
        return [
            cell.single_line_text
            for cell in row.cells
            if self._columns[cell.column_index].kind is kind
        ]
