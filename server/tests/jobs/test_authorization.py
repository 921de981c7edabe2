"""Every yard, route, job and photo endpoint, for each kind of caller that it must refuse."""

from types import SimpleNamespace

import pytest

from tests.field_work import (
    create_job,
    get_json,
    post_photo,
    put_issue,
    put_note,
    put_route,
    put_skip,
    put_yard,
    request_routes,
)
from tests.support import get_error

ADMIN_ROW_REQUESTS = {
    "PUT /yards/{id}": lambda user, rows: put_yard(user, rows.job["yardId"]),
    "PUT /routes/{id}": lambda user, rows: put_route(user, rows.mower, []),
    "PUT /jobs/{id}/verification": lambda user, rows: user.put(f"/jobs/{rows.job['id']}/verification"),
    "PUT /issues/{id}/resolution": lambda user, rows: user.put(f"/issues/{rows.issue['id']}/resolution"),
}
JOB_ROW_REQUESTS = {
    "GET /jobs/{id}": lambda user, rows: user.get(f"/jobs/{rows.job['id']}"),
    "PUT /jobs/{id}": lambda user, rows: put_skip(user, rows.job),
    "PUT /notes/{id}": lambda user, rows: put_note(user, rows.job),
    "PUT /issues/{id}": lambda user, rows: put_issue(user, rows.job, rows.issue["id"]),
    "POST /photos": lambda user, rows: post_photo(user, rows.job, id=rows.photo["id"]),
    "GET /photos/{id}": lambda user, rows: user.get(f"/photos/{rows.photo['id']}"),
}
ADMIN_LIST_REQUESTS = {
    "GET /yards": lambda user, rows: user.get("/yards"),
    "GET /jobs/review": lambda user, rows: user.get("/jobs/review"),
}
JOB_LIST_REQUESTS = {
    "GET /routes": lambda user, rows: request_routes(user),
    "GET /jobs": lambda user, rows: user.get("/jobs", params={"mowerId": str(rows.mower.id)}),
}


def for_each(requests):
    return pytest.mark.parametrize("send_request", requests.values(), ids=requests.keys())


@pytest.fixture(scope="module")
def rows(create_organization, create_user):
    organization = create_organization()
    admin, mower = create_user(organization, "admin"), create_user(organization, "mower")
    job = create_job(admin, mower)
    return SimpleNamespace(
        mower=mower,
        other_mower=create_user(organization, "mower"),
        deactivated_admin=create_user(organization, "admin", status="deactivated"),
        job=job,
        photo=get_json(post_photo(mower, job)),
        issue=get_json(put_issue(mower, job)),
    )


@for_each(ADMIN_ROW_REQUESTS | JOB_ROW_REQUESTS | ADMIN_LIST_REQUESTS | JOB_LIST_REQUESTS)
def test_anonymous_caller_is_refused(client, rows, send_request):
    assert get_error(send_request(client, rows)) == (401, "not_authenticated")


@for_each(ADMIN_ROW_REQUESTS | JOB_ROW_REQUESTS | ADMIN_LIST_REQUESTS | JOB_LIST_REQUESTS)
def test_deactivated_user_is_refused(rows, send_request):
    assert get_error(send_request(rows.deactivated_admin, rows)) == (403, "user_deactivated")


@for_each(ADMIN_ROW_REQUESTS | ADMIN_LIST_REQUESTS)
def test_mower_is_refused_by_admin_endpoints(rows, send_request):
    assert get_error(send_request(rows.mower, rows)) == (403, "admin_required")


@for_each(JOB_ROW_REQUESTS)
def test_row_of_another_mower_is_not_found(rows, send_request):
    assert get_error(send_request(rows.other_mower, rows)) == (404, "not_found")


@for_each(ADMIN_ROW_REQUESTS | JOB_ROW_REQUESTS)
def test_row_of_another_organization_is_not_found(foreign_admin, rows, send_request):
    assert get_error(send_request(foreign_admin, rows)) == (404, "not_found")


@for_each(JOB_LIST_REQUESTS)
def test_list_omits_another_mower(rows, send_request):
    assert get_json(send_request(rows.other_mower, rows))["items"] == []


@for_each(ADMIN_LIST_REQUESTS | JOB_LIST_REQUESTS)
def test_list_omits_another_organization(foreign_admin, rows, send_request):
    assert get_json(send_request(foreign_admin, rows))["items"] == []
