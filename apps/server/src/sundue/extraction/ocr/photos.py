"""Reads photos, one page each."""

from collections.abc import Sequence

from sundue.extraction.ocr.images import decode_photo, validate_photo
from sundue.extraction.ocr.pages import recognize_pages
from sundue.extraction.reading.page import Page, ProgressCallback


def read_photos(photos: Sequence[bytes], report_progress: ProgressCallback) -> list[Page]:
    for content in photos:
        validate_photo(content)
    pages = []
    report_progress(0, len(photos))
    for page in recognize_pages(enumerate(map(decode_photo, photos), start=1)):
        pages.append(page)
        report_progress(page.number, len(photos))
    return pages
