"""A three-page syllabus of an invented course, for trying the import."""

from datetime import date
from pathlib import Path

from reportlab.platypus import Flowable, PageBreak, Paragraph

from dev.sample_syllabus.schedule import (
    DEADLINES,
    MIDTERM_WEEK_NUMBER,
    MONDAY,
    TUESDAY,
    WEEKLY_TOPICS,
    Deadline,
    SampleTerm,
)
from dev.sample_syllabus.typesetting import (
    SUBTITLE_STYLE,
    TITLE_STYLE,
    build_paragraphs,
    build_section,
    build_table,
    render_pdf,
)
from sundue.clock import get_current_time

SAMPLE_FILE_NAME = "cs160-syllabus.pdf"
COURSE_TITLE = "CS 160: Data Structures"
GRADE_WEIGHTS = [
    ("Homework", "25%"),
    ("Quizzes", "10%"),
    ("Midterm exam", "20%"),
    ("Final project", "15%"),
    ("Final exam", "30%"),
]


def build_sample_syllabus(today: date) -> bytes:
    term = SampleTerm(today)
    flowables = [
        *_build_overview_page(term),
        PageBreak(),
        *_build_grading_page(term),
        PageBreak(),
        *_build_schedule_page(term),
    ]
    return render_pdf(flowables, title=COURSE_TITLE)


def write_sample_syllabus(output_directory: Path) -> Path:
    path = output_directory / SAMPLE_FILE_NAME
    path.write_bytes(build_sample_syllabus(get_current_time().astimezone().date()))
    return path


def _build_overview_page(term: SampleTerm) -> list[Flowable]:
    start, end = term.start_date, term.final_exam_date
    return [
        Paragraph(COURSE_TITLE, TITLE_STYLE),
        Paragraph(f"Harbor State University, {term.name}", SUBTITLE_STYLE),
        *build_paragraphs(
            "<b>Instructor:</b> Dr. Imani Castellanos",
            "<b>Email:</b> castellanos@example.edu",
            "<b>Lectures:</b> Tuesday and Thursday, 11:30 am - 12:45 pm, Linden Hall 110",
            "<b>Lab:</b> Friday, 3:00 pm - 4:15 pm, Linden Hall 204",
            "<b>Office hours:</b> Wednesday, 4:00 pm - 5:00 pm, Linden Hall 318",
            f"<b>Course dates:</b> {start:%B} {start.day}, {start.year} -"
            f" {end:%B} {end.day}, {end.year}",
        ),
        *build_section(
            "About the course",
            "How a program arranges its data decides how fast it runs and how easily it can be"
            " changed. We build the classic structures from scratch, measure them on real inputs"
            " and learn to choose among them. You should be comfortable writing small programs.",
        ),
        *build_section(
            "What you will learn",
            "This course teaches you to implement lists, trees, heaps, hash tables"
            " and graphs, reason about their running time, and defend a design in writing.",
        ),
        *build_section(
            "Materials",
            "<b>Textbook:</b> <i>Structures at Work</i> by Noor Halvorsen, 3rd edition",
            "<b>Course website:</b> https://example.edu/cs160",
            "<b>Discussion forum:</b> https://example.edu/cs160/forum",
        ),
    ]


def _build_grading_page(term: SampleTerm) -> list[Flowable]:
    midterm_date = _format_long_date(term.get_date(MIDTERM_WEEK_NUMBER, TUESDAY))
    return [
        *build_section("Grading"),
        build_table({"Component": 200, "Weight": 80}, GRADE_WEIGHTS),
        *build_section(
            "Coursework",
            "Homework is due at 5:00 pm on the day shown in the schedule. Quizzes are given in"
            " class and take fifteen minutes. You may work on the project with one partner.",
        ),
        *build_section(
            "Exams",
            f"The midterm exam is in class on {midterm_date}.",
            f"The final exam is on {_format_long_date(term.final_exam_date)} at 9:00 am.",
        ),
        *build_section(
            "Late work",
            "You have three late days for the term and need not give a reason for using them."
            " After that, late work loses a tenth of its points for each day.",
        ),
        *build_section(
            "Academic integrity",
            "Talk about ideas with anyone you like, then write your code alone and name the people"
            " who helped. If you are unsure whether something is allowed, ask first.",
        ),
        *build_section(
            "Accessibility",
            "If you need an accommodation, tell me early so that we can arrange it in good time.",
        ),
    ]


def _build_schedule_page(term: SampleTerm) -> list[Flowable]:
    rows = [
        (
            str(week_number),
            _format_short_date(term.get_date(week_number, MONDAY)),
            topic,
            "<br/>".join(
                _format_deadline(term, deadline)
                for deadline in DEADLINES
                if deadline.week_number == week_number
            ),
        )
        for week_number, topic in enumerate(WEEKLY_TOPICS, start=1)
    ]
    holiday = _format_long_date(term.get_date(MIDTERM_WEEK_NUMBER + 1, TUESDAY))
    return [
        *build_section("Schedule", f"There is no class on {holiday}."),
        build_table({"Week": 46, "Week of": 64, "Topic": 156, "Due": 190}, rows),
    ]


def _format_deadline(term: SampleTerm, deadline: Deadline) -> str:
    due_date = term.get_date(deadline.week_number, deadline.weekday)
    return f"{deadline.title} ({due_date:%a}, {_format_short_date(due_date)})"


def _format_long_date(value: date) -> str:
    return f"{value:%A, %B} {value.day}"


def _format_short_date(value: date) -> str:
    return f"{value:%b} {value.day}"
