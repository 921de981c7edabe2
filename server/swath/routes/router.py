from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from swath.auth.dependencies import AdminUser, CurrentUser
from swath.database import DatabaseSession
from swath.errors import build_validation_error
from swath.revisions import build_etag, is_not_modified
from swath.routes import queries, service
from swath.routes.schemas import Route, RouteList, RouteWrite
from swath.schemas import CalendarDate
from swath.timestamps import get_today

MAX_RANGE_DAYS = 42

router = APIRouter(tags=["routes"])


@router.get("/routes", response_model=RouteList, responses={304: {"description": "Not modified"}})
async def list_routes(
    request: Request,
    response: Response,
    from_date: Annotated[CalendarDate, Query(alias="from")],
    to_date: Annotated[CalendarDate, Query(alias="to")],
    caller: CurrentUser,
    session: DatabaseSession,
) -> RouteList | Response:
    """List the routes of up to 42 days, and any earlier one that holds the caller's job in progress."""
    if not 0 <= (to_date - from_date).days < MAX_RANGE_DAYS:
        raise build_validation_error({"to": f"The range must cover 1 to {MAX_RANGE_DAYS} days."})
    await queries.record_sync(session, caller=caller)

    # The revisions are read before the routes, so a concurrent write can only make the ETag too old.
    etag = build_etag(
        caller.id,
        caller.role,
        caller.organization_revision,
        await queries.get_route_revision(session, caller=caller),
        from_date,
        to_date,
        get_today(caller.time_zone),  # Gate codes expire at midnight.
    )
    if is_not_modified(request, etag):
        return Response(status_code=304, headers={"ETag": etag})
    response.headers["ETag"] = etag
    routes = await queries.load_routes(session, caller=caller, from_date=from_date, to_date=to_date)
    return RouteList(items=routes)


@router.put("/routes/{route_id}")
async def save_route(route_id: UUID, write: RouteWrite, caller: AdminUser, session: DatabaseSession) -> Route:
    """Add, reorder and remove jobs. Jobs that the write does not mention stay, after the listed ones."""
    await service.save_route(session, caller=caller, route_id=route_id, write=write)
    return await queries.load_route(session, caller=caller, route_id=route_id)
