from typing import Literal

from swath.schemas import Schema
from swath.yards.schemas import Address

GeocodePrecision = Literal["address", "postal_code", "city", "none"]


class GeocodeRequest(Schema):
    address: Address


class GeocodeResult(Schema):
    """Only `address` precision locates the property. With `none`, the coordinates are null."""

    lat: float | None
    lng: float | None
    precision: GeocodePrecision
