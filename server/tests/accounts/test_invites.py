from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.accounts.requests import NEW_PASSWORD, accept_invite, create_invite, get_invite_token, log_in
from tests.support import get_error, run_concurrently


def get_statuses(admin, email):
    return [member["status"] for member in admin.get("/team").json()["items"] if member["email"] == email]


def test_an_open_invite_is_listed_as_invited(admin, invite):
    assert get_statuses(admin, invite["email"]) == ["invited"]


def test_details_give_the_email_and_the_organization(client, invite):
    response = client.post("/auth/invite-details", json={"token": get_invite_token(invite)})
    assert response.json() == {"email": invite["email"], "organizationName": "Green Acres"}


def test_accepting_creates_a_mower_of_the_organization(client, admin, invite):
    user = accept_invite(client, invite).json()["user"]
    assert (user["role"], user["orgId"]) == ("mower", str(admin.org_id))


def test_an_accepted_invite_is_listed_once_as_active(client, admin, invite):
    accept_invite(client, invite)
    assert get_statuses(admin, invite["email"]) == ["active"]


def test_the_mower_gets_the_language_of_the_invite(client, admin):
    invite = create_invite(admin, language="es").json()
    assert accept_invite(client, invite).json()["user"]["language"] == "es"


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 410)])
def test_an_invite_lasts_exactly_7_days(client, admin, offset_seconds, expected_status):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        invite = create_invite(admin).json()
        clock.shift(timedelta(days=7, seconds=offset_seconds))
        assert accept_invite(client, invite).status_code == expected_status


def test_one_invite_accepted_twice_concurrently_creates_one_mower(client, invite):
    responses = run_concurrently(*[lambda: accept_invite(client, invite)] * 2)
    assert sorted(map(get_error, responses)) == [(200, None), (410, "invite_used")]


def test_a_member_cannot_be_invited(admin, mower):
    assert get_error(create_invite(admin, email=mower.email.upper())) == (409, "already_member")


def test_an_email_with_an_open_invite_cannot_be_invited_again(admin, invite):
    assert get_error(create_invite(admin, email=invite["email"])) == (409, "already_invited")


def test_a_new_invite_replaces_an_expired_one(admin, invite):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        assert create_invite(admin, email=invite["email"]).status_code == 200
    assert get_statuses(admin, invite["email"]) == ["invited"]


def test_accepting_never_changes_an_existing_account(client, admin, foreign_admin):
    invite = create_invite(admin, email=foreign_admin.email).json()
    assert get_error(accept_invite(client, invite, password=NEW_PASSWORD)) == (409, "email_in_use")
    assert log_in(client, foreign_admin.email).json()["user"]["orgId"] == str(foreign_admin.org_id)


def test_a_revoked_invite_is_refused(client, admin, invite):
    admin.delete(f"/auth/invites/{invite['id']}")
    assert get_error(accept_invite(client, invite)) == (404, "invite_invalid")


def test_resending_replaces_the_link(client, admin, invite):
    resent_invite = admin.post(f"/auth/invites/{invite['id']}/resend").json()
    assert accept_invite(client, invite).status_code == 404
    assert accept_invite(client, resent_invite).status_code == 200


def test_resending_renews_an_expired_invite(client, admin, invite):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        resent_invite = admin.post(f"/auth/invites/{invite['id']}/resend").json()
        assert accept_invite(client, resent_invite).status_code == 200
