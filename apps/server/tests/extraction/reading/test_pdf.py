import io

import pytest
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.pdfgen.canvas import Canvas

from sundue.extraction.errors import UnreadableCause, UnreadableFileError
from sundue.extraction.reading.files import read_files
from sundue.extraction.reading.pdf import MAX_PAGE_COUNT
from tests.extraction.syllabi import TITLE_MARKUP, write_pdf

PDF = write_pdf(TITLE_MARKUP)
SENTENCE = "Bring your field notes to the midterm on November 11"


def read_pages(*files):
    return read_files(files, lambda completed_page_count, page_count: None)


def read_canvas(canvas):
    (page,) = read_pages(canvas.getpdfdata())
    return page


@pytest.fixture
def canvas():
    return Canvas(io.BytesIO(), pagesize=(600, 800))


@pytest.mark.parametrize(
    ("files", "expected_cause"),
    [
        pytest.param([b""], UnreadableCause.UNSUPPORTED_TYPE, id="empty"),
        pytest.param([b"PK\x03\x04word/"], UnreadableCause.UNSUPPORTED_TYPE, id="Word file"),
        pytest.param([PDF, PDF], UnreadableCause.UNSUPPORTED_TYPE, id="two PDFs"),
        pytest.param([PDF[: len(PDF) // 2]], UnreadableCause.DAMAGED, id="truncated"),
        pytest.param([b"%PDF-1.7\n"], UnreadableCause.DAMAGED, id="signature only"),
        pytest.param(
            [write_pdf(TITLE_MARKUP, encrypt="secret")], UnreadableCause.ENCRYPTED, id="encrypted"
        ),
    ],
)
def test_an_unreadable_file_names_its_cause(files, expected_cause):
    with pytest.raises(UnreadableFileError) as error:
        read_pages(*files)

    assert error.value.cause is expected_cause


def test_too_many_pages_fail_before_any_is_read():
    content = write_pdf("Page\n---\n" * (MAX_PAGE_COUNT + 1))
    reports = []

    with pytest.raises(UnreadableFileError) as error:
        read_files([content], lambda *counts: reports.append(counts))

    assert (error.value.cause, reports) == (UnreadableCause.TOO_MANY_PAGES, [])


def test_a_pdf_that_only_restricts_editing_is_read():
    content = write_pdf(TITLE_MARKUP, encrypt=StandardEncryption("", "owner", canModify=0))

    assert read_pages(content)[0].words[0].text == "GEO"


def test_a_word_has_its_position_size_and_weight(canvas):
    canvas.setFont("Helvetica-Bold", 20)
    canvas.drawString(50, 700, SENTENCE)

    word = read_canvas(canvas).words[0]

    assert (word.text, word.left, word.font_size, word.is_bold) == ("Bring", 50, 20, True)
    assert word.top < 100 < word.bottom


def test_stroked_digits_drawn_one_by_one_are_all_kept(canvas):
    canvas.scale(0.24, 0.24)
    canvas.setLineWidth(30)
    canvas.setFont("Times-Roman", 50)
    for index, character in enumerate(SENTENCE):
        canvas.drawString(300 + canvas.stringWidth(SENTENCE[:index]), 2900, character, mode=2)

    assert read_canvas(canvas).words[-1].text == "11"


def test_strokes_and_thin_fills_are_ruling_lines_but_shading_is_not(canvas):
    canvas.drawString(50, 750, SENTENCE)
    canvas.line(50, 700, 250, 700)
    canvas.rect(50, 500, 1, 100, stroke=0, fill=1)
    canvas.rect(100, 500, 100, 100, stroke=0, fill=1)

    ruling_lines = read_canvas(canvas).ruling_lines

    assert [line.is_horizontal for line in ruling_lines] == [True, False]


def test_a_link_has_its_address_and_box(canvas):
    canvas.drawString(50, 700, SENTENCE)
    canvas.linkURL("https://example.com/geo", (50, 690, 150, 710))

    assert read_canvas(canvas).links == (("https://example.com/geo", (50, 90, 150, 110)),)
