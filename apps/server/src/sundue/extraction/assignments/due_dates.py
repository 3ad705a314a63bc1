"""Decides the day on which a mentioned assignment is due."""

import re
from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import timedelta

from sundue.extraction.assignments.candidate import DueDate, Evidence, TitleMention
from sundue.extraction.assignments.due_rules import DueRule, select_rules
from sundue.extraction.dates.arithmetic import (
    MONDAY,
    ONE_DAY,
    ONE_WEEK,
    find_next_weekday,
    list_days,
)
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.anchors import WEEK_START_PATTERN
from sundue.extraction.schedule.masking import WEEK_MARK, WEEKDAY_MARK
from sundue.extraction.schedule.segment import Anchor
from sundue.extraction.schemas import FlagReason
from sundue.extraction.vocabulary import UNDECIDED_PATTERN

MAX_WINDOW_LENGTH = timedelta(days=14)
MIN_EXAM_PERIOD_LENGTH = timedelta(days=4)

OTHER_WEEK = rf"\w+ weeks?(?<!this week)|{WEEK_MARK}"
LATER = rf"{OTHER_WEEK}|next (?:class|day|time)|end of (?:the )?(?:semester|term)"

DUE_LATER_PATTERN = re.compile(rf"\bdue (?:the |by |in |at |during )*(?:{LATER})", re.IGNORECASE)
NEXT_WEEKDAY_PATTERN = re.compile(rf"\b(?:next|following) {WEEKDAY_MARK}", re.IGNORECASE)
FINAL_EXAM_PATTERN = re.compile(r"\bfinal(?: exam\w*)?$", re.IGNORECASE)


def resolve_due_date(
    mention: TitleMention, rules: Sequence[DueRule], class_weekdays: Collection[int]
) -> DueDate | None:
    anchor = _choose_anchor(mention)
    if anchor is None:
        return None
    if mention.own_date and anchor.is_one_day:
        return _build_exact_date(mention.own_date)
    if stated_day := _find_stated_day(anchor, mention):
        return stated_day
    if anchor.is_one_day:
        return _build_entry_date(anchor, mention, class_weekdays)
    if "presentation" in mention.title.lower() and (mention.own_date or len(anchor.mentions) > 1):
        return _build_exact_date(anchor.mentions[0])
    if _is_exam_period(anchor, mention) or anchor.last_date - anchor.first_date > MAX_WINDOW_LENGTH:
        return None
    for rule in select_rules(rules, mention):
        if rule.weekday:
            return _find_weekday(anchor, rule.weekday)
    return _resolve_window(anchor, mention, class_weekdays)


def _choose_anchor(mention: TitleMention) -> Anchor | None:
    """Use the item's own date, or else that of its schedule entry."""
    text, anchor = mention.clause.masked, mention.segment.anchor
    if mention.own_date:
        is_week_start = WEEK_START_PATTERN.search(mention.details.masked) is not None
        return Anchor((mention.own_date,), is_week_start=is_week_start)
    is_undecided = FINAL_EXAM_PATTERN.search(mention.title) and UNDECIDED_PATTERN.search(text)
    if anchor is None or not anchor.mentions or is_undecided or DUE_LATER_PATTERN.search(text):
        return None
    return anchor


def _build_exact_date(source: DateMention) -> DueDate:
    if source.has_weekday_mismatch:
        return DueDate(source.first_date, source, doubt=FlagReason.WEEKDAY_MISMATCH)
    if source.has_ambiguous_order:
        return DueDate(source.first_date, source, doubt=FlagReason.AMBIGUOUS_DATE_ORDER)
    return DueDate(source.first_date, source)


def _find_stated_day(anchor: Anchor, mention: TitleMention) -> DueDate | None:
    """Read "due Friday", "due next Monday" or "due tomorrow" relative to `anchor`."""
    text = mention.clause if mention.clause.weekdays else mention.segment.label
    if NEXT_WEEKDAY_PATTERN.search(text.masked) and text.weekdays:
        day = find_next_weekday(anchor.last_date + ONE_DAY, text.weekdays[0])
        return DueDate(day, anchor.mentions[0])
    if text.weekdays:
        return _find_weekday(anchor, text.weekdays[-1])
    if anchor.is_one_day and "tomorrow" in mention.clause.masked.lower():
        return DueDate(anchor.first_date + ONE_DAY, anchor.mentions[0])
    return None


def _find_weekday(anchor: Anchor, weekday: int) -> DueDate:
    start_date = max(anchor.first_date, anchor.last_date - ONE_WEEK + ONE_DAY)
    if anchor.is_one_day and start_date.isoweekday() != MONDAY:
        # Beside a class day, the weekday before it means the eve of that class.
        start_date -= ONE_DAY
    return DueDate(find_next_weekday(start_date, weekday), anchor.mentions[0])


def _build_entry_date(
    anchor: Anchor, mention: TitleMention, class_weekdays: Collection[int]
) -> DueDate:
    """Use the entry's date, with a doubt if the class meets again before the next entry."""
    day = anchor.first_date
    if mention.segment.label.dates:
        return _build_exact_date(anchor.mentions[0])
    due_date = replace(_build_exact_date(anchor.mentions[0]), is_entry_date=True)
    meets_later_in_week = any(weekday > day.isoweekday() for weekday in class_weekdays)
    is_week = anchor.is_estimated or mention.segment.is_in_weekly_list
    if is_week:
        due_date = replace(due_date, window=(day, day + ONE_WEEK - ONE_DAY))
    if anchor.is_estimated or (is_week and meets_later_in_week):
        return replace(due_date, doubt=FlagReason.DATE_INFERRED)
    return due_date


def _is_exam_period(anchor: Anchor, mention: TitleMention) -> bool:
    is_long = anchor.last_date - anchor.first_date >= MIN_EXAM_PERIOD_LENGTH
    is_final = FINAL_EXAM_PATTERN.search(mention.title) and mention.evidence < Evidence.DUE_COLUMN
    return bool((is_long and is_final) or UNDECIDED_PATTERN.search(mention.details.masked))


def _resolve_window(
    anchor: Anchor, mention: TitleMention, class_weekdays: Collection[int]
) -> DueDate | None:
    """Choose a range's only class day, or else its closing day if the work is not done in class.

    With several class days there is no date: a wrong one is worse than none.
    """
    window = (anchor.first_date, anchor.last_date)
    class_days = [day for day in list_days(*window) if day.isoweekday() in class_weekdays]
    if len(class_days) == len(anchor.mentions) == 1 and not (
        mention.own_date and mention.own_date.is_range
    ):
        due_date = class_days[0]
    elif anchor.mentions[-1].is_range and (mention.own_date or not class_days):
        due_date = anchor.last_date
    else:
        return None
    return DueDate(due_date, anchor.mentions[-1], window, FlagReason.DATE_INFERRED)
