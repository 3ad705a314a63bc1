import pytest

from tests.extraction.syllabi import extract_deadlines


@pytest.mark.parametrize(
    ("sentence", "expected_title"),
    [
        ("The second essay is due on October 9.", "Second essay"),
        ("Your podcast episode is due on October 9.", "Podcast episode"),
        ("You must submit a field report about your river by October 9.", "Field report"),
        ("The due date for the term paper is October 9.", "Term paper"),
        ("The midterm exam is scheduled for Friday, October 9.", "Midterm exam"),
        ("On October 9, we will have a map quiz.", "Map quiz"),
        ("Essay 1 will be posted on October 2 and is due on October 9.", "Essay 1"),
        ("Quiz 1 opens October 7 at 8 am and closes October 9 at 10 pm.", "Quiz 1"),
    ],
)
def test_a_sentence_gives_its_deadline(sentence, expected_title):
    assert extract_deadlines(sentence) == [(expected_title, "10-09")]


def test_each_date_of_a_sentence_has_its_own_title():
    sentence = "You will hand in an outline on October 9, and a full draft on November 13."

    assert extract_deadlines(sentence) == [("Outline", "10-09"), ("Full draft", "11-13")]


def test_a_list_of_dates_is_a_numbered_series():
    sentence = "Quizzes will be given on 9/18 and 10/16."

    assert extract_deadlines(sentence) == [("Quiz 1", "09-18"), ("Quiz 2", "10-16")]


@pytest.mark.parametrize(
    "sentence", ["It is due on October 9.", "The report is due on October 9.", "Due October 9."]
)
def test_a_reference_takes_the_name_in_its_heading(sentence):
    markup = f"# Beach Report\nYou will describe a beach in four pages. {sentence}"

    assert extract_deadlines(markup) == [("Beach Report", "10-09")]


def test_an_ordinal_refers_to_the_work_that_was_introduced():
    markup = "You will write two short papers. The first is due October 9."

    assert extract_deadlines(markup) == [("First short paper", "10-09")]


@pytest.mark.parametrize(
    "sentence",
    [
        "If you have a conflict with an exam, tell me by September 11.",
        "I will return your essays by October 16.",
        "There is no class on October 12 due to the exam in another course.",
        "The exam review will be on October 12.",
    ],
)
def test_a_dated_policy_is_not_a_deadline(sentence):
    assert extract_deadlines(sentence) == []


@pytest.mark.parametrize(
    "sentence",
    [
        "Papers submitted by October 9 earn five bonus points.",
        "Review sessions for the midterm will be on October 9.",
        "No tests may be held on October 9.",
        "Essay titles will be circulated by October 9.",
        "The resit essay is due on October 9.",
    ],
)
def test_a_date_in_a_policy_about_coursework_is_not_its_deadline(sentence):
    assert extract_deadlines(sentence) == []


def test_a_sentence_with_its_own_subject_is_not_about_its_heading():
    markup = "# Research paper\nField sketches are due on October 9."

    assert extract_deadlines(markup) == [("Field sketches", "10-09")]
