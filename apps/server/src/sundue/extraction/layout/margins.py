"""Finds running headers, running footers and page numbers."""

import re
from collections import defaultdict
from collections.abc import Sequence

from sundue.extraction.layout.document import Line
from sundue.extraction.reading.page import Page

MARGIN_HEIGHT_RATIO = 0.13
MAX_MARGIN_LINE_COUNT = 3
MIN_REPEAT_SHARE = 0.6


def find_margin_lines(pages: Sequence[Page], lines_by_page: Sequence[list[Line]]) -> set[Line]:
    """Return the lines that repeat in the margins of most pages, apart from the page number."""
    lines_by_text: dict[str, list[Line]] = defaultdict(list)
    for page, lines in zip(pages, lines_by_page, strict=True):
        margin_height = page.height * MARGIN_HEIGHT_RATIO
        for line in {*lines[:MAX_MARGIN_LINE_COUNT], *lines[-MAX_MARGIN_LINE_COUNT:]}:
            is_in_margin = not margin_height < line.box.center_y < page.height - margin_height
            if is_in_margin or (line is lines[-1] and line.text == str(page.number)):
                lines_by_text[_mask_page_number(line, len(pages))].append(line)
    min_repeat_count = max(2, len(pages) * MIN_REPEAT_SHARE)
    return {
        line
        for text, lines in lines_by_text.items()
        if len(lines) >= min_repeat_count or text == "#"
        for line in lines
    }


def _mask_page_number(line: Line, page_count: int) -> str:
    return re.sub(
        r"\b\d{1,3}\b", lambda match: "#" if int(match[0]) <= page_count else match[0], line.text
    )
