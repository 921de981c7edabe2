from uuid import UUID, uuid4, uuid5

import pytest

from swath.models import Yard
from tests.field_work import (
    LONG_AGO,
    complete_job,
    create_job,
    create_jobs,
    create_yard_ids,
    generate_updated_at,
    get_json,
    put_route,
    put_skip,
    put_yard,
    start_job,
)
from tests.support import get_error


@pytest.fixture
def yard_ids(admin):
    return create_yard_ids(admin, 3)


def get_stops(response):
    jobs = get_json(response)["jobs"]
    assert [job["sequence"] for job in jobs] == list(range(1, len(jobs) + 1))
    return [job["yardId"] for job in jobs]


def test_job_ids_are_derived_from_the_route_and_yard(admin, mower, yard_ids):
    route = get_json(put_route(admin, mower, yard_ids))

    assert [job["id"] for job in route["jobs"]] == [
        str(uuid5(UUID(route["id"]), yard_id)) for yard_id in yard_ids
    ]


def test_route_id_must_match_the_mower_and_date(admin, mower, other_mower):
    assert "id" in put_route(admin, mower, [], mowerId=str(other_mower.id)).json()["fields"]


def test_reorder_renumbers_the_jobs(admin, mower, yard_ids):
    put_route(admin, mower, yard_ids)

    assert get_stops(put_route(admin, mower, yard_ids[::-1])) == yard_ids[::-1]


def test_removal_leaves_no_gap(admin, mower, yard_ids):
    put_route(admin, mower, yard_ids)

    assert get_stops(put_route(admin, mower, [], removed=yard_ids[:1])) == yard_ids[1:]


def test_unmentioned_jobs_stay_after_the_listed_ones(admin, mower, yard_ids):
    first, second, third = yard_ids
    put_route(admin, mower, [first, second])

    assert get_stops(put_route(admin, mower, [third])) == [third, first, second]


@pytest.mark.parametrize("work_job", [start_job, complete_job, put_skip])
def test_only_scheduled_jobs_are_removed(admin, mower, work_job):
    job = create_job(admin, mower)
    work_job(mower, job)

    assert get_stops(put_route(admin, mower, [], removed=[job["yardId"]])) == [job["yardId"]]


def test_removed_yard_can_be_added_again(admin, mower, yard_ids):
    put_route(admin, mower, yard_ids)
    put_route(admin, mower, [], removed=yard_ids)

    assert get_stops(put_route(admin, mower, yard_ids[1:])) == yard_ids[1:]


def test_stale_write_only_appends_its_new_yards(admin, mower, yard_ids):
    first, second, third = yard_ids
    put_route(admin, mower, [first, second])

    response = put_route(admin, mower, [third, second], removed=[first], updatedAt=LONG_AGO)

    assert get_stops(response) == [first, second, third]


def test_repeated_write_does_not_undo_a_later_removal(admin, mower, yard_ids):
    put_route(admin, mower, yard_ids, updatedAt=LONG_AGO)
    put_route(admin, mower, [], removed=yard_ids[:1])

    assert get_stops(put_route(admin, mower, yard_ids, updatedAt=LONG_AGO)) == yard_ids[1:]


def test_stale_move_returns_a_yard_that_was_removed_before_it(admin, mower, yard_ids):
    first, second, third = yard_ids
    put_route(admin, mower, yard_ids)
    put_route(admin, mower, [], removed=[first])
    offline_time = generate_updated_at()
    put_route(admin, mower, [third, second])

    assert get_stops(put_route(admin, mower, [first], updatedAt=offline_time)) == [third, second, first]


def test_yard_cannot_be_listed_twice(admin, mower, yard_ids):
    assert get_error(put_route(admin, mower, yard_ids * 2)) == (422, "validation_failed")


def test_yard_cannot_be_both_listed_and_removed(admin, mower, yard_ids):
    assert get_error(put_route(admin, mower, yard_ids, removed=yard_ids)) == (422, "validation_failed")


def test_archived_yard_cannot_be_added(admin, mower):
    yard = get_json(put_yard(admin, archived=True))

    assert get_error(put_route(admin, mower, [yard["id"]])) == (409, "yard_archived")


def test_route_with_a_finished_job_of_an_archived_yard_can_be_reordered(admin, mower):
    first_job, second_job = create_jobs(admin, mower, 2)
    complete_job(mower, first_job)
    get_json(put_yard(admin, first_job["yardId"], archived=True))

    new_order = [second_job["yardId"], first_job["yardId"]]
    assert get_stops(put_route(admin, mower, new_order)) == new_order


def test_yard_of_another_organization_cannot_be_added(admin, mower, foreign_admin):
    assert get_error(put_route(admin, mower, create_yard_ids(foreign_admin, 1))) == (404, "not_found")


def test_route_holds_100_stops(admin, mower, database):
    yards = [Yard(id=uuid4(), org_id=admin.org_id, name="Yard", address="1 Elm Street") for _ in range(101)]
    database.insert(*yards)
    *yard_ids, extra_yard_id = [str(yard.id) for yard in yards]

    assert get_stops(put_route(admin, mower, yard_ids)) == yard_ids
    assert get_error(put_route(admin, mower, [extra_yard_id])) == (422, "too_many_stops")


def test_deactivated_mower_gets_no_new_job(admin, mower, yard_ids):
    admin.patch(f"/team/{mower.id}", json={"status": "deactivated"})

    assert get_error(put_route(admin, mower, yard_ids)) == (409, "mower_deactivated")


def test_jobs_of_a_deactivated_mower_can_be_removed(admin, mower, yard_ids):
    put_route(admin, mower, yard_ids)
    admin.patch(f"/team/{mower.id}", json={"status": "deactivated"})

    assert get_stops(put_route(admin, mower, [], removed=yard_ids)) == []


def test_changed_route_notifies_its_mower_once(admin, mower, yard_ids, take_tasks):
    put_route(admin, mower, yard_ids)

    assert [arguments["user_id"] for _name, arguments in take_tasks()] == [str(mower.id)]


def test_unchanged_route_notifies_nobody(admin, mower, yard_ids, take_tasks):
    put_route(admin, mower, yard_ids)
    take_tasks()

    get_json(put_route(admin, mower, yard_ids))

    assert take_tasks() == []


def test_write_of_a_batch_can_suppress_its_notification(admin, mower, yard_ids, take_tasks):
    get_json(put_route(admin, mower, yard_ids, shouldNotify=False))

    assert take_tasks() == []


def test_admin_is_not_notified_of_their_own_change(admin, yard_ids, take_tasks):
    get_json(put_route(admin, admin, yard_ids))

    assert take_tasks() == []
