import pytest

from tests.extraction.syllabi import extract_assignments, format_due_at

LECTURES = "Lectures: MWF 10:00-10:50 am\n"
NOT_STATED = ("23:59", False)


def extract_due_time(markup):
    (assignment,) = [item for item in extract_assignments(markup) if item.due_at]
    return format_due_at(assignment, "%H:%M"), assignment.is_time_stated


def extract_rule_time(rule, entry="HW 1 due"):
    return extract_due_time(f"{LECTURES}{rule}\n# Schedule\nSep 16: {entry}")


@pytest.mark.parametrize(
    "rule",
    [
        "Homework is due at 5 pm.",
        "Problem sets must be uploaded by 5:00 p.m. on the due date.",
        "Unless noted, all work is due at 17:00.",
        "Homework is released at 9 am and due at 5 pm.",
        "Homework is due on the assigned date by 5 pm.",
        "Homework is due, unless otherwise noted, at 5 pm.",
        "Late homework is not accepted, and all homework is due at 5 pm.",
        "The dropbox for each assignment closes at 5 pm.",
        "The deadline is always 5 pm.",
        "Homework: Wednesdays at 5 pm",
        "# Homework\nThere are six. They are due by 5 pm.",
        "# 3.1 Homework\nSolutions must be uploaded by 5 pm.",
    ],
)
def test_a_general_rule_gives_the_time(rule):
    assert extract_rule_time(rule) == ("17:00", True)


@pytest.mark.parametrize(
    "rule",
    [
        "Assignments are late if they arrive after 5 pm.",
        "If you submit homework after 5 pm it will be marked late.",
        "No late homework is accepted after the 5 pm deadline.",
    ],
)
def test_the_definition_of_late_work_gives_the_time(rule):
    assert extract_rule_time(rule) == ("17:00", True)


@pytest.mark.parametrize(
    "sentence",
    [
        "Essays are due at 5 pm.",
        "Late homework must be submitted by 5 pm.",
        "Homework submitted by 5 pm the next day earns half credit.",
        "Homework solutions are posted at 5 pm.",
        "Homework is graded by 5 pm.",
        "Homework help sessions are held at 5 pm.",
        "Reading assignments should be completed before class.",
        "# Homework\nLecture slides will be uploaded by 5 pm.",
    ],
)
def test_a_rule_about_something_else_leaves_the_default_time(sentence):
    assert extract_rule_time(sentence) == NOT_STATED


def test_a_rule_after_a_list_of_coursework_is_not_limited_to_its_last_item():
    rule = "Poster (20%): Map a delta.\nAssignments are due at 5 pm."

    assert extract_rule_time(rule) == ("17:00", True)


def test_a_rule_under_an_unfamiliar_heading_applies_to_work_of_that_name():
    assert extract_rule_time("# TideLine\nThey close at 5 pm.", "TideLine 1 due") == ("17:00", True)


@pytest.mark.parametrize(
    ("when", "expected_time"),
    [
        ("by class time", "10:00"),
        ("prior to the start of our class", "10:00"),
        ("at the beginning of Wednesday's lecture", "10:00"),
        ("two hours before class", "08:00"),
        ("15 minutes prior to the start of lecture", "09:45"),
    ],
)
def test_a_time_relative_to_class_counts_from_its_start(when, expected_time):
    assert extract_rule_time(f"Homework is due {when}.") == (expected_time, True)


def test_the_start_of_lab_is_not_the_start_of_the_lecture():
    rule = "Lab: Wed 2:00-4:50 pm\nHomework is due at the start of lab."

    assert extract_rule_time(rule) == ("14:00", True)


@pytest.mark.parametrize(
    "rule",
    [
        "Exams begin promptly at 7 pm.",
        "Exam time: 7:00-9:00 pm",
        "There are two evening midterms. These run from 7 to 9 pm.",
    ],
)
def test_a_rule_gives_the_start_of_exams(rule):
    assert extract_rule_time(rule, "Exam 1") == ("19:00", True)


@pytest.mark.parametrize(
    "sentence",
    [
        "Exam reviews are held at 7 pm.",
        "Make-up exams are given at 7 pm.",
        "Exams will be on topics presented in lecture.",
    ],
)
def test_a_sentence_that_only_mentions_exams_gives_them_no_time(sentence):
    assert extract_rule_time(sentence, "Exam 1") == NOT_STATED


@pytest.mark.parametrize(
    "window", ["open at 8 am and close at 5 pm", "are available between 9 am and 5 pm"]
)
def test_work_with_a_window_is_due_when_it_closes(window):
    assert extract_rule_time(f"Quizzes {window}.", "Quiz 1") == ("17:00", True)


@pytest.mark.parametrize(
    ("entry", "expected"),
    [
        ("Quiz 1: Sep 16 (open 1-5 pm)", ("17:00", True)),
        ("Exam 1: Sep 16 (starts at 5 pm)", ("17:00", True)),
        ("HW 1 due Sep 16 (solutions posted at 5 pm)", NOT_STATED),
    ],
)
def test_a_release_time_is_told_from_a_start_or_closing_time(entry, expected):
    assert extract_due_time(entry) == expected


def test_the_time_in_an_opening_date_column_is_not_the_due_time():
    markup = """
        | Work | Opens | Due |
        | Quiz 1 | Sep 14, 8 am | Sep 16 |
    """

    assert extract_due_time(markup) == NOT_STATED


def test_a_sentence_may_end_with_the_period_of_its_time():
    rule = "Essays are due at 5 p.m. Homework is due at 9 a.m."

    assert extract_rule_time(rule) == ("09:00", True)


@pytest.mark.parametrize("time_text", ["by 5", "by 5 o'clock", "@ 5p", "at 17.00", "by 1700 hours"])
def test_a_loosely_written_time_is_read_after_a_preposition(time_text):
    assert extract_due_time(f"Sep 16: Essay 1 due {time_text}") == ("17:00", True)


def test_an_items_own_time_overrides_the_rule():
    assert extract_rule_time("Homework is due at 5 pm.", "HW 1 due at noon") == ("12:00", True)


def test_an_item_stated_to_be_in_class_takes_the_start_of_class():
    assert extract_due_time(f"{LECTURES}Sep 16: Midterm (in class)") == ("10:00", True)


def test_an_exam_without_a_time_does_not_assume_the_class_time():
    assert extract_due_time(f"{LECTURES}Sep 16: Midterm") == NOT_STATED


@pytest.mark.parametrize("time_text", ["midnight", "11:59", "12 am"])
def test_the_end_of_the_day_stays_on_the_stated_day(time_text):
    (assignment,) = extract_assignments(f"Essay due Sep 16 by {time_text}")

    assert format_due_at(assignment, "%m-%d %H:%M") == "09-16 23:59"
