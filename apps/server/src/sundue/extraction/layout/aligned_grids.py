"""Builds grids from schedules whose columns are aligned by whitespace.

An anchor is a line with a date or a week label in a column of its own. Each anchor has one row.
"""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Sequence
from itertools import pairwise

from sundue.extraction.dates.patterns import LEADING_DATE_PATTERN, WEEK_LABEL_PATTERN
from sundue.extraction.layout.columns import find_column_edges, fits_columns
from sundue.extraction.layout.document import Cell, Line, Row, Span
from sundue.extraction.layout.grid import Grid
from sundue.extraction.layout.headers import is_header
from sundue.extraction.layout.lines import build_lines
from sundue.extraction.layout.paragraphs import TextFrame, build_paragraphs
from sundue.extraction.layout.row_breaks import find_row_starts
from sundue.extraction.reading.page import Box, Page, Word

MIN_ANCHOR_COUNT = 3
MAX_ANCHOR_OFFSET = 14.0
MAX_HEADER_DISTANCE = 5
MAX_ROW_GAP_RATIO = 2.5


def find_aligned_grids(
    lines: Sequence[Line], page: Page, body_font_size: float
) -> list[Line | Grid]:
    """Return `lines` with each whitespace-aligned schedule replaced by its grid."""
    items: list[Line | Grid] = []
    position = 0
    for anchors in _split_anchor_runs(lines, _find_anchors(lines)):
        header_index = _find_header_index(lines, anchors[0], position)
        if anchors[0] < position or (len(anchors) < MIN_ANCHOR_COUNT and header_index is None):
            continue
        start = anchors[0] if header_index is None else header_index
        edges = find_column_edges(lines[start : anchors[-1] + 1])
        if len(edges) < 3:
            continue
        end = _find_end_index(lines, anchors[-1], edges)
        row_starts = find_row_starts(lines, range(start, end), anchors, page.ruling_lines)
        rows = [lines[first:last] for first, last in pairwise([*row_starts, end])]
        items += [*lines[position:start], _build_grid(rows, edges, body_font_size)]
        position = end
    return [*items, *lines[position:]]


def _find_anchors(lines: Sequence[Line]) -> list[int]:
    """Return the indexes of the lines in the column with the most dates, or else week labels."""
    candidates = []
    for pattern in (LEADING_DATE_PATTERN, WEEK_LABEL_PATTERN):
        spans = [
            (index, span)
            for index, line in enumerate(lines)
            for span in line.spans
            if pattern.match(span.text)
        ]
        candidates += [
            sorted({index for index, span in spans if _are_aligned(span, reference)})
            for _, reference in spans
        ]
    return max(candidates, key=len, default=[])


def _are_aligned(first: Span, second: Span) -> bool:
    left_offset, right_offset = first.left - second.left, first.right - second.right
    center_offset = (left_offset + right_offset) / 2
    return min(abs(left_offset), abs(center_offset)) < MAX_ANCHOR_OFFSET


def _split_anchor_runs(lines: Sequence[Line], anchors: Sequence[int]) -> list[list[int]]:
    """Split `anchors` wherever another table's header stands between two of them."""
    runs: list[list[int]] = []
    for anchor in anchors:
        if not runs or _find_header_index(lines, anchor, runs[-1][-1] + 1) is not None:
            runs.append([])
        runs[-1].append(anchor)
    return runs


def _find_header_index(lines: Sequence[Line], anchor: int, min_index: int) -> int | None:
    for index in reversed(range(max(min_index, anchor - MAX_HEADER_DISTANCE), anchor)):
        if is_header([span.text for span in lines[index].spans]):
            return index
    return None


def _find_end_index(lines: Sequence[Line], last_anchor: int, edges: Sequence[float]) -> int:
    for index in range(last_anchor + 1, len(lines)):
        line = lines[index]
        is_distant = line.box.top - lines[index - 1].box.bottom > line.font_size * MAX_ROW_GAP_RATIO
        is_alone_in_first_column = len(line.spans) == 1 and line.box.left < edges[1]
        if is_distant or is_alone_in_first_column or not fits_columns(line, edges):
            return index
    return len(lines)


def _build_grid(
    rows: Sequence[Sequence[Line]], edges: Sequence[float], body_font_size: float
) -> Grid:
    page_number = rows[0][0].page_number
    words_by_row = [_assign_words(row_lines, edges) for row_lines in rows]
    frames = {}
    for column in {column for words_by_column in words_by_row for column in words_by_column}:
        words = [word for row in words_by_row for word in row.get(column, ())]
        left, right = min(word.left for word in words), max(word.right for word in words)
        frames[column] = TextFrame(left, right, body_font_size)
    grid_rows = []
    for words_by_column in words_by_row:
        cells = [
            Cell(
                column, 1, tuple(build_paragraphs(build_lines(words, page_number), frames[column]))
            )
            for column, words in sorted(words_by_column.items())
        ]
        grid_rows.append(Row(page_number, tuple(cell for cell in cells if cell.paragraphs)))
    box = Box(edges[0], rows[0][0].box.top, edges[-1], rows[-1][-1].box.bottom)
    return Grid(box, tuple(edges), tuple(grid_rows), is_ruled=False)


def _assign_words(lines: Sequence[Line], edges: Sequence[float]) -> dict[int, list[Word]]:
    """Group words by column. A span that crosses an edge in mid-word stays in one column."""
    inner_edges = edges[1:-1]
    words_by_column = defaultdict(list)
    for span in (span for line in lines for span in line.spans):
        is_merged = any(word.left < x < word.right for word in span.words for x in inner_edges)
        for word in span.words:
            column = bisect_right(inner_edges, span.left if is_merged else word.left)
            words_by_column[column].append(word)
    return words_by_column
