"""Account requests with valid defaults."""

from tests.company import build_acceptance_body, build_sign_up_body, get_link_token
from tests.support import PASSWORD, generate_email

NEW_PASSWORD = "a different password"


def sign_up(client, **fields):
    return client.post("/auth/signup", json=build_sign_up_body() | fields)


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_account(client, access_token):
    return client.get("/auth/me", headers={"Authorization": f"Bearer {access_token}"})


def create_invite(admin, **fields):
    return admin.post("/auth/invites", json={"email": generate_email()} | fields)


def get_invite_token(invite):
    return get_link_token(invite["inviteUrl"])


def accept_invite(client, invite, **fields):
    return client.post("/auth/accept-invite", json=build_acceptance_body(invite) | fields)


def request_reset(client, email):
    return client.post("/auth/password-resets", json={"email": email})


def reset_password(client, token):
    return client.post("/auth/reset-password", json={"token": token, "password": NEW_PASSWORD})
