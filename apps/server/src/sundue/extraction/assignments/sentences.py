"""Finds assignments in prose: "The second essay is due on October 9"."""

import re
from collections.abc import Iterator, Sequence

from sundue.extraction import vocabulary
from sundue.extraction.assignments.antecedents import find_antecedent
from sundue.extraction.assignments.candidate import Evidence, TitleMention
from sundue.extraction.assignments.clause_dates import DateGroup, DatePurpose, group_dates
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.noun_phrases import NounPhrase, find_noun_phrases
from sundue.extraction.schedule.masking import DATE_MARK, WEIGHT_MARK

MAX_EVENT_DISTANCE = 110
MAX_COORDINATED_WORD_COUNT = 7
PRESENTATION_TITLE = "Presentation"
GENERIC_NOUNS = ("assignment", "exam", "test", "paper", "essay")

DEADLINE_CUE_PATTERN = re.compile(
    rf"{vocabulary.DUE_CUE}|\b(?:by|no later than|on or before)\W*(?:on\W*)?$", re.IGNORECASE
)
DATE_INTRODUCTION_PATTERN = re.compile(
    r"(?:^|\b(?:on|by|due|is|are|be|for|before|until|than|held|given|place|class|lecture|week of|from"
    rf"|between|[ecmp][sd]?t|{vocabulary.EXAM_NOUN})|[^\w\s])\s*$",
    re.IGNORECASE,
)
EVENT_NOUN_PATTERN = re.compile(
    rf"\b(?:{vocabulary.EXAM_NOUN}|{vocabulary.QUIZ_NOUN}|final|presentations?)"
    rf"(?:{vocabulary.ITEM_NUMBER})?$",
    re.IGNORECASE,
)
NOT_AN_EVENT_PATTERN = re.compile(r" (?:review|period|week|schedule|polic|prep)", re.IGNORECASE)
EVENT_VERB_PATTERN = re.compile(
    r"\b(?:held|given|takes? place|scheduled|administered|occurs?|it (?:is|will be))\b|^\W*(?:date|when)?\W*$",
    re.IGNORECASE,
)
ELLIPSIS_PATTERN = re.compile(
    rf"\bthe (?P<ordinal>{vocabulary.ORDINAL_WORD})(?: one)?(?= (?:is|will|on|by|due|must)\b|\W*$)",
    re.IGNORECASE,
)
DEFINITE_CONTEXT_PATTERN = re.compile(r"(?:^|\b(?:the|this|these|your) )$", re.IGNORECASE)
CONDITION_PATTERN = re.compile(
    r"\b(?:if you|for example|e\.g\.|notify|let me know|inform|requests?|contact|I will (?:return|post|send|provide|assign))\b",
    re.IGNORECASE,
)
NAME = r"(?:[\w-]+ ){0,2}?[\w-]+"
UNKNOWN_NAME_PATTERN = re.compile(
    rf"\b(?:the|your|an?) (?P<subject>{NAME}) (?:is|are|will be) due\b"
    rf"|{vocabulary.SUBMIT_VERB} (?:the|your|an?) (?P<object>{NAME}) (?:on|by|to|via)\b",
    re.IGNORECASE,
)
PRONOUN_SUBJECT_PATTERN = re.compile(r"\b(?:due|deadline|it|this|these|they)\b", re.IGNORECASE)
DUE_DATE_FOR_PATTERN = re.compile(r"(?:due dates?|deadlines?) (?:for|of)\b|submit\b", re.IGNORECASE)
TRAILING_DETAILS_PATTERN = re.compile(
    rf"(?:[^\w{DATE_MARK}]|\b(?:at|by|from)\b(?= \W))*", re.IGNORECASE
)
# The lines of a crowded cell run together into what looks like prose.
EMBEDDED_ITEM_PATTERN = re.compile(
    rf"{vocabulary.NUMBERED_NOUN}(?= due\b)|(?<!for )(?<!on )\bquiz{vocabulary.ITEM_NUMBER}$",
    re.IGNORECASE,
)
PRESENT_VERB_PATTERN = re.compile(
    r"\b(?:you|students?|groups?|teams?) will present\b", re.IGNORECASE
)
SAME_DAY_PATTERN = re.compile(r"\b(?:today|tonight|this class)\b", re.IGNORECASE)


def find_sentence_items(clause: Clause) -> Iterator[TitleMention]:
    text = clause.text
    if not text.dates:
        yield from _find_dateless_item(clause)
        return
    groups = group_dates(text)
    start = 0
    for group in groups:
        if not text.weights and _is_about_policy(text.masked[: group.start]):
            return
        if group.purpose is DatePurpose.OTHER:
            continue
        end = _find_item_end(text.masked, group, groups)
        if title := _find_title(
            text.masked[start : group.start], text.masked[group.end : end], clause
        ):
            item_text = text.get_slice(start, end)
            for mention in group.mentions:
                yield TitleMention(title, Evidence.SENTENCE, item_text, clause.segment, mention)
        start = end


