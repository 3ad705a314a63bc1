"""Finds the vertical gutters between whitespace-aligned columns."""

from collections.abc import Sequence
from itertools import groupby

import numpy as np

from sundue.extraction.layout.document import Line

MIN_GUTTER_WIDTH = 4
# Banners such as "Spring break" may cross a gutter.
MAX_CROSSING_SHARE = 0.15
MIN_SEPARATED_LINE_COUNT = 2
MAX_TABLE_WIDTH = 5000


def find_column_edges(lines: Sequence[Line]) -> list[float]:
    """Return the left edge of `lines`, a position in each gutter, and their right edge."""
    left = min(line.box.left for line in lines)
    right = max(line.box.right for line in lines)
    text_counts = np.zeros(min(int(right - left) + 1, MAX_TABLE_WIDTH), dtype=int)
    line_counts = np.zeros_like(text_counts)
    for line in lines:
        line_counts[int(line.box.left - left) : int(line.box.right - left) + 1] += 1
        for span in line.spans:
            text_counts[int(span.left - left) : int(span.right - left) + 1] += 1
    gap_counts = line_counts - text_counts
    is_gutter = (
        (text_counts <= len(lines) * MAX_CROSSING_SHARE)
        & (gap_counts >= MIN_SEPARATED_LINE_COUNT)
        & (gap_counts > 2 * text_counts)
    )
    edges = [left]
    for is_gutter_run, run in groupby(range(len(is_gutter)), key=is_gutter.tolist().__getitem__):
        offsets = list(run)
        if is_gutter_run and len(offsets) >= MIN_GUTTER_WIDTH:
            counts = text_counts[offsets].tolist()
            edges += [left + offsets[0] + offset for offset in _find_minima(counts)]
    return [*edges, right]


def fits_columns(line: Line, edges: Sequence[float]) -> bool:
    return not any(span.left < x < span.right for span in line.spans for x in edges[1:-1])


def _find_minima(counts: list[int]) -> list[float]:
    """Return the centre of each run of the lowest count. A sparse column lies between two."""
    min_count = min(counts)
    runs = [
        list(run)
        for count, run in groupby(range(len(counts)), key=counts.__getitem__)
        if count == min_count
    ]
    wide_runs = [run for run in runs if len(run) >= MIN_GUTTER_WIDTH] or runs[:1]
    return [(run[0] + run[-1] + 1) / 2 for run in wide_runs]
