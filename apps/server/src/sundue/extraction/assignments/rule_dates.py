"""Moves work from the day beside which it is listed to the day that a general rule gives."""

import re
from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import date, timedelta

from sundue.extraction.assignments.candidate import Candidate, DueDate, Evidence
from sundue.extraction.assignments.due_rules import ClassOffset, DueRule, Relevance, select_rules
from sundue.extraction.dates.arithmetic import MONDAY, ONE_DAY, ONE_WEEK, find_next_weekday
from sundue.extraction.schemas import FlagReason

MAX_LEAD_TIME = timedelta(days=2)
MIN_SERIES_LENGTH = 2

AFTER_CLASS_PATTERN = re.compile(r"\b(?:following|next|after)\b", re.IGNORECASE)
BEFORE_CLASS_PATTERN = re.compile(r"\b(?:before|prior to|preceding) [a-z]", re.IGNORECASE)


def apply_day_rules(
    candidates: Sequence[Candidate], rules: Sequence[DueRule], class_weekdays: Collection[int]
) -> list[Candidate]:
    listed_by_rule: dict[DueRule, dict[Candidate, DueDate]] = defaultdict(dict)
    for candidate in candidates:
        due_date = candidate.due_date
        if (
            due_date
            and due_date.is_entry_date
            and (rule := _find_day_rule(candidate, due_date.value, rules))
        ):
            listed_by_rule[rule][candidate] = due_date
    moved = {
        candidate: _move_date(due_date, rule, class_weekdays)
        for rule, listed in listed_by_rule.items()
        for candidate, due_date in _select_governed(listed, rule, class_weekdays).items()
    }
    return [replace(item, due_date=moved[item]) if item in moved else item for item in candidates]


def _find_day_rule(candidate: Candidate, day: date, rules: Sequence[DueRule]) -> DueRule | None:
    mention = candidate.mention
    day_rules = [rule for rule in select_rules(rules, mention) if rule.weekday or rule.class_offset]
    agreeing_rules = (rule for rule in day_rules if rule.weekday == day.isoweekday())
    rule = next(agreeing_rules, day_rules[0] if day_rules else None)
    if rule is None or mention.evidence <= Evidence.COURSEWORK_COLUMN:
        return rule
    if not rule.weekday and rule.class_offset is not ClassOffset.DAY_BEFORE:
        return None
    is_specific = rule.measure_relevance(mention) > Relevance.GENERAL
    return rule if is_specific or (rule.weekday and mention.segment.is_in_weekly_list) else None


def _select_governed(
    listed: dict[Candidate, DueDate], rule: DueRule, class_weekdays: Collection[int]
) -> dict[Candidate, DueDate]:
    if _are_class_dates(listed, rule, class_weekdays):
        return listed
    return {
        candidate: due_date
        for candidate, due_date in listed.items()
        if due_date.value.isoweekday() == rule.weekday
    }


def _are_class_dates(
    listed: dict[Candidate, DueDate], rule: DueRule, class_weekdays: Collection[int]
) -> bool:
    """If most listed dates already obey `rule`, the others are deliberate exceptions."""
    weekdays = [due_date.value.isoweekday() for due_date in listed.values()]
    if rule.weekday is None:
        return not class_weekdays or all(weekday in class_weekdays for weekday in weekdays)
    is_stated_once = len(listed) < MIN_SERIES_LENGTH and all(
        candidate.evidence > Evidence.COURSEWORK_COLUMN for candidate in listed
    )
    return not is_stated_once and 2 * weekdays.count(rule.weekday) < len(weekdays)


def _move_date(listed: DueDate, rule: DueRule, class_weekdays: Collection[int]) -> DueDate:
    day = _find_rule_day(listed.value, rule, class_weekdays)
    if day == listed.value:
        return replace(listed, is_entry_date=False)
    return DueDate(day, listed.source, doubt=FlagReason.DATE_INFERRED)


def _find_rule_day(day: date, rule: DueRule, class_weekdays: Collection[int]) -> date:
    if rule.weekday:
        next_day = find_next_weekday(day, rule.weekday)
        is_before = next_day != day and _is_due_before_class(rule, day, next_day - ONE_WEEK)
        return next_day - ONE_WEEK if is_before else next_day
    if rule.class_offset is ClassOffset.DAY_BEFORE:
        return day - ONE_DAY
    if rule.class_offset is ClassOffset.NEXT_CLASS and class_weekdays:
        return min(find_next_weekday(day + ONE_DAY, weekday) for weekday in class_weekdays)
    return day + ONE_WEEK


def _is_due_before_class(rule: DueRule, class_day: date, previous_rule_day: date) -> bool:
    text = rule.sentence.masked
    # A Monday may stand for its whole week, which ends on the Sunday after it.
    is_shortly_before = (
        class_day.isoweekday() != MONDAY and class_day - previous_rule_day <= MAX_LEAD_TIME
    )
    is_before = is_shortly_before or BEFORE_CLASS_PATTERN.search(text) is not None
    return is_before and not AFTER_CLASS_PATTERN.search(text)
