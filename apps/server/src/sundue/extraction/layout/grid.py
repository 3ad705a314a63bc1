"""The part of a table that is on one page."""

from dataclasses import dataclass

from sundue.extraction.layout.document import Row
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
