import pytest

from tests.extraction.sessions.helpers import describe_sessions


@pytest.mark.parametrize(
    "text",
    [
        "Lecture: TR 2:00-3:15",
        "LECTURE: TUTH 2-3:15 PM",
        "lecture: t/th 2-3:15pm",
        "TR 1400-1515",
        "Time: 2:00-3:15 p.m., Tuesdays and Thursdays",
        "Time: 2:00-3:15pm (ET) Tue & Thu",
        "Class: Tuesday and Thursday afternoons from 2 to 3:15",
        "Class: TR, Elm Hall 12, 2:00-3:15",
        "Class: T/R Periods 7-8 (2:00-3:15)",
        "Days: TR\tTime: 2:00-3:15",
        "Days: TR\nRoom: Elm 12\nTime: 2:00-3:15",
        "Time: 2:00-3:15\nDays: Tuesday, Thursday",
        "Tuesdays and Thursdays\n2:00-3:15 pm",
        "Tuesdays and Thursdays, Elm Hall 12\n2:00-3:15 pm",
        "Class: Tue 2:00-3:15, Thu 2:00-3:15",
        "Class: 2:00-3:15 Tue; 2:00-3:15 Thu",
        "We meet on Tuesdays and on Thursdays between 2:00 and 3:15 pm.",
        "The whole class will meet on Tuesday and Thursday from 2:00 to\n3:15 in the afternoon.",
        "Lectures are held every Tuesday and\nThursday from 2:00 pm to 3:15 pm.",
        "| Section | Days | Time      | Room  |\n| 001     | TR   | 2:00-3:15 | Elm 9 |",
        "| Days | Start   | End     |\n| TR   | 2:00 PM | 3:15 PM |",
    ],
)
def test_weekdays_are_paired_with_their_time(text):
    assert describe_sessions(text) == ["lecture TR 14:00-15:15"]


def test_each_weekday_keeps_its_own_time():
    assert describe_sessions("Office hours: Mon 9-10, Thu 1-2:30") == [
        "office_hours M 09:00-10:00",
        "office_hours R 13:00-14:30",
    ]


def test_second_range_shares_the_weekday_of_the_first():
    assert describe_sessions("Office hours: Mon 9-10 and 3-4, Wed 5-6") == [
        "office_hours M 09:00-10:00",
        "office_hours M 15:00-16:00",
        "office_hours W 17:00-18:00",
    ]


def test_repeated_class_time_is_listed_once():
    text = "Lecture: MW 9:00-9:50\nThe class meets Mondays and Wednesdays, 9:00-9:50 am."

    assert describe_sessions(text) == ["lecture MW 09:00-09:50"]


@pytest.mark.parametrize(
    "text",
    [
        "Field trip: Friday, March 8, 1:00-4:00 pm",
        "Field trip: March 8 (Friday) 1:00-4:00 pm",
        "Field trip: 1:00-4:00 pm on Friday 8 March",
    ],
)
def test_dated_event_is_not_weekly(text):
    assert describe_sessions(text) == []


def test_chapter_range_in_a_schedule_is_not_a_time():
    text = "Some text.\n" * 45 + "Day\tChapters\nMon\t1-2\nWed\t3-4"

    assert describe_sessions(text) == []
