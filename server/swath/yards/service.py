from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi.responses import JSONResponse
from pydantic import TypeAdapter
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.errors import ApiError, build_not_found_error, build_validation_error
from swath.jobs.access import IS_UNFINISHED
from swath.json_queries import select_json_object, select_json_text
from swath.models import Job, User, Yard, YardSchedule
from swath.revisions import increment_organization_revision
from swath.timestamps import clamp_to_now, is_stale
from swath.yards import schemas

MAX_REPORTED_JOB_COUNT = 50


class YardRow(schemas.Yard):
    last_mowed_at: datetime | None
    last_mowed_date: date | None = None


YARD_LIST_ADAPTER = TypeAdapter(list[YardRow])
SCHEDULE_JSON = select_json_object(select(YardSchedule).where(YardSchedule.yard_id == Yard.id), parent=Yard)


class ArchiveRefusedError(ApiError):
    def __init__(self, jobs: list[schemas.BlockingJob]) -> None:
        super().__init__(409, "yard_has_scheduled_jobs", "A yard with unfinished jobs cannot be archived.")
        self.jobs = jobs

    def build_response(self) -> JSONResponse:
        body = schemas.ArchiveRefusal(code=self.body.code, message=self.body.message, jobs=self.jobs)
        return JSONResponse(body.model_dump(mode="json", by_alias=True, exclude_none=True), self.status_code)


async def get_yard_list_revision(session: AsyncSession, *, org_id: UUID) -> int:
    return await session.scalar(select(func.sum(Yard.revision)).where(Yard.org_id == org_id)) or 0


async def load_yards(
    session: AsyncSession, *, caller: Caller, yard_id: UUID | None = None
) -> list[schemas.Yard]:
    statement = (
        select(Yard.__table__, SCHEDULE_JSON.label("schedule"))
        .where(Yard.org_id == caller.org_id)
        .order_by(func.lower(Yard.name), Yard.id)
    )
    if yard_id is not None:
        statement = statement.where(Yard.id == yard_id)
    rows = await session.execute(select_json_text(statement))
    yards = YARD_LIST_ADAPTER.validate_json(rows.scalar_one(), by_alias=False, by_name=True)
    # Converted here because PostgreSQL may lack an older zone name that phones report, such as Asia/Calcutta.
    zone = ZoneInfo(caller.time_zone)
    for yard in yards:
        yard.last_mowed_date = yard.last_mowed_at.astimezone(zone).date() if yard.last_mowed_at else None
    return list(yards)


async def save_yard(
    session: AsyncSession, *, caller: Caller, yard_id: UUID, write: schemas.YardWrite
) -> None:
    columns = write.model_dump(exclude={"schedule"}) | {
        "client_name": write.client_name or None,
        "gate_code": write.gate_code or None,
        "notes": write.notes or "",
        "updated_at": clamp_to_now(write.updated_at),
    }
    inserted_id = await session.scalar(
        insert(Yard)
        .values(id=yard_id, org_id=caller.org_id, **columns)
        .on_conflict_do_nothing()
        .returning(Yard.id)
    )
    yard = await lock_yard(session, org_id=caller.org_id, yard_id=yard_id)

    if inserted_id is None:
        if is_stale(write.updated_at, yard.updated_at):
            return
        if write.archived and not yard.archived:
            await require_no_unfinished_jobs(session, yard_id=yard_id)
        for name, value in columns.items():
            setattr(yard, name, value)
        yard.revision += 1
        await increment_organization_revision(session, caller.org_id)

    if "schedule" in write.model_fields_set:
        await replace_schedule(session, yard=yard, schedule=write.schedule)
    await session.flush()


async def lock_yard(session: AsyncSession, *, org_id: UUID, yard_id: UUID) -> Yard:
    """Wait for the route saves that are adding this yard, and make later ones wait."""
    yard = await session.scalar(
        select(Yard).where(Yard.id == yard_id, Yard.org_id == org_id).with_for_update(key_share=True)
    )
    if yard is None:
        raise build_not_found_error("Yard")
    return yard


async def lock_schedulable_yards(session: AsyncSession, *, org_id: UUID, yard_ids: list[UUID]) -> None:
    """Refuse unknown and archived yards, and keep the others from being archived until the commit."""
    statement = select(Yard.archived).where(Yard.id.in_(yard_ids), Yard.org_id == org_id)
    archived_flags = (await session.scalars(statement.with_for_update(read=True))).all()
    if len(archived_flags) < len(yard_ids):
        raise build_not_found_error("Yard")
    if any(archived_flags):
        raise ApiError(409, "yard_archived", "An archived yard cannot be scheduled.")


async def require_no_unfinished_jobs(session: AsyncSession, *, yard_id: UUID) -> None:
    rows = await session.execute(
        select(Job.id, Job.date, Job.mower_id, User.display_name.label("mower_name"))
        .join(Job.mower)
        .where(Job.yard_id == yard_id, IS_UNFINISHED)
        .order_by(Job.date)
        .limit(MAX_REPORTED_JOB_COUNT)
    )
    if blocking_jobs := [schemas.BlockingJob.model_validate(row) for row in rows]:
        raise ArchiveRefusedError(blocking_jobs)


async def replace_schedule(
    session: AsyncSession, *, yard: Yard, schedule: schemas.YardSchedule | None
) -> None:
    if schedule is None:
        await session.execute(delete(YardSchedule).where(YardSchedule.yard_id == yard.id))
        return
    if not await session.scalar(select(User.id).filter_by(id=schedule.mower_id, org_id=yard.org_id)):
        raise build_validation_error({"schedule.mowerId": "The organization has no such member."})
    await session.merge(YardSchedule(yard_id=yard.id, **schedule.model_dump()))
