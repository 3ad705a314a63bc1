"""Summarizes how the course is graded."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from sundue.extraction.casing import normalize_capitals
from sundue.extraction.dates.patterns import DATE_PATTERN
from sundue.extraction.layout.document import Document, Paragraph
from sundue.extraction.text import collapse_whitespace, truncate_text

TOTAL_PERCENT = 100
ROUNDING_TOLERANCE = 1
MAX_COMPONENT_COUNT = 20
MAX_PASSAGE_GAP = 15
MAX_NAME_WORD_COUNT = 9
MAX_LABEL_LENGTH = 50
MAX_LIST_ITEM_LENGTH = 120
MAX_SUMMARY_LENGTH = 600

AMOUNT = r"(?<![\d.])(?P<amount>\d{1,4}(?:\.\d+)?) ?(?P<unit>%|percent\b|points\b|pts\b)"

AMOUNT_PATTERN = re.compile(AMOUNT, re.IGNORECASE)
REMARK_PATTERN = re.compile(r"\([^()]*\)")
NAME_DELIMITER_PATTERN = re.compile(
    r"[\t(\[*@=\u2026]|\.\.|^\w[.)]\s|\b(?:worth|totall?ing|(?:will|is|are|counts?) .*)",
    re.IGNORECASE,
)
# What separates the items of "based on homework (40%), tests (30%) and a project (30%)".
ITEM_START_PATTERN = re.compile(r".*(?:[,;]|: (?=\w)|\b(?:on|of)\b)|^\W*(?=and\b)", re.IGNORECASE)
NAME_PATTERN = re.compile(r"(?:\d\d? )?[^\W\d_]+(?<=\w{2}).*\w")
PERCENT_HEADER_PATTERN = re.compile(r"%|percent|weight", re.IGNORECASE)
TOTAL_PATTERN = re.compile(r"\btotal\b", re.IGNORECASE)
NOT_A_COMPONENT_PATTERN = re.compile(
    r"\b(?:you|late|below|above|than|least|each|if|be|to)\b|^(?:the|an?|this|it|there)$",
    re.IGNORECASE,
)
SUMMARY_PATTERN = re.compile(
    r"(?:^|\b(?:final|course|your|overall) )(?:grades?|grading)\b[^.]{0,40}"
    r" (?:based on|determined by|consists? of)",
    re.IGNORECASE,
)


class _Component(NamedTuple):
    name: str
    amount: float
    is_percent: bool
    passage_index: int

    def format_line(self) -> str:
        return f"{self.name}: {self.amount:g}{'%' if self.is_percent else ' points'}"


def find_grading_notes(document: Document) -> str | None:
    """Return one line per graded component if they add up, or else a paragraph on grading."""
    components = list(_iterate_components(document))
    percentages = [component for component in components if component.is_percent]
    points = [component for component in components if not component.is_percent]
    if breakdown := _find_breakdown(percentages) or _find_breakdown(points):
        return "\n".join(component.format_line() for component in breakdown)
    return _find_summary(document)


def _iterate_components(document: Document) -> Iterator[_Component]:
    for index, text in enumerate(_iterate_texts(document)):
        for name_text, amount in _pair_amounts(text):
            if name := _parse_name(name_text):
                is_percent = amount["unit"].lower() in ("%", "percent")
                yield _Component(name, float(amount["amount"]), is_percent, index)


def _iterate_texts(document: Document) -> Iterator[str]:
    """Yield each paragraph and row, with a percent sign added where only the header has it."""
    for block in document.blocks:
        if isinstance(block, Paragraph):
            yield block.text
            continue
        units = ["%" if PERCENT_HEADER_PATTERN.search(header) else "" for header in block.headers]
        for row in block.rows:
            cell_texts = (cell.text + units[cell.column_index] for cell in row.cells)
            yield "\t".join(cell_texts).replace("\n", " ")


def _pair_amounts(text: str) -> list[tuple[str, re.Match[str]]]:
    """Return each amount that can be a component's, with the text that would name it."""
    without_remarks = REMARK_PATTERN.sub(" ", text)
    if AMOUNT_PATTERN.search(without_remarks, 0, MAX_LABEL_LENGTH):
        text = without_remarks
    all_amounts = list(AMOUNT_PATTERN.finditer(text))
    amounts = [amount for amount in all_amounts if amount["unit"] == "%"] or all_amounts
    if not amounts:
        return []
    if amounts[0].start() == 0:
        column_starts = [item for item in amounts if text[: item.start()][-1:] in ("", "\t")]
        return [(text[amount.end() :], amount) for amount in column_starts]
    starts = [0, *(amount.end() for amount in amounts)]
    texts = [text[start : amount.start()] for start, amount in zip(starts, amounts, strict=False)]
    items = [ITEM_START_PATTERN.sub("", item).strip().removeprefix("and ") for item in texts]
    if len(amounts) > 1 and all(map(_parse_name, items[:2])):
        return list(zip(items, amounts, strict=True))
    # In "3 papers at 10% each: 30%" the last amount is the component's.
    return [(texts[0], amounts[-1] if len(text) <= MAX_LIST_ITEM_LENGTH else amounts[0])]


def _parse_name(text: str) -> str | None:
    for part in NAME_DELIMITER_PATTERN.split(text):
        if (match := NAME_PATTERN.search(part)) and not DATE_PATTERN.search(part):
            name = match[0]
            if len(name.split()) > MAX_NAME_WORD_COUNT or NOT_A_COMPONENT_PATTERN.search(name):
                return None
            return normalize_capitals(name[0].upper() + name[1:])
    return None


def _find_breakdown(components: list[_Component]) -> list[_Component]:
    """Return the first run of components that adds up to 100% or to the total under it."""
    for start in range(len(components)):
        run: list[_Component] = []
        for component in components[start : start + MAX_COMPONENT_COUNT]:
            if run and component.passage_index - run[-1].passage_index > MAX_PASSAGE_GAP:
                break
            is_total = TOTAL_PATTERN.search(component.name) is not None
            if not is_total and all(component.name != other.name for other in run):
                run.append(component)
            expected_sum = TOTAL_PERCENT if component.is_percent else component.amount * is_total
            difference = abs(sum(item.amount for item in run) - expected_sum)
            if len(run) > 1 and difference < ROUNDING_TOLERANCE:
                return run
    return []


def _find_summary(document: Document) -> str | None:
    for paragraph in document.paragraphs:
        opening = paragraph.text[:MAX_LIST_ITEM_LENGTH]
        if SUMMARY_PATTERN.search(opening) and paragraph.text.endswith("."):
            return truncate_text(collapse_whitespace(paragraph.text), MAX_SUMMARY_LENGTH)
    return None
