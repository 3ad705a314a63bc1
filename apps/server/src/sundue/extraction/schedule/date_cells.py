"""Reads table cells that state a date, completing those that rely on the cells before them."""

import re
from datetime import date

from sundue.extraction.dates import patterns
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.dates.scanner import parse_month
from sundue.extraction.schedule.masking import DATE_MARK, Mark, MaskedText, mask_text

BARE_DAY = rf"(?:{patterns.WEEKDAY_PREFIX})?(?P<day>{patterns.DAY}){patterns.ORDINAL_SUFFIX}"
BARE_DAY_PATTERN = re.compile(
    rf"{BARE_DAY}(?:{patterns.RANGE_SEPARATOR}(?P<last_day>{patterns.DAY}))?"
    rf"(?:\W+(?:{patterns.WEEKDAY}|{patterns.WEEKDAY_CODE})\W*$)?(?![\w:%]|[./]\d)",
    re.IGNORECASE,
)
# Outside a date column, "9.13" and "9-13" are a section and a page range.
SHORT_NUMERIC_DATE_PATTERN = re.compile(r"^(\D{0,11}\d\d?)[.-](\d\d?)\.?$")


class DateCellReader:
    """Reads the date cells of one table in order, and carries the month from each to the next."""

    def __init__(self, calendar: CourseCalendar) -> None:
        self._calendar = calendar
        self._month: int | None = None
        self._day = 0

    def note_month(self, text: str) -> None:
        """Take the month from a cell or caption that names only a month."""
        if match := patterns.MONTH_PATTERN.match(text):
            is_month_only = not text[match.end() :].strip(" .,:0123456789")
            if is_month_only and not self._calendar.find_dates(text):
                self._month, self._day = parse_month(match[0]), 0

    def read_date_cell(self, text: str) -> MaskedText:
        if self._month is None:
            slashed_text = SHORT_NUMERIC_DATE_PATTERN.sub(r"\1/\2", text)
            if slashed_text != text:
                return mask_text(slashed_text, self._calendar)
        return self.read_leading_date(text)

    def read_leading_date(self, text: str) -> MaskedText:
        masked_text = mask_text(text, self._calendar)
        if masked_text.dates:
            last_date = masked_text.dates[-1].last_date
            self._month, self._day = last_date.month, last_date.day
            return masked_text
        match = BARE_DAY_PATTERN.match(text)
        first_date = self._complete_day(int(match["day"])) if match else None
        if not match or not first_date:
            return masked_text
        last_date = self._complete_day(int(match["last_day"] or match["day"])) or first_date
        mention = DateMention(*match.span(), match[0], first_date, max(first_date, last_date))
        masked = DATE_MARK * match.end() + text[match.end() :]
        return MaskedText(text, masked, (Mark(*match.span(), DATE_MARK, mention),))

    def _complete_day(self, day: int) -> date | None:
        if self._month is None:
            return None
        if day < self._day:
            self._month = self._month % 12 + 1
        self._day = day
        return self._calendar.year_window.resolve_date(self._month, day)
