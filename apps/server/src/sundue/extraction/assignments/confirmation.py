"""Drops the weak candidates that the rest of the syllabus does not bear out."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence

from sundue.extraction.assignments.candidate import Candidate, Evidence
from sundue.extraction.assignments.non_deadlines import is_citation
from sundue.extraction.assignments.stated_weights import StatedWeight
from sundue.extraction.schedule.roles import is_mixed_label
from sundue.extraction.schedule.segment import Role

MIN_SERIES_LENGTH = 3
MIN_DUE_WORD_COUNT = 3
MAX_UNKNOWN_NAME_COUNT = 5
CATEGORY_WORDS = frozenset(
    {"assignment", "homework", "online", "weekly", "reading", "chapter", "lecture"}
    | {"participation", "attendance", "activity", "board", "forum", "post"}
)

SERIES_NAME_PATTERN = re.compile(
    r"(?!(?:module|unit|lesson|lecture|part|topic|day|class|session|video)s?\b)"
    r"(?P<name>[^\W\d][^\d#,]{0,30}?) ?#? ?\d\d?$",
    re.IGNORECASE,
)


def drop_unconfirmed(
    candidates: Sequence[Candidate], weights: Sequence[StatedWeight]
) -> Iterator[Candidate]:
    candidates_by_list = defaultdict(list)
    for candidate in candidates:
        candidates_by_list[candidate.mention.segment.list_index].append(candidate)
    for listed in candidates_by_list.values():
        yield from _drop_unknown_names(_drop_unmarked(listed), weights)


def _drop_unmarked(listed: Sequence[Candidate]) -> Sequence[Candidate]:
    """In a list that mostly says "due", work without that word is being handed out."""
    unmarked = {item for item in listed if item.evidence <= Evidence.COURSEWORK_COLUMN}
    named_count = sum(item.evidence is not Evidence.UNKNOWN_NAME for item in unmarked)
    marked_count = sum(item.evidence >= Evidence.DUE_COLUMN for item in listed)
    if marked_count < max(MIN_DUE_WORD_COUNT, named_count):
        return listed
    series_lengths = Counter(item.key.words for item in unmarked if item.key.numbers)
    marked_names = {item.key.words for item in listed if item not in unmarked}

    def is_own_series(item: Candidate) -> bool:
        return (
            series_lengths[item.key.words] >= MIN_SERIES_LENGTH
            and item.key.words not in marked_names
        )

    return [
        item
        for item in listed
        if item not in unmarked or item.mention.segment.role is Role.DUE or is_own_series(item)
    ]


def _drop_unknown_names(
    listed: Sequence[Candidate], weights: Sequence[StatedWeight]
) -> Iterator[Candidate]:
    """Keep a name without a coursework noun if it is graded, numbered, or due among known work."""
    graded_names = {weight.key.words - CATEGORY_WORDS for weight in weights} - {frozenset()}
    unknown = [
        item
        for item in listed
        if item.evidence is Evidence.UNKNOWN_NAME and not _is_among_readings(item)
    ]
    due_count = sum(item.evidence is Evidence.DUE_COLUMN for item in listed)
    is_due_list = len(unknown) <= max(MAX_UNKNOWN_NAME_COUNT, due_count)
    series_lengths = Counter(_get_series_name(title) for title in {item.title for item in unknown})

    def is_confirmed(candidate: Candidate) -> bool:
        if _is_among_readings(candidate):
            return any(weight.key == candidate.key and not weight.is_plural for weight in weights)
        if any(name <= candidate.key.words for name in graded_names):
            return True
        if is_citation(candidate.title, candidate.mention.clause.masked):
            return False
        series_name = _get_series_name(candidate.title)
        is_series = bool(series_name) and series_lengths[series_name] >= MIN_SERIES_LENGTH
        return is_series or (is_due_list and candidate.mention.segment.role is Role.DUE)

    return (
        item for item in listed if item.evidence is not Evidence.UNKNOWN_NAME or is_confirmed(item)
    )


def _is_among_readings(candidate: Candidate) -> bool:
    return is_mixed_label(candidate.mention.segment.label.masked)


def _get_series_name(title: str) -> str | None:
    match = SERIES_NAME_PATTERN.match(title)
    return match["name"].lower() if match else None
