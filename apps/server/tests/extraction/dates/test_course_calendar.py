from datetime import date, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from sundue.extraction.dates.course_calendar import build_course_calendar
from sundue.extraction.layout.builder import build_document
from sundue.extraction.reading.files import read_files
from tests.extraction.syllabi import NEW_YORK, UPLOAD_DATE, write_pdf

LONDON = ZoneInfo("Europe/London")


def build_calendar(markup, *, upload_date=UPLOAD_DATE, time_zone=NEW_YORK):
    document = build_document(read_files([write_pdf(markup)], lambda *counts: None))
    return build_course_calendar(document, upload_date=upload_date, time_zone=time_zone)


def list_dates(calendar, text):
    return [mention.first_date for mention in calendar.find_dates(text)]


FALL_2026 = build_calendar("Fall 2026")


@pytest.mark.parametrize(
    "text",
    [
        *["September 13", "Sept. 13th", "Sep-13", "Sunday, September 13, 2026", "13 September"],
        *[
            "13th of Sept",
            "13-Sep-26",
            "13Sep",
            "9/13",
            "9 / 13",
            "09/13/26:",
            "13/9",
            "2026-09-13",
        ],
        "13.09.2026",
    ],
)
def test_each_notation_gives_the_date(text):
    assert list_dates(FALL_2026, text) == [date(2026, 9, 13)]


@pytest.mark.parametrize(
    "text", ["Nov 3-8", "3-8 November", "11/3 - 11/8", "Tue Nov 3 to Sun Nov 8"]
)
def test_a_range_has_both_ends(text):
    (mention,) = FALL_2026.find_dates(text)

    assert (mention.first_date, mention.last_date) == (date(2026, 11, 3), date(2026, 11, 8))


def test_a_list_of_days_shares_its_month():
    expected = [date(2026, 9, 16), date(2026, 9, 23), date(2026, 10, 7)]

    assert list_dates(FALL_2026, "Sep 16, 23, Oct 7") == expected


@pytest.mark.parametrize("text", ["Quiz 2 October 5", "October 5, 10-12", "October 5, 7 pm"])
def test_a_neighbouring_number_is_not_a_day(text):
    assert list_dates(FALL_2026, text) == [date(2026, 10, 5)]


@pytest.mark.parametrize(
    "text",
    [
        "open 24/7",
        "3/4 of the grade",
        "Ch. 3/4",
        "Exam 1 may be long",
        "May 1, 1997",
        "February 30",
    ],
)
def test_text_that_resembles_a_date_is_not_one(text):
    assert FALL_2026.find_dates(text) == []


@seed(1)
@settings(database=None)
@given(
    st.dates(date(2026, 8, 1), date(2027, 1, 31)),
    st.sampled_from(["%B %d", "%a %b %d", "%d %B", "%m/%d", "%m/%d/%y", "%d-%b", "%Y-%m-%d"]),
)
def test_any_date_in_the_term_survives_formatting(day, date_format):
    assert list_dates(FALL_2026, day.strftime(date_format)) == [day]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("FALL SEMESTER, 2026", "Fall 2026"),
        ("2026 Autumn", "Autumn 2026"),
        ("Fall '26", "Fall 2026"),
        ("Semester 1, 2026/27", "Semester 1 2026-2027"),
    ],
)
def test_the_term_has_one_spelling(text, expected):
    assert build_calendar(text).term_name == expected


def test_a_january_date_of_a_fall_term_is_in_the_next_year():
    calendar = build_calendar("Fall 2026\nFinal: Jan 15")

    assert list_dates(calendar, "Jan 15") == [date(2027, 1, 15)]


def test_a_second_semester_is_in_the_second_year_of_its_academic_year():
    calendar = build_calendar("Semester 2, 2026-27\nExam: 5 March", upload_date=date(2027, 1, 9))

    assert list_dates(calendar, "5 March") == [date(2027, 3, 5)]


def test_without_a_term_printed_weekdays_decide_the_year():
    calendar = build_calendar("Exam: Monday, October 6")

    assert list_dates(calendar, "October 6") == [date(2025, 10, 6)]


def test_without_a_term_or_weekdays_the_upload_date_decides_the_year():
    calendar = build_calendar("Exam: February 10", upload_date=date(2026, 12, 28))

    assert list_dates(calendar, "February 10") == [date(2027, 2, 10)]


def test_consistent_weekdays_override_a_stale_term():
    calendar = build_calendar("Fall 2025\nMon 9/14\nWed 9/16\nMon 9/21")

    assert list_dates(calendar, "9/14") == [date(2026, 9, 14)]


def test_a_stale_year_takes_the_year_of_the_term():
    assert list_dates(FALL_2026, "10/9/25") == [date(2026, 10, 9)]


@pytest.mark.parametrize("markup", ["Essay: 25/9\nExam: 6/10", "Dates: 1/10, 3/10, 6/10, 8/10"])
def test_the_documents_own_dates_decide_that_the_day_comes_first(markup):
    (mention,) = build_calendar(markup).find_dates("6/10")

    assert (mention.first_date, mention.has_ambiguous_order) == (date(2026, 10, 6), False)


@pytest.mark.parametrize(
    ("time_zone", "expected"), [(NEW_YORK, date(2026, 10, 11)), (LONDON, date(2026, 11, 10))]
)
def test_the_time_zone_decides_an_ambiguous_order(time_zone, expected):
    (mention,) = build_calendar("Fall 2026\nExam: 10/11", time_zone=time_zone).find_dates("10/11")

    assert (mention.first_date, mention.has_ambiguous_order) == (expected, True)


def test_dotted_numbers_are_dates_in_a_schedule_written_that_way():
    calendar = build_calendar("Fall 2026\n# 9.15\n# 9.22\n# 9.29\n# 10.6\n# 10.13")

    assert list_dates(calendar, "10.6") == [date(2026, 10, 6)]


def test_stated_first_and_last_days_are_the_terms_dates():
    calendar = build_calendar(
        "Fall 2026\nClasses begin August 31.\nLast day of classes: December 9"
    )

    assert (calendar.start_date, calendar.end_date) == (date(2026, 8, 31), date(2026, 12, 9))


def test_otherwise_the_term_spans_the_schedule():
    days = [date(2026, 9, 2) + timedelta(weeks=index) for index in range(10)]
    schedule = "\n".join(f"{day:%B %d}: Rivers" for day in days)

    calendar = build_calendar(f"Fall 2026\nRevised August 10\n{schedule}")

    assert (calendar.start_date, calendar.end_date) == (days[0], days[-1])
