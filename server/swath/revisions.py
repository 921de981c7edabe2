"""The counters behind the ETags, which let a poll answer 304 without reading what it covers.

A write increments `User.route_revision` if it changes one mower's routes, and `Organization.revision`
if it can change anyone's. To avoid deadlocks, a transaction locks the user, then yards, then the
organization.
"""

import hashlib
from uuid import UUID

from fastapi import Request
from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from swath.models import Organization, User, UserStatus

INCREMENT_ROUTE_REVISION = (
    update(User)
    .where(User.id == bindparam("mower_id"), User.org_id == bindparam("mower_org_id"))
    .values(route_revision=User.route_revision + 1)
    .returning(User.status)
)


async def lock_mower_routes(session: AsyncSession, *, org_id: UUID, mower_id: UUID) -> UserStatus | None:
    """Increment the mower's revision and return their status, or None if `org_id` has no such user.

    Every write to a route, job, photo, note or issue starts here. The row lock lasts until the commit, so
    one mower's writes run one at a time across all API processes.
    """
    connection = await session.connection()
    return await connection.scalar(INCREMENT_ROUTE_REVISION, {"mower_id": mower_id, "mower_org_id": org_id})


async def increment_organization_revision(session: AsyncSession, org_id: UUID) -> None:
    await session.execute(
        update(Organization).where(Organization.id == org_id).values(revision=Organization.revision + 1)
    )


def hash_versions(*versions: object) -> str:
    return hashlib.blake2b(repr(versions).encode(), digest_size=16).hexdigest()


def build_etag(*versions: object) -> str:
    """Return the ETag of a response that changes only when one of `versions` does."""
    return f'"{hash_versions(*versions)}"'


def is_not_modified(request: Request, etag: str) -> bool:
    # A substring test also matches the weak form (W/"...") that a compressing proxy produces.
    return etag in request.headers.get("If-None-Match", "")
