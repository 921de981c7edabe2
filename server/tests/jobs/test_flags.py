from datetime import timedelta

import pytest

from swath.jobs.flags import compute_haversine_distance_m
from tests.field_work import (
    LONG_AGO,
    complete_job,
    create_job,
    get_json,
    get_lat_north_of_yard,
    put_job,
    put_skip,
    put_yard,
    start_job,
)

NO_END_FIX = {"endLat": None, "endLng": None, "endAccuracyM": None}
NO_START_FIX = {"startLat": None, "startLng": None, "startAccuracyM": None}


@pytest.mark.parametrize(
    ("fields", "expected_reasons"),
    [
        ({}, []),
        ({"startLat": get_lat_north_of_yard(150), "endLat": get_lat_north_of_yard(150)}, []),
        ({"startLat": get_lat_north_of_yard(150.1)}, ["distance"]),
        ({"endLat": get_lat_north_of_yard(150.1)}, ["distance"]),
        ({"startAccuracyM": 100, "endAccuracyM": 100}, []),
        ({"startAccuracyM": 100.1}, ["accuracy"]),
        ({"endAccuracyM": 100.1}, ["accuracy"]),
        ({"duration": timedelta(minutes=5)}, []),
        ({"duration": timedelta(minutes=5, milliseconds=-1)}, ["duration"]),
        ({"duration": timedelta(days=-1)}, ["duration"]),
        (NO_START_FIX, ["no_gps_fix"]),
        (NO_END_FIX, ["no_gps_fix"]),
        ({"isStartMocked": True}, ["mocked_location"]),
        ({"isEndMocked": True}, ["mocked_location"]),
    ],
)
def test_completion_is_flagged_only_past_a_limit(mower, job, fields, expected_reasons):
    completed_job = complete_job(mower, job, **fields)

    assert (completed_job["flagged"], completed_job["flagReasons"]) == (
        bool(expected_reasons),
        expected_reasons,
    )


def test_distances_are_measured_to_the_pin(mower, job):
    completed_job = complete_job(mower, job, endLat=get_lat_north_of_yard(2000))

    assert (completed_job["startDistanceM"], completed_job["endDistanceM"]) == (0, 2000)


def test_haversine_matches_the_distance_from_paris_to_london():
    assert compute_haversine_distance_m(48.8566, 2.3522, 51.5074, -0.1278) == pytest.approx(343_556, abs=10)


def test_large_yard_uses_its_own_radius(admin, mower):
    job = create_job(admin, mower, radiusM=400)

    assert not complete_job(mower, job, endLat=get_lat_north_of_yard(400))["flagged"]


@pytest.mark.parametrize("pin", [{}, {"lat": None, "lng": None}])
def test_unconfirmed_pin_replaces_the_distance_check(admin, mower, pin):
    job = create_job(admin, mower, isPinConfirmed=False, **pin)

    assert complete_job(mower, job, endLat=get_lat_north_of_yard(2000))["flagReasons"] == ["pin_unconfirmed"]


def test_request_cannot_set_distances_or_flags(mower, job):
    forged_fields = {"endDistanceM": 1, "flagged": False, "flagReasons": [], "verifiedAt": LONG_AGO}

    completed_job = complete_job(mower, job, endLat=get_lat_north_of_yard(900), **forged_fields)

    assert [completed_job[name] for name in forged_fields] == [900, True, ["distance"], None]


def test_yard_edit_after_the_start_changes_no_evidence(admin, mower, job):
    start_job(mower, job)
    put_yard(admin, job["yardId"], name="Renamed", address="1 Elm Street", lat=10, lng=10, radiusM=50)

    completed_job = complete_job(mower, job)

    assert (completed_job["yard"], completed_job["endDistanceM"]) == (job["yard"], 0)


def test_reset_job_shows_the_current_yard(admin, mower, job):
    start_job(mower, job)
    put_skip(mower, job)
    put_yard(admin, job["yardId"], name="Renamed")

    assert get_json(put_job(admin, job, "scheduled"))["yard"]["name"] == "Renamed"
