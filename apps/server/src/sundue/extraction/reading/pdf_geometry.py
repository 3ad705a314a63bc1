"""Conversion from PDF user space to the upright page's coordinates."""

import math
from collections import Counter

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

ANGLE_SAMPLE_COUNT = 25


def detect_text_rotation(text_page: pdfium.PdfTextPage) -> int:
    """Return the page rotation, in clockwise degrees, that makes most characters upright."""
    char_count = text_page.count_chars()
    quarter_turns = Counter(
        round(pdfium_c.FPDFText_GetCharAngle(text_page, index) / (math.pi / 2))
        for index in range(0, char_count, char_count // ANGLE_SAMPLE_COUNT + 1)
        if not pdfium_c.FPDFText_IsGenerated(text_page, index)
    )
    return int(-90 * quarter_turns.most_common(1)[0][0] % 360) if quarter_turns else 0


def build_upright_matrix(page: pdfium.PdfPage) -> pdfium.PdfMatrix:
    """Return the matrix that maps user space to the rotated page, with a top left origin."""
    left, bottom, right, top = page.get_bbox()
    coefficients_by_rotation = {
        0: (1, 0, 0, -1, -left, top),
        90: (0, 1, 1, 0, -bottom, -left),
        180: (-1, 0, 0, 1, right, -bottom),
        270: (0, -1, -1, 0, top, right),
    }
    return pdfium.PdfMatrix(*coefficients_by_rotation[page.get_rotation()])
