"""Finds the names of coursework within running text: "the second lab report", "Exam 2"."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from sundue.extraction.vocabulary import ITEM_NUMBER, NOUN

MAX_MODIFIER_COUNT = 4
MAX_MODIFIER_LENGTH = 25

FUNCTION_WORD = (
    r"an?|the|this|these|that|those|your|their|our|my|its|his|her|each|every|all|any|some|both|no"
    r"|of|for|on|in|by|at|to|with|from|as|about|before|after|during|into|via|than|and|or|but|if|when"
    r"|is|are|be|was|were|will|must|should|may|can|have|has|do|you|we|it|there|which|also|then|only"
    r"|one|two|three|four|five|six|seven|eight|nine|ten|submit|complete|write|take|give|upload"
    r"|prepare|provide|bring|present|deliver|includes?|hold|finish|send|share|due|please|students?"
)
NOUN_RUN_PATTERN = re.compile(
    rf"(?:{NOUN}|\bfinal(?= (?:is|will|on)\b))(?:{ITEM_NUMBER})?(?: (?:{NOUN}|set\b)(?:{ITEM_NUMBER})?)*",
    re.IGNORECASE,
)
MODIFIER_PATTERN = re.compile(
    rf"(?<![\w'\u2019-])(?!(?:{FUNCTION_WORD}) |\d+[ -])(?:(?:unit|module|chapter|part) \w\w? |[\w'\u2019-]+[ -])$",
    re.IGNORECASE,
)


class NounPhrase(NamedTuple):
    text: str
    start: int
    end: int


def find_noun_phrases(text: str) -> Iterator[NounPhrase]:
    phrases: list[NounPhrase] = []
    for nouns in NOUN_RUN_PATTERN.finditer(text):
        start = _find_phrase_start(text, nouns.start())
        if phrases and start < phrases[-1].end:
            start = phrases.pop().start
        phrases.append(NounPhrase(text[start : nouns.end()], start, nouns.end()))
    return iter(phrases)


def _find_phrase_start(text: str, start: int) -> int:
    for _ in range(MAX_MODIFIER_COUNT):
        modifier = MODIFIER_PATTERN.search(text, max(0, start - MAX_MODIFIER_LENGTH), start)
        if modifier is None:
            break
        start = modifier.start()
    return start
