"""Turns a clause into candidates, as prose or as a list item."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import replace
from datetime import time

from sundue.extraction.assignments import clause_dates
from sundue.extraction.assignments.candidate import Candidate, Evidence, TitleMention
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.due_dates import resolve_due_date
from sundue.extraction.assignments.due_rules import DueRule
from sundue.extraction.assignments.due_times import (
    DueTime,
    prefer_clock_time,
    select_clock_time,
    select_due_time,
)
from sundue.extraction.assignments.list_items import find_list_items
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.sentences import find_sentence_items
from sundue.extraction.assignments.title_phrases import select_title_phrase
from sundue.extraction.schedule.segment import Role
from sundue.extraction.vocabulary import (
    NOUN_PATTERN,
    UNDECIDED_PATTERN,
    is_plural,
)
from sundue.kinds import AssignmentKind


def find_candidates(
    clause: Clause, rules: Sequence[DueRule], class_weekdays: Collection[int]
) -> Iterator[Candidate]:
    for mention in _find_mentions(clause):
        candidate = _build_candidate(mention, rules, class_weekdays)
        if candidate.due_date or _needs_date(candidate):
            yield candidate


def _find_mentions(clause: Clause) -> Iterator[TitleMention]:
    if clause.is_prose or (clause.text.dates and not select_title_phrase(clause.text)):
        yield from find_sentence_items(clause)
    else:
        for mention in find_list_items(clause):
            yield from _apply_row_dates(mention)


def _apply_row_dates(mention: TitleMention) -> list[TitleMention]:
    """Return a mention for each date in the row's due date cell."""
    anchor = mention.segment.anchor
    if mention.own_date or anchor is None:
        return [mention]
    groups = clause_dates.group_dates(mention.segment.row_details)
    due_groups = [group for group in groups if group.purpose is clause_dates.DatePurpose.DUE]
    own_dates = [
        row_date
        for group in due_groups or groups
        if group.purpose is not clause_dates.DatePurpose.OTHER
        for row_date in group.mentions
        if row_date in anchor.mentions
    ]
    return [replace(mention, own_date=own_date) for own_date in own_dates] or [mention]


def _build_candidate(
    mention: TitleMention, rules: Sequence[DueRule], class_weekdays: Collection[int]
) -> Candidate:
    details = mention.details
    is_one_item = len(clause_dates.select_due_mentions(details)) <= 1
    return Candidate(
        mention=mention,
        title=mention.title,
        due_date=resolve_due_date(mention, rules, class_weekdays),
        due_time=_find_own_time(mention),
        weight_pct=details.weights[0] if is_one_item and len(details.weights) == 1 else None,
    )


def _find_own_time(mention: TitleMention) -> DueTime | None:
    """Look in the clause, then in a paragraph about this item alone, then in the header."""
    paragraph = mention.segment.text
    is_only_item = len(paragraph.dates) <= 1 and len(find_noun_phrases(paragraph.masked)) == 1
    return prefer_clock_time(
        select_due_time(mention.details),
        select_clock_time(paragraph) if is_only_item else None,
        select_due_time(mention.segment.label),
    )


def _needs_date(candidate: Candidate) -> bool:
    """Return whether an undated mention is a real assignment whose date is still to come."""
    mention = candidate.mention
    is_exam = candidate.kind is AssignmentKind.EXAM
    if is_plural(candidate.title) or not (is_exam or NOUN_PATTERN.search(candidate.title)):
        return False
    if mention.evidence is Evidence.SENTENCE:
        return candidate.key.is_unique
    has_clock_time = isinstance(candidate.due_time, time)
    has_details = candidate.weight_pct or (has_clock_time and candidate.key.is_unique)
    if is_exam and (has_details or mention.segment.role is Role.TOPIC):
        return True
    is_undecided = UNDECIDED_PATTERN.search(mention.details.masked)
    return bool(mention.segment.anchor or mention.own_date or is_undecided)
