"""Corrects the perspective and the skew of a photographed sheet."""

import cv2
import numpy as np
from cv2.typing import MatLike

from sundue.extraction.ocr.images import WHITE, apply_morphology, scale_image

PREVIEW_SIDE_PIXELS = 800
TEXT_REMOVAL_KERNEL_PIXELS = 9
EDGE_THRESHOLDS = (20, 60)
MIN_SHEET_AREA_SHARE = 0.3
OUTLINE_TOLERANCE_SHARE = 0.02
# A quadrilateral that is not brighter than its surroundings is a box printed on the sheet.
MAX_SURROUNDING_BRIGHTNESS_RATIO = 0.9
SHEET_EDGE_SHARE = 0.01
SKEW_ANGLES_DEGREES = np.linspace(-10, 10, 41)
SKEW_REFINEMENTS_DEGREES = np.linspace(-0.4, 0.4, 17)


def correct_perspective(image: MatLike) -> MatLike:
    """Return the sheet as a rectangle, or `image` if its four corners are not visible."""
    scale = PREVIEW_SIDE_PIXELS / max(image.shape)
    preview_corners = _find_sheet_corners(scale_image(image, scale))
    if preview_corners is None:
        return image
    corners = (preview_corners / scale).astype(np.float32)
    top, right, bottom, left = np.linalg.norm(corners - np.roll(corners, -1, axis=0), axis=1)
    width, height = round(max(top, bottom)), round(max(left, right))
    margin = round(min(width, height) * SHEET_EDGE_SHARE)
    target = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32) - margin
    matrix = cv2.getPerspectiveTransform(corners, target)
    size = (width - 2 * margin, height - 2 * margin)
    return cv2.warpPerspective(image, matrix, size, flags=cv2.INTER_CUBIC)


def correct_skew(image: MatLike) -> MatLike:
    """Rotate dark text on white by the small angle that aligns its lines with an axis."""
    preview = scale_image(image, PREVIEW_SIDE_PIXELS / max(image.shape))

    def measure_alignment(angle: float) -> tuple[float, float]:
        rotated = _rotate_image(preview, angle)
        sharpness = max(np.square(np.diff(rotated.mean(axis=axis))).sum() for axis in (0, 1))
        return float(sharpness), -abs(angle)

    coarse_angle = max(SKEW_ANGLES_DEGREES, key=measure_alignment)
    angle = max(coarse_angle + SKEW_REFINEMENTS_DEGREES, key=measure_alignment)
    return _rotate_image(image, angle)


def _find_sheet_corners(preview: MatLike) -> MatLike | None:
    """Return the corners clockwise from the top left."""
    kernel_size = TEXT_REMOVAL_KERNEL_PIXELS
    blank = apply_morphology(preview, cv2.MORPH_CLOSE, kernel_size, kernel_size)
    edges = cv2.Canny(cv2.GaussianBlur(blank, (5, 5), 0), *EDGE_THRESHOLDS)
    joined_edges = apply_morphology(edges, cv2.MORPH_DILATE, 3, 3)
    # The sheet is a region enclosed by edges, whatever pattern the desk has around it.
    contours, _ = cv2.findContours(joined_edges, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    for hull in sorted(map(cv2.convexHull, contours), key=cv2.contourArea):
        if cv2.contourArea(hull) < MIN_SHEET_AREA_SHARE * preview.size:
            continue
        tolerance = OUTLINE_TOLERANCE_SHARE * cv2.arcLength(hull, closed=True)
        corners = cv2.approxPolyDP(hull, tolerance, closed=True).reshape(-1, 2)
        if len(corners) == 4 and _is_brighter_than_surroundings(blank, corners):
            offsets = corners - corners.mean(axis=0)
            return corners[np.argsort(np.arctan2(offsets[:, 1], offsets[:, 0]))]
    return None


def _is_brighter_than_surroundings(image: MatLike, corners: MatLike) -> bool:
    inside = cv2.fillConvexPoly(np.zeros_like(image), corners, (WHITE,))
    inside_brightness = cv2.mean(image, inside)[0]
    outside_brightness = cv2.mean(image, cv2.bitwise_not(inside))[0]
    return outside_brightness < MAX_SURROUNDING_BRIGHTNESS_RATIO * inside_brightness


def _rotate_image(image: MatLike, angle: float) -> MatLike:
    height, width = image.shape
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), angle, 1)
    return cv2.warpAffine(image, matrix, (width, height), borderValue=(WHITE,))
