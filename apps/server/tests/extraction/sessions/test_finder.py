from datetime import date, time

import pytest

from tests.extraction.sessions.helpers import extract_sessions


@pytest.mark.parametrize(
    ("text", "expected_location"),
    [
        ("Lecture: MW 9-10, Elm Hall 120", "Elm Hall 120"),
        ("Lecture: MW 9-10 (ENG 2.210)", "ENG 2.210"),
        ("Lecture: MW 9-10 in Oak Building, Room 4", "Oak Building, Room 4"),
        ("Lecture: 120 Elm, MW 9-10", "120 Elm"),
        ("Lecture: MW 9-10 on Zoom", "Zoom"),
        ("Lecture: MW 9-10\nClassroom: 120", "120"),
        ("Lecture: MW 9-10\nElm Hall 120", "Elm Hall 120"),
        ("Office: Elm 7\nOffice hours: MW 9-10 or by appointment", "Elm 7"),
        ("Lecture: MW 9-10 (3 credits), Spring 2024", None),
        ("Lecture: MW 9-10\tOffice: Elm 7", None),
    ],
)
def test_location_is_found(text, expected_location):
    assert [session.location for session in extract_sessions(text)] == [expected_location]


@pytest.mark.parametrize("text", ["Lab: every other Friday, 1-4pm", "Lab: Fri 1-4pm, biweekly"])
def test_alternate_weeks_set_the_interval(text):
    assert extract_sessions(text)[0].interval_weeks == 2


def test_missing_end_time_is_inferred_and_flagged():
    [session] = extract_sessions("Lecture: MWF 9:30 am")

    assert (session.end_time, session.flag_reason) == (time(10, 20), "time_inferred")


def test_stated_date_range_is_used():
    [session] = extract_sessions("Spring 2024\nClass: Mondays 6-9pm, January 22 - March 4")

    assert (session.start_date, session.end_date) == (date(2024, 1, 22), date(2024, 3, 4))


def test_date_range_defaults_to_the_term():
    [session] = extract_sessions("Term dates: January 15 - May 3, 2024\nClass: Mondays 6-9pm")

    assert (session.start_date, session.end_date) == (date(2024, 1, 15), date(2024, 5, 3))


def test_date_range_without_a_term_spans_the_dated_items():
    [session] = extract_sessions("Class: Mondays 6-9pm\nJan 22: Cells\nApr 15: Ecosystems")

    assert (session.start_date, session.end_date) == (date(2024, 1, 22), date(2024, 4, 15))


def test_date_range_without_any_date_is_sixteen_weeks_from_the_upload():
    [session] = extract_sessions("Class: Mondays 6-9pm")

    assert (session.start_date, session.end_date) == (date(2024, 1, 8), date(2024, 4, 29))


def test_session_quotes_its_line():
    [session] = extract_sessions("Instructor: Ada Quill\nLecture:\tMW 9-10")

    assert (session.source_page, session.source_text) == (1, "Lecture: MW 9-10")
