"""General rules such as "Homework is due on Fridays at 5 pm"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import time

from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.sentences import find_heading_title
from sundue.extraction.assignments.title_keys import build_title_key
from sundue.extraction.schedule.masking import TIME_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.vocabulary import DUE_CUE, IN_CLASS_PATTERN, RELEASE_CUE
from sundue.kinds import AssignmentKind

GENERIC_WORDS = frozenset({"assignment", "homework", "work"})
NEUTRAL_WORDS = frozenset(
    {
        "weekly",
        "written",
        "writing",
        "graded",
        "online",
        "course",
        "other",
        "daily",
        "brief",
        "short",
    }
)

RULE_CUE_PATTERN = re.compile(
    rf"{DUE_CUE}|\b(?:completed?|taken|held|given|posted by|by(?= [{TIME_MARK}{WEEKDAY_MARK}])|there will be|take place)\b",
    re.IGNORECASE,
)
DUE_WORD_PATTERN = re.compile(r"\bdue\b(?! dates?| to)", re.IGNORECASE)
RULE_END_PATTERN = re.compile(rf";|\b(?:but|unless|late|except)\b|{RELEASE_CUE}", re.IGNORECASE)
LATE_POLICY_PATTERN = re.compile(
    r"\b(?:late|extensions?|if|solutions?|regrade\w*)\b", re.IGNORECASE
)
ALL_WORK_PATTERN = re.compile(
    r"\b(?:work|everything|deadlines|submissions|due dates)\b", re.IGNORECASE
)
GENERAL_STATEMENT_PATTERN = re.compile(
    r"\b(?:are|all|each|every|must|should|will)\b", re.IGNORECASE
)
DUE_TEXT = MaskedText("due", "due")
PRECEDING_PATTERN = re.compile(
    r"\b(?:before|prior to|preceding) (?:the |each |our )?(?:class|lecture|seminar|meeting)|\breadings?\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class DueRule:
    subject: str
    weekday: int | None
    due_time: time | None
    is_in_class: bool
    is_before_class: bool
    sentence: MaskedText
    segment: Segment

    def measure_relevance(self, title: str, kind: AssignmentKind) -> int:
        """Return 2 if the subject names `title`, 1 if it covers all such work, and else 0."""
        subject_key, title_key = build_title_key(self.subject), build_title_key(title)
        subject_words = subject_key.words - NEUTRAL_WORDS
        title_words = title_key.words - NEUTRAL_WORDS
        if subject_key.has_other_number(title_key) or not subject_words:
            return 0
        if subject_words <= title_words or (title_words and title_words <= subject_words):
            return 2
        is_submitted = (
            kind not in (AssignmentKind.EXAM, AssignmentKind.QUIZ)
            and "presentation" not in title_words
        )
        if "homework" in subject_words:
            return int(subject_words <= GENERIC_WORDS and kind is AssignmentKind.HOMEWORK)
        is_online_quiz = kind is AssignmentKind.QUIZ and "work" in subject_words
        return int(subject_words <= GENERIC_WORDS and (is_submitted or is_online_quiz))


def find_due_rules(sentence: MaskedText, segment: Segment) -> Iterator[DueRule]:
    if segment.role is Role.DUE and segment.row_details.masked and not segment.anchor:
        sentence = sentence.append_text(DUE_TEXT).append_text(segment.row_details)
    cue = DUE_WORD_PATTERN.search(sentence.masked) or RULE_CUE_PATTERN.search(sentence.masked)
    if not cue or sentence.dates or LATE_POLICY_PATTERN.search(sentence.masked, 0, cue.start()):
        return
    if segment.anchor and not GENERAL_STATEMENT_PATTERN.search(sentence.masked):
        return
    rule_end = RULE_END_PATTERN.search(sentence.masked, cue.end())
    predicate = sentence.get_slice(cue.start(), rule_end.start() if rule_end else None)
    is_in_class = bool(IN_CLASS_PATTERN.search(predicate.masked))
    if not (predicate.weekdays or predicate.times or is_in_class):
        return
    for subject in _list_subjects(sentence.masked, cue, segment):
        yield DueRule(
            subject=subject,
            weekday=next(iter(predicate.weekdays), None),
            due_time=next(iter(predicate.times), None),
            is_in_class=is_in_class,
            is_before_class=bool(PRECEDING_PATTERN.search(sentence.masked)),
            sentence=sentence,
            segment=segment,
        )


def select_rules(rules: Sequence[DueRule], title: str, kind: AssignmentKind) -> list[DueRule]:
    """Return the rules that apply to `title`, the most specific first."""
    ranked_rules = [(rule.measure_relevance(title, kind), rule) for rule in rules]
    ranked_rules.sort(key=lambda pair: -pair[0])
    return [rule for relevance, rule in ranked_rules if relevance]


def _list_subjects(text: str, cue: re.Match[str], segment: Segment) -> list[str]:
    phrases = list(find_noun_phrases(text))
    subjects = [phrase.text for phrase in phrases if phrase.end <= cue.start()]
    if ALL_WORK_PATTERN.search(text, 0, cue.end()):
        subjects.append("work")
    subjects = subjects or [phrase.text for phrase in phrases[:1] if phrase.start - cue.end() < 50]
    heading_title = find_heading_title(segment)
    is_generic = all(build_title_key(subject).words <= {"assignment"} for subject in subjects)
    if heading_title and is_generic and not re.search(r"\ball\b", text, re.IGNORECASE):
        return [heading_title, *subjects]
    return subjects
