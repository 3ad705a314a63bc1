"""The academic term that a syllabus names."""

import re
from collections import Counter
from dataclasses import dataclass
from datetime import date

from sundue.extraction.dates.patterns import DASH
from sundue.extraction.layout.document import Document

TITLE_LINE_COUNT = 15
TITLE_LINE_VOTE_COUNT = 5
MIN_VOTE_COUNT_FOR_OLD_TERM = 3

TYPICAL_MONTHS = {
    "Fall": (9, 10, 11),
    "Autumn": (9, 10, 11),
    "Winter": (1, 2),
    "Spring": (3, 4),
    "Summer": (6, 7),
}
SEASONS_BY_CODE = {
    "f": "Fall",
    "fa": "Fall",
    "w": "Winter",
    "wi": "Winter",
    "s": "Spring",
    "sp": "Spring",
    "su": "Summer",
}

SEASON = r"(?P<period>fall|autumn|winter|spring|summer|monsoon|intersession)"
PERIOD = r"(?:semester|trimester|quarter|term|session)"
PERIOD_NUMBER = r"(?:[1-3]|i{1,3}|[a-c]|one|two|three)"
SECOND_YEAR = rf"(?P<second_year> ?(?:{DASH}|/) ?(?:20)?\d\d)"
YEAR = rf"(?P<year>20\d\d){SECOND_YEAR}?(?![\d/])"
GAP = rf"(?:[\s,:(]|{DASH}|of\b|a\.?y\.?|s\.?y\.?){{0,4}}"

YEAR_HINT_PATTERN = re.compile(r"20\d\d|['\u2019]\d\d")
TERM_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"\b{SEASON}(?: {PERIOD})?(?: {PERIOD_NUMBER}\b)?{GAP}{YEAR}",
        rf"\b{SEASON} ?['\u2019](?P<year>\d\d)\b",
        rf"\b{YEAR}{GAP}{SEASON}\b",
        rf"\b(?P<period>{PERIOD} {PERIOD_NUMBER}\b|(?:first|second|1st|2nd) {PERIOD}){GAP}{YEAR}",
        rf"\b{YEAR}{GAP}(?P<period>{PERIOD} {PERIOD_NUMBER})\b",
        rf"(?<![\w'\u2019.])(?P<period>fa?|wi?|sp?|su) ?{YEAR}",
    )
]
ACADEMIC_YEAR_PATTERN = re.compile(rf"(?<![\d-])(?P<year>20\d\d){SECOND_YEAR}(?![\d/-])")


@dataclass(frozen=True)
class Term:
    period: str
    """A season, a numbered period such as "Semester 2", or empty for a whole academic year."""
    years: tuple[int, ...]
    """Two for an academic year such as "2026-27"."""

    @property
    def name(self) -> str:
        return f"{self.period} {'-'.join(map(str, self.years))}".strip()

    @property
    def typical_months(self) -> tuple[int, ...]:
        return TYPICAL_MONTHS.get(self.period, ())


def find_term(document: Document, upload_date: date) -> Term | None:
    """Return the term that is named most often, with extra weight on the title lines."""
    votes: Counter[Term] = Counter()
    for line_index, line in enumerate(document.lines):
        is_title_line = line_index < TITLE_LINE_COUNT
        patterns = [*TERM_PATTERNS, ACADEMIC_YEAR_PATTERN] if is_title_line else TERM_PATTERNS
        if YEAR_HINT_PATTERN.search(line.text):
            matches = filter(None, (pattern.search(line.text) for pattern in patterns))
            if match := next(matches, None):
                votes[_parse_term(match)] += TITLE_LINE_VOTE_COUNT if is_title_line else 1
    terms = [term for term, count in votes.items() if _is_plausible(term, count, upload_date)]
    return max(terms, key=lambda term: (bool(term.period), votes[term], term.years), default=None)


def _is_plausible(term: Term, vote_count: int, upload_date: date) -> bool:
    """Cited journal issues are also named by season, and course numbers look like years."""
    is_recent = term.years[-1] >= upload_date.year
    is_not_distant = term.years[0] <= upload_date.year + 1
    return is_not_distant and (is_recent or vote_count >= MIN_VOTE_COUNT_FOR_OLD_TERM)


def _parse_term(match: re.Match[str]) -> Term:
    fields = match.groupdict()
    written_period = fields.get("period", "")
    period = SEASONS_BY_CODE.get(written_period.lower()) or _capitalize_period(written_period)
    year = 2000 + int(fields["year"]) % 100
    return Term(period, (year, year + 1) if fields.get("second_year") else (year,))


def _capitalize_period(period: str) -> str:
    words = period.lower().split()
    return " ".join(word.upper() if set(word) == {"i"} else word.capitalize() for word in words)
