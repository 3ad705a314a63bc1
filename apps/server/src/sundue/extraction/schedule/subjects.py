"""Finds the words that say what a paragraph, and those after it, are about."""

import re

from sundue.extraction.layout.document import Paragraph
from sundue.extraction.schedule.masking import WEIGHT_MARK, MaskedText
from sundue.extraction.vocabulary import FINITE_VERB, FINITE_VERB_PATTERN, NOUN_PATTERN

MAX_PLAIN_HEADING_LENGTH = 60
MIN_SECTION_LENGTH = 120

RUN_IN_HEADING_PATTERN = re.compile(
    rf"(?:\w\w?[.)]\s+)?[^:.]{{3,{MAX_PLAIN_HEADING_LENGTH}}}?"
    rf"(?:[:.](?=\s)|{WEIGHT_MARK}[^)]{{0,30}}\)| [-\u2013\u2014] )(?: ?\(?{WEIGHT_MARK}+)?"
)
SENTENCE_PATTERN = re.compile(rf"{FINITE_VERB}|^(?:\S+ ){{5}}.*\.$", re.IGNORECASE)
DETAIL_LABEL_PATTERN = re.compile(
    r"\W*(?:due|deadline|date|time|when|where|location|weight(?:ing)?|value|worth|length|word"
    r"|format|description|details|instructions|submission|type|purpose|note)\b"
    r"[\w ]{0,10}(?::|\t|$)",
    re.IGNORECASE,
)


def find_subject(text: MaskedText, paragraph: Paragraph) -> MaskedText | None:
    """Return the heading, run-in heading ("Essay: Write...") or list introduction in `text`."""
    if not text.masked or DETAIL_LABEL_PATTERN.match(text.masked):
        return None
    is_short = len(text.masked) <= MAX_PLAIN_HEADING_LENGTH and not text.masked.endswith(".")
    if paragraph.is_heading or (is_short and _names_coursework(text)):
        return text
    run_in = RUN_IN_HEADING_PATTERN.match(text.masked)
    if run_in and not SENTENCE_PATTERN.search(run_in[0]):
        heading = text.get_slice(0, run_in.end())
        is_section = len(text.masked) >= MIN_SECTION_LENGTH and (
            ":" in run_in[0] or paragraph.lines[0].words[0].is_bold
        )
        if is_section or _names_coursework(heading):
            return heading
    if text.masked.endswith(":"):
        introduction = text.get_slice(text.masked.rfind(". ") + 1)
        return introduction if NOUN_PATTERN.search(introduction.masked) else None
    return None


def _names_coursework(text: MaskedText) -> bool:
    has_name = text.weights or NOUN_PATTERN.search(text.masked)
    return bool(has_name) and not FINITE_VERB_PATTERN.search(text.masked)
