"""Builds a document from plain text, laid out in a monospaced font.

Two or more spaces separate columns, "# " starts a heading, and lines of "| a | b |" are a ruled
table.
"""

import re
from datetime import date
from textwrap import dedent
from zoneinfo import ZoneInfo

from sundue.extraction.dates.course_calendar import build_course_calendar
from sundue.extraction.layout.builder import build_document
from sundue.extraction.reading.page import Page, RulingLine, Word

UPLOAD_DATE = date(2024, 1, 10)
MARGIN = 72
LINE_HEIGHT = 14
CHARACTER_WIDTH = 5
BODY_FONT_SIZE = 10
HEADING_FONT_SIZE = 13


def build_text_document(text):
    words, ruling_lines = [], []
    lines = dedent(text).strip("\n").splitlines()
    for line_index, line in enumerate(lines):
        top = MARGIN + line_index * LINE_HEIGHT
        words += build_words(line, top)
        ruling_lines += build_row_borders(line, top) if line.startswith("|") else []
    height = max(792, 2 * MARGIN + len(lines) * LINE_HEIGHT)
    return build_document([Page(1, 612, height, tuple(words), tuple(ruling_lines))])


def build_calendar(document):
    time_zone = ZoneInfo("America/New_York")
    return build_course_calendar(document, upload_date=UPLOAD_DATE, time_zone=time_zone)


def build_words(line, top):
    is_heading = line.startswith("# ")
    size = HEADING_FONT_SIZE if is_heading else BODY_FONT_SIZE
    text = line.replace("|", " ") if line.startswith("|") else line.removeprefix("# ")
    return [
        Word(
            match[0],
            get_x(match.start()),
            top + 1,
            get_x(match.end()),
            top + 1 + size,
            size,
            is_heading,
        )
        for match in re.finditer(r"\S+", text)
    ]


def build_row_borders(line, top):
    bottom = top + LINE_HEIGHT
    edges = [get_x(index) for index, character in enumerate(line) if character == "|"]
    horizontal = [RulingLine(edges[0], y, edges[-1], y) for y in (top, bottom)]
    return horizontal + [RulingLine(x, top, x, bottom) for x in edges]


def get_x(character_index):
    return MARGIN + character_index * CHARACTER_WIDTH
