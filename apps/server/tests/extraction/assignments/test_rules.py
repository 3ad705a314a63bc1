import pytest

from sundue.extraction.schemas import FlagReason
from tests.extraction.syllabi import extract_assignments, extract_deadlines, format_due_at

LECTURES = "Lectures: MWF 10:00-10:50 am\n"
WEDNESDAYS = ["9/2", "9/9", "9/16", "9/23", "9/30", "10/7", "10/14", "10/21"]


def extract_due_time(markup):
    (assignment,) = extract_assignments(markup)
    return format_due_at(assignment, "%H:%M"), assignment.is_time_stated


@pytest.mark.parametrize(
    "rule",
    [
        "Homework is due at 5 pm.",
        "Problem sets must be uploaded by 5:00 p.m. on the due date.",
        "Unless noted, all work is due at 17:00.",
        "Homework is released at 9 am and due at 5 pm.",
        "# Homework\nThere are six. They are due by 5 pm.",
    ],
)
def test_a_general_rule_gives_the_time(rule):
    assert extract_due_time(f"{rule}\n# Schedule\nSep 16: HW 1 due") == ("17:00", True)


@pytest.mark.parametrize(
    "sentence",
    [
        "Essays are due at 5 pm.",
        "Late homework must be submitted by 5 pm.",
        "Homework solutions are posted at 5 pm.",
        "Homework help sessions are held at 5 pm.",
    ],
)
def test_a_rule_about_something_else_leaves_the_default_time(sentence):
    assert extract_due_time(f"{sentence}\n# Schedule\nSep 16: HW 1 due") == ("23:59", False)


def test_an_items_own_time_overrides_the_rule():
    assert extract_due_time("Homework is due at 5 pm.\nSep 16: HW 1 due at noon") == ("12:00", True)


def test_an_item_stated_to_be_in_class_takes_the_start_of_class():
    assert extract_due_time(f"{LECTURES}Sep 16: Midterm (in class)") == ("10:00", True)


def test_an_exam_without_a_time_does_not_assume_the_class_time():
    assert extract_due_time(f"{LECTURES}Sep 16: Midterm") == ("23:59", False)


@pytest.mark.parametrize("time_text", ["midnight", "11:59", "12 am"])
def test_the_end_of_the_day_stays_on_the_stated_day(time_text):
    (assignment,) = extract_assignments(f"Essay due Sep 16 by {time_text}")

    assert format_due_at(assignment, "%m-%d %H:%M") == "09-16 23:59"


def test_a_rule_gives_the_day_within_a_week():
    markup = """
        Journal entries are due on Thursdays.
        | Dates | Topic | Due |
        | Sep 14-18 | Rivers | Journal entry 1 |
    """

    assert extract_deadlines(markup) == [("Journal entry 1", "09-17")]


def test_week_numbers_count_from_the_first_day_of_class():
    markup = """
        Classes begin on August 31. Problem sets are due on Fridays.
        | Week | Topic | Due |
        | 1 | Rivers | |
        | 2 | Deltas | Problem set 1 |
    """

    assert extract_deadlines(markup) == [("Problem set 1", "09-11")]


@pytest.mark.parametrize(
    ("when", "expected_date"),
    [
        ("on Fridays", "09-18"),
        ("on Tuesdays", "09-15"),
        ("the following Tuesday", "09-22"),
        ("the night before class", "09-15"),
        ("at the next class", "09-18"),
        ("one week after it is assigned", "09-23"),
    ],
)
def test_a_rule_moves_work_from_the_class_beside_which_it_is_listed(when, expected_date):
    markup = f"""
        {LECTURES}
        Homework is due {when}.
        | Date | Topic | Homework |
        | Wed 9/16 | Rivers | HW 1 |
    """

    assert extract_deadlines(markup) == [("HW 1", expected_date)]


def test_an_exception_to_a_rule_keeps_its_date():
    markup = """
        Homework is due on Fridays.
        | Date | Topic | Homework |
        | Fri 9/18 | Rivers | HW 1 |
        | Fri 9/25 | Deltas | HW 2 |
        | Wed 9/30 | Tides | HW 3 |
    """

    assert extract_deadlines(markup)[-1] == ("HW 3", "09-30")


def test_a_weekly_rule_gives_a_flagged_item_in_each_week_with_classes():
    schedule = "\n".join(
        f"{day}: {'No class' if day == '9/23' else 'Rivers'}" for day in WEDNESDAYS
    )

    assignments = extract_assignments(f"There will be a quiz every Friday.\n{schedule}")

    assert [format_due_at(assignment, "%m-%d") for assignment in assignments] == [
        *["09-04", "09-11", "09-18", "10-02", "10-09", "10-16", "10-23"]
    ]
    assert {assignment.flag_reason for assignment in assignments} == {FlagReason.RECURRENCE_RULE}


def test_an_irregular_rule_invents_no_items():
    schedule = "\n".join(f"{day}: Rivers" for day in WEDNESDAYS)

    assert extract_assignments(f"There will be a quiz almost every Friday.\n{schedule}") == []
