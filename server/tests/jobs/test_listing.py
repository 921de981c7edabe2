import pytest

from tests.field_work import (
    complete_job,
    create_job,
    create_jobs,
    get_date,
    get_json,
    put_issue,
    put_skip,
    remove_job,
)

pytestmark = pytest.mark.usefixtures("midday_clock")


def list_job_ids(user, path="/jobs", **parameters):
    return [job["id"] for job in get_json(user.get(path, params=parameters))["items"]]


def test_history_pages_hold_every_job_once_latest_first(admin, mower):
    jobs = [job for offset in (-1, 0) for job in create_jobs(admin, mower, 3, date=get_date(offset))]

    pages = [get_json(admin.get("/jobs", params={"limit": 2}))]
    while pages[-1]["nextCursor"]:
        pages.append(get_json(admin.get("/jobs", params={"limit": 2, "cursor": pages[-1]["nextCursor"]})))

    expected_jobs = sorted(jobs, key=lambda job: (job["date"], job["id"]), reverse=True)
    assert [page["items"] for page in pages] == [expected_jobs[:2], expected_jobs[2:4], expected_jobs[4:]]


@pytest.mark.parametrize("name", ["yardId", "mowerId", "status"])
def test_history_filters_by_field(admin, other_mower, job, name):
    put_skip(other_mower, create_job(admin, other_mower))

    assert list_job_ids(admin, **{name: job[name]}) == [job["id"]]


def test_history_date_range_is_inclusive(admin, mower):
    jobs = [create_job(admin, mower, date=get_date(offset)) for offset in range(4)]

    assert list_job_ids(admin, **{"from": get_date(1), "to": get_date(2)}) == [jobs[2]["id"], jobs[1]["id"]]


def test_history_omits_removed_jobs(admin, mower, job):
    remove_job(admin, mower, job)

    assert list_job_ids(admin) == []


def test_malformed_cursor_is_refused(admin):
    assert "cursor" in admin.get("/jobs", params={"cursor": "page-2"}).json()["fields"]


def test_review_lists_a_flagged_job_until_it_is_verified(admin, mower, job):
    complete_job(mower, job, endAccuracyM=500)
    assert list_job_ids(admin, "/jobs/review") == [job["id"]]

    admin.put(f"/jobs/{job['id']}/verification")
    assert list_job_ids(admin, "/jobs/review") == []


def test_review_lists_an_issue_until_it_is_resolved(admin, mower, job):
    issue = get_json(put_issue(mower, job))
    assert list_job_ids(admin, "/jobs/review") == [job["id"]]

    admin.put(f"/issues/{issue['id']}/resolution")
    assert list_job_ids(admin, "/jobs/review") == []


def test_review_keeps_the_open_issue_of_a_removed_job(admin, mower, job):
    put_issue(mower, job)
    remove_job(admin, mower, job)

    assert list_job_ids(admin, "/jobs/review") == [job["id"]]


def test_review_lists_unfinished_jobs_before_today(admin, mower, job):
    overdue_job, completed_job, removed_job = create_jobs(admin, mower, 3, date=get_date(-1))
    complete_job(mower, completed_job)
    remove_job(admin, mower, removed_job)

    assert list_job_ids(admin, "/jobs/review") == [overdue_job["id"]]