def _find_dateless_item(clause: Clause) -> Iterator[TitleMention]:
    """Read "We will have a quiz today" under a date, and "The final exam is TBA" anywhere."""
    text = clause.text
    if clause.segment.anchor and (item := EMBEDDED_ITEM_PATTERN.search(text.masked)):
        yield TitleMention(item[0], Evidence.SENTENCE, text.get_slice(item.start()), clause.segment)
        return
    names_day = text.weekdays or text.times or SAME_DAY_PATTERN.search(text.masked)
    if not (
        (clause.segment.anchor and names_day) or vocabulary.UNDECIDED_PATTERN.search(text.masked)
    ):
        return
    phrase = next(iter(_list_phrases(text.masked)), None)
    if phrase is None or vocabulary.is_plural(phrase.text) or _is_about_policy(text.masked):
        return
    if EVENT_NOUN_PATTERN.search(phrase.text) or DEADLINE_CUE_PATTERN.search(text.masked):
        yield TitleMention(phrase.text, Evidence.SENTENCE, text, clause.segment)


def _is_about_policy(text: str) -> bool:
    return bool(CONDITION_PATTERN.search(text) or vocabulary.ADMINISTRATION_PATTERN.search(text))


def _find_item_end(text: str, group: DateGroup, groups: Sequence[DateGroup]) -> int:
    """Return the end of the date's time and weight, or of the sentence after its last date."""
    if group is groups[-1]:
        return len(text)
    details = TRAILING_DETAILS_PATTERN.match(text, group.end)
    return details.end() if details else group.end


def _list_phrases(text: str) -> list[NounPhrase]:
    return [
        phrase
        for phrase in find_noun_phrases(text)
        if not phrase.is_negated and not NOT_AN_EVENT_PATTERN.match(text, phrase.end)
    ]


def _find_title(before: str, after: str, clause: Clause) -> str | None:
    """Return the title for a date, from the text `before` and `after` it."""
    if not DATE_INTRODUCTION_PATTERN.search(before):
        return None
    phrases = _list_phrases(before)
    if ellipsis := ELLIPSIS_PATTERN.search(before):
        return _complete_ellipsis(ellipsis["ordinal"], clause)
    if cue := DEADLINE_CUE_PATTERN.search(before):
        if not phrases and (unknown_name := UNKNOWN_NAME_PATTERN.search(before)):
            return unknown_name["subject"] or unknown_name["object"]
        return _resolve_reference(_choose_subject(phrases, cue), before, clause)
    is_coordinated = len(
        before.split()
    ) <= MAX_COORDINATED_WORD_COUNT and not clause.text.masked.startswith(before)
    if phrases and is_coordinated and DEADLINE_CUE_PATTERN.search(clause.text.masked):
        return phrases[0].text
    if phrases and WEIGHT_MARK in before[phrases[-1].end :]:
        return phrases[-1].text
    if PRESENT_VERB_PATTERN.search(before):
        return PRESENTATION_TITLE
    events = [phrase for phrase in phrases if EVENT_NOUN_PATTERN.search(phrase.text)]
    subjects = [phrase for phrase in events if not phrase.follows_preposition] or events
    if subjects and len(before) - events[-1].end <= MAX_EVENT_DISTANCE:
        return _resolve_reference(subjects[-1], before, clause)
    if not phrases and EVENT_VERB_PATTERN.search(before) and not _list_phrases(after):
        antecedent = find_antecedent(clause)
        return antecedent if antecedent and EVENT_NOUN_PATTERN.search(antecedent) else None
    return _find_title_after_date(after) if len(before.split()) <= 1 else None


def _choose_subject(phrases: list[NounPhrase], cue: re.Match[str]) -> NounPhrase | None:
    """Return the object of "submit", or else the nearest phrase that follows no preposition."""
    preceding = [phrase for phrase in phrases if phrase.end <= cue.start()]
    following = phrases[len(preceding) :]
    subjects = [phrase for phrase in preceding if not phrase.follows_preposition]
    if following and not subjects and not cue[0].lower().endswith(("ed", "due")):
        return following[0]
    if following and DUE_DATE_FOR_PATTERN.match(cue.string, cue.start()):
        return following[0]
    return subjects[-1] if subjects else next(iter(preceding), None)


def _resolve_reference(phrase: NounPhrase | None, text: str, clause: Clause) -> str | None:
    """Replace a pronoun, or a bare "the report", with the name that it refers to."""
    if phrase is None:
        return find_antecedent(clause) if PRONOUN_SUBJECT_PATTERN.search(text) else None
    if " " in phrase.text or not DEFINITE_CONTEXT_PATTERN.search(text, 0, phrase.start):
        return phrase.text
    antecedent = find_antecedent(clause) or ""
    noun = vocabulary.convert_to_singular(phrase.text).lower()
    is_same_work = noun in antecedent.lower() or noun in GENERIC_NOUNS
    return antecedent if antecedent and is_same_work else phrase.text


def _complete_ellipsis(ordinal: str, clause: Clause) -> str | None:
    """Read "the second" after "two short papers" as "second short paper"."""
    plurals = (p.text for p in _list_phrases(clause.text.masked) if vocabulary.is_plural(p.text))
    antecedent = next(plurals, None) or find_antecedent(clause)
    return f"{ordinal} {vocabulary.convert_to_singular(antecedent)}" if antecedent else None


def _find_title_after_date(text: str) -> str | None:
    """Read "On October 9, we will have the midterm"."""
    phrase = next(iter(_list_phrases(text)), None)
    if phrase is None or phrase.follows_preposition:
        return None
    is_deadline = EVENT_NOUN_PATTERN.search(phrase.text) or DEADLINE_CUE_PATTERN.search(text)
    return phrase.text if is_deadline else None
