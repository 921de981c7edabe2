from datetime import UTC, datetime
from uuid import uuid4

import time_machine

from swath.auth.tokens import ACCESS_TOKEN_LIFETIME, create_access_token, decode_device_id, generate_token

SECRET = generate_token()


def create_cached_token():
    device_id = uuid4()
    access_token = create_access_token(user_id=uuid4(), device_id=device_id, secret=SECRET)
    assert decode_device_id(access_token, secret=SECRET) == device_id
    return access_token


def test_cached_token_expires():
    access_token = create_cached_token()

    with time_machine.travel(datetime.now(UTC) + ACCESS_TOKEN_LIFETIME):
        assert decode_device_id(access_token, secret=SECRET) is None


def test_cached_token_is_invalid_under_another_secret():
    assert decode_device_id(create_cached_token(), secret=generate_token()) is None
