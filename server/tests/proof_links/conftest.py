from uuid import uuid4

import pytest

from swath.models import Photo
from tests.stored_jobs import DEFAULT_START, insert_completed_job


@pytest.fixture
def job(database, mower):
    return insert_completed_job(database, mower)


@pytest.fixture
def create_link(admin):
    def create_link(job):
        response = admin.post(f"/jobs/{job.id}/proof-links")
        assert response.status_code == 200, response.text
        return response.json()

    return create_link


@pytest.fixture
def insert_photo(database, settings):
    """Insert a photo whose file contains its kind."""

    def insert_photo(job, kind):
        storage_key = f"{uuid4()}.jpg"
        (settings.media_directory / storage_key).write_text(kind)
        return database.insert(
            Photo(job_id=job.id, kind=kind, storage_key=storage_key, taken_at=DEFAULT_START)
        )

    return insert_photo
