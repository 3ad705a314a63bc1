from datetime import date

import pytest

from sundue.extraction.schemas import ConflictingDate, FlagReason
from tests.extraction.syllabi import extract_assignments, extract_deadlines, format_due_at


def test_several_names_for_one_deadline_give_one_assignment():
    markup = "The first homework is due on September 16.\n# Schedule\nSep 16: HW #1 due"

    assert extract_deadlines(markup) == [("HW #1", "09-16")]


def test_one_name_on_several_days_of_a_schedule_is_a_series():
    assert extract_deadlines("Sep 16: Quiz\nSep 25: Quiz") == [("Quiz", "09-16"), ("Quiz", "09-25")]


def test_the_day_a_take_home_exam_is_handed_out_is_not_a_deadline():
    assert extract_deadlines("Oct 9: Exam 2 (take-home)\nOct 12: Exam 2 due") == [
        ("Exam 2", "10-12")
    ]


def test_presentations_over_several_days_are_due_on_the_first():
    markup = "Dec 2: Group presentations\nDec 4: Group presentations"

    assert extract_deadlines(markup) == [("Group presentations", "12-02")]


@pytest.mark.parametrize(
    "markup",
    ["Final exam: TBA", "Final exam\t30%", "The registrar will announce the final exam."],
)
def test_an_exam_without_a_date_needs_one(markup):
    assert extract_deadlines(markup) == [("Final exam", None)]


def test_no_day_is_guessed_within_a_week_of_several_classes():
    (assignment,) = extract_assignments("Lectures: MWF 10:00-10:50 am\nOct 12-16: Midterm")

    assert (assignment.due_at, assignment.source_date_text) == (None, "Oct 12-16")


def test_an_assignment_quotes_its_source():
    (assignment,) = extract_assignments("---\nRivers are long. The midterm is on October 9.")

    assert assignment.source_page == 2
    assert assignment.source_text == "The midterm is on October 9."
    assert assignment.source_date_text == "October 9"


def test_two_dates_for_one_exam_are_a_conflict():
    (assignment,) = extract_assignments("The midterm is on October 9.\n---\nOct 14: Midterm exam")

    assert format_due_at(assignment, "%m-%d") == "10-14"
    assert assignment.flag_reason is FlagReason.CONFLICTING_DATES
    assert assignment.conflicting_date == ConflictingDate(due_date=date(2026, 10, 9), source_page=1)


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("Essay due Friday, October 9", None),
        ("Essay due Monday, October 9", FlagReason.WEEKDAY_MISMATCH),
        ("Essay due 10/9", FlagReason.AMBIGUOUS_DATE_ORDER),
        ("Quiz 1: October 5-9", FlagReason.DATE_INFERRED),
        ("Optional essay due October 9", FlagReason.TENTATIVE),
        ("October 9: Essay 1", FlagReason.WEAK_EVIDENCE),
        ("Term: August 31 - December 9\nEssay due February 20", FlagReason.DATE_OUTSIDE_TERM),
    ],
)
def test_a_doubtful_item_is_flagged_with_its_reason(markup, expected):
    (assignment,) = extract_assignments(markup)

    assert assignment.flag_reason is expected
