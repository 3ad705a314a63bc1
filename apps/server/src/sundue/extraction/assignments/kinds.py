"""Classifies an assignment by its title."""

import re

from sundue.extraction.vocabulary import (
    EXAM_NOUN,
    FORM_NOUN,
    NOUN,
    PROJECT_NOUN,
    QUIZ_NOUN,
)
from sundue.kinds import AssignmentKind

LONG_PAPER = r"(?:final|term|research|group|team) (?:\w+ )?(?:paper|report|article)s?"

# The first match decides.
KIND_PATTERNS = [
    (kind, re.compile(rf"\b(?:{pattern})(?![a-z])", re.IGNORECASE))
    for kind, pattern in (
        (AssignmentKind.QUIZ, QUIZ_NOUN),
        (
            AssignmentKind.EXAM,
            rf"(?:{EXAM_NOUN})(?!.*{NOUN})|exams?|final$|(?:final|midterm) assessment",
        ),
        (AssignmentKind.PROJECT, rf"{PROJECT_NOUN}|{LONG_PAPER}"),
        (AssignmentKind.OTHER, rf"{FORM_NOUN}|participation|sign[- ]?up|(?:self|peer).assessment"),
    )
]


def classify_kind(title: str) -> AssignmentKind:
    kinds = (kind for kind, pattern in KIND_PATTERNS if pattern.search(title))
    return next(kinds, AssignmentKind.HOMEWORK)
