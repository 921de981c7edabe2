"""Tasks that have left the outbox, so that only Redis holds them."""

import socket

import pytest
from redis import Redis

from swath.broker import VISIBILITY_TIMEOUT_SECONDS
from tests.accounts.requests import request_reset, sign_up
from tests.deployment import REDIS_URL, create_deployment
from tests.foundation.smtp_server import run_smtp_server
from tests.support import WAIT_TIMEOUT_SECONDS, find_free_port, wait_until


@pytest.fixture
def deployment(tmp_path):
    with create_deployment(tmp_path) as deployment:
        yield deployment


@pytest.fixture
def redis():
    with Redis.from_url(REDIS_URL) as redis:
        yield redis


@pytest.fixture
def recipient(deployment, redis):
    """The address of a mail that waits in Redis, after its API process was killed."""
    api = deployment.start_api()
    api.wait_until_healthy()
    email = sign_up(api.client).json()["user"]["email"]
    request_reset(api.client, email)
    wait_until(lambda: redis.llen(get_key(deployment, "celery")))
    api.kill()
    return email


def get_key(deployment, name):
    return deployment.environment["REDIS_KEY_PREFIX"] + name


def start_worker(deployment, smtp_port):
    deployment.environment["SMTP_URL"] = f"smtp://127.0.0.1:{smtp_port}"
    return deployment.start_worker()


def expire_unacknowledged_tasks(deployment, redis):
    """Backdate each delivery, in place of waiting for the visibility timeout."""
    index_key = get_key(deployment, "unacked_index")
    for delivery_tag in redis.zrange(index_key, 0, -1):
        redis.zincrby(index_key, -VISIBILITY_TIMEOUT_SECONDS, delivery_tag)


def test_task_of_a_killed_worker_is_run_by_the_next(deployment, redis, recipient):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        silent_server.settimeout(WAIT_TIMEOUT_SECONDS)
        first_worker = start_worker(deployment, silent_server.getsockname()[1])
        with silent_server.accept()[0]:
            first_worker.kill()
    expire_unacknowledged_tasks(deployment, redis)

    smtp_port = find_free_port()
    with run_smtp_server(smtp_port) as messages:
        start_worker(deployment, smtp_port)
        wait_until(lambda: messages)

    assert messages[0]["To"] == recipient
