"""Reads clock times as deadlines, which are written more loosely than class times."""

import re
from datetime import time

from sundue.extraction.clock_times import ClockTime, find_clock_times, parse_clock_time

# A longer range is the window in which work is accepted, and not the length of an exam.
MAX_SITTING_HOURS = 5
LAST_MINUTE = time(23, 59)

ROUND_MINUTE = r"(?:[0-5][05]|59)"
# Years such as 1945 and 2020 are excluded.
MILITARY_TIME = rf"(?:0\d|1[0-8]|2[1-3]){ROUND_MINUTE}"
DOTTED_TIME = r"(?:2[0-3]|[01]?\d)\.(?:00|30|55|59)"
BARE_HOUR = r"(?:1[0-2]|[1-9])(?:p| o['\u2019]clock|(?:(?<=by \d)|(?<=day at \d))(?=[.)]?$| on\b))"

TIME_HINT_PATTERN = re.compile(r"\d(?::\d| ?[ap]\.?m|h\d)|noon|midday|midnight", re.IGNORECASE)
LOOSE_TIME_PATTERN = re.compile(
    r"(?=\d)(?:(?<=\bby )|(?<=\bat )|(?<=\bdue )|(?<=@ )|(?<=@)|\b(?=0\d{3}-\d{4}\b))"
    rf"(?P<time>{MILITARY_TIME}|{DOTTED_TIME}|{BARE_HOUR})(?:-\d{{4}}| ?(?:hours|hrs))?"
    r"(?![\w%]| words)",
    re.IGNORECASE,
)
SENTENCE_END_PATTERN = re.compile(r"\. (?!Eastern|Central|Mountain|Pacific)(?:[A-Z][a-z]|[AI] )")
LATE_EVENING_PATTERN = re.compile(r"11:5[59](?::59)?")
MIDNIGHT_PATTERN = re.compile(r"12(?::00)? ?a\.?m\.?", re.IGNORECASE)


def find_deadline_times(text: str) -> list[ClockTime]:
    clock_times = find_clock_times(text) if TIME_HINT_PATTERN.search(text) else []
    loose_times = [
        ClockTime(parse_clock_time(match["time"]), *match.span())
        for match in LOOSE_TIME_PATTERN.finditer(text)
        if not any(other.start <= match.start() < other.end for other in clock_times)
    ]
    return loose_times + [
        ClockTime(
            _read_as_deadline(clock_time, text), clock_time.start, _find_end(clock_time, text)
        )
        for clock_time in clock_times
    ]


def _find_end(clock_time: ClockTime, text: str) -> int:
    """Leave out the last period of "p.m." if it also ends a sentence."""
    sentence_end = SENTENCE_END_PATTERN.match(text, clock_time.end - 1)
    return sentence_end.start() if sentence_end else clock_time.end


def _read_as_deadline(clock_time: ClockTime, text: str) -> time:
    """As a deadline, "11:55" is in the evening, and "12 am" ends the stated day."""
    value, range_end = clock_time.value, clock_time.range_end
    if range_end and range_end.hour - value.hour > MAX_SITTING_HOURS:
        return range_end
    written_time = text[clock_time.start : clock_time.end]
    if LATE_EVENING_PATTERN.fullmatch(written_time):
        return value.replace(hour=LAST_MINUTE.hour)
    return LAST_MINUTE if MIDNIGHT_PATTERN.fullmatch(written_time) else value
