"""Joins the grids of consecutive pages into one table, and separates its header."""

from bisect import bisect_right
from collections.abc import Sequence

from sundue.extraction.dates.patterns import DATE_PATTERN
from sundue.extraction.layout.document import Cell, Row, Table
from sundue.extraction.layout.grid import Grid
from sundue.extraction.layout.headers import is_header

MAX_HEADER_ROW_INDEX = 2
MAX_EDGE_OFFSET = 6.0


def continues_table(first_grid: Grid, grid: Grid) -> bool:
    """Return whether `grid` has the columns of `first_grid`, and no header of its own."""
    if not (first_grid.is_ruled and grid.is_ruled):
        return False
    if header_rows := _find_header_rows(grid):
        return [row.text for row in header_rows] == [
            row.text for row in _find_header_rows(first_grid)
        ]
    fewer_edges, more_edges = sorted((first_grid.column_edges, grid.column_edges), key=len)
    is_same_width = abs(first_grid.box.right - grid.box.right) < MAX_EDGE_OFFSET
    return (is_same_width and first_grid.column_count == grid.column_count) or all(
        any(abs(edge - other) < MAX_EDGE_OFFSET for other in more_edges) for edge in fewer_edges
    )


def build_table(grids: Sequence[Grid]) -> Table:
    widest_grid = max(grids, key=lambda grid: grid.column_count)
    header_rows = _align_rows(_find_header_rows(grids[0]), grids[0], widest_grid)
    header_texts = {row.text for row in header_rows}
    rows = []
    for grid in grids:
        body_rows = [row for row in grid.rows if row.cells and row.text not in header_texts]
        rows += _align_rows(body_rows, grid, widest_grid)
    headers = (_join_header(header_rows, index) for index in range(widest_grid.column_count))
    return Table(tuple(headers), tuple(rows), grids[0].is_ruled)


def _find_header_rows(grid: Grid) -> list[Row]:
    """Return the header row, and the row below it if that subdivides the header's columns."""
    for index, row in enumerate(grid.rows[: MAX_HEADER_ROW_INDEX + 1]):
        if is_header([cell.text for cell in row.cells]):
            next_rows = grid.rows[index + 1 : index + 2]
            return [row, *(below for below in next_rows if _is_subheader(below, row))]
        if DATE_PATTERN.search(row.text) and len(row.cells) > 1:
            break
    return []


def _is_subheader(row: Row, header_row: Row) -> bool:
    own_cells = [cell for cell in row.cells if cell not in header_row.cells]
    has_digit = any(character.isdigit() for cell in own_cells for character in cell.text)
    return len(own_cells) < len(row.cells) and not has_digit


def _join_header(header_rows: Sequence[Row], column_index: int) -> str:
    cells = dict.fromkeys(row.get_cell(column_index) for row in header_rows)
    return " ".join(cell.single_line_text for cell in cells if cell)


def _align_rows(rows: Sequence[Row], grid: Grid, target: Grid) -> list[Row]:
    """Renumber the cells of `rows`, which belong to `grid`, with the columns of `target`."""
    if grid.column_count == target.column_count:
        return list(rows)
    aligned_cells = {cell: _align_cell(cell, grid, target) for row in rows for cell in row.cells}
    return [Row(row.page_number, tuple(aligned_cells[cell] for cell in row.cells)) for row in rows]


def _align_cell(cell: Cell, grid: Grid, target: Grid) -> Cell:
    inner_edges = target.column_edges[1:-1]
    left = grid.column_edges[cell.column_index] + MAX_EDGE_OFFSET
    right = grid.column_edges[cell.column_index + cell.column_span] - MAX_EDGE_OFFSET
    first_index, last_index = bisect_right(inner_edges, left), bisect_right(inner_edges, right)
    return Cell(first_index, max(1, last_index - first_index + 1), cell.paragraphs)
