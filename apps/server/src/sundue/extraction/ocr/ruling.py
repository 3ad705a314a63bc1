"""Finds table rules in an image and erases them, since Tesseract reads them as characters."""

import cv2
import numpy as np
from cv2.typing import MatLike

from sundue.extraction.ocr.images import WHITE, apply_morphology, find_component_boxes
from sundue.extraction.reading.page import RulingLine

MAX_RULE_BRIGHTNESS = 225
MIN_HORIZONTAL_LENGTH_POINTS = 36
MIN_VERTICAL_LENGTH_POINTS = 22
MAX_MEAN_THICKNESS_POINTS = 3
MAX_BREAK_POINTS = 2
SEARCH_LENGTH_RATIO = 6
# Blur joins the serifs of a word into a short stroke, but one with ink all along its side.
MAX_WORD_LENGTH_POINTS = 90
MAX_ADJACENT_INK_SHARE = 0.25
ADJACENT_MARGIN_PIXELS = 4


def separate_ruling_lines(
    image: MatLike, pixels_per_point: float
) -> tuple[MatLike, list[RulingLine]]:
    """Return `image` without its ruling lines, and those lines in points."""
    _, ink = cv2.threshold(image, MAX_RULE_BRIGHTNESS, WHITE, cv2.THRESH_BINARY_INV)
    horizontal_mask, horizontal_lines = _find_horizontal_rules(
        ink, MIN_HORIZONTAL_LENGTH_POINTS, pixels_per_point
    )
    transposed_mask, transposed_lines = _find_horizontal_rules(
        cv2.transpose(ink), MIN_VERTICAL_LENGTH_POINTS, pixels_per_point
    )
    vertical_lines = [
        RulingLine(line.top, line.left, line.bottom, line.right) for line in transposed_lines
    ]
    mask = cv2.bitwise_or(horizontal_mask, cv2.transpose(transposed_mask))
    erased = cv2.max(image, apply_morphology(mask, cv2.MORPH_DILATE, 3, 3))
    return erased, horizontal_lines + vertical_lines


def _find_horizontal_rules(
    ink: MatLike, min_length_points: float, pixels_per_point: float
) -> tuple[MatLike, list[RulingLine]]:
    strokes = _find_horizontal_strokes(
        ink,
        min_length=round(min_length_points * pixels_per_point),
        max_break=round(MAX_BREAK_POINTS * pixels_per_point),
    )
    other_ink = cv2.subtract(ink, apply_morphology(strokes, cv2.MORPH_DILATE, 3, 3))
    margin = ADJACENT_MARGIN_PIXELS
    mask = np.zeros_like(ink)
    lines = []
    for left, top, width, height in find_component_boxes(strokes):
        region = np.s_[max(0, top - margin) : top + height + margin, left : left + width]
        mean_thickness = cv2.countNonZero(strokes[region]) / width / pixels_per_point
        adjacent_ink_share = cv2.countNonZero(other_ink[region]) / (margin * width)
        is_short = width <= MAX_WORD_LENGTH_POINTS * pixels_per_point
        is_part_of_word = is_short and adjacent_ink_share > MAX_ADJACENT_INK_SHARE
        if mean_thickness <= MAX_MEAN_THICKNESS_POINTS and not is_part_of_word:
            mask[region] = strokes[region]
            y = (top + height / 2) / pixels_per_point
            lines.append(
                RulingLine(left / pixels_per_point, y, (left + width) / pixels_per_point, y)
            )
    return mask, lines


def _find_horizontal_strokes(ink: MatLike, *, min_length: int, max_break: int) -> MatLike:
    """Noise breaks up a faint rule, so each unbroken stroke is followed across short gaps."""
    unbroken = apply_morphology(ink, cv2.MORPH_OPEN, min_length, 1)
    search_area = apply_morphology(unbroken, cv2.MORPH_DILATE, SEARCH_LENGTH_RATIO * min_length, 1)
    bridged = apply_morphology(cv2.bitwise_and(ink, search_area), cv2.MORPH_CLOSE, max_break, 1)
    return apply_morphology(bridged, cv2.MORPH_OPEN, min_length, 1)
