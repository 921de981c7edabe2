"""Which jobs a caller may read and write."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.errors import ApiError, build_not_found_error
from swath.models import Job
from swath.revisions import lock_mower_routes

# The statuses are literal SQL: a cached plan can use the jobs' partial indexes only for constants.
IS_UNFINISHED = and_(text("jobs.status IN ('scheduled', 'in_progress')"), Job.removed_at.is_(None))
IS_IN_PROGRESS = text("jobs.status = 'in_progress'")


def is_visible_to(caller: Caller) -> ColumnElement[bool]:
    """Return the condition for all of the organization's jobs, or for a mower's own."""
    return Job.org_id == caller.org_id if caller.is_admin else Job.mower_id == caller.id


async def get_job(session: AsyncSession, *, caller: Caller, job_id: UUID) -> Job:
    job = await session.scalar(select(Job).where(Job.id == job_id, is_visible_to(caller)))
    if job is None:
        raise build_not_found_error("Job")
    return job


async def lock_job(session: AsyncSession, *, caller: Caller, job_id: UUID) -> Job:
    """Return the job for a write, after any concurrent write to its mower's routes has ended."""
    mower_id: UUID | None = caller.id
    if caller.is_admin:
        mower_id = await session.scalar(select(Job.mower_id).where(Job.id == job_id, is_visible_to(caller)))
    if mower_id is None:
        raise build_not_found_error("Job")
    await lock_mower_routes(session, org_id=caller.org_id, mower_id=mower_id)
    return await get_job(session, caller=caller, job_id=job_id)


def require_job_mower(caller: Caller, job: Job) -> None:
    if caller.id != job.mower_id:
        raise ApiError(403, "not_job_mower", "Only the job's mower may record its proof.")


def build_id_conflict_error() -> ApiError:
    return ApiError(409, "id_conflict", "The id belongs to a record of another job.")
