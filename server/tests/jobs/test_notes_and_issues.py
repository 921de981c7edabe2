import pytest

from tests.field_work import add_photos, complete_job, create_job, get_job, get_json, put_issue, put_note
from tests.support import get_error

RECORD_KINDS = pytest.mark.parametrize(
    ("put_record", "list_name"), [(put_note, "notes"), (put_issue, "issues")]
)


@RECORD_KINDS
def test_repeated_id_keeps_the_first_record(mower, job, put_record, list_name):
    record = get_json(put_record(mower, job))

    assert get_json(put_record(mower, job, record["id"], text="Changed")) == record
    assert get_job(mower, job)[list_name] == [record]


@RECORD_KINDS
def test_late_record_is_accepted_for_a_completed_job(mower, job, put_record, list_name):
    complete_job(mower, job)

    record = get_json(put_record(mower, job))

    assert get_job(mower, job)[list_name] == [record]


@pytest.mark.parametrize("put_record", [put_note, put_issue])
def test_id_of_another_jobs_record_is_refused(admin, mower, other_mower, job, put_record):
    record = get_json(put_record(mower, job))

    response = put_record(other_mower, create_job(admin, other_mower), record["id"])

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (1, 200), (1000, 200), (1001, 422)])
def test_note_has_1_to_1000_characters(mower, job, length, expected_status):
    assert put_note(mower, job, text="ñ" * length).status_code == expected_status


def test_note_names_its_author(admin, job):
    assert get_json(put_note(admin, job))["authorName"] == "Dana Admin"


def test_issue_needs_no_text(mower, job):
    assert get_json(put_issue(mower, job, text=None))["text"] == ""


def test_issue_refers_to_a_stored_photo(mower, job):
    [photo] = add_photos(mower, job, "issue")

    assert get_json(put_issue(mower, job, photoId=photo["id"]))["photoId"] == photo["id"]


def test_issue_cannot_refer_to_another_jobs_photo(admin, mower, job):
    [photo] = add_photos(mower, create_job(admin, mower), "issue")

    assert get_error(put_issue(mower, job, photoId=photo["id"])) == (422, "issue_photo_not_found")


def test_resolution_is_idempotent(admin, mower, job):
    issue = get_json(put_issue(mower, job))

    first, second = (get_json(admin.put(f"/issues/{issue['id']}/resolution")) for _ in range(2))

    assert (first["status"], first["resolvedBy"]) == ("resolved", str(admin.id))
    assert second == first


def test_repeated_issue_does_not_reopen_it(admin, mower, job):
    issue = get_json(put_issue(mower, job))
    admin.put(f"/issues/{issue['id']}/resolution")

    assert get_json(put_issue(mower, job, issue["id"]))["status"] == "resolved"
