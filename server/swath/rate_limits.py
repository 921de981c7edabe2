"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them.

No limit refuses by e-mail address alone, so a stranger cannot use up the attempts of its owner.
"""

import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.tokens import hash_token
from swath.database import AppDatabase, Database
from swath.errors import ApiError
from swath.models import RateLimitCounter, get_current_time
from swath.settings import AppSettings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta = timedelta(minutes=15)

    def get_key(self, subject: object) -> str:
        return f"{self.name}:{hash_token(str(subject))}"


# An office, or a mobile carrier's gateway, puts many users on one network.
SIGN_UP_PER_NETWORK = RateLimit("sign_up_per_network", 100)
PASSWORD_RESET_PER_NETWORK = RateLimit("password_reset_per_network", 30)
PASSWORD_CHANGE_PER_DEVICE = RateLimit("password_change_per_device", 10)
INVITE_PER_ORGANIZATION = RateLimit("invite_per_organization", 50, timedelta(hours=1))
INVITE_PER_NETWORK = RateLimit("invite_per_network", 300)
# Accepting an invite and resetting a password each cost a bcrypt hash.
LINK_USE_PER_NETWORK = RateLimit("link_use_per_network", 300)


@dataclass(frozen=True)
class RateLimiter:
    database: Database
    multiplier: int

    async def count_hit(self, limit: RateLimit, subject: object) -> timedelta | None:
        """Count one request of `subject`. Past `limit`, return the time until the window ends.

        The count commits on its own connection, since a refused request rolls back. Call this before
        the request's session takes a connection, or a burst of requests can exhaust the pool.
        """
        now = get_current_time()
        delete_expired_counters = delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now)
        upsert_counter = (
            insert(RateLimitCounter)
            .values(key=limit.get_key(subject), hit_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key], set_={"hit_count": RateLimitCounter.hit_count + 1}
            )
            .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
        )
        async with self.database.autocommit_engine.connect() as connection:
            await connection.execute(delete_expired_counters)
            hit_count, expires_at = (await connection.execute(upsert_counter)).one()
        return expires_at - now if hit_count > limit.max_hit_count * self.multiplier else None

    async def enforce_limit(self, limit: RateLimit, subject: object) -> None:
        """Count one request of `subject`, and raise 429 once it passes `limit`."""
        retry_delay = await self.count_hit(limit, subject)
        if retry_delay is not None:
            headers = {"Retry-After": str(math.ceil(retry_delay.total_seconds()))}
            raise ApiError(429, "rate_limited", f"The limit {limit.name} is exceeded.", headers=headers)


async def clear_hits(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == limit.get_key(subject)))


async def refund_hit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.get_key(subject))
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


async def get_rate_limiter(database: AppDatabase, settings: AppSettings) -> RateLimiter:
    return RateLimiter(database, settings.rate_limit_multiplier)


async def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 prefix, since one subscriber has a whole prefix."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), False))


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientNetwork = Annotated[str, Depends(get_client_network)]
