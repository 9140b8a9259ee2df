"""The base class and field types of every request and response schema."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200
MAX_CATEGORY_LENGTH = 100
MAX_CODE_LENGTH = 512

# Time zone conversion overflows near the limits of `datetime`.
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


class WireModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON fields."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    """Format `value` as UTC with three decimals, so that string order is time order."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
TimestampInput = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP),
    AfterValidator(truncate_to_milliseconds),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
# Two UUIDs and a colon. Pydantic refuses a lone surrogate only in a constrained string.
CompositeId = Annotated[str, StringConstraints(max_length=73)]
