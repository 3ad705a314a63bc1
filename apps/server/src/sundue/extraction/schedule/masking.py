"""Replaces dates, times, weekdays, weeks and weights with runs of one control character each.

Patterns can then match "a date" as a single symbol, and positions stay those of the original.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import time
from typing import NamedTuple

from sundue.extraction.dates import patterns
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.dates.scanner import parse_weekday
from sundue.extraction.schedule.deadline_times import find_deadline_times

DATE_MARK = "\x01"
TIME_MARK = "\x02"
WEEKDAY_MARK = "\x03"
WEEK_MARK = "\x04"
WEIGHT_MARK = "\x05"
ANY_MARK = "[\x01-\x05]"

WEIGHT_PATTERN = re.compile(
    r"(?<![\d.])(?P<before>\d\d?(?:\.\d+)?) ?(?:%|per ?cent\b)|%(?P<after>\d\d?)\b", re.IGNORECASE
)
WEEKDAY_CODE = r"(?-i:M|Tu?|W|Th|R|F)"
NOT_A_WORD = r"(?!thus)(?:(?!(?:sun|sat)\b)|(?<=due )|(?<=by )|(?<=on )|(?<=\()|(?=...[:.]))"
LONE_WEEKDAY_PATTERN = re.compile(
    rf"\b(?=[mtwrfs])(?:{NOT_A_WORD}{patterns.WEEKDAY}"
    rf"|^{WEEKDAY_CODE}(?=[:\t]|$)|(?:(?<=\()|(?<=due )){WEEKDAY_CODE}(?=\)|$))",
    re.IGNORECASE,
)


class Mark(NamedTuple):
    start: int
    end: int
    symbol: str
    value: DateMention | time | float | None


@dataclass(frozen=True, slots=True)
class MaskedText:
    original: str
    masked: str
    marks: tuple[Mark, ...] = ()

    @property
    def dates(self) -> list[DateMention]:
        return [mark.value for mark in self.marks if isinstance(mark.value, DateMention)]

    @property
    def times(self) -> list[time]:
        return [mark.value for mark in self.marks if isinstance(mark.value, time)]

    @property
    def weekdays(self) -> list[int]:
        return [int(value) for value in self._list_numbers(WEEKDAY_MARK)]

    @property
    def week_numbers(self) -> list[int]:
        return [int(value) for value in self._list_numbers(WEEK_MARK)]

    @property
    def weights(self) -> list[float]:
        return self._list_numbers(WEIGHT_MARK)

    def get_slice(self, start: int, end: int | None = None) -> "MaskedText":
        end = len(self.masked) if end is None else end
        marks = tuple(
            mark._replace(start=mark.start - start, end=mark.end - start)
            for mark in self.marks
            if start <= mark.start < end
        )
        return MaskedText(self.original[start:end], self.masked[start:end], marks)

    def append_text(self, other: "MaskedText") -> "MaskedText":
        offset = len(self.masked) + 1
        shifted = (
            mark._replace(start=mark.start + offset, end=mark.end + offset) for mark in other.marks
        )
        return MaskedText(
            f"{self.original} {other.original}",
            f"{self.masked} {other.masked}",
            (*self.marks, *shifted),
        )

    def remove_dates(self) -> str:
        pairs = zip(self.original, self.masked, strict=True)
        return "".join(character for character, symbol in pairs if symbol != DATE_MARK)

    def _list_numbers(self, symbol: str) -> list[float]:
        values = (mark.value for mark in self.marks if mark.symbol == symbol)
        return [value for value in values if isinstance(value, int | float)]


def mask_text(text: str, calendar: CourseCalendar) -> MaskedText:
    marks = [Mark(date.start, date.end, DATE_MARK, date) for date in calendar.find_dates(text)]
    masked = _apply_marks(text, marks)
    other_marks = list(_find_other_marks(masked))
    marks = sorted(marks + other_marks, key=lambda mark: mark.start)
    return MaskedText(text, _apply_marks(masked, other_marks), tuple(marks))


def _apply_marks(text: str, marks: list[Mark]) -> str:
    for mark in marks:
        text = text[: mark.start] + mark.symbol * (mark.end - mark.start) + text[mark.end :]
    return text


def _find_other_marks(text: str) -> Iterator[Mark]:
    for clock_time in find_deadline_times(text):
        yield Mark(clock_time.start, clock_time.end, TIME_MARK, clock_time.value)
    for match in LONE_WEEKDAY_PATTERN.finditer(text):
        yield Mark(*match.span(), WEEKDAY_MARK, parse_weekday(match[0]))
    if patterns.DIGIT_PATTERN.search(text):
        for match in patterns.WEEK_LABEL_PATTERN.finditer(text):
            yield Mark(*match.span(), WEEK_MARK, int(match["week_number"]))
        for match in WEIGHT_PATTERN.finditer(text):
            yield Mark(*match.span(), WEIGHT_MARK, float(match["before"] or match["after"]))
