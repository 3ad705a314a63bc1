"""The part of a table that is on one page."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from sundue.extraction.layout.document import Cell, Paragraph, Row
from sundue.extraction.reading.page import Box


@dataclass(frozen=True)
class Grid:
    box: Box
    column_edges: tuple[float, ...]
    """One more than there are columns."""
    rows: tuple[Row, ...]
    is_ruled: bool

    @property
    def column_count(self) -> int:
        return len(self.column_edges) - 1

    def append_banners(self, paragraphs: Sequence[Paragraph]) -> "Grid":
        """Return the grid with a full-width row for each of `paragraphs`."""
        banners = tuple(
            Row(paragraph.page_number, (Cell(0, self.column_count, (paragraph,)),))
            for paragraph in paragraphs
        )
        return replace(self, rows=self.rows + banners)
