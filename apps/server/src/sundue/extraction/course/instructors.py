"""Finds the instructor: by a label, by a title such as "Dr.", or by a matching email address."""

import re
from collections.abc import Iterator, Sequence
from itertools import chain, pairwise

from sundue.extraction.casing import normalize_capitals
from sundue.extraction.labels import compile_label_pattern, find_labelled_values
from sundue.extraction.layout.document import Line

LABEL_LINE_COUNT = 150
UNLABELLED_LINE_COUNT = 40
MAX_NAME_WORD_COUNT = 5
MIN_EMAIL_MATCH_LENGTH = 4

HONORIFIC = r"(?:drs?|prof|professor|mr|mrs|ms|mx|rev)\b\.?"
ROLE = r"instructor|professor|lecturer|teacher|faculty|co-?ordinator|conven[eo]r|director|leader"
NOT_A_NAME = (
    rf"{ROLE}|office|hours?|e-?mail|phone|contact|info\w*|name|details|course|class|lectures?"
    r"|section|schedule|room|building|department|university|college|school|syllabus|time"
    r"|teaching|assistants?|associate|tba|tbd|staff|location|website|sciences?|studies|pronouns"
    r"|the|of|and|is|are|by|to|in|for|on|with|this|your|you|be"
)

INSTRUCTOR_LABEL_PATTERN = compile_label_pattern(
    rf"(?:(?:course|unit|module|lead|primary|your|the|lecture|about) )*(?:{ROLE})"
    r"(?:(?:\Ws\)?)? (?:name|of record|(?:contact )?info(?:rmation)?|details))?|taught by"
)
NAME_LABEL_PATTERN = compile_label_pattern("name")
HONORIFIC_PATTERN = re.compile(rf"(?:{HONORIFIC} ?)+", re.IGNORECASE)
DEGREE_PATTERN = re.compile(r", (?:ph\.? ?d|ed\.?d|[mj]\.?d|m[bfp][ah])\b(?! \d)", re.IGNORECASE)
ROLE_PREFIX_PATTERN = re.compile(r"(?:instructor|lecturer) (.+)", re.IGNORECASE)
RANK_PATTERN = re.compile(r"^(?:(?:assoc\w*|assistant|asst|adjunct|visiting)\.? )+", re.IGNORECASE)
FIELD_SEPARATOR_PATTERN = re.compile(r"\t| [|\u00b7\u2022\u2013\u2014-] ")
CONTACT_FIELD_PATTERN = re.compile(r"e-?mail|office|phone|\S+@", re.IGNORECASE)
NICKNAME_PATTERN = re.compile(r" [(\"\u201c]\w+[)\"\u201d](?= \w)")
NAME_END_PATTERN = re.compile(
    r"[,;(\[<|/&\u00b7\u2022\u2013\u2014\d]| - |\S+@"
    r"|\s(?:and|ph\.? ?d|e-?mail|office|phone)\b|\S+:",
    re.IGNORECASE,
)
NAME_WORD_PATTERN = re.compile(r"[^\W\d_](?:[^\W\d_]|['\u2019.-])*")
NOT_A_NAME_PATTERN = re.compile(rf"\b(?:{NOT_A_NAME})s?\b", re.IGNORECASE)
INVERTED_NAME_PATTERN = re.compile(r"^([\w'-]+), ([\w'-]{3,}(?: \w\.)?)$")
EMAIL_USER_PATTERN = re.compile(r"([\w.+-]+)@\w")


def find_instructor(lines: Sequence[Line]) -> str | None:
    first_lines = lines[:UNLABELLED_LINE_COUNT]
    contact_lines = lines[:LABEL_LINE_COUNT]
    candidates = chain(
        _iterate_labelled_texts(first_lines, INSTRUCTOR_LABEL_PATTERN),
        _iterate_titled_texts(first_lines),
        _iterate_labelled_texts(contact_lines, INSTRUCTOR_LABEL_PATTERN),
        _iterate_labelled_texts(contact_lines, NAME_LABEL_PATTERN),
        _iterate_email_owners(first_lines),
        _iterate_titled_texts(contact_lines),
        _iterate_contact_headings(first_lines),
    )
    return next(filter(None, map(_parse_person_name, candidates)), None)


def _iterate_labelled_texts(lines: Sequence[Line], pattern: re.Pattern[str]) -> Iterator[str]:
    for value in find_labelled_values(lines, pattern):
        yield NAME_LABEL_PATTERN.sub("", value.text)


def _iterate_titled_texts(lines: Sequence[Line]) -> Iterator[str]:
    for text in (text for line in lines for text in FIELD_SEPARATOR_PATTERN.split(line.text)):
        if HONORIFIC_PATTERN.match(text) or DEGREE_PATTERN.search(text):
            yield text
        elif match := ROLE_PREFIX_PATTERN.match(text):
            yield match[1]


def _iterate_contact_headings(lines: Sequence[Line]) -> Iterator[str]:
    """Yield the text above an email address or an office, unless it is the document's title."""
    for line, next_line in pairwise(lines[1:]):
        if CONTACT_FIELD_PATTERN.match(next_line.text) and not any(map(str.isdigit, line.text)):
            yield line.spans[0].text


def _iterate_email_owners(lines: Sequence[Line]) -> Iterator[str]:
    email_users = " ".join(user for line in lines for user in EMAIL_USER_PATTERN.findall(line.text))
    for span in (span for line in lines for span in line.spans):
        name_words = (_parse_person_name(span.text) or "").lower().split()
        long_words = [word for word in name_words if len(word) >= MIN_EMAIL_MATCH_LENGTH]
        if any(word in email_users.lower() for word in long_words):
            yield span.text


def _parse_person_name(text: str) -> str | None:
    """Return the name that starts `text`, with its title but without degrees or pronouns."""
    text = INVERTED_NAME_PATTERN.sub(r"\2 \1", NICKNAME_PATTERN.sub("", text))
    titled_name = NAME_END_PATTERN.split(RANK_PATTERN.sub("", text), maxsplit=1)[0].strip(" .")
    honorific = HONORIFIC_PATTERN.match(titled_name)
    name = titled_name[honorific.end() :] if honorific else titled_name
    words = name.split()
    min_word_count = 1 if honorific else 2
    is_name = (
        min_word_count <= len(words) <= MAX_NAME_WORD_COUNT
        and all(map(NAME_WORD_PATTERN.fullmatch, words))
        and words[0].islower() == words[-1].islower()
        and not NOT_A_NAME_PATTERN.search(name)
    )
    return normalize_capitals(titled_name) if is_name else None
