from datetime import date, datetime, timedelta

import pytest

from swath.models import Photo
from swath.reports.schemas import MAX_RANGE_DAYS
from tests.stored_jobs import DEFAULT_START, insert_completed_job, insert_job

JUNE = {"from": "2026-06-01", "to": "2026-06-30"}
PATHS = ["/reports", "/reports/csv"]


def get_report(admin, **params):
    response = admin.get("/reports", params=JUNE | params)
    assert response.status_code == 200, response.text
    return response.json()


def get_row_dates(admin, from_date, to_date):
    return [row["date"] for row in get_report(admin, **{"from": from_date, "to": to_date})["items"]]


def get_job_ids(report):
    return [row["jobId"] for row in report["items"]]


def test_totals_count_jobs_by_outcome(admin, mower, database):
    insert_completed_job(database, mower, minutes=20)
    insert_completed_job(database, mower, minutes=25, flagged=True)
    insert_job(database, mower, status="skipped", skipped_at=DEFAULT_START)
    insert_job(database, mower)

    assert get_report(admin)["totals"] == {
        "jobCount": 4,
        "completedCount": 2,
        "skippedCount": 1,
        "flaggedCount": 1,
        "averageMinutes": 22.5,
    }


def test_empty_range_has_no_average(admin):
    assert get_report(admin)["totals"]["averageMinutes"] is None


def test_negative_duration_is_outside_the_average(admin, mower, database):
    insert_completed_job(database, mower, minutes=20)
    insert_completed_job(database, mower, minutes=-10)

    assert get_report(admin)["totals"]["averageMinutes"] == 20


def test_days_include_dates_without_jobs(admin, mower, database):
    insert_completed_job(database, mower)

    assert get_report(admin, **{"from": "2026-06-08", "to": "2026-06-10"})["days"] == [
        {"date": "2026-06-08", "completedCount": 0},
        {"date": "2026-06-09", "completedCount": 1},
        {"date": "2026-06-10", "completedCount": 0},
    ]


def test_job_completed_at_2350_belongs_to_its_local_date(admin, mower, database):
    insert_completed_job(database, mower, completed_at="2026-06-09T23:50:00-05:00")

    assert get_row_dates(admin, "2026-06-01", "2026-06-30") == ["2026-06-09"]


@pytest.mark.parametrize(
    ("completed_at", "expected_dates"),
    [
        ("2026-05-31T23:59:59.999-05:00", []),
        ("2026-06-01T00:00:00-05:00", ["2026-06-01"]),
        ("2026-06-30T23:59:59.999-05:00", ["2026-06-30"]),
        ("2026-07-01T00:00:00-05:00", []),
    ],
)
def test_range_includes_both_of_its_dates(admin, mower, database, completed_at, expected_dates):
    insert_completed_job(database, mower, completed_at=completed_at)

    assert get_row_dates(admin, "2026-06-01", "2026-06-30") == expected_dates


def test_day_on_which_daylight_saving_ends_has_25_hours(admin, mower, database):
    insert_completed_job(database, mower, completed_at="2026-11-01T00:10:00-05:00")
    insert_completed_job(database, mower, completed_at="2026-11-01T23:50:00-06:00")

    assert get_row_dates(admin, "2026-11-01", "2026-11-01") == ["2026-11-01", "2026-11-01"]


def test_day_on_which_daylight_saving_starts_has_23_hours(admin, mower, database):
    insert_completed_job(database, mower, completed_at="2026-03-09T00:10:00-05:00")

    assert get_row_dates(admin, "2026-03-08", "2026-03-08") == []


def test_skipped_job_is_dated_by_its_skip(admin, mower, database):
    skipped_at = datetime.fromisoformat("2026-06-11T08:00:00-05:00")
    insert_job(database, mower, status="skipped", skipped_at=skipped_at)

    assert get_row_dates(admin, "2026-06-01", "2026-06-30") == ["2026-06-11"]


