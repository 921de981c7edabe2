"""bcrypt, run off the event loop."""

import asyncio

import bcrypt

MAX_PASSWORD_BYTES = 72


async def hash_password(password: str, *, rounds: int) -> str:
    return (await asyncio.to_thread(bcrypt.hashpw, password.encode(), bcrypt.gensalt(rounds))).decode()


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())
