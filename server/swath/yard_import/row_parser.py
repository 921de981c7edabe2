"""Turns one table row into a yard, or into the reason why it is invalid."""

import re
from dataclasses import dataclass

from pydantic import ValidationError

from swath.geocoding.address_parser import ParsedAddress, parse_address
from swath.geocoding.service import geocode_area
from swath.jobs.flags import compute_haversine_distance_m
from swath.models import DEFAULT_RADIUS_M
from swath.yard_import.address_format import format_address, list_address_lines
from swath.yard_import.coordinates import parse_coordinates, split_coordinate_pair
from swath.yard_import.schemas import ColumnMapping, ImportedYard, ImportField, ImportRowCode
from swath.yard_import.table import Row

MAX_NAME_LENGTH = 80
MAX_LABEL_LENGTH = 120
# Swapped columns or a missing minus sign put a US position on another continent.
MAX_ADDRESS_DISTANCE_M = 5_000_000

_EMPTY_MARKERS = frozenset(
    {"-", "--", "\u2014", "n/a", "null", "\\n", "nan", "#n/a", "#ref!", "#value!", "#name?", "#div/0!"}
)
_TRUE_MARKERS = frozenset({"true", "yes", "y", "1", "x", "archived"})
_PO_BOX = re.compile(r"(p ?o|post office) box ")


class InvalidRowError(Exception):
    def __init__(self, code: ImportRowCode, message: str, field: ImportField | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.field = field


@dataclass(frozen=True)
class MappedRow:
    row: Row
    mapping: ColumnMapping

    def list_values(self, field: ImportField) -> list[str]:
        cells = map(self.row.get_cell, self.mapping.get(field, ()))
        return [cell for cell in cells if cell and cell.lower() not in _EMPTY_MARKERS]

    def get_value(self, field: ImportField) -> str:
        """Return the field's first non-empty cell, on one line."""
        values = self.list_values(field) if field in self.mapping else []
        return " ".join(values[0].split()) if values else ""

    def get_person_name(self) -> str:
        return f"{self.get_value(ImportField.FIRST_NAME)} {self.get_value(ImportField.LAST_NAME)}".strip()

    def get_client_name(self) -> str:
        return self.get_value(ImportField.CLIENT_NAME) or self.get_person_name()

    def get_label(self) -> str:
        """Return a text by which the user recognizes the row, also an invalid one."""
        name = self.get_value(ImportField.NAME) or self.get_client_name()
        return (name or next(filter(None, self.row.cells)))[:MAX_LABEL_LENGTH]


def parse_row(row: MappedRow, *, title_count: int | None) -> tuple[ImportedYard, ParsedAddress]:
    """Raise InvalidRowError unless `row` is a yard. Its pin is set only from its own coordinates."""
    if title_count is not None and len(row.row.cells) > title_count:
        message = "The row has more cells than the header. Put quotes around text that contains a comma."
        raise InvalidRowError("extra_cells", message)

    yard = _build_yard(row)
    address = parse_address(yard.address)
    if _PO_BOX.match(address.street):
        raise InvalidRowError("address_is_po_box", "The address is a PO box.", ImportField.ADDRESS)
    if coordinates := _read_coordinates(row):
        _set_pin(yard, address, coordinates)
    return yard, address


def _build_yard(row: MappedRow) -> ImportedYard:
    property_name = row.get_value(ImportField.NAME)
    client_name = row.get_client_name()
    lines = list_address_lines(
        row.list_values(ImportField.ADDRESS),
        addressee_names={property_name, row.get_person_name(), *row.list_values(ImportField.CLIENT_NAME)},
    )
    if not lines:
        has_column = bool(row.mapping.get(ImportField.ADDRESS))
        message = "The row has no address." if has_column else "No column is mapped to the address."
        raise InvalidRowError("address_missing", message, ImportField.ADDRESS)

    values = {
        "name": property_name or (client_name or lines[0].split(",")[0])[:MAX_NAME_LENGTH],
        "address": format_address(
            lines,
            city=row.get_value(ImportField.CITY),
            state=row.get_value(ImportField.STATE),
            postal_code=row.get_value(ImportField.POSTAL_CODE),
        ),
        "clientName": client_name or None,
        # A leading apostrophe is the spreadsheet's mark for text: '0417.
        "gateCode": row.get_value(ImportField.GATE_CODE).removeprefix("'") or None,
        "notes": "\n".join(row.list_values(ImportField.NOTES)),
        "lat": None,
        "lng": None,
        "isPinConfirmed": False,
        "radiusM": row.get_value(ImportField.RADIUS_M) or DEFAULT_RADIUS_M,
        "archived": row.get_value(ImportField.ARCHIVED).lower() in _TRUE_MARKERS,
    }
    try:
        return ImportedYard.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        field = ImportField(str(detail["loc"][0]))
        code: ImportRowCode = "value_too_long" if detail["type"] == "string_too_long" else "value_invalid"
        raise InvalidRowError(code, f"{field}: {detail['msg']}.", field) from None


def _read_coordinates(row: MappedRow) -> tuple[float, float] | None:
    lat_text, lng_text = row.get_value(ImportField.LAT), row.get_value(ImportField.LNG)
    if not lat_text and not lng_text:
        lat_text, lng_text = split_coordinate_pair(row.get_value(ImportField.COORDINATES))
    try:
        return parse_coordinates(lat_text[:MAX_LABEL_LENGTH], lng_text[:MAX_LABEL_LENGTH])
    except ValueError as error:
        raise InvalidRowError("coordinates_invalid", f"The coordinates are invalid: {error}.") from None


def _set_pin(yard: ImportedYard, address: ParsedAddress, coordinates: tuple[float, float]) -> None:
    area = geocode_area(address)
    if area.lat is not None and area.lng is not None:
        distance_m = compute_haversine_distance_m(*coordinates, area.lat, area.lng)
        if distance_m > MAX_ADDRESS_DISTANCE_M:
            message = (
                f"The coordinates {coordinates} are {distance_m / 1000:.0f} km from the address. "
                "Check for swapped columns or a missing minus sign."
            )
            raise InvalidRowError("coordinates_far_from_address", message)
    yard.lat, yard.lng = coordinates
    yard.is_pin_confirmed = coordinates != (area.lat, area.lng)
