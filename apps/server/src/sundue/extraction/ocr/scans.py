"""Reads the pages of a PDF that have no usable text layer."""

import re
from collections.abc import Iterator, Sequence
from contextlib import closing
from itertools import islice

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from cv2.typing import MatLike

from sundue.extraction.errors import UnreadableCause, UnreadableFileError
from sundue.extraction.ocr.images import compute_working_scale
from sundue.extraction.ocr.pages import recognize_pages
from sundue.extraction.reading.page import Page

MAX_SCANNED_PAGE_COUNT = 20
# A scanner's watermark, a page header or a caption leaves a few words beside the image.
MAX_SCANNED_PAGE_WORD_COUNT = 25
MIN_IMAGE_PIXEL_COUNT = 300_000
# Some printer drivers draw each character as a path.
MIN_OUTLINED_TEXT_PATH_COUNT = 200
# A font without a Unicode mapping yields symbols instead of letters.
MIN_LEGIBLE_WORD_SHARE = 0.3

LEGIBLE_WORD_PATTERN = re.compile(r"\W?(?:[^\W\d]{2,}|\d[\d/:.-]*)\W{0,2}")


def is_scanned_page(pdf_page: pdfium.PdfPage, text_layer: Page) -> bool:
    """Return whether `pdf_page` may show text that `text_layer` lacks. A blank page does not."""
    words = text_layer.words
    if len(words) > MAX_SCANNED_PAGE_WORD_COUNT:
        legible_count = sum(bool(LEGIBLE_WORD_PATTERN.fullmatch(word.text)) for word in words)
        return legible_count < MIN_LEGIBLE_WORD_SHARE * len(words)
    images = pdf_page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_IMAGE])
    if sum(np.prod(image.get_px_size()) for image in images) >= MIN_IMAGE_PIXEL_COUNT:
        return True
    paths = pdf_page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_PATH])
    return not words and any(True for _ in islice(paths, MIN_OUTLINED_TEXT_PATH_COUNT, None))


def read_scanned_pages(pdf: pdfium.PdfDocument, text_layers: Sequence[Page]) -> Iterator[Page]:
    """Yield each page as OCR reads it, or its text layer if that has as many words."""
    scanned_page_count = len(text_layers)
    if scanned_page_count > MAX_SCANNED_PAGE_COUNT:
        message = f"{scanned_page_count=} exceeds {MAX_SCANNED_PAGE_COUNT=}"
        raise UnreadableFileError(UnreadableCause.TOO_MANY_SCANNED_PAGES, message)
    numbered_images = ((page.number, _render_page(pdf, page.number)) for page in text_layers)
    for text_layer, recognized in zip(text_layers, recognize_pages(numbered_images), strict=True):
        yield max(text_layer, recognized, key=lambda page: len(page.words))


def _render_page(pdf: pdfium.PdfDocument, page_number: int) -> MatLike:
    with closing(pdf[page_number - 1]) as pdf_page:
        scale = compute_working_scale(*pdf_page.get_size())
        return np.array(pdf_page.render(scale=scale, grayscale=True).to_pil().convert("L"))
