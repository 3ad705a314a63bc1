"""Decides whether a weekly time is a class, office hours, or nothing for the calendar."""

import re
from dataclasses import dataclass
from datetime import time

from sundue.extraction.sessions.context import (
    get_field_label,
    get_sentence_after,
    get_sentence_before,
    is_prose,
    iterate_labels_above,
    list_row_labels,
)
from sundue.extraction.sessions.meeting_times import MeetingTime
from sundue.kinds import ClassSessionKind

LABELLED_CONFIDENCE = 0.95
UNDER_HEADING_CONFIDENCE = 0.85
TITLE_BLOCK_CONFIDENCE = 0.75
UNLABELLED_CONFIDENCE = 0.5
TITLE_BLOCK_LINE_COUNT = 25
MAX_CLASS_HOURS = 5

OFFICE_HOURS = (
    r"(?:office|student|drop[- ]?in|walk[- ]?in|consult\w+|visiting|conference|tas?)"
    r"\W{0,2}(?:h(?:ou)?rs?|times?)|(?:ta|help|drop[- ]?in) sessions?|open (?:meeting|door)"
    r"|office(?= ?:|$| location)|my office|oh|consultations?|availability|(?:am|be) available"
)
LAB = r"(?<!computer )lab(?:s|orator(?:y|ies))?|practicals?"
DISCUSSION = (
    r"discussions?|recitations?|tutorials?|precepts?|problem[- ](?:solving )?sessions?"
    r"|quiz sections?"
)
LECTURE = (
    r"lectures?(?: ?(?:/|&|and) ?(?:lab\w*|discussions?))?|lec|seminars?|studio"
    r"|(?<!after )(?<!before )(?<!of )class(?:es)?"
    r"|course (?:meet\w*|times?|days?|hours|schedule|info\w*|details)"
    r"|meeting (?:times?|days?|schedule|info\w*)"
)
# These words say that something meets, but a more specific word nearby says what.
MEETING = r"meet(?:s|ings?)?|times?|days?|when|schedule|sections?|sessions?"
ONE_OFF_EVENT = r"exam\w*|midterms?|finals?|tests?|quiz(?:zes)?|due|deadlines?|submit\w*|review"
SERVICE = (
    r"tutoring|help ?(?:desk|room|center|line)|hotline|business hours"
    r"|(?:counsel\w+|disability|psychological) services|tech\w* support"
    r"|(?:writing|counsel\w+|health|success|resource|testing) cent(?:er|re)"
    r"|(?:is|are) open|respon[ds]\w*"
    r"|supplemental instruction|hours of operation|pantry"
)

KIND_PATTERN = re.compile(
    rf"\b(?:(?P<office_hours>{OFFICE_HOURS})|(?P<lecture>{LECTURE})|(?P<lab>{LAB})"
    rf"|(?P<discussion>{DISCUSSION})|(?P<excluded>{ONE_OFF_EVENT}|{SERVICE}))\b",
    re.IGNORECASE,
)
GROUPS_BY_SPECIFICITY = ("office_hours", "excluded", "lab", "discussion", "lecture")
VERB_PATTERN = re.compile(r"\b(?:is|are|will|must|by|due)\b", re.IGNORECASE)
MEETING_PATTERN = re.compile(rf"\b(?:{MEETING})\b", re.IGNORECASE)
MEETING_VERB_PATTERN = re.compile(r"\b(?:meets?|held|convenes?|takes? place)\b", re.IGNORECASE)
EXCLUDED_SENTENCE_PATTERN = re.compile(
    rf"\b(?:due|deadlines?|submit\w*|{SERVICE})\b", re.IGNORECASE
)
TRAILING_LABEL_PATTERN = re.compile(
    r"[^()\d]*\(([^()\d]{2,25})\)|[\s:,-]+([a-z ]+)$", re.IGNORECASE
)


@dataclass(frozen=True)
class Classification:
    kind: ClassSessionKind
    confidence: float


