"""Merges the mentions of one assignment, and notes when they disagree about its date."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date, timedelta

from sundue.extraction.assignments.candidate import Candidate, DueDate, Evidence
from sundue.extraction.assignments.title_keys import STAGE_WORDS, TitleKey
from sundue.extraction.schemas import ConflictingDate
from sundue.extraction.vocabulary import is_plural
from sundue.kinds import AssignmentKind

MAX_GAP_WITHIN_PRESENTATIONS = timedelta(days=14)
TEST_KINDS = (AssignmentKind.EXAM, AssignmentKind.QUIZ)


def merge_candidates(candidates: Iterable[Candidate]) -> list[Candidate]:
    merged: list[Candidate] = []
    for candidate in sorted(candidates, key=_rank_candidate):
        for index, kept in enumerate(merged):
            if _is_same_deadline(kept, candidate):
                merged[index] = _combine_candidates(kept, candidate)
                break
        else:
            merged.append(candidate)
    groups_by_title: dict[TitleKey, list[Candidate]] = defaultdict(list)
    for candidate in merged:
        if not any(_supersedes(other, candidate) for other in merged):
            groups_by_title[candidate.key].append(candidate)
    return [
        candidate for group in groups_by_title.values() for candidate in _resolve_repeats(group)
    ]


def _rank_candidate(candidate: Candidate) -> tuple[bool, bool, int]:
    """Sort exact dates before doubtful ones before none, and then by evidence."""
    due_date = candidate.due_date
    return due_date is None, bool(due_date and due_date.doubt), -candidate.evidence


def _is_same_deadline(kept: Candidate, other: Candidate) -> bool:
    if other.due_date is None:
        return _names_same_work(kept, other)
    if kept.due_date is None or not _includes_date(other.due_date, kept.due_date):
        return False
    if kept.key.has_other_number(other.key):
        return False
    if kept.kind in TEST_KINDS or other.kind in TEST_KINDS:
        is_nested = kept.key.is_nested(other.key)
        return kept.kind is other.kind and (
            is_nested
            or (kept.kind is AssignmentKind.EXAM and "lab" not in kept.key.words ^ other.key.words)
        )
    if "presentation" in kept.key.words ^ other.key.words:
        return False
    if other.evidence is Evidence.SENTENCE and kept.evidence is not Evidence.SENTENCE:
        # Prose describes a scheduled assignment in other words.
        return True
    return (
        kept.key.is_nested(other.key)
        if _are_in_one_list(kept, other)
        else kept.key.is_similar(other.key)
    )


def _names_same_work(kept: Candidate, undated: Candidate) -> bool:
    if kept.kind is not undated.kind or kept.key.has_other_number(undated.key):
        return False
    if kept.kind is AssignmentKind.EXAM:
        return ("final" in undated.key.words) <= ("final" in kept.key.words)
    return kept.key.is_similar(undated.key)


def _are_in_one_list(first: Candidate, second: Candidate) -> bool:
    first_segment, second_segment = first.mention.segment, second.mention.segment
    is_dated_list = first_segment.anchor and first_segment.list_index == second_segment.list_index
    return bool(is_dated_list) or first_segment is second_segment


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
        weight_pct=kept.weight_pct or (other.weight_pct if other.due_date else None),
        other_keys=(*kept.other_keys, other.key) if other.due_date else kept.other_keys,
    )


def _supersedes(deadline: Candidate, candidate: Candidate) -> bool:
    """Return whether `candidate` is only the day on which `deadline`'s work is handed out."""
    if deadline.due_date is None or deadline.evidence < Evidence.SENTENCE:
        return False
    if candidate.evidence is Evidence.EVENT:
        is_take_home = deadline.evidence is Evidence.DUE_WORD and deadline.key == candidate.key
        return is_take_home and bool(
            deadline.key.numbers or deadline.key.words & {"final", "midterm"}
        )
    if (
        candidate.evidence > Evidence.COURSEWORK_COLUMN
        or deadline.key.numbers != candidate.key.numbers
    ):
        return False
    if not candidate.key.numbers:
        return deadline.key == candidate.key
    return (
        deadline.key.is_similar(candidate.key)
        and not (deadline.key.words ^ candidate.key.words) & STAGE_WORDS
    )


def _resolve_repeats(group: Sequence[Candidate]) -> list[Candidate]:
    """Within one list, a repeated title is a series. Across lists, it is a contradiction."""
    dated = {item.due_date.value: item for item in group if item.due_date}
    if len(dated) < 2:
        return list(group)
    best, other = group[:2]
    if "presentation" in best.key.words:
        return [dated[day] for day in _list_first_days(sorted(dated))]
    is_specific = len(best.key.words) + len(best.key.numbers) > 1 and not is_plural(best.title)
    if len(group) == 2 and is_specific and other.due_date and not _are_in_one_list(best, other):
        page_number = other.mention.segment.page_number
        conflict = ConflictingDate(due_date=other.due_date.value, source_page=page_number)
        return [replace(_combine_candidates(best, other), conflicting_date=conflict)]
    if best.key.numbers and best.evidence <= Evidence.COURSEWORK_COLUMN:
        # Work that is listed on several days in a row ends on the last.
        return [dated[max(dated)]]
    return list(group)


def _list_first_days(days: Sequence[date]) -> list[date]:
    """Return the first day of each run; a student must be ready when presentations begin."""
    return [
        day
        for previous, day in zip([date.min, *days], days, strict=False)
        if day - previous > MAX_GAP_WITHIN_PRESENTATIONS
    ]
