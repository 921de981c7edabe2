"""The ETag of the route poll, which also shows whose routes have changed since an earlier one."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from swath.auth.dependencies import Caller
from swath.database import Database
from swath.models import User
from swath.revisions import hash_versions
from swath.timestamps import get_today

SELECT_REVISIONS = (
    select(User.id, User.route_revision).where(User.org_id == bindparam("org_id")).order_by(User.id)
)


@dataclass(frozen=True, slots=True)
class RouteVersion:
    # Covers everything else that the response depends on, including the keys of `revisions` and their order.
    digest: str
    # The route revision of each member whose routes the caller sees.
    revisions: dict[UUID, int]

    @property
    def etag(self) -> str:
        """For example `"9f2c….41.7.0"` for three members."""
        revisions = ".".join(map(str, self.revisions.values()))
        return f'"{self.digest}.{revisions}"'

    def list_unchanged_mower_ids(self, known_etag: str) -> list[UUID]:
        known_digest, *known_revisions = known_etag.removeprefix("W/").strip('"').split(".")
        if known_digest != self.digest:
            return []
        return [
            mower_id
            for mower_id, known_revision in zip(self.revisions, known_revisions, strict=False)
            if known_revision == str(self.revisions[mower_id])
        ]


async def load_route_version(
    database: Database, *, caller: Caller, from_date: date, to_date: date
) -> RouteVersion:
    revisions = {caller.id: caller.route_revision}
    if caller.is_admin:
        rows = await database.execute(SELECT_REVISIONS, {"org_id": caller.org_id})
        revisions = {row.id: row.route_revision for row in rows}
    digest = hash_versions(
        caller.id,
        caller.role,
        caller.organization_revision,
        list(revisions),
        from_date,
        to_date,
        get_today(caller.time_zone),  # Gate codes expire at midnight.
    )
    return RouteVersion(digest, revisions)
