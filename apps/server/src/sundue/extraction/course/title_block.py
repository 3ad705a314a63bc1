"""The start of the document, where a syllabus names its course."""

from statistics import median

from sundue.extraction.labels import SpanCursor, list_cursors
from sundue.extraction.layout.document import Document

TITLE_BLOCK_LINE_COUNT = 70
MAX_FONT_SIZE_RATIO = 1.8
FONT_SIZE_WEIGHT = 4
BOLD_SCORE = 0.5
LINE_PENALTY = 0.2
MAX_POSITION_PENALTY = 3


class TitleBlock:
    def __init__(self, document: Document) -> None:
        self.lines = document.lines[:TITLE_BLOCK_LINE_COUNT]
        self.cursors = [
            cursor for index in range(len(self.lines)) for cursor in list_cursors(self.lines, index)
        ]
        font_sizes = [line.font_size for line in document.lines if line.font_size > 0]
        self._body_font_size = median(font_sizes or [1])

    def score_prominence(self, cursor: SpanCursor) -> float:
        """Return 0 for body text on the first line; large, bold and early text scores higher."""
        font_size_ratio = min(get_font_size(cursor) / self._body_font_size, MAX_FONT_SIZE_RATIO)
        return (
            FONT_SIZE_WEIGHT * (font_size_ratio - 1)
            + BOLD_SCORE * cursor.span.words[-1].is_bold
            - min(LINE_PENALTY * cursor.line_index, MAX_POSITION_PENALTY)
        )


def get_font_size(cursor: SpanCursor) -> float:
    return median(word.font_size for word in cursor.span.words)
