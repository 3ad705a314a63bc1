"""Gives an assignment the weight that is stated for it. A category's total is never divided."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from sundue.extraction.assignments.candidate import Candidate
from sundue.extraction.assignments.stated_weights import StatedWeight
from sundue.extraction.assignments.title_keys import STAGE_WORDS, TitleKey
from sundue.kinds import AssignmentKind

EXACT_SCORE = 1.0
SYNONYM_SCORE = 0.9
PER_ITEM_SCORE = 0.6
MIN_SCORE = 0.3
INTERCHANGEABLE_WORDS = frozenset(
    {"final", "term", "research", "group", "team", "individual", "course", "version", "submission"}
)


def assign_weights(
    candidates: Sequence[Candidate], weights: Sequence[StatedWeight]
) -> list[Candidate]:
    matches = [
        (score, index, weight.weight_pct)
        for weight in weights
        for score, index in _match_weight(weight, candidates)
    ]
    assigned = list(candidates)
    for _, index, weight_pct in sorted(matches, key=lambda match: -match[0]):
        if assigned[index].weight_pct is None:
            assigned[index] = replace(assigned[index], weight_pct=weight_pct)
    return assigned


def _match_weight(
    weight: StatedWeight, candidates: Sequence[Candidate]
) -> Iterator[tuple[float, int]]:
    """Yield the score and index of each candidate to which `weight` applies."""
    scores = {
        index: score
        for index, candidate in enumerate(candidates)
        if (score := max(_score_key(weight, key, candidate.kind) for key in candidate.keys))
        >= MIN_SCORE
    }
    if weight.is_per_item:
        yield from ((score * PER_ITEM_SCORE, index) for index, score in scores.items())
        return
    best_score = max(scores.values(), default=0)
    best_indexes = [index for index, score in scores.items() if score == best_score]
    if len(best_indexes) != 1:
        return
    related_count = sum(weight.key.words <= candidate.key.words for candidate in candidates)
    is_series_member = candidates[best_indexes[0]].key.numbers > weight.key.numbers
    is_category = is_series_member or (
        best_score < SYNONYM_SCORE and (weight.is_plural or related_count > 1)
    )
    if not is_category:
        yield best_score, best_indexes[0]


def _score_key(weight: StatedWeight, key: TitleKey, kind: AssignmentKind) -> float:
    label = weight.key
    if label == key:
        return EXACT_SCORE
    is_in_range = weight.is_per_item and key.numbers and key.numbers <= label.numbers
    if not (label.numbers <= key.numbers or is_in_range) or (label.words ^ key.words) & STAGE_WORDS:
        return 0
    if AssignmentKind.EXAM in (kind, weight.kind) or AssignmentKind.QUIZ in (kind, weight.kind):
        return _score_exam(label, key) if kind is weight.kind else 0
    shared_words = label.words & key.words
    if label.is_synonym(key):
        return SYNONYM_SCORE
    if shared_words - INTERCHANGEABLE_WORDS and label.words ^ key.words <= INTERCHANGEABLE_WORDS:
        return SYNONYM_SCORE
    if label.initials in key.words or (label.numbers and shared_words):
        return SYNONYM_SCORE
    return len(shared_words) / len(label.words | key.words) if label.is_similar(key) else 0


def _score_exam(label: TitleKey, key: TitleKey) -> float:
    """Exams are told apart by their number and by "final", whatever else they are called."""
    if (label.words ^ key.words) & {"final", "lab", "syllabus"}:
        return 0
    overlap = len(label.words & key.words) / len(label.words | key.words)
    if label.numbers or "final" in label.words:
        return SYNONYM_SCORE
    is_same_series = label.is_nested(key) or (key.numbers and "quiz" not in key.words)
    return max(MIN_SCORE, min(overlap, SYNONYM_SCORE)) if is_same_series else 0
