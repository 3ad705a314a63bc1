"""Turns a clause into candidates, as prose or as a list item."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import replace

from sundue.extraction import vocabulary
from sundue.extraction.assignments.candidate import Candidate, Evidence, TitleMention
from sundue.extraction.assignments.clause_dates import (
    DatePurpose,
    group_dates,
    select_due_mentions,
    select_due_time,
)
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.due_dates import resolve_due_date
from sundue.extraction.assignments.due_rules import DueRule, select_rules
from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.list_items import find_list_items
from sundue.extraction.assignments.sentences import find_sentence_items
from sundue.extraction.assignments.title_keys import build_title_key
from sundue.extraction.assignments.title_phrases import select_title_phrase
from sundue.extraction.schedule.segment import Role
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
    groups = group_dates(mention.segment.row_details)
    row_dates = [
        day for group in groups if group.purpose is not DatePurpose.OTHER for day in group.mentions
    ]
    own_dates = [row_date for row_date in row_dates if row_date in anchor.mentions]
    return [replace(mention, own_date=own_date) for own_date in own_dates] or [mention]


def _build_candidate(
    mention: TitleMention, rules: Sequence[DueRule], class_weekdays: Collection[int]
) -> Candidate:
    kind = classify_kind(mention.title)
    details = mention.details
    own_rules = select_rules(rules, build_title_key(mention.title), kind)
    has_own_weight = len(details.weights) == 1 and len(select_due_mentions(details)) <= 1
    return Candidate(
        mention=mention,
        title=mention.title,
        kind=kind,
        due_date=resolve_due_date(mention, own_rules, class_weekdays),
        due_time=select_due_time(details) or next(iter(mention.segment.label.times), None),
        is_in_class=bool(
            vocabulary.IN_CLASS_PATTERN.search(f"{details.masked} {mention.segment.label.masked}")
        ),
        weight_pct=details.weights[0] if has_own_weight else None,
    )


def _needs_date(candidate: Candidate) -> bool:
    """Return whether an undated mention is a real assignment whose date is still to come."""
    mention, key = candidate.mention, candidate.key
    is_exam = candidate.kind is AssignmentKind.EXAM
    if vocabulary.is_plural(candidate.title) or not (
        is_exam or vocabulary.NOUN_PATTERN.search(candidate.title)
    ):
        return False
    if mention.evidence is Evidence.SENTENCE:
        return bool(key.numbers or key.words & {"final", "midterm"})
    is_undecided = vocabulary.UNDECIDED_PATTERN.search(mention.details.masked)
    return bool(
        mention.segment.anchor
        or mention.own_date
        or is_undecided
        or (is_exam and (candidate.weight_pct or mention.segment.role is Role.TOPIC))
    )
