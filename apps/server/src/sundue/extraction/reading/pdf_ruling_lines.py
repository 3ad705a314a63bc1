"""The horizontal and vertical lines that a PDF page draws: strokes, and thin filled shapes."""

import ctypes
from collections.abc import Iterator, Sequence
from itertools import pairwise

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from sundue.extraction.reading.page import RulingLine
from sundue.extraction.reading.pdf_objects import PageObject, read_object_matrix

MAX_THICKNESS = 3.0
MIN_LENGTH = 4.0
# A longer path is a drawing or outlined text.
MAX_PATH_SEGMENT_COUNT = 2000

Point = tuple[float, float]


def read_ruling_lines(
    objects: Sequence[PageObject], upright_matrix: pdfium.PdfMatrix
) -> Iterator[RulingLine]:
    for handle, object_type, form_matrix in objects:
        if object_type == pdfium_c.FPDF_PAGEOBJ_PATH:
            shapes = _read_shapes(handle, form_matrix.multiply(upright_matrix))
            yield from filter(None, map(_fit_ruling_line, shapes))


def _read_shapes(path: pdfium_c.FPDF_PAGEOBJECT, matrix: pdfium.PdfMatrix) -> list[list[Point]]:
    """Return the point sets of `path` that may each be a ruling line."""
    left, bottom, right, top = (ctypes.c_float() for _ in range(4))
    pdfium_c.FPDFPageObj_GetBounds(path, left, bottom, right, top)
    corners = [matrix.on_point(left.value, bottom.value), matrix.on_point(right.value, top.value)]
    (x0, y0), (x1, y1) = corners
    if min(abs(x1 - x0), abs(y1 - y0)) <= MAX_THICKNESS:
        return [corners]
    subpaths = _read_subpaths(path, read_object_matrix(path).multiply(matrix))
    is_stroked = ctypes.c_int()
    pdfium_c.FPDFPath_GetDrawMode(path, ctypes.c_int(), is_stroked)
    if not is_stroked.value:
        return subpaths
    return [list(segment) for subpath in subpaths for segment in pairwise(subpath)]


def _read_subpaths(path: pdfium_c.FPDF_PAGEOBJECT, matrix: pdfium.PdfMatrix) -> list[list[Point]]:
    segment_count = pdfium_c.FPDFPath_CountSegments(path)
    if segment_count > MAX_PATH_SEGMENT_COUNT:
        return []
    subpaths: list[list[Point]] = []
    x, y = ctypes.c_float(), ctypes.c_float()
    for index in range(segment_count):
        segment = pdfium_c.FPDFPath_GetPathSegment(path, index)
        pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
        is_line = pdfium_c.FPDFPathSegment_GetType(segment) == pdfium_c.FPDF_SEGMENT_LINETO
        if not (is_line and subpaths):
            subpaths.append([])
        subpaths[-1].append(matrix.on_point(x.value, y.value))
    return subpaths


def _fit_ruling_line(points: list[Point]) -> RulingLine | None:
    xs, ys = zip(*points, strict=True)
    left, top, right, bottom = min(xs), min(ys), max(xs), max(ys)
    if bottom - top <= MAX_THICKNESS and right - left >= MIN_LENGTH:
        return RulingLine(left, (top + bottom) / 2, right, (top + bottom) / 2)
    if right - left <= MAX_THICKNESS and bottom - top >= MIN_LENGTH:
        return RulingLine((left + right) / 2, top, (left + right) / 2, bottom)
    return None
