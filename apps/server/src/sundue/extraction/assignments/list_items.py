"""Decides which titles in a terse clause of a table or a list are assignments."""

import re
from collections.abc import Iterator

from sundue.extraction.assignments.candidate import Evidence, TitleMention
from sundue.extraction.assignments.clause_dates import select_due_mentions
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.titles import ENCLOSED_PATTERN, select_title_phrase, split_titles
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.vocabulary import (
    ADMINISTRATION_PATTERN,
    DUE_CUE_PATTERN,
    ITEM_NUMBER,
    NOUN,
    NOUN_PATTERN,
    NUMBERED_NOUN_PATTERN,
    ORDINAL_WORDS,
    RELEASE_CUE_PATTERN,
)

TEST_MODIFIER = (
    rf"unit|term|class|chapter|lab|module|final|online|written|oral|{'|'.join(ORDINAL_WORDS)}"
)
EVENT_PATTERN = re.compile(
    r"(?:\b(?:exam|(?<!self-)examination|(?:mid|end)[- ]?(?:term|sem)|prelim|quiz|[it]rat"
    rf"|(?:{TEST_MODIFIER}|\d|midterm) (?:test|practical)|(?:midterm|final) assessment"
    r"|(?:final|group|team|project|student|oral|poster|class|lab) presentation|presentations)"
    rf"(?:{ITEM_NUMBER})?|\btest{ITEM_NUMBER}|^test)$",
    re.IGNORECASE,
)
FINAL_EXAM_PATTERN = re.compile(
    r"(?:(?:cumulative|comprehensive|take[- ]home|in[- ]class|written|lab|lecture) )?final",
    re.IGNORECASE,
)
PRESENTATION_OF_PATTERN = re.compile(rf"presentations? of .*(?:{NOUN}|\d$)", re.IGNORECASE)
NEGATION_PATTERN = re.compile(
    r"(?:^|\b(?=no ))(?:no|none|nothing|not|n/?a)\b(?!\. ?\d)", re.IGNORECASE
)
NOTHING_DUE_PATTERN = re.compile(r"\b(?:nothing|none|not)(?: is)? due\b", re.IGNORECASE)
# Class time spent on an assignment is not its deadline.
ACTIVITY_PATTERN = re.compile(
    r"\b(?:(?<!peer )(?<!literature )(?<!book )(?<!article )reviews?|revision for|prep(?:are|aration|aring)?"
    r"|(?<!case )study|practice|work(?:ing)? (?:on|days?|time|sessions?)|(?<!your )work$|work ?days?"
    r"|workshops?|discuss(?:ing|ion of)?|intro(?:duce|duction)? (?:to|of)|introduce|overview|begin|start"
    r"|continue|brainstorm\w*|go(?:ing)? over|return|feedback on|debrief|recap|q ?& ?a|help|tips"
    r"|how to|instructions|guidelines|break|recess|holiday|(?<=[ms] )(?:week|period)|sample|preview"
    r"|consultations?|conferences?|meetings?|assign(?= [a-z]))\b",
    re.IGNORECASE,
)
READING_PATTERN = re.compile(
    r"(?:p?re-?)?read(?:ings?)?\b(?! (?:quiz|respon|reflec|question|journal|summar|check|memo|note))"
    r"|(?:watch|listen|view|skim|bring|be|come|see|finish reading)\b|[\"\u201c\u2018]",
    re.IGNORECASE,
)
CITATION_PATTERN = re.compile(
    r"\b(?:ch(?:ap(?:ter)?)?s?|pp?|pages?|sections?)\b\.? ?\d|\b(?:19|20)\d\d\b|et al|\d-\d|§",
    re.IGNORECASE,
)
CLASS_ACTIVITY_NOUN_PATTERN = re.compile(
    r"(?:lab|discussion|activity|case|case study|exercise|practical|practicum|talk|demo|worksheet)s?(?![a-z])(?! ?#?\w+ (?:report|write))",
    re.IGNORECASE,
)
COLUMN_NOUN_PATTERN = re.compile(
    r"\b(?:homework|hw|quiz|exam|test|problem set|pset|project|essay|paper|lab(?: report)?)",
    re.IGNORECASE,
)
BARE_NUMBER_PATTERN = re.compile(r"#? ?\d\d?[a-d]?")
CHECK_MARK_PATTERN = re.compile(r"[*\u2217\u2713\u2714x]|yes", re.IGNORECASE)
PREPOSITION_ENDING_PATTERN = re.compile(
    r"\b(?:for|of|on|to|about|after|before|from) (?:the )?$", re.IGNORECASE
)
WORD_PATTERN = re.compile(r"[^\W\d]{3}|[^\W\d]\d")


