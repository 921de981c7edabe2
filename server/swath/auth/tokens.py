"""Signed access tokens, and the opaque tokens that are stored only as hashes."""

import hashlib
import hmac
import secrets
import time
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"
LINK_TOKEN_LENGTH = 32
VERIFIED_TOKEN_CACHE_SIZE = 4096


def create_access_token(*, user_id: UUID, device_id: UUID, secret: str) -> str:
    claims = {"sub": str(user_id), "sid": str(device_id), "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, secret, algorithm=JWT_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_access_token(access_token: str, secret: str) -> dict[str, Any]:
    """Return the claims, or raise. A raising call is not cached, so invalid tokens cannot fill the cache."""
    return jwt.decode(access_token, secret, [JWT_ALGORITHM], options={"require": ["exp", "sid"]})


def decode_device_id(access_token: str, *, secret: str) -> UUID | None:
    """Return the device that `access_token` was issued to, or None if it is invalid or expired."""
    try:
        claims = verify_access_token(access_token, secret)
    except jwt.InvalidTokenError:
        return None
    # The token may have expired since its claims were cached.
    return UUID(claims["sid"]) if time.time() < claims["exp"] else None


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def derive_link_token(seed: str, *, secret: str) -> str:
    """Return the token of a mailed link. Mail tasks carry only the random `seed`, so no queue holds it."""
    return hmac.new(secret.encode(), f"link:{seed}".encode(), hashlib.sha256).hexdigest()[:LINK_TOKEN_LENGTH]
