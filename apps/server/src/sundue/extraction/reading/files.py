"""Chooses the reader for the uploaded files by their content."""

from collections.abc import Sequence

from sundue.extraction.errors import UnreadableCause, UnreadableFileError
from sundue.extraction.ocr.photos import read_photos
from sundue.extraction.reading.page import Page, ProgressCallback
from sundue.extraction.reading.pdf import read_pdf
from sundue.file_types import is_pdf, is_photo


def read_files(files: Sequence[bytes], report_progress: ProgressCallback) -> list[Page]:
    if files and all(map(is_photo, files)):
        return read_photos(files, report_progress)
    if len(files) == 1 and is_pdf(files[0]):
        return read_pdf(files[0], report_progress)
    raise UnreadableFileError(UnreadableCause.UNSUPPORTED_TYPE, "files is not one PDF or photos")
