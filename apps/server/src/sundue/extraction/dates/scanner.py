"""Finds the dates in a text as they are written, before their year and field order are known."""

import re
from dataclasses import dataclass, replace

from sundue.extraction.dates import patterns
from sundue.extraction.weekdays import find_weekday_sets

MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split()  # noqa: SIM905
MAX_PREFIX_LENGTH = 18
NUMERIC_IDIOMS = ("1/2", "24/7")

BARE_DAY = rf"(?P<day>{patterns.DAY}){patterns.NOT_A_QUANTITY}{patterns.ORDINAL_SUFFIX}"
SEPARATOR = rf"(?:(?P<range>{patterns.RANGE_SEPARATOR})|{patterns.LIST_SEPARATOR})"
HOURS_RANGE = rf"(?:1[0-2]|\d){patterns.DASH}(?:1[0-2]|\d)\b"
NOT_A_TIME_RANGE = rf"(?!{patterns.RANGE_SEPARATOR}(?:noon|\d\d?(?:[:.]\d| ?[ap]\.?m\b)))"

WEEKDAY_BEFORE_PATTERN = re.compile(rf"{patterns.WEEKDAY_PREFIX}$", re.IGNORECASE)
WEEKDAY_AFTER_PATTERN = re.compile(
    rf" ?\((?P<enclosed>{patterns.WEEKDAY}|{patterns.WEEKDAY_CODE})\.?\)"
    rf"|,? (?P<bare>{patterns.WEEKDAY}|{patterns.WEEKDAY_CODE})\.?$",
    re.IGNORECASE,
)
DAY_AFTER_PATTERN = re.compile(
    rf"(?!, {HOURS_RANGE})\.?{SEPARATOR}{BARE_DAY}{NOT_A_TIME_RANGE}(?![a-z])"
    rf"(?:,? {patterns.LONG_YEAR})?",
    re.IGNORECASE,
)
DAY_BEFORE_PATTERN = re.compile(
    rf"(?:^|(?<=[\t(:,])|(?<=[:,\d] )|(?<=\bon )|(?<=from )){BARE_DAY}"
    rf"(?:(?P<range>{patterns.RANGE_SEPARATOR})| ?(?:&|and|/) ?)$",
    re.IGNORECASE,
)
RANGE_SEPARATOR_PATTERN = re.compile(rf"\.?{patterns.RANGE_SEPARATOR}", re.IGNORECASE)
DATE_CONTEXT_PATTERN = re.compile(
    rf"(?:^|\t|\b(?:on|by|due):? |{patterns.DASH} ?|{patterns.WEEKDAY_PREFIX})$", re.IGNORECASE
)
NUMBERED_LABEL_PATTERN = re.compile(
    r"\b(?:ch|chs|chap|chapters?|sections?|sec|pp?|vol|no|units?|weeks|room|part)\.? ?$",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class WrittenDate:
    """A date whose `month` and `day` may be swapped if it `is_numeric`."""

    month: int
    day: int
    year: int | None = None
    weekday: int | None = None
    is_numeric: bool = False

    @property
    def is_swappable(self) -> bool:
        return self.is_numeric and self.month != self.day and max(self.month, self.day) <= 12

    def apply_order(self, *, is_day_first: bool) -> "WrittenDate":
        if self.month > 12 or (is_day_first and self.is_swappable):
            return WrittenDate(self.day, self.month, self.year, self.weekday)
        return self


@dataclass(frozen=True, slots=True)
class DateToken:
    """A date, or a range up to `last`, at `text[start:end]`."""

    start: int
    end: int
    first: WrittenDate
    last: WrittenDate | None = None


def scan_dates(text: str) -> list[DateToken]:
    if not patterns.DIGIT_PATTERN.search(text):
        return []
    full_dates = [
        _attach_weekday(text, DateToken(*match.span(), written_date))
        for match in patterns.DATE_PATTERN.finditer(text)
        if (written_date := _parse_match(match))
    ]
    tokens: list[DateToken] = []
    for index, token in enumerate(full_dates):
        previous_end = tokens[-1].end if tokens else 0
        next_start = full_dates[index + 1].start if index + 1 < len(full_dates) else len(text)
        if tokens and RANGE_SEPARATOR_PATTERN.fullmatch(text, previous_end, token.start):
            tokens[-1] = replace(tokens[-1], end=token.end, last=token.first)
        else:
            tokens += _attach_day_before(text, token, previous_end)
            tokens[-1:] = _attach_days_after(text, tokens[-1], next_start)
    return tokens


def parse_month(name: str) -> int:
    return MONTH_PREFIXES.index(name[:3].casefold()) + 1


def parse_weekday(name: str) -> int | None:
    weekday_sets = find_weekday_sets(name)
    return weekday_sets[0].weekdays[0] if weekday_sets else None


def _parse_match(match: re.Match[str]) -> WrittenDate | None:
    fields = {name.partition("_")[0]: value for name, value in match.groupdict().items() if value}
    month = int(fields["month"]) if fields["month"].isdigit() else parse_month(fields["month"])
    day = int(fields["day"])
    year = int(fields["year"]) if "year" in fields else None
    if year is not None and year < 100:
        year += 2000
    is_numeric = match["month_d"] is not None
    if match[0] in NUMERIC_IDIOMS and not _search_before(
        DATE_CONTEXT_PATTERN, match.string, match.start()
    ):
        return None
    if is_numeric and _search_before(NUMBERED_LABEL_PATTERN, match.string, match.start()):
        return None
    return WrittenDate(month, day, year, is_numeric=is_numeric) if min(month, day) <= 12 else None


def _search_before(pattern: re.Pattern[str], text: str, position: int) -> re.Match[str] | None:
    return pattern.search(text, max(0, position - MAX_PREFIX_LENGTH), position)


def _attach_weekday(text: str, token: DateToken) -> DateToken:
    if match := _search_before(WEEKDAY_BEFORE_PATTERN, text, token.start):
        first = replace(token.first, weekday=parse_weekday(match["weekday"]))
        return DateToken(match.start(), token.end, first)
    if match := WEEKDAY_AFTER_PATTERN.match(text, token.end):
        first = replace(token.first, weekday=parse_weekday(match["enclosed"] or match["bare"]))
        return DateToken(token.start, match.end(), first)
    return token


def _attach_day_before(text: str, token: DateToken, min_start: int) -> list[DateToken]:
    """Read the day that shares the month of a day-first date: "3-7 March", "3 & 5 March"."""
    if token.first.is_numeric or not text[token.start].isdigit():
        return [token]
    match = _search_before(DAY_BEFORE_PATTERN, text, token.start)
    if not match or match.start() < min_start or int(match["day"]) >= token.first.day:
        return [token]
    earlier = WrittenDate(token.first.month, int(match["day"]), token.first.year)
    if match["range"]:
        return [DateToken(match.start(), token.end, earlier, token.first)]
    return [DateToken(*match.span("day"), earlier), token]


def _attach_days_after(text: str, token: DateToken, max_end: int) -> list[DateToken]:
    """Read the days that share the month of a month-first date: "Sep 14, 21", "Oct 5-9"."""
    tokens = [token]
    if token.last or patterns.MONTH_PATTERN.fullmatch(text[token.start : token.end].split()[-1]):
        return tokens
    while (match := DAY_AFTER_PATTERN.match(text, tokens[-1].end)) and match.end() <= max_end:
        previous = tokens[-1].last or tokens[-1].first
        if int(match["day"]) <= previous.day or previous.month > 12:
            break
        later = WrittenDate(previous.month, int(match["day"]), previous.year)
        if match["range"]:
            tokens[-1] = replace(tokens[-1], end=match.end(), last=later)
        else:
            tokens.append(DateToken(match.start("day"), match.end(), later))
    return tokens
