"""Joins the tables and paragraphs that a page break or a heading divides."""

from collections.abc import Iterable

from sundue.extraction.layout.document import Block, Paragraph
from sundue.extraction.layout.grid import Grid
from sundue.extraction.layout.paragraphs import build_paragraph, is_mid_sentence
from sundue.extraction.layout.tables import build_table, continues_table

# A footnote or a unit's heading may interrupt a table.
MAX_INTERRUPTING_LINE_COUNT = 2
MAX_PAGE_BREAK_LINE_COUNT = 6


def join_continued_blocks(items: Iterable[Paragraph | Grid], body_font_size: float) -> list[Block]:
    groups: list[Paragraph | list[Grid]] = []
    open_table: list[Grid] = []
    paragraphs: list[Paragraph] = []
    for item in items:
        if isinstance(item, Paragraph):
            if paragraphs and _continues_on_next_page(paragraphs[-1], item):
                item = build_paragraph(paragraphs.pop().lines + item.lines, body_font_size)
            paragraphs.append(item)
            continue
        line_count = sum(len(paragraph.lines) for paragraph in paragraphs)
        is_adjacent = open_table and line_count <= _get_max_line_count(open_table[-1], item)
        if is_adjacent and continues_table(open_table[0], item):
            open_table[-1] = open_table[-1].append_banners(paragraphs)
        else:
            open_table = []
            groups += [*paragraphs, open_table]
        open_table.append(item)
        paragraphs = []
    groups += paragraphs
    return [group if isinstance(group, Paragraph) else build_table(group) for group in groups]


def _get_max_line_count(previous: Grid, grid: Grid) -> int:
    is_on_next_page = grid.rows[0].page_number == previous.rows[0].page_number + 1
    return MAX_PAGE_BREAK_LINE_COUNT if is_on_next_page else MAX_INTERRUPTING_LINE_COUNT


def _continues_on_next_page(previous: Paragraph, paragraph: Paragraph) -> bool:
    return (
        previous.lines[-1].page_number == paragraph.page_number - 1
        and not paragraph.is_list_item
        and is_mid_sentence(previous.lines[-1], paragraph.lines[0])
    )
