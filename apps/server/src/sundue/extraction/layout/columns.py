"""Finds the vertical gutters between whitespace-aligned columns."""

from collections.abc import Sequence
from itertools import accumulate, groupby, pairwise

from sundue.extraction.layout.document import Line

MIN_GUTTER_WIDTH = 4
# Banners such as "Spring break" may cross a gutter.
MAX_CROSSING_SHARE = 0.1
MIN_SEPARATED_LINE_COUNT = 2
MAX_PAGE_WIDTH = 3000


def find_gutters(lines: Sequence[Line], header: Line | None) -> list[float]:
    """Return a position between each two columns. `header` has a span in each of its columns."""
    text_counts = _count_coverage([(s.left, s.right) for line in lines for s in line.spans])
    gap_counts = _count_coverage([gap for line in lines for gap in list_gaps(line)])
    max_text_count = len(lines) * MAX_CROSSING_SHARE

    def is_clear(x: int) -> bool:
        min_gap_count = max(MIN_SEPARATED_LINE_COUNT, 3 * text_counts[x])
        return text_counts[x] <= max_text_count and gap_counts[x] >= min_gap_count

    width = _clamp(max(line.box.right for line in lines))
    runs = [list(run) for is_run_clear, run in groupby(range(width), is_clear) if is_run_clear]
    gaps = [range(run[0], run[-1] + 1) for run in runs if len(run) >= MIN_GUTTER_WIDTH]
    if header:
        gaps = _fit_gaps_to_header(gaps, header)
    return sorted(max(gap, key=lambda x: (-text_counts[x], gap_counts[x], x)) - 0.5 for gap in gaps)


def list_gaps(line: Line) -> list[tuple[float, float]]:
    return [(first.right, second.left) for first, second in pairwise(line.spans)]


def crosses_edge(line: Line, edges: Sequence[float]) -> bool:
    return any(span.left < x < span.right for span in line.spans for x in edges)


def _fit_gaps_to_header(body_gaps: Sequence[range], header: Line) -> list[range]:
    """Return the gaps between the header's columns, and those of `body_gaps` beside it."""
    gaps = [gap for gap in body_gaps if not header.box.left < gap.stop - 1 < header.box.right]
    column_gaps = list_gaps(header)
    for first, second in pairwise(header.words):
        gap = range(_clamp(first.right) + 1, _clamp(second.left) + 1)
        is_above_body_gap = any(gap.stop - 2 in body_gap for body_gap in body_gaps)
        if gap and (is_above_body_gap or (first.right, second.left) in column_gaps):
            gaps.append(gap)
    return gaps


def _count_coverage(intervals: Sequence[tuple[float, float]]) -> list[int]:
    """Return, for each point across the page, how many of `intervals` contain it."""
    changes = [0] * (MAX_PAGE_WIDTH + 2)
    for left, right in intervals:
        changes[_clamp(left)] += 1
        changes[_clamp(right) + 1] -= 1
    return list(accumulate(changes))


def _clamp(x: float) -> int:
    return min(max(int(x), 0), MAX_PAGE_WIDTH)
