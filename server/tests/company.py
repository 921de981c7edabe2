"""A company that is created through the API alone, so it works against any running server."""

from dataclasses import dataclass
from uuid import UUID

from tests.field_work import TIME_ZONE, get_json
from tests.support import PASSWORD, UserClient, generate_email


def build_sign_up_body():
    return {
        "organizationName": "Green Acres",
        "displayName": "Dana Admin",
        "email": generate_email(),
        "password": PASSWORD,
        "timeZone": TIME_ZONE,
    }


def build_acceptance_body(invite):
    return {"token": get_link_token(invite["inviteUrl"]), "displayName": "Luis Mower", "password": PASSWORD}


def get_link_token(url):
    return url.rsplit("/", 1)[1]


def build_user_client(client, response):
    session = get_json(response)
    user = session["user"]
    headers = {"Authorization": f"Bearer {session['accessToken']}"}
    org_id = UUID(session["organization"]["id"])
    return UserClient(
        client, UUID(user["id"]), org_id, user["email"], user["displayName"], session["refreshToken"], headers
    )


def create_invite(admin):
    return get_json(admin.post("/auth/invites", json={"email": generate_email()}))


def create_mower(admin):
    body = build_acceptance_body(create_invite(admin))
    return build_user_client(admin.client, admin.client.post("/auth/accept-invite", json=body))


@dataclass
class Company:
    admin: UserClient
    mower: UserClient


def create_company(client):
    admin = build_user_client(client, client.post("/auth/signup", json=build_sign_up_body()))
    return Company(admin, create_mower(admin))
