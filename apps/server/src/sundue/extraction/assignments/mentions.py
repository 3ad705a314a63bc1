"""Turns each sentence into candidates, as prose or as a list item."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from sundue.extraction.assignments.candidate import Candidate, TitleMention
from sundue.extraction.assignments.clause_dates import select_due_mentions
from sundue.extraction.assignments.clauses import is_prose, split_clauses
from sundue.extraction.assignments.due_dates import resolve_due_date
from sundue.extraction.assignments.due_rules import DueRule, select_rules
from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.list_items import find_list_items
from sundue.extraction.assignments.sentences import find_sentence_items
from sundue.extraction.assignments.titles import select_title_phrase
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.vocabulary import (
    IN_CLASS_PATTERN,
    NOUN_PATTERN,
    UNDECIDED_PATTERN,
    is_plural,
)
from sundue.kinds import AssignmentKind


def find_candidates(
    sentence: MaskedText, segment: Segment, rules: Sequence[DueRule]
) -> Iterator[Candidate]:
    for mention in _find_mentions(sentence, segment):
        candidate = _build_candidate(mention, rules)
        if candidate.due_date or _needs_date(candidate):
            yield candidate


def _find_mentions(sentence: MaskedText, segment: Segment) -> Iterator[TitleMention]:
    if is_prose(sentence) or (sentence.dates and not select_title_phrase(sentence)):
        yield from find_sentence_items(sentence, segment)
        return
    for clause in split_clauses(sentence):
        for mention in find_list_items(clause, segment):
            yield from _apply_row_dates(mention)


def _apply_row_dates(mention: TitleMention) -> list[TitleMention]:
    """Return a mention for each date in the row's due date cell."""
    anchor = mention.segment.anchor
    if mention.own_date or anchor is None:
        return [mention]
    row_dates = select_due_mentions(mention.segment.row_details)
    own_dates = [row_date for row_date in row_dates if row_date in anchor.mentions]
    return [replace(mention, own_date=own_date) for own_date in own_dates] or [mention]


def _build_candidate(mention: TitleMention, rules: Sequence[DueRule]) -> Candidate:
    kind = classify_kind(mention.title)
    details = mention.details
    has_own_weight = len(details.weights) == 1 and len(select_due_mentions(details)) <= 1
    return Candidate(
        mention=mention,
        title=mention.title,
        kind=kind,
        due_date=resolve_due_date(mention, select_rules(rules, mention.title, kind)),
        due_time=next(iter(details.times + mention.segment.label.times), None),
        is_in_class=bool(IN_CLASS_PATTERN.search(details.masked)),
        weight_pct=details.weights[0] if has_own_weight else None,
    )


def _needs_date(candidate: Candidate) -> bool:
    """Return whether an undated mention is a real assignment whose date is still to come."""
    mention = candidate.mention
    is_exam = candidate.kind is AssignmentKind.EXAM
    if is_plural(candidate.title) or not (is_exam or NOUN_PATTERN.search(candidate.title)):
        return False
    is_undecided = UNDECIDED_PATTERN.search(mention.details.masked)
    return bool(mention.segment.anchor or is_undecided or (is_exam and candidate.weight_pct))
