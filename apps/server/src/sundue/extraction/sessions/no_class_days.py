"""Finds the holidays, breaks and cancelled classes of a schedule."""

import re
from collections.abc import Iterator, Sequence
from datetime import date
from itertools import groupby, pairwise

from sundue.extraction.schedule.masking import DATE_MARK, MaskedText
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.sessions.notice_dates import ScheduleEntry, list_entry_days, list_stated_days
from sundue.extraction.sessions.notices import (
    CANCELLATION_PATTERN,
    NO_CLASS_PATTERN,
    find_cancelled_kinds,
)
from sundue.kinds import ClassSessionKind

NoClassDays = dict[date, frozenset[ClassSessionKind]]
"""The kinds of session that do not meet, by date."""

MAX_NOTICE_LENGTH = 100

# A full stop ends a sentence after a long word or a date, but not after an abbreviation.
SENTENCE_END = rf"(?:;|(?<=\w{{4}})\.|(?<={DATE_MARK})\.) (?=[^\W\d])"
# The comma of "Classes begin Jan 8, spring break Mar 4-8".
NEXT_DATED_ITEM = rf"(?<={DATE_MARK})(?:, |\t)(?!and\b)(?=[^\W\d].*{DATE_MARK})"

CLAUSE_END_PATTERN = re.compile(f"{SENTENCE_END}|{NEXT_DATED_ITEM}", re.IGNORECASE)
# These words make a break the reference point of another date.
OTHER_EVENT_PATTERN = re.compile(
    r"\b(?:before|after|prior|until|resumes?|if|religious|due(?! to)|deadline|by)\b", re.IGNORECASE
)
ENTRY_NUMBER_PATTERN = re.compile(
    r"(?:\W*(?:day|class|lecture|session|w) ?#?\d)?[\W\d]*", re.IGNORECASE
)


def find_no_class_days(segments: Sequence[Segment]) -> NoClassDays:
    scheduled_days = {
        mention.first_date for item in segments if item.anchor for mention in item.anchor.mentions
    }
    no_class_days: NoClassDays = {}
    for notice, entry in _iterate_notices(segments):
        if entry:
            days = list_entry_days(notice, entry, scheduled_days)
        else:
            days = list_stated_days(notice, scheduled_days)
        kinds = find_cancelled_kinds(notice.masked)
        no_class_days |= {day: kinds.union(no_class_days.get(day, ())) for day in days}
    return no_class_days


def _iterate_notices(
    segments: Sequence[Segment],
) -> Iterator[tuple[MaskedText, ScheduleEntry | None]]:
    """Yield each text that cancels classes and, if it has no dates itself, its schedule entry."""
    for anchor, group in groupby(segments, key=lambda segment: segment.anchor):
        siblings = [item for item in group if not ENTRY_NUMBER_PATTERN.fullmatch(item.text.masked)]
        for segment in siblings:
            if not NO_CLASS_PATTERN.search(segment.text.masked):
                continue
            if segment.text.dates:
                clauses = filter(_is_dated_notice, _split_clauses(segment.text))
                yield from ((clause, None) for clause in clauses)
            elif anchor and anchor.mentions and _is_undated_notice(segment.text.masked):
                yield segment.text, ScheduleEntry(anchor, _list_column_texts(segment, siblings))


def _split_clauses(text: MaskedText) -> list[MaskedText]:
    boundaries = [match.end() for match in CLAUSE_END_PATTERN.finditer(text.masked)]
    return [text.get_slice(*span) for span in pairwise([0, *boundaries, len(text.masked)])]


def _is_dated_notice(clause: MaskedText) -> bool:
    """A long sentence must cancel classes explicitly; a short one may just name a break."""
    text = clause.masked
    pattern = NO_CLASS_PATTERN if len(text) <= MAX_NOTICE_LENGTH else CANCELLATION_PATTERN
    return bool(clause.dates and pattern.search(text) and not OTHER_EVENT_PATTERN.search(text))


def _is_undated_notice(text: str) -> bool:
    is_reference = OTHER_EVENT_PATTERN.search(text) and not CANCELLATION_PATTERN.search(text)
    return len(text) <= MAX_NOTICE_LENGTH and not is_reference


def _list_column_texts(segment: Segment, siblings: list[Segment]) -> list[str]:
    has_label = bool(segment.label.masked)
    return [item.text.masked for item in siblings if not has_label or item.label == segment.label]
