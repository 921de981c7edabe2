from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

FEET_PER_METER = 3.28084
METERS_PER_MILE = 1609.344


@dataclass(frozen=True)
class PageFormatter:
    """Formats values in the reader's language and the organization's time zone."""

    texts: dict[str, Any]
    time_zone: ZoneInfo

    def format_date(self, timestamp: datetime) -> str:
        local_time = timestamp.astimezone(self.time_zone)
        month = self.texts["months"].split()[local_time.month - 1]
        return str(self.texts["date"]).format(month=month, day=local_time.day, year=local_time.year)

    def format_weekday(self, timestamp: datetime) -> str:
        return str(self.texts["weekdays"]).split()[timestamp.astimezone(self.time_zone).weekday()]

    def format_time(self, timestamp: datetime) -> str:
        local_time = timestamp.astimezone(self.time_zone)
        day_period = self.texts["day_periods"][local_time.hour // 12]
        return f"{local_time.hour % 12 or 12}:{local_time:%M} {day_period}"

    def format_duration(self, started_at: datetime, completed_at: datetime) -> str:
        """Return whole elapsed minutes, or a dash if the phone's clock moved backwards."""
        minutes = int((completed_at - started_at).total_seconds() // 60)
        return str(self.texts["minutes"]).format(count=minutes) if minutes >= 0 else "–"

    def format_distance(self, distance_m: float) -> str:
        """Return the metric value that the app shows, and the US unit that a client knows."""
        if distance_m < 1000:
            return f"{distance_m:.0f} m ({distance_m * FEET_PER_METER:,.0f} ft)"
        return f"{distance_m / 1000:,.1f} km ({distance_m / METERS_PER_MILE:,.1f} mi)"
