import pytest

from tests.extraction.syllabi import extract_assignments

SCHEDULE = (
    "# Schedule\nSep 25: Exam 1\nOct 23: Exam 2\nNov 6: Paper outline due\nNov 20: Final paper due"
)


def extract_weights(grading):
    return {
        assignment.title: assignment.weight_pct
        for assignment in extract_assignments(f"{grading}\n{SCHEDULE}")
        if assignment.weight_pct
    }


@pytest.mark.parametrize(
    "grading",
    [
        "Final paper\t30%",
        "30% Research paper",
        "The final paper is worth 30 percent of your grade.",
        "# Final Paper\nYou will write ten pages. It counts for 30% of your grade.",
        "| Component | Weight (%) |\n| Final paper | 30 |",
    ],
)
def test_a_stated_weight_goes_to_its_item_and_not_to_its_stages(grading):
    assert extract_weights(grading) == {"Final paper": 30}


@pytest.mark.parametrize(
    "grading", ["Exams (2 x 20%)\t40%", "Exams: 40% (20% each)", "Each exam is worth 20%."]
)
def test_a_weight_per_item_goes_to_each(grading):
    assert extract_weights(grading) == {"Exam 1": 20, "Exam 2": 20}


def test_an_exam_is_matched_by_its_number():
    assert extract_weights("Second midterm\t25%") == {"Exam 2": 25}


@pytest.mark.parametrize("grading", ["Exams\t40%", "A late final paper will lose 10%."])
def test_a_total_or_a_penalty_is_no_items_weight(grading):
    assert extract_weights(grading) == {}
