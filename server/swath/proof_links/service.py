from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from swath.auth.dependencies import Caller
from swath.auth.tokens import generate_token, hash_token
from swath.errors import ApiError, build_not_found_error
from swath.models import Job, Photo, ProofLink, get_current_time
from swath.proof_links.schemas import CreatedProofLink

LINK_LIFETIME = timedelta(days=30)
MAX_ACTIVE_LINK_COUNT = 20


async def list_active_links(session: AsyncSession, *, job: Job) -> Sequence[ProofLink]:
    statement = (
        select(ProofLink)
        .where(ProofLink.job_id == job.id, ProofLink.expires_at > get_current_time())
        .order_by(ProofLink.created_at.desc())
    )
    return (await session.scalars(statement)).all()


async def create_link(session: AsyncSession, *, admin: Caller, job: Job, public_url: str) -> CreatedProofLink:
    if job.status != "completed":
        raise ApiError(409, "job_not_completed", "Only a completed job can have a proof link.")
    if len(await list_active_links(session, job=job)) >= MAX_ACTIVE_LINK_COUNT:
        raise ApiError(409, "proof_link_limit", f"A job has at most {MAX_ACTIVE_LINK_COUNT} active links.")

    token = generate_token()
    link = ProofLink(
        org_id=admin.org_id,
        job_id=job.id,
        token_hash=hash_token(token),
        created_by=admin.id,
        expires_at=get_current_time() + LINK_LIFETIME,
    )
    session.add(link)
    await session.flush()
    return CreatedProofLink(
        id=link.id, created_at=link.created_at, expires_at=link.expires_at, url=f"{public_url}/proof/{token}"
    )


async def revoke_link(session: AsyncSession, *, org_id: UUID, link_id: UUID) -> None:
    statement = delete(ProofLink).where(ProofLink.id == link_id, ProofLink.org_id == org_id)
    if await session.scalar(statement.returning(ProofLink.id)) is None:
        raise build_not_found_error("Proof link")


async def find_active_link(session: AsyncSession, *, token: str) -> ProofLink | None:
    """Return the link of `token` with its job, or None if it is unknown, revoked or expired."""
    statement = (
        select(ProofLink)
        .where(ProofLink.token_hash == hash_token(token), ProofLink.expires_at > get_current_time())
        .options(joinedload(ProofLink.job))
    )
    return await session.scalar(statement)


async def list_shared_photos(session: AsyncSession, *, link: ProofLink) -> Sequence[Photo]:
    """Return the photos that `link` opens. Issue photos are internal."""
    statement = (
        select(Photo)
        .where(Photo.job_id == link.job_id, Photo.kind.in_(["before", "after"]))
        .order_by(Photo.taken_at)
    )
    return (await session.scalars(statement)).all()
