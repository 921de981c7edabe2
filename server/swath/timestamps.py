"""Last-write-wins on the client's `updatedAt`, and dates in an organization's time zone."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from swath.models import get_current_time


def is_stale(write_updated_at: datetime, stored_updated_at: datetime | None) -> bool:
    """Return whether a write loses to the stored record. A repeated write is stale."""
    return stored_updated_at is not None and write_updated_at <= stored_updated_at


def clamp_to_now(timestamp: datetime) -> datetime:
    """Keep a phone with a fast clock from winning against every later write."""
    now = get_current_time()
    # The app's timestamps have millisecond precision, and it must be able to send back an equal one.
    return min(timestamp, now.replace(microsecond=now.microsecond // 1000 * 1000))


def get_today(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()
