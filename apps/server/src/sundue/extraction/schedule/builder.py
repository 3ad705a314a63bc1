"""Turns a document into segments."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Document, Paragraph, Table
from sundue.extraction.schedule.anchors import find_week_starts, resolve_week
from sundue.extraction.schedule.calendar_grids import is_calendar_grid, read_calendar_grid
from sundue.extraction.schedule.outline import OutlineReader
from sundue.extraction.schedule.segment import EMPTY_TEXT, Segment
from sundue.extraction.schedule.table_columns import classify_columns
from sundue.extraction.schedule.table_rows import TableReader

MAX_ENTRY_SEGMENT_COUNT = 40
MAX_LAST_ENTRY_SEGMENT_COUNT = 12
MAX_DAYS_BETWEEN_ENTRIES = 45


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
    anchors = [segment.anchor for segment in segments if segment.anchor]
    week_starts = find_week_starts(
        anchors, calendar.start_date if calendar.is_start_stated else None
    )
    return [
        replace(segment, anchor=resolve_week(segment.anchor, week_starts))
        if segment.anchor and not segment.anchor.mentions
        else segment
        for segment in segments
    ]


def _read_table(table: Table, context: Segment, calendar: CourseCalendar) -> list[Segment]:
    columns = classify_columns(table, calendar)
    if is_calendar_grid(columns):
        return list(read_calendar_grid(table, columns, context, calendar))
    return list(TableReader(columns, context, calendar).read_table(table))


def _close_lists(segments: Sequence[Segment]) -> list[Segment]:
    """Number the dated lists, and keep each one's last date from governing the text after it."""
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
    """Return how many segments precede the first heading that introduces prose."""
    for index, segment in enumerate(entry[:MAX_LAST_ENTRY_SEGMENT_COUNT]):
        if index > 1 and segment.heading != entry[0].heading and len(segment.text.masked) > 150:
            return index - 1
    return MAX_LAST_ENTRY_SEGMENT_COUNT
