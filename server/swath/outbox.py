"""A transactional outbox: background tasks commit with the request's rows, then move to Celery.

A request never talks to Redis, so a Redis outage delays mail and push messages but fails no save.
"""

import asyncio
import contextlib
import logging
from collections.abc import Callable
from typing import Any

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from swath.database import Database
from swath.models import PendingTask

POLL_INTERVAL_SECONDS = 0.5
RETRY_INTERVAL_SECONDS = 3
BATCH_SIZE = 100

PublishTask = Callable[[str, dict[str, Any]], None]

logger = logging.getLogger(__name__)


def enqueue_task(session: AsyncSession, task_name: str, **arguments: Any) -> None:
    """Run a Celery task at least once after `session` commits. `arguments` must be JSON values."""
    session.add(PendingTask(name=task_name, arguments=arguments))


class OutboxRelay:
    """Moves pending tasks to the broker. Each API process runs one; row locks keep them apart."""

    def __init__(self, database: Database, publish_task: PublishTask) -> None:
        self.database = database
        self.publish_task = publish_task
        self.stop_event = asyncio.Event()

    async def publish_pending_tasks(self) -> None:
        statement = select(PendingTask).order_by(PendingTask.id).limit(BATCH_SIZE)
        async with self.database.create_session.begin() as session:
            for task in await session.scalars(statement.with_for_update(skip_locked=True)):
                await asyncio.to_thread(self.publish_task, task.name, task.arguments)
                await session.execute(delete(PendingTask).where(PendingTask.id == task.id))

    async def run_until_stopped(self) -> None:
        while not self.stop_event.is_set():
            delay_seconds = POLL_INTERVAL_SECONDS
            try:
                await self.publish_pending_tasks()
            except Exception as error:
                delay_seconds = RETRY_INTERVAL_SECONDS
                logger.warning("Publishing tasks failed with %s; retrying", type(error).__name__)
            with contextlib.suppress(TimeoutError):
                await asyncio.wait_for(self.stop_event.wait(), delay_seconds)
