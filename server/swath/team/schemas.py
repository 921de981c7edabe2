from datetime import datetime
from typing import Literal
from uuid import UUID

from swath.auth.schemas import TimeZone
from swath.models import Role, UserStatus
from swath.schemas import ItemList, Name, Schema


class TeamMember(Schema):
    """A user, or an open invite, whose `id` is the invite's and whose `displayName` is its e-mail address."""

    id: UUID
    email: str
    display_name: str
    role: Role
    status: Literal["invited", "active", "deactivated"]
    last_synced_at: datetime | None
    invite_expires_at: datetime | None


class TeamMemberList(ItemList[TeamMember]):
    pass


class TeamMemberUpdate(Schema):
    status: UserStatus | None = None
    role: Role | None = None


class OrganizationUpdate(Schema):
    name: Name | None = None
    time_zone: TimeZone | None = None
