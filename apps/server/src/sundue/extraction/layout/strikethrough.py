"""Removes the words that a revised syllabus strikes out."""

from bisect import bisect_left
from dataclasses import replace

from sundue.extraction.reading.page import Page, Word

# An underline lies below this band of the word's height.
MIN_HEIGHT_SHARE = 0.4
MAX_HEIGHT_SHARE = 0.66


def remove_struck_words(page: Page) -> Page:
    lines = sorted(
        (line for line in page.ruling_lines if line.is_horizontal), key=lambda line: line.top
    )
    if page.is_ocr or not lines:
        return page
    tops = [line.top for line in lines]

    def is_struck(word: Word) -> bool:
        height = word.bottom - word.top
        start = bisect_left(tops, word.top + height * MIN_HEIGHT_SHARE)
        end = bisect_left(tops, word.top + height * MAX_HEIGHT_SHARE, start)
        return start < end and any(
            line.left < word.left + height
            and word.right - height < line.right
            and line.left < word.center_x < line.right
            for line in lines[start:end]
        )

    return replace(page, words=tuple(word for word in page.words if not is_struck(word)))
