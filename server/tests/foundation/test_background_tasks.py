import os
import subprocess
import sys
from datetime import date
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from dev.fake_push import FakePushService, create_push_router
from swath.main import create_app
from swath.push.service import notify_route_changed
from tests.accounts.requests import request_reset, sign_up
from tests.deployment import REDIS_URL, SERVER_DIRECTORY, delete_redis_keys
from tests.foundation.smtp_server import run_smtp_server
from tests.support import DatabaseClient, find_free_port, wait_until


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def worker_settings(isolated_settings, smtp_port):
    """Start a real worker on the Redis of REDIS_URL, and return its settings."""
    overrides = {
        "redis_url": REDIS_URL,
        "redis_key_prefix": f"swath_test_{uuid4().hex}:",
        "smtp_url": f"smtp://127.0.0.1:{smtp_port}",
    }
    settings = isolated_settings.model_copy(update=overrides)
    environment = os.environ | {name.upper(): str(value) for name, value in settings}
    with subprocess.Popen(
        [sys.executable, "-m", "dev.worker"], cwd=SERVER_DIRECTORY, env=environment
    ) as worker:
        yield settings
        worker.kill()
    delete_redis_keys(settings.redis_key_prefix)


def test_a_real_worker_sends_mail_once_the_smtp_server_is_back(worker_settings, smtp_port):
    with (
        TestClient(create_app(worker_settings)) as client,
        Redis.from_url(worker_settings.redis_url) as redis,
    ):
        email = sign_up(client).json()["user"]["email"]
        request_reset(client, email)
        # A task that waits for its retry stays unacknowledged, and only such a task has an `eta`.
        unacknowledged_key = f"{worker_settings.redis_key_prefix}unacked"
        wait_until(lambda: '"eta": "' in str(redis.hvals(unacknowledged_key)))
        with run_smtp_server(smtp_port) as messages:
            wait_until(lambda: messages)
    assert messages[0]["To"] == email


def test_a_real_worker_hands_a_push_message_to_the_device(worker_settings):
    app = create_app(worker_settings)
    app.include_router(create_push_router(FakePushService(worker_settings)))
    with TestClient(app) as client:
        account = sign_up(client, language="es").json()
        headers = {"Authorization": f"Bearer {account['accessToken']}"}
        client.put("/auth/push-token", json={"pushToken": "phone"}, headers=headers)
        mower_id = UUID(account["user"]["id"])
        DatabaseClient(client).run(
            lambda session: notify_route_changed(session, mower_id=mower_id, route_date=date(2027, 6, 8))
        )
        [message] = wait_until(lambda: client.get("/dev/push/phone").json()["items"])
    assert (message["title"], message["data"]["date"]) == ("Tu ruta cambió", "2027-06-08")


def test_a_task_saved_during_a_redis_outage_is_published_by_a_later_process(isolated_settings):
    outage_settings = isolated_settings.model_copy(
        update={"redis_url": f"redis://127.0.0.1:{find_free_port()}"}
    )
    with TestClient(create_app(outage_settings)) as client:
        email = sign_up(client).json()["user"]["email"]
        assert request_reset(client, email).status_code == 204

    recipients = []
    with TestClient(create_app(isolated_settings, lambda _name, task: recipients.append(task["recipient"]))):
        assert wait_until(lambda: recipients) == [email]
