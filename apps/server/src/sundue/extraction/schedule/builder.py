"""Turns a document into segments."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Document, Paragraph, Row, Table
from sundue.extraction.schedule.anchors import find_week_starts, resolve_week
from sundue.extraction.schedule.calendar_grids import is_calendar_grid, read_calendar_grid
from sundue.extraction.schedule.outline import OutlineReader
from sundue.extraction.schedule.segment import EMPTY_TEXT, Role, Segment, group_dates_by_list
from sundue.extraction.schedule.table_columns import ColumnKind, classify_columns
from sundue.extraction.schedule.table_rows import TableReader

MAX_ENTRY_SEGMENT_COUNT = 40
MAX_LAST_ENTRY_SEGMENT_COUNT = 12
MAX_DAYS_BETWEEN_ENTRIES = 45
MIN_PROSE_LENGTH = 150
MIN_WEEKLY_ENTRY_COUNT = 3
MIN_WEEKLY_ENTRY_SHARE = 0.8


def build_segments(document: Document, calendar: CourseCalendar) -> list[Segment]:
    segments: list[Segment] = []
    for table, blocks in groupby(document.blocks, lambda b: b if isinstance(b, Table) else None):
        context = Segment(EMPTY_TEXT, page_number=1, list_index=len(segments))
        if table:
            heading = segments[-1].heading if segments else EMPTY_TEXT
            anchor = segments[-1].anchor if segments else None
            segments += _read_table(
                table, replace(context, heading=heading, anchor=anchor), calendar
            )
        else:
            paragraphs = [block for block in blocks if isinstance(block, Paragraph)]
            segments += _close_lists(OutlineReader(context, calendar).read_paragraphs(paragraphs))
    return _mark_weekly_lists(_resolve_week_numbers(segments, calendar))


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


def _mark_weekly_lists(segments: Sequence[Segment]) -> list[Segment]:
    weekly_indexes = set()
    for list_index, dates in group_dates_by_list(segments).items():
        weekday_counts = Counter(day.weekday() for day in dates)
        min_count = max(MIN_WEEKLY_ENTRY_COUNT, len(dates) * MIN_WEEKLY_ENTRY_SHARE)
        if max(weekday_counts.values(), default=0) >= min_count:
            weekly_indexes.add(list_index)
    return [
        replace(segment, is_in_weekly_list=True)
        if segment.list_index in weekly_indexes
        else segment
        for segment in segments
    ]


def _read_table(table: Table, context: Segment, calendar: CourseCalendar) -> list[Segment]:
    columns = classify_columns(table, calendar)
    if is_calendar_grid(columns):
        return list(read_calendar_grid(table, columns, context, calendar))
    if any(column.kind not in (ColumnKind.TEXT, ColumnKind.WEIGHT) for column in columns) or any(
        table.headers
    ):
        return list(TableReader(columns, context, calendar).read_table(table))
    paragraphs = [paragraph for row in table.rows for paragraph in _flatten_row(row)]
    return _close_lists(OutlineReader(context, calendar).read_paragraphs(paragraphs))


def _flatten_row(row: Row) -> list[Paragraph]:
    """Read a row of a table that only arranges text, like "Final exam | Dec 14", as a line."""
    paragraphs = [paragraph for cell in row.cells for paragraph in cell.paragraphs]
    if len(paragraphs) > len(row.cells):
        return paragraphs
    return [replace(paragraphs[0], text=row.text)]


def _close_lists(segments: Sequence[Segment]) -> list[Segment]:
    """Number the dated lists, and keep each one's last date from governing the text after it."""
    if not segments:
        return []
    entries = [list(entry) for _, entry in groupby(segments, key=lambda segment: segment.anchor)]
    closed_segments: list[Segment] = []
    list_index = segments[0].list_index
    for entry, next_entry in zip(entries, [*entries[1:], None], strict=True):
        is_last = not next_entry or not _are_consecutive(entry, next_entry)
        length = _measure_last_entry(entry) if is_last else len(entry)
        closed_segments += [replace(segment, list_index=list_index) for segment in entry[:length]]
        if is_last:
            list_index = segments[0].list_index + len(closed_segments)
        closed_segments += [replace(s, anchor=None, list_index=list_index) for s in entry[length:]]
    return closed_segments


def _are_consecutive(entry: Sequence[Segment], next_entry: Sequence[Segment]) -> bool:
    anchor, next_anchor = entry[0].anchor, next_entry[0].anchor
    if not anchor or not next_anchor or len(entry) > MAX_ENTRY_SEGMENT_COUNT:
        return False
    if not anchor.mentions or not next_anchor.mentions:
        return True
    return abs((next_anchor.first_date - anchor.first_date).days) <= MAX_DAYS_BETWEEN_ENTRIES


def _measure_last_entry(entry: Sequence[Segment]) -> int:
    """Return how many segments precede the first heading of another section."""
    for index, segment in enumerate(entry[:MAX_LAST_ENTRY_SEGMENT_COUNT]):
        is_below_heading = index > 1 and segment.heading != entry[1].heading
        if is_below_heading and segment.role is Role.NONE and segment.text.masked.endswith("."):
            return index - 1
        if is_below_heading and len(segment.text.masked) > MIN_PROSE_LENGTH:
            return index - 1
    return MAX_LAST_ENTRY_SEGMENT_COUNT
