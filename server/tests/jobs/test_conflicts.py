"""Writes that arrive late, twice, out of order or from a wrong clock."""

from datetime import UTC, datetime

import pytest

from tests.field_work import (
    LONG_AGO,
    START_FIELDS,
    YARD_LAT,
    add_photos,
    complete_job,
    create_job,
    create_jobs,
    generate_updated_at,
    get_job,
    get_json,
    get_lat_north_of_yard,
    get_route_jobs,
    post_photo,
    put_completion,
    put_issue,
    put_job,
    put_note,
    put_route,
    put_skip,
    put_start,
    put_yard,
    remove_job,
    start_job,
)

FAR_FUTURE = "2099-01-01T00:00:00Z"


def test_stale_write_returns_the_stored_job(admin, mower, job):
    add_photos(mower, job, "before")
    skipped_job = get_json(put_skip(admin, job))

    assert get_json(put_start(mower, job, updatedAt=LONG_AGO)) == skipped_job


def test_newer_start_wins_over_a_skip(admin, mower, job):
    put_skip(admin, job)

    started_job = start_job(mower, job)

    assert (started_job["status"], started_job["skipReason"]) == ("in_progress", None)


def test_older_completion_wins_over_a_skip(admin, mower, job):
    put_skip(admin, job)

    completed_job = complete_job(mower, job, updatedAt=LONG_AGO)

    assert (completed_job["status"], completed_job["skippedAt"]) == ("completed", None)


@pytest.mark.parametrize("put_status", [put_start, put_skip, put_completion])
def test_completed_job_is_immutable(mower, job, put_status):
    completed_job = complete_job(mower, job)

    assert get_json(put_status(mower, job, startLat=0, startLng=0, endLat=0, endLng=0)) == completed_job


def test_reset_does_not_revert_a_completion(admin, mower, job):
    completed_job = complete_job(mower, job)

    assert get_json(put_job(admin, job, "scheduled")) == completed_job


def test_reset_does_not_erase_a_running_job(admin, mower, job):
    started_job = start_job(mower, job)

    assert get_json(put_job(admin, job, "scheduled")) == started_job


def test_completion_cannot_move_the_stored_start(mower, job):
    start_job(mower, job, startLat=get_lat_north_of_yard(900))

    assert complete_job(mower, job, startLat=YARD_LAT)["startDistanceM"] == 900


def test_skip_delivers_a_start_that_was_never_stored(mower, job):
    assert get_json(put_skip(mower, job, **START_FIELDS))["startLat"] == YARD_LAT


@pytest.mark.parametrize("updated_at", [LONG_AGO, FAR_FUTURE])
@pytest.mark.parametrize("put_status", [put_start, put_skip, put_completion])
def test_repeated_write_adds_no_event(mower, job, put_status, updated_at):
    add_photos(mower, job, "before", "after")
    get_json(put_status(mower, job, updatedAt=updated_at))
    events = get_job(mower, job)["events"]

    get_json(put_status(mower, job, updatedAt=updated_at))

    assert get_job(mower, job)["events"] == events


def test_first_write_is_accepted_from_a_slow_clock(mower, job):
    assert start_job(mower, job, updatedAt="1970-01-01T00:00:00Z")["status"] == "in_progress"


def test_fast_clock_does_not_block_later_writes(admin, mower, job):
    start_job(mower, job, updatedAt=FAR_FUTURE)

    response = put_skip(admin, job, updatedAt=datetime.now(UTC).isoformat())

    assert get_json(response)["status"] == "skipped"


def test_proof_from_the_future_is_stored_unchanged(mower, job):
    completed_job = complete_job(mower, job, completedAt=FAR_FUTURE)

    assert completed_job["completedAt"] == FAR_FUTURE


def test_reorder_does_not_make_an_offline_start_stale(admin, mower):
    first_job, second_job = create_jobs(admin, mower, 2)
    offline_time = generate_updated_at()
    put_route(admin, mower, [second_job["yardId"], first_job["yardId"]])

    started_job = start_job(mower, first_job, updatedAt=offline_time)

    assert (started_job["status"], started_job["sequence"]) == ("in_progress", 2)


def put_completion_without_photos(mower, job):
    return put_completion(mower, job, isPhotoMissing=True)


@pytest.mark.parametrize(
    "send_proof", [post_photo, put_note, put_issue, put_skip, put_completion_without_photos]
)
def test_late_proof_restores_a_removed_job_at_the_end(admin, mower, send_proof):
    first_job, second_job = create_jobs(admin, mower, 2)
    remove_job(admin, mower, first_job)

    get_json(send_proof(mower, first_job))

    stops = [(job["sequence"], job["id"]) for job in get_route_jobs(admin)]
    assert stops == [(1, second_job["id"]), (2, first_job["id"])]


def test_proof_for_a_moved_job_stays_with_its_mower(admin, mower, other_mower, job):
    create_job(admin, other_mower, yard_id=job["yardId"])
    remove_job(admin, mower, job)

    complete_job(mower, job)

    statuses = [(job["mowerName"], job["status"]) for job in get_route_jobs(admin)]
    assert statuses == [("Luis Mower", "completed"), ("Tasha Mower", "scheduled")]


def test_proof_is_accepted_after_the_yard_is_archived(admin, mower, job):
    remove_job(admin, mower, job)
    get_json(put_yard(admin, job["yardId"], archived=True))

    assert complete_job(mower, job)["status"] == "completed"


def test_repeated_note_does_not_undo_a_removal(admin, mower, job):
    note = get_json(put_note(mower, job))
    remove_job(admin, mower, job)

    get_json(put_note(mower, job, note["id"]))

    assert get_route_jobs(admin) == []


def test_admin_skip_does_not_restore_a_removed_job(admin, mower, job):
    remove_job(admin, mower, job)

    stored_job = get_json(put_skip(admin, job))

    assert (stored_job["isRemoved"], stored_job["status"]) == (True, "scheduled")
