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


def test_a_phrase_that_starts_with_an_exams_name_is_not_a_second_exam():
    markup = "Oct 7: Exam 2 formula sheet\nOct 9: Exam 2"

    assert extract_deadlines(markup) == [("Exam 2", "10-09")]


def test_work_that_is_named_after_an_exam_does_not_replace_it():
    markup = "Oct 9: Exam 2\nOct 14: Exam 2 corrections due"

    assert extract_deadlines(markup) == [("Exam 2", "10-09"), ("Exam 2 corrections", "10-14")]
