"""Separates a clause's due dates from its release dates and the dates that an exam covers."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.vocabulary import DUE_CUE, RELEASE_CUE

MAX_CUE_DISTANCE = 45
MAX_WINDOW_WORD_COUNT = 4

COVERAGE_CUE = (
    r"\b(?:(?:cover\w*|materials?|lectures)\b[^(),]*\b(?:from|through|to|of)\W*$|covers?\W*$"
    r"|(?:since|after|not|late|review|make-?up)\b[^(),]{0,15}$)"
)
LAST_CUE_PATTERN = re.compile(
    rf".*(?:(?P<due>{DUE_CUE}|\b(?:(?<!ed )by|until)\b)|{RELEASE_CUE}(?!.*\))|{COVERAGE_CUE})",
    re.IGNORECASE,
)
LIST_GAP_PATTERN = re.compile(r"(?:\W|\b(?:and|at|on)\b)*", re.IGNORECASE)
WINDOW_END_PATTERN = re.compile(r"(?:\b(?:to|through)\b|[-\u2013])(?:\W|\bon\b)*$", re.IGNORECASE)


class DatePurpose(Enum):
    DUE = auto()
    UNSTATED = auto()
    OTHER = auto()


@dataclass
class DateGroup:
    """A date or a list of dates at `text[start:end]`."""

    start: int
    end: int
    purpose: DatePurpose
    mentions: list[DateMention]


def group_dates(text: MaskedText) -> list[DateGroup]:
    groups: list[DateGroup] = []
    for start, end, _, mention in text.marks:
        if not isinstance(mention, DateMention):
            continue
        gap = text.masked[groups[-1].end if groups else 0 : start]
        if groups and WINDOW_END_PATTERN.search(gap) and len(gap.split()) <= MAX_WINDOW_WORD_COUNT:
            groups[-1].purpose = DatePurpose.OTHER
            groups.append(DateGroup(start, end, DatePurpose.DUE, [mention]))
        elif groups and LIST_GAP_PATTERN.fullmatch(gap):
            groups[-1].mentions.append(mention)
            groups[-1].end = end
        else:
            groups.append(DateGroup(start, end, _find_purpose(gap, mention), [mention]))
    return groups


def select_due_mentions(text: MaskedText) -> list[DateMention]:
    """Return the first date or list of dates after a due cue, or else the first without a cue."""
    groups = [group for group in group_dates(text) if group.purpose is not DatePurpose.OTHER]
    groups.sort(key=lambda group: group.purpose is not DatePurpose.DUE)
    return groups[0].mentions if groups else []


def _find_purpose(text_before: str, mention: DateMention) -> DatePurpose:
    cue = LAST_CUE_PATTERN.match(text_before[-MAX_CUE_DISTANCE:])
    if cue is None:
        return DatePurpose.UNSTATED
    is_window = mention.is_range and cue[0].lower().endswith(("open", "available"))
    return DatePurpose.DUE if cue["due"] or is_window else DatePurpose.OTHER
