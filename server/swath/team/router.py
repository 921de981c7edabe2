from uuid import UUID

from fastapi import APIRouter

from swath.auth.dependencies import AdminUser
from swath.auth.schemas import Organization
from swath.database import DatabaseSession
from swath.team import service
from swath.team.schemas import OrganizationUpdate, TeamMember, TeamMemberList, TeamMemberUpdate

router = APIRouter(tags=["team"])


@router.get("/team")
async def list_team_members(caller: AdminUser, session: DatabaseSession) -> TeamMemberList:
    return TeamMemberList(items=await service.list_members(session, caller=caller))


@router.patch("/team/{user_id}")
async def update_team_member(
    user_id: UUID, body: TeamMemberUpdate, caller: AdminUser, session: DatabaseSession
) -> TeamMember:
    return service.describe_user(
        await service.update_member(session, caller=caller, user_id=user_id, body=body)
    )


@router.patch("/organization")
async def update_organization(
    body: OrganizationUpdate, caller: AdminUser, session: DatabaseSession
) -> Organization:
    return Organization.model_validate(await service.update_organization(session, caller=caller, body=body))
