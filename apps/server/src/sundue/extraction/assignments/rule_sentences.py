"""Reads due rules from sentences."""

import re
from collections.abc import Iterator

from sundue.extraction.assignments.antecedents import find_antecedent
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.due_rules import ALL_WORK, DueRule
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.title_keys import build_title_key
from sundue.extraction.schedule.masking import TIME_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.vocabulary import DUE_CUE, IN_CLASS_PATTERN, RELEASE_CUE

MAX_OBJECT_DISTANCE = 50
MAX_PREDICATE_LENGTH = 130
VAGUE_WORDS = frozenset({"assignment", "they", "these", "it", "each"})
DUE_TEXT = MaskedText("due", "due")

EVENT_CUE = (
    r"completed?|taken?|held|given|close|there will be(?! no)|we will have"
    r"|(?:(?<=exams )|(?<=quizzes ))(?:are|will be)(?= (?:on|in|at|from)\b)"
)
TIMING_CUE = (
    rf"(?:by|until|before|than)(?= [{TIME_MARK}{WEEKDAY_MARK}])|(?:each|every)(?= {WEEKDAY_MARK})"
)
DAY_BEFORE = (
    r"(?:day|night|evening|24 hours) (?:before|prior to) (?:\w+ )?(?:class|lecture|seminar)"
)
WEEK_LATER = r"(?:one|a|1) week (?:later|after)|the (?:following|next) week"

TIMING_HINT_PATTERN = re.compile(
    rf"[{TIME_MARK}{WEEKDAY_MARK}]|class|lecture|seminar|week", re.IGNORECASE
)
DUE_WORD_PATTERN = re.compile(r"\bdue\b(?! dates?| to|\W?$)", re.IGNORECASE)
OTHER_CUE_PATTERN = re.compile(
    rf"{DUE_CUE}(?! dates?:)|\b(?:{EVENT_CUE}|{TIMING_CUE})\b", re.IGNORECASE
)
PREDICATE_END_PATTERN = re.compile(
    rf"\b(?:but|unless|late|except|that|which|either)\b|(?!posted by){RELEASE_CUE}", re.IGNORECASE
)
OTHER_POLICY_PATTERN = re.compile(
    r"\b(?:late|extensions?|if|solutions?\b.*\b(?:posted|available)|regrade\w*|office|e-?mails|access)\b",
    re.IGNORECASE,
)
INSTRUCTOR_ACTION_PATTERN = re.compile(r"\bI will (?:post|assign|send|return)\b", re.IGNORECASE)
ALL_WORK_PATTERN = re.compile(
    r"\b(?:(?:all|written|graded|course) ?work|everything|deadlines|submissions|due dates"
    r"|deliverables|modules?)\b",
    re.IGNORECASE,
)
UNKNOWN_SUBJECT_PATTERN = re.compile(
    r"(?:all |the )?((?:[\w-]+ ){1,3})(?:is|are) due", re.IGNORECASE
)
UNIVERSAL_PATTERN = re.compile(r"\b(?:all|any)\b", re.IGNORECASE)
GENERAL_STATEMENT_PATTERN = re.compile(r"\b(?:are|all|each|every|must|should)\b", re.IGNORECASE)
DAY_OFFSET_PATTERNS = {
    -1: re.compile(DAY_BEFORE, re.IGNORECASE),
    7: re.compile(WEEK_LATER, re.IGNORECASE),
}


def find_due_rules(clause: Clause) -> Iterator[DueRule]:
    sentence, segment = clause.text, clause.segment
    if segment.role is Role.DUE and segment.row_details.masked and not segment.anchor:
        sentence = sentence.append_text(DUE_TEXT).append_text(segment.row_details)
    cue = _find_cue(sentence.masked)
    if not cue or not _is_general(sentence, segment):
        return
    end = PREDICATE_END_PATTERN.search(sentence.masked, cue.end())
    predicate = sentence.get_slice(cue.start(), end.start() if end else None)
    predicate = predicate.get_slice(0, MAX_PREDICATE_LENGTH)
    offsets = (
        days for days, pattern in DAY_OFFSET_PATTERNS.items() if pattern.search(predicate.masked)
    )
    day_offset = next(offsets, 0)
    is_in_class = day_offset >= 0 and bool(IN_CLASS_PATTERN.search(predicate.masked))
    weekday, due_time = next(iter(predicate.weekdays), None), next(iter(predicate.times), None)
    if weekday or day_offset or due_time or is_in_class:
        for subject in _list_subjects(cue, clause):
            yield DueRule(subject, sentence, segment, weekday, day_offset, due_time, is_in_class)


def _find_cue(text: str) -> re.Match[str] | None:
    if not TIMING_HINT_PATTERN.search(text) or INSTRUCTOR_ACTION_PATTERN.search(text):
        return None
    cue = DUE_WORD_PATTERN.search(text) or OTHER_CUE_PATTERN.search(text)
    return None if cue and OTHER_POLICY_PATTERN.search(text, 0, cue.end() + len(" access")) else cue


def _is_general(sentence: MaskedText, segment: Segment) -> bool:
    """Return whether `sentence` is about a class of work rather than about one deadline."""
    if not sentence.dates and not segment.anchor:
        return True
    has_recurrence = bool(sentence.weekdays) or not sentence.dates
    return has_recurrence and GENERAL_STATEMENT_PATTERN.search(sentence.masked) is not None


def _list_subjects(cue: re.Match[str], clause: Clause) -> list[str]:
    text = cue.string
    phrases = find_noun_phrases(text)
    preceding = [phrase for phrase in phrases if phrase.end <= cue.start()]
    objects = [phrase for phrase in phrases if phrase.start - cue.end() < MAX_OBJECT_DISTANCE]
    grammatical_subjects = [phrase for phrase in preceding if not phrase.follows_preposition]
    subjects = [phrase.text for phrase in grammatical_subjects or objects[:1]]
    if not grammatical_subjects and ALL_WORK_PATTERN.search(text, 0, cue.end() + len(" dates")):
        return [ALL_WORK]
    if not subjects and (unknown_subject := UNKNOWN_SUBJECT_PATTERN.match(text)):
        subjects = [unknown_subject[1].strip()]
    # Under the heading "Homework", "they" and "assignments" both mean homework.
    is_vague = all(build_title_key(name).words <= VAGUE_WORDS for name in subjects)
    antecedent = is_vague and not UNIVERSAL_PATTERN.search(text) and find_antecedent(clause)
    return [antecedent] if antecedent else subjects
