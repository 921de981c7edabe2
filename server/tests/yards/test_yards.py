from datetime import UTC, datetime, timedelta

import pytest

from tests.field_work import LONG_AGO, complete_job, create_job, get_date, get_json, put_yard, start_job
from tests.support import get_error


def list_yards(admin):
    return get_json(admin.get("/yards"))["items"]


def build_schedule(mower, **fields):
    defaults = {"weekday": 2, "intervalWeeks": 2, "firstDate": "2030-06-04", "isPaused": False, "sequence": 3}
    return {"mowerId": str(mower.id)} | defaults | fields


def test_saved_yard_is_listed(admin):
    yard = get_json(put_yard(admin))

    assert list_yards(admin) == [yard]


def test_radius_defaults_to_150_m(admin):
    assert get_json(put_yard(admin))["radiusM"] == 150


def test_yards_are_listed_by_name_ignoring_case(admin):
    for name in ("Cole", "abbott", "Bell"):
        put_yard(admin, name=name)

    assert [yard["name"] for yard in list_yards(admin)] == ["abbott", "Bell", "Cole"]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": "n" * 81},
        {"address": ""},
        {"notes": "n" * 1001},
        {"lat": 90.1},
        {"lng": None},
        {"lat": None, "lng": None, "isPinConfirmed": True},
        {"radiusM": 24},
        {"radiusM": 5001},
    ],
)
def test_invalid_yard_is_refused(admin, fields):
    assert get_error(put_yard(admin, **fields)) == (422, "validation_failed")


def test_texts_at_their_limits_are_accepted(admin):
    assert put_yard(admin, name="n" * 80, address="a" * 200, notes="n" * 1000).status_code == 200


def test_newer_write_replaces_the_yard(admin):
    yard = get_json(put_yard(admin))

    assert get_json(put_yard(admin, yard["id"], gateCode="0042"))["gateCode"] == "0042"


def test_stale_write_returns_the_stored_yard(admin):
    yard = get_json(put_yard(admin))

    assert get_json(put_yard(admin, yard["id"], name="Old name", updatedAt=LONG_AGO)) == yard


def test_future_timestamp_is_clamped(admin):
    yard = get_json(put_yard(admin, updatedAt="2099-01-01T00:00:00Z"))

    assert datetime.fromisoformat(yard["updatedAt"]) <= datetime.now(UTC)


def test_archive_is_refused_with_the_blocking_jobs(admin, mower):
    job = create_job(admin, mower)

    response = put_yard(admin, job["yardId"], archived=True)

    assert get_error(response) == (409, "yard_has_scheduled_jobs")
    assert response.json()["jobs"] == [{name: job[name] for name in ("id", "date", "mowerId", "mowerName")}]


def test_running_job_blocks_the_archive(admin, mower):
    job = start_job(mower, create_job(admin, mower))

    assert put_yard(admin, job["yardId"], archived=True).status_code == 409


def test_archived_yard_can_be_restored(admin):
    yard = get_json(put_yard(admin, archived=True))

    assert not get_json(put_yard(admin, yard["id"], archived=False))["archived"]


def test_schedule_is_replaced(admin, mower, other_mower):
    yard = get_json(put_yard(admin, schedule=build_schedule(mower)))
    schedule = build_schedule(other_mower, isPaused=True)

    assert get_json(put_yard(admin, yard["id"], schedule=schedule))["schedule"] == schedule


def test_omitted_schedule_is_kept(admin, mower):
    yard = get_json(put_yard(admin, schedule=build_schedule(mower)))

    assert get_json(put_yard(admin, yard["id"]))["schedule"] == build_schedule(mower)


def test_null_schedule_is_deleted(admin, mower):
    yard = get_json(put_yard(admin, schedule=build_schedule(mower)))

    assert get_json(put_yard(admin, yard["id"], schedule=None))["schedule"] is None


def test_schedule_cannot_name_a_member_of_another_organization(admin, foreign_admin):
    assert "schedule.mowerId" in put_yard(admin, schedule=build_schedule(foreign_admin)).json()["fields"]


def test_last_mowed_date_is_in_the_organizations_zone(admin, mower):
    complete_job(mower, create_job(admin, mower), completedAt="2024-06-04T23:50:00-05:00")

    assert list_yards(admin)[0]["lastMowedDate"] == "2024-06-04"


def test_last_mowed_date_supports_an_older_zone_name(admin, mower):
    complete_job(mower, create_job(admin, mower), completedAt="2024-06-04T19:00:00Z")
    get_json(admin.patch("/organization", json={"timeZone": "Asia/Calcutta"}))

    assert list_yards(admin)[0]["lastMowedDate"] == "2024-06-05"


def test_late_older_completion_keeps_the_last_mowed_date(admin, mower):
    job = create_job(admin, mower)
    complete_job(mower, job, duration=timedelta(days=7))
    complete_job(mower, create_job(admin, mower, yard_id=job["yardId"], date=get_date(-7)))

    assert list_yards(admin)[0]["lastMowedDate"] == "2024-06-11"


def test_unchanged_list_is_not_modified(admin):
    put_yard(admin)
    etag = admin.get("/yards").headers["ETag"]

    assert admin.get("/yards", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    "apply_change",
    [
        pytest.param(lambda admin, job: put_yard(admin), id="new yard"),
        pytest.param(lambda admin, job: put_yard(admin, job["yardId"], name="Renamed"), id="edit"),
        pytest.param(complete_job, id="completion"),
        pytest.param(
            lambda admin, job: admin.patch("/organization", json={"timeZone": "Asia/Tokyo"}), id="time zone"
        ),
    ],
)
def test_visible_change_alters_the_etag(admin, apply_change):
    job = create_job(admin, admin)
    etag = admin.get("/yards").headers["ETag"]

    apply_change(admin, job)

    assert admin.get("/yards", headers={"If-None-Match": etag}).status_code == 200
