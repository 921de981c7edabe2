from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from swath.errors import ErrorResponse
from swath.models import DEFAULT_RADIUS_M
from swath.schemas import (
    CalendarDate,
    ItemList,
    Latitude,
    Longitude,
    Name,
    RequestBody,
    Schema,
    Text,
    Timestamp,
)

Address = Annotated[Text, Field(min_length=1, max_length=200)]
ClientName = Annotated[Text, Field(max_length=80)]
GateCode = Annotated[Text, Field(max_length=40)]
YardNotes = Annotated[Text, Field(max_length=1000)]
RadiusM = Annotated[int, Field(ge=25, le=5000)]


def validate_pin(lat: float | None, lng: float | None, *, is_confirmed: bool) -> None:
    if (lat is None) != (lng is None):
        raise ValueError("lat and lng must be given together")
    if is_confirmed and lat is None:
        raise ValueError("isPinConfirmed requires lat and lng")


class YardSchedule(Schema):
    mower_id: UUID
    weekday: int = Field(ge=0, le=6, description="0 is Sunday.")
    interval_weeks: int = Field(ge=1, le=4)
    first_date: CalendarDate
    is_paused: bool
    sequence: int | None = Field(ge=1, le=10_000, description="The yard's usual position in its route.")


class YardWrite(RequestBody):
    name: Name
    address: Address
    lat: Latitude | None = None
    lng: Longitude | None = None
    is_pin_confirmed: bool
    radius_m: RadiusM = DEFAULT_RADIUS_M
    client_name: ClientName | None = None
    gate_code: GateCode | None = None
    notes: YardNotes | None = None
    archived: bool = False
    schedule: YardSchedule | None = Field(default=None, description="Left unchanged when omitted.")
    updated_at: Timestamp

    @model_validator(mode="after")
    def check_pin(self) -> Self:
        validate_pin(self.lat, self.lng, is_confirmed=self.is_pin_confirmed)
        return self


class Yard(Schema):
    id: UUID
    name: str
    address: str
    lat: float | None
    lng: float | None
    is_pin_confirmed: bool
    radius_m: int
    client_name: str | None
    gate_code: str | None
    notes: str
    archived: bool
    schedule: YardSchedule | None
    last_mowed_date: date | None
    created_at: datetime
    updated_at: datetime


class YardList(ItemList[Yard]):
    pass


class BlockingJob(Schema):
    id: UUID
    date: date
    mower_id: UUID
    mower_name: str


class ArchiveRefusal(ErrorResponse):
    jobs: list[BlockingJob]
