"""Reads routes with their jobs in one statement, whatever their number."""

from datetime import date, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, any_, bindparam, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.database import Database
from swath.jobs.access import IS_IN_PROGRESS
from swath.jobs.queries import SELECT_JOBS, hide_expired_gate_codes
from swath.json_queries import select_json_list, select_json_text
from swath.models import Job, Route, User, get_current_time
from swath.routes import schemas

LAST_SYNC_RESOLUTION = timedelta(minutes=1)
ROUTE_LIST_ADAPTER = TypeAdapter(list[schemas.Route])

SELECT_ROUTE_JOBS = SELECT_JOBS.where(Job.route_id == Route.id, Job.removed_at.is_(None)).order_by(
    Job.sequence
)
SELECT_ROUTES = select(
    Route.id,
    Route.mower_id,
    User.display_name.label("mower_name"),
    Route.date,
    Route.updated_at,
    select_json_list(SELECT_ROUTE_JOBS, parent=Route).label("jobs"),
).join_from(Route, User, User.id == Route.mower_id)


def select_polled_routes(is_listed_mower: ColumnElement[bool]) -> Select[str]:
    route_ids = union_all(
        select(Route.id).where(
            is_listed_mower, Route.date.between(bindparam("from_date"), bindparam("to_date"))
        ),
        # The caller's running job blocks their next Start, so its route is returned however old it is.
        select(Job.route_id).where(
            Job.mower_id == bindparam("user_id"), IS_IN_PROGRESS, Job.date < bindparam("from_date")
        ),
    )
    return select_json_text(
        SELECT_ROUTES.where(Route.id.in_(route_ids)).order_by(Route.date, User.display_name, Route.id)
    )


SELECT_ROUTE_BY_ID = select_json_text(SELECT_ROUTES.where(Route.id == bindparam("route_id")))
SELECT_TEAM_ROUTES = select_polled_routes(Route.mower_id == any_(bindparam("mower_ids")))
SELECT_OWN_ROUTES = select_polled_routes(Route.mower_id == bindparam("user_id"))


async def record_sync(database: Database, *, caller: Caller) -> None:
    now = get_current_time()
    if caller.last_synced_at is None or now - caller.last_synced_at >= LAST_SYNC_RESOLUTION:
        await database.execute(update(User).where(User.id == caller.id).values(last_synced_at=now))


def parse_routes(json_text: str, *, caller: Caller) -> list[schemas.Route]:
    routes = ROUTE_LIST_ADAPTER.validate_json(json_text, by_alias=False, by_name=True)
    for route in routes:
        hide_expired_gate_codes(route.jobs, caller=caller)
    return routes


async def load_routes(
    database: Database, *, caller: Caller, mower_ids: list[UUID], from_date: date, to_date: date
) -> list[schemas.Route]:
    """Return the routes of `mower_ids`, whom `caller` is known to see."""
    statement = SELECT_OWN_ROUTES if mower_ids == [caller.id] else SELECT_TEAM_ROUTES
    parameters = {"user_id": caller.id, "mower_ids": mower_ids, "from_date": from_date, "to_date": to_date}
    rows = await database.execute(statement, parameters)
    return parse_routes(rows.scalar_one(), caller=caller)


async def load_route(session: AsyncSession, *, caller: Caller, route_id: UUID) -> schemas.Route:
    """Return a route that `caller` is known to see."""
    rows = await session.execute(SELECT_ROUTE_BY_ID, {"route_id": route_id})
    [route] = parse_routes(rows.scalar_one(), caller=caller)
    return route
