"""Finds the coursework that a rule is about."""

import re

from sundue.extraction.assignments.antecedents import find_antecedent
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.due_rules import ALL_WORK
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.title_phrases import select_title_phrase
from sundue.extraction.schedule.masking import TIME_MARK

MAX_OBJECT_DISTANCE = 50
MAX_ALL_WORK_OBJECT_LENGTH = len(" all materials")

ALL_WORK_PATTERN = re.compile(
    r"\b(?:(?:all|written|graded|course|week.s|your|^) ?(?:work|activities|tasks)"
    r"|everything|anything|all (?:of )?the(?:se| above)|all materials"
    r"|items|deadlines|submissions|due dates|modules?)\b",
    re.IGNORECASE,
)
REFERENCE = r"they|these|this|it|each|both|all|solutions|answers|problems|files"
UNKNOWN_SUBJECT_PATTERN = re.compile(
    rf"(?:all |the |your )?+(?!(?:{REFERENCE}) )((?:[\w-]+ ){{1,3}})"
    r"(?:(?:is|are) due|(?<=s )must be \w+ed)",
    re.IGNORECASE,
)
DEMONSTRATIVE_PATTERN = re.compile(r"\bthe(?:y|se)\b", re.IGNORECASE)
MATERIAL_PATTERN = re.compile(r"\b(?:readings?|slides|videos|notes|(?<= )e-?mail)\b", re.IGNORECASE)
UNIVERSAL_PATTERN = re.compile(r"\b(?:all|any|anything|everything|always)\b", re.IGNORECASE)
ANY_DEADLINE_PATTERN = re.compile(
    r"^\W*due\b.*\bunless\b|^\*+ ?due\b|\bdue time\b|\bthe (?:deadline|cut-?off) is\b",
    re.IGNORECASE,
)
VAGUE_SUBJECT_PATTERN = re.compile(rf"assignments?|{ALL_WORK}", re.IGNORECASE)
VAGUE_HEADING_PATTERN = re.compile(r"\band\b|[,&/]", re.IGNORECASE)


def list_rule_subjects(cue: re.Match[str], clause: Clause) -> list[str]:
    """Return the coursework that the sentence of `cue` names, or else that of its section."""
    text = cue.string
    subjects = _list_named_subjects(cue)
    if not subjects and MATERIAL_PATTERN.search(text, 0, cue.start()):
        return []
    if DEMONSTRATIVE_PATTERN.search(text, 0, cue.start()) and not find_antecedent(clause):
        # The heading is an unfamiliar name, such as that of a homework platform.
        return [*subjects, select_title_phrase(clause.segment.subject)]
    is_vague = all(map(VAGUE_SUBJECT_PATTERN.fullmatch, subjects))
    if subjects and (UNIVERSAL_PATTERN.search(text) or not is_vague):
        return subjects
    # Under the heading "Homework", "they" and "assignments" both mean homework.
    antecedent = find_antecedent(clause)
    if antecedent is None:
        return subjects or ([ALL_WORK] if ANY_DEADLINE_PATTERN.search(text) else [])
    return [antecedent] if _limits_rule(antecedent, clause) else [antecedent, *subjects]


def _limits_rule(antecedent: str, clause: Clause) -> bool:
    """A remark after a list of coursework is about the whole list, and not its last item."""
    segment = clause.segment
    is_run_in_heading = segment.text.masked.startswith(segment.subject.masked)
    is_in_section = is_run_in_heading or segment.subject is segment.heading
    return is_in_section and not VAGUE_HEADING_PATTERN.search(antecedent)


def _list_named_subjects(cue: re.Match[str]) -> list[str]:
    text = cue.string
    phrases = find_noun_phrases(text)
    subjects = [
        phrase.text
        for phrase in phrases
        if phrase.end <= cue.start() and not phrase.follows_preposition
    ]
    if subjects:
        return subjects
    if ALL_WORK_PATTERN.search(text, 0, cue.end() + MAX_ALL_WORK_OBJECT_LENGTH):
        return [ALL_WORK]
    for phrase in phrases:
        if phrase.end >= cue.end() and phrase.start - cue.end() < MAX_OBJECT_DISTANCE:
            return [phrase.text]
    if unknown_subject := UNKNOWN_SUBJECT_PATTERN.match(text):
        return [unknown_subject[1].strip()]
    # "The dropbox for each essay closes at 5 pm" gives a time, but is too indirect to move a day.
    preceding = [phrase.text for phrase in phrases if phrase.end <= cue.start()]
    return preceding[-1:] if TIME_MARK in text else []
