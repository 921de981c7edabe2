"""The job history and the list of jobs that need an admin's review."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, text, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.errors import build_validation_error
from swath.jobs import schemas
from swath.jobs.access import IS_UNFINISHED, is_visible_to
from swath.jobs.queries import load_jobs
from swath.models import Issue, Job
from swath.timestamps import get_today

MAX_REVIEW_JOB_COUNT = 300


def format_cursor(job: schemas.Job) -> str:
    return f"{job.date}_{job.id}"


def parse_cursor(cursor: str) -> tuple[date, UUID]:
    try:
        job_date, job_id = cursor.split("_")
        return date.fromisoformat(job_date), UUID(job_id)
    except ValueError:
        raise build_validation_error({"cursor": "Must be the nextCursor of an earlier page."}) from None


async def load_history_page(
    session: AsyncSession, *, caller: Caller, filters: schemas.JobFilters
) -> schemas.JobPage:
    statement = select(Job.id).where(is_visible_to(caller), Job.removed_at.is_(None))
    if filters.yard_id:
        statement = statement.where(Job.yard_id == filters.yard_id)
    if filters.mower_id:
        statement = statement.where(Job.mower_id == filters.mower_id)
    if filters.status:
        statement = statement.where(Job.status == filters.status)
    if filters.from_date:
        statement = statement.where(Job.date >= filters.from_date)
    if filters.to_date:
        statement = statement.where(Job.date <= filters.to_date)
    if filters.cursor:
        statement = statement.where(tuple_(Job.date, Job.id) < parse_cursor(filters.cursor))

    statement = statement.order_by(Job.date.desc(), Job.id.desc()).limit(filters.limit + 1)
    job_ids = list(await session.scalars(statement))
    jobs = await load_jobs(session, caller=caller, job_ids=job_ids[: filters.limit])
    has_next_page = len(job_ids) > filters.limit
    return schemas.JobPage(items=jobs, next_cursor=format_cursor(jobs[-1]) if has_next_page else None)


async def load_review_jobs(session: AsyncSession, *, caller: Caller) -> list[schemas.Job]:
    jobs = select(Job.id, Job.date).where(is_visible_to(caller))
    candidates = union(
        jobs.where(Job.flagged, Job.verified_at.is_(None), Job.status.in_(["completed", "skipped"])),
        # A removed job is included here, so that moving a job never hides its open issue.
        jobs.join(Issue).where(text("issues.status = 'open'")),
        jobs.where(IS_UNFINISHED, Job.date < get_today(caller.time_zone)),
    ).subquery()
    job_ids = await session.scalars(
        select(candidates.c.id)
        .order_by(candidates.c.date.desc(), candidates.c.id)
        .limit(MAX_REVIEW_JOB_COUNT)
    )
    return await load_jobs(session, caller=caller, job_ids=list(job_ids))
