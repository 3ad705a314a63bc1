import pytest

from sundue.extraction.course.grading import find_grading_notes
from tests.extraction.text_documents import build_text_document


def extract_grading_notes(text):
    return find_grading_notes(build_text_document(text))


@pytest.mark.parametrize(
    "text",
    [
        "Homework: 40%\nFinal exam: 60%",
        "1. Homework ........ 40%\n2. Final exam ...... 60%\nTotal ...... 100%",
        "40% Homework\n60% Final exam",
        "Homework (8 at 5% each): 40%\nFinal exam (60%)",
        "Your grade is based on homework (40%) and final exam (60%).",
        "| Component  | Weight |\n| Homework   | 40     |\n| Final exam | 60     |",
        "A\t93%\nB\t83%\nHomework\t40%\nFinal exam\t60%",
    ],
)
def test_breakdown_lists_one_component_per_line(text):
    assert extract_grading_notes(text) == "Homework: 40%\nFinal exam: 60%"


def test_points_that_add_up_to_a_total_are_a_breakdown():
    text = "Essays: 300 points\nExam: 200 points\nTotal: 500 points"

    assert extract_grading_notes(text) == "Essays: 300 points\nExam: 200 points"


def test_percentages_that_do_not_add_up_are_omitted():
    assert extract_grading_notes("Attendance: 80%\nPenalty: 10%") is None


def test_prose_is_quoted_without_a_breakdown():
    text = "Your final grade is based on a portfolio of revised work."

    assert extract_grading_notes(text) == text
