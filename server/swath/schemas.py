"""The base class and the constrained types of all request and response shapes."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

EARLIEST_DATE = date(2000, 1, 1)
LATEST_DATE = date(2100, 1, 1)
# A phone with an unset clock reports 1970 in its own time zone, and its proof is still accepted.
EARLIEST_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)

Item = TypeVar("Item")


class Schema(BaseModel):
    """Has snake_case attributes and camelCase JSON, and refuses NaN and infinity."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class RequestBody(Schema):
    """Treats null as omitted in a field that has a default other than null."""

    @model_validator(mode="before")
    @classmethod
    def drop_nulls(cls, body: Any) -> Any:
        if not isinstance(body, dict):
            return body
        optional_fields = [field for field in cls.model_fields.values() if not field.is_required()]
        aliases = {field.alias for field in optional_fields if field.default is not None}
        return {key: value for key, value in body.items() if value is not None or key not in aliases}


class QueryParameters(Schema):
    """Treats an empty parameter, as in `?mowerId=`, as omitted."""

    @model_validator(mode="before")
    @classmethod
    def drop_empty_values(cls, parameters: dict[str, Any]) -> dict[str, Any]:
        return {name: value for name, value in parameters.items() if value != ""}


class ItemList(Schema, Generic[Item]):
    items: list[Item]


class ItemPage(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not EARLIEST_TIMESTAMP <= timestamp <= LATEST_TIMESTAMP:
        raise ValueError(f"year must be from {EARLIEST_TIMESTAMP.year} to {LATEST_TIMESTAMP.year}")
    return timestamp.astimezone(UTC)


# PostgreSQL stores neither NUL nor a lone surrogate; Pydantic refuses the latter in any constrained string.
# Each use adds its own lengths: Annotated[Text, Field(max_length=1000)].
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, Field(min_length=1, max_length=80)]
CalendarDate = Annotated[date, Field(ge=EARLIEST_DATE, le=LATEST_DATE)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
