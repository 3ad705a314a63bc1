"""Assembles pages into a document of paragraphs and tables."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby

from sundue.extraction.layout.aligned_grids import find_aligned_grids, prepend_line
from sundue.extraction.layout.document import Block, Document, Line, Paragraph
from sundue.extraction.layout.grid import Grid
from sundue.extraction.layout.headers import is_header_line
from sundue.extraction.layout.lines import build_lines
from sundue.extraction.layout.margins import find_margin_lines
from sundue.extraction.layout.paragraphs import (
    TextFrame,
    build_paragraph,
    build_paragraphs,
    is_mid_sentence,
)
from sundue.extraction.layout.ruled_grids import find_ruled_grids
from sundue.extraction.layout.tables import build_table, continues_table
from sundue.extraction.reading.page import Page

DEFAULT_FONT_SIZE = 11.0
# A footnote or a unit's heading may interrupt a table.
MAX_INTERRUPTING_LINE_COUNT = 2


def build_document(pages: Sequence[Page]) -> Document:
    lines_by_page = [build_lines(page.words, page.number) for page in pages]
    all_lines = tuple(line for lines in lines_by_page for line in lines)
    body_font_size = _find_body_font_size(all_lines)
    margin_lines = find_margin_lines(pages, lines_by_page)
    ruled_items = [
        item
        for page, lines in zip(pages, lines_by_page, strict=True)
        for item in _separate_ruled_grids(page, lines, margin_lines, body_font_size)
    ]
    items: list[Line | Grid] = []
    for run in _group_lines(ruled_items):
        items += [run] if isinstance(run, Grid) else find_aligned_grids(run, pages, body_font_size)
    blocks = _join_items(_build_page_paragraphs(items, pages, body_font_size), body_font_size)
    return Document(tuple(pages), all_lines, tuple(blocks))


def _find_body_font_size(lines: Sequence[Line]) -> float:
    char_counts: Counter[float] = Counter()
    for line in lines:
        char_counts[line.font_size] += len(line.text)
    return max(char_counts, key=char_counts.__getitem__, default=DEFAULT_FONT_SIZE)


def _separate_ruled_grids(
    page: Page, lines: list[Line], margin_lines: set[Line], body_font_size: float
) -> list[Line | Grid]:
    """Return the ruled grids of `page` and the lines around them, from top to bottom."""
    grids, free_words = find_ruled_grids(page, body_font_size)
    if grids:
        margin_words = {word for line in lines if line in margin_lines for word in line.words}
        lines = build_lines((word for word in free_words if word not in margin_words), page.number)
    unordered_items: list[Line | Grid] = [line for line in lines if line not in margin_lines]
    items: list[Line | Grid] = []
    for item in sorted([*unordered_items, *grids], key=lambda item: item.box.top):
        above = items[-1] if items else None
        if isinstance(item, Grid) and isinstance(above, Line) and is_header_line(above):
            items[-1] = prepend_line(item, above, body_font_size)
        else:
            items.append(item)
    return items


def _build_page_paragraphs(
    items: Sequence[Line | Grid], pages: Sequence[Page], body_font_size: float
) -> Iterator[Paragraph | Grid]:
    for run in _group_lines(items):
        if isinstance(run, Grid):
            yield run
            continue
        for page_number, group in groupby(run, key=lambda line: line.page_number):
            lines = list(group)
            frame = _measure_text_frame(pages[page_number - 1], lines, body_font_size)
            yield from build_paragraphs(lines, frame)


def _measure_text_frame(page: Page, lines: Sequence[Line], body_font_size: float) -> TextFrame:
    left = min((line.box.left for line in lines), default=0.0)
    right = max((line.box.right for line in lines), default=page.width)
    # On a page of short lines, none reaches the right margin.
    return TextFrame(left, max(right, 0.9 * (page.width - left)), body_font_size)


def _group_lines(items: Sequence[Line | Grid]) -> Iterator[list[Line] | Grid]:
    """Yield each grid, and each run of lines between grids."""
    for grid, run in groupby(items, key=lambda item: item if isinstance(item, Grid) else None):
        yield grid or [item for item in run if isinstance(item, Line)]


def _join_items(items: Iterable[Paragraph | Grid], body_font_size: float) -> list[Block]:
    """Join the tables and paragraphs that a page break or a heading divides."""
    groups: list[Paragraph | list[Grid]] = []
    open_table: list[Grid] = []
    interruptions: list[Paragraph] = []
    for item in items:
        previous = groups[-1] if groups else None
        if isinstance(item, Grid):
            line_count = sum(len(paragraph.lines) for paragraph in interruptions)
            is_adjacent = open_table and line_count <= MAX_INTERRUPTING_LINE_COUNT
            if is_adjacent and continues_table(open_table[0], item):
                del groups[len(groups) - len(interruptions) :]
                open_table[-1] = open_table[-1].append_banners(interruptions)
            else:
                open_table = []
                groups.append(open_table)
            open_table.append(item)
            interruptions = []
        elif isinstance(previous, Paragraph) and _continues_on_next_page(previous, item):
            joined = build_paragraph(previous.lines + item.lines, body_font_size)
            groups[-1] = interruptions[-1] = joined
        else:
            groups.append(item)
            interruptions.append(item)
    return [group if isinstance(group, Paragraph) else build_table(group) for group in groups]


def _continues_on_next_page(previous: Paragraph, paragraph: Paragraph) -> bool:
    return (
        previous.page_number == paragraph.page_number - 1
        and not paragraph.is_list_item
        and is_mid_sentence(previous.lines[-1], paragraph.lines[0])
    )
