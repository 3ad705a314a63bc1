"""The drawing objects of a PDF page, including those inside forms."""

import ctypes
from collections.abc import Iterator, Sequence
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

STROKED_TEXT_MODES = (pdfium_c.FPDF_TEXTRENDERMODE_STROKE, pdfium_c.FPDF_TEXTRENDERMODE_FILL_STROKE)
FONT_SIZE_STEP = 1e-6
DISTINCT_FONT_SIZE_COUNT = 8


class PageObject(NamedTuple):
    handle: pdfium_c.FPDF_PAGEOBJECT
    object_type: int
    form_matrix: pdfium.PdfMatrix
    """Maps the space of the enclosing form to the page's user space."""


def list_page_objects(page: pdfium.PdfPage) -> list[PageObject]:
    object_count = pdfium_c.FPDFPage_CountObjects(page)
    handles = [pdfium_c.FPDFPage_GetObject(page.raw, index) for index in range(object_count)]
    return list(_flatten_forms(handles, pdfium.PdfMatrix()))


def read_object_matrix(handle: pdfium_c.FPDF_PAGEOBJECT) -> pdfium.PdfMatrix:
    raw_matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFPageObj_GetMatrix(handle, raw_matrix)
    return pdfium.PdfMatrix.from_raw(raw_matrix)


def distinguish_stroked_text(objects: Sequence[PageObject]) -> None:
    """Vary the font sizes of stroked text imperceptibly. Call this before `get_textpage`.

    PDFium drops a text object that overlaps an identical one. Strokes make adjacent digits
    overlap, so that "11" drawn as two objects would read "1".
    """
    font_size = ctypes.c_float()
    for index, (handle, object_type, _) in enumerate(objects):
        is_text = object_type == pdfium_c.FPDF_PAGEOBJ_TEXT
        if is_text and pdfium_c.FPDFTextObj_GetTextRenderMode(handle) in STROKED_TEXT_MODES:
            pdfium_c.FPDFTextObj_GetFontSize(handle, font_size)
            scale = 1 + index % DISTINCT_FONT_SIZE_COUNT * FONT_SIZE_STEP
            pdfium_c.FPDFTextObj_SetFontSize(handle, font_size.value * scale)


def _flatten_forms(
    handles: Sequence[pdfium_c.FPDF_PAGEOBJECT], matrix: pdfium.PdfMatrix
) -> Iterator[PageObject]:
    for handle in handles:
        object_type = pdfium_c.FPDFPageObj_GetType(handle)
        if object_type == pdfium_c.FPDF_PAGEOBJ_FORM:
            child_count = pdfium_c.FPDFFormObj_CountObjects(handle)
            children = [pdfium_c.FPDFFormObj_GetObject(handle, i) for i in range(child_count)]
            yield from _flatten_forms(children, read_object_matrix(handle).multiply(matrix))
        else:
            yield PageObject(handle, object_type, matrix)
