from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from swath.auth.dependencies import AdminUser, CurrentUser
from swath.database import Database, DatabaseSession
from swath.errors import build_validation_error
from swath.revisions import is_not_modified
from swath.routes import queries, service
from swath.routes.schemas import Route, RouteList, RouteWrite
from swath.routes.versions import load_route_version
from swath.schemas import CalendarDate

MAX_RANGE_DAYS = 42

router = APIRouter(tags=["routes"])


@router.get("/routes", response_model=RouteList, responses={304: {"description": "Not modified"}})
async def list_routes(
    request: Request,
    response: Response,
    from_date: Annotated[CalendarDate, Query(alias="from")],
    to_date: Annotated[CalendarDate, Query(alias="to")],
    caller: CurrentUser,
    is_changed_only: Annotated[bool, Query(alias="changedOnly")] = False,
) -> RouteList | Response:
    """List the routes of up to 42 days, and any earlier one that holds the caller's job in progress.

    `changedOnly` leaves out each member whose routes have not changed since the ETag in If-None-Match.
    """
    if not 0 <= (to_date - from_date).days < MAX_RANGE_DAYS:
        raise build_validation_error({"to": f"The range must cover 1 to {MAX_RANGE_DAYS} days."})
    # Not a dependency: resolving one adds about 5% to an unchanged poll.
    database: Database = request.app.state.database
    await queries.record_sync(database, caller=caller)

    # The version is read before the routes, so a concurrent write can only make the ETag too old.
    version = await load_route_version(database, caller=caller, from_date=from_date, to_date=to_date)
    if is_not_modified(request, version.etag):
        return Response(status_code=304, headers={"ETag": version.etag})
    response.headers["ETag"] = version.etag

    known_etag = request.headers.get("If-None-Match", "")
    unchanged_mower_ids = version.list_unchanged_mower_ids(known_etag) if is_changed_only else []
    mower_ids = [mower_id for mower_id in version.revisions if mower_id not in unchanged_mower_ids]
    routes = await queries.load_routes(
        database, caller=caller, mower_ids=mower_ids, from_date=from_date, to_date=to_date
    )
    return RouteList(items=routes, unchanged_mower_ids=unchanged_mower_ids)


@router.put("/routes/{route_id}")
async def save_route(route_id: UUID, write: RouteWrite, caller: AdminUser, session: DatabaseSession) -> Route:
    """Add, reorder and remove jobs. Jobs that the write does not mention stay, after the listed ones."""
    await service.save_route(session, caller=caller, route_id=route_id, write=write)
    return await queries.load_route(session, caller=caller, route_id=route_id)
