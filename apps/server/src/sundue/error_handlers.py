"""Converts every exception into the API's one error shape."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from sundue.errors import ApiError, ErrorCode, FieldError, ValidationFailedError

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return _build_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    field_errors = [
        # The first part of `loc` is "body", "query" or "path".
        FieldError(
            field=".".join(map(str, issue["loc"][1:])), code=issue["type"], message=issue["msg"]
        )
        for issue in error.errors()
    ]
    return _build_response(ValidationFailedError(field_errors))


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    return _build_response(ApiError(error.status_code, code, error.detail, headers=error.headers))


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette raises the exception again after this response, so the server logs it.
    return _build_response(
        ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "unexpected error")
    )


def _build_response(error: ApiError) -> JSONResponse:
    content = error.body.model_dump(mode="json", exclude_none=True)
    return JSONResponse(content, error.status_code, error.headers)
