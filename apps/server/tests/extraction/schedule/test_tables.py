import pytest

from tests.extraction.syllabi import extract_deadlines


@pytest.mark.parametrize("borders", ["all", "horizontal", "none"])
def test_work_takes_the_date_of_its_row(borders):
    markup = """
        | Date | Topic | Due |
        | 9/14 | Rivers | Essay 1 |
        | 9/16 | Exam 1 | |
    """

    assert extract_deadlines(markup, borders=borders) == [("Essay 1", "09-14"), ("Exam 1", "09-16")]


def test_a_date_inside_a_cell_overrides_its_row():
    markup = """
        | Date | Topic | Homework |
        | 9/14 | Rivers | HW 1 (due 9/18) |
    """

    assert extract_deadlines(markup) == [("HW 1", "09-18")]


def test_a_header_makes_a_bare_number_an_assignment():
    markup = """
        | Date | Topic | HW assigned | HW due |
        | 9/14 | Rivers | 1 | |
        | 9/21 | Deltas | 2 | 1 |
    """

    assert extract_deadlines(markup) == [("HW 1", "09-21")]


def test_a_list_of_assignments_uses_its_due_column():
    markup = """
        | Assignment | Released | Due | Weight |
        | Warm-up | Sep 4 | Sep 11 | 5% |
        | Flood model | Sep 11 | Oct 2 | 10% |
    """

    assert extract_deadlines(markup) == [("Warm-up", "09-11"), ("Flood model", "10-02")]


def test_each_due_column_gives_a_deadline():
    markup = """
        | Assignment | Draft due | Final due |
        | River essay | Sep 18 | Sep 25 |
    """

    assert extract_deadlines(markup) == [("River essay draft", "09-18"), ("River essay", "09-25")]


def test_a_bare_day_takes_the_month_of_the_rows_above():
    markup = """
        | Date | Topic |
        | Sep 21 | Rivers |
        | 30 | Quiz 1 |
        | 2 | Quiz 2 |
    """

    assert extract_deadlines(markup) == [("Quiz 1", "09-30"), ("Quiz 2", "10-02")]


def test_stacked_dates_pair_with_stacked_topics():
    markup = """
        | Date | Topic |
        | Tue 9/22<br/>Thu 9/24 | Review<br/>Exam 1 |
    """

    assert extract_deadlines(markup) == [("Exam 1", "09-24")]


def test_tables_side_by_side_keep_their_own_dates():
    markup = """
        | Date | Topic | Date | Topic |
        | 9/14 | Exam 1 | 11/16 | Exam 2 |
    """

    assert extract_deadlines(markup) == [("Exam 1", "09-14"), ("Exam 2", "11-16")]


def test_the_final_exam_does_not_inherit_the_last_class_date():
    markup = """
        | Date | Topic |
        | Dec 9 | Review |
        | | Final exam |
    """

    assert extract_deadlines(markup) == [("Final exam", None)]


def test_a_weekday_column_is_an_offset_from_its_week():
    markup = """
        | Week of | Tuesday | Thursday |
        | Sep 21 | Tides; HW 1 due | Quiz 1 |
    """

    assert extract_deadlines(markup) == [("HW 1", "09-22"), ("Quiz 1", "09-24")]


def test_a_month_grid_may_begin_in_the_month_before():
    markup = """
        # October
        | Mon | Wed | Fri |
        | 28<br/>Quiz 1 | 30 | 2<br/>HW 1 due |
    """

    assert extract_deadlines(markup) == [("Quiz 1", "09-28"), ("HW 1", "10-02")]


def test_lecture_numbers_in_a_grid_are_not_days():
    markup = """
        | Week of | Monday | Wednesday |
        | 9/14 | 1. Rivers<br/>HW 1 due 9/15 | 2. Quiz 1 |
    """

    assert extract_deadlines(markup) == [("HW 1", "09-15"), ("Quiz 1", "09-16")]


def test_a_wrapped_date_range_is_one_row_of_an_unruled_table():
    markup = """
        | Dates | Topic | Assignments |
        | Sep 14 -<br/>Sep 18 | Rivers | Read chapter 1<br/>Essay 1 due Tuesday |
    """

    assert extract_deadlines(markup, borders="none") == [("Essay 1", "09-15")]


def test_the_column_beside_out_that_is_headed_in_lists_due_work():
    markup = """
        | Date | Topic | Out | In |
        | Sep 16 | Rivers | Lab 1 | |
        | Sep 25 | Deltas | | Lab 1 |
    """

    assert extract_deadlines(markup) == [("Lab 1", "09-25")]


def test_a_type_column_does_not_name_the_assignment():
    markup = """
        | Type | Description | Due |
        | Written task | River diary | Sep 16 |
    """

    assert extract_deadlines(markup) == [("River diary", "09-16")]


def test_an_exam_period_in_a_date_cell_gives_no_date():
    markup = """
        | Component | Weight | Date |
        | Final exam | 30% | December 10-18 (exam period) |
    """

    assert extract_deadlines(markup) == [("Final exam", None)]
