import pytest

from sundue.extraction.clock_times import find_clock_times, find_time_ranges


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("due at 5 pm", "17:00"),
        ("by 11:59PM.", "23:59"),
        ("by 11:59:59 p.m.", "23:59"),
        ("9 a.m. sharp", "09:00"),
        ("9p.m.", "21:00"),
        ("at 830am", "08:30"),
        ("at 2.30 pm", "14:30"),
        ("at 23:55", "23:55"),
        ("at 14h30", "14:30"),
        ("at 07:30", "07:30"),
        ("at 2:30", "14:30"),
        ("at 9:30", "09:30"),
        ("by noon", "12:00"),
        ("by 12 noon", "12:00"),
        ("by Midnight", "23:59"),
        ("exam 7-9pm", "19:00"),
    ],
)
def test_clock_time_is_parsed(text, expected):
    assert [f"{found.value:%H:%M}" for found in find_clock_times(text)] == [expected]


@pytest.mark.parametrize(
    "text", ["Chapters 1-3", "Section 2.15", "5 amendments", "Problem 3a", "this afternoon"]
)
def test_other_numbers_are_not_clock_times(text):
    assert find_clock_times(text) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9:30am-10:45am", "09:30-10:45"),
        ("10:30\u201312:30pm", "10:30-12:30"),
        ("11am - 1", "11:00-13:00"),
        ("11 - 1", "11:00-13:00"),
        ("2:00 to 3:15", "14:00-15:15"),
        ("between 2 and 4 pm", "14:00-16:00"),
        ("8-9:20", "08:00-09:20"),
        ("8-10pm", "20:00-22:00"),
        ("7:30-8:45 am", "07:30-08:45"),
        ("1:15-2:30p", "13:15-14:30"),
        ("2.00 - 3.15 pm", "14:00-15:15"),
        ("15:10-17:00", "15:10-17:00"),
        ("1400-1515", "14:00-15:15"),
        ("10-1050", "10:00-10:50"),
        ("noon-1:15", "12:00-13:15"),
        ("10 until noon", "10:00-12:00"),
        ("11:00am-12:15am", "11:00-12:15"),
        ("11:00pm-12:15pm", "11:00-12:15"),
        ("Section 1 - 2:00-3:15", "14:00-15:15"),
    ],
)
def test_time_range_is_parsed(text, expected):
    time_ranges = find_time_ranges(text)

    assert [f"{item.start_time:%H:%M}-{item.end_time:%H:%M}" for item in time_ranges] == [expected]


@pytest.mark.parametrize("text", ["9/10-9/12", "10-20%", "555-0134", "2025-2026", "$10-15"])
def test_other_ranges_are_not_time_ranges(text):
    assert find_time_ranges(text) == []


@pytest.mark.parametrize(("text", "expected"), [("1-3", False), ("1-3pm", True), ("1-2:30", True)])
def test_range_is_explicit_with_minutes_or_meridiem(text, expected):
    assert find_time_ranges(text)[0].is_explicit is expected
