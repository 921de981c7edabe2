"""Create or drop the database of DATABASE_URL: `python -m dev.database create|drop`."""

import argparse
import asyncio
import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from swath.database import Database, DatabaseConnectionError

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


async def set_database_existence(database_url: str, *, should_exist: bool) -> None:
    url = make_url(database_url)
    server = Database(url.set(database="postgres").render_as_string(hide_password=False))
    quoted_name = server.engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        async with server.autocommit_engine.connect() as connection:
            find_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
            exists = await connection.scalar(find_database, {"name": url.database})
            if should_exist and not exists:
                await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
            if exists and not should_exist:
                await connection.exec_driver_sql(f"DROP DATABASE {quoted_name} WITH (FORCE)")
    except DatabaseConnectionError as error:
        address = f"{url.host}:{url.port or 5432}"
        message = f"Cannot connect to PostgreSQL at {address} ({error}). DATABASE_URL sets the address."
        raise SystemExit(message) from None
    finally:
        await server.engine.dispose()


def create_database(database_url: str) -> None:
    """Create the database if it is absent, and apply all migrations."""
    asyncio.run(set_database_existence(database_url, should_exist=True))
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def drop_database(database_url: str) -> None:
    asyncio.run(set_database_existence(database_url, should_exist=False))


if __name__ == "__main__":
    actions = {"create": create_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    actions[parser.parse_args().action](os.environ["DATABASE_URL"])
