"""Accounts and their signed-in devices."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth import schemas
from swath.auth.dependencies import Caller, require_active_status
from swath.auth.login_limits import LoginAttempt
from swath.auth.passwords import hash_password, verify_password
from swath.auth.tokens import create_access_token, generate_token, hash_token
from swath.errors import ApiError
from swath.models import Device, Organization, User, get_current_time
from swath.revisions import increment_organization_revision, lock_mower_routes
from swath.settings import Settings

REFRESH_TOKEN_LIFETIME = timedelta(days=60)


async def insert_user(session: AsyncSession, user: User) -> None:
    session.add(user)
    try:
        await session.flush()
    except IntegrityError:
        message = "An account with this e-mail address exists."
        raise ApiError(409, "email_in_use", message, fields={"email": message}) from None


async def load_account(session: AsyncSession, *, user_id: UUID) -> schemas.Account:
    user = await session.get_one(User, user_id)
    organization = await session.get_one(Organization, user.org_id)
    return schemas.Account.model_validate({"user": user, "organization": organization})


async def sign_in_device(session: AsyncSession, *, settings: Settings, user: User) -> schemas.AuthSession:
    now = get_current_time()
    await session.execute(delete(Device).where(Device.user_id == user.id, Device.expires_at <= now))
    refresh_token = generate_token()
    device = Device(
        user_id=user.id, refresh_token_hash=hash_token(refresh_token), expires_at=now + REFRESH_TOKEN_LIFETIME
    )
    session.add(device)
    await session.flush()
    account = await load_account(session, user_id=user.id)
    return schemas.AuthSession(
        user=account.user,
        organization=account.organization,
        access_token=create_access_token(user_id=user.id, device_id=device.id, secret=settings.jwt_secret),
        refresh_token=refresh_token,
    )


async def create_organization(
    session: AsyncSession, *, settings: Settings, body: schemas.SignUpRequest
) -> User:
    """Create an organization and return its first admin."""
    admin = User(
        organization=Organization(name=body.organization_name, time_zone=body.time_zone),
        email=body.email,
        password_hash=await hash_password(body.password, rounds=settings.bcrypt_rounds),
        display_name=body.display_name,
        role="admin",
        language=body.language,
    )
    await insert_user(session, admin)
    return admin


async def lock_unchanged_password(session: AsyncSession, user: User) -> bool:
    """Return whether the stored hash is still `user`'s, so that no login outlives a concurrent reset."""
    statement = select(User.id).where(User.id == user.id, User.password_hash == user.password_hash)
    return await session.scalar(statement.with_for_update(read=True)) is not None


async def find_user_by_credentials(
    session: AsyncSession, *, settings: Settings, body: schemas.LoginRequest
) -> User | None:
    user = await session.scalar(select(User).where(User.email == body.email))
    # Ending the transaction returns its connection to the pool while bcrypt runs.
    await session.commit()
    if user is None:
        # Takes as long as a comparison, so the response time does not reveal which addresses exist.
        await hash_password(body.password, rounds=settings.bcrypt_rounds)
        return None
    return user if await verify_password(body.password, user.password_hash) else None


async def authenticate_user(
    session: AsyncSession, *, settings: Settings, body: schemas.LoginRequest, attempt: LoginAttempt
) -> User:
    user = await find_user_by_credentials(session, settings=settings, body=body)
    if user is None:
        await attempt.record_failure()
    else:
        await attempt.record_success()
    if user is None or not await lock_unchanged_password(session, user):
        raise ApiError(401, "invalid_credentials", "The e-mail address or the password is incorrect.")
    require_active_status(user.status)
    return user


async def refresh_access_token(session: AsyncSession, *, settings: Settings, refresh_token: str) -> str:
    now = get_current_time()
    device = await session.scalar(
        update(Device)
        .where(Device.refresh_token_hash == hash_token(refresh_token), Device.expires_at > now)
        .values(expires_at=now + REFRESH_TOKEN_LIFETIME)
        .returning(Device)
    )
    if device is None:
        raise ApiError(401, "session_expired", "refreshToken is unknown or expired.")
    user = await session.get_one(User, device.user_id)
    require_active_status(user.status)
    return create_access_token(user_id=user.id, device_id=device.id, secret=settings.jwt_secret)


async def sign_out_device(session: AsyncSession, *, refresh_token: str) -> None:
    await session.execute(delete(Device).where(Device.refresh_token_hash == hash_token(refresh_token)))


async def set_push_token(session: AsyncSession, *, caller: Caller, push_token: str) -> None:
    # A phone that signed out while offline still has its token on the previous user's device row.
    await session.execute(update(Device).where(Device.push_token == push_token).values(push_token=None))
    await session.execute(update(Device).where(Device.id == caller.device_id).values(push_token=push_token))


async def update_user(session: AsyncSession, *, caller: Caller, body: schemas.UserUpdate) -> None:
    if body.display_name is not None:
        await lock_mower_routes(session, org_id=caller.org_id, mower_id=caller.id)
        await increment_organization_revision(session, caller.org_id)
    user = await session.get_one(User, caller.id)
    user.display_name = body.display_name or user.display_name
    user.language = body.language or user.language
