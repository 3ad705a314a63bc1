"""Finds assignments in prose: "The second essay is due on October 9"."""

import re
from collections.abc import Iterator

from sundue.extraction.assignments.candidate import Evidence, TitleMention
from sundue.extraction.assignments.clause_dates import LAST_CUE_PATTERN, LIST_GAP_PATTERN
from sundue.extraction.assignments.noun_phrases import NounPhrase, find_noun_phrases
from sundue.extraction.assignments.titles import select_title_phrase
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.vocabulary import (
    ADMINISTRATION_PATTERN,
    DUE_CUE,
    EXAM_NOUN,
    NOUN_PATTERN,
    QUIZ_NOUN,
)

MAX_HEADING_WORD_COUNT = 6
MAX_EVENT_DISTANCE = 90

DEADLINE_CUE_PATTERN = re.compile(rf"{DUE_CUE}|\b(?:by|no later than)\W*(?:on\W*)?$", re.IGNORECASE)
DATE_INTRODUCTION_PATTERN = re.compile(
    r"(?:\b(?:on|by|due|is|are|be|for|before|until|than|held|given|place|class|week of)|[^\w\s])\s*$",
    re.IGNORECASE,
)
EVENT_NOUN_PATTERN = re.compile(
    rf"\b(?:{EXAM_NOUN}|{QUIZ_NOUN}|final|presentations?)(?: #?\w{{1,5}})?$", re.IGNORECASE
)
OBJECT_CONTEXT_PATTERN = re.compile(
    r"\b(?:of|for|with|on|in|about|to|via|through|from|before|after) (?:(?:the|your|an?|this|each|their) )?$",
    re.IGNORECASE,
)
REFERENCE_CONTEXT_PATTERN = re.compile(r"(?:^|\b(?:the|this|these|your) )$", re.IGNORECASE)
NEGATED_CONTEXT_PATTERN = re.compile(r"\b(?:no|not (?:be|have) an?) $", re.IGNORECASE)
CONDITION_PATTERN = re.compile(
    r"\b(?:if you|for example|e\.g\.|notify|let me know|inform|request|contact)\b", re.IGNORECASE
)


def find_sentence_items(sentence: MaskedText, segment: Segment) -> Iterator[TitleMention]:
    if CONDITION_PATTERN.search(sentence.masked) or ADMINISTRATION_PATTERN.search(sentence.masked):
        return
    date_marks = [mark for mark in sentence.marks if isinstance(mark.value, DateMention)]
    title, start = None, 0
    for index, (mark, mention) in enumerate(zip(date_marks, sentence.dates, strict=True)):
        before = sentence.masked[start : mark.start]
        if not (index and LIST_GAP_PATTERN.fullmatch(before)):
            after = sentence.masked[mark.end :] if len(date_marks) == 1 else ""
            title = _find_title(before, after, segment, is_first=index == 0)
        if title:
            clause = sentence if index == 0 else sentence.get_slice(mark.start)
            yield TitleMention(
                title, Evidence.SENTENCE, _cut_at_next_item(clause), segment, mention
            )
        start = mark.end


def find_heading_title(segment: Segment) -> str | None:
    """Return the heading above `segment` if it names one piece of coursework."""
    for heading in (segment.run_in_heading, segment.heading):
        title = select_title_phrase(heading)
        is_coursework = NOUN_PATTERN.search(title) or heading.weights
        if title and is_coursework and len(title.split()) <= MAX_HEADING_WORD_COUNT:
            return title
    return None


def _cut_at_next_item(clause: MaskedText) -> MaskedText:
    if len(clause.dates) == 1:
        return clause
    date_end = next(mark.end for mark in clause.marks if isinstance(mark.value, DateMention))
    next_noun = NOUN_PATTERN.search(clause.masked, date_end)
    return clause.get_slice(0, next_noun.start()) if next_noun else clause


def _find_title(before: str, after: str, segment: Segment, *, is_first: bool) -> str | None:
    """Return the title for a date, from the text `before` and `after` it."""
    last_cue = LAST_CUE_PATTERN.match(before)
    if (
        last_cue
        and last_cue.lastgroup != "due"
        and len(before) - last_cue.start(last_cue.lastgroup or 0) < 30
    ):
        return None
    if before.strip() and not DATE_INTRODUCTION_PATTERN.search(before):
        return None
    phrases = [
        phrase
        for phrase in find_noun_phrases(before)
        if not NEGATED_CONTEXT_PATTERN.search(before, 0, phrase.start)
    ]
    if cues := list(DEADLINE_CUE_PATTERN.finditer(before)):
        subject = _choose_subject(phrases, before, cues[0])
        is_reference = (
            subject
            and " " not in subject.text
            and REFERENCE_CONTEXT_PATTERN.search(before, 0, subject.start)
        )
        if (subject is None and is_first) or is_reference:
            return find_heading_title(segment) or (subject.text if subject else None)
        return subject.text if subject else None
    events = [phrase for phrase in phrases if EVENT_NOUN_PATTERN.search(phrase.text)]
    if events and len(before) - events[-1].end <= MAX_EVENT_DISTANCE:
        return events[-1].text
    return None if phrases or len(before.split()) > 3 else _find_title_after_date(after)


def _choose_subject(phrases: list[NounPhrase], text: str, cue: re.Match[str]) -> NounPhrase | None:
    """Return the object of "submit", or else the nearest phrase that follows no preposition."""
    following = [phrase for phrase in phrases if phrase.start >= cue.end()]
    subjects = [p for p in phrases if not OBJECT_CONTEXT_PATTERN.search(text, 0, p.start)]
    if following and following[0] in subjects:
        return following[0]
    preceding = [phrase for phrase in subjects if phrase.end <= cue.start()]
    return preceding[-1] if preceding else next((p for p in phrases if p not in following), None)


def _find_title_after_date(text: str) -> str | None:
    """Read "On October 9, we will have the midterm"."""
    phrase = next(find_noun_phrases(text), None)
    if phrase is None or NEGATED_CONTEXT_PATTERN.search(text, 0, phrase.start):
        return None
    is_deadline = EVENT_NOUN_PATTERN.search(phrase.text) or DEADLINE_CUE_PATTERN.search(text)
    return phrase.text if is_deadline else None
