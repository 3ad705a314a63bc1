import pytest

from sundue.extraction.course.finder import find_course
from tests.extraction.text_documents import build_calendar, build_text_document

BODY = "\n" + "This course is about how the living things of the sea depend on each other.\n" * 6


def extract_course(text):
    document = build_text_document(text + BODY)
    return find_course(document, build_calendar(document))


@pytest.mark.parametrize(
    "text",
    [
        "# BIO 214: Marine Ecology",
        "# BIO 214 MARINE ECOLOGY",
        "# Marine Ecology (BIO 214)",
        "# Marine Ecology BIO 214",
        "# MARINE ECOLOGY BIO 214",
        "# Syllabus for BIO 214-002 - Marine Ecology - Spring 2024",
        "# Spring 2024 Marine Ecology Syllabus\nBIO 214",
        "# BIO 214, Marine Ecology, Section 3, 4 credits",
        "# BIO 214: Marine Ecology, Lakeside University",
        "# Lakeside University\n# Department of Biology\nBIO 214\nMarine Ecology",
        "# Lakeside Community College\n# Marine Ecology\nBIO 214",
        "Course number: BIO 214\nCourse title: Marine Ecology",
        "Course: BIO 214 Marine Ecology",
        "| Course Title | Marine Ecology |\n| Course Code  | BIO 214        |",
        "| Course Code | Course Title   | Credits |\n| BIO 214     | Marine Ecology | 4       |",
        "# Marine Ecology\nRoom: ELM 120\nPrerequisite: BIO 101\nCatalog number: BIO 214",
        "# Course Syllabus\n# BIO 214\nDr. Ada Quill\nMarine Ecology",
    ],
)
def test_name_and_code_are_separated_from_the_rest_of_the_title(text):
    course = extract_course(text)

    assert (course.name, course.code) == ("Marine Ecology", "BIO 214")


@pytest.mark.parametrize(
    "code",
    [
        "BIO214L",
        "BIOL 2020",
        "Bio. 214",
        "BIO 1B",
        "BIO 7",
        "BIO-UA 214",
        "BIO/ENV 214",
        "BIO 414/514",
        "BIO 214/ENV 230",
        "BIO214H1",
        "Biological Sciences 214",
        "03-214",
        "7.014",
    ],
)
def test_code_formats(code):
    course = extract_course(f"# {code} - Marine Ecology")

    assert (course.name, course.code) == ("Marine Ecology", code)


@pytest.mark.parametrize(
    "name",
    [
        "Calculus II",
        "Physics 2",
        "Europe since 1945",
        "College Algebra",
        "Law, Power and the State",
    ],
)
def test_name_keeps_its_numbers_and_punctuation(name):
    assert extract_course(f"# GEN 214: {name}").name == name


def test_wrapped_name_is_joined():
    course = extract_course("# BIO 214: Introduction to<br/>Marine Ecology")

    assert course.name == "Introduction to Marine Ecology"


def test_code_stands_in_for_a_missing_name_and_is_flagged():
    course = extract_course("# Biology 214 Syllabus")

    assert (course.name, course.flag_reason) == ("Biology 214", "weak_evidence")


@pytest.mark.parametrize(
    ("text", "expected_instructor"),
    [
        ("Instructor: Ada Quill", "Ada Quill"),
        ("INSTRUCTOR: ADA QUILL", "Ada Quill"),
        ("Instructor: Ada Quill, Ph.D. (she/her)", "Ada Quill"),
        ("Instructor: Ada Quill Office: Elm 7", "Ada Quill"),
        ("Instructor: Ada Quill 120 Elm Hall", "Ada Quill"),
        ("Instructor: Associate Professor Ada Quill", "Professor Ada Quill"),
        ("Instructor: Quill, Ada", "Ada Quill"),
        ("Instructors: Ada Quill and Omar Reyes", "Ada Quill"),
        ("Instructor(s) name: Ada Quill", "Ada Quill"),
        ("Professor: Inés de la Peña", "Inés de la Peña"),
        ("Course coordinator\tDr. Ada Hall", "Dr. Ada Hall"),
        ("# Instructor\nAda Quill", "Ada Quill"),
        ("# Instructor Information\nName: Ada Quill", "Ada Quill"),
        ("| Instructor | Office |\n| Ada Quill  | Elm 7  |", "Ada Quill"),
        ("# Instructors\n| Name      | Office |\n| Ada Quill | Elm 7  |", "Ada Quill"),
        ("Prof. Ada Quill", "Prof. Ada Quill"),
        ("Spring 2024 | Dr. Ada Quill", "Dr. Ada Quill"),
        ("Ada Quill, PhD", "Ada Quill"),
        ("Ada Quill\naquill@example.edu", "Ada Quill"),
        ("Ada Quill\nEmail: aq2041@example.edu", "Ada Quill"),
        ("Lab instructor: Omar Reyes\nInstructor: Ada Quill", "Ada Quill"),
        ("Instructor: TBA", None),
    ],
)
def test_instructor_is_found(text, expected_instructor):
    assert extract_course(f"# BIO 214: Marine Ecology\n{text}").instructor == expected_instructor
