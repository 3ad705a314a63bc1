"""Recognizes the citation of a book and reduces it to a title."""

import re

MIN_TITLE_WORD_COUNT = 3
MAX_BARE_TITLE_WORD_COUNT = 16
MAX_CITATION_WORD_COUNT = 40
EDGE_PUNCTUATION = " ,.:;([-\u2013\u2014"

PUBLISHER = (
    r"press|publish\w+|publications|pearson|wiley|mcgraw|springer|norton|cengage|routledge"
    r"|openstax|o['\u2019]reilly|prentice|addison|penguin|macmillan|elsevier"
)
SENTENCE_WORD = (
    r"will|is|are|you|your|we|must|should|can|may|be|have|please|there|available|posted|provided"
)

ISBN_PATTERN = re.compile(
    r"\bISBN(?:[- ]?1[03]\b)?\W{0,4}(?P<number>\d[\d-]{8,15}[\dX])", re.IGNORECASE
)
CITATION_PATTERN = re.compile(
    rf"\b(?:edition|\w+ ed\b|isbn|{PUBLISHER}|1[6-9]\d\d|20[0-2]\d)\b|\bby (?-i:[A-Z])",
    re.IGNORECASE,
)
INTRODUCTION_PATTERN = re.compile(
    r"^(?:\w[.)]\s+)?(?:[^.]*?\b(?:(?:text)?book|text)\b[^.,]{0,30}? (?:is|titled|will be):? "
    r"(?=\W?(?-i:[A-Z])))?",
    re.IGNORECASE,
)
REMARK_PATTERN = re.compile(
    r"\bisbn|https?:|www\.|\bnote:| (?-i:that|which) "
    r"|\[\D|\b(?:freely |also )?available\b|\s(?-i:[a-z])\. "
    rf"|(?:(?<=[\w)]{{3}})\. |\()(?=[^.()]*\b(?-i:{SENTENCE_WORD})\b)",
    re.IGNORECASE,
)
NOT_A_BOOK_PATTERN = re.compile(
    rf"\b(?:{SENTENCE_WORD})\b|^(?i:no|none|n/a|tb[ad]|all|by|please|download)\b|^[a-z]"
    r"|(?i:clicker|calculator|laptop|student handbook|regulations)"
)
IMPRINT_PATTERN = re.compile(
    rf"(?:\w+ ){{0,2}}(?:{PUBLISHER})[\w -]{{0,10}}[\W\d]*|[^,.]+, [\w ]+, \w\w", re.IGNORECASE
)


def parse_book_title(text: str, *, is_expected: bool = False) -> str | None:
    """Return the citation in `text`, without ISBN, address or remarks.

    With `is_expected`, a short text passes even without an edition, a publisher or a year.
    """
    citation = REMARK_PATTERN.split(INTRODUCTION_PATTERN.sub("", text), maxsplit=1)[0]
    words = citation.strip(EDGE_PUNCTUATION).split()
    title = " ".join(words)
    if NOT_A_BOOK_PATTERN.search(title) or IMPRINT_PATTERN.fullmatch(title):
        return None
    if CITATION_PATTERN.search(title) or ISBN_PATTERN.search(text):
        return title if MIN_TITLE_WORD_COUNT <= len(words) <= MAX_CITATION_WORD_COUNT else None
    is_short = MIN_TITLE_WORD_COUNT <= len(words) <= MAX_BARE_TITLE_WORD_COUNT
    return title if is_expected and is_short else None
