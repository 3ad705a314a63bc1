"""Clock times ("5 pm", "23:59", "noon") and time ranges ("10:30-12:30pm") in text."""

import re
from dataclasses import dataclass, replace
from datetime import time

MINUTES_PER_HOUR = 60
HALF_DAY_MINUTES = 12 * MINUTES_PER_HOUR
MIN_RANGE_MINUTES = 10
MAX_RANGE_MINUTES = 10 * MINUTES_PER_HOUR
# Without am or pm, 8 to 11 are morning hours and 12 to 7 are afternoon hours.
FIRST_MORNING_HOUR = 8
# A leading zero marks a 24-hour clock from this hour on; "01:30" is a padded afternoon time.
FIRST_PADDED_MORNING_HOUR = 7

HOUR = r"(?:2[0-3]|[01]?\d)"
MINUTE = r"[0-5]\d"
MERIDIEM = r"(?:\s?[ap]\.\s?m\b\.?|\s?[ap]m\b|[ap]\b)"
NAMED_TIME = r"(?:12(?::00)?\s?)?(?<![a-z])(?:noon|midday|midnight)\b"
NUMBER_START = r"(?<![\d$#])(?<!\d[:./,])"
NUMBER_END = r"(?![\w%]|[:./]\d)"
RANGE_SEPARATOR = r"\s*(?:[-\u2010-\u2015\u2212~]{1,2}|to|until|till)\s*"
# Minutes without a separator ("1050") must be a multiple of five, unlike most phone numbers.
MINUTE_SUFFIX = rf"(?:(?::\s?|[.h]){MINUTE}|[0-5][05])"
RANGE_BOUND = rf"(?:{NAMED_TIME}|{HOUR}{MINUTE_SUFFIX}?(?:{MERIDIEM}|h\b)?)"

CLOCK_TIME_PATTERN = re.compile(
    rf"{NUMBER_START}(?:{NAMED_TIME}"
    rf"|{HOUR}:{MINUTE}(?::{MINUTE})?(?:{MERIDIEM}|(?!\d))"
    rf"|{HOUR}h{MINUTE}\b"
    rf"|{HOUR}(?:\.?{MINUTE})?(?![ap]\b(?!\.\s?m\b)){MERIDIEM})",
    re.IGNORECASE,
)
TIME_RANGE_PATTERN = re.compile(
    rf"{NUMBER_START}(?P<between>(?<=between ))?(?P<first>{RANGE_BOUND})"
    rf"(?(between) and |{RANGE_SEPARATOR})(?P<last>{RANGE_BOUND}){NUMBER_END}",
    re.IGNORECASE,
)
TIME_PARTS_PATTERN = re.compile(
    rf"(?P<hour>{HOUR})(?:[:.h]?\s?(?P<minute>{MINUTE}))?(?::{MINUTE})?(?!\d)\s?(?P<meridiem>[ap])?"
)


@dataclass(frozen=True)
class ClockTime:
    """A time of day at `text[start:end]`. Midnight is 23:59, the end of the stated day."""

    value: time
    start: int
    end: int
    range_end: time | None = None


@dataclass(frozen=True)
class TimeRange:
    """Two times of one day at `text[start:end]`."""

    start_time: time
    end_time: time
    start: int
    end: int
    is_explicit: bool
    """False for "1-3" or "2.10-2.45", which could equally be pages, days or sections."""


@dataclass(frozen=True)
class _TimeParts:
    hour: int
    minute: int
    is_afternoon: bool | None

    def list_minutes_of_day(self) -> list[int]:
        """Return each possible minute of the day, the most probable first."""
        morning = self.hour % 12 * MINUTES_PER_HOUR + self.minute
        afternoon = morning + HALF_DAY_MINUTES
        if self.is_afternoon is not None:
            return [afternoon if self.is_afternoon else morning]
        if FIRST_MORNING_HOUR <= self.hour < 12:
            return [morning, afternoon]
        return [afternoon, morning]


def find_clock_times(text: str) -> list[ClockTime]:
    """Return the unambiguous times in `text`, in order. A range counts once, as its start."""
    range_starts = [
        ClockTime(time_range.start_time, time_range.start, time_range.end, time_range.end_time)
        for time_range in find_time_ranges(text)
        if time_range.is_explicit
    ]
    single_times = [
        ClockTime(parse_clock_time(match[0]), *match.span())
        for match in CLOCK_TIME_PATTERN.finditer(text)
        if not any(other.start <= match.start() < other.end for other in range_starts)
    ]
    return sorted(range_starts + single_times, key=lambda clock_time: clock_time.start)


def parse_clock_time(text: str) -> time:
    return _build_time(_parse_parts(text).list_minutes_of_day()[0])


def find_time_ranges(text: str) -> list[TimeRange]:
    """Return everything in `text` that can be read as a time range, with am and pm inferred."""
    time_ranges = []
    position = 0
    while match := TIME_RANGE_PATTERN.search(text, position):
        bounds = _resolve_range(_parse_parts(match["first"]), _parse_parts(match["last"]))
        # In "Section 1 - 2:00-3:15" the second number starts the real range.
        if bounds is None or _starts_explicit_range(text, match.start("last")):
            position = match.start("last")
            continue
        start_time, end_time = map(_build_time, bounds)
        time_ranges.append(TimeRange(start_time, end_time, *match.span(), _is_explicit(match)))
        position = match.end()
    return time_ranges


def _is_explicit(range_match: re.Match[str]) -> bool:
    return CLOCK_TIME_PATTERN.search(range_match[0]) is not None


def _starts_explicit_range(text: str, position: int) -> bool:
    match = TIME_RANGE_PATTERN.match(text, position)
    return match is not None and CLOCK_TIME_PATTERN.match(match["last"]) is not None


def _parse_parts(text: str) -> _TimeParts:
    text = text.lower()
    if "midnight" in text:
        return _TimeParts(11, 59, is_afternoon=True)
    match = TIME_PARTS_PATTERN.match(text)
    if match is None:
        return _TimeParts(12, 0, is_afternoon=True)
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if hour > 12:
        return _TimeParts(hour, minute, is_afternoon=True)
    if match["meridiem"]:
        return _TimeParts(hour, minute, is_afternoon=match["meridiem"] == "p")
    if hour == 0 or (text.startswith("0") and hour >= FIRST_PADDED_MORNING_HOUR):
        return _TimeParts(hour, minute, is_afternoon=False)
    return _TimeParts(hour, minute, is_afternoon=None)


def _resolve_range(first: _TimeParts, last: _TimeParts) -> tuple[int, int] | None:
    """Return the minutes of the day that give a plausible duration."""
    readings = [(first, last)]
    if last.hour == 12 and first.hour <= 12:
        # Authors mistake the half of the day around noon: "11:00am-12:15am", "11pm-12pm".
        readings.insert(0, (replace(first, is_afternoon=None), replace(last, is_afternoon=True)))
    for first_reading, last_reading in readings:
        for start in first_reading.list_minutes_of_day():
            for end in last_reading.list_minutes_of_day():
                if MIN_RANGE_MINUTES <= end - start <= MAX_RANGE_MINUTES:
                    return start, end
    return None


def _build_time(minute_of_day: int) -> time:
    return time(*divmod(minute_of_day, MINUTES_PER_HOUR))
