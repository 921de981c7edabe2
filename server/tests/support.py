"""Helpers for all tests, and the objects that the fixtures in conftest.py return."""

import os
import socket
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432"
PASSWORD = "correct horse battery"
# Far longer than any step takes, so that only a hang reaches it.
WAIT_TIMEOUT_SECONDS = 120


def generate_database_url():
    """Return the URL of a new database name on the server of DATABASE_URL."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return server_url.set(database=f"swath_test_{uuid4().hex}").render_as_string(hide_password=False)


def generate_email():
    return f"{uuid4().hex}@example.com"


def get_error(response):
    return response.status_code, response.json().get("code")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"The condition was still false after {timeout_seconds} s."
        time.sleep(0.02)
    return result


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


class DatabaseClient:
    """Synchronous access to the database, through the app's event loop. Each call commits."""

    def __init__(self, client):
        self.portal = client.portal
        self.database = client.app.state.database

    def run(self, function):
        """Return the result of `await function(session)`."""

        async def run_in_transaction():
            async with self.database.create_session.begin() as session:
                return await function(session)

        return self.portal.call(run_in_transaction)

    def execute(self, statement, parameters=None):
        return self.run(lambda session: session.execute(statement, parameters))

    def insert(self, *rows):
        """Insert model instances in order, and return the first."""

        async def insert_rows(session):
            for row in rows:
                session.add(row)
                await session.flush()

        self.run(insert_rows)
        return rows[0]

    def get(self, model, primary_key):
        return self.run(lambda session: session.get(model, primary_key))


@dataclass
class UserClient:
    """A signed-in user, with the request methods of the test client."""

    client: TestClient
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    refresh_token: str
    headers: dict[str, str]

    def request(self, method, url, *, headers=None, **options):
        return self.client.request(method, url, headers=self.headers | (headers or {}), **options)

    def get(self, url, **options):
        return self.request("GET", url, **options)

    def post(self, url, **options):
        return self.request("POST", url, **options)

    def put(self, url, **options):
        return self.request("PUT", url, **options)

    def patch(self, url, **options):
        return self.request("PATCH", url, **options)

    def delete(self, url, **options):
        return self.request("DELETE", url, **options)
