"""The limits on password guessing. Only failures count, so an office can sign in as often as it needs."""

from dataclasses import dataclass
from datetime import timedelta

from swath.rate_limits import RateLimit, RateLimiter

FAILURES_PER_NETWORK_AND_EMAIL = RateLimit("login_failures_per_network_and_email", 10)
FAILURES_PER_NETWORK = RateLimit("login_failures_per_network", 200)
# Refusing at this limit would let a stranger lock out the user. It only turns on the next one.
FAILURES_PER_EMAIL = RateLimit("login_failures_per_email", 50, timedelta(days=1))
FAILURES_DURING_ATTACK = RateLimit("login_failures_during_attack", 3, timedelta(hours=1))


@dataclass(frozen=True)
class LoginAttempt:
    limiter: RateLimiter
    network: str
    email: str

    async def list_limits(self) -> list[tuple[RateLimit, object]]:
        limits: list[tuple[RateLimit, object]] = [
            (FAILURES_PER_NETWORK_AND_EMAIL, (self.network, self.email)),
            (FAILURES_PER_NETWORK, self.network),
        ]
        if await self.limiter.get_retry_delay(FAILURES_PER_EMAIL, self.email) is not None:
            limits.append((FAILURES_DURING_ATTACK, (self.network, self.email)))
        return limits

    async def check_limits(self) -> None:
        for limit, subject in await self.list_limits():
            await self.limiter.check_limit(limit, subject)

    async def record_failure(self) -> None:
        for limit, subject in await self.list_limits():
            await self.limiter.enforce_limit(limit, subject)
        await self.limiter.count_hit(FAILURES_PER_EMAIL, self.email)

    async def record_success(self) -> None:
        # Parallel guesses all pass the first check. This one hides which was right once they reach a limit.
        await self.check_limits()
        await self.limiter.clear_hits(FAILURES_PER_NETWORK_AND_EMAIL, (self.network, self.email))
