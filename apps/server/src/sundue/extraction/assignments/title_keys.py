"""Compares titles: "HW1", "Homework #1" and "the first homework" name one assignment."""

import re
from dataclasses import dataclass

from sundue.extraction.vocabulary import NUMBER_WORDS, ORDINAL_WORDS, ROMAN_NUMERALS

MIN_SHARED_WORD_SHARE = 0.6

STOP_WORDS = frozenset({"an", "and", "the", "of", "for", "in", "on", "to", "your", "class"})
SYNONYMS = {
    "hw": "homework",
    "hwk": "homework",
    "hmwk": "homework",
    "ps": "problem set",
    "pset": "problem set",
    "examination": "exam",
    "quizze": "quiz",
    "assign": "assignment",
    "proj": "project",
    "prj": "project",
    "entrie": "entry",
    "studie": "study",
    "summarie": "summary",
} | {
    word: str(number)
    for words in (NUMBER_WORDS, ORDINAL_WORDS, ROMAN_NUMERALS)
    for number, word in enumerate(words, start=1)
}

TOKEN_PATTERN = re.compile(r"(?!(?<=\d)(?:st|nd|rd|th)\b)(?<![^\W\d])[^\W\d_]+|\d+(?:\.\d+)?")
MIDTERM_PATTERN = re.compile(r"mid[- ]term")


@dataclass(frozen=True)
class TitleKey:
    words: frozenset[str]
    numbers: frozenset[str]

    def has_other_number(self, other: "TitleKey") -> bool:
        return bool(self.numbers and other.numbers) and not (
            self.numbers <= other.numbers or other.numbers <= self.numbers
        )

    def is_similar(self, other: "TitleKey") -> bool:
        shared_count = len(self.words & other.words)
        min_count = max(1, MIN_SHARED_WORD_SHARE * min(len(self.words), len(other.words)))
        return shared_count >= min_count and not self.has_other_number(other)


def build_title_key(title: str) -> TitleKey:
    tokens = set()
    for token in TOKEN_PATTERN.findall(MIDTERM_PATTERN.sub("midterm", title.lower())):
        singular = token if token in SYNONYMS or token in STOP_WORDS else token.removesuffix("s")
        tokens.update(SYNONYMS.get(singular, singular).split())
    numbers = {token for token in tokens if token[0].isdigit()}
    words = tokens - numbers - STOP_WORDS
    if words in ({"midterm"}, {"final"}):
        words.add("exam")
    return TitleKey(frozenset(words), frozenset(number.lstrip("0") for number in numbers))
