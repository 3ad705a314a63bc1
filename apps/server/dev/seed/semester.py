"""Loads semester.toml into an account."""

import tomllib
from datetime import UTC, date, datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.seed.terms import TERM_WEEK_COUNT, get_current_term
from sundue.assignments.models import Assignment
from sundue.assignments.service import complete_assignment
from sundue.clock import get_local_date
from sundue.courses.models import ClassSession, Course, CourseModule, Resource
from sundue.events.models import CalendarEvent
from sundue.revisions.service import RowT, insert_row
from sundue.revisions.transaction import WriteTransaction

SEMESTER_PATH = Path(__file__).with_name("semester.toml")
COMPLETION_TIME = time(16, 20)

TomlTable = dict[str, Any]


def seed_semester(write: WriteTransaction) -> None:
    semester = tomllib.loads(SEMESTER_PATH.read_text(encoding="utf-8"))
    seeder = SemesterSeeder(write)
    for course in semester["courses"]:
        seeder.add_course(course)
    for event in semester["weekly_events"]:
        seeder.add_weekly_event(event)
    seeder.complete_assignments()


class SemesterSeeder:
    def __init__(self, write: WriteTransaction) -> None:
        self._write = write
        self._today = get_local_date(write.now, write.user.time_zone)
        self._term = get_current_term(self._today)
        self._completions: list[tuple[int, Assignment]] = []

    def add_course(self, table: TomlTable) -> None:
        dates = {"start_date": self._term.start_date, "end_date": self._term.end_date}
        fields = {name: value for name, value in table.items() if not isinstance(value, list)}
        course = self._add_row(Course, term=self._term.name, **fields, **dates)
        class_sessions = [
            self._add_row(ClassSession, course_id=course.id, **session, **dates)
            for session in table["sessions"]
        ]
        module_ids = {
            position + 1: self._add_module(course, position, module).id
            for position, module in enumerate(table["modules"])
        }
        for resource in table["resources"]:
            module_id = module_ids.get(resource.pop("module", 0))
            self._add_row(Resource, course_id=course.id, module_id=module_id, **resource)
        for item in table["assignments"]:
            assignment = self._add_assignment(course, class_sessions[0], item)
            assignment.module_id = module_ids.get(item.get("module", 0))

    def add_weekly_event(self, table: TomlTable) -> None:
        for week_number in range(1, TERM_WEEK_COUNT + 1):
            day = self._term.get_week_start(week_number) + timedelta(days=table["weekday"] - 1)
            self._add_row(
                CalendarEvent,
                title=table["title"],
                note=table["note"],
                start_at=self._build_instant(day, table["start_time"]),
                end_at=self._build_instant(day, table["end_time"]),
            )

    def complete_assignments(self) -> None:
        for day_offset, assignment in sorted(self._completions, key=lambda pair: pair[0]):
            day = self._today + timedelta(days=day_offset)
            completed_at = self._build_instant(day, COMPLETION_TIME)
            complete_assignment(self._write, assignment.id, completed_at)

    def _add_module(self, course: Course, position: int, table: TomlTable) -> CourseModule:
        return self._add_row(
            CourseModule,
            course_id=course.id,
            position=position,
            title=table["title"],
            topics=table["topics"],
            start_date=self._term.get_week_start(table["week"]),
        )

    def _add_assignment(
        self, course: Course, lecture: ClassSession, table: TomlTable
    ) -> Assignment:
        assignment = self._add_row(
            Assignment,
            course_id=course.id,
            title=table["title"],
            kind=table["kind"],
            due_at=self._compute_due_at(table, lecture) if "day" in table else None,
            weight_pct=table.get("weight"),
            notes=table.get("notes"),
        )
        if "completed_day" in table:
            self._completions.append((table["completed_day"], assignment))
        return assignment

    def _compute_due_at(self, table: TomlTable, lecture: ClassSession) -> datetime:
        day = self._today + timedelta(days=table["day"])
        if "time" in table:
            return self._build_instant(day, table["time"])
        while day.isoweekday() not in lecture.weekdays:
            day += timedelta(days=1)
        return self._build_instant(day, lecture.start_time)

    def _add_row(self, model: type[RowT], **fields: Any) -> RowT:
        created_at = self._build_instant(self._term.start_date, time.min)
        return insert_row(self._write, model(id=uuid4(), updated_at=created_at, **fields))

    def _build_instant(self, day: date, clock_time: time) -> datetime:
        time_zone = ZoneInfo(self._write.user.time_zone)
        return datetime.combine(day, clock_time, time_zone).astimezone(UTC)
