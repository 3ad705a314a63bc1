"""Text that is never an assignment, even under a "Due" header."""

import re

from sundue.extraction import vocabulary
from sundue.extraction.schedule.masking import DATE_MARK, WEEKDAY_MARK

NOTHING_DUE = r"\b(?:nothing|none|not)(?: is)? due\b|\bdue (?:back|from faculty)\b"
PREVIEW_LABEL = r"coming up|upcoming|looking ahead|(?:for )?next (?:week|class|time)"
DATELESS_PREVIEW = rf"^\W*(?:{PREVIEW_LABEL})\b[^{DATE_MARK}{WEEKDAY_MARK}]*$"
UNIVERSAL_SUBJECT = r"^\W*(?:note\W+)?all (?:\w+ )?(?:assignments|work|quizzes|homeworks?|items)\b"
GENERAL_RULE = rf"{UNIVERSAL_SUBJECT}|\bunless\b|\b(?:each|every) week\b"
WRITTEN_WORK = rf"(?!assign){vocabulary.NOUN}|question|note|guide|discussion|review|reaction"
READING = rf"(?:(?:required|optional|no) )?(?:p?re-?)?read(?:ings?)?\b(?! (?:{WRITTEN_WORK}))"
PREPARATION_VERB = (
    r"(?:watch|listen|view|skim|bring|be|come|see|look|think|browse|explore|wear|how to)\b"
)
QUOTED_TITLE = rf"[\"\u201c\u2018](?!.*[\"\u201d] {vocabulary.NOUN})"
PUBLICATION = r"\b(?:19|20)\d\d\b|\bet al\b|\bjournal of\b"
BOOK_PART = r"\b(?:ch(?:ap(?:ter)?)?s?|pp?|pages?|sections?)\b\.? ?\d|\d[-.]\d|§"

NO_DEADLINE_PATTERN = re.compile(f"{NOTHING_DUE}|{DATELESS_PREVIEW}|{GENERAL_RULE}", re.IGNORECASE)
NEGATION_PATTERN = re.compile(
    r"^(?:none|nothing|not|n/?a|total)\b|(?<![\w-])no (?!class|lecture|\d)|^no \w+$", re.IGNORECASE
)
READING_PATTERN = re.compile(f"{READING}|{PREPARATION_VERB}|{QUOTED_TITLE}", re.IGNORECASE)
REMARK_START_PATTERN = re.compile(r":| [-\u2013\u2014]| no | last day", re.IGNORECASE)
PUBLICATION_PATTERN = re.compile(PUBLICATION, re.IGNORECASE)
CITATION_PATTERN = re.compile(f"{PUBLICATION}|{BOOK_PART}", re.IGNORECASE)


def is_citation(title: str, clause: str) -> bool:
    pattern = PUBLICATION_PATTERN if vocabulary.NOUN_PATTERN.search(title) else CITATION_PATTERN
    return bool(pattern.search(clause)) and not vocabulary.NUMBERED_NOUN_PATTERN.match(title)


def is_never_coursework(title: str, clause: str) -> bool:
    """Return whether `title` is a reading, a negation, a general rule or the registrar's."""
    noun = vocabulary.NOUN_PATTERN.search(title)
    # The remark in "Exam 1 - no make-ups" does not negate the exam.
    remark = REMARK_START_PATTERN.search(title, noun.end()) if noun else None
    head = title[: remark.start()] if remark else title
    return bool(
        READING_PATTERN.match(title)
        or NEGATION_PATTERN.search(head)
        or vocabulary.ADMINISTRATION_PATTERN.search(head)
        or NO_DEADLINE_PATTERN.search(clause)
    )
