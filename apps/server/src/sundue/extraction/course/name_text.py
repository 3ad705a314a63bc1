"""Reduces a title line to the course name, without its code, term, section or institution."""

import re

from sundue.extraction.casing import normalize_capitals
from sundue.extraction.clock_times import CLOCK_TIME_PATTERN
from sundue.extraction.course.codes import find_code_spans
from sundue.extraction.dates.patterns import MONTH

MAX_NAME_WORD_COUNT = 14
SEPARATOR = "|"
EDGE_PUNCTUATION = ' ,.:;/&*_-\u2013\u2014"\u201c\u201d'

SEASON = r"(?:fall|spring|summer|winter|autumn)"
PERIOD = r"(?:semester|trimester|quarter|term|session)"
YEAR = r"(?:(?:19|20)\d\d(?:\s?[-/\u2013]\s?\d{2,4})?|['\u2019]\d\d)"
TERM = (
    rf"{SEASON}(?: {PERIOD})?(?: (?:i+|\d|[ab]))?(?: of)?,? ?{YEAR}|{YEAR},? {SEASON}(?: {PERIOD})?"
    rf"|{SEASON} {PERIOD}|{PERIOD} (?:\d|i+)\b(?:,? {YEAR})?|{MONTH}(?: \d\d?)?,? {YEAR}"
    rf"|(?:academic year )?(?=20){YEAR}"
)
DOCUMENT_TYPE = (
    r"(?:(?:course|class|tentative|draft|preliminary) )*syllabus(?: (?:for|(?:and|&) \w+))?"
    r"|(?:course|unit|module|subject) (?:outline|guide|handbook|information)(?: for)?|welcome to"
)
SECTION = (
    r"(?:sections?|sec\.?|crn):? ?#?(?:\w*\d\w*|[a-z])\b|\d(?:\.\d)? (?:credit|unit)s?(?: hours)?"
)
INSTITUTION = (
    r"university|college$|college (?:of|at)|(?:department|dept|school|faculty|division)\.? of"
    r"|(?:department|school|campus)$|institute|polytechnic"
)
FIELD_LABEL = (
    r"instructors?|professors?|prof|dr|lecturer|teaching assistants?|tas?|e-?mail|phone|office"
    r"|room|location|credits?|prerequisites?|(?:last )?(?:updated|revised)|version|page|course"
    r"|(?:class(?:es)?|lectures?|time|term|semester|dates?|note|website)(?=:|$)"
    r"|(?:catalog|subject|unit|module) (?:number|code)"
    r"|(?:description|overview|objectives|schedule|contents|introduction)$|textbooks?"
    r"|(?:general|basic|contact|class) info\w*|learning (?:objectives|outcomes|goals)"
)

NOISE_PATTERN = re.compile(rf"\b(?:{TERM}|{DOCUMENT_TYPE}|{SECTION})\b", re.IGNORECASE)
SECTION_SUFFIX_PATTERN = re.compile(r"^(?:[-.\u2013]\w{0,2}\d+\w?| 0\d+\w?)+\b")
DELIMITER_PATTERN = re.compile(
    rf"\([^()]*\)|\[[^\]]*\]|[|\u00b7\u2022]| [-\u2013\u2014] |,(?=[^,]*(?i:{INSTITUTION}))"
)
NOT_A_NAME_PATTERN = re.compile(
    rf"\b(?:{INSTITUTION})\b|^\W*(?:\w{{1,2}}\. |\d+ )?(?:{FIELD_LABEL})\b|@|www\.|://|^[\W\d]*$"
    r"|\b(?:this|will|you|your|we|please)\b|^.{1,3}$|\b\d{3}$|\b[a-z]+\d\d|!|\w{4}\. \w",
    re.IGNORECASE,
)


def clean_course_name(text: str) -> str | None:
    """Return the first part of `text` that can be a course name."""
    if CLOCK_TIME_PATTERN.search(text):
        return None
    for start, end in reversed(find_code_spans(text)):
        text = text[:start] + SEPARATOR + SECTION_SUFFIX_PATTERN.sub("", text[end:])
    for part in DELIMITER_PATTERN.split(NOISE_PATTERN.sub(SEPARATOR, text)):
        name = part.strip(EDGE_PUNCTUATION)
        if len(name.split()) <= MAX_NAME_WORD_COUNT and not NOT_A_NAME_PATTERN.search(name):
            return normalize_capitals(name)
    return None
