import numpy as np
import pytesseract
import pytest
from PIL import ExifTags, Image, ImageOps

from sundue.extraction.errors import NoCourseContentError, UnreadableFileError
from sundue.extraction.ocr import tesseract
from sundue.extraction.ocr.images import decode_photo
from sundue.extraction.ocr.photos import read_photos
from tests.extraction.ocr.helpers import (
    EXPECTED_SUMMARY,
    encode_image,
    extract_files,
    extract_summary,
    render_syllabus,
    simulate_photo,
)


@pytest.fixture(scope="module")
def page():
    return render_syllabus()


def get_failure_cause(*files):
    with pytest.raises(UnreadableFileError) as raised:
        extract_files(*files)
    return raised.value.cause


@pytest.mark.parametrize("angle", [0, 90, 180])
def test_photo_with_perspective_and_shadow_is_read_in_any_orientation(page, angle):
    photo = simulate_photo(page).rotate(angle, expand=True)

    assert extract_summary(encode_image(photo)) == EXPECTED_SUMMARY


def test_skewed_photo_without_visible_edges_is_read(page):
    photo = page.rotate(4, Image.Resampling.BICUBIC, fillcolor="white")

    assert extract_summary(encode_image(photo)) == EXPECTED_SUMMARY


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    decoded = decode_photo(encode_image(Image.new("L", (40, 10)), exif=exif))

    assert decoded.shape == (40, 10)


def test_transparent_background_becomes_white():
    decoded = decode_photo(encode_image(Image.new("RGBA", (10, 10)), "PNG"))

    assert decoded.min() == 255


def test_progress_is_reported_for_each_photo():
    reports = []

    read_photos(
        [encode_image(Image.new("L", (10, 10)))] * 3, lambda *report: reports.append(report)
    )

    assert reports == [(0, 3), (1, 3), (2, 3), (3, 3)]


def test_photo_of_something_else_has_no_course_content():
    noise = np.random.default_rng(seed=1).integers(256, size=(30, 40, 3), dtype=np.uint8)
    photo = ImageOps.scale(Image.fromarray(noise), 30)

    with pytest.raises(NoCourseContentError):
        extract_files(encode_image(photo))


@pytest.mark.parametrize("size", [(1, 1), (20_000, 2), (400, 400)])
def test_blank_image_of_any_shape_has_no_course_content(size):
    with pytest.raises(NoCourseContentError):
        extract_files(encode_image(Image.new("L", size), "PNG"))


def test_photo_over_fifty_megapixels_is_refused():
    assert get_failure_cause(encode_image(Image.new("1", (8000, 6300)), "PNG")) == "too_many_pixels"


@pytest.mark.parametrize("byte_count", [10, 5000])
def test_truncated_photo_is_damaged(page, byte_count):
    assert get_failure_cause(encode_image(page)[:byte_count]) == "damaged"


def test_missing_tesseract_is_reported(page, monkeypatch, tmp_path):
    monkeypatch.setattr(pytesseract.pytesseract, "tesseract_cmd", str(tmp_path / "tesseract"))

    assert get_failure_cause(encode_image(page)) == "ocr_unavailable"


def test_tesseract_timeout_is_reported(page, monkeypatch):
    monkeypatch.setattr(tesseract, "TIMEOUT_SECONDS", 0.001)

    assert get_failure_cause(encode_image(page)) == "ocr_unavailable"
