"""General rules such as "Homework is due on Fridays at 5 pm"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import time
from enum import IntEnum
from functools import cached_property

from sundue.extraction.assignments.antecedents import find_antecedent
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.title_keys import TitleKey, build_title_key
from sundue.extraction.schedule.masking import TIME_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.vocabulary import DUE_CUE, IN_CLASS_PATTERN, RELEASE_CUE
from sundue.kinds import AssignmentKind

MAX_OBJECT_DISTANCE = 50
GENERIC_WORDS = frozenset({"assignment", "homework", "work"})
NEUTRAL_WORDS = frozenset(
    {"weekly", "daily", "written", "writing", "graded", "online", "course", "brief", "short"}
)
DUE_TEXT = MaskedText("due", "due")

DUE_WORD_PATTERN = re.compile(r"\bdue\b(?! dates?| to|\W?$)", re.IGNORECASE)
RULE_CUE_PATTERN = re.compile(
    rf"{DUE_CUE}|\b(?:completed?|taken?|held|given|close|there will be|we will have"
    r"|(?:(?<=exams )|(?<=quizzes ))(?:are|will be)(?= (?:on|in|at|from)\b)"
    rf"|(?:by|until|before|than)(?= [{TIME_MARK}{WEEKDAY_MARK}])|(?:each|every)(?= {WEEKDAY_MARK}))\b",
    re.IGNORECASE,
)
RULE_END_PATTERN = re.compile(
    rf"\b(?:but|unless|late|except)\b|(?!posted by){RELEASE_CUE}", re.IGNORECASE
)
LATE_POLICY_PATTERN = re.compile(
    r"\b(?:late|extensions?|if|solutions?|regrade\w*|office|e-?mails)\b", re.IGNORECASE
)
ALL_WORK_PATTERN = re.compile(
    r"\b(?:work|everything|deadlines|submissions|due dates|deliverables|items|modules?|activities)\b",
    re.IGNORECASE,
)
UNIVERSAL_PATTERN = re.compile(r"\ball\b", re.IGNORECASE)
GENERAL_STATEMENT_PATTERN = re.compile(r"\b(?:are|all|each|every|must|should)\b", re.IGNORECASE)
DAY_BEFORE_PATTERN = re.compile(
    r"\b(?:day|night|evening|24 hours) (?:before|prior to) (?:\w+ )?(?:class|lecture|seminar|meet)",
    re.IGNORECASE,
)


class Relevance(IntEnum):
    NONE = 0
    ALL_WORK = 1
    SAME_NOUN = 2
    SAME_NAME = 3


@dataclass(frozen=True)
class DueRule:
    subject: str
    weekday: int | None
    due_time: time | None
    is_in_class: bool
    is_day_before_class: bool
    sentence: MaskedText
    segment: Segment

    @cached_property
    def key(self) -> TitleKey:
        return build_title_key(self.subject)

    def measure_relevance(self, key: TitleKey, kind: AssignmentKind) -> Relevance:
        subject_words, title_words = self.key.words - NEUTRAL_WORDS, key.words - NEUTRAL_WORDS
        if not subject_words or not self.key.numbers <= key.numbers:
            return Relevance.NONE
        if self.key.words <= key.words or self.key.initials in key.words:
            return Relevance.SAME_NAME
        is_event = kind in (AssignmentKind.EXAM, AssignmentKind.QUIZ) or "presentation" in key.words
        if subject_words <= GENERIC_WORDS and not subject_words <= title_words:
            is_routine = "homework" in subject_words or self.key.words & {"weekly", "daily"}
            is_covered = kind is AssignmentKind.HOMEWORK if is_routine else not is_event
            is_online_quiz = kind is AssignmentKind.QUIZ and "work" in subject_words
            return Relevance.ALL_WORK if is_covered or is_online_quiz else Relevance.NONE
        is_nested = subject_words <= title_words or (title_words and title_words <= subject_words)
        is_same_kind = kind is classify_kind(self.subject) or not is_event
        return Relevance.SAME_NOUN if is_nested and is_same_kind else Relevance.NONE


def find_due_rules(clause: Clause) -> Iterator[DueRule]:
    sentence, segment = clause.text, clause.segment
    if segment.role is Role.DUE and segment.row_details.masked and not segment.anchor:
        sentence = sentence.append_text(DUE_TEXT).append_text(segment.row_details)
    cue = DUE_WORD_PATTERN.search(sentence.masked) or RULE_CUE_PATTERN.search(sentence.masked)
    if not cue or not _is_general(sentence, segment, cue):
        return
    rule_end = RULE_END_PATTERN.search(sentence.masked, cue.end())
    predicate = sentence.get_slice(cue.start(), rule_end.start() if rule_end else None)
    weekday, due_time = next(iter(predicate.weekdays), None), next(iter(predicate.times), None)
    is_day_before = bool(DAY_BEFORE_PATTERN.search(predicate.masked))
    is_in_class = not is_day_before and bool(IN_CLASS_PATTERN.search(predicate.masked))
    if weekday or due_time or is_in_class or is_day_before:
        for subject in _list_subjects(cue, clause):
            yield DueRule(subject, weekday, due_time, is_in_class, is_day_before, sentence, segment)


def select_rules(rules: Sequence[DueRule], key: TitleKey, kind: AssignmentKind) -> list[DueRule]:
    """Return the rules that apply to the title with `key`, the most specific first."""
    ranked_rules = [(rule.measure_relevance(key, kind), rule) for rule in rules]
    ranked_rules.sort(key=lambda pair: -pair[0])
    return [rule for relevance, rule in ranked_rules if relevance]


def _is_general(sentence: MaskedText, segment: Segment, cue: re.Match[str]) -> bool:
    if LATE_POLICY_PATTERN.search(sentence.masked, 0, cue.start()):
        return False
    if sentence.dates:
        return (
            bool(sentence.weekdays)
            and GENERAL_STATEMENT_PATTERN.search(sentence.masked) is not None
        )
    return not segment.anchor or GENERAL_STATEMENT_PATTERN.search(sentence.masked) is not None


def _list_subjects(cue: re.Match[str], clause: Clause) -> list[str]:
    text = cue.string
    phrases = find_noun_phrases(text)
    subjects = [phrase.text for phrase in phrases if phrase.end <= cue.start()]
    if ALL_WORK_PATTERN.search(text, 0, cue.end() + len(" dates")):
        subjects.append("work")
    objects = [phrase.text for phrase in phrases if phrase.start - cue.end() < MAX_OBJECT_DISTANCE]
    subjects = subjects or objects[:1]
    is_generic = all(build_title_key(subject).words <= {"assignment"} for subject in subjects)
    antecedent = is_generic and not UNIVERSAL_PATTERN.search(text) and find_antecedent(clause)
    return [antecedent, *subjects] if antecedent else subjects
