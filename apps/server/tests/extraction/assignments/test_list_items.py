import pytest

from tests.extraction.syllabi import extract_assignments, extract_deadlines


def list_titles(entry):
    return [title for title, _ in extract_deadlines(f"Sep 16: {entry}")]


@pytest.mark.parametrize(
    ("entry", "expected"),
    [
        ("Deltas. **Problem Set #2 due**", "Problem Set #2"),
        ("DUE: Site description", "Site description"),
        ("Submit your field report on Canvas by 5 pm (10%)", "Field report"),
        ("MIDTERM EXAM (chapters 1-4)", "Midterm Exam"),
        ("Exam 1 - no notes allowed", "Exam 1"),
        ("No class (Essay 3 due online)", "Essay 3"),
        ("Project 2: Flood Model due", "Project 2: Flood Model"),
        ("Outline and bibliography due", "Outline and bibliography"),
        ("HW 1 due, HW 2 out", "HW 1"),
    ],
)
def test_a_title_is_only_the_name_of_the_work(entry, expected):
    assert list_titles(entry) == [expected]


def test_one_due_word_may_serve_several_titles():
    assert list_titles("Essay 1 & Quiz 2 due") == ["Essay 1", "Quiz 2"]


@pytest.mark.parametrize(
    "entry",
    [
        *["Homework 2 assigned", "HW 2 out", "Homework 1 returned", "Work on Essay 1"],
        *["Exam review", "Review for Exam 1", "Go over Quiz 1 and Quiz 2", "Next week: Quiz 2"],
        *["Nothing due", "No quiz", "No class due to the exam", "Reading due: chapter 9"],
        *["Last day to drop", "Grades due", "The Turing test", "Due process", "Midterm elections"],
    ],
)
def test_text_that_resembles_a_deadline_is_not_one(entry):
    assert list_titles(entry) == []


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Problem set 1", "homework"),
        ("Midterm essay", "homework"),
        ("Reading quiz", "quiz"),
        ("Test 2", "exam"),
        ("Term paper", "project"),
        ("Peer evaluation", "other"),
    ],
)
def test_the_title_decides_the_kind(title, expected):
    (assignment,) = extract_assignments(f"Sep 16: {title} due")

    assert assignment.kind == expected


def test_an_unknown_name_counts_if_it_forms_a_numbered_series():
    markup = """
        | Date | Topic | Assignments |
        | 9/14 | Rivers | GeoDrill 1 |
        | 9/16 | Deltas | GeoDrill 2 |
        | 9/18 | Tides | GeoDrill 3 |
        | 9/21 | Waves | Okafor |
    """

    assert [title for title, _ in extract_deadlines(markup)] == [
        "GeoDrill 1",
        "GeoDrill 2",
        "GeoDrill 3",
    ]


def test_work_that_is_due_tomorrow_is_due_the_day_after_its_entry():
    assert extract_deadlines("Sep 16: HW 1 due tomorrow") == [("HW 1", "09-17")]


def test_the_work_that_is_due_in_parentheses_is_not_named_after_the_topic():
    assert extract_deadlines("Sep 16: Deltas (field sketch due)") == [("Field sketch", "09-16")]
