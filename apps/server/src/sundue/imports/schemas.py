from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import Field

from sundue.assignments.schemas import AssignmentFields
from sundue.courses.models import Source
from sundue.courses.schemas import (
    ClassSessionFields,
    CourseCode,
    CourseFields,
    CourseModuleFields,
    InstructorName,
    ResourceFields,
    TermName,
)
from sundue.extraction.errors import UnreadableCause
from sundue.extraction.schemas import ExtractedSyllabus
from sundue.field_types import CalendarDate, Instant, Note
from sundue.imports.limits import MAX_SAVED_ITEM_COUNT
from sundue.imports.models import ImportFailure, ImportStatus
from sundue.schemas import ApiModel

ItemT = TypeVar("ItemT")
ItemList = Annotated[list[ItemT], Field(default_factory=list, max_length=MAX_SAVED_ITEM_COUNT)]


class SyllabusImportSummary(ApiModel):
    id: UUID
    course_id: UUID | None
    """The course that the student chose before uploading."""
    file_name: str
    file_count: int
    mime_type: str
    size_bytes: int
    status: ImportStatus
    page_count: int | None
    completed_page_count: int
    error: ImportFailure | None
    unreadable_cause: UnreadableCause | None
    created_at: datetime


class SyllabusImport(SyllabusImportSummary):
    extracted: ExtractedSyllabus | None
    """Set exactly when `status` is ready."""


class ImportedCourseDetails(ApiModel):
    code: CourseCode | None = None
    instructor: InstructorName | None = None
    term: TermName | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    grading_notes: Note | None = None


class ImportedClassSession(ClassSessionFields):
    id: UUID


class ImportedAssignment(AssignmentFields):
    id: UUID
    confidence: Annotated[float, Field(ge=0, le=1)] | None = None
    due_at_source: Source = Source.IMPORT
    """Manual when the student changed the date in review."""
    is_done: bool = False
    """Saves the assignment as done, without awarding sunsets."""


class ImportedCourseModule(CourseModuleFields):
    id: UUID


class ImportedResource(ResourceFields):
    id: UUID


class MovedAssignment(ApiModel):
    id: UUID
    due_at: Instant
    due_at_source: Source = Source.IMPORT


class ImportSave(ApiModel):
    """The items that the student checked in review."""

    course_id: UUID
    new_course: CourseFields | None = None
    """Creates the course with `courseId`. Without it, that course must exist."""
    course_details: ImportedCourseDetails | None = None
    """The fields to change in an existing course."""
    sessions: ItemList[ImportedClassSession]
    assignments: ItemList[ImportedAssignment]
    moved_assignments: ItemList[MovedAssignment]
    modules: ItemList[ImportedCourseModule]
    resources: ItemList[ImportedResource]
