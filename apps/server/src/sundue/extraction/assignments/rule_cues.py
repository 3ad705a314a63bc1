"""Finds the word that makes a sentence a rule about when work is due."""

import re

from sundue.extraction.schedule.masking import TIME_MARK, WEEKDAY_MARK
from sundue.extraction.schedule.segment import Role
from sundue.extraction.vocabulary import CLASS_ACTIVITY_NOUN, DUE_CUE, EXAM_NOUN, NOUN, QUIZ_NOUN

WHEN = f"[{TIME_MARK}{WEEKDAY_MARK}]"
HAND_IN_VERB = (
    r"\b(?:completed?|finished|e-?mailed|received|sent|close|locks?|shuts?|cut-?off|collect|be in"
    r"|accepted(?= until| after)|late if|(?<!will be )posted by)\b"
)
OBLIGATION = r"\b(?:must|should|needs?|required|expected|please|you|students)\b|^(?:e-?mail|post)\b"
TEST_NOUN = rf"\b(?:{EXAM_NOUN}|{QUIZ_NOUN})\b"
TEST_VERB = (
    r"held|given|taken?|takes place|administered|scheduled|happen|occur|runs?"
    r"|(?:starts?|begins?)(?: \w+ly)? at|(?:are|will be)(?= (?:on|in|at|from)\b| \W)"
    rf"|there will be(?! no)|we will have|(?:until|every)(?= {WHEN})"
    r"|(?:open|available)(?= from| between)"
)
OTHER_SUBJECT = (
    r"late(?! if| penalt)|extensions?|requests?|corrections|regrade\w*|make-?up|e-?mails"
    r"|office hours|(?:for|can) help|sessions|cent(?:er|re)|disability|access codes?|for example"
    rf"|(?:{TEST_NOUN}|homework) (?:review|question)s?"
)
INSTRUCTOR_ACTION = (
    r"I will (?:post|assign|send|return)|solutions?\b.*\b(?:posted|available)"
    r"|(?:graded|returned|released|available|will be posted) by"
)
CONDITION = r"(?<!late )if\b(?!.*(?:,| not ))"
# "Late work: Essays are due at 5 pm", "Late work is refused, and essays are due at 5 pm"
NEW_STATEMENT = r":| [-\u2013\u2014] |, (?:and|so) |\band (?:\w+ ){0,3}due$"

DUE_WORD_PATTERN = re.compile(r"\bdue\b(?! dates?| to|\W?$)", re.IGNORECASE)
HAND_IN_PATTERN = re.compile(rf"{DUE_CUE}(?! dates?:)|{HAND_IN_VERB}", re.IGNORECASE)
OBLIGATION_PATTERN = re.compile(OBLIGATION, re.IGNORECASE)
DAY_LIMIT_PATTERN = re.compile(
    rf"\b(?:by|until|before|than|each|every)(?= {WEEKDAY_MARK})", re.IGNORECASE
)
WORK_REFERENCE_PATTERN = re.compile(rf"{NOUN}|\b(?:them|these|it|work|must be)\b", re.IGNORECASE)
TIME_LIMIT_PATTERN = re.compile(
    rf"\b(?:by|before|later than|have until)(?= {TIME_MARK})", re.IGNORECASE
)
TEST_SUBJECT_PATTERN = re.compile(
    rf"{TEST_NOUN}|^(?:they|these|both)\b.*{TIME_MARK}", re.IGNORECASE
)
TEST_VERB_PATTERN = re.compile(rf"\b(?:{TEST_VERB}|in-class(?= {TEST_NOUN}))\b", re.IGNORECASE)
# "Homework: Fridays, 5 pm". "Labs: Fridays, 2 pm" is a class time unless it is listed as due.
WORK_LABEL_PATTERN = re.compile(
    rf"^\W*(?:\w+ )?(?!{CLASS_ACTIVITY_NOUN}){NOUN}(?: times?)?:", re.IGNORECASE
)
LABEL_END_PATTERN = re.compile(rf":(?= (?:\w+,? )?{WHEN})")
# Each cue counts only in a sentence that matches its context. The first match decides.
CONTEXT_AND_CUE_PATTERNS = (
    (OBLIGATION_PATTERN, DAY_LIMIT_PATTERN),
    (WORK_REFERENCE_PATTERN, TIME_LIMIT_PATTERN),
    (TEST_SUBJECT_PATTERN, TEST_VERB_PATTERN),
    (WORK_LABEL_PATTERN, LABEL_END_PATTERN),
)
OTHER_POLICY_PATTERN = re.compile(
    rf"\b(?:{OTHER_SUBJECT}|{INSTRUCTOR_ACTION}|{CONDITION})\b(?!.*(?:{NEW_STATEMENT}))",
    re.IGNORECASE,
)
LATENESS_PATTERN = re.compile(
    rf"\bafter (?:the )?{TIME_MARK}+ (?:on the due date|deadline|[\w ]*(?:is|be|ed) late\b)",
    re.IGNORECASE,
)
REDUCED_CREDIT_PATTERN = re.compile(r"\b(?:half|partial|reduced) credit\b", re.IGNORECASE)


def find_rule_cue(text: str, role: Role) -> re.Match[str] | None:
    cue = _find_any_cue(text, role)
    return None if cue is None or _is_other_policy(cue) else cue


def _find_any_cue(text: str, role: Role) -> re.Match[str] | None:
    if cue := DUE_WORD_PATTERN.search(text) or HAND_IN_PATTERN.search(text):
        return cue
    for context_pattern, cue_pattern in CONTEXT_AND_CUE_PATTERNS:
        if (cue := cue_pattern.search(text)) and context_pattern.search(text):
            return cue
    return LABEL_END_PATTERN.search(text) if role is Role.DUE else None


def _is_other_policy(cue: re.Match[str]) -> bool:
    """A policy on late work states the deadline only where it defines what is late."""
    text = cue.string
    if LATENESS_PATTERN.search(text):
        return False
    is_about_late_work = cue.re is not DUE_WORD_PATTERN and REDUCED_CREDIT_PATTERN.search(text)
    return bool(is_about_late_work or OTHER_POLICY_PATTERN.search(text, 0, cue.end()))
