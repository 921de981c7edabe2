"""The connection pool and the session of a request."""

from collections.abc import AsyncIterator
from typing import Annotated, Any

import asyncpg
from fastapi import Depends, Request
from sqlalchemy import URL, Executable, Result, event, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 20
SESSION_SETTINGS = {
    # The offset of the timestamps that a statement renders as JSON.
    "timezone": "UTC",
    # Compiling the statement that loads thousands of jobs takes longer than running it.
    "jit": "off",
}
# Connection exception, transaction rollback (deadlock), insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


class DatabaseConnectionError(Exception):
    """A new connection to PostgreSQL failed."""


def get_async_url(database_url: str) -> URL:
    """Translate an ordinary `postgresql://` URL for asyncpg, which names `sslmode` `ssl`."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(query=query)


def create_engine(
    database_url: str, *, pool_size: int = 5, isolation_level: str = "READ COMMITTED"
) -> AsyncEngine:
    engine = create_async_engine(
        get_async_url(database_url),
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS, "server_settings": SESSION_SETTINGS},
        # Keeps gate codes and password hashes out of logged exceptions.
        hide_parameters=True,
    )

    # asyncpg raises a bare OSError for an unreachable server, which callers could not tell from a disk error.
    @event.listens_for(engine.sync_engine, "do_connect")
    def open_connection(dialect: Any, _record: Any, arguments: Any, options: Any) -> Any:
        try:
            return dialect.connect(*arguments, **options)
        except (OSError, asyncpg.PostgresError, dialect.loaded_dbapi.Error) as error:
            raise DatabaseConnectionError(str(error)) from error

    return engine


def is_transient_database_error(error: Exception) -> bool:
    """Return whether the request that raised `error` can succeed unchanged at a later time."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    return isinstance(error, DatabaseConnectionError | PoolTimeoutError | ConnectionError)


class Database:
    def __init__(self, database_url: str, *, pool_size: int = 5) -> None:
        # Both engines share one pool. The derived one sets and resets its isolation level at each checkout,
        # so the pool's own level is the one that most requests use.
        self.autocommit_engine = create_engine(
            database_url, pool_size=pool_size, isolation_level="AUTOCOMMIT"
        )
        self.engine = self.autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.create_autocommit_session = async_sessionmaker(self.autocommit_engine, expire_on_commit=False)

    async def execute(
        self, statement: Executable, parameters: dict[str, Any] | None = None
    ) -> Result[*tuple[Any, ...]]:
        """Run one statement in autocommit mode, without the cost of a session. Its rows are buffered."""
        # `async with` would close the connection in a new task, which every request would pay for.
        connection = await self.autocommit_engine.connect()
        try:
            return await connection.execute(statement, parameters)
        finally:
            await connection.close()


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the endpoint returns and rolls back when it raises.

    A GET runs in autocommit mode, which saves the round trips of BEGIN and COMMIT.
    """
    database: Database = request.app.state.database
    create_session = (
        database.create_autocommit_session if request.method == "GET" else database.create_session
    )
    session = create_session()
    try:
        yield session
        await session.commit()
    finally:
        await session.close()


# For work that outlives the endpoint function, such as a streamed response.
AppDatabase = Annotated[Database, Depends(get_database)]
# The function scope commits before the response is sent: the phone deletes a queue item on 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
