"""Merges the mentions that give one assignment the same date, or no date."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date

from sundue.extraction.assignments.candidate import Candidate, Evidence
from sundue.extraction.assignments.due_times import prefer_clock_time
from sundue.kinds import AssignmentKind

TEST_KINDS = (AssignmentKind.EXAM, AssignmentKind.QUIZ)
# Prose and instructions describe a listed assignment in other words.
PARAPHRASING_EVIDENCE = (Evidence.SENTENCE, Evidence.SUBMIT_VERB)


def merge_candidates(candidates: Iterable[Candidate]) -> list[Candidate]:
    merged: list[Candidate] = []
    indexes_by_date: dict[date, list[int]] = defaultdict(list)
    for candidate in sorted(candidates, key=_rank_candidate):
        if candidate.due_date is None:
            _add_undated(merged, candidate)
            continue
        indexes = [
            index for day in candidate.due_date.list_days() for index in indexes_by_date[day]
        ]
        index = _find_same_assignment(merged, indexes, candidate)
        if index is None:
            indexes_by_date[candidate.due_date.value].append(len(merged))
            merged.append(candidate)
        else:
            merged[index] = combine_candidates(merged[index], candidate)
    return merged


def combine_candidates(kept: Candidate, other: Candidate) -> Candidate:
    is_more_specific = kept.key.words <= other.key.words and other.key.numbers > kept.key.numbers
    is_listed_name = kept.evidence is Evidence.SENTENCE and other.evidence > Evidence.SENTENCE
    return replace(
        kept,
        title=other.title if is_more_specific or is_listed_name else kept.title,
        due_time=prefer_clock_time(kept.due_time, other.due_time),
        weight_pct=kept.weight_pct or other.weight_pct,
        other_keys=(*kept.other_keys, other.key),
    )


def are_in_one_list(first: Candidate, second: Candidate) -> bool:
    first_segment, second_segment = first.mention.segment, second.mention.segment
    is_dated_list = first_segment.anchor and first_segment.list_index == second_segment.list_index
    return bool(is_dated_list) or first_segment is second_segment


def _rank_candidate(candidate: Candidate) -> tuple[bool, bool, int]:
    """Sort exact dates before doubtful ones before none, and then by evidence."""
    due_date = candidate.due_date
    return (
        due_date is None,
        bool(due_date and (due_date.doubt or due_date.window)),
        -candidate.evidence,
    )


def _find_same_assignment(
    merged: Sequence[Candidate], indexes: Sequence[int], candidate: Candidate
) -> int | None:
    compatible = [index for index in indexes if _are_compatible(merged[index], candidate)]
    nested = [index for index in compatible if merged[index].key.is_nested(candidate.key)]
    paraphrased = [index for index in compatible if _is_paraphrase(merged[index], candidate)]
    return next(iter(nested + paraphrased), None)


def _are_compatible(kept: Candidate, other: Candidate) -> bool:
    if kept.key.has_other_number(other.key):
        return False
    differing_words = kept.key.words ^ other.key.words
    if kept.kind in TEST_KINDS or other.kind in TEST_KINDS:
        return kept.kind is other.kind and "lab" not in differing_words
    return "presentation" not in differing_words


def _is_paraphrase(kept: Candidate, other: Candidate) -> bool:
    if kept.kind is AssignmentKind.EXAM:
        return True
    if kept.due_date and other.due_date and kept.due_date.value != other.due_date.value:
        return False
    weaker_evidence = min(kept.evidence, other.evidence)
    if weaker_evidence in PARAPHRASING_EVIDENCE and kept.evidence is not other.evidence:
        return True
    is_other_list = kept.mention.segment.list_index != other.mention.segment.list_index
    return is_other_list and bool(kept.key.words & other.key.words - {"final"})


def _add_undated(merged: list[Candidate], undated: Candidate) -> None:
    """Add `undated`, unless it is another mention of an assignment that is known already."""
    for index, kept in enumerate(merged):
        is_repeated_entry = kept.due_date is None and are_in_one_list(kept, undated)
        if kept.key == undated.key and not is_repeated_entry:
            merged[index] = replace(
                kept, due_time=prefer_clock_time(kept.due_time, undated.due_time)
            )
            return
    if not any(_is_same_work(kept, undated) for kept in merged):
        merged.append(undated)


def _is_same_work(kept: Candidate, undated: Candidate) -> bool:
    if kept.kind is not undated.kind or kept.key.has_other_number(undated.key):
        return False
    is_other_entry = kept.mention.segment.anchor != undated.mention.segment.anchor
    if is_other_entry and are_in_one_list(undated, kept):
        return False
    if kept.kind is AssignmentKind.EXAM:
        return "final" in kept.key.words or "final" not in undated.key.words
    return kept.key.is_similar(undated.key)
