"""Decides the day on which a mentioned assignment is due."""

import re
from collections.abc import Collection, Sequence
from datetime import timedelta

from sundue.extraction.assignments.candidate import DueDate, Evidence, TitleMention
from sundue.extraction.assignments.due_rules import DueRule
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.anchors import WEEK_START_PATTERN
from sundue.extraction.schedule.segment import Anchor, find_next_weekday
from sundue.extraction.schemas import FlagReason
from sundue.extraction.vocabulary import UNDECIDED_PATTERN

MONDAY = 1
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)
MAX_WINDOW_LENGTH = timedelta(days=14)
MAX_LEAD_TIME = timedelta(days=2)
MIN_EXAM_PERIOD_LENGTH = timedelta(days=4)

LATER_PATTERN = re.compile(
    r"\bdue\W+(?:the |by )?(?:next|following) (?:week|class|day|time)", re.IGNORECASE
)
NEXT_WEEKDAY_PATTERN = re.compile(r"\b(?:next|following) \x03", re.IGNORECASE)
DAY_OF_MONTH_PATTERN = re.compile(
    r"\b(?:on|by|due) the (\d\d?)(?:st|nd|rd|th)\b(?! \w{3})", re.IGNORECASE
)
FOLLOWING_PATTERN = re.compile(r"\b(?:following|next|after)\b", re.IGNORECASE)
BEFORE_CLASS_PATTERN = re.compile(r"\b(?:before|prior to|preceding) [a-z]", re.IGNORECASE)
FINAL_EXAM_PATTERN = re.compile(r"\bfinal(?: exam\w*)?$", re.IGNORECASE)


def resolve_due_date(
    mention: TitleMention, rules: Sequence[DueRule], class_weekdays: Collection[int]
) -> DueDate | None:
    anchor = _choose_anchor(mention)
    if anchor is None:
        return None
    is_one_day = anchor.first_date == anchor.last_date
    if is_one_day and mention.own_date:
        return _build_exact_date(mention.own_date)
    if weekdays := mention.clause.weekdays or mention.segment.label.weekdays:
        return _find_stated_weekday(anchor, weekdays[-1], mention.clause.masked)
    if ordinal := DAY_OF_MONTH_PATTERN.search(mention.clause.masked):
        days = (anchor.first_date + ONE_DAY * index for index in range(MAX_WINDOW_LENGTH.days))
        return next(
            (DueDate(day, anchor.mentions[0]) for day in days if day.day == int(ordinal[1])), None
        )
    rule = next((rule for rule in rules if rule.weekday or rule.is_day_before_class), None)
    if is_one_day:
        return _resolve_class_day(anchor, mention, rule)
    if "presentation" in mention.title.lower() and len(anchor.mentions) > 1:
        return _build_exact_date(anchor.mentions[0])
    if _is_exam_period(anchor, mention) or anchor.last_date - anchor.first_date > MAX_WINDOW_LENGTH:
        return None
    if rule and rule.weekday:
        return _find_stated_weekday(anchor, rule.weekday, "")
    return _resolve_window(anchor, mention, class_weekdays)


def _choose_anchor(mention: TitleMention) -> Anchor | None:
    """Use the item's own date, or else that of its schedule entry."""
    text, anchor = mention.clause.masked, mention.segment.anchor
    if mention.own_date:
        is_week_start = WEEK_START_PATTERN.search(mention.details.masked) is not None
        return Anchor((mention.own_date,), is_week_start=is_week_start)
    is_undecided = FINAL_EXAM_PATTERN.search(mention.title) and UNDECIDED_PATTERN.search(text)
    if anchor is None or not anchor.mentions or is_undecided or LATER_PATTERN.search(text):
        return None
    return anchor


def _build_exact_date(source: DateMention) -> DueDate:
    if source.has_weekday_mismatch:
        return DueDate(source.first_date, source, doubt=FlagReason.WEEKDAY_MISMATCH)
    if source.has_ambiguous_order:
        return DueDate(source.first_date, source, doubt=FlagReason.AMBIGUOUS_DATE_ORDER)
    return DueDate(source.first_date, source)


def _find_stated_weekday(anchor: Anchor, weekday: int, text: str) -> DueDate:
    if NEXT_WEEKDAY_PATTERN.search(text):
        start_date = anchor.last_date + ONE_DAY
    elif anchor.first_date != anchor.last_date:
        start_date = max(anchor.first_date, anchor.last_date - ONE_WEEK + ONE_DAY)
    elif anchor.first_date.isoweekday() == MONDAY:
        start_date = anchor.first_date
    else:
        # Beside a class day, the weekday before it means the eve of that class.
        start_date = anchor.first_date - ONE_DAY
    return DueDate(find_next_weekday(start_date, weekday), anchor.mentions[0])


def _resolve_class_day(anchor: Anchor, mention: TitleMention, rule: DueRule | None) -> DueDate:
    """Apply `rule` to work that is only listed beside a day, or in a row that is a whole week."""
    source, day = anchor.mentions[0], anchor.first_date
    is_only_listed = mention.evidence <= Evidence.COURSEWORK_COLUMN
    if rule is None or rule.weekday == day.isoweekday():
        return _build_exact_date(source)
    if not (is_only_listed or mention.segment.is_in_weekly_list):
        return _build_exact_date(source)
    due_date = find_next_weekday(day, rule.weekday) if rule.weekday else day - ONE_DAY
    text = rule.sentence.masked
    is_shortly_before = day.isoweekday() != MONDAY and day + ONE_WEEK - due_date <= MAX_LEAD_TIME
    is_before_class = is_shortly_before or BEFORE_CLASS_PATTERN.search(text)
    if rule.weekday and is_before_class and not FOLLOWING_PATTERN.search(text):
        due_date -= ONE_WEEK
    return DueDate(due_date, source, doubt=FlagReason.DATE_INFERRED)


def _is_exam_period(anchor: Anchor, mention: TitleMention) -> bool:
    is_long = anchor.last_date - anchor.first_date >= MIN_EXAM_PERIOD_LENGTH
    is_final_exam = (
        FINAL_EXAM_PATTERN.search(mention.title) and mention.evidence < Evidence.DUE_COLUMN
    )
    return bool((is_long and is_final_exam) or UNDECIDED_PATTERN.search(mention.clause.masked))


def _resolve_window(
    anchor: Anchor, mention: TitleMention, class_weekdays: Collection[int]
) -> DueDate | None:
    """Choose a day in a range: its only class day, or else the day on which it closes."""
    first_date, last_date = anchor.first_date, anchor.last_date
    days = (first_date + ONE_DAY * index for index in range((last_date - first_date).days + 1))
    class_days = [day for day in days if day.isoweekday() in class_weekdays]
    if len(anchor.mentions) > 1:
        class_days = [listed.first_date for listed in anchor.mentions]
    is_class_event = mention.evidence is Evidence.EVENT and not mention.own_date
    if len(class_days) == 1 and (is_class_event or anchor.is_week_start):
        due_date = class_days[0]
    elif "presentation" in mention.title.lower():
        due_date = first_date
    elif is_class_event and class_days:
        # Guessing which class holds an exam is worse than asking for its date.
        return None
    else:
        due_date = anchor.mentions[-1].last_date
    return DueDate(due_date, anchor.mentions[-1], (first_date, last_date), FlagReason.DATE_INFERRED)
