"""Splits the lines of a whitespace-aligned table into rows."""

from collections.abc import Sequence
from itertools import pairwise

from sundue.extraction.layout.document import Line
from sundue.extraction.layout.headers import is_header_continuation
from sundue.extraction.reading.page import RulingLine

MIN_SEPARATOR_WIDTH_SHARE = 0.6
MIN_ROW_GAP_DIFFERENCE = 1.5


def find_row_starts(
    lines: Sequence[Line],
    indexes: range,
    anchors: Sequence[int],
    ruling_lines: Sequence[RulingLine],
) -> list[int]:
    """Return the index of each row's first line, for the table at `lines[indexes]`."""
    ruled_starts = _find_ruled_starts(lines, indexes, ruling_lines)
    starts = {indexes.start, *ruled_starts}
    for previous_anchor, anchor in pairwise(anchors):
        candidates = range(previous_anchor + 1, anchor + 1)
        if ruled_starts.isdisjoint(candidates):
            starts.add(_find_widest_gap(lines, candidates))
    body_start = indexes.start + 1
    while body_start < anchors[0] and is_header_continuation(lines[body_start].text):
        body_start += 1
    return sorted({*starts, min(body_start, anchors[0])})


def _find_ruled_starts(
    lines: Sequence[Line], indexes: range, ruling_lines: Sequence[RulingLine]
) -> set[int]:
    """Return the indexes of the lines that have a table-wide ruling line above them."""
    boxes = [lines[index].box for index in indexes]
    table_width = max(box.right for box in boxes) - min(box.left for box in boxes)
    starts = set()
    for index, (above, below) in zip(indexes[1:], pairwise(boxes), strict=True):
        min_y, max_y = (above.top + above.bottom) / 2, (below.top + below.bottom) / 2
        width = sum(line.right - line.left for line in ruling_lines if min_y < line.top < max_y)
        if width >= table_width * MIN_SEPARATOR_WIDTH_SHARE:
            starts.add(index)
    return starts


def _find_widest_gap(lines: Sequence[Line], candidates: range) -> int:
    """Return the candidate with the most space above it. Among equals, rows are top-aligned."""
    gaps = {index: lines[index].box.top - lines[index - 1].box.bottom for index in candidates}
    anchor_gap = gaps[candidates[-1]]
    if anchor_gap > lines[candidates[-1]].font_size / 2:
        return candidates[-1]
    min_gap = max(gaps.values()) - MIN_ROW_GAP_DIFFERENCE
    return max(index for index, gap in gaps.items() if gap >= min_gap)