def classify_meeting_time(meeting_time: MeetingTime) -> Classification | None:
    """Let the nearest keyword decide; return None for deadlines, exams and services."""
    sentence_before = get_sentence_before(meeting_time)
    if _is_business_hours(meeting_time) or _is_unrelated_sentence(meeting_time, sentence_before):
        return None
    row_labels = list_row_labels(meeting_time.cursor)
    group = (
        _classify_label(_get_trailing_label(meeting_time))
        or _classify_label(get_field_label(sentence_before))
        or next(reversed(_list_groups(sentence_before)), None)
        or next(filter(None, map(_classify_label, row_labels)), None)
    )
    if group:
        return _build_classification(group, LABELLED_CONFIDENCE)
    if is_prose(sentence_before) and not MEETING_VERB_PATTERN.search(sentence_before):
        return None
    return _classify_by_labels_above(meeting_time, " ".join([sentence_before, *row_labels]))


def _is_unrelated_sentence(meeting_time: MeetingTime, sentence_before: str) -> bool:
    sentence = f"{sentence_before} {get_sentence_after(meeting_time)}"
    is_about_meeting = MEETING_VERB_PATTERN.search(sentence) is not None
    # A single time in a sentence is usually when something is posted or due.
    if meeting_time.end_time is None and VERB_PATTERN.search(sentence) and not is_about_meeting:
        return True
    return is_prose(sentence) and EXCLUDED_SENTENCE_PATTERN.search(sentence_before) is not None


def _classify_by_labels_above(meeting_time: MeetingTime, own_text: str) -> Classification | None:
    has_meeting_label = MEETING_PATTERN.search(own_text) is not None
    for label in iterate_labels_above(meeting_time.cursor):
        # "Time: ..." is a sibling of the field "Office hours: ...", but a child of that heading.
        is_room = label.text.lower() == "office" and "hours" not in own_text.lower()
        is_sibling = label.has_value and (has_meeting_label or is_room)
        if not is_sibling and (group := _classify_label(label.text)):
            return _build_classification(group, UNDER_HEADING_CONFIDENCE)
        has_meeting_label |= MEETING_PATTERN.search(label.text) is not None
    if has_meeting_label:
        return Classification(ClassSessionKind.LECTURE, UNDER_HEADING_CONFIDENCE)
    return _classify_unlabelled(meeting_time)


def _classify_unlabelled(meeting_time: MeetingTime) -> Classification | None:
    has_several_weekdays = len(meeting_time.weekdays) > 1
    is_explicit_range = meeting_time.is_explicit and meeting_time.end_time is not None
    is_in_title_block = meeting_time.cursor.line_index < TITLE_BLOCK_LINE_COUNT
    if is_in_title_block and (has_several_weekdays or is_explicit_range):
        return Classification(ClassSessionKind.LECTURE, TITLE_BLOCK_CONFIDENCE)
    if has_several_weekdays and is_explicit_range:
        return Classification(ClassSessionKind.LECTURE, UNLABELLED_CONFIDENCE)
    return None


def _list_groups(text: str) -> list[str | None]:
    return [match.lastgroup for match in KIND_PATTERN.finditer(text)]


def _classify_label(label: str) -> str | None:
    """Return the most specific group of KIND_PATTERN in `label`: "lab" for "Lab class"."""
    groups = _list_groups(label)
    return next((group for group in GROUPS_BY_SPECIFICITY if group in groups), None)


def _build_classification(group: str, confidence: float) -> Classification | None:
    return None if group == "excluded" else Classification(ClassSessionKind(group), confidence)


def _get_trailing_label(meeting_time: MeetingTime) -> str:
    """Return the "lab" of "Fri 1-4 (lab)"."""
    match = TRAILING_LABEL_PATTERN.match(meeting_time.text_after.partition("\t")[0])
    label = (match[1] or match[2]) if match else ""
    return label if KIND_PATTERN.fullmatch(label) else ""


def _is_business_hours(meeting_time: MeetingTime) -> bool:
    hour_count = (meeting_time.end_time or time.min).hour - meeting_time.start_time.hour
    return hour_count > MAX_CLASS_HOURS
