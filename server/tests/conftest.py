"""A run has its own database and one app. Tests are isolated by having their own organizations."""

from contextlib import ExitStack
from datetime import UTC, datetime, time, timedelta
from uuid import uuid4

import bcrypt
import jwt
import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.database import create_database, drop_database
from swath.auth.tokens import JWT_ALGORITHM, generate_token, hash_token
from swath.main import create_app
from swath.models import Device, Organization, PendingTask, User
from swath.settings import Settings
from tests.api_examples import ExampleFactory
from tests.company import Company
from tests.field_work import TODAY, create_job
from tests.support import (
    PASSWORD,
    DatabaseClient,
    UserClient,
    generate_database_url,
    generate_email,
    wait_until,
)

BCRYPT_ROUNDS = 4
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    database_url = generate_database_url()
    create_database(database_url)
    yield Settings(
        database_url=database_url,
        redis_url="redis://127.0.0.1:6379/0",
        jwt_secret=generate_token(),
        media_directory=tmp_path_factory.mktemp("media"),
        public_url="https://swath.example.com",
        smtp_url="smtp://127.0.0.1:2525",
        mail_from="Swath <swath@example.com>",
        database_pool_size=5,
        bcrypt_rounds=BCRYPT_ROUNDS,
        rate_limit_multiplier=10_000,
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def published_tasks():
    return []


@pytest.fixture(scope="session")
def client(settings, published_tasks):
    """An anonymous client. The app hands its background tasks to `published_tasks` instead of Redis."""
    app = create_app(settings, lambda *task: published_tasks.append(task))
    with TestClient(app) as client:
        yield client


@pytest.fixture
def isolated_settings(settings):
    """Settings with an empty database, for a test whose tasks the shared app must not publish."""
    database_url = generate_database_url()
    create_database(database_url)
    yield settings.model_copy(update={"database_url": database_url})
    drop_database(database_url)


@pytest.fixture
def create_client(settings, published_tasks):
    """Start another app on the shared database, as a second API process would be."""
    with ExitStack() as stack:

        def create_client(ip_address="192.0.2.1", **overrides):
            app = create_app(
                settings.model_copy(update=overrides), lambda *task: published_tasks.append(task)
            )
            return stack.enter_context(TestClient(app, client=(ip_address, 50000)))

        yield create_client


@pytest.fixture(scope="session")
def database(client):
    return DatabaseClient(client)


@pytest.fixture
def take_tasks(database, published_tasks):
    """Return the (name, arguments) of each task enqueued since the start of the test or the last call."""

    def take_tasks():
        wait_until(lambda: database.execute(select(PendingTask.id)).first() is None)
        tasks = published_tasks.copy()
        published_tasks.clear()
        return tasks

    take_tasks()
    return take_tasks


@pytest.fixture(scope="session")
def create_organization(database):
    def create_organization(name="Green Acres", time_zone="America/Chicago"):
        return database.insert(Organization(name=name, time_zone=time_zone))

    return create_organization


@pytest.fixture(scope="session")
def create_user(client, database, settings):
    """Create a signed-in user whose access token stays valid when a test moves the clock."""

    def create_user(organization, role="mower", **columns):
        defaults = {"id": uuid4(), "email": generate_email(), "display_name": role.title()}
        user = User(org_id=organization.id, role=role, password_hash=PASSWORD_HASH, **defaults | columns)
        refresh_token = generate_token()
        device = Device(
            user_id=user.id,
            refresh_token_hash=hash_token(refresh_token),
            expires_at=datetime.now(UTC) + timedelta(days=60),
        )
        database.insert(user, device)
        claims = {"sub": str(user.id), "sid": str(device.id), "exp": datetime(2200, 1, 1, tzinfo=UTC)}
        headers = {"Authorization": f"Bearer {jwt.encode(claims, settings.jwt_secret, JWT_ALGORITHM)}"}
        return UserClient(client, user.id, user.org_id, user.email, user.display_name, refresh_token, headers)

    return create_user


@pytest.fixture
def organization(create_organization):
    return create_organization()


@pytest.fixture
def admin(create_user, organization):
    return create_user(organization, "admin", display_name="Dana Admin")


@pytest.fixture
def mower(create_user, organization):
    return create_user(organization, "mower", display_name="Luis Mower")


@pytest.fixture
def other_mower(create_user, organization):
    """A second mower of the same organization."""
    return create_user(organization, "mower", display_name="Tasha Mower")


@pytest.fixture
def foreign_admin(create_user, create_organization):
    """The admin of another organization."""
    return create_user(create_organization("Rival Lawns"), "admin", display_name="Rita Rival")


@pytest.fixture
def job(admin, mower):
    """A scheduled job of `mower` for today."""
    return create_job(admin, mower)


@pytest.fixture
def example_factory(admin, mower, settings):
    return ExampleFactory(Company(admin, mower), settings.database_url)


@pytest.fixture
def midday_clock():
    """Stop the clock in the middle of TODAY, for a rule that depends on the date or on elapsed time."""
    with time_machine.travel(datetime.combine(TODAY, time(18), UTC), tick=False):
        yield
