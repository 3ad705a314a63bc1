"""Derives an assignment's confidence from its evidence, its signals and doubts about its date."""

import re
from collections.abc import Collection
from datetime import date, timedelta
from typing import NamedTuple

from sundue.extraction.assignments.candidate import Candidate, Evidence
from sundue.extraction.assignments.signals import LISTING_EVIDENCE, Signal
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.schemas import LOW_CONFIDENCE_THRESHOLD, FlagReason

# Only work that is said to be due reaches `LOW_CONFIDENCE_THRESHOLD` without a signal.
CONFIDENCE_BY_EVIDENCE = {
    Evidence.DUE_WORD: 0.6,
    Evidence.DUE_COLUMN: 0.6,
    Evidence.SUBMIT_VERB: 0.6,
    Evidence.EVENT: 0.5,
    Evidence.SENTENCE: 0.5,
    Evidence.UNKNOWN_NAME: 0.4,
    Evidence.RECURRENCE_RULE: 0.4,
    Evidence.COURSEWORK_COLUMN: 0.25,
    Evidence.NAME_ONLY: 0.25,
}
CONFIDENCE_CHANGE_BY_SIGNAL = {
    Signal.SECOND_MENTION: 0.15,
    Signal.WEIGHT: 0.15,
    Signal.DAY_STATED: 0.15,
    Signal.DESCRIBED: 0.1,
    Signal.SERIES: 0.1,
    Signal.UNIQUE_NAME: 0.1,
    Signal.UNKNOWN_NOUN: -0.1,
    Signal.EXCERPT: -0.25,
}
MIN_CONFIDENCE = 0.05
MAX_CONFIDENCE = 0.95
DOUBTFUL_CONFIDENCE = 0.5
# Final exams follow the last class.
TERM_MARGIN = timedelta(days=28)

TENTATIVE_PATTERN = re.compile(
    r"\b(?:optional|possibl[ey]|tentative(?:ly)?|likely|extra credit|bonus|either|approx\w*)\b",
    re.IGNORECASE,
)


class Confidence(NamedTuple):
    value: float
    flag_reason: FlagReason | None = None


def assess_confidence(
    candidate: Candidate, signals: Collection[Signal], calendar: CourseCalendar
) -> Confidence:
    change = sum(CONFIDENCE_CHANGE_BY_SIGNAL.get(signal, 0) for signal in signals)
    value = round(CONFIDENCE_BY_EVIDENCE[candidate.evidence] + change, 2)
    value = max(MIN_CONFIDENCE, min(value, MAX_CONFIDENCE))
    if doubt := _find_doubt(candidate, signals, calendar):
        return Confidence(min(value, DOUBTFUL_CONFIDENCE), doubt)
    if value >= LOW_CONFIDENCE_THRESHOLD:
        return Confidence(value)
    is_only_listed = candidate.evidence in LISTING_EVIDENCE and Signal.DAY_STATED not in signals
    return Confidence(
        value, FlagReason.DUE_NOT_STATED if is_only_listed else FlagReason.WEAK_EVIDENCE
    )


def _find_doubt(
    candidate: Candidate, signals: Collection[Signal], calendar: CourseCalendar
) -> FlagReason | None:
    due_date = candidate.due_date
    if candidate.conflicting_date or Signal.REPEATED in signals:
        return FlagReason.CONFLICTING_DATES
    if due_date and due_date.doubt:
        return due_date.doubt
    if due_date and _is_outside_term(due_date.value, calendar):
        return FlagReason.DATE_OUTSIDE_TERM
    if TENTATIVE_PATTERN.search(candidate.mention.clause.masked):
        return FlagReason.TENTATIVE
    return FlagReason.POSSIBLE_DUPLICATE if Signal.DUPLICATE in signals else None


def _is_outside_term(day: date, calendar: CourseCalendar) -> bool:
    if not (calendar.start_date and calendar.end_date):
        return False
    return not calendar.start_date - TERM_MARGIN <= day <= calendar.end_date + TERM_MARGIN
