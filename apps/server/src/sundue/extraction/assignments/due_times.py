"""Reads the time of day at which a text says that work is due."""

import re
from dataclasses import dataclass
from datetime import time, timedelta

from sundue.extraction.assignments.title_keys import SPELLINGS
from sundue.extraction.clock_times import find_clock_times
from sundue.extraction.schedule.deadline_times import LAST_MINUTE
from sundue.extraction.schedule.masking import TIME_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.vocabulary import DUE_CUE, NUMBER_WORD, RELEASE_CUE

MAX_CUE_DISTANCE = 45

MEETING = r"(?:class|lecture|seminar|(?P<lab>lab(?:oratory)?))"
MEETING_MODIFIER = (
    r"(?:(?:the|our|your|each|every|that|next|regular(?:ly)?|normal|usual|scheduled"
    rf"|(?:{WEEKDAY_MARK}+|day|week)(?:['\u2019]s)?)[ -])*"
)
DURING = r"(?:in|during)[ -]"
AT_START = r"(?:beginning|start|first \w+ minutes) of "
BEFORE = r"(?:before|prior to|by(?: the time)?|when) (?:(?:you come|coming|arriving) to )?"
LEAD_TIME = rf"(?P<count>[1-9]\d?|an?|{NUMBER_WORD}) (?P<unit>hour|min)\w* (?:before|prior to) "
CLASS_CONTENT = (
    r"cover\w*|discuss\w*|presented|material|topics|examples|announced|assigned|returned"
)
# "On the assigned date", "must be posted by" and "the exam starts at" release nothing.
NOT_A_RELEASE = (
    r"(?<!the )(?<!which is )(?<!date )(?<!dates )(?<!must be )(?<!should be )(?<!to be )"
    r"(?!(?:starts|begins)(?: \w+ly)? at)"
)

CLASS_TIME_PATTERN = re.compile(
    rf"\b(?:{LEAD_TIME}(?:the {AT_START})?|{AT_START}|{BEFORE}|{DURING}|at (?=.{{,25}} time))"
    rf"{MEETING_MODIFIER}{MEETING}\b"
    r"(?! (?:labs?|activit|exercises|discussion|reports?|notes|manual|ends|#?\d))",
    re.IGNORECASE,
)
CLASS_CONTENT_PATTERN = re.compile(rf"\b(?:{CLASS_CONTENT})(?: \w+)? $", re.IGNORECASE)
END_OF_DAY_PATTERN = re.compile(r"\bend of (?:the )?day\b|\beod\b", re.IGNORECASE)
LAST_CUE_PATTERN = re.compile(
    rf".*(?:{DUE_CUE}|\b(?:close|(?<!ed )by|until)\b|{NOT_A_RELEASE}(?P<release>{RELEASE_CUE}))",
    re.IGNORECASE,
)
TIME_MARK_PATTERN = re.compile(f"{TIME_MARK}+")
WINDOW_GAP_PATTERN = re.compile(
    r"\W*(?:on\W+)?(?:to|until|through|[-\u2013])\W*(?:at )?", re.IGNORECASE
)


@dataclass(frozen=True)
class ClassStart:
    """A time that is stated relative to a class: "in class", "an hour before lecture"."""

    lead_time: timedelta = timedelta()
    is_lab: bool = False


DueTime = time | ClassStart


def select_due_time(text: MaskedText) -> DueTime | None:
    return select_clock_time(text) or _find_class_start(text.masked)


def select_clock_time(text: MaskedText) -> time | None:
    """Return the first time in `text` at which the work does not open."""
    gaps = TIME_MARK_PATTERN.split(text.masked)
    for value, before, after in zip(text.times, gaps, gaps[1:], strict=False):
        starts_window = value != text.times[-1] and _starts_window(before, after)
        if not (starts_window or _follows_release_cue(before)):
            return value
    if END_OF_DAY_PATTERN.search(text.masked):
        return LAST_MINUTE
    return _find_range_end(text) if text.times else None


def _find_range_end(text: MaskedText) -> time | None:
    """Read "open 9 am - 5 pm", which has one mark for both times."""
    range_ends = (found.range_end for found in find_clock_times(text.original))
    return next(filter(None, range_ends), None)


def prefer_clock_time(*due_times: DueTime | None) -> DueTime | None:
    stated_times = list(filter(None, due_times))
    return min(stated_times, key=lambda due_time: isinstance(due_time, ClassStart), default=None)


def _follows_release_cue(text_before: str) -> bool:
    cue = LAST_CUE_PATTERN.match(text_before[-MAX_CUE_DISTANCE:])
    return bool(cue and cue["release"])


def _starts_window(text_before: str, text_after: str) -> bool:
    return "between" in text_before or WINDOW_GAP_PATTERN.fullmatch(text_after) is not None


def _find_class_start(text: str) -> ClassStart | None:
    for match in CLASS_TIME_PATTERN.finditer(text):
        if not CLASS_CONTENT_PATTERN.search(text, 0, match.start()):
            return ClassStart(_parse_lead_time(match), is_lab=bool(match["lab"]))
    return None


def _parse_lead_time(match: re.Match[str]) -> timedelta:
    if not match["count"]:
        return timedelta()
    count_text = match["count"].lower()
    count = SPELLINGS.get(count_text, count_text)
    unit = timedelta(hours=1) if match["unit"].lower() == "hour" else timedelta(minutes=1)
    return unit * (int(count) if count.isdigit() else 1)
