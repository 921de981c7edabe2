from uuid import UUID

from fastapi import APIRouter, Request, Response

from swath.auth.dependencies import AdminUser
from swath.database import DatabaseSession
from swath.revisions import build_etag, is_not_modified
from swath.yards import service
from swath.yards.schemas import ArchiveRefusal, Yard, YardList, YardWrite

router = APIRouter(tags=["yards"])


@router.get("/yards", response_model=YardList, responses={304: {"description": "Not modified"}})
async def list_yards(
    request: Request, response: Response, caller: AdminUser, session: DatabaseSession
) -> YardList | Response:
    """List every yard by name, archived ones included."""
    revision = await service.get_yard_list_revision(session, org_id=caller.org_id)
    etag = build_etag(caller.org_id, caller.time_zone, caller.organization_revision, revision)
    if is_not_modified(request, etag):
        return Response(status_code=304, headers={"ETag": etag})
    response.headers["ETag"] = etag
    return YardList(items=await service.load_yards(session, caller=caller))


@router.put("/yards/{yard_id}", responses={409: {"model": ArchiveRefusal}})
async def save_yard(yard_id: UUID, write: YardWrite, caller: AdminUser, session: DatabaseSession) -> Yard:
    """Create or replace a yard. A stale write returns the stored yard."""
    await service.save_yard(session, caller=caller, yard_id=yard_id, write=write)
    [yard] = await service.load_yards(session, caller=caller, yard_id=yard_id)
    return yard
