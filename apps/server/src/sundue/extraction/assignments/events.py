"""Exams, quizzes and presentations, which take place on their date and need no "due"."""

import re

from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.vocabulary import ITEM_NUMBER, NOUN, NUMBERED_NOUN_PATTERN, ORDINAL_WORD

MAX_QUIZ_TITLE_WORD_COUNT = 6

# Without a modifier or number, "test" and "presentation" are often lecture topics.
TEST_MODIFIER = (
    rf"unit|term|class|chapter|lab|module|final|midterm|online|written|oral|\d|{ORDINAL_WORD}"
)
PRESENTATION_MODIFIER = (
    r"final|midterm|group|team|project|student|oral|poster|class|lab|research|paper|proposal"
    r"|individual|case"
)
EXAM = (
    r"exam(?:ination)?|oral exams|(?:mid|end)[- ]?(?:term|sem)|prelim|(?:midterm|final) assessment"
    rf"|(?:{TEST_MODIFIER}) (?:test|practical|practicum)"
)
PRESENTATION = (
    rf"(?:{PRESENTATION_MODIFIER})(?: \w+)? presentations?|^presentations|final critique"
    rf"|{NOUN} presentations|(?:informative|persuasive|student|final) speeches"
)
EVENT_PATTERN = re.compile(
    rf"\b(?:(?:{EXAM}|quiz|[it]rat|{PRESENTATION})(?:{ITEM_NUMBER})?"
    rf"|(?:test|presentation){ITEM_NUMBER}|^test)$",
    re.IGNORECASE,
)
PLURAL_EVENT_PATTERN = re.compile(r"\b(?:exams|midterms|prelims|tests|quizzes)$", re.IGNORECASE)
FINAL_EXAM_PATTERN = re.compile(
    r"(?:(?:cumulative|comprehensive|take[- ]home|in[- ]class|written|lab|lecture) )?final(?=$|:)",
    re.IGNORECASE,
)
FULL_EVENT_TITLE_PATTERN = re.compile(
    rf"presentations? of .*(?:{NOUN}|\d$)|^critique(?:$|:? (?!of\b|and\b))"
    rf"|^quiz on(?: [^\s\d]+){{1,{MAX_QUIZ_TITLE_WORD_COUNT}}}$",
    re.IGNORECASE,
)


def find_event_title(title: str, *, date_count: int) -> str | None:
    """Return the name of the event that `title` announces, without the topics around it."""
    if final_exam := FINAL_EXAM_PATTERN.match(title):
        return final_exam[0]
    if FULL_EVENT_TITLE_PATTERN.search(title):
        return title
    for phrase in find_noun_phrases(title):
        is_series = date_count > 1 and PLURAL_EVENT_PATTERN.search(phrase.text)
        if not phrase.follows_preposition and (is_series or EVENT_PATTERN.search(phrase.text)):
            return phrase.text
        if NUMBERED_NOUN_PATTERN.search(phrase.text):
            break
    return None
