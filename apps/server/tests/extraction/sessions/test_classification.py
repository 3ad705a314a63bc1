import pytest

from tests.extraction.sessions.helpers import extract_sessions


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("Seminar: Wed 1-4pm", "lecture"),
        ("Lecture/Lab: Wed 1-4pm", "lecture"),
        ("Laboratory: Wed 1-4pm", "lab"),
        ("Meetings: Wed 1-4pm (lab)", "lab"),
        ("Recitation: Wed 1-2pm", "discussion"),
        ("Tutorial\tWed 1-2pm", "discussion"),
        ("Student hours: Wed 1-2pm", "office_hours"),
        ("OH: Wed 1-2", "office_hours"),
        ("Office hours: after class and Wed 1-2pm", "office_hours"),
        ("Office hours (in the lab): Wed 1-2pm", "office_hours"),
        ("Office: Elm 12\nHours: Wed 1-2pm", "office_hours"),
        ("Office location and hours: Elm 12, Wed 1-2pm", "office_hours"),
        ("I am available in my office on Wednesdays from 1 to 2 pm.", "office_hours"),
        ("# Office Hours\nTime: Wed 1-2pm", "office_hours"),
        ("# Lab\nTime: Wed 1-2pm", "lab"),
        ("Office hours: by appointment\nTime: Wed 1-2pm", "lecture"),
        ("# Office Hours\nBy appointment\n# Meeting Times\nWed 1-2pm", "lecture"),
        ("Office hours\tBy appointment\nMeets\tWed 1-2pm", "lecture"),
        ("Office: Elm 12\nWed 1-4pm", "lecture"),
        ("Final exam: May 6\nTime: Wed 1-4pm", "lecture"),
        ("Class: Student Services 210, Wed 1-4pm", "lecture"),
        ("# PSY 410: Introduction to Counseling\nWed 1-4pm", "lecture"),
        (
            "| Office hours: by appointment | Class |\n| Phone: 555 0100 | Wed 1-4pm |",
            "lecture",
        ),
    ],
)
def test_nearest_label_gives_the_kind(text, expected_kind):
    assert [session.kind for session in extract_sessions(text)] == [expected_kind]


@pytest.mark.parametrize(
    "text",
    [
        "Homework is due on Fridays at 5 pm.",
        "Lecture videos are posted Mondays at 9 am.",
        "Discussion: Sundays 11:59 pm",
        "Evening exams: Tuesdays 7-9 pm",
        "The Writing Center is open Mon-Thu 1-5 pm.",
        "# Tutoring\nMon and Wed 6-8 pm",
        "Department office: M-F 8:30am-5pm",
        "I respond to email Tuesdays and Thursdays 9-11 am.",
    ],
)
def test_other_weekly_times_are_ignored(text):
    assert extract_sessions(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "TA: Omar Reyes\nOffice hours: Fri 2-3",
        "TA office hours: Fri 2-3",
        "# Teaching Assistants\nOmar Reyes\nOffice hours: Fri 2-3",
        "Office hours: Fri 2-3 (TA)",
        "TA: Omar Reyes\nInstructor: Ada Quill\n# Office Hours\nOmar: Fri 2-3",
    ],
)
def test_assistant_hours_are_optional(text):
    assert [session.optional_reason for session in extract_sessions(text)] == ["assistant_hours"]


def test_instructor_hours_beside_an_assistant_are_not_optional():
    sessions = extract_sessions("""
        | Instructor: Ada Quill | TA: Omar Reyes          |
        | Office hours: Mon 2-3 | Office hours: Fri 10-11 |
    """)

    assert [session.optional_reason for session in sessions] == [None, "assistant_hours"]


@pytest.mark.parametrize(
    "text",
    [
        "Lecture: MWF 9:00-9:50 or 10:00-10:50",
        "Section 1: Mon 6-9pm\nSection 2: Tue 6-9pm",
        "Lectures: MWF 9:00-9:50; TR 9:30-10:45",
        "Labs: Tue 1-4pm, Thu 1-4pm",
    ],
)
def test_alternative_sections_are_optional(text):
    reasons = [session.optional_reason for session in extract_sessions(text)]

    assert reasons == ["alternative_section"] * 2


def test_one_class_at_different_times_is_not_optional():
    sessions = extract_sessions("Class: Tue 8:30-10:20, Thu 9:30-10:20")

    assert [session.optional_reason for session in sessions] == [None, None]


def test_section_beside_a_lecture_is_a_discussion():
    sessions = extract_sessions("Lecture: MW 1:00-1:50\nSection: F 9:00-9:50")

    assert [session.kind for session in sessions] == ["lecture", "discussion"]
