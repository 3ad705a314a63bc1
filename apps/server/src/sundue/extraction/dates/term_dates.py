"""The first and last day of classes."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import date, timedelta
from typing import NamedTuple

from sundue.extraction.dates.mention import DateMention

MAX_GAP_WITHIN_TERM = timedelta(days=45)
MIN_SCHEDULE_DATE_COUNT = 8
MIN_TERM_RANGE_LENGTH = timedelta(weeks=6)
MAX_LEAD_TIME = timedelta(days=6)
MAX_LABEL_DISTANCE = 15

PERIOD = r"(?:class(?:es)?|course|instruction|lectures|semester|term|quarter)"
FIRST_DAY_PATTERN = re.compile(
    rf"\b(?:{PERIOD} (?:will )?(?:begin|start)s?|first (?:day of {PERIOD}|class)|start date)\b",
    re.IGNORECASE,
)
REVISION_NOTE_PATTERN = re.compile(r"\b(?:revised|updated?|prepared|version)\b", re.IGNORECASE)
LAST_DAY_PATTERN = re.compile(
    rf"\b(?:{PERIOD} (?:will )?ends?|last (?:day of {PERIOD}|class)|end date)\b", re.IGNORECASE
)


class TermDates(NamedTuple):
    start_date: date | None
    end_date: date | None
    is_start_stated: bool


def find_term_dates(mentions_by_text: Mapping[str, list[DateMention]]) -> TermDates:
    """Prefer stated first and last days, then a term-long range, then the schedule's span."""
    mentions_by_text = {
        text: mentions
        for text, mentions in mentions_by_text.items()
        if mentions and not REVISION_NOTE_PATTERN.search(text)
    }
    mentions = [mention for mentions in mentions_by_text.values() for mention in mentions]
    first_date, last_date = _find_schedule_span(
        day for mention in mentions for day in (mention.first_date, mention.last_date)
    )
    start_date = min(_list_labelled_dates(FIRST_DAY_PATTERN, mentions_by_text), default=None)
    end_date = max(_list_labelled_dates(LAST_DAY_PATTERN, mentions_by_text), default=None)
    longest = max(mentions, key=lambda found: found.last_date - found.first_date, default=None)
    if longest and longest.last_date - longest.first_date >= MIN_TERM_RANGE_LENGTH:
        start_date, end_date = start_date or longest.first_date, end_date or longest.last_date
    if start_date and first_date and start_date - first_date > MAX_LEAD_TIME:
        start_date = None
    if end_date and end_date <= (start_date or first_date or date.min):
        end_date = None
    return TermDates(start_date or first_date, end_date or last_date, start_date is not None)


def _list_labelled_dates(
    label_pattern: re.Pattern[str], mentions_by_text: Mapping[str, list[DateMention]]
) -> Iterator[date]:
    for text, mentions in mentions_by_text.items():
        if label := label_pattern.search(text):
            distances = {
                mention: max(mention.start - label.end(), label.start() - mention.end)
                for mention in mentions
            }
            following = [mention for mention in mentions if mention.start >= label.end()]
            nearest = min(following or mentions, key=distances.__getitem__)
            if distances[nearest] <= MAX_LABEL_DISTANCE and not nearest.is_range:
                yield nearest.first_date


def _find_schedule_span(dates: Iterable[date]) -> tuple[date, date] | tuple[None, None]:
    """Return the ends of the longest run of dates without a long gap, if it is a schedule."""
    runs: list[list[date]] = []
    for day in sorted(set(dates)):
        if not runs or day - runs[-1][-1] > MAX_GAP_WITHIN_TERM:
            runs.append([])
        runs[-1].append(day)
    run: Sequence[date] = max(runs, key=len, default=())
    return (run[0], run[-1]) if len(run) >= MIN_SCHEDULE_DATE_COUNT else (None, None)
