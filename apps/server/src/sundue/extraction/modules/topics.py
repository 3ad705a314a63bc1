"""Reduces a schedule text to its topic, or rejects it as coursework, a reading or a notice."""

import re

from sundue.extraction.casing import normalize_capitals
from sundue.extraction.dates.patterns import MONTH
from sundue.extraction.schedule.masking import ANY_MARK, MaskedText
from sundue.extraction.sessions.notices import NO_CLASS_PATTERN

MAX_TOPIC_LENGTH = 110
EDGE_PUNCTUATION = " ,.:;*&/|_-\u2013\u2014"

NUMBERS = r"\d+[a-z]?(?:\s?[-\u2013.,&+]\s?\d+)*"
ENTRY_NAME = r"lectures?|lec|class|session|day|topics?|lesson|chapters?|chs?|labs?"
ENTRY_NUMBER = rf"(?:{ENTRY_NAME})\.? ?(?:#?{NUMBERS}\b|:)|\d\d?(?:\.\d)?[.):]?\s|[ivx]+\.\s|[)\]]"
FILLER_WORD = (
    rf"{ENTRY_NAME}|{MONTH}|rec|meeting|week|dates?|notes?|none|only|tb[ad]|cont(?:inued)?"
)
COURSEWORK = (
    r"due|deadline|homework|hw ?\d*|quiz(?:zes)?|exams?|mid-?terms?|finals|assignments?|submit"
    r"|test #?(?:\d|i+)|term test|problem set|exercises? \d|turn in|last (?:class )?day"
)
READING = (
    r"^(?:required|optional|recommended|suggested|readings?|read|watch|listen|bring)\b"
    r"|\bpp?\. ?\d|\(\d{4}\)|\bet al\b|[,.] [\"\u201c]|, [A-Z]\.|://|www\."
)
# A year in parentheses stays, because it reveals a citation.
BRACKETED_REFERENCE = rf"(?!\(\d{{4}}\))[(\[][^()\[\]]*(?:\d|{ANY_MARK})[^()\[\]]*[)\]]"

NUMBERING_PATTERN = re.compile(rf"^(?:{ENTRY_NUMBER})", re.IGNORECASE)
REFERENCE_PATTERN = re.compile(
    rf" ?{BRACKETED_REFERENCE}| \([^)]*$|\bch(?:apters?|s)?\.? ?{NUMBERS}$", re.IGNORECASE
)
COLUMN_BREAK_PATTERN = re.compile(rf"\t|{ANY_MARK}+")
SENTENCE_BREAK_PATTERN = re.compile(r"(?<=\w{3}[.?;]) ")
NOT_A_TOPIC_PATTERN = re.compile(rf"\b(?:{COURSEWORK})\b|{READING}|^\(|^[^(]*\)", re.IGNORECASE)
CONTENT_WORD_PATTERN = re.compile(rf"\b(?!(?:{FILLER_WORD})\b)[^\W\d]{{3}}", re.IGNORECASE)


def parse_topic(text: MaskedText) -> str | None:
    """Return the first column of `text` that has words, if they name a topic."""
    if NO_CLASS_PATTERN.search(text.masked):
        return None
    for column in COLUMN_BREAK_PATTERN.split(REFERENCE_PATTERN.sub("", text.masked)):
        topic = NUMBERING_PATTERN.sub("", column.strip(EDGE_PUNCTUATION)).strip(EDGE_PUNCTUATION)
        if len(topic) > MAX_TOPIC_LENGTH:
            topic = SENTENCE_BREAK_PATTERN.split(topic)[0].strip(EDGE_PUNCTUATION)
        if CONTENT_WORD_PATTERN.search(topic):
            is_topic = len(topic) <= MAX_TOPIC_LENGTH and not NOT_A_TOPIC_PATTERN.search(topic)
            return normalize_capitals(topic[0].upper() + topic[1:]) if is_topic else None
    return None
