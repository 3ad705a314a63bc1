"""The inputs of a single finder, from the markup of `tests.extraction.syllabi`."""

from datetime import date

from sundue.extraction.dates.course_calendar import build_course_calendar
from sundue.extraction.layout.builder import build_document
from sundue.extraction.reading.files import read_files
from tests.extraction.syllabi import NEW_YORK, write_pdf

UPLOAD_DATE = date(2024, 1, 10)


def build_text_document(markup):
    return build_document(read_files([write_pdf(markup)], lambda *_: None))


def build_calendar(document):
    return build_course_calendar(document, upload_date=UPLOAD_DATE, time_zone=NEW_YORK)