def find_list_items(clause: MaskedText, segment: Segment) -> Iterator[TitleMention]:
    for title in _list_titles(clause, segment):
        event_title = _find_event_title(title)
        if evidence := _weigh_evidence(title, clause, segment, is_event=bool(event_title)):
            for own_date in select_due_mentions(clause) or [None]:
                yield TitleMention(event_title or title, evidence, clause, segment, own_date)


def _list_titles(clause: MaskedText, segment: Segment) -> list[str]:
    """Return the titles, completed by a column header such as "HW" where they lack a noun."""
    phrase = select_title_phrase(clause)
    if NOTHING_DUE_PATTERN.search(clause.masked):
        return []
    if NOUN_PATTERN.search(phrase):
        return split_titles(phrase)
    if enclosed := list(filter(EVENT_PATTERN.match, ENCLOSED_PATTERN.findall(clause.masked))):
        return enclosed
    label = segment.label.original
    column_nouns = COLUMN_NOUN_PATTERN.findall(label)
    if BARE_NUMBER_PATTERN.fullmatch(phrase) and segment.role in (Role.DUE, Role.COURSEWORK):
        nouns = column_nouns or NOUN_PATTERN.findall(label)
        return [f"{nouns[0].removesuffix('s')} {phrase}"] if nouns else []
    if len(column_nouns) == 1 and CHECK_MARK_PATTERN.fullmatch(clause.masked):
        return column_nouns
    if (
        len(column_nouns) == 1
        and phrase
        and segment.role is Role.DUE
        and not NEGATION_PATTERN.match(phrase)
        and not READING_PATTERN.match(phrase)
        and not FINAL_EXAM_PATTERN.fullmatch(phrase)
    ):
        return [f"{column_nouns[0]}: {phrase}"]
    return split_titles(phrase)


def _find_event_title(title: str) -> str | None:
    """Return the name of the exam, quiz or presentation that `title` announces."""
    if FINAL_EXAM_PATTERN.fullmatch(title):
        return title
    phrase = next(find_noun_phrases(title), None)
    if phrase is None or PREPOSITION_ENDING_PATTERN.search(title, 0, phrase.start):
        return None
    if PRESENTATION_OF_PATTERN.search(title):
        return title
    return phrase.text if EVENT_PATTERN.search(phrase.text) else None


def _weigh_evidence(
    title: str, clause: MaskedText, segment: Segment, *, is_event: bool
) -> Evidence | None:
    has_noun = NOUN_PATTERN.search(title)
    is_reading = READING_PATTERN.match(title) or (
        not has_noun and CITATION_PATTERN.search(clause.masked)
    )
    if is_reading or NEGATION_PATTERN.search(title) or ADMINISTRATION_PATTERN.search(title):
        return None
    if not WORD_PATTERN.search(title) and not has_noun:
        return None
    if DUE_CUE_PATTERN.search(clause.masked) or DUE_CUE_PATTERN.search(segment.row_details.masked):
        return Evidence.DUE_WORD
    if segment.role is Role.DUE and segment.row_details.dates:
        return Evidence.DUE_COLUMN
    if ACTIVITY_PATTERN.search(title) or (
        RELEASE_CUE_PATTERN.search(clause.masked) and not select_due_mentions(clause)
    ):
        return None
    if segment.role is Role.DUE:
        return Evidence.DUE_COLUMN
    if is_event:
        return Evidence.EVENT
    return _weigh_name(title, clause, segment) if has_noun else None


def _weigh_name(title: str, clause: MaskedText, segment: Segment) -> Evidence | None:
    """Weigh the name of coursework that stands beside a date without a due cue."""
    if segment.role is Role.RELEASED:
        return None
    if clause.weights and (clause.dates or segment.anchor):
        return Evidence.DUE_COLUMN
    numbered = NUMBERED_NOUN_PATTERN.search(title)
    if (
        numbered
        and CLASS_ACTIVITY_NOUN_PATTERN.match(title, numbered.start())
        and (segment.role is not Role.COURSEWORK or title.lower().startswith("lab"))
    ):
        return None
    if segment.role is Role.COURSEWORK:
        return Evidence.COURSEWORK_COLUMN
    return Evidence.NAME_ONLY if numbered and len(title[: numbered.start()].split()) <= 2 else None
