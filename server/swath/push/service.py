"""The push interface, and the messages that the API sends through it."""

import logging
from dataclasses import asdict, dataclass
from datetime import date
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from swath.models import Language, User
from swath.outbox import enqueue_task

SEND_PUSH_MESSAGE_TASK = "send_push_message"

ROUTE_CHANGED_TITLES: dict[Language, str] = {"en": "Your route changed", "es": "Tu ruta cambió"}
ROUTE_CHANGED_BODIES: dict[Language, str] = {
    "en": "Open Swath to see your stops for {date.month}/{date.day}.",
    "es": "Abre Swath para ver tus paradas del {date.day}/{date.month}.",
}

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PushMessage:
    """Shows on a lock screen, so it holds no address or gate code."""

    title: str
    body: str
    data: dict[str, str]


class PushService(Protocol):
    def send(self, user_id: UUID, message: PushMessage) -> None:
        """Deliver `message` to the user's devices. Raise OSError to have the worker retry."""


class NullPushService:
    """The default without a transport. The app then notices a changed route on its next sync."""

    def send(self, user_id: UUID, message: PushMessage) -> None:
        logger.info("No push transport is configured; dropped a message for user %s", user_id)


async def notify_route_changed(session: AsyncSession, *, mower_id: UUID, route_date: date) -> None:
    """Send the mower a push message after `session` commits."""
    mower = await session.get_one(User, mower_id)
    message = PushMessage(
        title=ROUTE_CHANGED_TITLES[mower.language],
        body=ROUTE_CHANGED_BODIES[mower.language].format(date=route_date),
        data={"type": "route_changed", "date": route_date.isoformat()},
    )
    enqueue_task(session, SEND_PUSH_MESSAGE_TASK, user_id=str(mower_id), message=asdict(message))
