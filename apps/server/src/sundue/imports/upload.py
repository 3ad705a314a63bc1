"""Reads and checks the multipart body of `POST /imports`."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from urllib.parse import unquote
from uuid import UUID

from fastapi import Request, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import Field, ValidationError

from sundue.errors import ApiError, ErrorCode
from sundue.file_types import PDF_MIME_TYPE, detect_mime_type, is_photo
from sundue.imports.limits import (
    MAX_FILE_NAME_LENGTH,
    MAX_PDF_BYTES,
    MAX_PHOTO_COUNT,
    MAX_TOTAL_PHOTO_BYTES,
)
from sundue.schemas import ApiModel, create_omittable_field


class UploadForm(ApiModel):
    files: list[UploadFile] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)
    """One PDF of up to 15 MB, or JPEG, PNG or WebP photos in page order, 20 MB in total."""
    course_id: UUID = create_omittable_field()
    """The course to import into."""


UPLOAD_OPENAPI_EXTRA: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
    }
}


@dataclass(frozen=True, kw_only=True)
class Upload:
    contents: list[bytes]
    file_name: str
    mime_type: str
    course_id: UUID | None

    @property
    def size_bytes(self) -> int:
        return sum(map(len, self.contents))


async def read_upload(request: Request) -> Upload:
    """Parse the body as a dependency, so that it is read after authentication.

    FastAPI reads the whole of a declared body parameter before it runs any dependency.
    """
    async with request.form(max_files=MAX_PHOTO_COUNT) as parts:
        form = _validate_form({**parts, "files": parts.getlist("files")})
        contents = [await file.read() for file in form.files]
    upload = Upload(
        contents=contents,
        file_name=_clean_file_name(form.files[0].filename or ""),
        mime_type=_detect_upload_type(contents),
        course_id=form.course_id,
    )
    _validate_size(upload)
    return upload


def _validate_form(fields: dict[str, Any]) -> UploadForm:
    try:
        return UploadForm.model_validate(fields)
    except ValidationError as error:
        issues = [{**issue, "loc": ("body", *issue["loc"])} for issue in error.errors()]
        raise RequestValidationError(issues) from error


def _clean_file_name(file_name: str) -> str:
    # React Native percent-encodes the name of a file part.
    return "".join(filter(str.isprintable, unquote(file_name)))[:MAX_FILE_NAME_LENGTH]


def _detect_upload_type(contents: list[bytes]) -> str:
    mime_type = detect_mime_type(contents[0])
    if mime_type is not None and (len(contents) == 1 or all(map(is_photo, contents))):
        return mime_type
    raise ApiError(
        HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
        ErrorCode.UNSUPPORTED_FILE_TYPE,
        "files must be one PDF, or JPEG, PNG or WebP photos",
    )


def _validate_size(upload: Upload) -> None:
    max_bytes = MAX_PDF_BYTES if upload.mime_type == PDF_MIME_TYPE else MAX_TOTAL_PHOTO_BYTES
    if upload.size_bytes > max_bytes:
        message = f"size_bytes={upload.size_bytes} exceeds {max_bytes=} for {upload.mime_type}"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorCode.PAYLOAD_TOO_LARGE, message)
