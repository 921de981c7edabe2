"""A push transport for development: the worker leaves messages in Redis, and the preview polls for them."""

import json
import logging
from dataclasses import asdict
from uuid import UUID

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from redis import Redis, RedisError
from sqlalchemy import select

from swath.database import DatabaseSession
from swath.models import Device
from swath.push.service import PushMessage
from swath.settings import Settings

MESSAGE_LIFETIME_SECONDS = 60
MAX_MESSAGES_PER_POLL = 100

logger = logging.getLogger("swath.fake_push")


class FakePushService:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_key_prefix}push:"

    def send(self, user_id: UUID, message: PushMessage) -> None:
        logger.info("Push to user %s: %s. %s", user_id, message.title, message.body)
        key = f"{self.key_prefix}{user_id}"
        self.redis.rpush(key, json.dumps(asdict(message)))
        self.redis.expire(key, MESSAGE_LIFETIME_SECONDS)

    def take_messages(self, user_id: UUID) -> list[PushMessage]:
        try:
            entries = self.redis.lpop(f"{self.key_prefix}{user_id}", MAX_MESSAGES_PER_POLL)
        except RedisError:
            return []
        return [PushMessage(**json.loads(entry)) for entry in entries] if isinstance(entries, list) else []


def create_push_router(push_service: FakePushService) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/push/{push_token}")
    async def take_push_messages(push_token: str, session: DatabaseSession) -> dict[str, list[PushMessage]]:
        user_id = await session.scalar(select(Device.user_id).where(Device.push_token == push_token))
        return {"items": await run_in_threadpool(push_service.take_messages, user_id) if user_id else []}

    return router
