from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import event

from swath.models import User
from tests.field_work import (
    complete_job,
    create_job,
    create_jobs,
    get_date,
    get_job,
    get_route_jobs,
    post_photo,
    put_issue,
    put_note,
    put_skip,
    put_yard,
    remove_job,
    request_routes,
    start_job,
)

pytestmark = pytest.mark.usefixtures("midday_clock")

VISIBLE_CHANGES = {
    "added job": lambda admin, mower, job: create_job(admin, mower),
    "removed job": remove_job,
    "yard edit": lambda admin, mower, job: put_yard(admin, job["yardId"], gateCode="9999"),
    "photo": lambda admin, mower, job: post_photo(mower, job),
    "note": lambda admin, mower, job: put_note(admin, job),
    "issue": lambda admin, mower, job: put_issue(mower, job),
    "skip": lambda admin, mower, job: put_skip(admin, job),
    "resolution": lambda admin, mower, job: admin.put(f"/issues/{job['issues'][0]['id']}/resolution"),
    "mower name": lambda admin, mower, job: mower.patch("/auth/me", json={"displayName": "Luis O."}),
}


@pytest.fixture
def job(admin, mower):
    job = create_job(admin, mower)
    put_issue(mower, job)
    return get_job(admin, job)


@pytest.fixture
def count_queries(client):
    engine = client.app.state.database.autocommit_engine.sync_engine

    @contextmanager
    def record_statements():
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        yield statements
        event.remove(engine, "before_cursor_execute", record_statement)

    def count_queries(send_request):
        send_request()  # The first poll also records the sync time.
        with record_statements() as statements:
            send_request()
        # The outbox relay polls on the same engine.
        return sum("pending_tasks" not in statement for statement in statements)

    return count_queries


def get_etag(user, date=None):
    return request_routes(user, date).headers["ETag"]


@pytest.mark.parametrize("prefix", ["", "W/"])
def test_unchanged_poll_is_not_modified(mower, job, prefix):
    response = request_routes(mower, etag=prefix + get_etag(mower))

    assert (response.status_code, response.content) == (304, b"")


def test_routes_stay_out_of_http_caches(mower):
    assert request_routes(mower).headers["Cache-Control"] == "no-store"


def test_unchanged_poll_runs_one_query(mower, job, count_queries):
    etag = get_etag(mower)

    assert count_queries(lambda: request_routes(mower, etag=etag)) == 1


def test_full_day_runs_two_queries(mower, job, count_queries):
    assert count_queries(lambda: request_routes(mower)) == 2


@pytest.mark.parametrize("apply_change", VISIBLE_CHANGES.values(), ids=VISIBLE_CHANGES.keys())
def test_visible_change_alters_the_etag(admin, mower, job, apply_change):
    etags = [(user, get_etag(user)) for user in (admin, mower)]

    apply_change(admin, mower, job)

    assert [request_routes(user, etag=etag).status_code for user, etag in etags] == [200, 200]


def test_work_of_another_mower_keeps_the_etag(admin, mower, other_mower, job):
    etag = get_etag(mower)

    complete_job(other_mower, create_job(admin, other_mower))

    assert get_etag(mower) == etag


def test_new_previous_visit_alters_the_etag(admin, mower, other_mower, job):
    earlier_job = create_job(admin, other_mower, yard_id=job["yardId"], date=get_date(-7))
    etag = get_etag(mower)

    complete_job(other_mower, earlier_job)

    assert get_etag(mower) != etag


def test_gate_code_expires_at_local_midnight_despite_the_etag(admin, mower):
    create_job(admin, mower, date="2030-06-01")
    midnight = datetime(2030, 6, 3, 5, tzinfo=UTC)
    with time_machine.travel(midnight - timedelta(seconds=30)):
        last_response = request_routes(mower, "2030-06-01")
    with time_machine.travel(midnight):
        response = request_routes(mower, "2030-06-01", etag=last_response.headers["ETag"])

    assert '"gateCode":"4471"' in last_response.text
    assert '"gateCode":null' in response.text


def test_etag_of_another_range_does_not_match(mower):
    assert get_etag(mower, get_date(1)) != get_etag(mower)


def test_poll_includes_an_earlier_route_with_a_running_job(admin, mower, job):
    create_job(admin, mower, date=get_date(-2))
    running_job = start_job(mower, create_job(admin, mower, date=get_date(-3)))

    assert [listed_job["id"] for listed_job in get_route_jobs(mower)] == [running_job["id"], job["id"]]


@pytest.mark.parametrize(("day_count", "expected_status"), [(0, 422), (1, 200), (42, 200), (43, 422)])
def test_range_covers_1_to_42_days(admin, day_count, expected_status):
    response = admin.get("/routes", params={"from": get_date(1), "to": get_date(day_count)})

    assert response.status_code == expected_status


def test_poll_records_the_sync_time(mower, database):
    request_routes(mower)

    assert datetime.now(UTC) - database.get(User, mower.id).last_synced_at < timedelta(minutes=1)


@pytest.mark.parametrize(
    "path", [f"/routes?from={get_date(-1)}&to={get_date(1)}", "/jobs", "/jobs/review", "/yards"]
)
def test_query_count_is_independent_of_row_count(admin, other_mower, job, count_queries, path):
    query_count = count_queries(lambda: admin.get(path))
    for added_job in create_jobs(admin, other_mower, 3):
        complete_job(other_mower, added_job)
        put_issue(other_mower, added_job)

    assert count_queries(lambda: admin.get(path)) == query_count
