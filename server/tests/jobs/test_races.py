import asyncio
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text

from swath.revisions import increment_organization_revision, lock_mower_routes
from tests.field_work import (
    add_photos,
    create_jobs,
    create_yard_ids,
    get_job,
    get_json,
    get_route_jobs,
    post_photo,
    put_completion,
    put_route,
    put_start,
    put_yard,
    remove_job,
)
from tests.support import run_concurrently

ROUND_COUNT = 8


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_one_of_several_concurrent_starts_wins(admin, mower):
    jobs = create_jobs(admin, mower, 4)
    for job in jobs:
        add_photos(mower, job, "before")

    responses = run_concurrently(*(partial(put_start, mower, job) for job in jobs))

    assert get_status_codes(responses) == [200, 409, 409, 409]


def test_concurrent_uploads_stop_at_the_photo_limit(mower, job):
    add_photos(mower, job, "after", *["before"] * 8)

    responses = run_concurrently(*[partial(post_photo, mower, job)] * 4)

    assert get_status_codes(responses) == [200, 409, 409, 409]


def test_concurrent_repeats_of_an_upload_store_one_photo(mower, job):
    responses = run_concurrently(*[partial(post_photo, mower, job, id=str(uuid4()))] * 4)

    assert [get_json(response) for response in responses] == get_job(mower, job)["photos"] * 4


def test_archive_and_route_save_never_both_succeed(admin, mower):
    for yard_id in create_yard_ids(admin, ROUND_COUNT):
        responses = run_concurrently(
            partial(put_route, admin, mower, [yard_id]), partial(put_yard, admin, yard_id, archived=True)
        )

        assert get_status_codes(responses) == [200, 409]


def test_concurrent_saves_of_a_new_route_keep_every_yard(admin, mower):
    yard_ids = create_yard_ids(admin, 4)

    run_concurrently(*(partial(put_route, admin, mower, [yard_id]) for yard_id in yard_ids))

    jobs = get_route_jobs(admin)
    assert {job["yardId"] for job in jobs} == set(yard_ids)
    assert [job["sequence"] for job in jobs] == [1, 2, 3, 4]


def test_removal_never_hides_a_concurrent_completion(admin, mower):
    for job in create_jobs(admin, mower, ROUND_COUNT):
        run_concurrently(
            partial(remove_job, admin, mower, job), partial(put_completion, mower, job, isPhotoMissing=True)
        )

    stops = [(job["sequence"], job["status"]) for job in get_route_jobs(admin)]
    assert stops == [(sequence, "completed") for sequence in range(1, ROUND_COUNT + 1)]


def test_concurrent_creations_of_one_yard_succeed(admin):
    assert get_status_codes(run_concurrently(*[partial(put_yard, admin, uuid4())] * 4)) == [200] * 4


MEMBER_UPDATES = {
    "role": lambda admin, mower: admin.patch(f"/team/{mower.id}", json={"role": "admin"}),
    "name": lambda admin, mower: mower.patch("/auth/me", json={"displayName": "Luis O."}),
}
SELECT_BLOCKED_LOCK = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")


@pytest.mark.parametrize("update_member", MEMBER_UPDATES.values(), ids=MEMBER_UPDATES)
def test_member_update_does_not_deadlock_with_a_completion(admin, mower, database, update_member):
    async def take_completion_locks(session):
        await lock_mower_routes(session, org_id=mower.org_id, mower_id=mower.id)
        update_task = asyncio.create_task(asyncio.to_thread(update_member, admin, mower))
        while not update_task.done() and not await session.scalar(SELECT_BLOCKED_LOCK):
            pass
        await increment_organization_revision(session, mower.org_id)
        await session.commit()
        return await update_task

    assert database.run(take_completion_locks).status_code == 200
