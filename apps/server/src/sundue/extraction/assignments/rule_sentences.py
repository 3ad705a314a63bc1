"""Reads due rules from sentences."""

import re
from collections.abc import Iterator

from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.due_rules import ClassOffset, DueRule
from sundue.extraction.assignments.due_times import (
    ClassStart,
    DueTime,
    prefer_clock_time,
    select_due_time,
)
from sundue.extraction.assignments.rule_cues import find_rule_cue
from sundue.extraction.assignments.rule_subjects import list_rule_subjects
from sundue.extraction.schedule.masking import TIME_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.vocabulary import (
    RELEASE_CUE,
    RELEASE_CUE_PATTERN,
)

MAX_PREDICATE_LENGTH = 130
DUE_TEXT = MaskedText("due", "due")

MEETING = r"(?:class|lecture|seminar|meeting)"

TIMING_HINT_PATTERN = re.compile(
    rf"[{TIME_MARK}{WEEKDAY_MARK}]|class|lecture|seminar|week|lab|end of", re.IGNORECASE
)
PREDICATE_END_PATTERN = re.compile(
    rf"\b(?:but|unless|late|except|either)\b|(?!posted by){RELEASE_CUE}", re.IGNORECASE
)
EXCEPTION_PATTERN = re.compile(
    r"\b(?:but(?! they)|unless(?![^,]*otherwise)|late|except)\b", re.IGNORECASE
)
GENERAL_STATEMENT_PATTERN = re.compile(r"\b(?:are|all|each|every|must|should)\b", re.IGNORECASE)
CLASS_OFFSET_PATTERNS = {
    offset: re.compile(pattern, re.IGNORECASE)
    for offset, pattern in (
        (
            ClassOffset.DAY_BEFORE,
            rf"(?:day|night|evening|24 hours) (?:before|prior).{{0,9}} {MEETING}",
        ),
        (ClassOffset.NEXT_CLASS, rf"(?:next|following) {MEETING}"),
        (ClassOffset.NEXT_WEEK, r"(?:one|a|1) week (?:later|after|from)|(?:following|next) week"),
    )
}


def find_due_rules(clause: Clause) -> Iterator[DueRule]:
    sentence, segment = clause.text, clause.segment
    if segment.role is Role.DUE and segment.row_details.masked and not segment.anchor:
        sentence = sentence.append_text(DUE_TEXT).append_text(segment.row_details)
    text = sentence.masked
    cue = find_rule_cue(text, segment.role) if TIMING_HINT_PATTERN.search(text) else None
    if not cue or not _is_general(sentence, segment):
        return
    predicate = _select_predicate(sentence, cue)
    weekday, offset = next(iter(predicate.weekdays), None), _find_class_offset(predicate.masked)
    due_time = _find_due_time(sentence, cue)
    if offset is ClassOffset.DAY_BEFORE and isinstance(due_time, ClassStart):
        due_time = None
    if weekday or offset or due_time:
        for subject in list_rule_subjects(cue, clause):
            yield DueRule(subject, sentence, segment, weekday, offset, due_time)


def _is_general(sentence: MaskedText, segment: Segment) -> bool:
    """Return whether `sentence` is about a class of work rather than about one deadline."""
    if not sentence.dates and not segment.anchor:
        return True
    has_recurrence = bool(sentence.weekdays) or not sentence.dates
    return has_recurrence and GENERAL_STATEMENT_PATTERN.search(sentence.masked) is not None


def _select_predicate(sentence: MaskedText, cue: re.Match[str]) -> MaskedText:
    """Return the words that name the day: those after `cue`, or else "By Friday, ..." before it."""
    end = PREDICATE_END_PATTERN.search(sentence.masked, cue.end())
    end_position = min(
        end.start() if end else len(sentence.masked), cue.end() + MAX_PREDICATE_LENGTH
    )
    predicate = sentence.get_slice(cue.start(), end_position)
    if predicate.marks or RELEASE_CUE_PATTERN.search(sentence.masked, 0, cue.start()):
        return predicate
    earlier_marks = [mark for mark in sentence.marks if mark.end <= cue.start()]
    return sentence.get_slice(earlier_marks[0].start, end_position) if earlier_marks else predicate


def _find_class_offset(text: str) -> ClassOffset | None:
    offsets = (offset for offset, pattern in CLASS_OFFSET_PATTERNS.items() if pattern.search(text))
    return next(offsets, None)


def _find_due_time(sentence: MaskedText, cue: re.Match[str]) -> DueTime | None:
    """Look after `cue` and then before it, but not in an exception to the rule."""
    exception = EXCEPTION_PATTERN.search(sentence.masked, cue.end())
    end = exception.start() if exception else None
    return prefer_clock_time(
        select_due_time(sentence.get_slice(cue.end(), end)),
        select_due_time(sentence.get_slice(0, end)),
    )
