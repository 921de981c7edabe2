import datetime as dt
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Label, Subquery, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from swath.errors import build_validation_error
from swath.models import Photo
from swath.reports.queries import select_report_rows
from swath.reports.schemas import Report, ReportDay, ReportQuery, ReportRow, ReportTotals
from swath.schemas import CalendarDate, Timestamp

CURSOR_ADAPTER = TypeAdapter(tuple[CalendarDate, Timestamp, UUID])


def parse_cursor(cursor: str) -> tuple[dt.date, dt.datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError:
        raise build_validation_error({"cursor": "must be a nextCursor value"}) from None


def format_cursor(date: dt.date, sort_time: dt.datetime, job_id: UUID) -> str:
    return f"{date}_{sort_time:%Y-%m-%dT%H:%M:%S.%fZ}_{job_id}"


async def compute_totals(session: AsyncSession, jobs: Subquery) -> ReportTotals:
    statement = select(
        func.count().label("job_count"),
        func.count().filter(jobs.c.status == "completed").label("completed_count"),
        func.count().filter(jobs.c.status == "skipped").label("skipped_count"),
        func.count().filter(jobs.c.flagged).label("flagged_count"),
        func.round(func.avg(jobs.c.exact_minutes), 1).label("average_minutes"),
    )
    return ReportTotals.model_validate((await session.execute(statement)).one())


async def count_days(session: AsyncSession, jobs: Subquery, dates: list[dt.date]) -> list[ReportDay]:
    statement = select(jobs.c.date, func.count()).where(jobs.c.status == "completed").group_by(jobs.c.date)
    counts: dict[dt.date, int] = dict((await session.execute(statement)).all())
    return [ReportDay(date=date, completed_count=counts.get(date, 0)) for date in dates]


def select_photo_ids(jobs: Subquery) -> list[Label[Any]]:
    """Select each job's first before photo and last after photo, the pair that Job Review compares."""
    photo_id = select(Photo.id).where(Photo.job_id == jobs.c.job_id).limit(1)
    return [
        photo_id.where(Photo.kind == "before").order_by(Photo.taken_at).label("before_photo_id"),
        photo_id.where(Photo.kind == "after").order_by(Photo.taken_at.desc()).label("after_photo_id"),
    ]


async def build_report(session: AsyncSession, *, jobs: Subquery, query: ReportQuery) -> Report:
    sort_key = (jobs.c.date, jobs.c.sort_time, jobs.c.job_id)
    statement = (
        select_report_rows(jobs)
        .add_columns(*select_photo_ids(jobs))
        .order_by(*(column.desc() for column in sort_key))
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(tuple_(*sort_key) < parse_cursor(query.cursor))
    rows = (await session.execute(statement)).all()

    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        next_cursor = format_cursor(last_row.date, last_row.sort_time, last_row.job_id)

    return Report(
        totals=await compute_totals(session, jobs),
        days=await count_days(session, jobs, query.list_dates()),
        items=[ReportRow.model_validate(row) for row in rows[: query.limit]],
        next_cursor=next_cursor,
    )
