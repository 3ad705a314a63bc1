"""Reads due rules from sentences."""

import re
from collections.abc import Iterator

from sundue.extraction.assignments.antecedents import find_antecedent
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.due_rules import ALL_WORK, ClassOffset, DueRule
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.schedule.masking import TIME_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.vocabulary import (
    DUE_CUE,
    EXAM_NOUN,
    IN_CLASS_PATTERN,
    QUIZ_NOUN,
    RELEASE_CUE,
    RELEASE_CUE_PATTERN,
)

MAX_OBJECT_DISTANCE = 50
MAX_PREDICATE_LENGTH = 130
DUE_TEXT = MaskedText("due", "due")

WHEN = f"[{TIME_MARK}{WEEKDAY_MARK}]"
HAND_IN_VERB = r"\b(?:completed?|e-?mailed|received|sent|close|be in|(?<!will be )posted by)\b"
OBLIGATION = r"\b(?:must|should|needs?|required|expected|please|you|students)\b|^(?:e-?mail|post)\b"
TEST_VERB = r"held|given|taken?|administered|starts? at|(?:are|will be)(?= (?:on|in|at|from)\b)"
OTHER_SUBJECT = (
    r"late(?! if| penalt)|extensions?|requests?|corrections|regrade\w*|office|e-?mails|access"
    r"|(?:for|can) help|sessions"
)
INSTRUCTOR_ACTION = r"I will (?:post|assign|send|return)|solutions?\b.*\b(?:posted|available)"
MEETING = r"(?:class|lecture|seminar|meeting)"

TIMING_HINT_PATTERN = re.compile(rf"{WHEN}|class|lecture|seminar|week", re.IGNORECASE)
DUE_WORD_PATTERN = re.compile(r"\bdue\b(?! dates?| to|\W?$)", re.IGNORECASE)
HAND_IN_PATTERN = re.compile(rf"{DUE_CUE}(?! dates?:)|{HAND_IN_VERB}", re.IGNORECASE)
OBLIGATION_PATTERN = re.compile(OBLIGATION, re.IGNORECASE)
TIMING_PATTERN = re.compile(
    rf"\b(?:(?:by|until|before|than)(?= {WHEN})|(?:each|every)(?= {WEEKDAY_MARK}))", re.IGNORECASE
)
TEST_NOUN_PATTERN = re.compile(rf"\b(?:{EXAM_NOUN}|{QUIZ_NOUN})\b", re.IGNORECASE)
TEST_CUE_PATTERN = re.compile(
    rf"\b(?:{TEST_VERB}|there will be(?! no)|we will have|until(?= {WHEN})|every(?= {WHEN}))\b",
    re.IGNORECASE,
)
PREDICATE_END_PATTERN = re.compile(
    r"\b(?:but|unless|late|except|either|that (?:are|covers))\b"
    rf"|(?!posted by|starts at){RELEASE_CUE}",
    re.IGNORECASE,
)
# A word before a colon is only a heading: "Late work: Assignments are due at 5 pm".
OTHER_POLICY_PATTERN = re.compile(
    rf"\b(?:{OTHER_SUBJECT}|{INSTRUCTOR_ACTION}|if\b(?!.*(?:,| not )))\b[^:]*$", re.IGNORECASE
)
ALL_WORK_PATTERN = re.compile(
    r"\b(?:(?:all|written|graded|course) ?(?:work|items|activities)|everything|deadlines"
    r"|submissions|due dates|deliverables|modules?)\b",
    re.IGNORECASE,
)
UNKNOWN_SUBJECT_PATTERN = re.compile(
    r"(?:all |the )?(?!the(?:y|se) |it |each )((?:[\w-]+ ){1,3})(?:is|are) due", re.IGNORECASE
)
UNIVERSAL_PATTERN = re.compile(r"\b(?:all|any)\b", re.IGNORECASE)
DEFAULT_PATTERN = re.compile(r"\W*due\b.*\bunless\b", re.IGNORECASE)
VAGUE_SUBJECT_PATTERN = re.compile(r"assignments?", re.IGNORECASE)
VAGUE_HEADING_PATTERN = re.compile(r"\band\b|[,&/]", re.IGNORECASE)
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
    cue = _find_cue(sentence.masked) if TIMING_HINT_PATTERN.search(sentence.masked) else None
    if not cue or not _is_general(sentence, segment):
        return
    if OTHER_POLICY_PATTERN.search(sentence.masked, 0, cue.end()):
        return
    predicate = _select_predicate(sentence, cue)
    offsets = (
        key for key, pattern in CLASS_OFFSET_PATTERNS.items() if pattern.search(predicate.masked)
    )
    offset = next(offsets, None)
    is_in_class = offset is not ClassOffset.DAY_BEFORE and bool(
        IN_CLASS_PATTERN.search(predicate.masked)
    )
    weekday, due_time = next(iter(predicate.weekdays), None), next(iter(predicate.times), None)
    if weekday or offset or due_time or is_in_class:
        for subject in _list_subjects(cue, clause):
            yield DueRule(subject, sentence, segment, weekday, offset, due_time, is_in_class)


