import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from swath.models import JobStatus
from swath.schemas import CalendarDate, QueryParameters, Schema

MAX_RANGE_DAYS = 1096
MAX_PAGE_SIZE = 500


class ReportFilter(QueryParameters):
    """Both dates are inclusive, and in the organization's time zone."""

    from_date: Annotated[CalendarDate, Field(alias="from")]
    to_date: Annotated[CalendarDate, Field(alias="to")]
    mower_id: UUID | None = None
    yard_id: UUID | None = None

    @field_validator("to_date")
    @classmethod
    def check_range(cls, to_date: dt.date, info: ValidationInfo) -> dt.date:
        from_date = info.data.get("from_date")
        if from_date and not 0 <= (to_date - from_date).days < MAX_RANGE_DAYS:
            raise ValueError(f"the range from `from` to `to` must span 1 to {MAX_RANGE_DAYS} days")
        return to_date

    def list_dates(self) -> list[dt.date]:
        day_count = (self.to_date - self.from_date).days + 1
        return [self.from_date + dt.timedelta(days=offset) for offset in range(day_count)]


class ReportQuery(ReportFilter):
    cursor: Annotated[str | None, Field(max_length=200)] = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 50


class ReportTotals(Schema):
    job_count: int
    completed_count: int
    skipped_count: int
    flagged_count: int
    average_minutes: float | None


class ReportDay(Schema):
    date: dt.date
    completed_count: int


class ReportRow(Schema):
    job_id: UUID
    date: dt.date
    mower_name: str
    yard_name: str
    address: str
    status: JobStatus
    started_at: dt.datetime | None
    completed_at: dt.datetime | None
    minutes: float | None
    start_distance_m: float | None
    end_distance_m: float | None
    flagged: bool
    verified_at: dt.datetime | None
    skip_reason: str | None
    before_photo_id: UUID | None
    after_photo_id: UUID | None


class Report(Schema):
    """`totals` and `days` cover the whole range. `items` is one page of its jobs, newest first."""

    totals: ReportTotals
    days: list[ReportDay]
    items: list[ReportRow]
    next_cursor: str | None
