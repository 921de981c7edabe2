"""The CSV report, streamed from a server-side cursor so that memory does not grow with its length."""

import datetime as dt
from collections.abc import AsyncIterator
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, Subquery, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from swath.database import Database
from swath.models import Issue, Note
from swath.reports.queries import select_report_rows
from swath.spreadsheets import Cell, encode_csv_header, encode_csv_rows

COLUMNS = (
    "date",
    "mower",
    "yard",
    "address",
    "status",
    "started",
    "completed",
    "minutes",
    "startDistanceM",
    "endDistanceM",
    "flagged",
    "issues",
    "notes",
)
BATCH_SIZE = 500
ENTRY_SEPARATOR = "; "


def select_csv_rows(jobs: Subquery) -> Select[*tuple[Any, ...]]:
    issue_entry = func.concat_ws(": ", func.replace(Issue.type, "_", " "), func.nullif(Issue.text, ""))
    issues = select(func.array_agg(aggregate_order_by(issue_entry, Issue.created_at)))
    notes = select(func.array_agg(aggregate_order_by(Note.text, Note.created_at)))
    return (
        select_report_rows(jobs)
        .add_columns(
            issues.where(Issue.job_id == jobs.c.job_id).label("issues"),
            notes.where(Note.job_id == jobs.c.job_id).label("notes"),
        )
        .order_by(jobs.c.date, jobs.c.sort_time, jobs.c.job_id)
    )


def format_local_time(timestamp: dt.datetime | None, time_zone: ZoneInfo) -> str | None:
    return f"{timestamp.astimezone(time_zone):%Y-%m-%d %H:%M:%S}" if timestamp else None


def round_distance(distance_m: float | None) -> float | None:
    return None if distance_m is None else round(distance_m, 1)


def build_cells(row: Row[*tuple[Any, ...]], time_zone: ZoneInfo) -> list[Cell]:
    notes = [row.skip_reason] if row.skip_reason else []
    notes.extend(row.notes or [])
    return [
        row.date.isoformat(),
        row.mower_name,
        row.yard_name,
        row.address,
        row.status,
        format_local_time(row.started_at, time_zone),
        format_local_time(row.completed_at, time_zone),
        row.minutes,
        round_distance(row.start_distance_m),
        round_distance(row.end_distance_m),
        "true" if row.flagged else "false",
        ENTRY_SEPARATOR.join(row.issues or []),
        ENTRY_SEPARATOR.join(notes),
    ]


async def stream_csv(database: Database, *, jobs: Subquery, time_zone: ZoneInfo) -> AsyncIterator[bytes]:
    yield encode_csv_header(COLUMNS)
    # A server-side cursor needs a transaction that lasts until the body is sent.
    async with database.engine.connect() as connection:
        result = await connection.stream(select_csv_rows(jobs).execution_options(yield_per=BATCH_SIZE))
        async for rows in result.partitions():
            yield encode_csv_rows(build_cells(row, time_zone) for row in rows)
