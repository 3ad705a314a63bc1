"""Recognises a line that only gives the date, time or weight of the titles next to it."""

import re

from sundue.extraction.schedule.anchors import COURSEWORK_PATTERN
from sundue.extraction.schedule.masking import (
    ANY_MARK,
    DATE_MARK,
    WEEK_MARK,
    WEEKDAY_MARK,
    MaskedText,
)
from sundue.extraction.schedule.roles import LIST_LABEL_PATTERN
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.schedule.subjects import DETAIL_LABEL_PATTERN
from sundue.extraction.vocabulary import NOUN, NOUN_PATTERN, TIME_ZONE

MAX_TITLE_LINE_LENGTH = 100

DETAIL_WORD = (
    r"due|dates?|deadline|time|when|weight|opens?|closes?|available|until|both|all|by|on|at|in|to"
    rf"|class|before|no later than|night|online|{TIME_ZONE}|(?:(?<=on )|(?<=in )|(?<=to )|via )\w+"
)
DETAILS_ONLY_PATTERN = re.compile(
    rf"(?=.{{0,30}}?(?:{ANY_MARK}|due\W*$))(?:\b(?:{DETAIL_WORD})\b|[^\w{WEEK_MARK}])++",
    re.IGNORECASE,
)
DUE_DAY_PATTERN = re.compile(rf"\bdue\b.*[{DATE_MARK}{WEEKDAY_MARK}]", re.IGNORECASE)
GENERIC_WORK_PATTERN = re.compile(r"^(?:assignments|deliverables|items|work) ", re.IGNORECASE)
UNIT_HEADING_PATTERN = re.compile(rf"(?:module|unit|lesson) \d(?!.*{NOUN})|\W*$", re.IGNORECASE)
SHARED_PATTERN = re.compile(r"\b(?:both|all)\b", re.IGNORECASE)
AWAITS_DATE_PATTERN = re.compile(
    rf"\b(?:due|deadline)\b[^.]*:$|\bdue (?:on|by)$|(?!assignments?:|homework:){NOUN}[^.]*:\W*$",
    re.IGNORECASE,
)
OPENING_PATTERN = re.compile(r"\b(?:opens?|available|assigned|out|released)\b", re.IGNORECASE)
DEADLINE_PATTERN = re.compile(r"\b(?:due|deadline|opens?|closes?|available|^by)\b", re.IGNORECASE)
TITLE_PATTERN = re.compile(rf"{COURSEWORK_PATTERN.pattern}|\bdue\b", re.IGNORECASE)
SCHEDULE_HEADING_PATTERN = re.compile(r"\b(?:schedule|calendar|outline)\b", re.IGNORECASE)


def is_due_label(text: MaskedText, previous: Segment | None) -> bool:
    """Return whether `text`, like "Due Sunday:", introduces the titles below it."""
    words = GENERIC_WORK_PATTERN.sub("", text.masked)
    if not DUE_DAY_PATTERN.search(words) or not DETAILS_ONLY_PATTERN.fullmatch(words):
        return False
    has_title_above = previous and not UNIT_HEADING_PATTERN.match(previous.text.masked)
    return words.endswith(":") or words != text.masked or not has_title_above


def completes_segment(text: MaskedText, previous: Segment, *, is_last: bool) -> bool:
    """Return whether `text` belongs to the title in `previous`, rather than starting an entry."""
    title = previous.text
    if not DETAILS_ONLY_PATTERN.fullmatch(text.masked) or text.masked.endswith(":"):
        return False
    # Outside a schedule, "Exams:" may be followed by any number of dates.
    if AWAITS_DATE_PATTERN.search(title.masked) and not (previous.anchor and title.dates):
        return True
    could_be_anchor = _could_be_anchor(text, previous)
    if title.dates and text.dates:
        return not could_be_anchor and OPENING_PATTERN.search(title.masked) is not None
    starts_entry = could_be_anchor and not is_last and not _is_undated_title(previous)
    return _is_title_line(previous) and not starts_entry


def is_shared_due_date(text: MaskedText, previous: Segment) -> bool:
    """Return whether the completion `text` also applies to the titles above `previous`."""
    if not DUE_DAY_PATTERN.search(text.masked):
        return False
    anchor = previous.anchor
    is_under_week = anchor is not None and not (anchor.mentions and anchor.is_one_day)
    return is_under_week or SHARED_PATTERN.search(text.masked) is not None


def _could_be_anchor(text: MaskedText, previous: Segment) -> bool:
    if not (text.dates or text.weekdays) or DEADLINE_PATTERN.search(text.masked):
        return False
    follows_title = previous.role is Role.DUE or TITLE_PATTERN.search(previous.text.masked)
    return not (follows_title and text.masked.startswith("("))


def _is_title_line(segment: Segment) -> bool:
    text = segment.text.masked
    is_sentence = text.endswith(".") and segment.subject.masked
    is_description = not segment.anchor and (is_sentence or DETAIL_LABEL_PATTERN.match(text))
    return 0 < len(text) <= MAX_TITLE_LINE_LENGTH and not is_description


def _is_undated_title(segment: Segment) -> bool:
    text = segment.text.masked
    is_heading = LIST_LABEL_PATTERN.match(text) or SCHEDULE_HEADING_PATTERN.search(text)
    return not segment.anchor and not is_heading and NOUN_PATTERN.search(text) is not None
