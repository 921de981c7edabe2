"""Inserts jobs directly, for tests that only read them."""

from datetime import datetime, timedelta
from uuid import uuid4, uuid5

from swath.models import Job, Route, Yard

# 9:00 in America/Chicago, the default organization's zone.
DEFAULT_START = datetime.fromisoformat("2026-06-09T09:00:00-05:00")


def insert_job(database, mower, *, date=None, yard=None, **columns):
    """Insert a scheduled job with its own yard. `yard` and `columns` override column values."""
    date = date or DEFAULT_START.date()
    route_id = uuid5(mower.id, date.isoformat())
    if database.get(Route, route_id) is None:
        database.insert(
            Route(id=route_id, org_id=mower.org_id, mower_id=mower.id, date=date, created_by=mower.id)
        )
    yard_columns = {"name": "Okafor residence", "address": "58 Juniper Lane"} | (yard or {})
    stored_yard = database.insert(Yard(org_id=mower.org_id, **yard_columns))
    job = Job(
        id=uuid4(),
        org_id=mower.org_id,
        route_id=route_id,
        yard_id=stored_yard.id,
        mower_id=mower.id,
        date=date,
        sequence=1,
        **columns,
    )
    return database.insert(job)


def insert_completed_job(database, mower, *, completed_at=None, minutes=30, **columns):
    """Insert an unflagged job that took `minutes` and was completed at `completed_at`, an ISO time."""
    duration = timedelta(minutes=minutes)
    end_time = datetime.fromisoformat(completed_at) if completed_at else DEFAULT_START + duration
    evidence = {
        "status": "completed",
        "started_at": end_time - duration,
        "completed_at": end_time,
        "start_lat": 41.88,
        "start_lng": -87.63,
        "start_accuracy_m": 6,
        "start_distance_m": 9.04,
        "end_lat": 41.88,
        "end_lng": -87.63,
        "end_accuracy_m": 8,
        "end_distance_m": 14.26,
        "snapshot_name": "Okafor residence",
        "snapshot_address": "58 Juniper Lane",
        "snapshot_lat": 41.88,
        "snapshot_lng": -87.63,
        "snapshot_radius_m": 150,
        "snapshot_is_pin_confirmed": True,
    }
    return insert_job(database, mower, **evidence | columns)
