"""Groups words into lines, and the words of a line into spans."""

import re
from collections.abc import Iterable, Sequence
from operator import attrgetter

from sundue.extraction.layout.document import Line, Span
from sundue.extraction.reading.page import Box, Word

# Ratios are relative to the font size.
MAX_BASELINE_SHIFT_RATIO = 0.42
MIN_SPACE_RATIO = 0.15
MIN_COLUMN_GAP_RATIO = 0.95
MAX_OVERPRINT_OFFSET = 1.0

SUFFIX_PATTERN = re.compile(r"(?:st|nd|rd|th)\b|[,.:;)]", re.IGNORECASE)


def build_lines(words: Iterable[Word], page_number: int) -> list[Line]:
    """Return the lines from top to bottom."""
    groups: list[list[Word]] = []
    reference_y = reference_size = 0.0
    for word in sorted(words, key=attrgetter("center_y")):
        max_shift = max(reference_size, word.font_size) * MAX_BASELINE_SHIFT_RATIO
        if not groups or word.center_y - reference_y > max_shift:
            groups.append([])
            reference_size = 0.0
        groups[-1].append(word)
        # A superscript sorts first, so the largest word gives the line its position.
        if word.font_size > reference_size:
            reference_y, reference_size = word.center_y, word.font_size
    return [build_line(sorted(group, key=attrgetter("left")), page_number) for group in groups]


def build_line(words: Sequence[Word], page_number: int) -> Line:
    """Build a line from `words`, which are ordered from left to right."""
    main_word = max(words, key=lambda word: len(word.text))
    spans = _build_spans(words, main_word.font_size)
    return Line(
        page_number=page_number,
        text="\t".join(span.text for span in spans),
        spans=spans,
        box=Box(words[0].left, main_word.top, words[-1].right, main_word.bottom),
        font_size=main_word.font_size,
        is_bold=all(word.is_bold for word in words),
    )


def _build_spans(words: Sequence[Word], font_size: float) -> tuple[Span, ...]:
    spans = []
    text, span_words = words[0].text, [words[0]]
    for word in words[1:]:
        previous = span_words[-1]
        if word.text == previous.text and word.left - previous.left < MAX_OVERPRINT_OFFSET:
            continue
        gap = word.left - previous.right
        if gap > font_size * MIN_COLUMN_GAP_RATIO:
            spans.append(Span(text, tuple(span_words)))
            text, span_words = word.text, [word]
        else:
            is_suffix = gap < font_size * MIN_SPACE_RATIO and SUFFIX_PATTERN.match(word.text)
            text += word.text if is_suffix else f" {word.text}"
            span_words.append(word)
    return (*spans, Span(text, tuple(span_words)))
