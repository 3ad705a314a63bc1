from datetime import date, timedelta
from textwrap import dedent

import pytest

from tests.extraction.sessions.helpers import extract_sessions

HEADER = """\
Spring 2024

Term dates: January 15 - May 3, 2024

Lecture: MWF 10:00-10:50

Lab: Wed 1-4pm

Office hours: Wed 9-10

# Schedule

"""


def list_skipped_dates(schedule, kind="lecture"):
    [session] = [item for item in extract_sessions(HEADER + dedent(schedule)) if item.kind == kind]
    return [f"{day:%m-%d}" for day in session.skipped_dates]


def test_class_that_starts_on_a_holiday_first_meets_on_its_next_weekday():
    lecture = extract_sessions(HEADER + "Jan 15: Holiday, no class")[0]

    days = (lecture.start_date + timedelta(days=offset) for offset in range(7))
    class_days = [day for day in days if day.isoweekday() in lecture.weekdays]
    assert min(set(class_days) - set(lecture.skipped_dates)) == date(2024, 1, 17)


@pytest.mark.parametrize(
    "schedule",
    [
        "Spring break: March 11-15",
        "March 11-15\tNO CLASSES",
        "Week of March 11: Break",
        "Mar 8\tEnzymes\nMar 11\tSpring Break\nMar 18\tMembranes",
        "Week 8 (Mar 4): Enzymes\nWeek 9: Spring Break\nWeek 10 (Mar 18): Membranes",
        "Mar 8\tEnzymes\nSpring Break\nMar 18\tMembranes",
        "Classes begin Jan 17, spring break March 11-15, last class May 3",
        "There will be no class on March 11, 13 and 15.",
    ],
)
def test_break_skips_each_class_day(schedule):
    assert list_skipped_dates(schedule) == ["03-11", "03-13", "03-15"]


def test_table_row_gives_the_date_of_its_notice():
    schedule = """
        | Date   | Topic     | Notes           |
        | Feb 5  | Enzymes   |                 |
        | Feb 7  | Fieldwork | Class cancelled |
        | Feb 9  | Membranes |                 |
    """

    assert list_skipped_dates(schedule) == ["02-07"]


@pytest.mark.parametrize("notice", ["No class Monday", "Presidents' Day", "No class on 2/19"])
def test_holiday_in_a_weekly_row_skips_only_its_day(notice):
    assert list_skipped_dates(f"Feb 19-23: Enzymes\n{notice}") == ["02-19"]


@pytest.mark.parametrize(
    "schedule",
    [
        "The essay is due March 8, before spring break.",
        "Feb 16\tEnzymes\nPresidents' Day",
        "Classes resume March 18 after the break",
        "Feb 5\tThe holiday season in retail",
        "Feb 5\tHow proteins break",
        "Feb 5-9\tEnzymes (no class one day)",
    ],
)
def test_mention_of_a_break_does_not_skip_a_class_day(schedule):
    assert list_skipped_dates(schedule) == []


@pytest.mark.parametrize(
    ("notice", "expected_kinds"),
    [
        ("No lab", ["lab"]),
        ("No lecture", ["lecture"]),
        ("No class", ["lecture", "lab"]),
        ("University holiday", ["lecture", "lab", "office_hours"]),
    ],
)
def test_notice_applies_to_the_kinds_that_it_names(notice, expected_kinds):
    sessions = extract_sessions(f"{HEADER}Feb 7: {notice}")

    assert [session.kind for session in sessions if session.skipped_dates] == expected_kinds
