"""Uses repetition: it confirms unknown names, and numbers the items of a list of dates."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from sundue.extraction.assignments.candidate import Candidate, Evidence
from sundue.extraction.assignments.clause_dates import select_due_mentions
from sundue.extraction.assignments.non_deadlines import is_citation
from sundue.extraction.assignments.stated_weights import COUNT_PATTERN, StatedWeight
from sundue.extraction.vocabulary import convert_to_singular

MIN_SERIES_LENGTH = 3
# Closer dates are alternative sittings of one exam.
MIN_DAYS_BETWEEN_ITEMS = 5

CATEGORY_WORDS = frozenset(
    {"assignment", "homework", "online", "weekly", "reading", "chapter", "discussion", "lecture"}
)

SERIES_NAME_PATTERN = re.compile(
    r"(?!(?:module|unit|lesson|lecture|part|topic|day|class|session|video)s?\b)([^\W\d][^\d#]{0,30})#? ?\d",
    re.IGNORECASE,
)


def drop_unconfirmed_names(
    candidates: Sequence[Candidate], weights: Sequence[StatedWeight]
) -> list[Candidate]:
    """Keep a name without a known noun only if it is graded or forms a numbered series."""
    series_lengths = Counter(
        _get_series_name(title) for title in {item.title for item in candidates}
    )
    graded_names = {weight.key.words - CATEGORY_WORDS for weight in weights}

    def is_confirmed(candidate: Candidate) -> bool:
        series_name = _get_series_name(candidate.title)
        is_reading = is_citation(candidate.title, candidate.mention.clause.masked)
        if series_name and not is_reading and series_lengths[series_name] >= MIN_SERIES_LENGTH:
            return True
        return any(name and name <= candidate.key.words for name in graded_names)

    return [
        candidate
        for candidate in candidates
        if candidate.evidence is not Evidence.UNKNOWN_NAME or is_confirmed(candidate)
    ]


def number_date_lists(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Turn the items of "Quizzes: Sep 11, Sep 25" into "Quiz 1" and "Quiz 2"."""
    return [_number_candidate(candidate) for candidate in candidates]


def _number_candidate(candidate: Candidate) -> Candidate:
    mention = candidate.mention
    listed_dates = select_due_mentions(mention.details)
    is_named = candidate.key.numbers or candidate.key.words & {"presentation", "final"}
    if is_named or len(listed_dates) < 2 or mention.own_date not in listed_dates:
        return candidate
    if (listed_dates[1].first_date - listed_dates[0].first_date).days < MIN_DAYS_BETWEEN_ITEMS:
        return candidate
    name = convert_to_singular(COUNT_PATTERN.sub("", candidate.title))
    return replace(candidate, title=f"{name} {listed_dates.index(mention.own_date) + 1}")


def _get_series_name(title: str) -> str | None:
    match = SERIES_NAME_PATTERN.match(title)
    return match[1].strip().lower() if match else None
