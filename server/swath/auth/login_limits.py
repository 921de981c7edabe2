"""The limits on password guessing.

An attempt counts as failed until it succeeds, so parallel guesses cannot pass a limit together.
"""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from swath.rate_limits import RateLimit, RateLimiter, clear_hits, refund_hit

LOGINS_PER_NETWORK = RateLimit("logins_per_network", 1000)
FAILURES_PER_NETWORK = RateLimit("login_failures_per_network", 200)
FAILURES_PER_NETWORK_AND_EMAIL = RateLimit("login_failures_per_network_and_email", 10)
# Refusing at this limit would let a stranger lock out the user. It only turns on the next one.
FAILURES_PER_EMAIL = RateLimit("login_failures_per_email", 50, timedelta(days=1))
FAILURES_DURING_ATTACK = RateLimit("login_failures_during_attack", 3, timedelta(hours=1))


async def count_attempt(limiter: RateLimiter, *, network: str, email: str) -> None:
    # This limit is first, so that refused guesses at one account use up nothing that an office shares.
    await limiter.enforce_limit(FAILURES_PER_NETWORK_AND_EMAIL, (network, email))
    await limiter.enforce_limit(FAILURES_PER_NETWORK, network)
    await limiter.enforce_limit(LOGINS_PER_NETWORK, network)
    if await limiter.count_hit(FAILURES_PER_EMAIL, email) is not None:
        await limiter.enforce_limit(FAILURES_DURING_ATTACK, (network, email))


async def record_success(session: AsyncSession, *, network: str, email: str) -> None:
    await clear_hits(session, FAILURES_PER_NETWORK_AND_EMAIL, (network, email))
    await refund_hit(session, FAILURES_PER_NETWORK, network)
    await refund_hit(session, FAILURES_PER_EMAIL, email)
    await clear_hits(session, FAILURES_DURING_ATTACK, (network, email))
