"""Recognizes page images, two at a time."""

from collections import deque
from collections.abc import Iterable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor

import numpy as np
from cv2.typing import MatLike

from sundue.extraction.ocr.geometry import correct_perspective, correct_skew
from sundue.extraction.ocr.images import compute_working_scale, scale_image
from sundue.extraction.ocr.lighting import normalize_lighting
from sundue.extraction.ocr.recognition import read_words
from sundue.extraction.ocr.ruling import separate_ruling_lines
from sundue.extraction.ocr.tesseract import detect_rotation
from sundue.extraction.ocr.typography import build_words
from sundue.extraction.reading.page import Page

CONCURRENT_PAGE_COUNT = 2
PAGE_WIDTH_POINTS = 612
PIXELS_PER_POINT = 3
MIN_LEGIBLE_SIDE_PIXELS = 300
MAX_ASPECT_RATIO = 20


def recognize_pages(numbered_images: Iterable[tuple[int, MatLike]]) -> Iterator[Page]:
    """Yield the pages in order. `numbered_images` is consumed lazily, which bounds memory."""
    executor = ThreadPoolExecutor(CONCURRENT_PAGE_COUNT)
    pending: deque[Future[Page]] = deque()
    try:
        for page_number, image in numbered_images:
            pending.append(executor.submit(recognize_page, image, page_number))
            if len(pending) > CONCURRENT_PAGE_COUNT:
                yield pending.popleft().result()
        while pending:
            yield pending.popleft().result()
    finally:
        # After an error or the job's time limit, the caller must not wait for Tesseract.
        executor.shutdown(wait=False, cancel_futures=True)


def recognize_page(image: MatLike, page_number: int) -> Page:
    short_side, long_side = sorted(image.shape)
    if short_side < MIN_LEGIBLE_SIDE_PIXELS or long_side > MAX_ASPECT_RATIO * short_side:
        return Page(page_number, PAGE_WIDTH_POINTS, PAGE_WIDTH_POINTS, words=(), is_ocr=True)
    text_image, ruling_lines = separate_ruling_lines(_clean_image(image), PIXELS_PER_POINT)
    height, width = text_image.shape
    return Page(
        number=page_number,
        width=width / PIXELS_PER_POINT,
        height=height / PIXELS_PER_POINT,
        words=tuple(build_words(read_words(text_image), text_image, PIXELS_PER_POINT)),
        ruling_lines=tuple(ruling_lines),
        is_ocr=True,
    )


def _clean_image(image: MatLike) -> MatLike:
    """Return the sheet alone: evenly lit, level, upright and at PIXELS_PER_POINT."""
    sheet = correct_perspective(image)
    page_scale = PAGE_WIDTH_POINTS * PIXELS_PER_POINT / min(sheet.shape)
    scaled = scale_image(sheet, min(page_scale, compute_working_scale(*sheet.shape)))
    level = correct_skew(normalize_lighting(scaled))
    return np.ascontiguousarray(np.rot90(level, -detect_rotation(level) // 90))
