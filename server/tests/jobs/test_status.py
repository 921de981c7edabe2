from datetime import timedelta

import pytest

from tests.field_work import (
    LONG_AGO,
    YARD_LAT,
    YARD_LNG,
    add_photos,
    complete_job,
    create_job,
    create_jobs,
    get_job,
    get_json,
    post_photo,
    put_completion,
    put_job,
    put_skip,
    put_start,
    put_yard,
    start_job,
)
from tests.support import get_error


def test_start_stores_the_time_and_position(mower, job):
    started_job = start_job(mower, job)

    stored_values = [started_job[name] for name in ("status", "startedAt", "startLat", "startLng")]
    assert stored_values == ["in_progress", "2024-06-04T14:00:00Z", YARD_LAT, YARD_LNG]


def test_start_needs_a_before_photo(mower, job):
    assert get_error(put_start(mower, job)) == (422, "before_photo_required")


@pytest.mark.parametrize(
    ("stored_kind", "expected_code"), [("before", "after_photo_required"), ("after", "before_photo_required")]
)
def test_completion_needs_both_photos(mower, job, stored_kind, expected_code):
    add_photos(mower, job, stored_kind)

    assert get_error(put_completion(mower, job)) == (422, expected_code)


def test_completion_with_a_lost_photo_is_stored_and_flagged(mower, job):
    completed_job = get_json(put_completion(mower, job, isPhotoMissing=True))

    assert (completed_job["status"], completed_job["flagReasons"]) == ("completed", ["photo_missing"])


def test_lost_before_photo_does_not_block_the_completion(mower, job):
    put_start(mower, job, isPhotoMissing=True)
    add_photos(mower, job, "after")

    assert get_json(put_completion(mower, job))["flagReasons"] == ["photo_missing"]


def test_lost_before_photo_does_not_excuse_the_after_photo(mower, job):
    put_start(mower, job, isPhotoMissing=True)

    assert get_error(put_completion(mower, job)) == (422, "after_photo_required")


@pytest.mark.parametrize("put_status", [put_start, put_completion])
def test_job_cannot_run_without_a_start_time(mower, job, put_status):
    add_photos(mower, job, "before", "after")

    assert "startedAt" in put_status(mower, job, startedAt=None).json()["fields"]


def test_latitude_without_longitude_is_refused(mower, job):
    assert get_error(put_start(mower, job, startLng=None)) == (422, "validation_failed")


def test_second_start_of_one_mower_is_refused(admin, mower):
    first_job, second_job = create_jobs(admin, mower, 2)
    start_job(mower, first_job)
    add_photos(mower, second_job, "before")

    assert get_error(put_start(mower, second_job)) == (409, "job_already_in_progress")


def test_completion_is_accepted_while_another_job_runs(admin, mower):
    first_job, second_job = create_jobs(admin, mower, 2)
    start_job(mower, first_job)

    assert complete_job(mower, second_job)["status"] == "completed"


def test_scheduled_job_is_skipped_without_a_photo(mower, job):
    skipped_job = get_json(put_skip(mower, job))

    assert (skipped_job["status"], skipped_job["skipReason"]) == ("skipped", "Gate locked")


@pytest.mark.parametrize("reason", [None, "", "   "])
def test_skip_needs_a_reason(mower, job, reason):
    assert "skipReason" in put_skip(mower, job, skipReason=reason).json()["fields"]


def test_admin_skip_of_a_running_job_keeps_its_start(admin, mower, job):
    started_job = start_job(mower, job)

    skipped_job = get_json(put_skip(admin, job, startedAt=LONG_AGO))

    assert (skipped_job["status"], skipped_job["startedAt"]) == ("skipped", started_job["startedAt"])


def test_reset_clears_the_start_and_the_skip(admin, mower, job):
    start_job(mower, job, startAccuracyM=500)
    put_skip(mower, job)

    reset_job = get_json(put_job(admin, job, "scheduled"))

    assert reset_job == job | {"photos": reset_job["photos"], "updatedAt": reset_job["updatedAt"]}


def test_mower_cannot_reset(mower, job):
    put_skip(mower, job)

    assert get_error(put_job(mower, job, "scheduled")) == (403, "admin_required")


def test_job_of_an_archived_yard_cannot_be_reset(admin, mower, job):
    put_skip(mower, job)
    put_yard(admin, job["yardId"], archived=True)

    assert get_error(put_job(admin, job, "scheduled")) == (409, "yard_archived")


def test_admin_works_a_route_of_their_own(admin):
    assert complete_job(admin, create_job(admin, admin))["status"] == "completed"


@pytest.mark.parametrize("send_proof", [put_start, put_completion, post_photo])
def test_admin_cannot_record_proof_for_a_mower(admin, job, send_proof):
    assert get_error(send_proof(admin, job)) == (403, "not_job_mower")


def test_verification_is_idempotent(admin, mower, job):
    complete_job(mower, job)

    first, second = (get_json(admin.put(f"/jobs/{job['id']}/verification")) for _ in range(2))

    assert first["verifiedAt"] is not None
    assert second == first


def test_unfinished_job_cannot_be_verified(admin, job):
    assert get_error(admin.put(f"/jobs/{job['id']}/verification")) == (409, "job_not_finished")


def test_late_completion_withdraws_the_verification_of_a_skip(admin, mower, job):
    put_skip(admin, job)
    get_json(admin.put(f"/jobs/{job['id']}/verification"))

    assert complete_job(mower, job, duration=timedelta(minutes=1))["verifiedAt"] is None


def test_timeline_lists_each_change_with_its_actor(admin, mower, job):
    put_skip(mower, job)
    put_job(admin, job, "scheduled")
    start_job(mower, job)
    complete_job(mower, job)
    admin.put(f"/jobs/{job['id']}/verification")

    events = get_job(admin, job)["events"]

    assert [(event["type"], event["actorName"], event["skipReason"]) for event in events] == [
        ("scheduled", "Dana Admin", None),
        ("skipped", "Luis Mower", "Gate locked"),
        ("reset", "Dana Admin", None),
        ("started", "Luis Mower", None),
        ("completed", "Luis Mower", None),
        ("verified", "Dana Admin", None),
    ]
