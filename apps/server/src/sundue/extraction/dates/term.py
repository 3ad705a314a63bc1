"""The academic term that a syllabus names."""

import re
from collections import Counter
from dataclasses import dataclass

from sundue.extraction.dates.patterns import DASH
from sundue.extraction.layout.document import Document

TITLE_LINE_COUNT = 15
TITLE_LINE_VOTE_COUNT = 5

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

SEASON = r"(?P<season>fall|autumn|winter|spring|summer|monsoon|intersession)"
PERIOD = r"(?:semester|trimester|quarter|term|session)"
PERIOD_NUMBER = r"(?:[1-3]|i{1,3}|[a-c]|one|two|three)"
YEAR = rf"(?P<year>20\d\d)(?P<second_year> ?(?:{DASH}|/) ?(?:20)?\d\d)?(?![\d/])"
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
        rf"(?<![\w'\u2019.])(?P<season>fa?|wi?|sp?|su) ?{YEAR}",
    )
]


@dataclass(frozen=True)
class Term:
    period: str
    """A season, or a numbered period such as "Semester 2"."""
    year: int

    @property
    def name(self) -> str:
        return f"{self.period} {self.year}"

    @property
    def typical_months(self) -> tuple[int, ...]:
        return TYPICAL_MONTHS.get(self.period, ())


def find_term(document: Document) -> Term | None:
    """Return the term that is named most often, with extra weight on the title lines."""
    votes: Counter[Term] = Counter()
    for line_index, line in enumerate(document.lines):
        if YEAR_HINT_PATTERN.search(line.text) and (term := _parse_term(line.text)):
            votes[term] += TITLE_LINE_VOTE_COUNT if line_index < TITLE_LINE_COUNT else 1
    # Journal issues in a reading list are also named by season, and predate the course.
    return max(votes, key=lambda term: (votes[term], term.year), default=None)


def _parse_term(text: str) -> Term | None:
    match = next(filter(None, (pattern.search(text) for pattern in TERM_PATTERNS)), None)
    if match is None:
        return None
    fields = match.groupdict()
    written_period = fields.get("season") or fields["period"]
    period = SEASONS_BY_CODE.get(written_period.lower()) or _capitalize_period(written_period)
    year = 2000 + int(fields["year"]) % 100
    is_in_second_year = fields.get("second_year") and period in ("Spring", "Summer")
    return Term(period, year + 1 if is_in_second_year else year)


def _capitalize_period(period: str) -> str:
    words = period.lower().split()
    return " ".join(word.upper() if set(word) == {"i"} else word.capitalize() for word in words)
