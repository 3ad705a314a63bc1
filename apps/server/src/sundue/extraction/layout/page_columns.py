"""Puts the lines of a page that is set in two columns of running text into reading order."""

from collections import Counter
from collections.abc import Sequence
from itertools import groupby

from sundue.extraction.dates.patterns import LEADING_DATE_PATTERN
from sundue.extraction.layout.columns import crosses_edge
from sundue.extraction.layout.document import Line
from sundue.extraction.layout.headers import is_header_line
from sundue.extraction.layout.lines import build_lines
from sundue.extraction.reading.page import Page

MIN_COLUMN_LINE_COUNT = 10
MIN_COLUMN_WIDTH_SHARE = 0.25
GUTTER_OFFSET = 4
MIN_WRAPPED_LINE_SHARE = 0.3
MAX_TABULAR_LINE_SHARE = 0.25
MIN_DATED_LINE_COUNT = 3


def order_page_columns(lines: Sequence[Line], page: Page) -> list[list[Line]]:
    """Return `lines` in groups: full-width text, a left column, its right column, and so on."""
    gutter = _find_gutter(lines, page)
    if gutter is None:
        return [list(lines)]
    groups: list[list[Line]] = [[]]
    for is_full_width, group in groupby(lines, key=lambda line: crosses_edge(line, [gutter])):
        run = list(group)
        words = [] if is_full_width else [word for line in run for word in line.words]
        left = build_lines((word for word in words if word.left < gutter), page.number)
        right = build_lines((word for word in words if word.left >= gutter), page.number)
        if _are_independent(left, right) and not any(map(is_header_line, run)):
            groups += [left, right, []]
        else:
            groups[-1] += run
    return [group for group in groups if group]


def _find_gutter(lines: Sequence[Line], page: Page) -> float | None:
    """Return the position just left of where most text starts in the middle of the page."""
    margin = page.width * MIN_COLUMN_WIDTH_SHARE
    lefts = (round(span.left) for line in lines for span in line.spans)
    counts = Counter(left for left in lefts if margin < left < page.width - margin)
    starts = [left for left, count in counts.items() if count >= MIN_DATED_LINE_COUNT]
    return min(
        (left - GUTTER_OFFSET for left in sorted(starts, key=lambda x: abs(x - page.width / 2))),
        key=lambda x: sum(crosses_edge(line, [x]) for line in lines),
        default=None,
    )


def _are_independent(left: Sequence[Line], right: Sequence[Line]) -> bool:
    """Return whether the sides are separate texts, rather than the columns of one table."""
    if min(len(left), len(right)) < MIN_COLUMN_LINE_COUNT:
        return False
    if _is_dated_list(left) or _is_dated_list(right):
        return _is_dated_list(left) and _is_dated_list(right) and not _is_date_column(right)
    return _is_running_text(left) or _is_running_text(right)


def _is_dated_list(lines: Sequence[Line]) -> bool:
    return (
        sum(bool(LEADING_DATE_PATTERN.match(line.text)) for line in lines) >= MIN_DATED_LINE_COUNT
    )


def _is_date_column(lines: Sequence[Line]) -> bool:
    return 2 * sum(bool(LEADING_DATE_PATTERN.fullmatch(line.text)) for line in lines) > len(lines)


def _is_running_text(lines: Sequence[Line]) -> bool:
    wrapped_count = sum(line.text[0].islower() for line in lines)
    tabular_count = sum(len(line.spans) > 1 for line in lines)
    return (
        wrapped_count >= len(lines) * MIN_WRAPPED_LINE_SHARE
        and tabular_count <= len(lines) * MAX_TABULAR_LINE_SHARE
    )
