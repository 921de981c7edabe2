"""The jobs of a report, shared by its totals, its pages and its CSV."""

import datetime as dt
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    Date,
    DateTime,
    Integer,
    Select,
    Subquery,
    and_,
    case,
    extract,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from swath.models import Job, User, Yard
from swath.reports.schemas import ReportFilter


def select_report_jobs(*, org_id: UUID, time_zone: ZoneInfo, report_filter: ReportFilter) -> Subquery:
    """Select the jobs in range, dated by when they were completed or skipped, else by their route."""
    dates = report_filter.list_dates()
    day_starts = [dt.datetime.combine(date, dt.time.min, time_zone) for date in dates]
    range_end = dt.datetime.combine(dates[-1] + dt.timedelta(days=1), dt.time.min, time_zone)

    finished_at = func.coalesce(Job.completed_at, Job.skipped_at)
    # Day boundaries come from zoneinfo, because PostgreSQL may not know the name of `time_zone`.
    day_index = (
        func.width_bucket(finished_at, literal(day_starts, ARRAY(DateTime(timezone=True))), type_=Integer) - 1
    )
    date = func.coalesce(literal(dates[0], Date) + day_index, Job.date)
    duration_seconds = extract("epoch", Job.completed_at - Job.started_at)

    statement = select(
        Job.id.label("job_id"),
        date.label("date"),
        func.coalesce(finished_at, Job.started_at, Job.created_at).label("sort_time"),
        case((duration_seconds >= 0, duration_seconds / 60)).label("exact_minutes"),
        Job.mower_id,
        Job.yard_id,
        Job.snapshot_name,
        Job.snapshot_address,
        Job.status,
        Job.started_at,
        Job.completed_at,
        # The distance to an unconfirmed pin, often a ZIP centroid, would read as a mower who was far away.
        case((Job.snapshot_is_pin_confirmed.is_(True), Job.start_distance_m)).label("start_distance_m"),
        case((Job.snapshot_is_pin_confirmed.is_(True), Job.end_distance_m)).label("end_distance_m"),
        Job.flagged,
        Job.verified_at,
        Job.skip_reason,
    ).where(
        Job.org_id == org_id,
        Job.removed_at.is_(None),
        or_(
            and_(finished_at >= day_starts[0], finished_at < range_end),
            and_(finished_at.is_(None), Job.date.between(dates[0], dates[-1])),
        ),
    )
    if report_filter.mower_id:
        statement = statement.where(Job.mower_id == report_filter.mower_id)
    if report_filter.yard_id:
        statement = statement.where(Job.yard_id == report_filter.yard_id)
    return statement.subquery()


def select_report_rows(jobs: Subquery) -> Select[*tuple[Any, ...]]:
    """Add names and rounded minutes to `jobs`. A started job keeps the yard as it was at the start."""
    return (
        select(
            jobs,
            User.display_name.label("mower_name"),
            func.coalesce(jobs.c.snapshot_name, Yard.name).label("yard_name"),
            func.coalesce(jobs.c.snapshot_address, Yard.address).label("address"),
            func.round(jobs.c.exact_minutes, 1).label("minutes"),
        )
        .join(User, User.id == jobs.c.mower_id)
        .join(Yard, Yard.id == jobs.c.yard_id)
    )
