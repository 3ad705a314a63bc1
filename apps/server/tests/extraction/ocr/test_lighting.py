import numpy as np

from sundue.extraction.ocr.lighting import normalize_lighting


def test_blank_paper_with_shadow_and_sensor_noise_becomes_white():
    grain = np.random.default_rng(seed=1).normal(scale=5, size=(900, 900))
    paper = (np.linspace(220, 130, 900) + grain).astype(np.uint8)

    assert np.mean(normalize_lighting(paper) == 255) > 0.999
