from dataclasses import replace
from datetime import UTC, datetime

import bcrypt
import pytest
import time_machine
from sqlalchemy import delete

from swath import rate_limits
from swath.auth import login_limits
from swath.models import RateLimitCounter
from tests.accounts.requests import (
    accept_invite,
    create_invite,
    log_in,
    request_reset,
    reset_password,
    sign_up,
)
from tests.support import generate_email, get_error, run_concurrently

IP_ADDRESS = "192.0.2.1"
LOGIN_LIMIT = login_limits.FAILURES_PER_NETWORK_AND_EMAIL


@pytest.fixture
def create_limited_client(create_client, database):
    database.execute(delete(RateLimitCounter))
    return lambda ip_address=IP_ADDRESS: create_client(ip_address, rate_limit_multiplier=1)


@pytest.fixture
def preset_hits(database):
    """Set the count of `subject` so that it has `remaining_count` requests left."""

    def preset_hits(limit, subject, remaining_count=0):
        hit_count = limit.max_hit_count - remaining_count
        expires_at = datetime.now(UTC) + limit.window
        database.insert(
            RateLimitCounter(key=limit.get_key(subject), hit_count=hit_count, expires_at=expires_at)
        )

    return preset_hits


def fail_logins(client, user, count=LOGIN_LIMIT.max_hit_count):
    for _ in range(count):
        assert log_in(client, user.email, "incorrect").status_code == 401


def test_failed_logins_count_across_api_processes(create_limited_client, mower):
    fail_logins(create_limited_client(), mower)
    assert get_error(log_in(create_limited_client(), mower.email)) == (429, "rate_limited")


def test_a_stranger_cannot_lock_out_a_user(create_limited_client, mower):
    fail_logins(create_limited_client("192.0.2.66"), mower)
    assert log_in(create_limited_client("192.0.2.1"), mower.email).status_code == 200


def test_ipv6_addresses_of_one_prefix_share_a_limit(create_limited_client, mower):
    fail_logins(create_limited_client("2001:db8::1"), mower)
    assert log_in(create_limited_client("2001:db8::2"), mower.email).status_code == 429


def test_a_limit_ends_with_its_window(create_limited_client, mower):
    client = create_limited_client()
    fail_logins(client, mower)
    with time_machine.travel(datetime.now(UTC) + LOGIN_LIMIT.window):
        assert log_in(client, mower.email).status_code == 200


def test_a_successful_login_clears_the_count(create_limited_client, mower):
    client = create_limited_client()
    fail_logins(client, mower, LOGIN_LIMIT.max_hit_count - 1)
    log_in(client, mower.email)
    fail_logins(client, mower, 1)
    assert log_in(client, mower.email).status_code == 200


def test_parallel_correct_logins_all_succeed(create_limited_client, preset_hits, mower):
    client = create_limited_client()
    preset_hits(LOGIN_LIMIT, (IP_ADDRESS, mower.email), remaining_count=1)
    responses = run_concurrently(*[lambda: log_in(client, mower.email)] * 6)
    assert {response.status_code for response in responses} == {200}


def test_parallel_guesses_stop_at_the_limit(create_limited_client, preset_hits, mower):
    client = create_limited_client()
    preset_hits(LOGIN_LIMIT, (IP_ADDRESS, mower.email), remaining_count=2)
    responses = run_concurrently(*[lambda: log_in(client, mower.email, "incorrect")] * 4)
    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429]


def test_a_correct_guess_that_ends_after_the_limit_is_refused(
    create_limited_client, preset_hits, mower, monkeypatch
):
    def accept_password_after_other_guesses(*_arguments):
        preset_hits(LOGIN_LIMIT, (IP_ADDRESS, mower.email))
        return True

    monkeypatch.setattr(bcrypt, "checkpw", accept_password_after_other_guesses)
    assert log_in(create_limited_client(), mower.email).status_code == 429


def test_failed_logins_of_a_network_are_limited(create_limited_client, preset_hits):
    client = create_limited_client()
    preset_hits(login_limits.FAILURES_PER_NETWORK, IP_ADDRESS, remaining_count=1)
    assert [log_in(client, generate_email()).status_code for _ in range(2)] == [401, 429]


def test_successful_logins_leave_the_failure_limit_of_a_network(create_limited_client, preset_hits, mower):
    client = create_limited_client()
    preset_hits(login_limits.FAILURES_PER_NETWORK, IP_ADDRESS, remaining_count=1)
    assert [log_in(client, mower.email).status_code for _ in range(2)] == [200, 200]


def test_refused_guesses_at_one_account_do_not_lock_out_a_colleague(
    create_limited_client, preset_hits, mower, admin
):
    client = create_limited_client()
    preset_hits(login_limits.FAILURES_PER_NETWORK, IP_ADDRESS, remaining_count=1)
    preset_hits(LOGIN_LIMIT, (IP_ADDRESS, mower.email))
    log_in(client, mower.email, "incorrect")
    assert log_in(client, admin.email).status_code == 200


def test_guessing_from_many_networks_lowers_the_limit_of_each(create_limited_client, preset_hits, mower):
    client = create_limited_client()
    preset_hits(login_limits.FAILURES_PER_EMAIL, mower.email)
    fail_logins(client, mower, login_limits.FAILURES_DURING_ATTACK.max_hit_count)
    assert log_in(client, mower.email, "incorrect").status_code == 429


def test_guessing_from_many_networks_does_not_lock_out_the_user(create_limited_client, preset_hits, mower):
    client = create_limited_client()
    preset_hits(login_limits.FAILURES_PER_EMAIL, mower.email)
    assert {log_in(client, mower.email).status_code for _ in range(5)} == {200}


NETWORK_LIMIT_CASES = {
    "login": (rate_limits.LOGIN_PER_NETWORK, lambda admin: log_in(admin, admin.email)),
    "sign-up": (rate_limits.SIGN_UP_PER_NETWORK, sign_up),
    "reset request": (
        rate_limits.PASSWORD_RESET_PER_NETWORK,
        lambda admin: request_reset(admin, admin.email),
    ),
    "reset": (rate_limits.LINK_USE_PER_NETWORK, lambda admin: reset_password(admin, "unknown")),
    "invite": (rate_limits.INVITE_PER_NETWORK, create_invite),
    "acceptance": (
        rate_limits.LINK_USE_PER_NETWORK,
        lambda admin: accept_invite(admin, create_invite(admin).json()),
    ),
}


@pytest.mark.parametrize(("limit", "send_request"), NETWORK_LIMIT_CASES.values(), ids=NETWORK_LIMIT_CASES)
def test_requests_of_a_network_are_limited(create_limited_client, preset_hits, admin, limit, send_request):
    limited_admin = replace(admin, client=create_limited_client())
    preset_hits(limit, IP_ADDRESS, remaining_count=1)
    assert [send_request(limited_admin).status_code == 429 for _ in range(2)] == [False, True]


def test_invites_of_an_organization_are_limited(create_limited_client, preset_hits, admin):
    limited_admin = replace(admin, client=create_limited_client())
    preset_hits(rate_limits.INVITE_PER_ORGANIZATION, admin.org_id, remaining_count=1)
    assert [create_invite(limited_admin).status_code for _ in range(2)] == [200, 429]
