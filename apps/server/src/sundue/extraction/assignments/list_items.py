"""Decides which titles in a terse clause of a table or a list are assignments."""

import re
from collections.abc import Iterator

from sundue.extraction import vocabulary
from sundue.extraction.assignments.candidate import Evidence, TitleMention
from sundue.extraction.assignments.clause_dates import select_due_mentions
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.column_titles import build_column_title, qualify_stage
from sundue.extraction.assignments.events import find_event_title
from sundue.extraction.assignments.non_deadlines import (
    is_activity,
    is_citation,
    is_never_coursework,
)
from sundue.extraction.assignments.title_phrases import select_title_phrase
from sundue.extraction.assignments.titles import split_titles
from sundue.extraction.schedule.roles import is_mixed_label
from sundue.extraction.schedule.segment import Role

WORD_PATTERN = re.compile(r"[^\W\d]{3}|[^\W\d]{2}[ -]?#?\d|[^\W\d]\d|\w\w-\w\w")
CLASS_ACTIVITY_PATTERN = re.compile(vocabulary.CLASS_ACTIVITY_NOUN, re.IGNORECASE)
LEADING_NUMBERED_NOUN_PATTERN = re.compile(
    rf"(?:\S+ ){{0,2}}?({vocabulary.NUMBERED_NOUN})", re.IGNORECASE
)
NOUN_PHRASE_PATTERN = re.compile(rf"(?:\S+ ){{0,4}}{vocabulary.NOUN}(?: \S+){{0,2}}", re.IGNORECASE)
MAJOR_WORK_PATTERN = re.compile(
    rf"(?:{vocabulary.ORDINAL_WORD}|final|midterm|in[- ]class) (?:\w+ )?"
    r"(?:paper|essay|assignment|report|draft|portfolio)",
    re.IGNORECASE,
)


def find_list_items(clause: Clause) -> Iterator[TitleMention]:
    own_dates = select_due_mentions(clause.text)
    titles = _list_titles(clause)
    for title in titles:
        if is_never_coursework(title, clause.text.masked) or not WORD_PATTERN.search(title):
            continue
        event_title = find_event_title(title, date_count=len(own_dates))
        is_released = not own_dates and _is_released(event_title, clause.text.masked)
        evidence = _find_stated_evidence(title, clause)
        if evidence is None and not is_released and not is_activity(title):
            evidence = _infer_evidence(title, clause, is_event=bool(event_title))
        if evidence:
            for own_date in own_dates or [None]:
                yield TitleMention(
                    event_title or title, evidence, clause.text, clause.segment, own_date
                )


def _list_titles(clause: Clause) -> list[str]:
    phrase = select_title_phrase(clause.text)
    if vocabulary.NOUN_PATTERN.search(phrase):
        titles = split_titles(phrase)
        is_one_graded_item = len(titles) > 1 and clause.segment.row_details.weights
        return (
            [phrase] if is_one_graded_item else [qualify_stage(title, clause) for title in titles]
        )
    column_title = build_column_title(phrase, clause)
    return [column_title] if column_title else split_titles(phrase)


def _is_released(event_title: str | None, text: str) -> bool:
    """A release cue applies to an event only if it is adjacent: not in "Quiz 1, HW 2 out"."""
    if event_title:
        before, _, after = text.partition(event_title)
        text = " ".join(before.split()[-1:] + after.split()[:2])
    return vocabulary.RELEASE_CUE_PATTERN.search(text) is not None


def _find_stated_evidence(title: str, clause: Clause) -> Evidence | None:
    text, row_details = clause.text.masked, clause.segment.row_details
    if is_citation(title, text) and clause.segment.role is Role.DUE:
        return None
    if vocabulary.DUE_CUE_PATTERN.search(f"{row_details.masked} {text}"):
        return Evidence.DUE_WORD
    is_graded_row = row_details.dates and row_details.weights and not clause.earlier_text
    return Evidence.DUE_COLUMN if is_graded_row else None


def _infer_evidence(title: str, clause: Clause, *, is_event: bool) -> Evidence | None:
    role = clause.segment.role
    has_noun = vocabulary.NOUN_PATTERN.search(title)
    is_description = clause.earlier_text.rstrip().endswith(".") and not has_noun
    if is_citation(title, clause.text.masked):
        return Evidence.UNKNOWN_NAME if role in (Role.DUE, Role.COURSEWORK) else None
    if role is Role.DUE and not is_description:
        return Evidence.DUE_COLUMN
    if is_event:
        return Evidence.EVENT
    if role is Role.RELEASED:
        return None
    is_category = clause.segment.row_details.weights
    if (
        clause.text.weights
        and not is_category
        and (clause.text.dates or (has_noun and clause.segment.anchor))
    ):
        return Evidence.DUE_COLUMN
    if role is Role.COURSEWORK and not is_mixed_label(clause.segment.label.masked):
        return Evidence.COURSEWORK_COLUMN if has_noun else Evidence.UNKNOWN_NAME
    if role is Role.COURSEWORK and has_noun and not CLASS_ACTIVITY_PATTERN.match(title):
        return Evidence.COURSEWORK_COLUMN
    return _infer_evidence_from_name(title, clause)


def _infer_evidence_from_name(title: str, clause: Clause) -> Evidence | None:
    """Weigh a name that stands beside a date with no due cue and no telling column."""
    if numbered := LEADING_NUMBERED_NOUN_PATTERN.match(title):
        is_class_activity = CLASS_ACTIVITY_PATTERN.match(title, numbered.start(1))
        return None if is_class_activity else Evidence.NAME_ONLY
    if MAJOR_WORK_PATTERN.fullmatch(title):
        return Evidence.NAME_ONLY
    is_dated_name = (
        clause.text.dates and not clause.segment.anchor and NOUN_PHRASE_PATTERN.fullmatch(title)
    )
    return Evidence.NAME_ONLY if is_dated_name and not CLASS_ACTIVITY_PATTERN.match(title) else None
