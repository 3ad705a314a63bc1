"""Turns an unevenly lit page into dark text on white."""

import cv2
import numpy as np
from cv2.typing import MatLike

from sundue.extraction.ocr.images import WHITE, apply_morphology

# Kernel sizes, as shares of the image's shorter side.
SHADOW_KERNEL_SHARE = 0.1
STROKE_KERNEL_SHARE = 0.01
DARK_FILL_KERNEL_SHARE = 0.015
MAX_DARK_FILL_BRIGHTNESS = 140


def normalize_lighting(image: MatLike) -> MatLike:
    """Remove shadows and cell shading, and invert light text on dark fills."""
    evenly_lit = _divide_by_background(image, SHADOW_KERNEL_SHARE)
    dark_on_light = np.where(_find_dark_fills(evenly_lit), cv2.bitwise_not(evenly_lit), evenly_lit)
    return _divide_by_background(dark_on_light, STROKE_KERNEL_SHARE)


def _divide_by_background(image: MatLike, kernel_share: float) -> MatLike:
    kernel_size = round(min(image.shape) * kernel_share)
    denoised = cv2.blur(image, (3, 3))
    background = apply_morphology(denoised, cv2.MORPH_CLOSE, kernel_size, kernel_size)
    return cv2.divide(image, background, scale=WHITE)


def _find_dark_fills(image: MatLike) -> MatLike:
    """Return a mask of the mostly dark rectangles, such as a table's header cells."""
    min_side = round(min(image.shape) * DARK_FILL_KERNEL_SHARE)
    _, dark = cv2.threshold(image, MAX_DARK_FILL_BRIGHTNESS, WHITE, cv2.THRESH_BINARY_INV)
    mostly_dark = cv2.medianBlur(dark, min_side | 1)
    fills = apply_morphology(mostly_dark, cv2.MORPH_OPEN, 3 * min_side, min_side // 4)
    fills = apply_morphology(fills, cv2.MORPH_CLOSE, min_side, min_side)
    return apply_morphology(fills, cv2.MORPH_OPEN, min_side, min_side)
