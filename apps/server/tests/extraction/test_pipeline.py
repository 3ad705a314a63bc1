import io
from datetime import UTC, datetime

import pypdfium2 as pdfium
import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from sundue.extraction.errors import NoCourseContentError
from sundue.extraction.schemas import LOW_CONFIDENCE_THRESHOLD
from sundue.limits import MAX_TITLE_LENGTH
from tests.extraction.syllabi import TITLE_MARKUP, extract_assignments, extract_pdf, write_pdf

SYLLABUS = (
    TITLE_MARKUP
    + """
    Lectures: MWF 10:00-10:50 am
    # Grading
    Homework is due at 5 pm.
    - Midterm exam: 30%
    - The field report is due on November 20.
    # Schedule
    | Date | Topic | Due |
    | Sep 14 | Rivers | Homework 1 |
    | Sep 18 | Deltas | Quiz 1 |
    | Oct 14 | Midterm exam | |
    """
)
EXPECTED_ITEMS = [
    ("homework 1", "homework", datetime(2026, 9, 14, 21, 0, tzinfo=UTC), None),
    ("quiz 1", "quiz", datetime(2026, 9, 19, 3, 59, tzinfo=UTC), None),
    ("midterm exam", "exam", datetime(2026, 10, 15, 3, 59, tzinfo=UTC), 30),
    ("field report", "homework", datetime(2026, 11, 20, 22, 0, tzinfo=UTC), None),
]
FRAGMENTS = [
    *["Quiz 1", "Final exam", "essays", "HW", "due", "is due", "every", "TBA", "Week 3", "Date"],
    *["Sep 14", "2/30", "31/12", "Feb 29", "9.14", "Oct 5-3", "Friday", "October", "14", "99%"],
    *["5 pm", "(", ")", ":", "-", ",", "and", "\t", "<br/>", "Monday", "weekly", "#", "*"],
]


def list_items(content):
    return [
        (assignment.title.lower(), assignment.kind, assignment.due_at, assignment.weight_pct)
        for assignment in extract_pdf(content).assignments
    ]


def save_pdf(pdf):
    output = io.BytesIO()
    pdf.save(output)
    return output.getvalue()


def reprint_pdf(content, *, degrees=0, scale=1.0):
    """Draw the first page as a form on a new page, as a "Print to PDF" dialog does."""
    source, target = pdfium.PdfDocument(content), pdfium.PdfDocument.new()
    form = source.page_as_xobject(0, target).as_pageobject()
    form.transform(
        pdfium.PdfMatrix()
        .translate(-306, -396)
        .rotate(degrees)
        .scale(scale, scale)
        .translate(400, 400)
    )
    page = target.new_page(800, 800)
    page.insert_obj(form)
    page.gen_content()
    return save_pdf(target)


def test_a_syllabus_gives_its_assignments_in_due_order():
    assert list_items(write_pdf(SYLLABUS)) == EXPECTED_ITEMS


@pytest.mark.parametrize("scale", [1.0, 0.7])
def test_a_resaved_copy_gives_the_same_items(scale):
    assert list_items(reprint_pdf(write_pdf(SYLLABUS), scale=scale)) == EXPECTED_ITEMS


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_a_copy_with_rotated_content_gives_the_same_items(degrees):
    assert list_items(reprint_pdf(write_pdf(SYLLABUS), degrees=degrees)) == EXPECTED_ITEMS


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_a_copy_with_rotated_pages_gives_the_same_items(degrees):
    pdf = pdfium.PdfDocument(write_pdf(SYLLABUS))
    pdf[0].set_rotation(degrees)

    assert list_items(save_pdf(pdf)) == EXPECTED_ITEMS


@pytest.mark.parametrize("change_case", [str.upper, str.lower, str.title])
def test_a_differently_cased_copy_gives_the_same_items(change_case):
    assert list_items(write_pdf(change_case(SYLLABUS))) == EXPECTED_ITEMS


def test_progress_is_reported_for_each_page():
    reports = []

    extract_pdf(
        write_pdf(SYLLABUS + "---\nPolicies"),
        report_progress=lambda *counts: reports.append(counts),
    )

    assert reports == [(0, 2), (1, 2), (2, 2)]


@pytest.mark.parametrize(
    "markup",
    [
        "# Lemon cake\nBeat 3 eggs with 1/2 cup of sugar, and bake for 40 minutes.",
        "# Invoice\nIssued on September 1, 2026\nPayment due: September 30, 2026",
    ],
)
def test_another_kind_of_document_has_no_course_content(markup):
    with pytest.raises(NoCourseContentError):
        extract_pdf(write_pdf(markup))


phrases = st.lists(st.sampled_from(FRAGMENTS), min_size=1, max_size=6).map(" ".join)
table_rows = st.tuples(phrases, phrases, phrases).map(lambda cells: f"| {' | '.join(cells)} |")


@seed(1)
@settings(max_examples=60, deadline=None, database=None)
@given(st.lists(phrases | table_rows, max_size=12))
def test_any_text_gives_assignments_that_review_can_show(lines):
    for assignment in extract_assignments("\n".join(lines)):
        assert 0 < len(assignment.title) <= MAX_TITLE_LENGTH
        assert (assignment.source_date_text or "") in assignment.source_text
        assert bool(assignment.flag_reason) == (assignment.confidence < LOW_CONFIDENCE_THRESHOLD)
