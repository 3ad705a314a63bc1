"""Decides which coursework a date in a sentence belongs to."""

import re

from sundue.extraction import vocabulary
from sundue.extraction.assignments.antecedents import find_antecedent
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.noun_phrases import NounPhrase, find_noun_phrases
from sundue.extraction.schedule.masking import WEIGHT_MARK

MAX_EVENT_DISTANCE = 110
MAX_COORDINATED_WORD_COUNT = 7

GENERIC_NOUNS = ("assignment", "exam", "test", "paper", "essay")

DATE_PREPOSITION = r"on|by|for|before|until|than|from|between|week of"
WORD_BEFORE_DATE = rf"due|is|are|be|held|given|place|class|lecture|{vocabulary.TIME_ZONE}"
EVENT_VERB = r"held|given|takes? place|scheduled|administered|occurs?|it (?:is|will be)"
SHORT_NAME = r"(?!(?:it|they|th[ie]se?|both|all|each|which|and) )(?:[\w'\u2019-]+ ){0,3}?[\w-]+"

DATE_INTRODUCTION_PATTERN = re.compile(
    rf"(?:^|\b(?:{DATE_PREPOSITION}|{WORD_BEFORE_DATE}|{vocabulary.EXAM_NOUN})|[^\w\s])\s*$",
    re.IGNORECASE,
)
DEADLINE_CUE_PATTERN = re.compile(
    rf"{vocabulary.DUE_CUE}|\b(?:by|no later than|on or before)\W*(?:on\W*)?$", re.IGNORECASE
)
OBJECT_CUE_PATTERN = re.compile(r"(?:due dates?|deadlines?) (?:for|of)\b|submit\b", re.IGNORECASE)
UNKNOWN_NAME_PATTERN = re.compile(
    rf"(?:\b(?:the|your|an?) |^ ?)(?P<subject>{SHORT_NAME}) (?:is|are|will be) due\b"
    rf"|{vocabulary.SUBMIT_VERB} (?:the|your|an?) (?P<object>{SHORT_NAME}) (?:on|by|to|via)\b",
    re.IGNORECASE,
)
EVENT_NOUN_PATTERN = re.compile(
    rf"\b(?:{vocabulary.EXAM_NOUN}|{vocabulary.QUIZ_NOUN}|final|presentations?)"
    rf"(?:{vocabulary.ITEM_NUMBER})?$",
    re.IGNORECASE,
)
EVENT_VERB_PATTERN = re.compile(rf"\b(?:{EVENT_VERB})\b|^\W*(?:date|when)?\W*$", re.IGNORECASE)
COMPOUND_END_PATTERN = re.compile(r" (?:review|period|week|schedule|polic|prep)", re.IGNORECASE)
ELLIPSIS_PATTERN = re.compile(
    rf"\bthe (?P<ordinal>{vocabulary.ORDINAL_WORD})(?: one)?(?= (?:is|will|on|by|due|must)\b|\W*$)",
    re.IGNORECASE,
)
IMPLIED_SUBJECT_PATTERN = re.compile(
    rf"{vocabulary.DUE_CUE}|\b(?:it|this|these|they)\b", re.IGNORECASE
)
DEFINITE_ARTICLE_PATTERN = re.compile(r"(?:^|\b(?:the|this|these|your) )$", re.IGNORECASE)


def find_date_title(before: str, after: str, clause: Clause) -> str | None:
    """Return the title for a date, from the masked text `before` and `after` it."""
    if not DATE_INTRODUCTION_PATTERN.search(before):
        return None
    if ellipsis := ELLIPSIS_PATTERN.search(before):
        return _complete_ellipsis(ellipsis["ordinal"], clause)
    if cue := DEADLINE_CUE_PATTERN.search(before):
        return _find_due_title(cue, clause)
    if title := _find_listed_title(before, clause) or _find_event_title(before, clause):
        return title
    if _list_phrases(after):
        return find_announced_title(after, is_after_date=True) if len(before.split()) <= 1 else None
    return _find_implied_event(before, clause)


