import pytest

from sundue.extraction.casing import normalize_capitals


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("PHYSICS OF DNA II", "Physics of DNA II"),
        ("ART: THE MAKER'S VIEW", "Art: The Maker's View"),
        ("DR. ADA O'NEILL", "Dr. Ada O'Neill"),
        ("HTML AND CSS", "HTML and CSS"),
        ("Design for iOS", "Design for iOS"),
    ],
)
def test_capitals_become_title_case(text, expected):
    assert normalize_capitals(text) == expected
