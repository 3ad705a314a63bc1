"""Turns an unevenly lit page into dark text on white."""

import cv2
import numpy as np
from cv2.typing import MatLike

from sundue.extraction.ocr.images import WHITE, apply_morphology

# Sizes are shares of the image's shorter side.
SHADOW_KERNEL_SHARE = 0.1
STROKE_KERNEL_SHARE = 0.01
MIN_FILL_HEIGHT_SHARE = 0.015
MIN_FILL_WIDTH_SHARE = 0.06
MAX_FILL_BRIGHTNESS = 140
MIN_FILL_DARK_SHARE = 0.75
MAX_STROKE_PIXELS = 9
MAX_BORDER_PIXELS = 25
OUTLINE_THICKNESS_PIXELS = 3
SAMPLE_STEP = 4
# About 2.7 standard deviations of normally distributed noise.
NOISE_QUARTILE_DEVIATIONS = 4
MIN_WHITE_POINT = 160
MAX_INK_BRIGHTNESS = 230


def normalize_lighting(image: MatLike) -> MatLike:
    """Remove shadows, cell shading and noise, and invert light text on dark fills."""
    evenly_lit = _divide_by_background(image, SHADOW_KERNEL_SHARE)
    return _remove_sensor_noise(
        _divide_by_background(_invert_dark_fills(evenly_lit), STROKE_KERNEL_SHARE)
    )


def _divide_by_background(image: MatLike, kernel_share: float) -> MatLike:
    kernel_size = round(min(image.shape) * kernel_share)
    denoised = cv2.blur(image, (3, 3))
    background = apply_morphology(denoised, cv2.MORPH_CLOSE, kernel_size, kernel_size)
    return cv2.divide(image, background, scale=WHITE)


def _remove_sensor_noise(image: MatLike) -> MatLike:
    """Make the paper pure white. Tesseract spends minutes on the sensor noise of a blank area."""
    if _estimate_white_point(image) < MAX_INK_BRIGHTNESS:
        # Smoothing keeps thin strokes distinguishable from strong noise.
        image = cv2.GaussianBlur(image, (3, 3), 0)
    stretched = cv2.convertScaleAbs(image, alpha=WHITE / _estimate_white_point(image))
    stretched[stretched > MAX_INK_BRIGHTNESS] = WHITE
    return stretched


def _estimate_white_point(image: MatLike) -> float:
    """Return the brightness of the darkest paper. Ink covers less than a quarter of a page."""
    lower_quartile, median = np.percentile(image[::SAMPLE_STEP, ::SAMPLE_STEP], [25, 50])
    noise_amplitude = NOISE_QUARTILE_DEVIATIONS * (median - lower_quartile)
    return max(float(median - noise_amplitude), MIN_WHITE_POINT)


def _invert_dark_fills(image: MatLike) -> MatLike:
    """Invert each dark rectangle, such as a table's header, and keep its outline as a rule."""
    _, dark = cv2.threshold(image, MAX_FILL_BRIGHTNESS, WHITE, cv2.THRESH_BINARY_INV)
    filled = apply_morphology(dark, cv2.MORPH_CLOSE, MAX_STROKE_PIXELS, MAX_STROKE_PIXELS)
    solid = apply_morphology(filled, cv2.MORPH_OPEN, MAX_BORDER_PIXELS, MAX_BORDER_PIXELS)
    contours, _ = cv2.findContours(solid, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    fills = [hull for hull in map(cv2.convexHull, contours) if _is_fill(hull, dark)]
    mask = cv2.drawContours(np.zeros_like(image), fills, -1, (WHITE,), cv2.FILLED)
    return cv2.drawContours(cv2.bitwise_xor(image, mask), fills, -1, (0,), OUTLINE_THICKNESS_PIXELS)


def _is_fill(hull: MatLike, dark: MatLike) -> bool:
    """A bold heading is as large as a fill, but a smaller share of it is dark."""
    height_share, width_share = sorted(side / min(dark.shape) for side in cv2.minAreaRect(hull)[1])
    if height_share < MIN_FILL_HEIGHT_SHARE or width_share < MIN_FILL_WIDTH_SHARE:
        return False
    inside = cv2.fillConvexPoly(np.zeros_like(dark), hull, (WHITE,))
    return cv2.mean(dark, inside)[0] >= MIN_FILL_DARK_SHARE * WHITE
