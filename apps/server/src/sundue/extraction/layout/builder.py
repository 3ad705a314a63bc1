"""Assembles pages into a document of paragraphs and tables."""

from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import groupby

from sundue.extraction.layout.aligned_grids import find_aligned_grids, prepend_line
from sundue.extraction.layout.continuations import join_continued_blocks
from sundue.extraction.layout.document import Document, Line, Paragraph
from sundue.extraction.layout.grid import Grid
from sundue.extraction.layout.headers import is_header_line
from sundue.extraction.layout.lines import build_lines
from sundue.extraction.layout.margins import find_margin_lines
from sundue.extraction.layout.page_columns import order_page_columns
from sundue.extraction.layout.paragraphs import TextFrame, build_paragraphs
from sundue.extraction.layout.ruled_grids import find_ruled_grids
from sundue.extraction.layout.strikethrough import remove_struck_words
from sundue.extraction.reading.page import Page

DEFAULT_FONT_SIZE = 11.0
# On a page of short lines, none reaches the right margin.
MIN_TEXT_WIDTH_SHARE = 0.9


def build_document(pages: Sequence[Page]) -> Document:
    pages = [remove_struck_words(page) for page in pages]
    lines_by_page = [build_lines(page.words, page.number) for page in pages]
    all_lines = tuple(line for lines in lines_by_page for line in lines)
    body_font_size = _find_body_font_size(all_lines)
    margin_lines = find_margin_lines(pages, lines_by_page)
    items: list[Line | Grid] = []
    frames: dict[Line, TextFrame] = {}
    for page, lines in zip(pages, lines_by_page, strict=True):
        for run in _group_lines(_separate_ruled_grids(page, lines, margin_lines, body_font_size)):
            run_frames = {} if isinstance(run, Grid) else _frame_lines(run, page, body_font_size)
            items += [run] if isinstance(run, Grid) else list(run_frames)
            frames |= run_frames
    blocks = _build_page_blocks(items, frames, pages, body_font_size)
    return Document(tuple(pages), all_lines, tuple(join_continued_blocks(blocks, body_font_size)))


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
    body_lines: list[Line | Grid] = [line for line in lines if line not in margin_lines]
    items: list[Line | Grid] = []
    for item in sorted([*body_lines, *grids], key=lambda item: item.box.top):
        above = items[-1] if items else None
        if isinstance(item, Grid) and isinstance(above, Line) and is_header_line(above):
            items[-1] = prepend_line(item, above, body_font_size)
        else:
            items.append(item)
    return items


def _frame_lines(lines: Sequence[Line], page: Page, body_font_size: float) -> dict[Line, TextFrame]:
    """Return the lines in reading order, each with the frame of its column."""
    columns = order_page_columns(lines, page)
    frames: dict[Line, TextFrame] = {}
    for column in columns:
        left, right = min(line.box.left for line in column), max(line.box.right for line in column)
        if len(columns) == 1:
            right = max(right, (page.width - left) * MIN_TEXT_WIDTH_SHARE)
        frames |= dict.fromkeys(column, TextFrame(left, right, body_font_size))
    return frames


def _build_page_blocks(
    items: Sequence[Line | Grid],
    frames: dict[Line, TextFrame],
    pages: Sequence[Page],
    body_font_size: float,
) -> Iterator[Paragraph | Grid]:
    """Turn the lines between ruled grids into aligned grids and paragraphs."""
    for run in _group_lines(items):
        parts = [run] if isinstance(run, Grid) else find_aligned_grids(run, pages, body_font_size)
        for part in _group_lines(parts):
            if isinstance(part, Grid):
                yield part
                continue
            for (_, frame), lines in groupby(
                part, key=lambda line: (line.page_number, frames[line])
            ):
                yield from build_paragraphs(list(lines), frame)


def _group_lines(items: Sequence[Line | Grid]) -> Iterator[list[Line] | Grid]:
    """Yield each grid, and each run of lines between grids."""
    lines: list[Line] = []
    for item in items:
        if isinstance(item, Line):
            lines.append(item)
            continue
        if lines:
            yield lines
        yield item
        lines = []
    if lines:
        yield lines
