"""The push interface, and the messages that the API sends through it."""

import logging
from dataclasses import dataclass
from datetime import date
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from swath.outbox import enqueue_task

SEND_ROUTE_CHANGED_TASK = "send_route_changed"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PushMessage:
    """Carries no text: the app syncs, then words the notification in its own language."""

    type: str
    date: str


class PushService(Protocol):
    def send(self, user_id: UUID, message: PushMessage) -> None:
        """Deliver `message` to every device of the user that has registered a push token."""


class NullPushService:
    """The default without a transport. The app then notices a changed route on its next sync."""

    def send(self, user_id: UUID, message: PushMessage) -> None:
        logger.info("No push transport is configured; dropped %s for user %s", message.type, user_id)


def notify_route_changed(session: AsyncSession, *, mower_id: UUID, route_date: date) -> None:
    """Send the mower a push message after `session` commits."""
    enqueue_task(session, SEND_ROUTE_CHANGED_TASK, user_id=str(mower_id), route_date=route_date.isoformat())
