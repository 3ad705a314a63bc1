"""Finds the assignments in a terse clause of a table or a list."""

import re
from collections.abc import Iterator
from dataclasses import replace

from sundue.extraction.assignments.candidate import Evidence, TitleMention
from sundue.extraction.assignments.clause_dates import select_due_mentions
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.column_titles import build_column_title, qualify_stage
from sundue.extraction.assignments.events import find_event_title
from sundue.extraction.assignments.evidence import weigh_evidence
from sundue.extraction.assignments.non_deadlines import is_never_coursework
from sundue.extraction.assignments.noun_phrases import PREPOSITION
from sundue.extraction.assignments.title_phrases import select_title_phrase
from sundue.extraction.assignments.titles import split_titles
from sundue.extraction.dates.arithmetic import ONE_WEEK
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.segment import Role
from sundue.extraction.vocabulary import DUE_CUE, DUE_CUE_PATTERN, NOUN, NOUN_PATTERN

COURSEWORK_HINT_PATTERN = re.compile(rf"\b(?=\w)(?:{NOUN}|{DUE_CUE}|final)", re.IGNORECASE)
COMPOUND_END_PATTERN = re.compile(
    rf" (?!(?:{PREPOSITION}|and|online)\b|cover|ch(?:apter)?s?\b|unit|module|lecture|week)[a-z]",
    re.IGNORECASE,
)
NAME_PATTERN = re.compile(r"[^\W\d]{3}|[^\W\d]{2}[ -]?#?\d|[^\W\d]\d|\w\w-\w\w")


def find_list_items(clause: Clause) -> Iterator[TitleMention]:
    if not _may_name_coursework(clause):
        return
    own_dates = _select_own_dates(clause)
    for title in _list_titles(clause):
        if not NAME_PATTERN.search(title) or is_never_coursework(title, clause.text.masked):
            continue
        event_title = find_event_title(title, date_count=len(own_dates))
        if evidence := weigh_evidence(title, event_title, clause):
            mention = _build_mention(title, event_title, evidence, clause)
            yield from [replace(mention, own_date=own_date) for own_date in own_dates] or [mention]


def _build_mention(
    title: str, event_title: str | None, evidence: Evidence, clause: Clause
) -> TitleMention:
    """In "Exam 1 corrections due", the corrections are due and not the exam."""
    mention = TitleMention(title, evidence, clause.text, clause.segment)
    if event_title is None:
        return mention
    if not COMPOUND_END_PATTERN.match(title.partition(event_title)[2]):
        return replace(mention, title=event_title)
    if evidence is Evidence.DUE_WORD:
        return mention
    return replace(mention, title=event_title, is_excerpt=True)


def _may_name_coursework(clause: Clause) -> bool:
    """Most cells are topics and readings, which this test skips cheaply."""
    segment = clause.segment
    if (
        segment.role in (Role.DUE, Role.COURSEWORK)
        or segment.row_details.masked
        or clause.text.weights
    ):
        return True
    return COURSEWORK_HINT_PATTERN.search(clause.text.masked) is not None


def _select_own_dates(clause: Clause) -> list[DateMention]:
    """Without a due cue, a range before the entry's date is the material that an exam covers."""
    own_dates, anchor = select_due_mentions(clause.text), clause.segment.anchor
    if not anchor or not anchor.mentions or DUE_CUE_PATTERN.search(clause.text.masked):
        return own_dates
    is_coverage = (
        len(own_dates) == 1
        and own_dates[0].is_range
        and own_dates[0].first_date < anchor.first_date - ONE_WEEK
    )
    return [] if is_coverage else own_dates


def _list_titles(clause: Clause) -> list[str]:
    phrase = select_title_phrase(clause.text)
    if not NOUN_PATTERN.search(phrase) and (column_title := build_column_title(phrase, clause)):
        return [column_title]
    titles = split_titles(phrase)
    is_one_graded_item = len(titles) > 1 and clause.segment.row_details.weights
    return [phrase] if is_one_graded_item else [qualify_stage(title, clause) for title in titles]
