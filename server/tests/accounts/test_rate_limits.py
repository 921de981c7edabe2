from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import delete

from swath import rate_limits
from swath.models import RateLimitCounter
from tests.accounts.requests import log_in, request_reset, sign_up
from tests.support import generate_email, get_error

LOGIN_LIMIT = rate_limits.LOGIN_PER_NETWORK_AND_EMAIL


@pytest.fixture
def create_limited_client(create_client, database):
    database.execute(delete(RateLimitCounter))
    return lambda ip_address="192.0.2.1": create_client(ip_address, rate_limit_multiplier=1)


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
    assert log_in(client, mower.email).status_code == 200


def test_sign_ups_are_limited(create_limited_client):
    client = create_limited_client()
    statuses = [sign_up(client).status_code for _ in range(rate_limits.SIGN_UP_PER_NETWORK.max_hit_count + 1)]
    assert statuses[-2:] == [200, 429]


def test_reset_requests_are_limited(create_limited_client):
    client = create_limited_client()
    request_count = rate_limits.PASSWORD_RESET_PER_NETWORK.max_hit_count + 1
    statuses = [request_reset(client, generate_email()).status_code for _ in range(request_count)]
    assert statuses[-2:] == [204, 429]


def test_invites_are_limited(create_limited_client, admin):
    client = create_limited_client()
    statuses = [
        client.post("/auth/invites", json={"email": generate_email()}, headers=admin.headers).status_code
        for _ in range(rate_limits.INVITE_PER_ORGANIZATION.max_hit_count + 1)
    ]
    assert statuses[-2:] == [200, 429]
