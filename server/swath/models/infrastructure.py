"""State that the API processes share and that belongs to no organization."""

from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from swath.models.base import Base


class PendingTask(Base):
    """A background task, committed with the change that caused it and not yet sent to Celery."""

    __tablename__ = "pending_tasks"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    name: Mapped[str]
    arguments: Mapped[dict[str, Any]] = mapped_column(JSONB)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
