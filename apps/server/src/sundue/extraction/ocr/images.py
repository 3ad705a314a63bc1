"""Decodes photos, and measures and transforms grayscale images."""

import math
from io import BytesIO

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageOps

from sundue.extraction.errors import UnreadableCause, UnreadableFileError

WHITE = 255
MAX_PIXEL_COUNT = 50_000_000
# A letter page at about 290 dpi. More pixels cost time and memory and recognize no better.
WORKING_PIXEL_COUNT = 8_000_000
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")


def validate_photo(content: bytes) -> None:
    """Check the format and the pixel count from the header, without decoding."""
    _open_photo(content).close()


def decode_photo(content: bytes) -> MatLike:
    """Return the photo in grayscale, rotated by its EXIF data, within WORKING_PIXEL_COUNT."""
    with _open_photo(content) as photo:
        scale = min(1, compute_working_scale(*photo.size))
        working_size = (math.ceil(photo.width * scale), math.ceil(photo.height * scale))
        photo.draft("L", working_size)
        try:
            grayscale = photo.convert("L")
            if "A" in photo.getbands():
                grayscale.paste(WHITE, mask=ImageOps.invert(photo.getchannel("A")))
        except (OSError, SyntaxError, ValueError) as error:
            raise UnreadableFileError(UnreadableCause.DAMAGED, "image data is invalid") from error
    grayscale.thumbnail(working_size)
    return np.asarray(ImageOps.exif_transpose(grayscale))


def compute_working_scale(width: float, height: float) -> float:
    """Return the scale at which an image of this size has WORKING_PIXEL_COUNT pixels."""
    return math.sqrt(WORKING_PIXEL_COUNT / (width * height))


def scale_image(image: MatLike, scale: float) -> MatLike:
    height, width = image.shape
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def apply_morphology(image: MatLike, operation: int, width: int, height: int) -> MatLike:
    # An even kernel has no centre pixel and would shift the result.
    kernel = cv2.getStructuringElement(cv2.MORPH_RECT, (width | 1, height | 1))
    return cv2.morphologyEx(image, operation, kernel)


def find_component_boxes(mask: MatLike) -> list[tuple[int, int, int, int]]:
    """Return (left, top, width, height) of each connected region of `mask`."""
    _, _, statistics, _ = cv2.connectedComponentsWithStats(mask)
    return [(left, top, width, height) for left, top, width, height, _ in statistics[1:].tolist()]


def _open_photo(content: bytes) -> Image.Image:
    try:
        photo = Image.open(BytesIO(content), formats=PHOTO_FORMATS)
    except Image.DecompressionBombError as error:
        raise UnreadableFileError(UnreadableCause.TOO_MANY_PIXELS, str(error)) from error
    except (OSError, ValueError) as error:
        raise UnreadableFileError(UnreadableCause.DAMAGED, "image header is invalid") from error
    pixel_count = photo.width * photo.height
    if pixel_count > MAX_PIXEL_COUNT:
        message = f"{pixel_count=} exceeds {MAX_PIXEL_COUNT=}"
        raise UnreadableFileError(UnreadableCause.TOO_MANY_PIXELS, message)
    return photo
