import json
from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import select

from swath.models import Device
from tests.accounts.requests import get_account, log_in, refresh_session, sign_up
from tests.support import generate_email, get_error, run_concurrently


def travel_days(day_count):
    return time_machine.travel(datetime.now(UTC) + timedelta(days=day_count))


def get_push_tokens(database, user):
    return database.execute(select(Device.push_token).where(Device.user_id == user.id)).scalars().all()


def test_sign_up_creates_an_organization_with_its_admin(client):
    session = sign_up(client, organizationName="Maple Ridge").json()
    account = get_account(client, session["accessToken"]).json()
    assert (account["user"]["role"], account["organization"]["name"]) == ("admin", "Maple Ridge")


def test_sign_up_trims_and_lowercases_the_email(client):
    email = generate_email()
    assert sign_up(client, email=f" {email.upper()} ").json()["user"]["email"] == email


def test_sign_up_accepts_the_reserved_test_domain(client):
    assert sign_up(client, email=generate_email().replace(".com", ".test")).status_code == 200


def test_sign_up_refuses_an_email_in_use(client, mower):
    assert get_error(sign_up(client, email=mower.email)) == (409, "email_in_use")


def test_concurrent_sign_ups_with_one_email_create_one_account(client):
    email = generate_email()
    responses = run_concurrently(*[lambda: sign_up(client, email=email)] * 3)
    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("organizationName", "   "),
        ("organizationName", "x" * 81),
        ("displayName", "Da\x00na"),
        ("email", "dana"),
        ("password", "1234567"),
        ("password", "ñ" * 37),
        ("timeZone", "../../etc/passwd"),
    ],
)
def test_sign_up_names_the_invalid_field(client, field, value):
    assert list(sign_up(client, **{field: value}).json()["fields"]) == [field]


@pytest.mark.parametrize("field", ["organizationName", "email", "password", "timeZone"])
def test_sign_up_refuses_a_lone_surrogate(client, field):
    content = json.dumps({field: "abcdefgh\ud800@example.com"})
    response = client.post("/auth/signup", content=content, headers={"Content-Type": "application/json"})
    assert field in response.json()["fields"]


@pytest.mark.parametrize("password", ["x" * 72, " padded with spaces ", "with a \x00 inside"])
def test_login_accepts_the_password_exactly_as_chosen(client, password):
    email = sign_up(client, password=password).json()["user"]["email"]
    assert log_in(client, email, password).status_code == 200


def test_login_answers_a_wrong_password_and_an_unknown_email_alike(client, mower):
    wrong_password = log_in(client, mower.email, "incorrect")
    unknown_email = log_in(client, generate_email())
    assert get_error(wrong_password) == get_error(unknown_email) == (401, "invalid_credentials")


def test_a_user_changes_their_language(mower):
    mower.patch("/auth/me", json={"language": "es"})
    assert mower.get("/auth/me").json()["user"]["language"] == "es"


def test_an_access_token_expires(client, mower):
    access_token = log_in(client, mower.email).json()["accessToken"]
    with travel_days(1):
        assert get_error(get_account(client, access_token)) == (401, "not_authenticated")


def test_an_access_token_signed_with_another_secret_is_refused(client, mower):
    claims = jwt.decode(
        log_in(client, mower.email).json()["accessToken"], options={"verify_signature": False}
    )
    assert get_account(client, jwt.encode(claims, "x" * 32)).status_code == 401


def test_refresh_issues_a_working_access_token(client, mower):
    access_token = refresh_session(client, mower.refresh_token).json()["accessToken"]
    assert get_account(client, access_token).json()["user"]["email"] == mower.email


def test_a_refresh_token_expires_after_60_idle_days(client, mower):
    with travel_days(60):
        assert get_error(refresh_session(client, mower.refresh_token)) == (401, "session_expired")


def test_each_refresh_extends_the_expiry(client, mower):
    with travel_days(59):
        refresh_session(client, mower.refresh_token)
    with travel_days(118):
        assert refresh_session(client, mower.refresh_token).status_code == 200


def test_logout_ends_the_session_of_its_device(client, mower):
    client.post("/auth/logout", json={"refreshToken": mower.refresh_token})
    assert mower.get("/auth/me").status_code == 401
    assert refresh_session(client, mower.refresh_token).status_code == 401


def test_logout_leaves_other_devices_signed_in(client, mower):
    client.post("/auth/logout", json={"refreshToken": log_in(client, mower.email).json()["refreshToken"]})
    assert mower.get("/auth/me").status_code == 200


def test_logout_clears_the_push_token(client, database, mower):
    mower.put("/auth/push-token", json={"pushToken": "phone-1"})
    client.post("/auth/logout", json={"refreshToken": mower.refresh_token})
    assert get_push_tokens(database, mower) == []


def test_a_push_token_moves_to_the_next_user_of_the_phone(database, mower, other_mower):
    mower.put("/auth/push-token", json={"pushToken": "phone-2"})
    other_mower.put("/auth/push-token", json={"pushToken": "phone-2"})
    assert (get_push_tokens(database, mower), get_push_tokens(database, other_mower)) == ([None], ["phone-2"])


def test_a_user_changes_their_name(mower):
    mower.patch("/auth/me", json={"displayName": "Luis Ortega"})
    assert mower.get("/auth/me").json()["user"]["displayName"] == "Luis Ortega"


def test_a_user_cannot_change_their_own_role(mower):
    assert mower.patch("/auth/me", json={"role": "admin"}).json()["user"]["role"] == "mower"
