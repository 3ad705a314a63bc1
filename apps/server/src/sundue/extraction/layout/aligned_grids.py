"""Builds grids from schedules whose columns are aligned by whitespace."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from sundue.extraction.layout.aligned_regions import find_aligned_regions
from sundue.extraction.layout.columns import find_gutters
from sundue.extraction.layout.document import Cell, Line, Row
from sundue.extraction.layout.grid import Grid
from sundue.extraction.layout.headers import is_header_continuation
from sundue.extraction.layout.lines import build_line
from sundue.extraction.layout.paragraphs import TextFrame, build_paragraphs
from sundue.extraction.layout.row_breaks import split_rows
from sundue.extraction.reading.page import Box, Page, Word

LinesByColumn = dict[int, list[Line]]


def find_aligned_grids(
    lines: Sequence[Line], pages: Sequence[Page], body_font_size: float
) -> list[Line | Grid]:
    """Return `lines` with each whitespace-aligned schedule replaced by its grid."""
    items: list[Line | Grid] = []
    position = 0
    for region in find_aligned_regions(lines):
        if gutters := find_gutters(region.lines, region.header):
            rows, preceding = split_rows(region, pages), list(lines[position : region.start])
            if region.header and preceding and _is_top_of_header(preceding[-1], region.header):
                rows[0].insert(0, preceding.pop())
            items += [*preceding, _build_grid(rows, gutters, body_font_size)]
            position = region.start + len(region.lines)
    return [*items, *lines[position:]]


def prepend_line(grid: Grid, line: Line, body_font_size: float) -> Grid:
    """Return `grid` with `line`, a header above its top border, as the first row."""
    header_grid = _build_grid([[line]], grid.column_edges[1:-1], body_font_size)
    return replace(grid, rows=header_grid.rows + grid.rows)


def _is_top_of_header(line: Line, header: Line) -> bool:
    """Return whether `line` is the first line of a header cell that wraps."""
    is_adjacent = abs(header.box.top - line.box.bottom) < header.font_size
    return (
        is_adjacent and line.box.left > header.spans[0].right and is_header_continuation(line.text)
    )


def _build_grid(
    rows: Sequence[Sequence[Line]], gutters: Sequence[float], body_font_size: float
) -> Grid:
    split_lines = [_split_lines(row_lines, gutters) for row_lines in rows]
    frames = {}
    for column in {column for row in split_lines for column in row}:
        boxes = [line.box for row in split_lines for line in row.get(column, ())]
        left, right = min(box.left for box in boxes), max(box.right for box in boxes)
        frames[column] = TextFrame(left, right, body_font_size)
    left, right = frames[min(frames)].left, frames[max(frames)].right
    return Grid(
        box=Box(left, rows[0][0].box.top, right, rows[-1][-1].box.bottom),
        column_edges=(left, *gutters, right),
        rows=tuple(_build_row(lines_by_column, frames) for lines_by_column in split_lines),
        is_ruled=False,
    )


def _build_row(lines_by_column: LinesByColumn, frames: dict[int, TextFrame]) -> Row:
    cells = [
        Cell(column, 1, tuple(build_paragraphs(lines, frames[column])))
        for column, lines in sorted(lines_by_column.items())
    ]
    page_number = min(lines[0].page_number for lines in lines_by_column.values())
    return Row(page_number, tuple(cell for cell in cells if cell.paragraphs))


def _split_lines(lines: Sequence[Line], gutters: Sequence[float]) -> LinesByColumn:
    """Split `lines` at `gutters`. A span that crosses one in mid-word stays in one column."""
    lines_by_column = defaultdict(list)
    for line in lines:
        words_by_column: dict[int, list[Word]] = defaultdict(list)
        for span in line.spans:
            is_merged = any(word.left < x < word.right for word in span.words for x in gutters)
            for word in span.words:
                x = (span.left + span.right) / 2 if is_merged else word.left
                words_by_column[bisect_right(gutters, x)].append(word)
        for column, words in words_by_column.items():
            lines_by_column[column].append(build_line(words, line.page_number))
    return lines_by_column
