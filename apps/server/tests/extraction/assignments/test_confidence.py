import pytest

from sundue.extraction.schemas import FlagReason
from tests.extraction.syllabi import extract_assignments

HOMEWORK_TABLE = """
    | Date | Topic | Homework |
    | Sep 16 | Rivers | HW 1 |
    | Sep 18 | Deltas | HW 2 |
"""


def extract_flag_reasons(markup):
    return [item.flag_reason for item in extract_assignments(markup) if item.due_at]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("Essay due Monday, October 9", FlagReason.WEEKDAY_MISMATCH),
        ("Essay due 10/9", FlagReason.AMBIGUOUS_DATE_ORDER),
        ("Quiz 1: October 5-9", FlagReason.DATE_INFERRED),
        ("Optional essay due October 9", FlagReason.TENTATIVE),
        ("October 9: Essay 1", FlagReason.DUE_NOT_STATED),
        ("Term: August 31 - December 9\nEssay due February 20", FlagReason.DATE_OUTSIDE_TERM),
    ],
)
def test_a_doubtful_item_is_flagged_with_its_reason(markup, expected):
    assert extract_flag_reasons(markup) == [expected]


@pytest.mark.parametrize(
    "markup", ["Essay due Friday, October 9", "Oct 9: Midterm", "The midterm is on October 9."]
)
def test_plainly_stated_coursework_is_not_flagged(markup):
    assert extract_flag_reasons(markup) == [None]


@pytest.mark.parametrize("entry", ["Soil examination", "Field sketch due", "Exam 2 formula sheet"])
def test_an_item_that_nothing_else_supports_is_flagged(entry):
    assert extract_flag_reasons(f"Oct 9: {entry}") == [FlagReason.WEAK_EVIDENCE]


@pytest.mark.parametrize(
    "support",
    [
        "Field sketch\t15%",
        "You will draw a field sketch of one river bank.",
        "The field sketch is due on October 9.",
    ],
)
def test_another_passage_supports_an_unfamiliar_name(support):
    assert extract_flag_reasons(f"{support}\n# Schedule\nOct 9: Field sketch due") == [None]


def test_a_series_supports_its_items():
    assert extract_flag_reasons("Sep 16: Quiz\nSep 25: Quiz\nOct 5: Quiz") == [None] * 3


def test_work_that_may_only_be_handed_out_on_its_date_is_flagged():
    assert extract_flag_reasons(HOMEWORK_TABLE) == [FlagReason.DUE_NOT_STATED] * 2


def test_a_rule_that_agrees_with_the_listed_weekday_supports_the_date():
    markup = f"Homework is due on Wednesdays.{HOMEWORK_TABLE}"

    assert extract_flag_reasons(markup) == [None, FlagReason.DUE_NOT_STATED]


def test_one_exam_on_two_days_of_a_schedule_is_flagged_on_both():
    markup = "Oct 7: Midterm\nOct 16: Midterm"

    assert extract_flag_reasons(markup) == [FlagReason.CONFLICTING_DATES] * 2


def test_the_second_name_that_two_lists_give_for_one_day_is_a_possible_duplicate():
    markup = "River portfolio due October 9\n# Schedule\nOct 7: Deltas\nOct 9: Assignment 1 due"

    assert extract_flag_reasons(markup) == [None, FlagReason.POSSIBLE_DUPLICATE]
