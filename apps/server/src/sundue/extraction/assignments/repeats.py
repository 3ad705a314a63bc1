"""Resolves a title that has several dates: a series, a release, a contradiction or a long event."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta

from sundue.extraction.assignments.candidate import Candidate, Evidence
from sundue.extraction.assignments.clause_dates import select_due_mentions
from sundue.extraction.assignments.merging import are_in_one_list, combine_candidates
from sundue.extraction.assignments.title_keys import STAGE_WORDS, TitleKey, build_title_key
from sundue.extraction.schemas import ConflictingDate
from sundue.extraction.vocabulary import COUNT_PATTERN, convert_to_singular, is_plural
from sundue.kinds import AssignmentKind

MAX_GAP_WITHIN_PRESENTATIONS = timedelta(days=14)
# Closer dates are alternative sittings of one exam.
MIN_GAP_WITHIN_SERIES = timedelta(days=5)
MULTI_DAY_EVENT_PATTERN = re.compile(r"presentation|speeches|oral exams", re.IGNORECASE)
PRESENTATIONS_KEY = build_title_key("presentations")


def resolve_repeats(candidates: Sequence[Candidate]) -> list[Candidate]:
    deadlines_by_numbers = defaultdict(list)
    for candidate in candidates:
        if candidate.due_date and candidate.evidence >= Evidence.SENTENCE:
            deadlines_by_numbers[candidate.key.numbers].append(candidate)
    groups: dict[TitleKey, list[Candidate]] = defaultdict(list)
    for candidate in candidates:
        if not _is_release(candidate, deadlines_by_numbers[candidate.key.numbers]):
            groups[_get_group_key(candidate)].append(candidate)
    return [
        _number_item(item)
        for group in groups.values()
        for item in _resolve_group(_drop_excerpts(group))
    ]


def _get_group_key(candidate: Candidate) -> TitleKey:
    """The days "Presentations I" and "Presentations II" are one assignment."""
    is_presentation = candidate.evidence is Evidence.EVENT and "presentation" in candidate.key.words
    names_subject = " of " in candidate.title.lower()
    return PRESENTATIONS_KEY if is_presentation and not names_subject else candidate.key


def _is_release(candidate: Candidate, deadlines: Sequence[Candidate]) -> bool:
    """Return whether `candidate` is only the day on which one of `deadlines` is handed out."""
    key = candidate.key
    if candidate.evidence is Evidence.EVENT:
        take_home_keys = (item.key for item in deadlines if item.evidence is Evidence.DUE_WORD)
        return key.is_unique and key in take_home_keys
    if candidate.evidence > Evidence.COURSEWORK_COLUMN:
        return False
    return any(_is_same_item(key, deadline.key) for deadline in deadlines)


def _is_same_item(first: TitleKey, second: TitleKey) -> bool:
    if not first.numbers:
        return first == second
    return first.is_similar(second) and not (first.words ^ second.words) & STAGE_WORDS


def _drop_excerpts(group: Sequence[Candidate]) -> Sequence[Candidate]:
    """Beside a plain "Exam 2" on another day, "Exam 2 formula sheet" is not the exam."""
    plain = [item for item in group if item.other_keys or not item.mention.is_excerpt]
    return plain if group[0].key.is_unique and any(item.due_date for item in plain) else group


def _resolve_group(group: Sequence[Candidate]) -> list[Candidate]:
    """Within one list, a repeated title is a series. Across lists, it is a contradiction."""

    dated = {item.due_date.value: item for item in group if item.due_date}
    if len(dated) < 2:
        return list(group)
    best, other = group[:2]
    if MULTI_DAY_EVENT_PATTERN.search(best.title):
        return [dated[day] for day in _list_first_days(sorted(dated))]
    is_specific = len(best.key.words) + len(best.key.numbers) > 1 and not is_plural(best.title)
    if len(group) == 2 and is_specific and other.due_date and not are_in_one_list(best, other):
        page_number = other.mention.segment.page_number
        conflict = ConflictingDate(due_date=other.due_date.value, source_page=page_number)
        return [replace(combine_candidates(best, other), conflicting_date=conflict)]
    is_exam_unit = best.kind is AssignmentKind.EXAM and len(dated) > 2
    if best.key.numbers and (is_exam_unit or best.evidence <= Evidence.COURSEWORK_COLUMN):
        # Work that is listed on several days ends on the last.
        return [dated[max(dated)]]
    return list(group)


def _list_first_days(days: Sequence[date]) -> list[date]:
    """Return the first day of each run; a student must be ready when presentations begin."""
    return [
        day
        for previous, day in zip([date.min, *days], days, strict=False)
        if day - previous > MAX_GAP_WITHIN_PRESENTATIONS
    ]


def _number_item(candidate: Candidate) -> Candidate:
    """Turn the items of "Quizzes: Sep 11, Sep 25" into "Quiz 1" and "Quiz 2"."""
    own_date = candidate.mention.own_date
    listed_dates = select_due_mentions(candidate.mention.details)
    is_named = candidate.key.numbers or candidate.key.words & {"presentation", "final"}
    if is_named or len(listed_dates) < 2 or own_date not in listed_dates:
        return candidate
    if listed_dates[1].first_date - listed_dates[0].first_date < MIN_GAP_WITHIN_SERIES:
        return candidate
    name = convert_to_singular(COUNT_PATTERN.sub("", candidate.title))
    return replace(candidate, title=f"{name} {listed_dates.index(own_date) + 1}")
