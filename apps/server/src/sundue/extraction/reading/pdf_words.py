"""The words of a PDF page's text layer."""

import ctypes
import math
import re
import unicodedata
from collections.abc import Iterator

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from sundue.extraction.reading.page import Box, Word

MAX_CHAR_GAP_RATIO = 0.25
MAX_MEAN_CHAR_WIDTH_RATIO = 0.8
FONT_NAME_BUFFER_SIZE = 128

TOKEN_PATTERN = re.compile(r"\S+")
BOLD_FONT_PATTERN = re.compile(rb"bold|black|heavy|demi|-medi\b|(?:cm|sf)(?:ss)?bx", re.IGNORECASE)
# PDFium reports the hyphen at the end of a line as U+0002 or U+FFFE.
HYPHEN_PATTERN = re.compile("[\x02\ufffe\xad\u2010\u2011]")
INVISIBLE_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2060\ufeff]")


def read_words(text_page: pdfium.PdfTextPage, upright_matrix: pdfium.PdfMatrix) -> list[Word]:
    reader = _CharReader(text_page, upright_matrix)
    text = HYPHEN_PATTERN.sub("-", _read_text(text_page))
    words = []
    for token in TOKEN_PATTERN.finditer(text):
        for start, end, box in reader.split_token(*token.span()):
            if word_text := _normalize_text(text[start:end]):
                words.append(Word(word_text, *box, *reader.read_style(start)))
    return words


def _read_text(text_page: pdfium.PdfTextPage) -> str:
    """Return a string whose indexes are PDFium's character indexes."""
    char_count = text_page.count_chars()
    text: str = text_page.get_text_range()
    if len(text) == char_count:
        return text
    # The bulk call omits unmapped characters and joins surrogate pairs.
    code_points = (pdfium_c.FPDFText_GetUnicode(text_page.raw, i) for i in range(char_count))
    return "".join(map(chr, code_points))


def _normalize_text(text: str) -> str:
    if text.isascii() and text.isprintable():
        return text
    paired_text = text.encode("utf-16", "surrogatepass").decode("utf-16", "ignore")
    return unicodedata.normalize("NFKC", INVISIBLE_PATTERN.sub("", paired_text)).strip()


def _are_on_one_line(first: Box, second: Box) -> bool:
    overlap = min(first.bottom, second.bottom) - max(first.top, second.top)
    return overlap > min(first.bottom - first.top, second.bottom - second.top) / 2


class _CharReader:
    """Reads character boxes and styles into reused buffers; foreign calls dominate the run time."""

    def __init__(self, text_page: pdfium.PdfTextPage, upright_matrix: pdfium.PdfMatrix) -> None:
        self._handle = text_page.raw
        self._coefficients = upright_matrix.get()
        self._rect = pdfium_c.FS_RECTF()
        self._matrix = pdfium_c.FS_MATRIX()
        self._font_name = ctypes.create_string_buffer(FONT_NAME_BUFFER_SIZE)
        self._styles: dict[bytes, tuple[float, bool]] = {}

    def split_token(self, start: int, end: int) -> list[tuple[int, int, Box]]:
        """Split the characters from `start` to `end` wherever their position jumps."""
        left, top, _, bottom = self._read_box(start)
        _, last_top, right, _ = self._read_box(end - 1)
        max_width = (end - start) * (bottom - top) * MAX_MEAN_CHAR_WIDTH_RATIO
        if abs(last_top - top) < 1 and 0 < right - left < max_width:
            return [(start, end, Box(left, top, right, bottom))]
        return list(self._split_at_jumps(start, end))

    def read_style(self, index: int) -> tuple[float, bool]:
        """Return the font size in points, and whether the font is bold."""
        object_address = bytes(pdfium_c.FPDFText_GetTextObject(self._handle, index))
        if object_address not in self._styles:
            pdfium_c.FPDFText_GetMatrix(self._handle, index, self._matrix)
            pdfium_c.FPDFText_GetFontInfo(
                self._handle, index, self._font_name, FONT_NAME_BUFFER_SIZE, None
            )
            scale = math.hypot(self._matrix.c, self._matrix.d)
            font_size = pdfium_c.FPDFText_GetFontSize(self._handle, index) * scale
            is_bold = BOLD_FONT_PATTERN.search(self._font_name.value) is not None
            self._styles[object_address] = (round(abs(font_size), 1), is_bold)
        return self._styles[object_address]

    def _split_at_jumps(self, start: int, end: int) -> Iterator[tuple[int, int, Box]]:
        box = Box(*self._read_box(start))
        for index in range(start + 1, end):
            char_box = Box(*self._read_box(index))
            max_left = box.right + (box.bottom - box.top) * MAX_CHAR_GAP_RATIO
            if _are_on_one_line(box, char_box) and box.left - 1 <= char_box.left <= max_left:
                box = Box(box.left, box.top, max(box.right, char_box.right), box.bottom)
            else:
                yield start, index, box
                start, box = index, char_box
        yield start, end, box

    def _read_box(self, index: int) -> tuple[float, float, float, float]:
        rect = self._rect
        pdfium_c.FPDFText_GetLooseCharBox(self._handle, index, rect)
        a, b, c, d, e, f = self._coefficients
        x0, y0, x1, y1 = rect.left, rect.top, rect.right, rect.bottom
        left, right = a * x0 + c * y0 + e, a * x1 + c * y1 + e
        top, bottom = b * x0 + d * y0 + f, b * x1 + d * y1 + f
        if left > right:
            left, right = right, left
        return (left, top, right, bottom) if top < bottom else (left, bottom, right, top)
