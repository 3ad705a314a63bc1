"""The horizontal and vertical lines that a PDF page draws: strokes, and thin filled shapes."""

import ctypes
from collections.abc import Iterator
from itertools import pairwise

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from sundue.extraction.reading.page import RulingLine

MAX_THICKNESS = 3.0
MIN_LENGTH = 4.0
# A longer path is a drawing or outlined text.
MAX_PATH_SEGMENT_COUNT = 2000

Point = tuple[float, float]


def read_ruling_lines(page: pdfium.PdfPage, upright_matrix: pdfium.PdfMatrix) -> list[RulingLine]:
    object_count = pdfium_c.FPDFPage_CountObjects(page)
    handles = [pdfium_c.FPDFPage_GetObject(page.raw, index) for index in range(object_count)]
    return list(_read_objects(handles, upright_matrix))


def _read_objects(
    handles: list[pdfium_c.FPDF_PAGEOBJECT], matrix: pdfium.PdfMatrix
) -> Iterator[RulingLine]:
    for handle in handles:
        object_type = pdfium_c.FPDFPageObj_GetType(handle)
        if object_type == pdfium_c.FPDF_PAGEOBJ_PATH:
            yield from filter(None, map(_fit_ruling_line, _read_shapes(handle, matrix)))
        elif object_type == pdfium_c.FPDF_PAGEOBJ_FORM:
            child_count = pdfium_c.FPDFFormObj_CountObjects(handle)
            children = [pdfium_c.FPDFFormObj_GetObject(handle, i) for i in range(child_count)]
            yield from _read_objects(children, _read_matrix(handle).multiply(matrix))


def _read_shapes(path: pdfium_c.FPDF_PAGEOBJECT, matrix: pdfium.PdfMatrix) -> list[list[Point]]:
    """Return the point sets of `path` that may each be a ruling line."""
    left, bottom, right, top = (ctypes.c_float() for _ in range(4))
    pdfium_c.FPDFPageObj_GetBounds(path, left, bottom, right, top)
    corners = [matrix.on_point(left.value, bottom.value), matrix.on_point(right.value, top.value)]
    (x0, y0), (x1, y1) = corners
    if min(abs(x1 - x0), abs(y1 - y0)) <= MAX_THICKNESS:
        return [corners]
    subpaths = _read_subpaths(path, _read_matrix(path).multiply(matrix))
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


def _read_matrix(handle: pdfium_c.FPDF_PAGEOBJECT) -> pdfium.PdfMatrix:
    raw_matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFPageObj_GetMatrix(handle, raw_matrix)
    return pdfium.PdfMatrix.from_raw(raw_matrix)


def _fit_ruling_line(points: list[Point]) -> RulingLine | None:
    xs, ys = zip(*points, strict=True)
    left, top, right, bottom = min(xs), min(ys), max(xs), max(ys)
    if bottom - top <= MAX_THICKNESS and right - left >= MIN_LENGTH:
        return RulingLine(left, (top + bottom) / 2, right, (top + bottom) / 2)
    if right - left <= MAX_THICKNESS and bottom - top >= MIN_LENGTH:
        return RulingLine((left + right) / 2, top, (left + right) / 2, bottom)
    return None
