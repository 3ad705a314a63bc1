"""Merges the mentions of one assignment, and notes when they disagree about its date."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace

from sundue.extraction.assignments.candidate import Candidate, DueDate, Evidence
from sundue.extraction.assignments.title_keys import TitleKey
from sundue.extraction.schemas import ConflictingDate
from sundue.kinds import AssignmentKind

MAX_DAYS_WITHIN_EVENT = 7
SAT_KINDS = (AssignmentKind.EXAM, AssignmentKind.QUIZ)


def merge_candidates(candidates: Iterable[Candidate]) -> list[Candidate]:
    merged: list[Candidate] = []
    for candidate in sorted(candidates, key=_rank_candidate):
        index = next(
            (i for i, kept in enumerate(merged) if _is_same_deadline(kept, candidate)), None
        )
        if index is None:
            merged.append(candidate)
        else:
            merged[index] = _combine_candidates(merged[index], candidate)
    namesakes: dict[TitleKey, list[Candidate]] = defaultdict(list)
    for candidate in _drop_release_dates(merged):
        namesakes[candidate.key].append(candidate)
    return [candidate for group in namesakes.values() for candidate in _resolve_namesakes(group)]


def _rank_candidate(candidate: Candidate) -> tuple[bool, bool, int]:
    """Sort exact dates before ranges before no date, and then by evidence."""
    due_date = candidate.due_date
    return due_date is None, bool(due_date and due_date.doubt), -candidate.mention.evidence


def _is_same_deadline(kept: Candidate, other: Candidate) -> bool:
    if other.due_date is None:
        return kept.key.is_similar(other.key) and kept.kind is other.kind
    if kept.due_date is None or not _includes_date(other.due_date, kept.due_date):
        return False
    if kept.kind is other.kind is AssignmentKind.EXAM:
        return not kept.key.has_other_number(other.key)
    if (
        other.mention.evidence is Evidence.SENTENCE != kept.mention.evidence
        and (kept.kind in SAT_KINDS) == (other.kind in SAT_KINDS)
        and not kept.key.has_other_number(other.key)
    ):
        # Prose describes a scheduled assignment in other words.
        return True
    is_same_segment = (
        kept.mention.segment.list_index == other.mention.segment.list_index
        and kept.mention.evidence == other.mention.evidence != Evidence.SENTENCE
    )
    if is_same_segment and not (
        kept.key.words <= other.key.words or other.key.words <= kept.key.words
    ):
        return False
    has_one_presentation = ("presentation" in kept.key.words) != ("presentation" in other.key.words)
    return kept.key.is_similar(other.key) and not has_one_presentation


def _includes_date(outer: DueDate, inner: DueDate) -> bool:
    first_date, last_date = outer.window or (outer.value, outer.value)
    return first_date <= inner.value <= last_date


def _combine_candidates(kept: Candidate, other: Candidate) -> Candidate:
    if other.due_date is None and kept.key != other.key:
        return kept
    is_more_specific = kept.key.words <= other.key.words and other.key.numbers > kept.key.numbers
    return replace(
        kept,
        title=other.title if is_more_specific else kept.title,
        due_time=kept.due_time or other.due_time,
        is_in_class=kept.is_in_class or other.is_in_class,
        weight_pct=kept.weight_pct or other.weight_pct,
        mention_count=kept.mention_count + (other.due_date is not None),
    )


def _drop_release_dates(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Drop each bare mention of an assignment that is said to be due on another day."""
    deadlines = [c for c in candidates if c.due_date and c.mention.evidence >= Evidence.SENTENCE]

    def is_superseded(candidate: Candidate) -> bool:
        evidence = candidate.mention.evidence
        if evidence is Evidence.EVENT:
            return any(
                other.mention.evidence is Evidence.DUE_WORD
                and other.key == candidate.key
                and _is_unique_name(other)
                for other in deadlines
            )
        return evidence <= Evidence.COURSEWORK_COLUMN and any(
            other.key.numbers == candidate.key.numbers
            and other.key.is_similar(candidate.key)
            and (candidate.key.numbers or other.key == candidate.key)
            for other in deadlines
        )

    return [candidate for candidate in candidates if not is_superseded(candidate)]


def _is_unique_name(candidate: Candidate) -> bool:
    return bool(candidate.key.numbers or candidate.key.words & {"final", "midterm"})


def _resolve_namesakes(group: Sequence[Candidate]) -> list[Candidate]:
    """Within one list, a repeated title is a series. Across lists, it is a contradiction."""
    dated = sorted(((c.due_date.value, c) for c in group if c.due_date), key=lambda pair: pair[0])
    if len(dated) < 2:
        return list(group)
    best, other = group[:2]
    is_one_sentence = best.mention.segment is other.mention.segment
    is_one_list = (
        best.mention.segment.list_index == other.mention.segment.list_index
        and best.mention.evidence == other.mention.evidence
    )
    if (
        len(group) == 2
        and not is_one_list
        and not is_one_sentence
        and other.due_date
        and _is_unique_name(best)
    ):
        conflict = ConflictingDate(
            due_date=other.due_date.value, source_page=other.mention.segment.page_number
        )
        return [replace(_combine_candidates(best, other), conflicting_date=conflict)]
    if best.key.numbers and best.mention.evidence <= Evidence.COURSEWORK_COLUMN:
        return [dated[-1][1]]
    if "presentation" in best.key.words:
        return [
            candidate
            for index, (day, candidate) in enumerate(dated)
            if index == 0 or (day - dated[index - 1][0]).days > 2 * MAX_DAYS_WITHIN_EVENT
        ]
    return list(group)
