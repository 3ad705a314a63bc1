"""Runs Tesseract, each time with a timeout."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from typing import NamedTuple

import pytesseract
from cv2.typing import MatLike
from PIL import Image

from sundue.extraction.errors import UnreadableCause, UnreadableFileError

TIMEOUT_SECONDS = 60
MIN_ORIENTATION_CONFIDENCE = 1.0

# With OpenMP threads, concurrent Tesseract processes slow each other down about thirtyfold.
# pytesseract has no parameter for the environment of its subprocess.
os.environ["OMP_THREAD_LIMIT"] = "1"


class SegmentationMode(IntEnum):
    UNIFORM_BLOCK = 6
    SPARSE_TEXT = 11


class RecognizedWord(NamedTuple):
    """A word with the pixel box of its ink and a confidence from 0 to 100."""

    text: str
    left: int
    top: int
    right: int
    bottom: int
    confidence: float
    line_key: tuple[int, ...]


def recognize_words(image: MatLike, mode: SegmentationMode) -> list[RecognizedWord]:
    with _translate_errors():
        columns = pytesseract.image_to_data(
            _convert_image(image),
            config=f"--psm {mode} --dpi 300 -c tessedit_do_invert=0",
            output_type=pytesseract.Output.DICT,
            timeout=TIMEOUT_SECONDS,
        )
    rows = (dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True))
    return [
        RecognizedWord(
            text=row["text"].strip(),
            left=row["left"],
            top=row["top"],
            right=row["left"] + row["width"],
            bottom=row["top"] + row["height"],
            confidence=row["conf"],
            line_key=(mode, row["block_num"], row["par_num"], row["line_num"]),
        )
        for row in rows
        if row["text"].strip()
    ]


def detect_rotation(image: MatLike) -> int:
    """Return the clockwise rotation, in degrees, that makes the text upright."""
    with _translate_errors():
        try:
            orientation = pytesseract.image_to_osd(
                _convert_image(image),
                config="--dpi 300",
                output_type=pytesseract.Output.DICT,
                timeout=TIMEOUT_SECONDS,
            )
        except pytesseract.TesseractError:
            # Tesseract exits with an error when the image has too few characters.
            return 0
    is_confident = orientation["orientation_conf"] >= MIN_ORIENTATION_CONFIDENCE
    return int(orientation["rotate"]) if is_confident else 0


def _convert_image(image: MatLike) -> Image.Image:
    converted = Image.fromarray(image)
    # pytesseract writes its temporary file in this format, which unlike PNG needs no compression.
    converted.format = "PPM"
    return converted


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (pytesseract.TesseractNotFoundError, RuntimeError) as error:
        # pytesseract raises RuntimeError for a timeout and for a non-zero exit status.
        raise UnreadableFileError(UnreadableCause.OCR_UNAVAILABLE, str(error)) from error
