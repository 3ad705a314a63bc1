"""Pairs the paragraphs of a cell with the dates that are stacked in its row's date cell."""

from datetime import timedelta

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Cell
from sundue.extraction.schedule.segment import Anchor

ONE_WEEK = timedelta(weeks=1)


def list_paragraph_anchors(
    anchor: Anchor, date_cell: Cell, cell: Cell, calendar: CourseCalendar
) -> list[Anchor]:
    """Return one anchor for each paragraph of `cell`; `anchor` holds all dates of `date_cell`."""
    unpaired = [anchor] * len(cell.paragraphs)
    if len(anchor.mentions) < 2 or calendar.find_dates(cell.single_line_text):
        return unpaired
    anchors = [Anchor((mention,), anchor.week_number) for mention in anchor.mentions]
    if len(anchors) == len(cell.paragraphs):
        return anchors
    lines = [line for paragraph in date_cell.paragraphs for line in paragraph.lines]
    tops = [line.box.top for line in lines if calendar.find_dates(line.text)]
    # Text in a row for one week starts at the top of its cell, whichever day it concerns.
    if len(tops) != len(anchors) or anchor.last_date - anchor.first_date < ONE_WEEK:
        return unpaired
    return [
        anchors[sum(top < paragraph.lines[0].box.center_y for top in tops[1:])]
        for paragraph in cell.paragraphs
    ]
