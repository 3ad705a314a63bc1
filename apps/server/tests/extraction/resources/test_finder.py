from dataclasses import replace

import pytest

from sundue.extraction.reading.page import Box, Link
from sundue.extraction.resources.finder import find_resources
from tests.extraction.text_documents import build_text_document

CITATION = "Life in the Tides, 3rd edition, by Ada B. Quill"


def extract_resources(text, **page_fields):
    document = build_text_document(text)
    return find_resources(replace(document, pages=(replace(document.pages[0], **page_fields),)))


@pytest.mark.parametrize(
    "text",
    [
        f"Textbook: {CITATION}",
        f"# Course Materials\n1. {CITATION}. You can rent it at the bookstore.",
        f"# Textbook\nThe textbook for this course is {CITATION}.",
        f"| Credits | {'4':<50} |\n| Text    | {CITATION:<50} |",
    ],
)
def test_textbook_title_is_its_citation(text):
    assert [resource.title for resource in extract_resources(text)] == [CITATION]


def test_note_has_the_status_and_the_isbn():
    [resource] = extract_resources(f"Required text: {CITATION} (ISBN: 978-0-00-000000-2)")

    assert resource.note == "Required book, ISBN 978-0-00-000000-2"


@pytest.mark.parametrize(
    "text",
    [
        "Textbook: None",
        "Textbook: There is no required textbook.",
        "# Materials\nA notebook and a pencil",
        "# Textbook\n# Attendance\nRules of the Senate, 2020",
    ],
)
def test_text_that_names_no_book_is_ignored(text):
    assert extract_resources(text) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Course website: https://example.edu/bio.", ("Course website", "https://example.edu/bio")),
        ("Course website: www.example.edu", ("Course website", "https://www.example.edu")),
        ("Log in (https://canvas.example.edu/7).", ("Canvas", "https://canvas.example.edu/7")),
        ("Slides: https://example.edu/bio/\nweek/1", ("Slides", "https://example.edu/bio/week/1")),
    ],
)
def test_course_link_is_named(text, expected):
    assert [(resource.title, resource.url) for resource in extract_resources(text)] == [expected]


def test_link_behind_text_is_found():
    link = Link("https://moodle.example.edu/7", Box(0, 0, 612, 792))

    [resource] = extract_resources("Submit your work here", links=(link,))

    assert resource.url == link.url


@pytest.mark.parametrize(
    "text",
    [
        "See https://example.edu/students for the rules.",
        "Website: https://example.edu/disability-services",
        "Email: ada@canvas.example.edu",
    ],
)
def test_other_addresses_are_ignored(text):
    assert extract_resources(text) == []


def test_link_with_another_scheme_is_ignored():
    link = Link("ftp://moodle.example.edu/7", Box(0, 0, 612, 792))

    assert extract_resources("Course website: here", links=(link,)) == []


def test_address_from_a_photo_is_flagged():
    [resource] = extract_resources("Course website: https://example.edu/bio", is_ocr=True)

    assert resource.flag_reason == "weak_evidence"
