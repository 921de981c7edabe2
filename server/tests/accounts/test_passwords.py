from datetime import UTC, datetime, timedelta

import bcrypt
import pytest
import time_machine

from swath.auth.password_changes import MAX_OPEN_RESET_COUNT
from tests.accounts.requests import NEW_PASSWORD, get_account, log_in, request_reset, reset_password
from tests.support import PASSWORD, generate_email, get_error, run_concurrently


def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user.post("/auth/change-password", json=body)


def test_a_reset_replaces_the_password(client, mower, request_reset_token):
    reset_password(client, request_reset_token(mower))
    assert log_in(client, mower.email, PASSWORD).status_code == 401
    assert log_in(client, mower.email, NEW_PASSWORD).status_code == 200


def test_a_reset_signs_in_only_the_device_that_made_it(client, mower, request_reset_token):
    session = reset_password(client, request_reset_token(mower)).json()
    assert get_account(client, session["accessToken"]).status_code == 200
    assert mower.get("/auth/me").status_code == 401


def test_a_reset_link_used_twice_concurrently_works_once(client, mower, request_reset_token):
    token = request_reset_token(mower)
    responses = run_concurrently(*[lambda: reset_password(client, token)] * 2)
    assert sorted(map(get_error, responses)) == [(200, None), (410, "reset_link_invalid")]


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 410)])
def test_a_reset_link_lasts_exactly_one_hour(
    client, mower, request_reset_token, offset_seconds, expected_status
):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        token = request_reset_token(mower)
        clock.shift(timedelta(hours=1, seconds=offset_seconds))
        assert reset_password(client, token).status_code == expected_status


def test_a_login_that_overlaps_a_reset_is_refused(client, mower, request_reset_token, monkeypatch):
    token = request_reset_token(mower)
    check_password = bcrypt.checkpw

    def check_password_during_reset(*arguments):
        reset_password(client, token)
        return check_password(*arguments)

    monkeypatch.setattr(bcrypt, "checkpw", check_password_during_reset)
    assert log_in(client, mower.email, PASSWORD).status_code == 401


def test_an_unknown_email_gets_the_same_response(client, mower):
    known, unknown = request_reset(client, mower.email), request_reset(client, generate_email())
    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_a_later_request_leaves_an_earlier_link_working(client, mower, request_reset_token):
    token = request_reset_token(mower)
    request_reset(client, mower.email)
    assert reset_password(client, token).status_code == 200


def test_reset_mails_to_one_user_are_capped(client, mower, take_mails):
    for _ in range(MAX_OPEN_RESET_COUNT + 2):
        request_reset(client, mower.email)
    assert len(take_mails()) == MAX_OPEN_RESET_COUNT


def test_a_deactivated_user_cannot_reset(client, admin, mower, request_reset_token):
    token = request_reset_token(mower)
    admin.patch(f"/team/{mower.id}", json={"status": "deactivated"})
    assert get_error(reset_password(client, token)) == (403, "user_deactivated")


def test_a_change_replaces_the_password(client, mower):
    change_password(mower)
    assert log_in(client, mower.email, NEW_PASSWORD).status_code == 200


def test_a_change_needs_the_current_password(mower):
    assert get_error(change_password(mower, "incorrect")) == (422, "wrong_password")


def test_a_change_signs_out_only_the_other_devices(client, mower):
    other_access_token = log_in(client, mower.email).json()["accessToken"]
    change_password(mower)
    assert mower.get("/auth/me").status_code == 200
    assert get_account(client, other_access_token).status_code == 401


def test_a_change_voids_open_reset_links(client, mower, request_reset_token):
    token = request_reset_token(mower)
    change_password(mower)
    assert reset_password(client, token).status_code == 410
