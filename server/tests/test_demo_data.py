import asyncio
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.demo_data import PASSWORD, insert_company, load_demo_data
from swath.auth.passwords import hash_password
from swath.main import create_app
from tests.company import build_user_client
from tests.field_work import get_route_jobs
from tests.support import DatabaseClient

TIME_ZONE = "America/New_York"
FIVE_PAST_MIDNIGHT_ON_A_SUNDAY = datetime(2030, 6, 2, 4, 5, tzinfo=UTC)


@pytest.fixture
def demo_admin(isolated_settings):
    async def insert_demo_company(session):
        password_hash = await hash_password(PASSWORD, rounds=isolated_settings.bcrypt_rounds)
        await insert_company(session, password_hash=password_hash, time_zone=TIME_ZONE)

    app = create_app(isolated_settings, lambda *_task: None)
    with time_machine.travel(FIVE_PAST_MIDNIGHT_ON_A_SUNDAY), TestClient(app) as client:
        DatabaseClient(client).run(insert_demo_company)
        credentials = {"email": "dana@example.com", "password": PASSWORD}
        yield build_user_client(client, client.post("/auth/login", json=credentials))


def test_today_is_in_progress_even_outside_working_hours(demo_admin):
    statuses = {job["status"] for job in get_route_jobs(demo_admin, "2030-06-02")}

    assert statuses == {"scheduled", "in_progress", "completed", "skipped"}


def test_database_with_an_organization_gets_no_demo_data(settings, organization):
    development_settings = settings.model_copy(update={"public_url": "http://127.0.0.1:8000"})

    assert not asyncio.run(load_demo_data(development_settings, time_zone=TIME_ZONE))


def test_https_server_gets_no_demo_data(settings):
    with pytest.raises(SystemExit, match="PUBLIC_URL"):
        asyncio.run(load_demo_data(settings, time_zone=TIME_ZONE))
