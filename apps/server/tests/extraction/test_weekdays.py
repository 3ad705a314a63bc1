import pytest

from sundue.extraction.weekdays import find_weekday_sets


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("MWF", (1, 3, 5)),
        ("mwf", (1, 3, 5)),
        ("TR", (2, 4)),
        ("TTh", (2, 4)),
        ("TUTH", (2, 4)),
        ("TH", (4,)),
        ("MoWeFr", (1, 3, 5)),
        ("MTWThF", (1, 2, 3, 4, 5)),
        ("M, W, F", (1, 3, 5)),
        ("M-W-F", (1, 3, 5)),
        ("T/Th", (2, 4)),
        ("Tues. & Thurs.", (2, 4)),
        ("Mondays, Wednesdays, and Fridays", (1, 3, 5)),
        ("Tuesday-Thursday", (2, 4)),
        ("Tuesday through Thursday", (2, 3, 4)),
        ("Mon \u2013 Fri", (1, 2, 3, 4, 5)),
        ("Sunday", (7,)),
    ],
)
def test_weekday_set_is_parsed(text, expected):
    assert [found.weekdays for found in find_weekday_sets(text)] == [expected]


@pytest.mark.parametrize("text", ["the 4th month", "We meet", "5 p.m.", "Mr Lee", "don't", "thus"])
def test_ordinary_words_are_not_weekdays(text):
    assert find_weekday_sets(text) == []


@pytest.mark.parametrize(("text", "expected"), [("Fri", True), ("F", False)])
def test_code_is_distinguished_from_name(text, expected):
    assert find_weekday_sets(text)[0].is_named is expected
