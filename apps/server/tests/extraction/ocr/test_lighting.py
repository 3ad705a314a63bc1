import cv2
import numpy as np

from sundue.extraction.ocr.lighting import normalize_lighting


def test_blank_paper_with_shadow_and_sensor_noise_becomes_white():
    noise = np.random.default_rng(seed=1).normal(scale=5, size=(900, 900))
    paper = (np.linspace(220, 130, 900) + noise).astype(np.uint8)

    assert np.mean(normalize_lighting(paper) == 255) > 0.999


def test_cells_under_a_dark_header_are_not_inverted_with_it():
    page = np.full((1800, 1800), 255, np.uint8)
    cv2.rectangle(page, (100, 100), (1700, 160), 0, cv2.FILLED)
    cv2.rectangle(page, (100, 100), (1700, 900), 0, thickness=8)
    page[500:530, 500:504] = 0

    assert normalize_lighting(page)[515, 502] == 0
