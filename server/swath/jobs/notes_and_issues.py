"""Notes and issues are inserted once and accepted in any job status, since a retry can deliver them late."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.errors import ApiError, build_not_found_error
from swath.jobs import schemas
from swath.jobs.access import build_id_conflict_error, is_visible_to, lock_job
from swath.jobs.events import restore_if_removed
from swath.jobs.queries import load_note
from swath.models import Issue, Job, Note, Photo, get_current_time

Record = TypeVar("Record", Note, Issue)


async def insert_if_absent(
    session: AsyncSession, model: type[Record], *, caller: Caller, job: Job, columns: dict[str, Any]
) -> Record:
    statement = insert(model).values(columns).on_conflict_do_nothing().returning(model)
    record: Record | None = await session.scalar(statement)
    if record is not None:
        await restore_if_removed(session, caller=caller, job=job)
        return record
    stored_record = await session.get_one(model, columns["id"])
    if stored_record.job_id != job.id:
        raise build_id_conflict_error()
    return stored_record


async def add_note(
    session: AsyncSession, *, caller: Caller, note_id: UUID, write: schemas.NoteWrite
) -> schemas.Note:
    job = await lock_job(session, caller=caller, job_id=write.job_id)
    columns = {"id": note_id, "author_id": caller.id, **write.model_dump()}
    await insert_if_absent(session, Note, caller=caller, job=job, columns=columns)
    return await load_note(session, note_id=note_id)


async def report_issue(
    session: AsyncSession, *, caller: Caller, issue_id: UUID, write: schemas.IssueWrite
) -> Issue:
    job = await lock_job(session, caller=caller, job_id=write.job_id)
    if write.photo_id is not None:
        photo = await session.get(Photo, write.photo_id)
        if photo is None or photo.job_id != job.id:
            raise ApiError(422, "issue_photo_not_found", "photoId is not a stored photo of the job.")
    columns = {"id": issue_id, **write.model_dump()}
    return await insert_if_absent(session, Issue, caller=caller, job=job, columns=columns)


async def resolve_issue(session: AsyncSession, *, caller: Caller, issue_id: UUID) -> Issue:
    job_id = await session.scalar(
        select(Job.id).join(Issue).where(Issue.id == issue_id, is_visible_to(caller))
    )
    if job_id is None:
        raise build_not_found_error("Issue")
    await lock_job(session, caller=caller, job_id=job_id)
    issue = await session.get_one(Issue, issue_id)
    if issue.status == "open":
        issue.status = "resolved"
        issue.resolved_by = caller.id
        issue.resolved_at = get_current_time()
    return issue
