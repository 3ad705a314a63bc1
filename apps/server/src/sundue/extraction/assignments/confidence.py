"""Derives an assignment's confidence from its evidence and from the doubts about its date."""

import re
from datetime import timedelta

from sundue.extraction.assignments.candidate import Candidate, Evidence
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.schemas import LOW_CONFIDENCE_THRESHOLD, FlagReason
from sundue.extraction.vocabulary import NOUN_PATTERN

CONFIDENCE_BY_EVIDENCE = {
    Evidence.DUE_WORD: 0.9,
    Evidence.DUE_COLUMN: 0.85,
    Evidence.EVENT: 0.85,
    Evidence.SUBMIT_VERB: 0.8,
    Evidence.SENTENCE: 0.7,
    Evidence.COURSEWORK_COLUMN: 0.7,
    Evidence.NAME_ONLY: 0.55,
    Evidence.UNKNOWN_NAME: 0.5,
    Evidence.RECURRENCE_RULE: 0.45,
}
REPEATED_MENTION_BONUS = 0.08
UNKNOWN_NOUN_PENALTY = 0.28
DOUBTFUL_CONFIDENCE = 0.5
# Final exams follow the last class.
TERM_MARGIN = timedelta(days=28)

TENTATIVE_PATTERN = re.compile(
    r"\b(?:optional|possibl[ey]|tentative(?:ly)?|likely|extra credit|bonus|either|approx\w*)\b",
    re.IGNORECASE,
)


def assess_confidence(
    candidate: Candidate, calendar: CourseCalendar
) -> tuple[float, FlagReason | None]:
    confidence = CONFIDENCE_BY_EVIDENCE[candidate.mention.evidence]
    if candidate.other_keys:
        confidence += REPEATED_MENTION_BONUS
    if not NOUN_PATTERN.search(candidate.title) and candidate.weight_pct is None:
        confidence -= UNKNOWN_NOUN_PENALTY
    confidence = round(confidence, 2)
    if doubt := _find_doubt(candidate, calendar):
        return min(confidence, DOUBTFUL_CONFIDENCE), doubt
    return confidence, FlagReason.WEAK_EVIDENCE if confidence < LOW_CONFIDENCE_THRESHOLD else None


def _find_doubt(candidate: Candidate, calendar: CourseCalendar) -> FlagReason | None:
    due_date = candidate.due_date
    if candidate.conflicting_date:
        return FlagReason.CONFLICTING_DATES
    if due_date and due_date.doubt:
        return due_date.doubt
    if due_date and calendar.start_date and calendar.end_date:
        min_date, max_date = calendar.start_date - TERM_MARGIN, calendar.end_date + TERM_MARGIN
        if not min_date <= due_date.value <= max_date:
            return FlagReason.DATE_OUTSIDE_TERM
    return (
        FlagReason.TENTATIVE if TENTATIVE_PATTERN.search(candidate.mention.clause.masked) else None
    )
