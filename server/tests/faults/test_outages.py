"""Faults of the services around the API. tests/foundation/test_background_tasks.py covers an SMTP outage."""

import io
import resource
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, replace
from random import Random
from uuid import uuid4

import httpx2
import pytest
from PIL import Image

from tests.company import create_invite
from tests.field_work import (
    add_photos,
    create_job,
    create_jobs,
    create_jpeg,
    get_job,
    get_json,
    get_route_jobs,
    post_photo,
    put_completion,
    put_skip,
    request_routes,
    start_job,
)
from tests.support import get_error, wait_until

requires_prlimit = pytest.mark.skipif(
    sys.platform != "linux", reason="resource.prlimit exists only on Linux."
)


@dataclass
class Upload:
    job: dict
    id: str
    content: bytes
    status_code: int | None = None

    def send(self, mower):
        try:
            self.status_code = post_photo(mower, self.job, id=self.id, content=self.content).status_code
        except httpx2.TransportError:
            self.status_code = None
        return self.status_code


def create_upload(job):
    """Return an upload of about 250 kB whose content differs from every other."""
    photo_id = uuid4()
    buffer = io.BytesIO()
    Image.frombytes("L", (800, 600), Random(photo_id.int).randbytes(800 * 600)).save(buffer, "JPEG")
    return Upload(job, str(photo_id), buffer.getvalue())


@contextmanager
def simulate_api_crash(stack):
    stack.api.kill()
    try:
        yield
    finally:
        stack.api.start()


def simulate_postgresql_outage(stack):
    return stack.postgresql.simulate_outage()


@pytest.fixture(params=[simulate_api_crash, simulate_postgresql_outage])
def interrupted_uploads(request, stack, company):
    """Uploads of which some were acknowledged before a fault, and others were in flight or sent during it."""
    uploads = [create_upload(job) for job in create_jobs(company.admin, company.mower, 4) for _ in range(8)]
    with ThreadPoolExecutor(4) as executor:
        for upload in uploads[:-1]:
            executor.submit(upload.send, company.mower)
        wait_until(lambda: uploads[3].status_code)
        with request.param(stack):
            executor.shutdown()
            assert uploads[-1].send(company.mower) != 200
    stack.api.wait_until_healthy()
    return uploads


def test_interrupted_upload_gets_no_refusal(interrupted_uploads):
    assert {upload.status_code for upload in interrupted_uploads} <= {200, 503, None}


def test_interrupted_upload_is_served_whole_or_not_at_all(company, interrupted_uploads):
    for upload in interrupted_uploads:
        download = company.mower.get(f"/photos/{upload.id}")
        assert download.status_code == 404 or download.content == upload.content


def test_interrupted_uploads_resume_without_loss_or_duplicate(company, interrupted_uploads):
    for upload in interrupted_uploads:
        if upload.status_code != 200:
            upload.send(company.mower)

    photos = [photo for job in get_route_jobs(company.mower) for photo in job["photos"]]
    stored_files = [(photo["id"], company.mower.get(f"/photos/{photo['id']}").content) for photo in photos]
    assert sorted(stored_files) == sorted((upload.id, upload.content) for upload in interrupted_uploads)


def test_postgresql_outage_answers_503_until_it_ends(stack, company):
    job = create_job(company.admin, company.mower)

    with stack.postgresql.simulate_outage():
        responses = [
            put_skip(company.mower, job),
            request_routes(company.mower),
            stack.api.client.get("/health"),
        ]

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 3
    assert get_json(put_skip(company.mower, job))["status"] == "skipped"


def wait_for_mail(stack, recipient):
    return wait_until(lambda: [message for message in stack.messages if message["To"] == recipient])


def test_redis_outage_fails_no_save_and_only_delays_mail(stack, company):
    wait_for_mail(stack, company.mower.email)

    with stack.redis.simulate_outage():
        job = create_job(company.admin, company.mower)
        invite = create_invite(company.admin)
        wait_until(lambda: "Publishing tasks failed" in stack.deployment.log_path.read_text())

    assert get_route_jobs(company.mower) == [job]
    assert wait_for_mail(stack, invite["email"])


@contextmanager
def block_directory(directory):
    """Put a file where `directory` belongs. Unlike a permission change, that also stops root."""
    directory.parent.mkdir(exist_ok=True)
    directory.touch()
    yield
    directory.unlink()


def test_unwritable_media_directory_refuses_uploads_until_it_is_repaired(stack, company):
    upload = create_upload(create_job(company.admin, company.mower))

    with block_directory(stack.deployment.media_directory / str(company.admin.org_id)):
        assert upload.send(company.mower) == 503
        assert get_job(company.mower, upload.job)["photos"] == []

    assert upload.send(company.mower) == 200


@requires_prlimit
def test_disk_that_fills_during_a_write_keeps_no_partial_file(stack, company):
    upload = create_upload(create_job(company.admin, company.mower))
    pid = stack.api.process.pid
    original_limits = resource.prlimit(pid, resource.RLIMIT_FSIZE)

    resource.prlimit(pid, resource.RLIMIT_FSIZE, (len(upload.content) // 2, original_limits[1]))
    upload.send(company.mower)
    resource.prlimit(pid, resource.RLIMIT_FSIZE, original_limits)

    assert upload.status_code == 503
    assert list((stack.deployment.media_directory / str(company.admin.org_id)).rglob("*.*")) == []


def test_second_api_and_worker_finish_the_work_of_killed_ones(stack, company):
    first_api, second_worker = stack.deployment.start_api(), stack.deployment.start_worker()
    first_api.wait_until_healthy()
    first_admin, first_mower = (
        replace(user, client=first_api.client) for user in (company.admin, company.mower)
    )
    job = create_job(first_admin, first_mower)
    start_job(first_mower, job)
    wait_for_mail(stack, create_invite(first_admin)["email"])

    first_api.kill()
    stack.worker.kill()
    stack.worker = second_worker
    add_photos(company.mower, job, "after")
    get_json(put_completion(company.mower, job))

    reviewed_job = get_job(company.admin, job)
    downloads = [company.admin.get(f"/photos/{photo['id']}").content for photo in reviewed_job["photos"]]
    assert (reviewed_job["status"], downloads) == ("completed", [create_jpeg()] * 2)
    assert wait_for_mail(stack, create_invite(company.admin)["email"])
