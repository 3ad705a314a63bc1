"""Finds the course fields of a syllabus."""

from sundue import limits
from sundue.extraction.course.codes import find_course_code
from sundue.extraction.course.grading import find_grading_notes
from sundue.extraction.course.instructors import find_instructor
from sundue.extraction.course.names import find_course_name
from sundue.extraction.course.title_block import TitleBlock
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Document
from sundue.extraction.schemas import LOW_CONFIDENCE_THRESHOLD, ExtractedCourse, FlagReason
from sundue.extraction.text import build_quote, truncate_text

NAMELESS_CONFIDENCE = 0.3


def find_course(document: Document, calendar: CourseCalendar) -> ExtractedCourse:
    """Return the course, with the confidence and the quote of its name."""
    title_block = TitleBlock(document)
    code = find_course_code(title_block)
    instructor = find_instructor(document.lines)
    name = find_course_name(title_block, code, instructor)
    source = name or code
    confidence = name.confidence if name else NAMELESS_CONFIDENCE
    return ExtractedCourse(
        name=truncate_text(name.text, limits.MAX_COURSE_NAME_LENGTH) if name else None,
        code=truncate_text(code.text, limits.MAX_COURSE_CODE_LENGTH) if code else None,
        instructor=instructor and truncate_text(instructor, limits.MAX_INSTRUCTOR_LENGTH),
        term=calendar.term_name,
        start_date=calendar.start_date,
        end_date=calendar.end_date,
        grading_notes=find_grading_notes(document),
        confidence=confidence,
        flag_reason=FlagReason.WEAK_EVIDENCE if confidence < LOW_CONFIDENCE_THRESHOLD else None,
        source_page=source.cursor.line.page_number if source else 1,
        source_text=build_quote(source.cursor.line.text) if source else "",
    )
