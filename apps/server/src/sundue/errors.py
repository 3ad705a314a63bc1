from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from http import HTTPStatus
from typing import Any
from uuid import UUID

from pydantic.json_schema import SkipJsonSchema

from sundue.schemas import ApiModel, create_omittable_field


class ErrorCode(StrEnum):
    """The cause of a failed request. The app chooses the student's wording from it."""

    BAD_REQUEST = "bad_request"
    VALIDATION_FAILED = "validation_failed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    NOT_FOUND = "not_found"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    RATE_LIMITED = "rate_limited"

    UNAUTHORIZED = "unauthorized"
    INVALID_CREDENTIALS = "invalid_credentials"
    ACCOUNT_DELETED = "account_deleted"
    INVALID_EMAIL_CODE = "invalid_email_code"
    EMAIL_CODE_EXPIRED = "email_code_expired"
    EMAIL_TAKEN = "email_taken"
    ACCOUNT_NOT_FOUND = "account_not_found"
    PROVIDER_SIGN_IN_FAILED = "provider_sign_in_failed"

    ROW_DELETED = "row_deleted"
    COURSE_NAME_TAKEN = "course_name_taken"
    TUTOR_LIMIT_REACHED = "tutor_limit_reached"

    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"
    TOO_MANY_IMPORTS = "too_many_imports"
    IMPORT_NOT_READY = "import_not_ready"


class FieldError(ApiModel):
    field: str
    """Dotted path in the request, such as `endTime` or `assignments.3.title`."""
    code: str
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] | SkipJsonSchema[None] = create_omittable_field()
    resets_at: datetime | SkipJsonSchema[None] = create_omittable_field()
    """Present when `code` is `tutor_limit_reached`."""


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        *,
        field_errors: list[FieldError] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.headers = headers
        self.body = ErrorResponse(code=code, message=message, field_errors=field_errors)


class UnauthorizedError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        headers = {"WWW-Authenticate": "Bearer"}
        super().__init__(HTTPStatus.UNAUTHORIZED, code, message, headers=headers)


class AccountDeletedError(UnauthorizedError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, f"user id={user_id} is deleted")


class NotFoundError(ApiError):
    """The row does not exist or belongs to another user; the response does not say which."""

    def __init__(self, row_name: str, row_id: UUID | str) -> None:
        message = f"{row_name} id={row_id} does not exist"
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, message)


class ValidationFailedError(ApiError):
    def __init__(self, field_errors: list[FieldError]) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.VALIDATION_FAILED,
            "request validation failed",
            field_errors=field_errors,
        )


class ServiceUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, message)


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route or router that fails with `status_codes`."""
    # With `model=`, a streaming route would declare its errors as text/event-stream.
    return {
        int(status_code): {
            "description": "Error",
            "content": {
                "application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}
            },
        }
        for status_code in status_codes
    }
