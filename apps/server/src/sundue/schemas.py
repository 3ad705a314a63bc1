from typing import Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        # Without this, response fields that have a default are optional in the generated client.
        json_schema_serialization_defaults_required=True,
    )

    def dump_fields(self) -> dict[str, Any]:
        """Return the values by snake_case name, as a table's model takes them."""
        return self.model_dump(by_alias=False)


def create_omittable_field() -> Any:
    """Return the default of a PATCH field that may be absent but not null."""
    return Field(default_factory=lambda: None)
