import cv2
import numpy as np
import pytest

from sundue.extraction.ocr.ruling import separate_ruling_lines

PIXELS_PER_POINT = 3


def draw_line(start, end, thickness=2):
    return cv2.line(np.full((900, 900), 255, np.uint8), start, end, 0, thickness)


def test_slightly_slanted_rule_becomes_vertical():
    _, [line] = separate_ruling_lines(draw_line((299, 90), (301, 810)), PIXELS_PER_POINT)

    assert line == pytest.approx((100, 30, 100, 270), abs=1)


def test_rule_is_erased():
    erased, _ = separate_ruling_lines(draw_line((90, 300), (810, 300)), PIXELS_PER_POINT)

    assert erased.min() == 255


@pytest.mark.parametrize(("end", "thickness"), [((130, 300), 2), ((810, 300), 30)])
def test_dash_or_thick_bar_is_not_a_rule(end, thickness):
    _, lines = separate_ruling_lines(draw_line((90, 300), end, thickness), PIXELS_PER_POINT)

    assert lines == []


def test_rule_that_noise_has_broken_up_is_one_line():
    image = draw_line((90, 300), (810, 300))
    image[:, 300:600:20] = 255

    _, lines = separate_ruling_lines(image, PIXELS_PER_POINT)

    assert len(lines) == 1
