"""Reads a table with one column per weekday."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from sundue.extraction.dates.arithmetic import ONE_DAY, ONE_WEEK, find_next_weekday
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Row, Table
from sundue.extraction.schedule.anchors import build_anchor, narrow_anchor
from sundue.extraction.schedule.masking import DATE_MARK, mask_text
from sundue.extraction.schedule.outline import OutlineReader
from sundue.extraction.schedule.partial_dates import PartialDateReader
from sundue.extraction.schedule.segment import Anchor, Role, Segment
from sundue.extraction.schedule.table_columns import WEEK_CELL_PATTERN, Column, ColumnKind

MIN_DAY_COLUMN_COUNT = 2


def is_calendar_grid(columns: Sequence[Column]) -> bool:
    """Weekday columns that hold only dates, beside a topic column, are sections of a course."""
    day_columns = [column for column in columns if _is_day_column(column)]
    text_columns = [column for column in columns if column.kind is ColumnKind.TEXT]
    has_day_text = any(column in text_columns for column in day_columns)
    has_other_text = any(column.header.original for column in text_columns)
    return len(day_columns) >= MIN_DAY_COLUMN_COUNT and (has_day_text or not has_other_text)


def read_calendar_grid(
    table: Table, columns: Sequence[Column], context: Segment, calendar: CourseCalendar
) -> Iterator[Segment]:
    date_reader = PartialDateReader(calendar)
    date_reader.note_month(context.heading.original)
    week: Anchor | None = None
    for row in table.rows:
        for cell in row.cells:
            date_reader.note_month(cell.text)
        # The dates may have a row of their own, above the row of their content.
        day_anchors = _read_days(row, columns, date_reader)
        week = _find_week(day_anchors, columns) or _read_week(row, columns, calendar) or week
        for cell in row.cells:
            column = columns[cell.column_index]
            anchor = day_anchors.get(column) or week
            if week and anchor is week and _is_day_column(column):
                anchor = narrow_anchor(week, column.header.weekdays[0])
            cell_context = replace(context, anchor=anchor, role=column.role, label=column.header)
            yield from OutlineReader(cell_context, calendar).read_paragraphs(cell.paragraphs)


def _is_day_column(column: Column) -> bool:
    return len(column.header.weekdays) == 1 and column.role is not Role.DUE


def _read_week(row: Row, columns: Sequence[Column], calendar: CourseCalendar) -> Anchor | None:
    first_day_index = min(column.index for column in columns if _is_day_column(column))
    text = " ".join(cell.text for cell in row.cells if cell.column_index < first_day_index)
    if match := WEEK_CELL_PATTERN.fullmatch(text):
        return Anchor((), int(match["number"]))
    anchor = build_anchor(mask_text(text.replace("\n", " "), calendar), None)
    return anchor and replace(anchor, is_week_start=True)


def _read_days(
    row: Row, columns: Sequence[Column], date_reader: PartialDateReader
) -> dict[Column, Anchor]:
    """Return the date with which each day's cell begins, if any."""
    day_anchors = {}
    for cell in row.cells:
        if _is_day_column(column := columns[cell.column_index]):
            first_line = cell.paragraphs[0].lines[0].text
            text = date_reader.mask_paragraph(first_line, column.header.weekdays[0])
            if text.masked.lstrip("(").startswith(DATE_MARK):
                day_anchors[column] = Anchor((text.dates[0],))
    return day_anchors


def _find_week(day_anchors: dict[Column, Anchor], columns: Sequence[Column]) -> Anchor | None:
    """Return the week that starts in the grid's first column, from any one dated cell."""
    first_weekday = next(filter(_is_day_column, columns)).header.weekdays[0]
    for anchor in day_anchors.values():
        start = find_next_weekday(anchor.first_date - ONE_WEEK + ONE_DAY, first_weekday)
        mention = replace(anchor.mentions[0], first_date=start, last_date=start)
        return Anchor((mention,), is_week_start=True)
    return None
