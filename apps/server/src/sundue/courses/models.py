from datetime import date, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Date, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from sundue.kinds import ClassSessionKind
from sundue.revisions.models import ResourceType, SyncedRow, create_revision_index

COURSE_NAME_INDEX = "uq_courses_user_id_lower_name"


class Source(StrEnum):
    """Whether the student entered a value or a syllabus import did."""

    MANUAL = "manual"
    IMPORT = "import"


class CourseColor(StrEnum):
    """The foreground of a course colour in the light theme."""

    BLUE = "#24529B"
    ROSE = "#A82A56"
    GREEN = "#0A6B58"
    AMBER = "#8F4E00"
    VIOLET = "#55459F"
    CYAN = "#066674"
    OLIVE = "#56650E"
    SLATE = "#3E5463"


class Course(SyncedRow):
    __tablename__ = "courses"
    __table_args__ = (
        create_revision_index(),
        Index(COURSE_NAME_INDEX, "user_id", text("lower(btrim(name))"), unique=True),
        CheckConstraint("char_length(btrim(name)) BETWEEN 1 AND 80", name="name_length"),
        CheckConstraint("end_date >= start_date", name="date_order"),
    )
    resource_type = ResourceType.COURSES

    name: Mapped[str]
    code: Mapped[str | None]
    instructor: Mapped[str | None]
    term: Mapped[str | None]
    color: Mapped[CourseColor]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    grading_notes: Mapped[str | None]
    source: Mapped[Source] = mapped_column(default=Source.MANUAL)


class CourseItem(SyncedRow):
    __abstract__ = True

    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class ClassSession(CourseItem):
    """A weekly meeting. Its times are wall-clock times in the profile's time zone."""

    __tablename__ = "class_sessions"
    __table_args__ = (
        create_revision_index(),
        CheckConstraint("end_time > start_time", name="time_order"),
        CheckConstraint("end_date >= start_date", name="date_order"),
        CheckConstraint("interval_weeks IN (1, 2)", name="interval_weeks_range"),
        CheckConstraint(
            "cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'", name="weekdays_range"
        ),
    )
    resource_type = ResourceType.SESSIONS

    kind: Mapped[ClassSessionKind]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start_time: Mapped[time]
    end_time: Mapped[time]
    location: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    interval_weeks: Mapped[int] = mapped_column(SmallInteger, default=1)
    skipped_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)


class CourseModule(CourseItem):
    __tablename__ = "course_modules"
    __table_args__ = (
        create_revision_index(),
        CheckConstraint("position >= 0", name="position_range"),
        CheckConstraint("title <> ''", name="title_length"),
    )
    resource_type = ResourceType.MODULES

    # Not unique: two devices may reorder at once, and one move edits several rows in turn.
    position: Mapped[int]
    title: Mapped[str]
    topics: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    start_date: Mapped[date | None]


class ModuleItem(CourseItem):
    """A course item that can be linked to one of its course's modules."""

    __abstract__ = True

    module_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("course_modules.id", ondelete="SET NULL"), index=True
    )


class Resource(ModuleItem):
    __tablename__ = "resources"
    __table_args__ = (
        create_revision_index(),
        CheckConstraint("title <> ''", name="title_length"),
        CheckConstraint("url ~ '^https?://'", name="url_scheme"),
    )
    resource_type = ResourceType.RESOURCES

    title: Mapped[str]
    url: Mapped[str | None]
    note: Mapped[str | None]
