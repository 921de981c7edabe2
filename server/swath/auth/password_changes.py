"""Replacing a password, with the current one or through a mailed link."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth import schemas
from swath.auth.dependencies import Caller, require_active_status
from swath.auth.passwords import hash_password, verify_password
from swath.auth.tokens import derive_link_token, generate_token, hash_token
from swath.errors import ApiError
from swath.mail.service import enqueue_link_mail
from swath.models import Device, PasswordReset, User, get_current_time
from swath.settings import Settings

PASSWORD_RESET_LIFETIME = timedelta(hours=1)
# Caps the mail that a stranger can cause. The user is not locked out: each earlier link still works.
MAX_OPEN_RESET_COUNT = 5


async def replace_password(
    session: AsyncSession,
    *,
    settings: Settings,
    user: User,
    password: str,
    kept_device_id: UUID | None = None,
) -> None:
    """Set the password, void the user's reset links, and sign out every device but `kept_device_id`."""
    user.password_hash = await hash_password(password, rounds=settings.bcrypt_rounds)
    await session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    await session.execute(delete(Device).where(Device.user_id == user.id, Device.id != kept_device_id))


async def change_password(
    session: AsyncSession, *, settings: Settings, caller: Caller, body: schemas.ChangePasswordRequest
) -> None:
    user = await session.get_one(User, caller.id)
    if not await verify_password(body.current_password, user.password_hash):
        message = "currentPassword is incorrect."
        raise ApiError(422, "wrong_password", message, fields={"currentPassword": message})
    await replace_password(
        session, settings=settings, user=user, password=body.new_password, kept_device_id=caller.device_id
    )


async def request_password_reset(session: AsyncSession, *, settings: Settings, email: str) -> None:
    """Mail a reset link if `email` belongs to an active user. The caller cannot tell whether it does."""
    user = await session.scalar(select(User).where(User.email == email, User.status == "active"))
    if user is None:
        return

    now = get_current_time()
    is_own_reset = PasswordReset.user_id == user.id
    await session.execute(delete(PasswordReset).where(is_own_reset, PasswordReset.expires_at <= now))
    open_reset_count = (await session.execute(select(func.count()).where(is_own_reset))).scalar_one()
    if open_reset_count >= MAX_OPEN_RESET_COUNT:
        return

    link_seed = generate_token()
    token_hash = hash_token(derive_link_token(link_seed, secret=settings.jwt_secret))
    session.add(
        PasswordReset(user_id=user.id, token_hash=token_hash, expires_at=now + PASSWORD_RESET_LIFETIME)
    )
    enqueue_link_mail(
        session, kind="reset", recipient=user.email, language=user.language, link_seed=link_seed, values={}
    )


async def load_reset_user(session: AsyncSession, *, token: str) -> User:
    """Return the user of a reset token, and lock the token so that only one request can use it."""
    user = await session.scalar(
        select(User)
        .join(PasswordReset)
        .where(PasswordReset.token_hash == hash_token(token), PasswordReset.expires_at > get_current_time())
        .with_for_update(of=PasswordReset)
    )
    if user is None:
        raise ApiError(410, "reset_link_invalid", "The token is unknown, used or expired.")
    require_active_status(user.status)
    return user
