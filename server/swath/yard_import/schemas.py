from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from swath.schemas import Latitude, Longitude, Name, Schema
from swath.yard_import.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from swath.yards.schemas import Address, ClientName, GateCode, RadiusM, YardNotes, validate_pin


class ImportField(StrEnum):
    NAME = "name"
    CLIENT_NAME = "clientName"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    ADDRESS = "address"
    CITY = "city"
    STATE = "state"
    POSTAL_CODE = "postalCode"
    LAT = "lat"
    LNG = "lng"
    COORDINATES = "coordinates"
    RADIUS_M = "radiusM"
    GATE_CODE = "gateCode"
    NOTES = "notes"
    ARCHIVED = "archived"


ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]
# The columns of `address` and `notes` are joined. Any other field takes its first non-empty cell.
ColumnMapping = dict[ImportField, Annotated[list[ColumnIndex], Field(max_length=10)]]

ImportRowCode = Literal[
    "address_missing",
    "address_is_po_box",
    "extra_cells",
    "coordinates_invalid",
    "coordinates_far_from_address",
    "value_invalid",
    "value_too_long",
    "duplicate_in_file",
    "duplicate_of_yard",
]


class ImportedYard(Schema):
    name: Name
    address: Address
    client_name: ClientName | None
    gate_code: GateCode | None
    notes: YardNotes
    lat: Latitude | None
    lng: Longitude | None
    is_pin_confirmed: bool
    radius_m: RadiusM
    archived: bool

    @model_validator(mode="after")
    def check_pin(self) -> Self:
        validate_pin(self.lat, self.lng, is_confirmed=self.is_pin_confirmed)
        return self


class ImportColumn(Schema):
    title: str
    sample: str


class ImportRow(Schema):
    """`rowNumber` is the number that a spreadsheet program shows. An invalid row has no `yard`."""

    row_number: int
    status: Literal["new", "duplicate", "invalid"]
    code: ImportRowCode | None
    message: str | None
    field: ImportField | None
    duplicate_of_row_number: int | None
    label: str
    yard: ImportedYard | None


class ImportPreview(Schema):
    sheet_names: list[str]
    sheet_name: str | None
    columns: list[ImportColumn]
    mapping: ColumnMapping
    rows: list[ImportRow]


class ImportRequest(Schema):
    yards: Annotated[list[ImportedYard], Field(max_length=MAX_ROW_COUNT)]


class ImportResult(Schema):
    created_count: int
    duplicate_count: int
