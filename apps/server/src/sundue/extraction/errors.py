"""The failures that `extract_syllabus` raises. Messages never contain syllabus text."""

from enum import StrEnum


class UnreadableCause(StrEnum):
    UNSUPPORTED_TYPE = "unsupported_type"
    ENCRYPTED = "encrypted"
    DAMAGED = "damaged"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MANY_SCANNED_PAGES = "too_many_scanned_pages"
    TOO_MANY_PIXELS = "too_many_pixels"
    OCR_UNAVAILABLE = "ocr_unavailable"


class ExtractionError(Exception):
    """Base class of the expected extraction failures."""


class UnreadableFileError(ExtractionError):
    def __init__(self, cause: UnreadableCause, message: str) -> None:
        super().__init__(message)
        self.cause = cause


class NoCourseContentError(ExtractionError):
    """The files are readable, but describe no course."""
