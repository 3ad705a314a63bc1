"""Request field types that accept only what PostgreSQL can store and the app can display."""

from datetime import UTC, date, datetime, time
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError

from sundue.clock import TIME_ZONE_NAMES
from sundue.limits import MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)
CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
WEB_URL_PATTERN = r"^https?://\S+$"


def _reject_nul(value: str) -> str:
    if "\x00" in value:
        raise PydanticCustomError("nul_character", "String must not contain U+0000")
    return value


def _require_time_zone_name(value: str) -> str:
    if value not in TIME_ZONE_NAMES:
        raise PydanticCustomError("unknown_time_zone", "Input must be an IANA time zone name")
    return value


def _require_hours_and_minutes(value: time) -> time:
    if value.tzinfo is not None or value.second or value.microsecond:
        raise PydanticCustomError("clock_time_format", "Input must have the format HH:mm")
    return value


def require_after(start_field: str, *, allow_equal: bool = False) -> AfterValidator:
    """Return the validator for the end of a range. Declare `start_field` before that field."""

    def validate_order(end: Any, info: ValidationInfo) -> Any:
        start = info.data.get(start_field)
        if start is None or end > start or (allow_equal and end == start):
            return end
        raise PydanticCustomError(
            "range_order",
            "Input must be {relation} {start}",
            {"relation": "on or after" if allow_equal else "after", "start": start.isoformat()},
        )

    return AfterValidator(validate_order)


# A constrained string also rejects lone surrogates, which a bare `str` accepts.
Text = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(_reject_nul)]
Title = Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Note = Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)]

WebUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH, pattern=WEB_URL_PATTERN),
    AfterValidator(_reject_nul),
]

TimeZoneName = Annotated[Text, AfterValidator(_require_time_zone_name)]

Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, lt=MAX_INSTANT),
    AfterValidator(lambda value: value.astimezone(UTC)),
]

CalendarDate = Annotated[date, Field(ge=MIN_INSTANT.date(), lt=MAX_INSTANT.date())]

# JSON Schema's `format: time` requires a UTC offset, so a pattern describes the field instead.
ClockTime = Annotated[
    time,
    AfterValidator(_require_hours_and_minutes),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": CLOCK_TIME_PATTERN}),
]
