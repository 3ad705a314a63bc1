"""Splits the lines of a whitespace-aligned table into rows."""

import re
from collections.abc import Sequence
from itertools import pairwise

from sundue.extraction.layout.aligned_regions import AlignedRegion
from sundue.extraction.layout.document import Line
from sundue.extraction.layout.headers import is_header_continuation
from sundue.extraction.reading.page import Page

MIN_SEPARATOR_WIDTH_SHARE = 0.6
MIN_ROW_GAP_DIFFERENCE = 1.5
MAX_SEPARATOR_INDENT = 40.0
MIN_BLANK_LINE_PITCH_RATIO = 2.1
MAX_WRAPPED_PITCH_RATIO = 1.35

WEIGHT_CELL_PATTERN = re.compile(r"\t.*\d ?%")


def split_rows(region: AlignedRegion, pages: Sequence[Page]) -> list[list[Line]]:
    lines, anchors = region.lines, region.anchors
    ruled_starts = _find_ruled_starts(lines, pages)
    starts = {0, _find_body_start(region), *ruled_starts}
    if all(WEIGHT_CELL_PATTERN.search(lines[anchor].text) for anchor in anchors):
        # In a grading table, a row may lack a date but not a weight.
        anchors = [i for i, line in enumerate(lines) if WEIGHT_CELL_PATTERN.search(line.text)]
    for previous_anchor, anchor in pairwise(sorted({0, *anchors})):
        candidates = range(previous_anchor + 1, anchor + 1)
        if ruled_starts.isdisjoint(candidates):
            starts.update(_find_widest_gaps(lines, candidates))
    repeated_headers = {line for line in lines[1:] if region.header and line.text == lines[0].text}
    rows = (
        [line for line in lines[start:end] if line not in repeated_headers]
        for start, end in pairwise([*sorted(starts), len(lines)])
    )
    return [row for row in rows if row]


def _find_body_start(region: AlignedRegion) -> int:
    index = 1
    while index < region.anchors[0] and is_header_continuation(region.lines[index].text):
        index += 1
    return index if region.header else 0


def _find_ruled_starts(lines: Sequence[Line], pages: Sequence[Page]) -> set[int]:
    """Return the indexes of the lines that have a table-wide ruling line above them."""
    left, right = min(line.box.left for line in lines), max(line.box.right for line in lines)
    starts = set()
    for index, (above, below) in enumerate(pairwise(lines), start=1):
        separators = [
            ruling_line
            for ruling_line in pages[below.page_number - 1].ruling_lines
            if above.box.center_y < ruling_line.top < below.box.center_y
        ]
        width = sum(separator.right - separator.left for separator in separators)
        # A line that omits the first column subdivides a row.
        is_indented = all(separator.left > left + MAX_SEPARATOR_INDENT for separator in separators)
        if width >= (right - left) * MIN_SEPARATOR_WIDTH_SHARE and not is_indented:
            starts.add(index)
    return starts


def _find_widest_gaps(lines: Sequence[Line], candidates: range) -> list[int]:
    """Return the candidates with the most space above, or the anchor if rows have no padding."""
    pitches = {index: abs(lines[index].box.top - lines[index - 1].box.top) for index in candidates}
    anchor = candidates[-1]
    if pitches[anchor] > lines[anchor].font_size * MIN_BLANK_LINE_PITCH_RATIO:
        return [anchor]
    min_pitch = max(pitches.values()) - MIN_ROW_GAP_DIFFERENCE
    widest = [index for index, pitch in pitches.items() if pitch >= min_pitch]
    is_padded = min_pitch > lines[anchor].font_size * MAX_WRAPPED_PITCH_RATIO
    return widest if is_padded else widest[-1:]
