"""Builds grids from the ruling lines of a page."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import pairwise

import tablers

from sundue.extraction.dates.patterns import LEADING_DATE_PATTERN
from sundue.extraction.layout.columns import crosses_edge
from sundue.extraction.layout.document import Cell, Row
from sundue.extraction.layout.grid import Grid
from sundue.extraction.layout.headers import is_header
from sundue.extraction.layout.lines import build_lines
from sundue.extraction.layout.paragraphs import TextFrame, build_paragraphs
from sundue.extraction.reading.page import Box, Page, RulingLine, Word

CELL_PADDING = 5.0
MAX_STACKED_DATE_COUNT = 5
# More lines than this are a drawing, and intersecting them takes quadratic time.
MAX_RULING_LINE_COUNT = 5000


def find_ruled_grids(page: Page, body_font_size: float) -> tuple[list[Grid], list[Word]]:
    """Return the grids of `page`, and the words that are outside them."""
    grids = []
    free_words = list(page.words)
    for cell_boxes in _find_cell_boxes(page.ruling_lines):
        words_by_cell, outside_words = _assign_words(free_words, cell_boxes)
        # A frame around paragraphs has text in one column only.
        if len({box.left for box in words_by_cell}) < 2:
            continue
        grid = _build_grid(cell_boxes, words_by_cell, page.number, body_font_size)
        if grid.rows and not _lacks_inner_borders(grid):
            grids.append(grid)
            free_words = outside_words
    return grids, free_words


def _lacks_inner_borders(grid: Grid) -> bool:
    """Return whether cells hold several columns or rows, which only whitespace separates."""
    header_lines = [cell.paragraphs[0].lines[0] for cell in grid.rows[0].cells]
    if any(is_header([span.text for span in line.spans]) for line in header_lines):
        return True
    cells = [cell for row in grid.rows for cell in row.cells]
    return any(
        _count_date_lines(cell) > max(MAX_STACKED_DATE_COUNT, len(grid.rows)) for cell in cells
    )


def _count_date_lines(cell: Cell) -> int:
    lines = (line for paragraph in cell.paragraphs for line in paragraph.lines)
    return sum(LEADING_DATE_PATTERN.fullmatch(line.text) is not None for line in lines)


def _find_cell_boxes(ruling_lines: Sequence[RulingLine]) -> list[list[Box]]:
    """Return the cells of each table, the innermost table first."""
    if len(ruling_lines) > MAX_RULING_LINE_COUNT:
        return []
    horizontal_edges = [tablers.Edge("h", *line) for line in ruling_lines if line.is_horizontal]
    vertical_edges = [tablers.Edge("v", *line) for line in ruling_lines if not line.is_horizontal]
    if not horizontal_edges or not vertical_edges:
        return []
    tables = tablers.find_tables(
        None,
        extract_text=False,
        horizontal_strategy="explicit",
        vertical_strategy="explicit",
        explicit_h_edges=horizontal_edges,
        explicit_v_edges=vertical_edges,
    )
    tables.sort(key=lambda table: table.bbox[3] - table.bbox[1])
    return [[Box(*map(round, cell.bbox)) for cell in table.cells] for table in tables]


def _list_edges(boxes: Iterable[Box]) -> tuple[list[float], list[float]]:
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return sorted({*lefts, *rights}), sorted({*tops, *bottoms})


def _assign_words(
    words: Sequence[Word], cell_boxes: Sequence[Box]
) -> tuple[dict[Box, list[Word]], list[Word]]:
    """Group `words` by the cell that contains their centre, and return the rest."""
    xs, ys = _list_edges(cell_boxes)
    boxes_by_position = {
        (column, row): box
        for box in cell_boxes
        for column in range(bisect_left(xs, box.left), bisect_left(xs, box.right))
        for row in range(bisect_left(ys, box.top), bisect_left(ys, box.bottom))
    }
    words_by_cell = defaultdict(list)
    outside_words = []
    for word in words:
        column, row = bisect_right(xs, word.center_x) - 1, bisect_right(ys, word.center_y) - 1
        if 0 <= column < len(xs) - 1 and 0 <= row < len(ys) - 1:
            box = boxes_by_position.get((column, row))
            # A position without a cell has a missing border.
            words_by_cell[box or Box(xs[column], ys[row], xs[column + 1], ys[row + 1])].append(word)
        else:
            outside_words.append(word)
    return words_by_cell, outside_words


def _split_merged_cell(
    box: Box, words: list[Word], xs: Sequence[float]
) -> list[tuple[Box, list[Word]]]:
    """Split a cell without inner borders whose text keeps to the table's columns."""
    inner_edges = [x for x in xs if box.left < x < box.right]
    if not inner_edges or any(crosses_edge(line, inner_edges) for line in build_lines(words, 0)):
        return [(box, words)]
    edges = [box.left, *inner_edges, box.right]
    parts, _ = _assign_words(words, [box._replace(left=a, right=b) for a, b in pairwise(edges)])
    return list(parts.items()) if len(parts) > 1 else [(box, words)]


def _build_grid(
    cell_boxes: Sequence[Box],
    words_by_cell: dict[Box, list[Word]],
    page_number: int,
    body_font_size: float,
) -> Grid:
    xs, ys = _list_edges(cell_boxes)
    cells = {}
    parts = (part for cell in words_by_cell.items() for part in _split_merged_cell(*cell, xs))
    for box, words in sorted(parts):
        frame = TextFrame(box.left + CELL_PADDING, box.right - CELL_PADDING, body_font_size)
        if paragraphs := build_paragraphs(build_lines(words, page_number), frame):
            column_index = xs.index(box.left)
            cells[box] = Cell(column_index, xs.index(box.right) - column_index, tuple(paragraphs))
    rows = [
        Row(page_number, tuple(cell for box, cell in cells.items() if box.top <= y < box.bottom))
        for y in sorted({box.top for box in cells})
    ]
    return Grid(Box(xs[0], ys[0], xs[-1], ys[-1]), tuple(xs), tuple(rows), is_ruled=True)
