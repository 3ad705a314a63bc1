"""Labelled values ("Instructor: Ada Byron"), and the neighbours of a span on its page."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sundue.extraction.layout.document import Line, Span

MAX_LINE_GAP_FONT_SIZES = 3.5


@dataclass(frozen=True)
class SpanCursor:
    """The position of a span in the document's lines."""

    lines: Sequence[Line]
    line_index: int
    span_index: int

    @property
    def line(self) -> Line:
        return self.lines[self.line_index]

    @property
    def span(self) -> Span:
        return self.line.spans[self.span_index]

    @property
    def text(self) -> str:
        return self.span.text

    def list_left(self) -> list["SpanCursor"]:
        """Return the earlier spans of the line, nearest first."""
        return list_cursors(self.lines, self.line_index)[: self.span_index][::-1]

    def list_right(self) -> list["SpanCursor"]:
        return list_cursors(self.lines, self.line_index)[self.span_index + 1 :]

    def list_above(self, line_count: int) -> list["SpanCursor"]:
        """Return the spans of this column in the previous `line_count` lines, nearest first."""
        return self._list_column(line_count, step=-1)

    def list_below(self, line_count: int) -> list["SpanCursor"]:
        return self._list_column(line_count, step=1)

    def _list_column(self, line_count: int, step: int) -> list["SpanCursor"]:
        cursors = []
        for distance in range(1, line_count + 1):
            index = self.line_index + step * distance
            if not 0 <= index < len(self.lines):
                break
            if _are_far_apart(self.lines[index], self.lines[index - step]):
                break
            row = list_cursors(self.lines, index)
            # A heading applies to the text under it even if it is too short to overlap that text.
            is_heading = len(row) == 1 and (self.span_index == 0 or self.lines[index].is_bold)
            cursors += [other for other in row if is_heading or self._overlaps(other)][:1]
        return cursors

    def _overlaps(self, other: "SpanCursor") -> bool:
        return other.span.left < self.span.right and self.span.left < other.span.right


@dataclass(frozen=True)
class LabelledValue:
    text: str
    cursor: SpanCursor


def list_cursors(lines: Sequence[Line], line_index: int) -> list[SpanCursor]:
    return [SpanCursor(lines, line_index, index) for index in range(len(lines[line_index].spans))]


def compile_label_pattern(label: str) -> re.Pattern[str]:
    """Match `label` at the start of a span or a field, before a separator or the span's end."""
    field_start = r"(?:^\W*(?:\w\.\s+)?|[|;\u00b7\u2022]\s*|(?:\d|@\S+),? (?=[\w ]+:))"
    separator = r"(?:\s*:\s*|\s+[-\u2013\u2014]\s+|\.?$)"
    return re.compile(rf"{field_start}(?:{label})(?:s|\(s\)|/s)?{separator}", re.IGNORECASE)


def find_labelled_values(
    lines: Sequence[Line], label_pattern: re.Pattern[str]
) -> Iterator[LabelledValue]:
    """Yield the text after each label or, for a label on its own, the spans beside and below."""
    for line_index, line in enumerate(lines):
        for span_index, span in enumerate(line.spans):
            match = label_pattern.search(span.text)
            if match is None:
                continue
            cursor = SpanCursor(lines, line_index, span_index)
            if value := span.text[match.end() :]:
                yield LabelledValue(value, cursor)
            else:
                for neighbour in cursor.list_right()[:1] + cursor.list_below(2)[:1]:
                    yield LabelledValue(neighbour.text, neighbour)


def _are_far_apart(first: Line, second: Line) -> bool:
    gap = max(first.box.top, second.box.top) - min(first.box.bottom, second.box.bottom)
    is_same_page = first.page_number == second.page_number
    return is_same_page and gap > MAX_LINE_GAP_FONT_SIZES * first.font_size
