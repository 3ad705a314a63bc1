"""Finds the books listed under a heading such as "Required texts"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from sundue import limits
from sundue.extraction.layout.document import Document, Paragraph
from sundue.extraction.resources.citations import ISBN_PATTERN, parse_book_title
from sundue.extraction.resources.urls import find_urls
from sundue.extraction.schemas import ExtractedResource
from sundue.extraction.text import build_quote, truncate_text

ISBN_CONFIDENCE = 0.95
LISTED_CONFIDENCE = 0.75
MAX_BOOK_LIST_COUNT = 6
LEADING_BOOK_LIST_COUNT = 2
MAX_PARAGRAPHS_WITHOUT_BOOK = 3

QUALIFIER = (
    r"required|recommended|optional|suggested|supplementa\w+|additional|primary|main|reference"
    r"|course|class|lab|other|prescribed|and|&"
)
BOOKS = r"(?P<books>text ?books?|texts?|books?)(?:\(s\))?"
HEADING_END = r"(?: \([\w ]+\))?\s*(?:[:.\t]\s*|$)"

SECTION_HEADING_PATTERN = re.compile(
    rf"(?:\w{{1,3}}[.)]?\s)?(?:\w+ and )?(?:(?:{QUALIFIER})[ /])*"
    rf"(?:{BOOKS}|materials?|(?<=\w )(?:readings?|resources))"
    rf"(?:(?:,| and| &| ?/) ?[\w ]{{3,25}})?{HEADING_END}",
    re.IGNORECASE,
)
STATUS_PATTERN = re.compile(r"\b(?:required|recommended|optional|suggested)\b", re.IGNORECASE)
STATUS_LABEL_PATTERN = re.compile(rf"\(?{STATUS_PATTERN.pattern}\)?(?::\s*|$)", re.IGNORECASE)
OTHER_LABEL_PATTERN = re.compile(
    r"(?:[\w/-]+ ){0,2}(?:description|\S*requisites?|grad\w+|polic\w+|objectives|goals|schedule"
    r"|homework|assignments|exams|attendance|software|evaluation)\s*[:\t]",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class _BookList:
    status: str | None
    accepts_bare_titles: bool
    """True under "Textbooks", where a bare title is a book, and False under "Materials"."""
    items: list[tuple[Paragraph, str]] = field(default_factory=list)


def find_textbooks(document: Document) -> Iterator[ExtractedResource]:
    book_lists = _find_book_lists(_list_paragraphs(document))
    # "Required readings" under every week lists articles, not the books of the course.
    has_weekly_readings = len(book_lists) > MAX_BOOK_LIST_COUNT
    for book_list in book_lists[: LEADING_BOOK_LIST_COUNT if has_weekly_readings else None]:
        note = f"{book_list.status} book" if book_list.status else "Book"
        for paragraph, title in _iterate_books(book_list):
            isbn = ISBN_PATTERN.search(paragraph.text)
            yield ExtractedResource(
                title=truncate_text(title, limits.MAX_TITLE_LENGTH),
                url=next((found.url for found in find_urls(paragraph.lines, document.pages)), None),
                note=f"{note}, ISBN {isbn['number']}" if isbn else note,
                confidence=ISBN_CONFIDENCE if isbn else LISTED_CONFIDENCE,
                source_page=paragraph.page_number,
                source_text=build_quote(paragraph.text),
            )


def _list_paragraphs(document: Document) -> list[Paragraph]:
    """Include tables of labels and values, but not the readings of a schedule."""
    paragraphs = []
    for passage in document.passages:
        if isinstance(passage, Paragraph):
            paragraphs.append(passage)
        elif len(passage.cells) <= 2:
            paragraphs += [paragraph for cell in passage.cells for paragraph in cell.paragraphs]
    return paragraphs


def _find_book_lists(paragraphs: Sequence[Paragraph]) -> list[_BookList]:
    book_lists: list[_BookList] = []
    is_in_list = False
    for paragraph in paragraphs:
        text = paragraph.text
        heading = SECTION_HEADING_PATTERN.match(text)
        if label := heading or (is_in_list and STATUS_LABEL_PATTERN.match(text)):
            book_lists.append(
                _BookList(_parse_status(label[0]), bool(heading and heading["books"]))
            )
            text, is_in_list = text[label.end() :], True
        elif is_in_list and _starts_other_section(paragraph):
            is_in_list = False
        if is_in_list and text:
            book_lists[-1].items.append((paragraph, text))
    return book_lists


def _starts_other_section(paragraph: Paragraph) -> bool:
    is_heading = paragraph.is_heading and not parse_book_title(paragraph.text)
    return is_heading or OTHER_LABEL_PATTERN.match(paragraph.text) is not None


def _iterate_books(book_list: _BookList) -> Iterator[tuple[Paragraph, str]]:
    last_book_index = -1
    for index, (paragraph, text) in enumerate(book_list.items):
        if index - last_book_index > MAX_PARAGRAPHS_WITHOUT_BOOK:
            return
        names_author = paragraph.is_list_item and "," in text
        is_expected = book_list.accepts_bare_titles and (index == 0 or names_author)
        if title := parse_book_title(text, is_expected=is_expected):
            last_book_index = index
            yield paragraph, title


def _parse_status(label: str) -> str | None:
    statuses = STATUS_PATTERN.findall(label)
    return statuses[0].capitalize() if len(statuses) == 1 else None
