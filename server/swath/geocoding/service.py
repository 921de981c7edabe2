from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, any_, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from swath.geocoding.address_parser import ParsedAddress
from swath.geocoding.postal_codes import find_city_area, find_postal_area
from swath.geocoding.schemas import GeocodeResult
from swath.jobs.flags import compute_haversine_distance_m
from swath.models import AddressPoint

# Many counties publish points without a city or ZIP code. Such a point matches by proximity.
MAX_CENTROID_DISTANCE_M = 15_000
# Points of one address that lie further apart are different properties.
MAX_POINT_SPREAD_M = 150


def geocode_area(address: ParsedAddress) -> GeocodeResult:
    """Return the centroid of the address's ZIP code, else of its city."""
    postal_area = find_postal_area(address.postal_code)
    # A ZIP code of another state is a typing error.
    if postal_area and postal_area.state == address.state:
        return GeocodeResult(lat=postal_area.lat, lng=postal_area.lng, precision="postal_code")
    if city_area := find_city_area(address.city, address.state):
        return GeocodeResult(lat=city_area.lat, lng=city_area.lng, precision="city")
    return GeocodeResult(lat=None, lng=None, precision="none")


def _is_in_locality(point: AddressPoint, address: ParsedAddress, area: GeocodeResult) -> bool:
    if point.postal_code and address.postal_code:
        return point.postal_code == address.postal_code
    if area.lat is None or area.lng is None:
        return False
    if point.city and address.city and point.city != address.city:
        return False
    return compute_haversine_distance_m(point.lat, point.lng, area.lat, area.lng) <= MAX_CENTROID_DISTANCE_M


def _geocode_address(address: ParsedAddress, street_points: list[AddressPoint]) -> GeocodeResult:
    area = geocode_area(address)
    points = [point for point in street_points if _is_in_locality(point, address, area)]
    if not points:
        return area
    lat, lng = points[0].lat, points[0].lng
    spread_m = max(compute_haversine_distance_m(point.lat, point.lng, lat, lng) for point in points)
    if spread_m > MAX_POINT_SPREAD_M:
        return area
    return GeocodeResult(lat=lat, lng=lng, precision="address")


async def geocode_addresses(
    session: AsyncSession, *, addresses: Sequence[ParsedAddress]
) -> list[GeocodeResult]:
    """Return the most precise position of each address, with one query for all of them."""
    streets = cast([address.street for address in addresses], ARRAY(Text))
    statement = select(AddressPoint).where(AddressPoint.street == any_(streets)).order_by(AddressPoint.id)
    points_by_street: dict[str, list[AddressPoint]] = defaultdict(list)
    for point in await session.scalars(statement):
        points_by_street[point.street].append(point)
    return [_geocode_address(address, points_by_street[address.street]) for address in addresses]
