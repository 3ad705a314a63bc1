"""The link annotations of a PDF page."""

import ctypes

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from sundue.extraction.reading.page import Box, Link


def read_links(page: pdfium.PdfPage, upright_matrix: pdfium.PdfMatrix) -> list[Link]:
    links = []
    position, handle, rect = ctypes.c_int(), pdfium_c.FPDF_LINK(), pdfium_c.FS_RECTF()
    while pdfium_c.FPDFLink_Enumerate(page, position, handle):
        action = pdfium_c.FPDFLink_GetAction(handle)
        if not action or pdfium_c.FPDFAction_GetType(action) != pdfium_c.PDFACTION_URI:
            continue
        url_size = pdfium_c.FPDFAction_GetURIPath(page.pdf, action, None, 0)
        url_buffer = ctypes.create_string_buffer(url_size)
        pdfium_c.FPDFAction_GetURIPath(page.pdf, action, url_buffer, url_size)
        pdfium_c.FPDFLink_GetAnnotRect(handle, rect)
        box = Box(*upright_matrix.on_rect(rect.left, rect.bottom, rect.right, rect.top))
        links.append(Link(url_buffer.value.decode(errors="ignore"), box))
    return links
