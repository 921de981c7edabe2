"""Reads routes, and versions them for the poll."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, bindparam, func, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.jobs.access import IS_IN_PROGRESS
from swath.jobs.queries import load_route_jobs
from swath.models import Job, Route, User, get_current_time
from swath.routes import schemas

LAST_SYNC_RESOLUTION = timedelta(minutes=1)

SELECT_ROUTES = select(
    Route.id, Route.mower_id, User.display_name.label("mower_name"), Route.date, Route.updated_at
).join_from(Route, User, User.id == Route.mower_id)
SELECT_ROUTE_BY_ID = SELECT_ROUTES.where(Route.id == bindparam("route_id"))
SELECT_ROUTES_IN_RANGE = SELECT_ROUTES.where(Route.date.between(bindparam("from_date"), bindparam("to_date")))
# The caller's running job blocks their next Start, so its route is returned however old it is.
SELECT_EARLIER_RUNNING_ROUTE = SELECT_ROUTES.join(Job, Job.route_id == Route.id).where(
    Job.mower_id == bindparam("user_id"), IS_IN_PROGRESS, Job.date < bindparam("from_date")
)
SELECT_ADMIN_ROUTES = union_all(
    SELECT_ROUTES_IN_RANGE.where(Route.org_id == bindparam("org_id")), SELECT_EARLIER_RUNNING_ROUTE
).order_by("date", "mower_name", "id")
SELECT_MOWER_ROUTES = union_all(
    SELECT_ROUTES_IN_RANGE.where(Route.mower_id == bindparam("user_id")), SELECT_EARLIER_RUNNING_ROUTE
).order_by("date")


async def get_route_revision(session: AsyncSession, *, caller: Caller) -> int:
    """Return a number that grows with each write to a route or job that `caller` can see."""
    if not caller.is_admin:
        return caller.route_revision
    return (
        await session.scalar(select(func.sum(User.route_revision)).where(User.org_id == caller.org_id)) or 0
    )


async def record_sync(session: AsyncSession, *, caller: Caller) -> None:
    now = get_current_time()
    if caller.last_synced_at is None or now - caller.last_synced_at >= LAST_SYNC_RESOLUTION:
        await session.execute(update(User).where(User.id == caller.id).values(last_synced_at=now))


async def fetch_routes(
    session: AsyncSession, statement: Executable, *, caller: Caller, parameters: dict[str, Any]
) -> list[schemas.Route]:
    connection = await session.connection()
    rows = await connection.execute(statement, parameters)
    routes = {row.id: schemas.Route(**row._asdict(), jobs=[]) for row in rows}
    if routes:
        for job in await load_route_jobs(session, caller=caller, route_ids=list(routes)):
            routes[job.route_id].jobs.append(job)
    return list(routes.values())


async def load_routes(
    session: AsyncSession, *, caller: Caller, from_date: date, to_date: date
) -> list[schemas.Route]:
    statement = SELECT_ADMIN_ROUTES if caller.is_admin else SELECT_MOWER_ROUTES
    parameters = {"org_id": caller.org_id, "user_id": caller.id, "from_date": from_date, "to_date": to_date}
    return await fetch_routes(session, statement, caller=caller, parameters=parameters)


async def load_route(session: AsyncSession, *, caller: Caller, route_id: UUID) -> schemas.Route:
    """Return a route that `caller` is known to see."""
    [route] = await fetch_routes(
        session, SELECT_ROUTE_BY_ID, caller=caller, parameters={"route_id": route_id}
    )
    return route
