"""Run one statement in the database of DATABASE_URL: `python -m dev.execute_sql STATEMENT`."""

import asyncio
import os
import sys

import asyncpg


async def execute_sql(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


if __name__ == "__main__":
    asyncio.run(execute_sql(os.environ["DATABASE_URL"], sys.argv[1]))
