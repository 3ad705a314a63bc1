"""Opens a PDF and reads its pages."""

from collections.abc import Iterator
from contextlib import closing

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from sundue.extraction.errors import UnreadableCause, UnreadableFileError
from sundue.extraction.ocr.scans import is_scanned_page, read_scanned_pages
from sundue.extraction.reading.page import Page, ProgressCallback
from sundue.extraction.reading.pdf_geometry import build_upright_matrix, detect_text_rotation
from sundue.extraction.reading.pdf_links import read_links
from sundue.extraction.reading.pdf_objects import distinguish_stroked_text, list_page_objects
from sundue.extraction.reading.pdf_ruling_lines import read_ruling_lines
from sundue.extraction.reading.pdf_words import read_words

MAX_PAGE_COUNT = 100
ENCRYPTION_ERROR_CODES = (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY)


def read_pdf(content: bytes, report_progress: ProgressCallback) -> list[Page]:
    try:
        with pdfium.PdfDocument(content) as pdf:
            return _read_pages(pdf, report_progress)
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in ENCRYPTION_ERROR_CODES
        cause = UnreadableCause.ENCRYPTED if is_encrypted else UnreadableCause.DAMAGED
        raise UnreadableFileError(cause, f"PDFium failed with err_code={error.err_code}") from error


def _read_pages(pdf: pdfium.PdfDocument, report_progress: ProgressCallback) -> list[Page]:
    page_count = len(pdf)
    if page_count > MAX_PAGE_COUNT:
        raise UnreadableFileError(
            UnreadableCause.TOO_MANY_PAGES, f"{page_count=} exceeds {MAX_PAGE_COUNT=}"
        )
    pages = []
    report_progress(0, page_count)
    for page in _iterate_pages(pdf):
        pages.append(page)
        report_progress(len(pages), page_count)
    return sorted(pages, key=lambda page: page.number)


def _iterate_pages(pdf: pdfium.PdfDocument) -> Iterator[Page]:
    """Yield the scanned pages last, so that too many of them fail before any OCR."""
    scanned_pages = []
    for page_number in range(1, len(pdf) + 1):
        with closing(pdf[page_number - 1]) as pdf_page:
            page = _read_text_layer(pdf_page, page_number)
            if is_scanned_page(pdf_page, page):
                scanned_pages.append(page)
                continue
        yield page
    yield from read_scanned_pages(pdf, scanned_pages)


def _read_text_layer(pdf_page: pdfium.PdfPage, page_number: int) -> Page:
    objects = list_page_objects(pdf_page)
    distinguish_stroked_text(objects)
    text_page = pdf_page.get_textpage()
    rotation = detect_text_rotation(text_page)
    if text_page.count_chars() and rotation != pdf_page.get_rotation():
        # PDFium infers spaces and line breaks in the page's display orientation.
        pdf_page.set_rotation(rotation)
        text_page = pdf_page.get_textpage()
    upright_matrix = build_upright_matrix(pdf_page)
    return Page(
        number=page_number,
        width=pdf_page.get_width(),
        height=pdf_page.get_height(),
        words=tuple(read_words(text_page, upright_matrix)),
        ruling_lines=tuple(read_ruling_lines(objects, upright_matrix)),
        links=tuple(read_links(pdf_page, upright_matrix)),
    )
