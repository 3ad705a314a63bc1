"""Expands "a quiz every Friday" for coursework that the schedule does not list."""

import re
from collections.abc import Iterator, Sequence
from datetime import date

from sundue.extraction.assignments.candidate import Candidate, DueDate, Evidence, TitleMention
from sundue.extraction.assignments.due_rules import ClassOffset, DueRule
from sundue.extraction.dates.arithmetic import ONE_DAY, find_monday, find_next_weekday
from sundue.extraction.schedule.masking import WEEKDAY_MARK
from sundue.extraction.schemas import FlagReason
from sundue.extraction.vocabulary import NOUN_PATTERN, convert_to_singular

MIN_LISTED_SERIES_LENGTH = 3

EVERY_WEEK_PATTERN = re.compile(
    rf"(?<![\w-])weekly\b|\b(?:every|each) (?:week\b|{WEEKDAY_MARK})", re.IGNORECASE
)
EVERY_CLASS_PATTERN = re.compile(
    r"\bdue\b.*\bbefore (?:the \w+ of )?(?:each|every) (?:class|lecture|seminar|session)",
    re.IGNORECASE,
)
IRREGULAR_PATTERN = re.compile(
    r"\b(?:most|some|approximately|roughly|about|almost|nearly|usually|typically|generally|normally"
    r"|may|other|occasional\w*|for which|optional|choose|at least)\b",
    re.IGNORECASE,
)
SKIPS_FIRST_PATTERN = re.compile(r"\bexcept\b.*\bfirst\b|\bsecond week\b", re.IGNORECASE)
SKIPS_LAST_PATTERN = re.compile(r"\bexcept\b.*\b(?:last|final)\b", re.IGNORECASE)


def expand_recurring_work(
    rules: Sequence[DueRule], listed: Sequence[Candidate], class_dates: Sequence[date]
) -> list[Candidate]:
    candidates = [candidate for candidate in listed if candidate.due_date]
    listed_count = len(candidates)
    for rule in rules:
        if NOUN_PATTERN.search(rule.subject) and not _is_listed(rule, candidates):
            candidates += _expand_rule(rule, class_dates)
    return candidates[listed_count:]


def _is_listed(rule: DueRule, candidates: Sequence[Candidate]) -> bool:
    covered_count = sum(bool(rule.measure_relevance(item.mention)) for item in candidates)
    return covered_count >= MIN_LISTED_SERIES_LENGTH


def _expand_rule(rule: DueRule, class_dates: Sequence[date]) -> Iterator[Candidate]:
    text = rule.sentence.masked
    due_dates = [] if IRREGULAR_PATTERN.search(text) else _list_due_dates(rule, class_dates)
    first_week_number = next(iter(rule.sentence.week_numbers), 1)
    start = 1 if SKIPS_FIRST_PATTERN.search(text) else first_week_number - 1
    end = -1 if SKIPS_LAST_PATTERN.search(text) else None
    title = convert_to_singular(rule.subject)
    mention = TitleMention(title, Evidence.RECURRENCE_RULE, rule.sentence, rule.segment)
    for due_date in due_dates[start:end]:
        yield Candidate(
            mention=mention,
            title=title,
            due_date=DueDate(due_date, doubt=FlagReason.RECURRENCE_RULE),
            due_time=rule.due_time,
        )


def _list_due_dates(rule: DueRule, class_dates: Sequence[date]) -> list[date]:
    text = rule.sentence.masked
    if rule.weekday and EVERY_WEEK_PATTERN.search(text):
        mondays = set(map(find_monday, class_dates))
        due_dates = (find_next_weekday(monday, rule.weekday) for monday in sorted(mondays))
        return [due_date for due_date in due_dates if due_date > class_dates[0]]
    if EVERY_CLASS_PATTERN.search(text):
        is_day_before = rule.class_offset is ClassOffset.DAY_BEFORE
        return [day - ONE_DAY if is_day_before else day for day in class_dates]
    return []
