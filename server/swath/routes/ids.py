"""Route and job ids are derived from what they describe, so two offline phones choose the same ones."""

from datetime import date
from uuid import UUID, uuid5


def get_route_id(mower_id: UUID, route_date: date) -> UUID:
    return uuid5(mower_id, route_date.isoformat())


def get_job_id(route_id: UUID, yard_id: UUID) -> UUID:
    return uuid5(route_id, str(yard_id))
