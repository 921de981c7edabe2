from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from swath.auth.dependencies import AdminUser, CurrentUser
from swath.database import DatabaseSession
from swath.jobs import access, listing, notes_and_issues, queries, service
from swath.jobs.schemas import (
    Issue,
    IssueWrite,
    Job,
    JobDetail,
    JobFilters,
    JobList,
    JobPage,
    JobWrite,
    Note,
    NoteWrite,
)

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def list_jobs(
    filters: Annotated[JobFilters, Query()], caller: CurrentUser, session: DatabaseSession
) -> JobPage:
    """Page through the job history, latest route date first."""
    return await listing.load_history_page(session, caller=caller, filters=filters)


@router.get("/jobs/review")
async def list_review_jobs(caller: AdminUser, session: DatabaseSession) -> JobList:
    """List the latest 300 jobs that are flagged and unverified, have an open issue, or are overdue."""
    return JobList(items=await listing.load_review_jobs(session, caller=caller))


@router.get("/jobs/{job_id}")
async def get_job(job_id: UUID, caller: CurrentUser, session: DatabaseSession) -> JobDetail:
    await access.get_job(session, caller=caller, job_id=job_id)
    job = await queries.load_job(session, caller=caller, job_id=job_id)
    return JobDetail(**dict(job), events=await queries.load_events(session, job_id=job_id))


@router.put("/jobs/{job_id}")
async def save_job(job_id: UUID, write: JobWrite, caller: CurrentUser, session: DatabaseSession) -> Job:
    """Start, complete, skip or reset a job. A write that loses a conflict returns the stored job."""
    await service.save_job(session, caller=caller, job_id=job_id, write=write)
    return await queries.load_job(session, caller=caller, job_id=job_id)


@router.put("/jobs/{job_id}/verification")
async def verify_job(job_id: UUID, caller: AdminUser, session: DatabaseSession) -> Job:
    await service.verify_job(session, caller=caller, job_id=job_id)
    return await queries.load_job(session, caller=caller, job_id=job_id)


@router.put("/notes/{note_id}")
async def add_note(note_id: UUID, write: NoteWrite, caller: CurrentUser, session: DatabaseSession) -> Note:
    """Insert a note. A repeated id returns the stored one."""
    return await notes_and_issues.add_note(session, caller=caller, note_id=note_id, write=write)


@router.put("/issues/{issue_id}")
async def report_issue(
    issue_id: UUID, write: IssueWrite, caller: CurrentUser, session: DatabaseSession
) -> Issue:
    """Insert an issue. A repeated id returns the stored one."""
    issue = await notes_and_issues.report_issue(session, caller=caller, issue_id=issue_id, write=write)
    return Issue.model_validate(issue)


@router.put("/issues/{issue_id}/resolution")
async def resolve_issue(issue_id: UUID, caller: AdminUser, session: DatabaseSession) -> Issue:
    return Issue.model_validate(
        await notes_and_issues.resolve_issue(session, caller=caller, issue_id=issue_id)
    )
