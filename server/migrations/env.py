import asyncio
import os
import sys

from alembic import context
from sqlalchemy import Connection

from swath.database import create_engine
from swath.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


# A caller in the same process passes the address as an attribute of its alembic Config.
database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    sys.exit("DATABASE_URL is not set.")
asyncio.run(migrate_database(database_url))
