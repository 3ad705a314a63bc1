"""Weighs whether a title in a table or a list is an assignment, by its wording and its column."""

import re

from sundue.extraction import vocabulary
from sundue.extraction.assignments import activities
from sundue.extraction.assignments.candidate import Evidence
from sundue.extraction.assignments.clause_dates import select_due_mentions
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.non_deadlines import is_citation
from sundue.extraction.schedule.roles import is_mixed_label
from sundue.extraction.schedule.segment import Role, Segment

# "Deadlines" and "deadline scheduling" are headings or topics.
DUE_WORD_PATTERN = re.compile(
    rf"(?!deadline (?!for|to|is|on|at|of)[a-z]){vocabulary.DUE_WORD}(?! dates\b)(?<!deadlines)",
    re.IGNORECASE,
)
SUBMISSION_PATTERN = re.compile(
    rf"(?:^|[^\w ]|\band|\bto|\bplease) *{vocabulary.SUBMIT_VERB}"
    rf"|{vocabulary.NOUN}.*{vocabulary.SUBMITTED}",
    re.IGNORECASE,
)
CLASS_ACTIVITY_PATTERN = re.compile(vocabulary.CLASS_ACTIVITY_NOUN, re.IGNORECASE)
NUMBERED_NAME_PATTERN = re.compile(rf"(?:\S+ ){{0,2}}?({vocabulary.NUMBERED_NOUN})", re.IGNORECASE)
SHORT_NAME_PATTERN = re.compile(
    rf"(?:\S+ ){{0,4}}({vocabulary.NOUN})(?:\W*(?: \S+){{0,2}}$|:| [-\u2013]| o[fn] )",
    re.IGNORECASE,
)
MAJOR_WORK_PATTERN = re.compile(
    rf"(?:{vocabulary.ORDINAL_WORD}|final|midterm|in[- ]class) (?:\w+ )?"
    r"(?:paper|essay|assignment|report|draft|portfolio)",
    re.IGNORECASE,
)
SUBTITLED_WORK_PATTERN = re.compile(
    rf"(?:assignment|homework|hw|paper|essay|project|lab|milestone){vocabulary.ITEM_NUMBER}"
    r"(?: due)?\W*",
    re.IGNORECASE,
)


def weigh_evidence(title: str, event_title: str | None, clause: Clause) -> Evidence | None:
    text, segment = clause.text, clause.segment
    if segment.row_details.dates and segment.previous_text and _is_description(title, clause):
        return None
    if DUE_WORD_PATTERN.search(f"{segment.row_details.masked} {text.masked}"):
        is_reading = is_citation(title, text.masked) and segment.role is Role.DUE
        return Evidence.UNKNOWN_NAME if is_reading else Evidence.DUE_WORD
    if _is_row_of_assignment_table(segment) and not clause.earlier_text:
        return Evidence.DUE_COLUMN
    if SUBMISSION_PATTERN.search(text.masked):
        return Evidence.SUBMIT_VERB
    if _is_activity(title, event_title, clause) or _is_released(event_title, clause):
        return None
    if event_title:
        return Evidence.DUE_COLUMN if segment.role is Role.DUE else Evidence.EVENT
    if segment.role is Role.RELEASED or _is_description(title, clause):
        return None
    if text.weights and text.dates:
        return Evidence.DUE_COLUMN
    if segment.role in (Role.DUE, Role.COURSEWORK):
        return _weigh_listed_title(title, clause)
    return _weigh_name(title, clause)


def _is_row_of_assignment_table(segment: Segment) -> bool:
    """Such a row has a date and either a weight or the headers "Assignment" and "Due"."""
    label = segment.label.masked
    has_headers = vocabulary.NOUN_PATTERN.match(label) and DUE_WORD_PATTERN.search(label)
    is_assignment = segment.row_details.weights or (has_headers and not is_mixed_label(label))
    return bool(segment.row_details.dates and is_assignment)


def _is_activity(title: str, event_title: str | None, clause: Clause) -> bool:
    if event_title:
        return activities.is_event_activity(title, event_title)
    if clause.segment.role in (Role.DUE, Role.COURSEWORK):
        return activities.is_listed_activity(title)
    return activities.is_activity(title)


def _is_released(event_title: str | None, clause: Clause) -> bool:
    """A release cue applies to an event only if it is adjacent: not in "Quiz 1, HW 2 out"."""
    text = clause.text.masked
    if event_title:
        before, _, after = text.partition(event_title)
        text = " ".join([*before.split()[-1:], event_title, *after.split()[:2]])
    return bool(vocabulary.RELEASE_CUE_PATTERN.search(text)) and not select_due_mentions(
        clause.text
    )


def _is_description(title: str, clause: Clause) -> bool:
    """Return whether `title` only says more about the assignment that is named before it."""
    segment = clause.segment
    if clause.text.dates or vocabulary.NUMBERED_NOUN_PATTERN.search(title):
        return False
    previous_text = "" if segment.is_list_item else segment.previous_text
    if vocabulary.NOUN_PATTERN.search(title):
        return SUBTITLED_WORK_PATTERN.fullmatch(previous_text) is not None
    is_later_sentence = clause.earlier_text.rstrip().endswith(".")
    return is_later_sentence or vocabulary.NUMBERED_NOUN_PATTERN.search(previous_text) is not None


def _weigh_listed_title(title: str, clause: Clause) -> Evidence | None:
    """Weigh a title under a header such as "Due" or "Assignments"."""
    segment = clause.segment
    is_mixed = is_mixed_label(segment.label.masked)
    name = NUMBERED_NAME_PATTERN.match(title) or SHORT_NAME_PATTERN.match(title)
    if name is None or is_citation(title, clause.text.masked):
        return Evidence.UNKNOWN_NAME
    if segment.role is Role.DUE:
        return Evidence.DUE_COLUMN
    is_class_activity = CLASS_ACTIVITY_PATTERN.match(title, name.start(1))
    return Evidence.UNKNOWN_NAME if is_mixed and is_class_activity else Evidence.COURSEWORK_COLUMN


def _weigh_name(title: str, clause: Clause) -> Evidence | None:
    """Weigh a title that stands beside a date with no due cue and no telling header."""
    name = NUMBERED_NAME_PATTERN.match(title)
    if clause.text.weights or (clause.text.dates and not clause.segment.anchor):
        name = name or SHORT_NAME_PATTERN.match(title)
    is_coursework = name and not CLASS_ACTIVITY_PATTERN.match(title, name.start(1))
    if is_citation(title, clause.text.masked) or clause.segment.role is Role.READING:
        return None
    return Evidence.NAME_ONLY if is_coursework or MAJOR_WORK_PATTERN.fullmatch(title) else None
