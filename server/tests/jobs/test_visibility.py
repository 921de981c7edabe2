"""What a mower may see of a yard: its gate code, and the after photo of its previous visit."""

import pytest

from tests.field_work import (
    complete_job,
    create_job,
    get_date,
    get_job,
    get_json,
    get_route_jobs,
    remove_job,
    start_job,
)

pytestmark = pytest.mark.usefixtures("midday_clock")


@pytest.mark.parametrize(
    ("day_offset", "expected_code"), [(-2, None), (-1, "4471"), (0, "4471"), (7, "4471")]
)
def test_mower_gets_gate_codes_from_yesterday_on(admin, mower, day_offset, expected_code):
    job = create_job(admin, mower, date=get_date(day_offset))

    [listed_job] = get_json(mower.get("/jobs"))["items"]
    views = [get_job(mower, job), listed_job, *get_route_jobs(mower, job["date"])]

    assert [view["yard"]["gateCode"] for view in views] == [expected_code] * 3


def test_mower_keeps_the_gate_code_of_an_old_running_job(admin, mower):
    job = create_job(admin, mower, date=get_date(-5))

    assert start_job(mower, job)["yard"]["gateCode"] == "4471"


def test_mower_loses_the_gate_code_of_a_removed_job(admin, mower, job):
    remove_job(admin, mower, job)

    assert get_job(mower, job)["yard"]["gateCode"] is None


def test_admin_gets_the_gate_code_of_any_job(admin, mower):
    assert create_job(admin, mower, date=get_date(-30))["yard"]["gateCode"] == "4471"


@pytest.fixture
def visit_yard(admin, other_mower, job):
    """Let another mower complete an earlier job at the yard of `job`, and return its photo ids by kind."""

    def visit_yard(day_offset):
        visit = create_job(admin, other_mower, yard_id=job["yardId"], date=get_date(day_offset))
        return {photo["kind"]: photo["id"] for photo in complete_job(other_mower, visit)["photos"]}

    return visit_yard


def test_job_names_the_after_photo_of_the_latest_visit(mower, job, visit_yard):
    latest_photo_ids = visit_yard(-7)
    visit_yard(-14)

    assert get_job(mower, job)["previousAfterPhotoId"] == latest_photo_ids["after"]


def test_mower_can_download_the_previous_after_photo(mower, visit_yard):
    assert mower.get(f"/photos/{visit_yard(-7)['after']}").status_code == 200


def test_mower_cannot_download_the_previous_before_photo(mower, visit_yard):
    assert mower.get(f"/photos/{visit_yard(-7)['before']}").status_code == 404


def test_mower_cannot_download_an_older_after_photo(mower, visit_yard):
    visit_yard(-7)

    assert mower.get(f"/photos/{visit_yard(-14)['after']}").status_code == 404


def test_access_to_the_previous_photo_ends_with_the_job(admin, mower, job, visit_yard):
    photo_ids = visit_yard(-7)
    remove_job(admin, mower, job)

    assert mower.get(f"/photos/{photo_ids['after']}").status_code == 404
