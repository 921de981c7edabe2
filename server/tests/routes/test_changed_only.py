import pytest

from tests.company import create_mower
from tests.field_work import create_job, get_date, get_json, put_note, put_yard, remove_job


@pytest.fixture
def job(admin, mower):
    return create_job(admin, mower)


@pytest.fixture
def etag(admin, other_mower, job):
    create_job(admin, other_mower)
    return request_changed_routes(admin, "").headers["ETag"]


def request_changed_routes(user, etag, *, is_changed_only=True):
    parameters = {"from": get_date(), "to": get_date(), "changedOnly": is_changed_only}
    return user.get("/routes", params=parameters, headers={"If-None-Match": etag})


def get_listed_mower_ids(response):
    return {route["mowerId"] for route in get_json(response)["items"]}


@pytest.mark.parametrize("prefix", ["", "W/"])
def test_only_the_routes_of_a_changed_mower_are_listed(admin, mower, job, etag, prefix):
    put_note(mower, job)

    assert get_listed_mower_ids(request_changed_routes(admin, prefix + etag)) == {str(mower.id)}


def test_other_members_are_reported_as_unchanged(admin, mower, other_mower, job, etag):
    put_note(mower, job)

    body = get_json(request_changed_routes(admin, etag))

    assert set(body["unchangedMowerIds"]) == {str(admin.id), str(other_mower.id)}


def test_etag_of_a_partial_response_is_current(admin, mower, job, etag):
    put_note(mower, job)

    next_etag = request_changed_routes(admin, etag).headers["ETag"]

    assert request_changed_routes(admin, next_etag).status_code == 304


def test_emptied_route_is_listed(admin, mower, job, etag):
    remove_job(admin, mower, job)

    [route] = get_json(request_changed_routes(admin, etag))["items"]

    assert route["jobs"] == []


def test_every_route_is_listed_without_changed_only(admin, mower, job, etag):
    put_note(mower, job)

    assert len(get_listed_mower_ids(request_changed_routes(admin, etag, is_changed_only=False))) == 2


def test_every_route_is_listed_after_a_yard_edit(admin, job, etag):
    put_yard(admin, job["yardId"], gateCode="9999")

    assert len(get_listed_mower_ids(request_changed_routes(admin, etag))) == 2


def test_every_route_is_listed_after_a_member_joins(admin, etag):
    create_mower(admin)

    assert len(get_listed_mower_ids(request_changed_routes(admin, etag))) == 2


@pytest.mark.parametrize("malformed_etag", ["*", '""', '"..."', '"0.0.0.0"'])
def test_every_route_is_listed_for_a_malformed_etag(admin, etag, malformed_etag):
    assert len(get_listed_mower_ids(request_changed_routes(admin, malformed_etag))) == 2
