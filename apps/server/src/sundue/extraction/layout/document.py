"""The layout model that the finders consume."""

from dataclasses import dataclass
from functools import cached_property

from sundue.extraction.reading.page import Box, Page, Word


@dataclass(frozen=True, slots=True)
class Span:
    """Consecutive words of a line with no column-sized gap between them."""

    text: str
    words: tuple[Word, ...]

    @property
    def left(self) -> float:
        return self.words[0].left

    @property
    def right(self) -> float:
        return self.words[-1].right


@dataclass(frozen=True, slots=True, eq=False)
class Line:
    page_number: int
    text: str
    """The spans, joined by tabs."""
    spans: tuple[Span, ...]
    box: Box
    font_size: float
    is_bold: bool
    """Whether every word is bold."""

    @property
    def words(self) -> list[Word]:
        return [word for span in self.spans for word in span.words]


@dataclass(frozen=True, slots=True, eq=False)
class Paragraph:
    """A heading, a list item, or a line together with the lines onto which it wraps."""

    text: str
    """The lines, joined by spaces, without a leading bullet."""
    lines: tuple[Line, ...]
    is_heading: bool
    is_list_item: bool

    @property
    def page_number(self) -> int:
        return self.lines[0].page_number

    @property
    def left(self) -> float:
        return self.lines[0].box.left


@dataclass(frozen=True, slots=True, eq=False)
class Cell:
    """A table cell. One that spans several rows is the same object in each of them."""

    column_index: int
    column_span: int
    paragraphs: tuple[Paragraph, ...]

    @property
    def text(self) -> str:
        return "\n".join(paragraph.text for paragraph in self.paragraphs)

    @property
    def single_line_text(self) -> str:
        return " ".join(paragraph.text for paragraph in self.paragraphs)


@dataclass(frozen=True, slots=True, eq=False)
class Row:
    page_number: int
    cells: tuple[Cell, ...]
    """The cells that contain text, from left to right."""

    @property
    def text(self) -> str:
        return "\t".join(cell.single_line_text for cell in self.cells)

    def get_cell(self, column_index: int) -> Cell | None:
        for cell in self.cells:
            if cell.column_index <= column_index < cell.column_index + cell.column_span:
                return cell
        return None


@dataclass(frozen=True, slots=True, eq=False)
class Table:
    """A ruled or whitespace-aligned table, joined across page breaks."""

    headers: tuple[str, ...]
    """One per column; empty strings if the table has no header row."""
    rows: tuple[Row, ...]
    """The body rows."""
    is_ruled: bool


Block = Paragraph | Table


@dataclass(frozen=True)
class Document:
    pages: tuple[Page, ...]
    lines: tuple[Line, ...]
    """Every page-wide line from top to bottom, those in tables and page margins included."""
    blocks: tuple[Block, ...]
    """The content in reading order, without repeated page headers and footers."""

    @cached_property
    def paragraphs(self) -> list[Paragraph]:
        """The paragraphs outside tables."""
        return [block for block in self.blocks if isinstance(block, Paragraph)]

    @cached_property
    def tables(self) -> list[Table]:
        return [block for block in self.blocks if isinstance(block, Table)]

    @cached_property
    def passages(self) -> list[Paragraph | Row]:
        """Paragraphs and table rows in reading order. Both have `text` and `page_number`."""
        return [
            passage
            for block in self.blocks
            for passage in (block.rows if isinstance(block, Table) else (block,))
        ]
