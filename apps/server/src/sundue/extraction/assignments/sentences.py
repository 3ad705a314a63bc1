"""Finds assignments in prose: "The second essay is due on October 9"."""

import re
from collections.abc import Iterator

from sundue.extraction import vocabulary
from sundue.extraction.assignments.candidate import Evidence, TitleMention
from sundue.extraction.assignments.clause_dates import DateGroup, DatePurpose, group_dates
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.sentence_titles import find_announced_title, find_date_title
from sundue.extraction.schedule.masking import DATE_MARK

CONDITION = r"if you|those|students (?:with|who)|for example|e\.g\."
OTHER_SUBJECT = r"^no(?! later| class)|review sessions?"
REQUEST = r"notify|let me know|inform|requests?|contact"
INSTRUCTOR_ACTION = r"I will (?:return|post|send|provide|assign)"

POLICY_PATTERN = re.compile(
    rf"\b(?:{CONDITION}|{OTHER_SUBJECT}|{REQUEST}|{INSTRUCTOR_ACTION})\b", re.IGNORECASE
)
# "Papers submitted by April 11 earn a bonus" states an early or a late date.
REWARD_PATTERN = re.compile(r"\W*(?:will )?(?:not )?(?:earn|receive|lose|get)s?\b", re.IGNORECASE)
TRAILING_DETAILS_PATTERN = re.compile(
    rf"(?:[^\w{DATE_MARK}]|\b(?:at|by|from)\b(?= \W))*", re.IGNORECASE
)
SAME_DAY_PATTERN = re.compile(r"\b(?:today|tonight|this class)\b", re.IGNORECASE)


def find_sentence_items(clause: Clause) -> Iterator[TitleMention]:
    text = clause.text
    if text.dates:
        yield from _find_dated_items(clause)
    elif title := _find_dateless_title(clause):
        yield TitleMention(title, Evidence.SENTENCE, text, clause.segment)


def _find_dated_items(clause: Clause) -> Iterator[TitleMention]:
    text = clause.text
    groups = group_dates(text)
    start = 0
    for group in groups:
        is_policy = not text.weights and _is_policy(text.masked[: group.start])
        is_policy |= REWARD_PATTERN.match(text.masked, group.end) is not None
        if is_policy or group.purpose is DatePurpose.OTHER:
            continue
        end = len(text.masked) if group is groups[-1] else _find_details_end(text.masked, group)
        before, after = text.masked[start : group.start], text.masked[group.end : end]
        if title := find_date_title(before, after, clause):
            item_text = text.get_slice(start, end)
            for mention in group.mentions:
                yield TitleMention(title, Evidence.SENTENCE, item_text, clause.segment, mention)
        start = end


def _find_dateless_title(clause: Clause) -> str | None:
    """Read "We will have a quiz today" under a date, and "The final exam is TBA" anywhere."""
    text, anchor = clause.text, clause.segment.anchor
    names_day = text.weekdays or text.times or SAME_DAY_PATTERN.search(text.masked)
    is_timed = (anchor and names_day) or vocabulary.UNDECIDED_PATTERN.search(text.masked)
    if not is_timed or _is_policy(text.masked):
        return None
    title = find_announced_title(text.masked)
    return title if title and not vocabulary.is_plural(title) else None


def _is_policy(text: str) -> bool:
    return bool(POLICY_PATTERN.search(text) or vocabulary.ADMINISTRATION_PATTERN.search(text))


def _find_details_end(text: str, group: DateGroup) -> int:
    """Return the end of the time and weight that follow a date."""
    details = TRAILING_DETAILS_PATTERN.match(text, group.end)
    return details.end() if details else group.end
