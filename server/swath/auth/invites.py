"""Invites, from their creation by an admin to their acceptance."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth import schemas
from swath.auth.dependencies import Caller
from swath.auth.passwords import hash_password
from swath.auth.service import insert_user
from swath.auth.tokens import derive_link_token, generate_token, hash_token
from swath.errors import ApiError, build_not_found_error
from swath.mail.service import build_link_url, enqueue_link_mail
from swath.models import Invite, Organization, User, get_current_time
from swath.settings import Settings

INVITE_LIFETIME = timedelta(days=7)


async def issue_link(
    session: AsyncSession, *, settings: Settings, caller: Caller, invite: Invite
) -> schemas.Invite:
    """Save `invite` with a new token and expiry, and mail its link. An earlier link stops working."""
    organization = await session.get_one(Organization, caller.org_id)
    link_seed = generate_token()
    token = derive_link_token(link_seed, secret=settings.jwt_secret)
    invite.token_hash = hash_token(token)
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    session.add(invite)
    await session.flush()
    enqueue_link_mail(
        session,
        kind="invite",
        recipient=invite.email,
        language=invite.language,
        link_seed=link_seed,
        values={"organization_name": organization.name},
    )
    invite_url = build_link_url(settings, kind="invite", token=token)
    return schemas.Invite(
        id=invite.id,
        email=invite.email,
        language=invite.language,
        expires_at=invite.expires_at,
        invite_url=invite_url,
    )


async def create_invite(
    session: AsyncSession, *, settings: Settings, caller: Caller, body: schemas.InviteRequest
) -> schemas.Invite:
    if await session.scalar(select(exists().where(User.org_id == caller.org_id, User.email == body.email))):
        message = "The e-mail address belongs to a member of the organization."
        raise ApiError(409, "already_member", message, fields={"email": message})

    await session.execute(
        delete(Invite).where(
            Invite.org_id == caller.org_id,
            Invite.email == body.email,
            Invite.expires_at <= get_current_time(),
        )
    )
    invite = Invite(org_id=caller.org_id, email=body.email, language=body.language)
    try:
        return await issue_link(session, settings=settings, caller=caller, invite=invite)
    except IntegrityError:
        message = "The e-mail address has an open invite."
        raise ApiError(409, "already_invited", message, fields={"email": message}) from None


async def lock_open_invite(session: AsyncSession, *, caller: Caller, invite_id: UUID) -> Invite:
    invite = await session.scalar(
        select(Invite)
        .where(Invite.id == invite_id, Invite.org_id == caller.org_id, Invite.accepted_at.is_(None))
        .with_for_update()
    )
    if invite is None:
        raise build_not_found_error("Invite")
    return invite


async def load_usable_invite(session: AsyncSession, *, token: str) -> Invite:
    """Return the invite of `token`, locked so that concurrent acceptances run one after the other."""
    invite = await session.scalar(
        select(Invite).where(Invite.token_hash == hash_token(token)).with_for_update()
    )
    if invite is None:
        raise ApiError(404, "invite_invalid", "The token is unknown, revoked or replaced.")
    if invite.accepted_at is not None:
        raise ApiError(410, "invite_used", "The invite is already accepted.")
    if invite.expires_at <= get_current_time():
        raise ApiError(410, "invite_expired", "The invite is expired.")
    return invite


async def describe_invite(session: AsyncSession, *, invite: Invite) -> schemas.InviteDetails:
    organization = await session.get_one(Organization, invite.org_id)
    return schemas.InviteDetails(email=invite.email, organization_name=organization.name)


async def accept_invite(
    session: AsyncSession, *, settings: Settings, body: schemas.AcceptInviteRequest
) -> User:
    invite = await load_usable_invite(session, token=body.token)
    mower = User(
        org_id=invite.org_id,
        email=invite.email,
        password_hash=await hash_password(body.password, rounds=settings.bcrypt_rounds),
        display_name=body.display_name,
        role="mower",
        language=invite.language,
    )
    await insert_user(session, mower)
    invite.accepted_at = get_current_time()
    return mower
