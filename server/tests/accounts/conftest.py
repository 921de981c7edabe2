import re

import pytest

from swath.mail.service import build_link_mail
from tests.accounts.requests import create_invite, request_reset


@pytest.fixture
def take_mails(settings, take_tasks):
    """Return the mails that the worker would build from the tasks enqueued since the last call."""
    return lambda: [build_link_mail(settings, **arguments) for _name, arguments in take_tasks()]


@pytest.fixture
def invite(admin):
    return create_invite(admin).json()


@pytest.fixture
def request_reset_token(client, take_mails):
    def request_reset_token(user):
        request_reset(client, user.email)
        [mail] = take_mails()
        return re.search(r"/reset/(\w+)", mail.get_body("plain").get_content())[1]

    return request_reset_token
