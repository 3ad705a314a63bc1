"""Completes the days whose month stands only on an earlier row: "Sep 14", "21", "Mon 28"."""

import re
from datetime import date

from sundue.extraction.dates import patterns
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.dates.scanner import parse_month, parse_weekday
from sundue.extraction.schedule.masking import DATE_MARK, Mark, MaskedText, mask_text

MONTHS_PER_YEAR = 12

MONTH_ONLY_PATTERN = re.compile(rf"(?P<month>{patterns.MONTH})\W*(?:20\d\d)?", re.IGNORECASE)
BARE_DAY_PATTERN = re.compile(
    rf"(?:{patterns.WEEKDAY_PREFIX})?(?P<day>{patterns.DAY}){patterns.ORDINAL_SUFFIX}"
    rf"(?:{patterns.RANGE_SEPARATOR}(?P<last_day>{patterns.DAY}))?{patterns.NOT_A_QUANTITY}"
    rf"(?:\W+(?:{patterns.WEEKDAY}|{patterns.WEEKDAY_CODE})\W*$)?(?!\w|[-/]\d)",
    re.IGNORECASE,
)


class PartialDateReader:
    """Masks the texts of one list or column in order, and carries the month along."""

    def __init__(self, calendar: CourseCalendar) -> None:
        self._calendar = calendar
        self._month: int | None = None
        self._day = 0

    def note_month(self, text: str) -> None:
        """Take the month from a cell or heading that names only a month."""
        if match := MONTH_ONLY_PATTERN.fullmatch(text):
            self._month, self._day = parse_month(match["month"]), 0

    def mask_date_cell(self, text: str) -> MaskedText:
        """Mask `text`, in which a leading number is a day."""
        match = None if self._calendar.find_dates(text) else BARE_DAY_PATTERN.match(text)
        return self._mask_text(text, match, match and self._complete_day(int(match["day"])))

    def mask_paragraph(self, text: str, column_weekday: int | None = None) -> MaskedText:
        """Mask `text`, in which a leading number is a day only if a weekday confirms that."""
        match = BARE_DAY_PATTERN.match(text) if self._month else None
        if not match or patterns.LEADING_DATE_PATTERN.match(text):
            return self._mask_text(text, None, None)
        weekday = parse_weekday(match["weekday"]) if match["weekday"] else column_weekday
        # The first row of a month's grid may begin in the month before.
        days = (self._complete_day(int(match["day"]), month_offset) for month_offset in (0, -1))
        return self._mask_text(
            text, match, next((day for day in days if day and day.isoweekday() == weekday), None)
        )

    def _mask_text(self, text: str, match: re.Match[str] | None, day: date | None) -> MaskedText:
        if not (match and day):
            masked_text = mask_text(text, self._calendar)
            if masked_text.dates:
                self._remember_date(masked_text.dates[0].first_date)
            return masked_text
        self._remember_date(day)
        last_day = self._complete_day(int(match["last_day"] or match["day"])) or day
        mention = DateMention(*match.span(), match[0], day, max(day, last_day))
        mark = Mark(*match.span(), DATE_MARK, mention)
        rest = mask_text(text[match.end() :], self._calendar)
        return MaskedText(match[0], DATE_MARK * match.end(), (mark,)).append_text(rest)

    def _complete_day(self, day: int, month_offset: int = 0) -> date | None:
        if self._month is None:
            return None
        month_index = self._month - 1 + (day < self._day) + month_offset
        return self._calendar.year_window.resolve_date(month_index % MONTHS_PER_YEAR + 1, day)

    def _remember_date(self, day: date) -> None:
        self._month, self._day = day.month, day.day
