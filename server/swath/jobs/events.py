"""The timeline of a job."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.models import Job, JobEvent, JobEventType, get_current_time


def add_event(
    session: AsyncSession, event_type: JobEventType, *, job: Job, actor_id: UUID, occurred_at: datetime
) -> None:
    skip_reason = job.skip_reason if event_type == "skipped" else None
    session.add(
        JobEvent(
            job_id=job.id,
            type=event_type,
            actor_id=actor_id,
            skip_reason=skip_reason,
            occurred_at=occurred_at,
        )
    )


async def restore_if_removed(session: AsyncSession, *, caller: Caller, job: Job) -> None:
    """Put a removed job back at the end of its route when its mower delivers proof for it."""
    if job.removed_at is None or caller.id != job.mower_id:
        return
    job_count = await session.execute(
        select(func.count()).where(Job.route_id == job.route_id, Job.removed_at.is_(None))
    )
    job.sequence = job_count.scalar_one() + 1
    job.removed_at = None
    add_event(session, "restored", job=job, actor_id=caller.id, occurred_at=get_current_time())
