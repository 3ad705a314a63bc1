"""Finds the web addresses of a line, whole even when they wrap or hide behind link text."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sundue import limits
from sundue.extraction.layout.document import Line
from sundue.extraction.reading.page import Page, Word

TRAILING_PUNCTUATION = ".,;:!)]>\"'\u201d"

HOST = r"(?:[a-z\d-]+\.)+"
PRINTED_URL_PATTERN = re.compile(
    rf"https?://\S*|(?<![\w@./-])(?:www\.\S+|{HOST}(?:com|edu|org|net|io)(?:/\S*|(?=\W*$)))",
    re.IGNORECASE,
)
WEB_URL_PATTERN = re.compile(rf"https?://(?i:{HOST}[a-z]{{2,}})(?::\d+)?(?:[/?#][!-~]*)?")
SCHEME_PATTERN = re.compile(r"^(?:(https?)://)?", re.IGNORECASE)
URL_REMAINDER_PATTERN = re.compile(r"(?!https?:|and/or)[\w.~%-]*(?:[/=_?]|\.(?:html?|pdf))\S*")


@dataclass(frozen=True)
class UrlMention:
    url: str
    line: Line
    text_before: str
    """The words of the line before the address."""


def find_urls(lines: Sequence[Line], pages: Sequence[Page]) -> Iterator[UrlMention]:
    for line, next_line in zip(lines, [*lines[1:], None], strict=False):
        page = pages[line.page_number - 1]
        words = line.words
        previous_url = None
        for index, word in enumerate(words):
            next_word = next_line.words[0] if next_line and word is words[-1] else None
            url = _get_link_target(word, page) or _parse_printed_url(word, next_word)
            if url and url != previous_url and _is_valid_url(url):
                yield UrlMention(url, line, " ".join(other.text for other in words[:index]))
            previous_url = url


def _get_link_target(word: Word, page: Page) -> str | None:
    for link in page.links:
        if link.box.contains_point(word.center_x, word.center_y):
            return link.url
    return None


def _parse_printed_url(word: Word, next_line_word: Word | None) -> str | None:
    match = PRINTED_URL_PATTERN.search(word.text) if "." in word.text[:-1] else None
    if match is None:
        return None
    url = match[0]
    if next_line_word and URL_REMAINDER_PATTERN.fullmatch(next_line_word.text):
        url += next_line_word.text
    url = SCHEME_PATTERN.sub(lambda scheme: f"{(scheme[1] or 'https').lower()}://", url)
    return url.rstrip(TRAILING_PUNCTUATION)


def _is_valid_url(url: str) -> bool:
    return len(url) <= limits.MAX_URL_LENGTH and WEB_URL_PATTERN.fullmatch(url) is not None
