from io import BytesIO

import pytest
from PIL import Image
from reportlab.lib.pagesizes import letter
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from sundue.extraction.errors import UnreadableFileError
from sundue.extraction.reading.files import read_files
from tests.extraction.ocr.helpers import (
    EXPECTED_SUMMARY,
    extract_files,
    extract_summary,
    render_syllabus,
)

BLANK_SCAN = Image.new("L", (850, 1100), "white")


def build_pdf(*, image=None, text_lines=(), page_count=1):
    output = BytesIO()
    canvas = Canvas(output, pagesize=letter)
    for _ in range(page_count):
        if image:
            canvas.drawImage(ImageReader(image), 0, 0, *letter)
        for index, line in enumerate(text_lines):
            canvas.drawString(72, 20 + 14 * index, line)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def count_ocr_pages(pdf):
    return sum(page.is_ocr for page in read_files([pdf], lambda *_: None))


def test_scan_with_a_watermark_as_its_only_text_is_recognized():
    pdf = build_pdf(image=render_syllabus(), text_lines=["Scanned with a phone"])

    assert extract_summary(pdf) == EXPECTED_SUMMARY


def test_scan_with_a_full_text_layer_skips_ocr():
    pdf = build_pdf(image=BLANK_SCAN, text_lines=["The tide rises twice a day."] * 10)

    assert count_ocr_pages(pdf) == 0


def test_blank_pages_do_not_count_as_scanned():
    assert count_ocr_pages(build_pdf(page_count=21)) == 0


def test_more_than_twenty_scanned_pages_are_refused():
    with pytest.raises(UnreadableFileError) as raised:
        extract_files(build_pdf(image=BLANK_SCAN, page_count=21))

    assert raised.value.cause == "too_many_scanned_pages"
