"""Route writes, which own the membership and sequence of jobs and never their status."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.errors import ApiError, build_not_found_error, build_validation_error
from swath.jobs.events import add_event
from swath.models import Job, Route
from swath.push.service import notify_route_changed
from swath.revisions import lock_mower_routes
from swath.routes.ids import get_job_id, get_route_id
from swath.routes.schemas import MAX_STOP_COUNT, RouteWrite
from swath.timestamps import clamp_to_now, is_stale
from swath.yards.service import lock_schedulable_yards

JobsByYardId = dict[UUID, Job]


async def save_route(session: AsyncSession, *, caller: Caller, route_id: UUID, write: RouteWrite) -> None:
    if route_id != get_route_id(write.mower_id, write.date):
        raise build_validation_error({"id": "Must be the UUIDv5 of date in the namespace mowerId."})
    mower_status = await lock_mower_routes(session, org_id=caller.org_id, mower_id=write.mower_id)
    if mower_status is None:
        raise build_not_found_error("Mower")

    route = await session.get(Route, route_id)
    stored_jobs = await session.scalars(select(Job).where(Job.route_id == route_id).order_by(Job.sequence))
    jobs = {job.yard_id: job for job in stored_jobs}
    old_stops = get_stops(jobs)
    is_write_stale = route is not None and is_stale(write.updated_at, route.updated_at)
    new_stops = merge_stale_stops(jobs, write) if is_write_stale else merge_stops(jobs, write)

    if added_yard_ids := [yard_id for yard_id in new_stops if yard_id not in old_stops]:
        if mower_status != "active":
            raise ApiError(409, "mower_deactivated", "A deactivated user cannot be given jobs.")
        if len(new_stops) > MAX_STOP_COUNT:
            raise ApiError(422, "too_many_stops", f"A route holds at most {MAX_STOP_COUNT} jobs.")
        await lock_schedulable_yards(session, org_id=caller.org_id, yard_ids=added_yard_ids)

    if route is None:
        route = Route(
            id=route_id, org_id=caller.org_id, mower_id=write.mower_id, date=write.date, created_by=caller.id
        )
        session.add(route)
    if not is_write_stale:
        route.updated_at = clamp_to_now(write.updated_at)
    apply_stops(session, caller=caller, route=route, jobs=jobs, stops=new_stops, write=write)
    await session.flush()

    has_recipient = mower_status == "active" and write.mower_id != caller.id
    if new_stops != old_stops and has_recipient and write.should_notify is not False:
        await notify_route_changed(session, mower_id=write.mower_id, route_date=write.date)


def get_stops(jobs: JobsByYardId) -> list[UUID]:
    """Return the yard ids of the jobs that are on the route, in sequence."""
    return [yard_id for yard_id, job in jobs.items() if job.removed_at is None]


def merge_stops(jobs: JobsByYardId, write: RouteWrite) -> list[UUID]:
    """Return the listed yards, then those that the write does not mention or may not remove."""
    remaining_stops = [
        yard_id
        for yard_id in get_stops(jobs)
        if yard_id not in write.yard_ids
        and not (yard_id in write.removed_yard_ids and jobs[yard_id].status == "scheduled")
    ]
    return write.yard_ids + remaining_stops


def merge_stale_stops(jobs: JobsByYardId, write: RouteWrite) -> list[UUID]:
    """Append the write's new yards, except those that a later write has removed."""

    def is_new(yard_id: UUID) -> bool:
        job = jobs.get(yard_id)
        return job is None or (job.removed_at is not None and job.removed_at < write.updated_at)

    return get_stops(jobs) + [yard_id for yard_id in write.yard_ids if is_new(yard_id)]


def apply_stops(
    session: AsyncSession,
    *,
    caller: Caller,
    route: Route,
    jobs: JobsByYardId,
    stops: list[UUID],
    write: RouteWrite,
) -> None:
    written_at = clamp_to_now(write.updated_at)
    old_stops = get_stops(jobs)

    for yard_id in old_stops:
        if yard_id not in stops:
            jobs[yard_id].removed_at = written_at
            add_event(session, "removed", job=jobs[yard_id], actor_id=caller.id, occurred_at=written_at)

    for sequence, yard_id in enumerate(stops, start=1):
        job = jobs.get(yard_id) or Job(
            id=get_job_id(route.id, yard_id),
            org_id=route.org_id,
            route_id=route.id,
            yard_id=yard_id,
            mower_id=route.mower_id,
            date=route.date,
            created_at=written_at,
        )
        job.sequence = sequence
        if yard_id not in old_stops:
            job.removed_at = None
            session.add(job)
            add_event(session, "scheduled", job=job, actor_id=caller.id, occurred_at=written_at)
