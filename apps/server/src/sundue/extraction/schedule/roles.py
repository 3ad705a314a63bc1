"""Reads the role of a column from its header, and of a list from its label."""

import re

from sundue.extraction.schedule.segment import Role

DUE = r"due|deadlines?|deliverables?|submi(?:t|ssions?)|(?:turn|hand)[- ]in|^in$"
COURSEWORK = (
    r"assignments?|homeworks?|hws?|assessments?|evaluations?(?! criteria)|problem sets?|psets?"
    r"|quiz(?:zes)?|exams?|tests?|projects?|milestones?|tasks?|to[- ]dos?|requirements?"
    r"|(?:course)?work|components?|essays?|writing|graded|(?:important|key) dates"
)
RELEASED = (
    r"assign(?:ed)?|released?|(?:handed |given )?out|posted|issued|opens?|available|starts?"
    r"|for next \w+"
)
READING = r"readings?|read|chapters?|text(?:book)?s?|watch|videos?|resources?|materials?"
TOPIC = (
    r"topics?|themes?|lectures?|subjects?|contents?|agenda|schedule|calendar|in[- ]class"
    r"|class activit(?:y|ies)"
)
LABEL_MODIFIER = (
    r"required|recommended|optional|suggested|weekly|team|assigned|what(?:'s| is)|items?"
)
LABEL_WORD = rf"(?:{DUE}|{COURSEWORK}|{RELEASED}|{READING}|{TOPIC}|{LABEL_MODIFIER})\b"
LABEL = rf"{LABEL_WORD}(?:\(s\))?(?:(?:[ /&]|and)+(?:{LABEL_WORD}|dates|today|this week)){{0,3}}"
SINGLE_ITEM = r"(?:quiz|exam|test|project|essay)(?: due)?$"
LIST_INTRODUCTION = r".*\b(?:deadlines|due dates)\b[^.]*:$"

DUE_PATTERN = re.compile(rf"\b(?:{DUE})\b", re.IGNORECASE)
DUE_LATER_PATTERN = re.compile(r"\bdue\b.*\b(?:next|following)\b(?! dates)", re.IGNORECASE)
COURSEWORK_PATTERN = re.compile(rf"\b(?<!reading )(?:{COURSEWORK})\b", re.IGNORECASE)
RELEASED_PATTERN = re.compile(rf"\b(?:{RELEASED})\b(?![- ]of)", re.IGNORECASE)
READING_PATTERN = re.compile(rf"\b(?:{READING})\b", re.IGNORECASE)
TOPIC_PATTERN = re.compile(rf"\b(?:{TOPIC})\b", re.IGNORECASE)
LIST_LABEL_PATTERN = re.compile(
    rf"\W*(?!{SINGLE_ITEM}){LABEL} ?(?::\s*|\t|$)|{LIST_INTRODUCTION}", re.IGNORECASE
)


def is_mixed_label(label: str) -> bool:
    """Return whether readings or topics share the column with coursework."""
    return bool(READING_PATTERN.search(label) or TOPIC_PATTERN.search(label))


def classify_label(label: str) -> Role:
    is_reading, is_released = READING_PATTERN.search(label), RELEASED_PATTERN.search(label)
    if DUE_PATTERN.search(label):
        is_all_due = not (is_mixed_label(label) or is_released or DUE_LATER_PATTERN.search(label))
        return Role.DUE if is_all_due else Role.COURSEWORK
    if is_released and not is_reading:
        return Role.RELEASED
    if COURSEWORK_PATTERN.search(label):
        return Role.COURSEWORK
    if TOPIC_PATTERN.search(label):
        return Role.TOPIC
    return Role.READING if is_reading else Role.NONE
