"""Runs the extraction stages in order."""

from collections.abc import Sequence
from datetime import date
from zoneinfo import ZoneInfo

from sundue.extraction.assignments.finder import find_assignments
from sundue.extraction.course.finder import find_course
from sundue.extraction.dates.course_calendar import build_course_calendar
from sundue.extraction.errors import NoCourseContentError
from sundue.extraction.layout.builder import build_document
from sundue.extraction.modules.finder import find_modules
from sundue.extraction.reading.files import read_files
from sundue.extraction.reading.page import ProgressCallback
from sundue.extraction.resources.finder import find_resources
from sundue.extraction.schedule.builder import build_segments
from sundue.extraction.schemas import ExtractedSyllabus
from sundue.extraction.sessions.finder import find_class_sessions
from sundue.extraction.sessions.no_class_days import find_no_class_days
from sundue.extraction.vocabulary import NOUN_PATTERN

MIN_COURSE_SIGN_COUNT = 2


def extract_syllabus(
    files: Sequence[bytes],
    *,
    upload_date: date,
    time_zone: ZoneInfo,
    report_progress: ProgressCallback = lambda completed_page_count, page_count: None,
) -> ExtractedSyllabus:
    """Extract a course from `files`, which are one PDF or photos in page order.

    Raises `UnreadableFileError` or `NoCourseContentError`. Not thread-safe, as PDFium is not.
    """
    document = build_document(read_files(files, report_progress))
    calendar = build_course_calendar(document, upload_date=upload_date, time_zone=time_zone)
    segments = build_segments(document, calendar)
    no_class_days = find_no_class_days(segments)
    sessions = find_class_sessions(document, calendar, no_class_days, upload_date)
    assignments = find_assignments(
        document,
        segments,
        calendar=calendar,
        sessions=sessions,
        no_class_dates=no_class_days,
        time_zone=time_zone,
    )
    syllabus = ExtractedSyllabus(
        course=find_course(document, calendar),
        sessions=sessions,
        assignments=assignments,
        modules=find_modules(segments),
        resources=find_resources(document),
    )
    if not _has_course_content(syllabus):
        raise NoCourseContentError(f"no course found in page_count={len(document.pages)}")
    return syllabus


def _has_course_content(syllabus: ExtractedSyllabus) -> bool:
    """Any document has a title and links, so a name or resources alone do not count."""
    course = syllabus.course
    field_count = sum(field is not None for field in (course.code, course.instructor, course.term))
    if any(NOUN_PATTERN.search(assignment.title) for assignment in syllabus.assignments):
        return True
    sign_count = field_count + bool(syllabus.sessions) + bool(syllabus.assignments)
    return sign_count >= MIN_COURSE_SIGN_COUNT
