import pytest

from sundue.extraction.ocr.corrections import correct_word


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1O/l4", "10/14"),
        ("#l", "#1"),
        ("HWl", "HW1"),
        ("HWS", "HW5"),
        ("Il:", "II:"),
        ('12"', "12"),
        ("/3;", "13;"),
        ("Paper#l", "Paper#1"),
        ("6-0ct", "6-Oct"),
        ("_Essay", "Essay"),
        ("Hello", "Hello"),
    ],
)
def test_confused_characters_are_corrected(text, expected):
    assert correct_word(text, starts_phrase=False, is_on_baseline=True) == expected


@pytest.mark.parametrize(("is_on_baseline", "expected"), [(True, "I"), (False, "|")])
def test_bar_on_the_baseline_is_a_capital_i(is_on_baseline, expected):
    assert correct_word("|", starts_phrase=False, is_on_baseline=is_on_baseline) == expected


@pytest.mark.parametrize("text", ["e", "+"])
def test_lone_symbol_that_starts_a_line_is_a_bullet(text):
    assert correct_word(text, starts_phrase=True, is_on_baseline=True) == "\u2022"
