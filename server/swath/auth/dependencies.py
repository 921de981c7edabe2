"""Identifies the caller of a request."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from swath.auth.tokens import decode_device_id
from swath.database import Database
from swath.errors import ApiError
from swath.models import Device, Organization, Role, User, UserStatus


@dataclass(frozen=True, slots=True)
class Caller:
    id: UUID
    org_id: UUID
    device_id: UUID
    role: Role
    status: UserStatus
    display_name: str
    last_synced_at: datetime | None
    route_revision: int
    time_zone: str
    organization_revision: int

    @property
    def is_admin(self) -> bool:
        return self.role == "admin"


# Built once, since it runs on every request.
SELECT_CALLER = (
    select(
        User.id,
        User.org_id,
        Device.id.label("device_id"),
        User.role,
        User.status,
        User.display_name,
        User.last_synced_at,
        User.route_revision,
        Organization.time_zone,
        Organization.revision.label("organization_revision"),
    )
    .join_from(Device, User)
    .join_from(User, Organization)
    .where(Device.id == bindparam("device_id"))
)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def build_unauthenticated_error() -> ApiError:
    message = "The access token is missing, invalid or expired."
    return ApiError(401, "not_authenticated", message, headers={"WWW-Authenticate": "Bearer"})


def require_active_status(status: UserStatus) -> None:
    if status != "active":
        raise ApiError(403, "user_deactivated", "The user is deactivated.")


async def get_current_user(request: Request, credentials: BearerCredentials) -> Caller:
    """Read the device, role and status on every request, so a sign-out or demotion applies at once."""
    secret = request.app.state.settings.jwt_secret
    device_id = decode_device_id(credentials.credentials, secret=secret) if credentials else None
    if device_id is None:
        raise build_unauthenticated_error()

    database: Database = request.app.state.database
    row = (await database.execute(SELECT_CALLER, {"device_id": device_id})).first()
    if row is None:
        raise build_unauthenticated_error()

    caller = Caller(**row._asdict())
    require_active_status(caller.status)
    return caller


CurrentUser = Annotated[Caller, Depends(get_current_user)]


def require_admin(caller: Caller) -> None:
    if not caller.is_admin:
        raise ApiError(403, "admin_required", "Only an admin may do this.")


async def get_admin_user(caller: CurrentUser) -> Caller:
    require_admin(caller)
    return caller


AdminUser = Annotated[Caller, Depends(get_admin_user)]