def test_unfinished_job_is_dated_by_its_route(admin, mower, database):
    insert_job(database, mower, date=date(2026, 6, 20))

    assert get_row_dates(admin, "2026-06-01", "2026-06-30") == ["2026-06-20"]


def test_removed_job_is_absent(admin, mower, database):
    insert_job(database, mower, removed_at=DEFAULT_START)

    assert get_report(admin)["items"] == []


def test_started_job_keeps_the_address_it_had_at_the_start(admin, mower, database):
    insert_completed_job(database, mower, yard={"address": "1 New Road"}, snapshot_address="2 Old Road")

    assert get_report(admin)["items"][0]["address"] == "2 Old Road"


def test_row_has_the_first_before_photo_and_the_last_after_photo(admin, mower, database):
    job = insert_completed_job(database, mower)
    photos = [
        Photo(job_id=job.id, kind=kind, storage_key="key", taken_at=DEFAULT_START + timedelta(minutes=index))
        for index, kind in enumerate(["before", "before", "after", "after", "issue"])
    ]
    database.insert(*photos)

    [row] = get_report(admin)["items"]

    assert (row["beforePhotoId"], row["afterPhotoId"]) == (str(photos[0].id), str(photos[3].id))


def test_mower_filter_selects_that_mowers_jobs(admin, mower, other_mower, database):
    job = insert_completed_job(database, mower)
    insert_completed_job(database, other_mower)

    assert get_job_ids(get_report(admin, mowerId=str(mower.id))) == [str(job.id)]


def test_yard_filter_selects_that_yards_jobs(admin, mower, database):
    job = insert_completed_job(database, mower)
    insert_completed_job(database, mower)

    assert get_job_ids(get_report(admin, yardId=str(job.yard_id))) == [str(job.id)]


def test_rows_are_newest_first(admin, mower, database):
    earlier_job = insert_completed_job(database, mower, completed_at="2026-06-09T10:00:00-05:00")
    later_job = insert_completed_job(database, mower, completed_at="2026-06-09T11:00:00-05:00")

    assert get_job_ids(get_report(admin)) == [str(later_job.id), str(earlier_job.id)]


def test_pages_cover_jobs_with_equal_times_once_each(admin, mower, database):
    jobs = [insert_completed_job(database, mower) for _ in range(3)]

    first_page = get_report(admin, limit=2)
    second_page = get_report(admin, limit=2, cursor=first_page["nextCursor"])

    assert sorted(get_job_ids(first_page) + get_job_ids(second_page)) == sorted(str(job.id) for job in jobs)


def test_full_last_page_has_no_cursor(admin, mower, database):
    insert_completed_job(database, mower)

    assert get_report(admin, limit=1)["nextCursor"] is None


def test_malformed_cursor_is_refused(admin):
    response = admin.get("/reports", params=JUNE | {"cursor": "abc"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(
    ("day_count", "expected_status"), [(0, 422), (1, 200), (MAX_RANGE_DAYS, 200), (MAX_RANGE_DAYS + 1, 422)]
)
def test_range_length_is_limited(admin, path, day_count, expected_status):
    to_date = date(2026, 1, 1) + timedelta(days=day_count - 1)

    response = admin.get(path, params={"from": "2026-01-01", "to": to_date.isoformat()})

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", PATHS)
def test_other_organization_sees_no_jobs(foreign_admin, mower, database, path):
    insert_completed_job(database, mower)

    response = foreign_admin.get(path, params=JUNE | {"mowerId": str(mower.id)})

    assert (response.status_code, "Juniper" in response.text) == (200, False)


def test_job_with_an_unconfirmed_pin_has_no_distances(admin, mower, database):
    insert_completed_job(database, mower, snapshot_is_pin_confirmed=False)

    [row] = admin.get("/reports", params=JUNE).json()["items"]

    assert (row["startDistanceM"], row["endDistanceM"]) == (None, None)
