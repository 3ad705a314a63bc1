"""Identifies an uploaded file by its content, since names and declared types can be wrong."""

import re

PDF_MIME_TYPE = "application/pdf"
PDF_SIGNATURE = b"%PDF-"
# PDF readers accept the signature anywhere in the first kilobyte.
PDF_SIGNATURE_WINDOW = 1024
PHOTO_SIGNATURE_PATTERNS = {
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG"),
    "image/webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
}


def detect_mime_type(content: bytes) -> str | None:
    """Return the type of a PDF or a supported photo, and None for any other content."""
    for mime_type, pattern in PHOTO_SIGNATURE_PATTERNS.items():
        if pattern.match(content):
            return mime_type
    return PDF_MIME_TYPE if PDF_SIGNATURE in content[:PDF_SIGNATURE_WINDOW] else None


def is_pdf(content: bytes) -> bool:
    return detect_mime_type(content) == PDF_MIME_TYPE


def is_photo(content: bytes) -> bool:
    return detect_mime_type(content) in PHOTO_SIGNATURE_PATTERNS
