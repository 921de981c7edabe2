import logging
from datetime import datetime, timedelta
from uuid import UUID

import pytest
import time_machine

from swath.auth.tokens import hash_token
from swath.models import ProofLink
from swath.proof_links.service import MAX_ACTIVE_LINK_COUNT
from tests.company import get_link_token
from tests.stored_jobs import insert_completed_job, insert_job


def list_link_ids(admin, job):
    return [link["id"] for link in admin.get(f"/jobs/{job.id}/proof-links").json()["items"]]


def test_only_the_hash_of_the_token_is_stored(database, job, create_link):
    link = create_link(job)

    assert database.get(ProofLink, UUID(link["id"])).token_hash == hash_token(get_link_token(link["url"]))


def test_each_link_has_its_own_token(job, create_link):
    assert create_link(job)["url"] != create_link(job)["url"]


def test_unfinished_job_gets_no_link(admin, database, mower):
    response = admin.post(f"/jobs/{insert_job(database, mower).id}/proof-links")

    assert (response.status_code, response.json()["code"]) == (409, "job_not_completed")


def test_active_links_of_a_job_are_limited(admin, job, create_link):
    for _ in range(MAX_ACTIVE_LINK_COUNT):
        create_link(job)

    response = admin.post(f"/jobs/{job.id}/proof-links")

    assert (response.status_code, response.json()["code"]) == (409, "proof_link_limit")


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (1, 404)])
def test_link_works_for_30_days(client, job, create_link, offset_seconds, expected_status):
    link = create_link(job)
    visit_time = datetime.fromisoformat(link["createdAt"]) + timedelta(days=30, seconds=offset_seconds)

    with time_machine.travel(visit_time):
        assert client.get(link["url"]).status_code == expected_status


def test_revoked_link_gets_a_polite_page(client, admin, job, create_link):
    link = create_link(job)
    admin.delete(f"/proof-links/{link['id']}")

    response = client.get(link["url"])

    assert (response.status_code, "no longer available" in response.text) == (404, True)


def test_list_omits_a_revoked_link(admin, job, create_link):
    active_link, revoked_link = create_link(job), create_link(job)
    admin.delete(f"/proof-links/{revoked_link['id']}")

    assert list_link_ids(admin, job) == [active_link["id"]]


def test_list_omits_an_expired_link(admin, job, create_link):
    link = create_link(job)

    with time_machine.travel(datetime.fromisoformat(link["expiresAt"]) + timedelta(seconds=1)):
        assert list_link_ids(admin, job) == []


@pytest.mark.parametrize(("kind", "expected_status"), [("before", 200), ("after", 200), ("issue", 404)])
def test_link_opens_only_before_and_after_photos(
    client, job, create_link, insert_photo, kind, expected_status
):
    photo = insert_photo(job, kind)

    assert client.get(f"{create_link(job)['url']}/photos/{photo.id}").status_code == expected_status


def test_link_does_not_open_a_photo_of_another_job(client, database, mower, job, create_link, insert_photo):
    other_photo = insert_photo(insert_completed_job(database, mower), "after")

    assert client.get(f"{create_link(job)['url']}/photos/{other_photo.id}").status_code == 404


def test_revoked_link_opens_no_photo(client, admin, job, create_link, insert_photo):
    photo, link = insert_photo(job, "after"), create_link(job)
    admin.delete(f"/proof-links/{link['id']}")

    assert client.get(f"{link['url']}/photos/{photo.id}").status_code == 404


def test_photo_is_not_cached(client, job, create_link, insert_photo):
    photo = insert_photo(job, "after")

    assert client.get(f"{create_link(job)['url']}/photos/{photo.id}").headers["Cache-Control"] == "no-store"


def test_log_has_the_route_template_in_place_of_the_token(client, job, create_link, caplog):
    link = create_link(job)

    with caplog.at_level(logging.INFO, "swath"):
        client.get(link["url"])

    assert ("/proof/{token}" in caplog.text, get_link_token(link["url"]) in caplog.text) == (True, False)
