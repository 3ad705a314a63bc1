"""Resolves "It is due...", "The report is due..." and a bare "Due October 9"."""

import re

from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.due_dates import FINAL_EXAM_PATTERN
from sundue.extraction.assignments.noun_phrases import NounPhrase, find_noun_phrases
from sundue.extraction.assignments.title_phrases import select_title_phrase
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.vocabulary import FINITE_VERB_PATTERN, NOUN_PATTERN, NUMBER_WORD, is_plural

MAX_HEADING_WORD_COUNT = 8

SECTION_NUMBER_PATTERN = re.compile(r"^\d\d?(?:\.\d\d?)*\.? (?=[A-Z])")
SECTION_NAME_PATTERN = re.compile(
    r"\b(?:polic(?:y|ies)|grading|schedule|requirements|course outline)\b"
    r"|^(?:evaluation|assessment)$",
    re.IGNORECASE,
)
INTRODUCTION_PATTERN = re.compile(rf"\b(?:an?|\d|{NUMBER_WORD}) (?:\S+ ){{0,2}}$", re.IGNORECASE)


def find_antecedent(clause: Clause) -> str | None:
    """Prefer a heading for one assignment, then the one that the paragraph introduced."""
    subject_title = find_subject_title(clause.segment)
    if subject_title and not is_plural(subject_title):
        return subject_title
    text = clause.earlier_text
    phrases = [phrase for phrase in find_noun_phrases(text) if not phrase.follows_preposition]
    introduced = [phrase for phrase in phrases if _is_introduced(phrase, text)]
    if introduced:
        return introduced[-1].text
    return subject_title or (phrases[0].text if phrases else None)


def _is_introduced(phrase: NounPhrase, text: str) -> bool:
    """New work is "an essay" or "two essays", but always "the final exam"."""
    is_indefinite = INTRODUCTION_PATTERN.search(text, 0, phrase.start)
    return bool(is_indefinite or FINAL_EXAM_PATTERN.match(phrase.text))


def find_subject_title(segment: Segment) -> str | None:
    """Return the coursework that the heading or introduction above `segment` names."""
    subject = segment.subject
    title = SECTION_NUMBER_PATTERN.sub("", select_title_phrase(subject))
    if not title or FINITE_VERB_PATTERN.search(subject.masked):
        return next((phrase.text for phrase in find_noun_phrases(subject.masked)), None)
    if len(title.split()) > MAX_HEADING_WORD_COUNT or SECTION_NAME_PATTERN.search(title):
        return None
    return title if subject.weights or NOUN_PATTERN.search(title) else None
