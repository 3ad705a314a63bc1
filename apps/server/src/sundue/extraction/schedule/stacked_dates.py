"""Pairs the paragraphs of a cell with the dates that are stacked in its row's date cell."""

from collections.abc import Sequence

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Cell, Line
from sundue.extraction.schedule.segment import Anchor
from sundue.extraction.vocabulary import DUE_CUE_PATTERN

MIN_DELIBERATE_PITCH_RATIO = 1.9


def list_paragraph_anchors(
    anchor: Anchor, date_cell: Cell, cell: Cell, calendar: CourseCalendar
) -> list[Anchor]:
    """Return one anchor for each paragraph of `cell`; `anchor` holds all dates of `date_cell`."""
    are_dates_labelled = DUE_CUE_PATTERN.search(date_cell.text) is not None
    if len(anchor.mentions) < 2 or are_dates_labelled or calendar.find_dates(cell.single_line_text):
        return [anchor] * len(cell.paragraphs)
    lines = [line for paragraph in date_cell.paragraphs for line in paragraph.lines]
    date_lines = [line for line in lines if calendar.find_dates(line.text)]
    is_stacked = len(date_lines) == len(anchor.mentions)
    is_spaced = is_stacked and _is_spaced(date_lines)
    if len(anchor.mentions) == len(cell.paragraphs) and not is_spaced:
        return [Anchor((mention,), anchor.week_number) for mention in anchor.mentions]
    if not is_stacked:
        return [anchor] * len(cell.paragraphs)
    indexes = [
        sum(line.box.top < paragraph.lines[0].box.center_y for line in date_lines[1:])
        for paragraph in cell.paragraphs
    ]
    # Text starts at the top of its cell whichever day it concerns, unless the author aligned it.
    is_estimated = not is_spaced and indexes[0] == 0
    return [
        Anchor((anchor.mentions[index],), anchor.week_number, is_estimated=is_estimated)
        for index in indexes
    ]


def _is_spaced(date_lines: Sequence[Line]) -> bool:
    first, second = date_lines[:2]
    return second.box.top - first.box.top > first.font_size * MIN_DELIBERATE_PITCH_RATIO
