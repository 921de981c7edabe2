"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them.

No limit refuses by e-mail address alone, so a stranger cannot use up the attempts of its owner.
"""

import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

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
LOGIN_PER_NETWORK = RateLimit("login_per_network", 1000)
SIGN_UP_PER_NETWORK = RateLimit("sign_up_per_network", 100)
PASSWORD_RESET_PER_NETWORK = RateLimit("password_reset_per_network", 30)
PASSWORD_CHANGE_PER_DEVICE = RateLimit("password_change_per_device", 10)
INVITE_PER_ORGANIZATION = RateLimit("invite_per_organization", 50, timedelta(hours=1))
INVITE_PER_NETWORK = RateLimit("invite_per_network", 300)
# Accepting an invite and resetting a password each cost a bcrypt hash.
LINK_USE_PER_NETWORK = RateLimit("link_use_per_network", 300)


def build_rate_limit_error(limit: RateLimit, retry_delay: timedelta) -> ApiError:
    headers = {"Retry-After": str(math.ceil(retry_delay.total_seconds()))}
    return ApiError(429, "rate_limited", f"The limit {limit.name} is exceeded.", headers=headers)


@dataclass(frozen=True)
class RateLimiter:
    """Commits on its own connection, since a refused request rolls back.

    Use it only while the request's session holds no connection, or a burst can exhaust the pool.
    """

    database: Database
    multiplier: int

    async def count_hit(self, limit: RateLimit, subject: object) -> RateLimitCounter:
        now = get_current_time()
        delete_expired_counters = delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now)
        upsert_counter = (
            insert(RateLimitCounter)
            .values(key=limit.get_key(subject), hit_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key], set_={"hit_count": RateLimitCounter.hit_count + 1}
            )
            .returning(RateLimitCounter)
        )
        async with self.database.create_autocommit_session() as session:
            await session.execute(delete_expired_counters)
            return (await session.scalars(upsert_counter)).one()

    async def enforce_limit(self, limit: RateLimit, subject: object) -> None:
        """Count one hit of `subject`, and raise 429 if it passes `limit`."""
        counter = await self.count_hit(limit, subject)
        if counter.hit_count > limit.max_hit_count * self.multiplier:
            raise build_rate_limit_error(limit, counter.expires_at - get_current_time())

    async def get_retry_delay(self, limit: RateLimit, subject: object) -> timedelta | None:
        """Return the time until `subject` may have another hit, or None if it may now."""
        async with self.database.create_autocommit_session() as session:
            counter = await session.get(RateLimitCounter, limit.get_key(subject))
        if counter is None or counter.hit_count < limit.max_hit_count * self.multiplier:
            return None
        retry_delay = counter.expires_at - get_current_time()
        return retry_delay if retry_delay > timedelta(0) else None

    async def check_limit(self, limit: RateLimit, subject: object) -> None:
        """Raise 429 if `subject` has no hit left, without counting one."""
        if retry_delay := await self.get_retry_delay(limit, subject):
            raise build_rate_limit_error(limit, retry_delay)

    async def clear_hits(self, limit: RateLimit, subject: object) -> None:
        async with self.database.create_autocommit_session() as session:
            await session.execute(delete(RateLimitCounter).filter_by(key=limit.get_key(subject)))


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
