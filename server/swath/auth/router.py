from uuid import UUID

from fastapi import APIRouter

from swath import rate_limits
from swath.auth import invites, password_changes, schemas, service
from swath.auth.dependencies import AdminUser, CurrentUser
from swath.auth.login_limits import LoginAttempt
from swath.database import DatabaseSession
from swath.rate_limits import AppRateLimiter, ClientNetwork
from swath.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup")
async def sign_up(
    body: schemas.SignUpRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    network: ClientNetwork,
) -> schemas.AuthSession:
    await limiter.enforce_limit(rate_limits.SIGN_UP_PER_NETWORK, network)
    admin = await service.create_organization(session, settings=settings, body=body)
    return await service.sign_in_device(session, settings=settings, user=admin)


@router.post("/login")
async def log_in(
    body: schemas.LoginRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    network: ClientNetwork,
) -> schemas.AuthSession:
    attempt = LoginAttempt(limiter, network, body.email)
    # This check is first, so that refused guesses at one account use up nothing that an office shares.
    await attempt.check_limits()
    await limiter.enforce_limit(rate_limits.LOGIN_PER_NETWORK, network)
    user = await service.authenticate_user(session, settings=settings, body=body, attempt=attempt)
    return await service.sign_in_device(session, settings=settings, user=user)


@router.post("/refresh")
async def refresh_access_token(
    body: schemas.RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> schemas.AccessToken:
    token = await service.refresh_access_token(session, settings=settings, refresh_token=body.refresh_token)
    return schemas.AccessToken(access_token=token)


@router.post("/logout", status_code=204)
async def log_out(body: schemas.RefreshTokenRequest, session: DatabaseSession) -> None:
    await service.sign_out_device(session, refresh_token=body.refresh_token)


@router.get("/me")
async def get_account(caller: CurrentUser, session: DatabaseSession) -> schemas.Account:
    return await service.load_account(session, user_id=caller.id)


@router.patch("/me")
async def update_account(
    body: schemas.UserUpdate, caller: CurrentUser, session: DatabaseSession
) -> schemas.Account:
    await service.update_user(session, caller=caller, body=body)
    return await service.load_account(session, user_id=caller.id)


@router.put("/push-token", status_code=204)
async def set_push_token(
    body: schemas.PushTokenRequest, caller: CurrentUser, session: DatabaseSession
) -> None:
    await service.set_push_token(session, caller=caller, push_token=body.push_token)


@router.post("/change-password", status_code=204)
async def change_password(
    body: schemas.ChangePasswordRequest,
    caller: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
) -> None:
    await limiter.enforce_limit(rate_limits.PASSWORD_CHANGE_PER_DEVICE, caller.device_id)
    await password_changes.change_password(session, settings=settings, caller=caller, body=body)


@router.post("/password-resets", status_code=204)
async def request_password_reset(
    body: schemas.PasswordResetRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    network: ClientNetwork,
) -> None:
    await limiter.enforce_limit(rate_limits.PASSWORD_RESET_PER_NETWORK, network)
    await password_changes.request_password_reset(session, settings=settings, email=body.email)


@router.post("/reset-password")
async def reset_password(
    body: schemas.ResetPasswordRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    network: ClientNetwork,
) -> schemas.AuthSession:
    await limiter.enforce_limit(rate_limits.LINK_USE_PER_NETWORK, network)
    user = await password_changes.load_reset_user(session, token=body.token)
    await password_changes.replace_password(session, settings=settings, user=user, password=body.password)
    return await service.sign_in_device(session, settings=settings, user=user)


@router.post("/invites")
async def create_invite(
    body: schemas.InviteRequest,
    caller: AdminUser,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    network: ClientNetwork,
) -> schemas.Invite:
    await limiter.enforce_limit(rate_limits.INVITE_PER_ORGANIZATION, caller.org_id)
    await limiter.enforce_limit(rate_limits.INVITE_PER_NETWORK, network)
    return await invites.create_invite(session, settings=settings, caller=caller, body=body)


@router.post("/invites/{invite_id}/resend")
async def resend_invite(
    invite_id: UUID,
    caller: AdminUser,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    network: ClientNetwork,
) -> schemas.Invite:
    await limiter.enforce_limit(rate_limits.INVITE_PER_ORGANIZATION, caller.org_id)
    await limiter.enforce_limit(rate_limits.INVITE_PER_NETWORK, network)
    invite = await invites.lock_open_invite(session, caller=caller, invite_id=invite_id)
    return await invites.issue_link(session, settings=settings, caller=caller, invite=invite)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, caller: AdminUser, session: DatabaseSession) -> None:
    await session.delete(await invites.lock_open_invite(session, caller=caller, invite_id=invite_id))


@router.post("/invite-details")
async def get_invite_details(
    body: schemas.InviteTokenRequest, session: DatabaseSession
) -> schemas.InviteDetails:
    invite = await invites.load_usable_invite(session, token=body.token)
    return await invites.describe_invite(session, invite=invite)


@router.post("/accept-invite")
async def accept_invite(
    body: schemas.AcceptInviteRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    network: ClientNetwork,
) -> schemas.AuthSession:
    await limiter.enforce_limit(rate_limits.LINK_USE_PER_NETWORK, network)
    mower = await invites.accept_invite(session, settings=settings, body=body)
    return await service.sign_in_device(session, settings=settings, user=mower)
