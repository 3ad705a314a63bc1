from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageOps

from sundue.errors import FieldError, ValidationFailedError
from sundue.integrations.file_storage import FileStorage, build_user_prefix

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 2048
JPEG_QUALITY = 85


class UnreadablePhotoError(ValidationFailedError):
    def __init__(self, message: str) -> None:
        super().__init__([FieldError(field="photo", code="unreadable_photo", message=message)])


def build_photo_prefix(*, user_id: UUID, conversation_id: UUID) -> str:
    return f"{build_user_prefix(user_id)}conversations/{conversation_id}/"


def store_photo(
    file_storage: FileStorage, content: bytes, *, user_id: UUID, conversation_id: UUID
) -> str:
    """Store `content` as an upright JPEG without metadata, and return its key."""
    key = f"{build_photo_prefix(user_id=user_id, conversation_id=conversation_id)}{uuid4()}.jpg"
    file_storage.write_file(key, _encode_jpeg(_decode_photo(content)))
    return key


def _decode_photo(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            pixel_count = image.width * image.height
            if pixel_count > MAX_PIXEL_COUNT:
                raise UnreadablePhotoError(f"{pixel_count=} exceeds {MAX_PIXEL_COUNT=}")
            image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            return ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise UnreadablePhotoError(f"photo is not readable as {ACCEPTED_FORMATS=}") from error


def _encode_jpeg(image: Image.Image) -> bytes:
    # A new image has no metadata, and its white shows through a transparent screenshot.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
