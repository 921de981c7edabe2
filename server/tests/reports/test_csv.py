import csv
import io
from datetime import timedelta

from swath.models import Issue, Note
from tests.stored_jobs import DEFAULT_START, insert_completed_job, insert_job

HEADER = "date,mower,yard,address,status,started,completed,minutes,startDistanceM,endDistanceM,flagged,issues,notes"  # noqa: E501


def export_csv(admin):
    return admin.get("/reports/csv", params={"from": "2026-01-01", "to": "2026-12-31"})


def export_rows(admin):
    return list(csv.DictReader(io.StringIO(export_csv(admin).content.decode("utf-8-sig"), newline="")))


def test_empty_range_exports_the_byte_order_mark_and_header(admin):
    assert export_csv(admin).content == f"\ufeff{HEADER}\r\n".encode()


def test_completed_job_has_local_times_and_rounded_figures(admin, mower, database):
    insert_completed_job(database, mower, minutes=24.25)

    assert export_rows(admin) == [
        {
            "date": "2026-06-09",
            "mower": "Luis Mower",
            "yard": "Okafor residence",
            "address": "58 Juniper Lane",
            "status": "completed",
            "started": "2026-06-09 09:00:00",
            "completed": "2026-06-09 09:24:15",
            "minutes": "24.3",
            "startDistanceM": "9.0",
            "endDistanceM": "14.3",
            "flagged": "false",
            "issues": "",
            "notes": "",
        }
    ]


def test_rows_are_oldest_first(admin, mower, database):
    insert_completed_job(database, mower, completed_at="2026-06-10T10:00:00-05:00")
    insert_completed_job(database, mower, completed_at="2026-06-09T10:00:00-05:00")

    assert [row["date"] for row in export_rows(admin)] == ["2026-06-09", "2026-06-10"]


def test_minutes_are_elapsed_time_across_a_daylight_saving_change(admin, mower, database):
    insert_completed_job(database, mower, completed_at="2026-03-08T03:10:00-05:00", minutes=20)

    [row] = export_rows(admin)

    assert (row["started"], row["minutes"]) == ("2026-03-08 01:50:00", "20.0")


def test_negative_duration_is_blank(admin, mower, database):
    insert_completed_job(database, mower, minutes=-10)

    assert export_rows(admin)[0]["minutes"] == ""


def test_skip_reason_precedes_the_notes(admin, mower, database):
    job = insert_job(database, mower, status="skipped", skipped_at=DEFAULT_START, skip_reason="Gate locked")
    database.insert(Note(job_id=job.id, author_id=mower.id, text="Rang twice"))

    assert export_rows(admin)[0]["notes"] == "Gate locked; Rang twice"


def test_issues_are_listed_with_their_types(admin, mower, database):
    job = insert_job(database, mower)
    database.insert(
        Issue(job_id=job.id, type="gate_locked", text="", created_at=DEFAULT_START),
        Issue(job_id=job.id, type="dog", text="Loose", created_at=DEFAULT_START + timedelta(minutes=1)),
    )

    assert export_rows(admin)[0]["issues"] == "gate locked; dog: Loose"


def test_formula_in_a_yard_name_is_escaped(admin, mower, database):
    insert_job(database, mower, yard={"name": "=1+1"})

    assert export_rows(admin)[0]["yard"] == "'=1+1"


def test_gate_code_is_absent(admin, mower, database):
    insert_completed_job(database, mower, yard={"gate_code": "4471#"})

    assert "4471#" not in export_csv(admin).text
