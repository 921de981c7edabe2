"""The bundled table of US ZIP codes and cities. `data/README.md` names its source."""

import csv
import gzip
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from statistics import median

from swath.geocoding.normalization import normalize_name

_TABLE_PATH = Path(__file__).parent / "data" / "us_postal_codes.csv.gz"


@dataclass(frozen=True, slots=True)
class Area:
    """A ZIP code or a city, with its centroid."""

    state: str
    lat: float
    lng: float


@dataclass(frozen=True)
class AreaIndex:
    by_postal_code: dict[str, Area]
    by_city: dict[str, list[Area]]


@cache
def load_area_index() -> AreaIndex:
    by_postal_code: dict[str, Area] = {}
    postal_areas_by_city: dict[tuple[str, str], list[Area]] = defaultdict(list)
    with gzip.open(_TABLE_PATH, "rt", encoding="utf-8", newline="") as table:
        for row in csv.DictReader(table):
            area = Area(row["state"], float(row["lat"]), float(row["lng"]))
            by_postal_code[row["postal_code"]] = area
            postal_areas_by_city[row["city"], row["state"]].append(area)

    by_city: dict[str, list[Area]] = defaultdict(list)
    for (city, state), areas in postal_areas_by_city.items():
        lat = round(median(area.lat for area in areas), 4)
        lng = round(median(area.lng for area in areas), 4)
        by_city[normalize_name(city)].append(Area(state, lat, lng))
    return AreaIndex(by_postal_code, dict(by_city))


def find_postal_area(postal_code: str | None) -> Area | None:
    return load_area_index().by_postal_code.get(postal_code or "")


def find_city_area(city: str | None, state: str | None) -> Area | None:
    """Return the city with the normalized name `city`. Without `state`, it must be unique."""
    areas = load_area_index().by_city.get(city or "", [])
    if state is None:
        return areas[0] if len(areas) == 1 else None
    return next((area for area in areas if area.state == state), None)