def find_announced_title(text: str, *, is_after_date: bool = False) -> str | None:
    """Return the first coursework in `text` if it is an event or is due."""
    phrase = next(iter(_list_phrases(text)), None)
    if phrase is None or (is_after_date and phrase.follows_preposition):
        return None
    is_deadline = EVENT_NOUN_PATTERN.search(phrase.text) or DEADLINE_CUE_PATTERN.search(text)
    return phrase.text if is_deadline else None


def _list_phrases(text: str) -> list[NounPhrase]:
    return [
        phrase
        for phrase in find_noun_phrases(text)
        if not phrase.is_negated and not COMPOUND_END_PATTERN.match(text, phrase.end)
    ]


def _find_due_title(cue: re.Match[str], clause: Clause) -> str | None:
    text = cue.string
    if subject := _choose_subject(_list_phrases(text), cue):
        return _resolve_reference(subject, text, clause)
    if unknown_name := UNKNOWN_NAME_PATTERN.search(text):
        return unknown_name["subject"] or unknown_name["object"]
    return find_antecedent(clause) if IMPLIED_SUBJECT_PATTERN.search(text) else None


def _choose_subject(phrases: list[NounPhrase], cue: re.Match[str]) -> NounPhrase | None:
    """Return the object of "submit", or else the nearest phrase that follows no preposition."""
    preceding = [phrase for phrase in phrases if phrase.end <= cue.start()]
    following = phrases[len(preceding) :]
    subjects = [phrase for phrase in preceding if not phrase.follows_preposition]
    is_passive = cue[0].lower().endswith(("ed", "due"))
    takes_object = OBJECT_CUE_PATTERN.match(cue.string, cue.start()) or not (subjects or is_passive)
    if following and takes_object:
        return following[0]
    return subjects[-1] if subjects else next(iter(preceding), None)


def _find_listed_title(before: str, clause: Clause) -> str | None:
    """Read "a poster (20%, Nov 20)", and the later items of "hand in X on..., and Y on..."."""
    phrases = _list_phrases(before)
    if not phrases:
        return None
    if WEIGHT_MARK in before[phrases[-1].end :]:
        return phrases[-1].text
    is_later_item = not clause.text.masked.startswith(before)
    is_short = len(before.split()) <= MAX_COORDINATED_WORD_COUNT
    shares_cue = is_later_item and is_short and DEADLINE_CUE_PATTERN.search(clause.text.masked)
    return phrases[0].text if shares_cue else None


def _find_event_title(before: str, clause: Clause) -> str | None:
    events = [phrase for phrase in _list_phrases(before) if EVENT_NOUN_PATTERN.search(phrase.text)]
    if not events or len(before) - events[-1].end > MAX_EVENT_DISTANCE:
        return None
    subjects = [phrase for phrase in events if not phrase.follows_preposition] or events
    return _resolve_reference(subjects[-1], before, clause)


def _find_implied_event(before: str, clause: Clause) -> str | None:
    """Read "It will be held on..." or "Date: ..." under the heading of an exam."""
    if _list_phrases(before) or not EVENT_VERB_PATTERN.search(before):
        return None
    antecedent = find_antecedent(clause)
    return antecedent if antecedent and EVENT_NOUN_PATTERN.search(antecedent) else None


def _resolve_reference(phrase: NounPhrase, text: str, clause: Clause) -> str:
    """Replace a bare "the report" with the name that it refers to."""
    if " " in phrase.text or not DEFINITE_ARTICLE_PATTERN.search(text, 0, phrase.start):
        return phrase.text
    antecedent = find_antecedent(clause) or phrase.text
    noun = vocabulary.convert_to_singular(phrase.text).lower()
    return antecedent if noun in antecedent.lower() or noun in GENERIC_NOUNS else phrase.text


def _complete_ellipsis(ordinal: str, clause: Clause) -> str | None:
    """Read "the second" after "two short papers" as "second short paper"."""
    names = (phrase.text for phrase in _list_phrases(clause.text.masked))
    antecedent = next(filter(vocabulary.is_plural, names), None) or find_antecedent(clause)
    return f"{ordinal} {vocabulary.convert_to_singular(antecedent)}" if antecedent else None
