import pytest

from tests.extraction.syllabi import extract_deadlines


@pytest.mark.parametrize(
    "heading",
    [
        "# September 16: Deltas",
        "# Deltas (September 16)",
        "Class 3: Deltas, Sep 16",
        "3. Wed 9/16",
        "Date: 9/16",
        "# Week 3 (Sep 14-18)\nWednesday: Deltas",
        "# September\nWed 16\tDeltas",
    ],
)
def test_work_takes_the_date_of_its_heading(heading):
    assert extract_deadlines(f"{heading}\nRead chapter 2\nEssay 1 due") == [("Essay 1", "09-16")]


def test_a_weekday_is_a_day_of_its_week():
    assert extract_deadlines("# Week 3 (Sep 14-20)\nEssay 1 due Friday") == [("Essay 1", "09-18")]


def test_labels_say_which_items_are_due():
    markup = "# Sep 16\nDue:\n- Essay 1\nAssigned:\n- Essay 2"

    assert extract_deadlines(markup) == [("Essay 1", "09-16")]


@pytest.mark.parametrize(
    "markup",
    ["Due by September 20:\n- Quiz 1\n- Essay 1", "# Sep 14\nQuiz 1\nEssay 1\n(both due 9/20)"],
)
def test_one_due_date_may_serve_several_titles(markup):
    assert sorted(extract_deadlines(markup)) == [("Essay 1", "09-20"), ("Quiz 1", "09-20")]


def test_a_date_on_the_next_line_belongs_to_the_title_above():
    assert extract_deadlines("# Final Exam\nDate: December 14") == [("Final Exam", "12-14")]


def test_the_last_date_does_not_govern_the_next_section():
    markup = "Dec 7: Tides\nDec 9: Waves\n# Grading\nEssay 1\t20%\nQuiz 1\t5%"

    assert extract_deadlines(markup) == []


@pytest.mark.parametrize("heading", ["Sep 18", "Sep 18, 10:00 am"])
def test_the_next_heading_is_not_the_date_of_the_line_above(heading):
    markup = f"Sep 14\nQuiz 1: Sep 16\n{heading}\nEssay 1 due"

    assert extract_deadlines(markup) == [("Quiz 1", "09-16"), ("Essay 1", "09-18")]


def test_a_month_heading_completes_the_days_below_it():
    markup = "# September\nT 1 Rivers\nTh 3 Essay 1 due"

    assert extract_deadlines(markup) == [("Essay 1", "09-03")]


@pytest.mark.parametrize("ending", ["via the course website", "at 5 pm AEST"])
def test_the_words_after_a_due_date_are_not_its_title(ending):
    markup = f"# Essay 1\nDue: October 9 {ending}"

    assert extract_deadlines(markup) == [("Essay 1", "10-09")]
