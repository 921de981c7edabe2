"""The made-up company of the demo data: its members, yards and schedules."""

import csv
import math
from datetime import date, datetime, timedelta
from pathlib import Path
from random import Random
from uuid import UUID, uuid5

from swath.jobs.flags import EARTH_RADIUS_M
from swath.models import Organization, User, Yard, YardSchedule

YARDS_PATH = Path(__file__).with_name("demo_yards.csv")
# Fixed, so that each yard has the same id and therefore the same picture in every database.
ORGANIZATION_ID = UUID("5d0c3a52-7f0e-4d6b-9a55-1b7c2f1e8a40")
HISTORY_WEEK_COUNT = 4

ADMIN_NAME = "Dana Whitfield"
MOWER_NAMES = ["Luis Ortega", "Tasha Brooks", "Sam Keller"]
AREA_CENTERS = [(41.7880, -72.5210), (41.7700, -72.4980), (41.7620, -72.5450)]
# The number of stops on each mower's three weekly routes. The first route is on today's weekday.
STOP_COUNTS = [(10, 5, 5), (8, 6, 6), (7, 7, 6)]
BIWEEKLY_YARD_NAMES = {"Finch rental", "Greer residence", "Dubois rental", "Farrow residence"}
UNCONFIRMED_YARD_NAMES = {"Underhill residence", "Reed residence"}
LARGE_YARD_NAMES = {"Willow Court HOA", "Fern Hollow Condos", "Prospect Senior Living"}


def offset_position(lat: float, lng: float, *, distance_m: float, bearing: float) -> tuple[float, float]:
    degrees = math.degrees(distance_m / EARTH_RADIUS_M)
    lng_degrees = degrees / math.cos(math.radians(lat))
    return round(lat + degrees * math.cos(bearing), 6), round(lng + lng_degrees * math.sin(bearing), 6)


def get_weekday(day: date) -> int:
    return day.isoweekday() % 7


def build_organization(time_zone: str) -> Organization:
    return Organization(id=ORGANIZATION_ID, name="Maple Ridge Lawn Care", time_zone=time_zone)


def build_users(password_hash: str, now: datetime) -> list[User]:
    """Return the admin, then the mowers."""
    return [
        User(
            id=uuid5(ORGANIZATION_ID, name),
            org_id=ORGANIZATION_ID,
            email=f"{name.split()[0].lower()}@example.com",
            display_name=name,
            password_hash=password_hash,
            role="admin" if name == ADMIN_NAME else "mower",
            last_synced_at=now - timedelta(minutes=minutes_since_sync),
        )
        for name, minutes_since_sync in zip([ADMIN_NAME, *MOWER_NAMES], [0, 2, 4, 42], strict=True)
    ]


def build_yard(row: dict[str, str], position: tuple[float, float], created_at: datetime) -> Yard:
    return Yard(
        id=uuid5(ORGANIZATION_ID, row["name"]),
        org_id=ORGANIZATION_ID,
        name=row["name"],
        address=f"{row['street']}, Manchester, CT 06040",
        lat=position[0],
        lng=position[1],
        is_pin_confirmed=row["name"] not in UNCONFIRMED_YARD_NAMES,
        radius_m=300 if row["name"] in LARGE_YARD_NAMES else 150,
        client_name=row["clientName"],
        gate_code=row["gateCode"] or None,
        notes=row["notes"],
        created_at=created_at,
        updated_at=created_at,
    )


def build_yards(mowers: list[User], *, today: date, now: datetime, random: Random) -> list[Yard]:
    with YARDS_PATH.open(encoding="utf-8") as file:
        rows = iter(list(csv.DictReader(file)))
    first_day = today - timedelta(weeks=HISTORY_WEEK_COUNT)
    week = [first_day + timedelta(days=offset) for offset in range(1, 7)]
    workdays = [day for day in week if get_weekday(day) != 0]

    yards = []
    for mower_index, mower in enumerate(mowers):
        first_dates = [first_day, workdays[mower_index], workdays[-1 - mower_index % 2]]
        for first_date, stop_count in zip(first_dates, STOP_COUNTS[mower_index], strict=True):
            first_bearing = random.uniform(0, math.tau)
            for index in range(stop_count):
                # A rough loop, with enough disorder for "Shorten route" to find a saving.
                bearing = first_bearing + 5.2 * index / stop_count + random.uniform(-0.55, 0.55)
                position = offset_position(
                    *AREA_CENTERS[mower_index], distance_m=random.uniform(450, 1400), bearing=bearing
                )
                yard = build_yard(next(rows), position, now - timedelta(weeks=HISTORY_WEEK_COUNT + 1))
                yard.schedule = YardSchedule(
                    mower_id=mower.id,
                    weekday=get_weekday(first_date),
                    interval_weeks=2 if yard.name in BIWEEKLY_YARD_NAMES else 1,
                    first_date=first_date,
                    sequence=index + 1,
                )
                yards.append(yard)
    return yards
