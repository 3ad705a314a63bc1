"""Turns a document into segments."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Block, Document, Paragraph, Row, Table
from sundue.extraction.schedule.anchors import find_week_starts, resolve_week
from sundue.extraction.schedule.calendar_grids import is_calendar_grid, read_calendar_grid
from sundue.extraction.schedule.dated_lists import close_lists, mark_weekly_lists
from sundue.extraction.schedule.outline import OutlineReader
from sundue.extraction.schedule.segment import EMPTY_TEXT, Segment
from sundue.extraction.schedule.subjects import DETAIL_LABEL_PATTERN
from sundue.extraction.schedule.table_columns import ColumnKind, classify_columns
from sundue.extraction.schedule.table_rows import TableReader

MAX_CAPTION_SEGMENT_COUNT = 2
UNDATED_COLUMN_KINDS = (ColumnKind.TEXT, ColumnKind.WEIGHT, ColumnKind.POINTS)


def build_segments(document: Document, calendar: CourseCalendar) -> list[Segment]:
    segments: list[Segment] = []
    preceding: list[Segment] = []
    for table, blocks in groupby(document.blocks, key=_get_table):
        context = Segment(EMPTY_TEXT, page_number=1, list_index=len(segments))
        if table:
            segments += _read_table(table, _apply_caption(context, preceding), calendar)
            preceding = []
        else:
            paragraphs = [block for block in blocks if isinstance(block, Paragraph)]
            preceding = close_lists(OutlineReader(context, calendar).read_paragraphs(paragraphs))
            segments += preceding
    return mark_weekly_lists(_resolve_week_numbers(segments, calendar))


def _get_table(block: Block) -> Table | None:
    return block if isinstance(block, Table) else None


def _apply_caption(context: Segment, preceding: Sequence[Segment]) -> Segment:
    """Give a table the heading above it, and a date heading only if it is directly above."""
    if not preceding:
        return context
    anchor = preceding[-1].anchor
    is_caption = sum(segment.anchor is anchor for segment in preceding) <= MAX_CAPTION_SEGMENT_COUNT
    return replace(context, heading=preceding[-1].heading, anchor=anchor if is_caption else None)


def _read_table(table: Table, context: Segment, calendar: CourseCalendar) -> list[Segment]:
    columns = classify_columns(table, calendar)
    if is_calendar_grid(columns):
        return list(read_calendar_grid(table, columns, context, calendar))
    has_date_column = any(column.kind not in UNDATED_COLUMN_KINDS for column in columns)
    if any(table.headers) or (has_date_column and not _is_form(table)):
        return list(TableReader(table, columns, context, calendar).read_segments())
    paragraphs = [paragraph for row in table.rows for paragraph in _flatten_row(row)]
    return close_lists(OutlineReader(context, calendar).read_paragraphs(paragraphs))


def _is_form(table: Table) -> bool:
    """Return whether `table` describes one assignment in rows such as "Due date" and "Weight"."""
    return (
        any(DETAIL_LABEL_PATTERN.fullmatch(row.cells[0].text) for row in table.rows[1:])
        and len(table.headers) == 2
    )


def _flatten_row(row: Row) -> list[Paragraph]:
    """Read a row of a table that only arranges text, like "Final exam | Dec 14", as a line."""
    paragraphs = [paragraph for cell in row.cells for paragraph in cell.paragraphs]
    if len(paragraphs) > len(row.cells):
        return paragraphs
    return [replace(paragraphs[0], text=row.text)]


def _resolve_week_numbers(segments: Sequence[Segment], calendar: CourseCalendar) -> list[Segment]:
    anchors = [segment.anchor for segment in segments if segment.anchor]
    term_start = calendar.start_date if calendar.is_start_stated else None
    week_starts = find_week_starts(anchors, term_start)
    return [
        replace(segment, anchor=resolve_week(segment.anchor, week_starts))
        if segment.anchor and not segment.anchor.mentions
        else segment
        for segment in segments
    ]
