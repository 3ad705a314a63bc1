"""Completes the days whose month stands only on an earlier row: "Sep 14", "21", "Mon 28"."""

import re
from datetime import date

from sundue.extraction.dates import patterns
from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.dates.scanner import parse_month, parse_weekday
from sundue.extraction.schedule.masking import DATE_MARK, Mark, MaskedText, mask_text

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
        masked_text = mask_text(text, self._calendar)
        if not masked_text.dates and (match := BARE_DAY_PATTERN.match(text)):
            masked_text = self._mask_bare_day(match) or masked_text
        if masked_text.dates:
            self._remember_date(masked_text.dates[0].first_date)
        return masked_text

    def mask_paragraph(self, text: str) -> MaskedText:
        """Mask `text`, in which a leading number is a day only if its weekday confirms that."""
        match = BARE_DAY_PATTERN.match(text) if self._month else None
        day = self._complete_day(int(match["day"])) if match and match["weekday"] else None
        if (
            match
            and day
            and not match["last_day"]
            and day.isoweekday() == parse_weekday(match["weekday"])
        ):
            return self.mask_date_cell(text)
        masked_text = mask_text(text, self._calendar)
        if masked_text.dates:
            self._remember_date(masked_text.dates[0].first_date)
        return masked_text

    def _mask_bare_day(self, match: re.Match[str]) -> MaskedText | None:
        first_date = self._complete_day(int(match["day"]))
        if first_date is None:
            return None
        self._remember_date(first_date)
        last_date = self._complete_day(int(match["last_day"] or match["day"])) or first_date
        mention = DateMention(*match.span(), match[0], first_date, max(first_date, last_date))
        day = MaskedText(
            match[0], DATE_MARK * match.end(), (Mark(*match.span(), DATE_MARK, mention),)
        )
        return day.append_text(mask_text(match.string[match.end() :], self._calendar))

    def _complete_day(self, day: int) -> date | None:
        if self._month is None:
            return None
        month = self._month % 12 + 1 if day < self._day else self._month
        return self._calendar.year_window.resolve_date(month, day)

    def _remember_date(self, day: date) -> None:
        self._month, self._day = day.month, day.day
