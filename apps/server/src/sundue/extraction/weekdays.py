"""Sets of weekdays in text: "Mon & Wed", "Tuesdays and Thursdays", "MWF", "TuTh", "M-F"."""

import re
from dataclasses import dataclass

# "Mon-Thu" is a range, whereas "Mon-Wed" and "Tue-Thu" are the two days of a class.
MIN_DASH_RANGE_DAYS = 3

WEEKDAY_NAMES = (
    r"mon(?:days?|s)?",
    r"tue(?:sdays?|s)?",
    r"wed(?:nesdays?|s)?",
    r"thu(?:rsdays?|rs?)?|thr",
    r"fri(?:days?)?",
    r"sat(?:urdays?)?",
    r"sun(?:days?)?",
)
WEEKDAY_CODES = ("mo?", "tu?", "we?", "th|r", "fr?", "sa", "su")
ANY_NAME = "|".join(WEEKDAY_NAMES)
# Codes are written in the order of the week, which rules out nearly every ordinary word.
CODE_RUN = r"(?!mr\b|we\s+[a-z]{2})(?=[a-z])" + "".join(f"(?:{code})?" for code in WEEKDAY_CODES)
TOKEN = rf"(?:{ANY_NAME}|{CODE_RUN})(?![^\W\d])"
TOKEN_START = r"(?<![\w'\u2019])(?<![ap]\.)(?<![ap]\. )"
DASH = r"[-\u2010-\u2015]"
RANGE_WORD = r"\b(?:to|through|thru)\b"
SEPARATOR = rf"\.?\s*(?:,?\s*(?:and(?: on)?\b|&)|[,/+]|{DASH}|{RANGE_WORD})?\s*"

WEEKDAY_SET_PATTERN = re.compile(
    rf"\b(?=[mtwrfs]){TOKEN_START}{TOKEN}(?:{SEPARATOR}{TOKEN}){{0,6}}", re.IGNORECASE
)
TOKEN_PATTERN = re.compile(rf"\b{TOKEN}", re.IGNORECASE)
NAME_PATTERN = re.compile("|".join(f"({name})" for name in WEEKDAY_NAMES), re.IGNORECASE)
CODE_RUN_PATTERN = re.compile("".join(f"({code})?" for code in WEEKDAY_CODES), re.IGNORECASE)
DASH_PATTERN = re.compile(DASH)
RANGE_WORD_PATTERN = re.compile(RANGE_WORD, re.IGNORECASE)


@dataclass(frozen=True)
class WeekdaySet:
    """Sorted ISO weekdays (1 is Monday) at `text[start:end]`."""

    weekdays: tuple[int, ...]
    start: int
    end: int
    is_named: bool
    """False for codes ("R", "TF"), which are weekdays only if the context says so."""


def find_weekday_sets(text: str) -> list[WeekdaySet]:
    """Return each run of weekday names or codes in `text`, in order."""
    weekday_sets = []
    for match in WEEKDAY_SET_PATTERN.finditer(text):
        tokens = TOKEN_PATTERN.findall(match[0])
        weekdays = [weekday for token in tokens for weekday in _parse_token(token)]
        if len(tokens) == len(weekdays) == 2 and _is_range(match[0], *weekdays):
            weekdays = list(range(weekdays[0], weekdays[1] + 1))
        is_named = any(NAME_PATTERN.fullmatch(token) for token in tokens)
        weekday_sets.append(WeekdaySet(tuple(sorted(set(weekdays))), *match.span(), is_named))
    return weekday_sets


def _parse_token(token: str) -> list[int]:
    match = NAME_PATTERN.fullmatch(token) or CODE_RUN_PATTERN.fullmatch(token)
    groups = match.groups() if match else ()
    return [weekday for weekday, group in enumerate(groups, start=1) if group]


def _is_range(text: str, first_weekday: int, last_weekday: int) -> bool:
    if RANGE_WORD_PATTERN.search(text):
        return last_weekday > first_weekday
    return bool(DASH_PATTERN.search(text)) and last_weekday - first_weekday >= MIN_DASH_RANGE_DAYS
