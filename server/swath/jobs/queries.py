"""Reads jobs with their yard, photos, notes and issues in one statement, whatever their number."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, any_, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from swath.auth.dependencies import Caller
from swath.jobs import schemas
from swath.jobs.access import IS_UNFINISHED
from swath.json_queries import select_json_list, select_json_object, select_json_text
from swath.models import Issue, Job, JobEvent, Note, Photo, User, Yard
from swath.timestamps import get_today

JOB_LIST_ADAPTER = TypeAdapter(list[schemas.Job])

IS_STARTED = Job.started_at.is_not(None)
SELECT_YARD = select(
    Yard.id,
    case((IS_STARTED, Job.snapshot_name), else_=Yard.name).label("name"),
    case((IS_STARTED, Job.snapshot_address), else_=Yard.address).label("address"),
    case((IS_STARTED, Job.snapshot_lat), else_=Yard.lat).label("lat"),
    case((IS_STARTED, Job.snapshot_lng), else_=Yard.lng).label("lng"),
    case((IS_STARTED, Job.snapshot_is_pin_confirmed), else_=Yard.is_pin_confirmed).label("is_pin_confirmed"),
    case((IS_STARTED, Job.snapshot_radius_m), else_=Yard.radius_m).label("radius_m"),
    Yard.client_name,
    Yard.gate_code,
    Yard.notes,
)
SELECT_PHOTOS = select(Photo.id, Photo.job_id, Photo.kind, Photo.storage_key, Photo.taken_at).order_by(
    Photo.taken_at, Photo.id
)
SELECT_NOTES = (
    select(Note.__table__, User.display_name.label("author_name"))
    .join(User, User.id == Note.author_id)
    .order_by(Note.created_at, Note.id)
)
SELECT_ISSUES = select(Issue).order_by(Issue.created_at, Issue.id)

PreviousJob = aliased(Job, name="previous_jobs")
PREVIOUS_AFTER_PHOTO_ID = (
    select(Photo.id)
    .join(PreviousJob, PreviousJob.id == Photo.job_id)
    .where(PreviousJob.yard_id == Job.yard_id, PreviousJob.date < Job.date)
    .where(PreviousJob.status == "completed", Photo.kind == "after")
    .order_by(PreviousJob.date.desc(), Photo.taken_at.desc(), Photo.id)
    .limit(1)
    .correlate(Job)
    .scalar_subquery()
)

DERIVED_COLUMNS = {
    "mower_name": User.display_name,
    "is_removed": Job.removed_at.is_not(None),
    "updated_at": func.coalesce(Job.updated_at, Job.created_at),
    "yard": select_json_object(SELECT_YARD.where(Yard.id == Job.yard_id), parent=Job),
    "photos": select_json_list(SELECT_PHOTOS.where(Photo.job_id == Job.id), parent=Job),
    "notes": select_json_list(SELECT_NOTES.where(Note.job_id == Job.id), parent=Job),
    "issues": select_json_list(SELECT_ISSUES.where(Issue.job_id == Job.id), parent=Job),
    "previous_after_photo_id": case((IS_UNFINISHED, PREVIOUS_AFTER_PHOTO_ID)),
}
COLUMNS = dict(Job.__table__.columns.items()) | DERIVED_COLUMNS
SELECT_JOBS = select(*(COLUMNS[name].label(name) for name in schemas.Job.model_fields)).join_from(Job, User)

# Built once: constructing a statement of this size takes longer than running it.
SELECT_JOBS_BY_ID = select_json_text(
    SELECT_JOBS.where(Job.id == any_(bindparam("job_ids"))).order_by(Job.date.desc(), Job.id.desc())
)
# PostgreSQL reuses the plan of an equality, but plans `= ANY` again for each short array.
SELECT_JOB_BY_ID = select_json_text(SELECT_JOBS.where(Job.id == bindparam("job_id")))
SELECT_NOTE_BY_ID = SELECT_NOTES.where(Note.id == bindparam("note_id"))


def hide_expired_gate_codes(jobs: list[schemas.Job], *, caller: Caller) -> None:
    """Leave a mower the gate codes of jobs from yesterday on, or in progress. An admin keeps all."""
    if caller.is_admin:
        return
    yesterday = get_today(caller.time_zone) - timedelta(days=1)
    for job in jobs:
        if job.is_removed or (job.date < yesterday and job.status != "in_progress"):
            job.yard.gate_code = None


async def fetch_jobs(
    session: AsyncSession, statement: Select[str], *, caller: Caller, parameters: dict[str, Any]
) -> list[schemas.Job]:
    connection = await session.connection()
    rows = await connection.execute(statement, parameters)
    jobs = JOB_LIST_ADAPTER.validate_json(rows.scalar_one(), by_alias=False, by_name=True)
    hide_expired_gate_codes(jobs, caller=caller)
    return jobs


async def load_jobs(session: AsyncSession, *, caller: Caller, job_ids: list[UUID]) -> list[schemas.Job]:
    """Return jobs that `caller` is known to see, latest date first."""
    return await fetch_jobs(session, SELECT_JOBS_BY_ID, caller=caller, parameters={"job_ids": job_ids})


async def load_job(session: AsyncSession, *, caller: Caller, job_id: UUID) -> schemas.Job:
    [job] = await fetch_jobs(session, SELECT_JOB_BY_ID, caller=caller, parameters={"job_id": job_id})
    return job


async def load_note(session: AsyncSession, *, note_id: UUID) -> schemas.Note:
    rows = await session.execute(SELECT_NOTE_BY_ID, {"note_id": note_id})
    return schemas.Note.model_validate(rows.one())


async def load_events(session: AsyncSession, *, job_id: UUID) -> list[schemas.JobEvent]:
    """Return the timeline in order of arrival, which no phone's clock can disturb."""
    rows = await session.execute(
        select(JobEvent.__table__, User.display_name.label("actor_name"))
        .join(User, User.id == JobEvent.actor_id)
        .where(JobEvent.job_id == job_id)
        .order_by(JobEvent.id)
    )
    return [schemas.JobEvent.model_validate(row) for row in rows]
