"""Finds the names of coursework within running text: "the second lab report", "Exam 2"."""

import re
from typing import NamedTuple

from sundue.extraction.vocabulary import ITEM_NUMBER, NOUN, NUMBER_WORD

MAX_MODIFIER_COUNT = 4
MAX_CONTEXT_LENGTH = 25

DETERMINER = r"an?|the|this|these|that|those|your|their|our|my|its|his|her|each|every|all|any|some"
PREPOSITION = r"of|for|on|in|at|to|with|from|about|before|after|during|into|via|through|over"
CONJUNCTION = r"and|or|but|if|when|as|than|by|which|also|then|only|both|no|please"
VERB = (
    r"is|are|be|was|were|will|must|should|may|can|have|has|do|due|submit|complete|write|take|give"
    r"|upload|prepare|provide|bring|present|deliver|includes?|hold|finish|send|share"
)
NOT_A_MODIFIER = (
    rf"(?:{DETERMINER}|{PREPOSITION}|{CONJUNCTION}|{VERB}|{NUMBER_WORD}|you|we|it|there|students) "
    r"|\d+[ -]|(?:\w+-)*(?:page|word|minute)s? "
)

NOUN_RUN_PATTERN = re.compile(
    rf"(?:{NOUN}|\bfinal(?= (?:is|will|on)\b| ?[(,]))(?:{ITEM_NUMBER})?"
    rf"(?: (?:{NOUN}|set\b)(?:{ITEM_NUMBER})?)*",
    re.IGNORECASE,
)
MODIFIER_PATTERN = re.compile(
    rf"(?<![\w'\u2019-])(?!{NOT_A_MODIFIER})"
    r"(?:(?:unit|module|chapter|ch\.?|part) \w\w?\w? |in class |[\w'\u2019-]+[ -])$",
    re.IGNORECASE,
)
PREPOSITION_BEFORE_PATTERN = re.compile(
    rf"\b(?:{PREPOSITION}) (?:(?:{DETERMINER}) )?$", re.IGNORECASE
)
NEGATION_BEFORE_PATTERN = re.compile(r"\b(?:no|not (?:be|have) an?|lieu of an?) $", re.IGNORECASE)


class NounPhrase(NamedTuple):
    text: str
    start: int
    end: int
    follows_preposition: bool
    is_negated: bool


def find_noun_phrases(text: str) -> list[NounPhrase]:
    phrases: list[NounPhrase] = []
    for nouns in NOUN_RUN_PATTERN.finditer(text):
        start = _find_phrase_start(text, nouns.start())
        if phrases and start < phrases[-1].end:
            start = phrases.pop().start
        context = text[max(0, start - MAX_CONTEXT_LENGTH) : start]
        phrases.append(
            NounPhrase(
                text[start : nouns.end()],
                start,
                nouns.end(),
                follows_preposition=PREPOSITION_BEFORE_PATTERN.search(context) is not None,
                is_negated=NEGATION_BEFORE_PATTERN.search(context) is not None,
            )
        )
    return phrases


def _find_phrase_start(text: str, start: int) -> int:
    for _ in range(MAX_MODIFIER_COUNT):
        modifier = MODIFIER_PATTERN.search(text, max(0, start - MAX_CONTEXT_LENGTH), start)
        if modifier is None:
            break
        start = modifier.start()
    return start
