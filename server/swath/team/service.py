from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.errors import ApiError, build_not_found_error
from swath.models import Device, Invite, Organization, User
from swath.revisions import increment_organization_revision, lock_mower_routes
from swath.team.schemas import OrganizationUpdate, TeamMember, TeamMemberUpdate


def describe_user(user: User) -> TeamMember:
    return TeamMember(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=user.role,
        status=user.status,
        last_synced_at=user.last_synced_at,
        invite_expires_at=None,
    )


def describe_invite(invite: Invite) -> TeamMember:
    return TeamMember(
        id=invite.id,
        email=invite.email,
        display_name=invite.email,
        role="mower",
        status="invited",
        last_synced_at=None,
        invite_expires_at=invite.expires_at,
    )


async def list_members(session: AsyncSession, *, caller: Caller) -> list[TeamMember]:
    users = await session.scalars(
        select(User).where(User.org_id == caller.org_id).order_by(func.lower(User.display_name), User.id)
    )
    invites = await session.scalars(
        select(Invite)
        .where(Invite.org_id == caller.org_id, Invite.accepted_at.is_(None))
        .order_by(Invite.email)
    )
    return [*map(describe_user, users), *map(describe_invite, invites)]


async def update_member(
    session: AsyncSession, *, caller: Caller, user_id: UUID, body: TeamMemberUpdate
) -> User:
    if await lock_mower_routes(session, org_id=caller.org_id, mower_id=user_id) is None:
        raise build_not_found_error("User")
    # This update locks the organization's row, so two admins cannot remove each other concurrently.
    await increment_organization_revision(session, caller.org_id)
    user = await session.get_one(User, user_id)
    user.status = body.status or user.status
    user.role = body.role or user.role
    await session.flush()

    has_admin = exists().where(User.org_id == caller.org_id, User.role == "admin", User.status == "active")
    if not await session.scalar(select(has_admin)):
        raise ApiError(409, "last_admin", "The organization must keep one active admin.")
    if user.status == "deactivated":
        # The devices stay, so that each gets user_deactivated instead of a bare 401.
        await session.execute(update(Device).where(Device.user_id == user.id).values(push_token=None))
    return user


async def update_organization(
    session: AsyncSession, *, caller: Caller, body: OrganizationUpdate
) -> Organization:
    await increment_organization_revision(session, caller.org_id)
    organization = await session.get_one(Organization, caller.org_id)
    organization.name = body.name or organization.name
    organization.time_zone = body.time_zone or organization.time_zone
    return organization
