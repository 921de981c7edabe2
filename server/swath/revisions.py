"""Counters that version what a route poll can show."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from swath.models import Organization


async def increment_organization_revision(session: AsyncSession, org_id: UUID) -> None:
    await session.execute(
        update(Organization).where(Organization.id == org_id).values(revision=Organization.revision + 1)
    )
