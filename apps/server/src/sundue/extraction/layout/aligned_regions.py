"""Finds the lines that form a schedule whose columns are aligned by whitespace.

An anchor is a line with a date or a week label at the start of a column. Each anchor has a row.
"""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sundue.extraction.dates.patterns import (
    DASH,
    LEADING_DATE_PATTERN,
    MONTH,
    ORDINAL_SUFFIX,
    WEEK_LABEL,
    WEEKDAY,
    WEEKDAY_PREFIX,
)
from sundue.extraction.layout.columns import list_gaps
from sundue.extraction.layout.document import Line, Span
from sundue.extraction.layout.headers import TIME_COLUMN_NAME_PATTERN, is_header_line

MIN_ANCHOR_COUNT_WITHOUT_HEADER = 3
MAX_ROW_LINE_COUNT = 40
MAX_FIRST_ANCHOR_OFFSET = 8
MAX_LAST_ROW_GAP_RATIO = 2.5
MAX_REFERENCE_COUNT = 6

ANCHOR_PATTERN = re.compile(f"{LEADING_DATE_PATTERN.pattern}|{WEEK_LABEL}", re.IGNORECASE)
DATE_LABEL_PATTERN = re.compile(rf"(?:{WEEK_LABEL}|{WEEKDAY})\W*", re.IGNORECASE)
OPEN_DATE_PATTERN = re.compile(rf"\w ?(?:{DASH}|&|\bto)(?: {MONTH}\.?)?$", re.IGNORECASE)
SHORT_ANCHOR_PATTERN = re.compile(
    rf"{WEEK_LABEL}|week of\b|{WEEKDAY}\W*$"
    rf"|(?:{WEEKDAY_PREFIX})?\d\d?(?:[-.]\d\d?)?{ORDINAL_SUFFIX}$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class AlignedRegion:
    start: int
    lines: Sequence[Line]
    anchors: list[int]
    """Indexes into `lines`."""
    header: Line | None


def find_aligned_regions(lines: Sequence[Line]) -> Iterator[AlignedRegion]:
    index = 0
    while index < len(lines):
        region = _read_region(lines, index)
        if region:
            yield region
        index += len(region.lines) if region else 1


def _read_region(lines: Sequence[Line], start: int) -> AlignedRegion | None:
    first_line = lines[start]
    header = first_line if is_header_line(first_line) else None
    date_spans = [span for span in first_line.spans[:-1] if ANCHOR_PATTERN.match(span.text)]
    if not header and not date_spans:
        return None
    gaps = [gap for gap in list_gaps(first_line) if header or gap[0] == date_spans[0].right]
    region_lines = lines[start : _find_end(lines, start, gaps, has_header=bool(header))]
    anchors = _find_anchors(region_lines, header)
    min_anchor_count = 1 if header else MIN_ANCHOR_COUNT_WITHOUT_HEADER
    if len(anchors) < min_anchor_count or anchors[0] > MAX_FIRST_ANCHOR_OFFSET:
        return None
    end = _find_last_row_end(region_lines, anchors[-1], gaps[0])
    return AlignedRegion(start, region_lines[:end], anchors, header)


def _find_end(
    lines: Sequence[Line], start: int, gaps: Sequence[tuple[float, float]], *, has_header: bool
) -> int:
    """Return the index at which prose or another table begins."""
    last_anchor = start
    for index in range(start + 1, len(lines)):
        line = lines[index]
        if _has_anchor(line) or SHORT_ANCHOR_PATTERN.match(line.spans[0].text):
            last_anchor = index
        # Below a header, a single wide line is a banner within the table.
        wide_lines = lines[index : index + 1 + has_header]
        is_prose = all(_covers_gap(wide_line, gaps) for wide_line in wide_lines)
        is_other_header = line.text != lines[start].text and _starts_table(lines, index, start)
        if is_prose or is_other_header or index - last_anchor > MAX_ROW_LINE_COUNT:
            return index
    return len(lines)


def _covers_gap(line: Line, gaps: Sequence[tuple[float, float]]) -> bool:
    return any(
        span.left < left and right < span.right for span in line.spans for left, right in gaps
    )


def _starts_table(lines: Sequence[Line], index: int, start: int) -> bool:
    is_in_first_column = lines[index].box.left < lines[start].spans[0].right
    return index > start + 2 and is_in_first_column and is_header_line(lines[index])


def _has_anchor(line: Line) -> bool:
    return any(ANCHOR_PATTERN.match(span.text) for span in line.spans)


def _find_anchors(lines: Sequence[Line], header: Line | None) -> list[int]:
    """Return the indexes of the lines in the column that has the most anchors."""
    references = [span for line in lines for span in line.spans if ANCHOR_PATTERN.match(span.text)]
    references = references[:MAX_REFERENCE_COUNT]
    if header:
        references += [span for span in header.spans if TIME_COLUMN_NAME_PATTERN.search(span.text)]
    return max((_find_column_anchors(lines, span) for span in references), key=len, default=[])


def _find_column_anchors(lines: Sequence[Line], reference: Span) -> list[int]:
    texts = {
        index: text for index, line in enumerate(lines) if (text := _read_column(line, reference))
    }
    anchors: list[int] = []
    for above, (index, text) in zip(["", *texts.values()], texts.items(), strict=False):
        is_anchor = LEADING_DATE_PATTERN.match(text) or SHORT_ANCHOR_PATTERN.match(text)
        if is_anchor and not (anchors and _continues_cell(above, text, texts[anchors[0]])):
            anchors.append(index)
    return anchors


def _continues_cell(above: str, text: str, first_anchor: str) -> bool:
    """A date continues "Sep 14 -", "Week 3", "Monday," or, in a column of weeks, "3"."""
    is_label = DATE_LABEL_PATTERN.fullmatch(above) or (above.isdigit() and first_anchor.isdigit())
    return bool(OPEN_DATE_PATTERN.search(above) or (is_label and LEADING_DATE_PATTERN.match(text)))


def _read_column(line: Line, reference: Span) -> str:
    words = (word for span in line.spans if _are_aligned(span, reference) for word in span.words)
    return " ".join(word.text for word in words if word.right > reference.left)


def _are_aligned(first: Span, second: Span) -> bool:
    return min(first.right, second.right) - max(first.left, second.left) > 0


def _find_last_row_end(
    lines: Sequence[Line], last_anchor: int, first_gap: tuple[float, float]
) -> int:
    for index in range(last_anchor + 1, len(lines)):
        line = lines[index]
        gap = line.box.top - lines[index - 1].box.bottom
        is_wrapped_cell = line.box.right < first_gap[1] and gap < line.font_size / 2
        is_alone_in_first_column = (
            len(line.spans) == 1 and line.box.left < first_gap[0] and not is_wrapped_cell
        )
        if is_alone_in_first_column or gap > line.font_size * MAX_LAST_ROW_GAP_RATIO:
            return index
    return len(lines)
