"""Fills an account of any size with random courses, for the large login and the benchmarks."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.seed.terms import TERM_WEEK_COUNT, Term, get_current_term
from sundue.assignments.models import Assignment, AssignmentStatus
from sundue.assignments.service import complete_assignment
from sundue.clock import get_local_date
from sundue.courses.models import ClassSession, Course, CourseColor, CourseModule, Resource
from sundue.events.models import CalendarEvent
from sundue.kinds import AssignmentKind, ClassSessionKind
from sundue.revisions.models import SyncedRow
from sundue.revisions.service import insert_row, insert_rows
from sundue.revisions.transaction import WriteTransaction

COURSES_PER_TERM = 10
MODULES_PER_COURSE = 4
TERM_INTERVAL = timedelta(weeks=26)
# Assignments that were due within this time stay open, so that the account has overdue work.
OVERDUE_WINDOW = timedelta(days=2)
SUBJECTS = ["Astronomy", "Chemistry", "Geology", "Linguistics", "Philosophy", "Statistics", "Music"]
TOPICS = ["Foundations", "Measurement", "Models", "Case studies", "Methods", "Open problems"]
NOTES = [None, None, "Show all work.", "Cite at least three sources and submit a single PDF."]


@dataclass(frozen=True)
class AccountSize:
    course_count: int
    assignment_count: int
    # The most recent past assignments earn sunsets. Older ones are done as if imported that way.
    completion_count: int


def seed_generated_courses(write: WriteTransaction, size: AccountSize, *, random_seed: int) -> None:
    random = Random(random_seed)
    time_zone = ZoneInfo(write.user.time_zone)
    current_term = get_current_term(get_local_date(write.now, write.user.time_zone))
    details: list[SyncedRow] = []
    assignments: list[Assignment] = []
    for course_index in range(size.course_count):
        term = Term(current_term.start_date - course_index // COURSES_PER_TERM * TERM_INTERVAL)
        course = insert_row(write, _build_course(random, course_index, term))
        details += _build_course_details(random, course, term, time_zone)
        assignments += [
            _build_assignment(random, course, number, _choose_instant(random, term, time_zone))
            for number in range(1, size.assignment_count // size.course_count + 1)
        ]
    _insert_assignments(write, assignments, size.completion_count)
    insert_rows(write, details)


def _build_course(random: Random, course_index: int, term: Term) -> Course:
    subject, number = random.choice(SUBJECTS), 101 + course_index
    return Course(
        id=uuid4(),
        name=f"{subject} {number}",
        code=f"{subject[:4].upper()} {number}",
        term=term.name,
        color=list(CourseColor)[course_index % len(CourseColor)],
        start_date=term.start_date,
        end_date=term.end_date,
    )


def _build_course_details(
    random: Random, course: Course, term: Term, time_zone: ZoneInfo
) -> list[SyncedRow]:
    start_hour = random.randint(8, 17)
    lecture = ClassSession(
        id=uuid4(),
        course_id=course.id,
        kind=ClassSessionKind.LECTURE,
        weekdays=random.choice([[1, 3], [2, 4], [1, 3, 5]]),
        start_time=time(start_hour),
        end_time=time(start_hour, 50),
        location=f"Room {random.randint(100, 399)}",
        start_date=term.start_date,
        end_date=term.end_date,
    )
    modules = [
        CourseModule(id=uuid4(), course_id=course.id, position=position, title=title)
        for position, title in enumerate(random.sample(TOPICS, MODULES_PER_COURSE))
    ]
    resource = Resource(
        id=uuid4(), course_id=course.id, title="Course site", url="https://example.edu"
    )
    end_at = _choose_instant(random, term, time_zone)
    event = CalendarEvent(
        id=uuid4(),
        course_id=course.id,
        title="Review session",
        start_at=end_at - timedelta(hours=1),
        end_at=end_at,
    )
    return [lecture, *modules, resource, event]


def _build_assignment(random: Random, course: Course, number: int, due_at: datetime) -> Assignment:
    [kind] = random.choices(list(AssignmentKind), weights=[12, 4, 1, 1, 2])
    return Assignment(
        id=uuid4(),
        course_id=course.id,
        title=f"{kind.capitalize()} {number}: {random.choice(TOPICS)}",
        kind=kind,
        due_at=due_at,
        weight_pct=random.choice([None, 1, 2, 5]),
        notes=random.choice(NOTES),
    )


def _choose_instant(random: Random, term: Term, time_zone: ZoneInfo) -> datetime:
    day = term.start_date + timedelta(
        weeks=random.randrange(TERM_WEEK_COUNT), days=random.randrange(5)
    )
    return datetime.combine(day, time(random.choice([9, 12, 17, 21])), time_zone).astimezone(UTC)


def _insert_assignments(
    write: WriteTransaction, assignments: list[Assignment], completion_count: int
) -> None:
    completion_times = {
        # Every second assignment is completed early enough for the bonus.
        assignment: assignment.due_at - timedelta(days=index % 2)
        for index, assignment in enumerate(assignments)
        if assignment.due_at and assignment.due_at < write.now - OVERDUE_WINDOW
    }
    newest_first = sorted(completion_times.items(), key=lambda pair: pair[1], reverse=True)
    for assignment, completed_at in newest_first[completion_count:]:
        assignment.status = AssignmentStatus.DONE
        assignment.completed_at = completed_at
    insert_rows(write, assignments)
    for assignment, completed_at in reversed(newest_first[:completion_count]):
        complete_assignment(write, assignment.id, completed_at)