def _find_cue(text: str) -> re.Match[str] | None:
    cue = DUE_WORD_PATTERN.search(text) or HAND_IN_PATTERN.search(text)
    if not cue and OBLIGATION_PATTERN.search(text):
        cue = TIMING_PATTERN.search(text)
    if not cue and TEST_NOUN_PATTERN.search(text):
        cue = TEST_CUE_PATTERN.search(text)
    return cue


def _is_general(sentence: MaskedText, segment: Segment) -> bool:
    """Return whether `sentence` is about a class of work rather than about one deadline."""
    if not sentence.dates and not segment.anchor:
        return True
    has_recurrence = bool(sentence.weekdays) or not sentence.dates
    return has_recurrence and GENERAL_STATEMENT_PATTERN.search(sentence.masked) is not None


def _select_predicate(sentence: MaskedText, cue: re.Match[str]) -> MaskedText:
    """Return the words that say when: those after `cue`, or else "By 5 pm, ..." before it."""
    end = PREDICATE_END_PATTERN.search(sentence.masked, cue.end())
    end_position = min(
        end.start() if end else len(sentence.masked), cue.end() + MAX_PREDICATE_LENGTH
    )
    predicate = sentence.get_slice(cue.start(), end_position)
    if predicate.marks or RELEASE_CUE_PATTERN.search(sentence.masked, 0, cue.start()):
        return predicate
    earlier_marks = [mark for mark in sentence.marks if mark.end <= cue.start()]
    return sentence.get_slice(earlier_marks[0].start, end_position) if earlier_marks else predicate


def _list_subjects(cue: re.Match[str], clause: Clause) -> list[str]:
    text = cue.string
    phrases = find_noun_phrases(text)
    subjects = [p.text for p in phrases if p.end <= cue.start() and not p.follows_preposition]
    if not subjects and ALL_WORK_PATTERN.search(text, 0, cue.end() + len(" dates")):
        return [ALL_WORK]
    objects = [p.text for p in phrases if 0 <= p.start - cue.end() < MAX_OBJECT_DISTANCE]
    subjects = subjects or objects[:1]
    if not subjects and (unknown_subject := UNKNOWN_SUBJECT_PATTERN.match(text)):
        return [unknown_subject[1].strip()]
    if UNIVERSAL_PATTERN.search(text) or not all(map(VAGUE_SUBJECT_PATTERN.fullmatch, subjects)):
        return subjects
    # Under the heading "Homework", "they" and "assignments" both mean homework.
    antecedent = find_antecedent(clause)
    if antecedent is None:
        return [ALL_WORK] if DEFAULT_PATTERN.match(text) else subjects
    return [antecedent] if not VAGUE_HEADING_PATTERN.search(antecedent) else [antecedent, *subjects]
