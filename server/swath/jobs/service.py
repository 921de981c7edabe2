"""Status writes and their conflict rules."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller, require_admin
from swath.errors import ApiError, build_validation_error
from swath.jobs import evidence
from swath.jobs.access import IS_IN_PROGRESS, IS_UNFINISHED, lock_job, require_job_mower
from swath.jobs.events import add_event, restore_if_removed
from swath.jobs.flags import update_flags
from swath.jobs.schemas import JobWrite
from swath.models import Job, Photo, Yard, get_current_time
from swath.revisions import increment_organization_revision
from swath.timestamps import clamp_to_now, is_stale
from swath.yards.service import lock_schedulable_yards


async def save_job(session: AsyncSession, *, caller: Caller, job_id: UUID, write: JobWrite) -> None:
    job = await lock_job(session, caller=caller, job_id=job_id)
    if write.status == "scheduled":
        require_admin(caller)
    elif write.status != "skipped":
        require_job_mower(caller, job)
    if is_superseded(write, caller=caller, job=job):
        return

    await restore_if_removed(session, caller=caller, job=job)
    match write.status:
        case "in_progress":
            await start_job(session, job=job, write=write)
        case "completed":
            await complete_job(session, job=job, write=write)
        case "skipped":
            await skip_job(session, caller=caller, job=job, write=write)
        case "scheduled":
            await reset_job(session, caller=caller, job=job, write=write)

    if write.status != "skipped":
        job.skipped_at = job.skip_reason = None
    updated_at = clamp_to_now(write.updated_at)
    job.updated_at = max(updated_at, job.updated_at or updated_at)
    job.status = write.status
    job.verified_at = None
    update_flags(job)
    await session.flush()


def is_superseded(write: JobWrite, *, caller: Caller, job: Job) -> bool:
    """Return whether the stored job wins. The response is then that job, so the phone's queue moves on."""
    if job.status == "completed":
        return True
    if write.status == "completed":
        return False
    # A reset that was queued while the job was skipped must not erase a start that arrived since.
    if write.status == "scheduled" and job.status != "skipped":
        return True
    if job.removed_at is not None and caller.id != job.mower_id:
        return True
    return is_stale(write.updated_at, job.updated_at)


async def start_job(session: AsyncSession, *, job: Job, write: JobWrite) -> None:
    if write.started_at is None:
        raise build_validation_error({"startedAt": "Required to start a job."})
    await require_photos(session, job=job, write=write)
    running_job_id = await session.scalar(select(Job.id).where(Job.mower_id == job.mower_id, IS_IN_PROGRESS))
    if running_job_id not in (None, job.id):
        raise ApiError(409, "job_already_in_progress", f"Job {running_job_id} is in progress.")
    await record_start(session, job=job, write=write)


async def complete_job(session: AsyncSession, *, job: Job, write: JobWrite) -> None:
    if write.started_at is None and job.started_at is None:
        raise build_validation_error({"startedAt": "Required to complete a job that has no stored start."})
    await require_photos(session, job=job, write=write)
    await record_start(session, job=job, write=write)
    evidence.set_end(job, write)
    completed_at = write.completed_at or write.updated_at
    add_event(session, "completed", job=job, actor_id=job.mower_id, occurred_at=completed_at)

    last_mowed_at = func.greatest(Yard.last_mowed_at, clamp_to_now(completed_at))
    await session.execute(
        update(Yard)
        .where(Yard.id == job.yard_id)
        .values(last_mowed_at=last_mowed_at, revision=Yard.revision + 1)
    )
    # Another mower's later visit to this yard now shows this job's after photo.
    is_later_visit = (Job.yard_id == job.yard_id) & (Job.date > job.date) & (Job.mower_id != job.mower_id)
    if await session.scalar(select(Job.id).where(is_later_visit, IS_UNFINISHED).limit(1)):
        await increment_organization_revision(session, job.org_id)


async def skip_job(session: AsyncSession, *, caller: Caller, job: Job, write: JobWrite) -> None:
    if not write.skip_reason:
        raise build_validation_error({"skipReason": "Required to skip a job."})
    if caller.id == job.mower_id:
        await record_start(session, job=job, write=write)
    skipped_at = write.skipped_at or write.updated_at
    if (job.skipped_at, job.skip_reason) != (skipped_at, write.skip_reason):
        job.skipped_at = skipped_at
        job.skip_reason = write.skip_reason
        add_event(session, "skipped", job=job, actor_id=caller.id, occurred_at=skipped_at)


async def reset_job(session: AsyncSession, *, caller: Caller, job: Job, write: JobWrite) -> None:
    await lock_schedulable_yards(session, org_id=job.org_id, yard_ids=[job.yard_id])
    evidence.clear_start(job)
    add_event(session, "reset", job=job, actor_id=caller.id, occurred_at=clamp_to_now(write.updated_at))


async def record_start(session: AsyncSession, *, job: Job, write: JobWrite) -> None:
    """Store the start that `write` carries, unless it is the stored one."""
    if write.started_at is None or write.started_at == job.started_at:
        return
    evidence.set_start(job, write, await session.get_one(Yard, job.yard_id))
    add_event(session, "started", job=job, actor_id=job.mower_id, occurred_at=write.started_at)


async def require_photos(session: AsyncSession, *, job: Job, write: JobWrite) -> None:
    """Refuse a start or completion that lacks a photo, unless the phone reports the file as lost."""
    if write.is_photo_missing:
        job.is_photo_missing = True
        return
    stored_kinds = set(await session.scalars(select(Photo.kind).where(Photo.job_id == job.id)))
    if "before" not in stored_kinds and not job.is_photo_missing:
        raise ApiError(422, "before_photo_required", "The job has no stored before photo.")
    if write.status == "completed" and "after" not in stored_kinds:
        raise ApiError(422, "after_photo_required", "The job has no stored after photo.")


async def verify_job(session: AsyncSession, *, caller: Caller, job_id: UUID) -> None:
    job = await lock_job(session, caller=caller, job_id=job_id)
    if job.status not in ("completed", "skipped"):
        raise ApiError(409, "job_not_finished", "Only a completed or skipped job can be verified.")
    if job.verified_at is None:
        job.verified_at = get_current_time()
        add_event(session, "verified", job=job, actor_id=caller.id, occurred_at=job.verified_at)
        await session.flush()
