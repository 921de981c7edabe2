"""Loads an OpenAddresses CSV: `python -m swath.geocoding.load_addresses FILE`."""

import argparse
import asyncio
import csv
import os
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import Any

from sqlalchemy import delete, insert

from swath.database import DatabaseConnectionError, create_engine
from swath.geocoding.normalization import normalize_name
from swath.models import AddressPoint

REQUIRED_COLUMNS = ("LON", "LAT", "NUMBER", "STREET")
BATCH_ROW_COUNT = 5000


class AddressFileError(Exception):
    """The file is not an OpenAddresses CSV."""


def parse_point(row: dict[str, str]) -> dict[str, Any] | None:
    """Return the column values for `row`, or None if it lacks a street address or a position."""
    try:
        lat, lng = float(row["LAT"]), float(row["LON"])
    except ValueError:
        return None
    has_position = abs(lat) <= 90 and abs(lng) <= 180 and (lat, lng) != (0, 0)
    if not (has_position and row["NUMBER"].strip() and row["STREET"].strip()):
        return None
    postal_code = row.get("POSTCODE", "").strip()[:5]
    return {
        "street": normalize_name(f"{row['NUMBER']} {row['STREET']}"),
        "city": normalize_name(row.get("CITY", "")),
        "postal_code": postal_code.zfill(5) if postal_code.isdigit() else "",
        "lat": lat,
        "lng": lng,
    }


def read_points(path: Path) -> Iterator[dict[str, Any]]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restval="")
        reader.fieldnames = [name.strip().upper() for name in reader.fieldnames or []]
        if missing_columns := [name for name in REQUIRED_COLUMNS if name not in reader.fieldnames]:
            raise AddressFileError(f"missing columns: {', '.join(missing_columns)}")
        yield from filter(None, map(parse_point, reader))


async def load_address_points(*, database_url: str, path: Path, source: str) -> int:
    """Replace the points of `source` with those in `path`, in one transaction. Return their count."""
    points = ({**point, "source": source} for point in read_points(path))
    point_count = 0
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.execute(delete(AddressPoint).where(AddressPoint.source == source))
            while batch := list(islice(points, BATCH_ROW_COUNT)):
                await connection.execute(insert(AddressPoint), batch)
                point_count += len(batch)
            if point_count == 0:
                raise AddressFileError("no row has a number, a street and coordinates")
    finally:
        await engine.dispose()
    return point_count


def main() -> None:
    parser = argparse.ArgumentParser(description="Load an OpenAddresses CSV into DATABASE_URL.")
    parser.add_argument("file", type=Path)
    parser.add_argument("--source", help="a load replaces the points of its source (default: the file name)")
    arguments = parser.parse_args()
    database_url = os.environ.get("DATABASE_URL") or parser.error("DATABASE_URL is not set")

    source = arguments.source or arguments.file.name
    try:
        point_count = asyncio.run(
            load_address_points(database_url=database_url, path=arguments.file, source=source)
        )
    except (AddressFileError, DatabaseConnectionError, OSError, UnicodeDecodeError, csv.Error) as error:
        raise SystemExit(f"Cannot load {arguments.file}: {error}") from None
    print(f"Loaded {point_count} addresses as source {source}.")


if __name__ == "__main__":
    main()
