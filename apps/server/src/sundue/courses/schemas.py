from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sundue import limits
from sundue.courses.models import CourseColor, Source
from sundue.field_types import CalendarDate, ClockTime, Note, Text, Title, WebUrl, require_after
from sundue.kinds import ClassSessionKind
from sundue.revisions.schemas import Row, RowCreate, RowUpdate
from sundue.schemas import ApiModel, create_omittable_field

SortedUnique = AfterValidator(lambda values: sorted(set(values)))

CourseName = Annotated[Text, Field(min_length=1, max_length=limits.MAX_COURSE_NAME_LENGTH)]
CourseCode = Annotated[Text, Field(max_length=limits.MAX_COURSE_CODE_LENGTH)]
InstructorName = Annotated[Text, Field(max_length=limits.MAX_INSTRUCTOR_LENGTH)]
TermName = Annotated[Text, Field(max_length=limits.MAX_TERM_LENGTH)]
Location = Annotated[Text, Field(max_length=limits.MAX_LOCATION_LENGTH)]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]
Weekdays = Annotated[list[IsoWeekday], Field(min_length=1, max_length=7), SortedUnique]
IntervalWeeks = Annotated[int, Field(ge=1, le=2)]
SkippedDates = Annotated[
    list[CalendarDate], Field(max_length=limits.MAX_SKIPPED_DATE_COUNT), SortedUnique
]
SkippedDateChanges = Annotated[
    dict[CalendarDate, bool], Field(max_length=limits.MAX_SKIPPED_DATE_COUNT)
]
Position = Annotated[int, Field(ge=0, le=limits.MAX_MODULE_POSITION)]
Topic = Annotated[Text, Field(min_length=1, max_length=limits.MAX_TOPIC_LENGTH)]
Topics = Annotated[list[Topic], Field(max_length=limits.MAX_TOPIC_COUNT)]


class CourseFields(ApiModel):
    name: CourseName
    code: CourseCode | None = None
    instructor: InstructorName | None = None
    term: TermName | None = None
    color: CourseColor
    start_date: CalendarDate | None = None
    end_date: Annotated[CalendarDate, require_after("start_date", allow_equal=True)] | None = None
    grading_notes: Note | None = None


class CourseCreate(CourseFields, RowCreate):
    pass


class CourseUpdate(RowUpdate):
    name: CourseName = create_omittable_field()
    code: CourseCode | None = None
    instructor: InstructorName | None = None
    term: TermName | None = None
    color: CourseColor = create_omittable_field()
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    grading_notes: Note | None = None


class Course(Row):
    name: str
    code: str | None
    instructor: str | None
    term: str | None
    color: CourseColor
    start_date: date | None
    end_date: date | None
    grading_notes: str | None
    source: Source


class CourseItemCreate(RowCreate):
    course_id: UUID


class ClassSessionFields(ApiModel):
    kind: ClassSessionKind
    weekdays: Weekdays
    start_time: ClockTime
    end_time: Annotated[ClockTime, require_after("start_time")]
    location: Location | None = None
    start_date: CalendarDate
    end_date: Annotated[CalendarDate, require_after("start_date", allow_equal=True)]
    interval_weeks: IntervalWeeks = 1
    skipped_dates: SkippedDates = Field(default_factory=list)


class ClassSessionCreate(ClassSessionFields, CourseItemCreate):
    pass


class ClassSessionUpdate(RowUpdate):
    kind: ClassSessionKind = create_omittable_field()
    weekdays: Weekdays = create_omittable_field()
    start_time: ClockTime = create_omittable_field()
    end_time: ClockTime = create_omittable_field()
    location: Location | None = None
    start_date: CalendarDate = create_omittable_field()
    end_date: CalendarDate = create_omittable_field()
    interval_weeks: IntervalWeeks = create_omittable_field()
    skipped_dates: SkippedDateChanges = create_omittable_field()
    """Only the dates that change: true skips a date, and false restores it."""


class ClassSession(Row):
    course_id: UUID
    kind: ClassSessionKind
    weekdays: list[int]
    """ISO weekdays in ascending order: 1 is Monday and 7 is Sunday."""
    start_time: ClockTime
    end_time: ClockTime
    location: str | None
    start_date: date
    end_date: date
    interval_weeks: int
    """1 for every week, or 2 for every second week, counted from the first occurrence."""
    skipped_dates: list[date]


class CourseModuleFields(ApiModel):
    position: Position
    title: Title
    topics: Topics = Field(default_factory=list)
    start_date: CalendarDate | None = None


class CourseModuleCreate(CourseModuleFields, CourseItemCreate):
    pass


class CourseModuleUpdate(RowUpdate):
    position: Position = create_omittable_field()
    title: Title = create_omittable_field()
    topics: Topics = create_omittable_field()
    start_date: CalendarDate | None = None


class CourseModule(Row):
    course_id: UUID
    position: int
    title: str
    topics: list[str]
    start_date: date | None


class ResourceFields(ApiModel):
    title: Title
    url: WebUrl | None = None
    note: Note | None = None


class ResourceCreate(ResourceFields, CourseItemCreate):
    module_id: UUID | None = None


class ResourceUpdate(RowUpdate):
    module_id: UUID | None = None
    title: Title = create_omittable_field()
    url: WebUrl | None = None
    note: Note | None = None


class Resource(Row):
    course_id: UUID
    module_id: UUID | None
    title: str
    url: str | None
    note: str | None
