import pytest

from tests.field_work import create_job


@pytest.fixture
def job(admin, mower):
    """A scheduled job of `mower` for today."""
    return create_job(admin, mower)
