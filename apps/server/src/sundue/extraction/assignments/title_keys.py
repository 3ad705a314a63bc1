"""Compares titles: "HW1", "Homework #1" and "the first homework" name one assignment."""

import re
from dataclasses import dataclass, field

from sundue.extraction.vocabulary import (
    NUMBER_WORD,
    ORDINAL_WORD,
    ROMAN_NUMERAL,
    convert_to_singular,
)

MIN_SHARED_WORD_SHARE = 0.6

STOP_WORDS = frozenset({"an", "and", "the", "of", "for", "in", "on", "to", "your", "class"})
# These words name one stage of a larger piece of work.
STAGE_WORDS = frozenset(
    {"topic", "proposal", "outline", "draft", "bibliography", "presentation", "revision", "peer"}
)
SYNONYM_SETS = ({"homework", "assignment", "problem", "set", "weekly", "a"}, {"paper", "essay"})
SPELLINGS = {
    "hw": "homework",
    "hwk": "homework",
    "hmwk": "homework",
    "ps": "problem set",
    "pset": "problem set",
    "examination": "exam",
    "hws": "homework",
    "assign": "assignment",
    "proj": "project",
    "prj": "project",
} | {
    word: str(number)
    for words in (NUMBER_WORD, ORDINAL_WORD, ROMAN_NUMERAL)
    for number, word in enumerate(words.split("|"), start=1)
}

TOKEN_PATTERN = re.compile(r"(?!(?<=\d)(?:st|nd|rd|th)\b)(?<![^\W\d])[^\W\d_]+|\d+(?:\.\d+)?")
NUMBER_RANGE_PATTERN = re.compile(r"(?<=s )#?(\d\d?) ?[-\u2013] ?(\d\d?)$")
MIDTERM_PATTERN = re.compile(r"mid[- ]term")


@dataclass(frozen=True)
class TitleKey:
    words: frozenset[str]
    numbers: frozenset[str]
    initials: str = field(compare=False)
    """The abbreviation of the title: "pa" for "Programming assignments"."""

    @property
    def is_unique(self) -> bool:
        """Whether a course normally has one assignment of this name."""
        return bool(self.numbers or self.words & {"final", "midterm"})

    def is_synonym(self, other: "TitleKey") -> bool:
        return any(
            self.words and other.words and self.words | other.words <= words
            for words in SYNONYM_SETS
        )

    def is_nested(self, other: "TitleKey") -> bool:
        return self.words <= other.words or other.words <= self.words

    def has_other_number(self, other: "TitleKey") -> bool:
        return bool(self.numbers and other.numbers) and not (
            self.numbers <= other.numbers or other.numbers <= self.numbers
        )

    def is_similar(self, other: "TitleKey") -> bool:
        shared_count = len(self.words & other.words)
        min_count = max(1, MIN_SHARED_WORD_SHARE * min(len(self.words), len(other.words)))
        return shared_count >= min_count and not self.has_other_number(other)


def build_title_key(title: str) -> TitleKey:
    tokens: set[str] = set()
    text = NUMBER_RANGE_PATTERN.sub(
        _expand_number_range, MIDTERM_PATTERN.sub("midterm", title.lower())
    )
    for token in TOKEN_PATTERN.findall(text):
        singular = convert_to_singular(token)
        tokens.update(SPELLINGS.get(singular, singular).split())
    numbers = {token for token in tokens if token[0].isdigit()}
    words = tokens - numbers - STOP_WORDS
    if words in ({"midterm"}, {"final"}) or text.endswith(("midterm", "midterms", " final")):
        words.add("exam")
    initials = "".join(word[0] for word in title.lower().split())
    return TitleKey(frozenset(words), frozenset(number.lstrip("0") for number in numbers), initials)


def _expand_number_range(match: re.Match[str]) -> str:
    return " ".join(map(str, range(int(match[1]), int(match[2]) + 1)))
