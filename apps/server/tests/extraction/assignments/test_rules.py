import pytest

from sundue.extraction.schemas import FlagReason
from tests.extraction.syllabi import extract_assignments, extract_deadlines, format_due_at

LECTURES = "Lectures: MWF 10:00-10:50 am\n"
WEDNESDAYS = ["9/2", "9/9", "9/16", "9/23", "9/30", "10/7", "10/14", "10/21"]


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
