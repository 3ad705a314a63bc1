"""Completes a title from its column header: "3" under "HW" is "HW 3"."""

import re

from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.events import EVENT_PATTERN, FINAL_EXAM_PATTERN
from sundue.extraction.assignments.non_deadlines import NEGATION_PATTERN, READING_PATTERN
from sundue.extraction.schedule.roles import is_mixed_label
from sundue.extraction.schedule.segment import Role
from sundue.extraction.vocabulary import (
    EXAM_NOUN,
    NOUN_PATTERN,
    NUMBERED_NOUN,
    ROMAN_NUMERAL,
    convert_to_singular,
)

GENERIC_NOUNS = ("assignment", "assessment", "deliverable", "evaluation", "milestone")

ITEM_NUMBER_PATTERN = re.compile(rf"#? ?(\d\d?[a-d]?|{ROMAN_NUMERAL})", re.IGNORECASE)
STAGE = r"(?:(?:rough|first|final) )?draft|outline|proposal|revision|peer review"
STAGE_PATTERN = re.compile(rf"{STAGE}|final(?: version| copy)?", re.IGNORECASE)
STAGE_HEADER_PATTERN = re.compile(rf"\b({STAGE})\b", re.IGNORECASE)
STAGED_WORK_PATTERN = re.compile(rf"(?!{EXAM_NOUN}){NUMBERED_NOUN}(?=:)", re.IGNORECASE)
CHECK_MARK_PATTERN = re.compile(r"[*\u2217\u221a\u2713\u2714x]|yes", re.IGNORECASE)


def build_column_title(phrase: str, clause: Clause) -> str | None:
    """Return the title for `phrase`, which has no coursework noun, if its header supplies one."""
    segment = clause.segment
    nouns = NOUN_PATTERN.findall(segment.label.original)
    is_coursework = segment.role in (Role.DUE, Role.COURSEWORK)
    if not (nouns and is_coursework) or is_mixed_label(segment.label.masked) or clause.earlier_text:
        return None
    noun = convert_to_singular(nouns[0])
    if number := ITEM_NUMBER_PATTERN.fullmatch(phrase):
        return None if "." in clause.text.masked or segment.previous_text else f"{noun} {number[1]}"
    if len(nouns) > 1 or noun.lower() in GENERIC_NOUNS:
        return None
    if CHECK_MARK_PATTERN.fullmatch(clause.text.masked):
        return noun
    is_subject = phrase and not any(
        pattern.match(phrase) for pattern in (NEGATION_PATTERN, READING_PATTERN, FINAL_EXAM_PATTERN)
    )
    names_items = segment.role is Role.DUE or noun.lower() == "quiz"
    if not (is_subject and names_items):
        return None
    return f"{phrase} {noun}" if EVENT_PATTERN.match(noun) else f"{noun}: {phrase}"


def qualify_stage(title: str, clause: Clause) -> str:
    """Name both the work and its stage, as "Essay 1: ..." or a "Draft due" header gives one."""
    if STAGE_PATTERN.fullmatch(title):
        work = STAGED_WORK_PATTERN.search(clause.earlier_text)
        return f"{work[0]} {title}" if work else title
    stage = STAGE_HEADER_PATTERN.search(clause.segment.label.masked)
    return f"{title} {stage[1].lower()}" if stage and clause.segment.row_details.dates else title
