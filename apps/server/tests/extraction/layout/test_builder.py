import io

import pytest
from reportlab.pdfgen.canvas import Canvas

from sundue.extraction.layout.builder import build_document
from sundue.extraction.reading.files import read_files
from tests.extraction.syllabi import write_pdf

LONG_TEXT = "Rivers carry sediment from the mountains to the sea and build deltas there. " * 3
TABLE = """
    | Date | Topic | Due |
    | Sep 14 | Rivers, streams and the valleys that they cut over a long time | Essay 1 |
    | Sep 16 | Deltas | Quiz 1 |
    | Sep 18 | Tides | Essay 2 |
"""


def lay_out_pdf(content):
    return build_document(read_files([content], lambda *counts: None))


def list_paragraph_texts(markup):
    return [paragraph.text for paragraph in lay_out_pdf(write_pdf(markup)).paragraphs]


def test_wrapped_lines_are_one_paragraph():
    assert list_paragraph_texts(LONG_TEXT) == [LONG_TEXT.strip()]


def test_short_lines_stay_separate():
    assert list_paragraph_texts("Essay 1 due\nQuiz 2") == ["Essay 1 due", "Quiz 2"]


def test_a_list_item_loses_its_bullet():
    assert list_paragraph_texts("- Essay 1\n- Essay 2") == ["Essay 1", "Essay 2"]


def test_a_sentence_continues_across_a_page_break():
    assert list_paragraph_texts("The essay is due on\n---\nOctober 9.") == [
        "The essay is due on October 9."
    ]


def test_a_running_header_is_not_content():
    markup = "GEO 210, page 1\n# Rivers\n---\nGEO 210, page 2\n# Deltas"

    assert list_paragraph_texts(markup) == ["Rivers", "Deltas"]


def test_struck_out_words_are_dropped_and_underlined_ones_kept():
    markup = "Essay due <u>October 9</u> <strike>October 2</strike>"

    assert list_paragraph_texts(markup) == ["Essay due October 9"]


@pytest.mark.parametrize("borders", ["all", "horizontal", "none"])
@pytest.mark.parametrize("vertical_alignment", ["TOP", "MIDDLE", "BOTTOM"])
def test_a_table_has_the_same_cells_however_it_is_drawn(borders, vertical_alignment):
    content = write_pdf(TABLE, borders=borders, vertical_alignment=vertical_alignment)

    (table,) = lay_out_pdf(content).tables

    assert table.headers == ("Date", "Topic", "Due")
    assert [row.text for row in table.rows] == [
        "Sep 14\tRivers, streams and the valleys that they cut over a long time\tEssay 1",
        "Sep 16\tDeltas\tQuiz 1",
        "Sep 18\tTides\tEssay 2",
    ]


@pytest.mark.parametrize("borders", ["all", "none"])
def test_a_table_continues_on_the_next_page_without_its_header(borders):
    rows = [f"| {month}/{day} | Rivers | Essay |" for month in (9, 10) for day in range(3, 29)]
    content = write_pdf("\n".join(["| Date | Topic | Due |", *rows]), borders=borders)

    (table,) = lay_out_pdf(content).tables

    assert (len(table.rows), table.rows[-1].page_number) == (len(rows), 2)


def test_two_columns_are_read_one_after_the_other():
    canvas = Canvas(io.BytesIO())
    columns = {50: "Sep", 320: "Oct"}
    for left, month in columns.items():
        for day in range(1, 13):
            canvas.drawString(left, 700 - 30 * day, f"{month} {day}: Rivers")

    paragraphs = lay_out_pdf(canvas.getpdfdata()).paragraphs

    assert [paragraph.text[:3] for paragraph in paragraphs] == ["Sep"] * 12 + ["Oct"] * 12
