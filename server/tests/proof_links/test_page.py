import re
from typing import get_args

import pytest

from swath.models import FlagReason, Issue, Note
from swath.proof_links.texts import ENGLISH, SPANISH
from tests.stored_jobs import DEFAULT_START, insert_completed_job


@pytest.fixture
def render_job_page(client, database, mower, create_link):
    def render_job_page(**columns):
        return client.get(create_link(insert_completed_job(database, mower, **columns))["url"]).text

    return render_job_page


@pytest.mark.parametrize(
    "expected_text",
    [
        "Green Acres",
        "58 Juniper Lane",
        "Tuesday, June 9, 2026",
        "9:00 AM",
        "9:30 AM",
        "30 min",
        "9 m (30 ft) from the property",
        "14 m (47 ft) from the property",
        "Confirmed on site",
    ],
)
def test_page_describes_the_visit_in_the_organizations_time_zone(render_job_page, expected_text):
    assert expected_text in render_job_page()


def test_visit_across_midnight_shows_its_arrival_date(render_job_page):
    assert "June 8, 2026" in render_job_page(completed_at="2026-06-09T00:10:00-05:00")


@pytest.mark.parametrize("reason", get_args(FlagReason))
def test_flagged_job_never_reads_as_confirmed_even_when_verified(render_job_page, reason):
    html = render_job_page(flagged=True, flag_reasons=[reason], verified_at=DEFAULT_START)

    assert "confirmed on site" not in html.lower()


def test_flag_reason_is_stated(render_job_page):
    html = render_job_page(flagged=True, flag_reasons=["distance"], end_distance_m=2000)

    assert "A GPS reading was more than 150 m (492 ft) from the property." in html


@pytest.mark.parametrize(
    "columns",
    [{"snapshot_is_pin_confirmed": False}, {"is_start_mocked": True}, {"start_distance_m": None}],
)
def test_unreliable_distance_is_shown_as_not_measured(render_job_page, columns):
    html = render_job_page(**columns)

    assert ("Not measured" in html, "9 m (30 ft)" in html) == (True, False)


def test_users_text_is_escaped(render_job_page):
    assert "&lt;script&gt;alert(1)" in render_job_page(snapshot_address="<script>alert(1)</script>")


def test_page_holds_nothing_internal(client, database, admin, mower, create_link, insert_photo):
    job = insert_completed_job(database, mower, yard={"gate_code": "4471#", "notes": "Pays late"})
    issue_photo = insert_photo(job, "issue")
    database.insert(
        Note(job_id=job.id, author_id=mower.id, text="Rude client"),
        Issue(job_id=job.id, type="damage", text="Broke a sprinkler"),
    )
    internal_texts = ["4471#", "Pays late", "Rude client", "sprinkler", admin.email, mower.email]

    html = client.get(create_link(job)["url"]).text

    assert [text for text in [*internal_texts, str(issue_photo.id)] if text in html] == []


def test_both_photos_are_plain_images(client, job, create_link, insert_photo):
    insert_photo(job, "before")
    insert_photo(job, "after")

    photo_urls = re.findall(r'<img src="(/proof/[^"]+)"', client.get(create_link(job)["url"]).text)

    assert [client.get(url).text for url in photo_urls] == ["before", "after"]


def test_page_refers_to_no_other_host(render_job_page):
    assert "//" not in render_job_page()


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex, nofollow"),
        ("Cache-Control", "no-store"),
    ],
)
def test_headers_keep_the_url_private(client, job, create_link, name, expected_value):
    assert client.get(create_link(job)["url"]).headers[name] == expected_value


def test_page_follows_the_browsers_language(client, job, create_link):
    response = client.get(create_link(job)["url"], headers={"Accept-Language": "es-MX,es;q=0.9"})

    assert "Martes, 9 de junio de 2026" in response.text


def test_spanish_has_every_english_text():
    assert (SPANISH.keys(), SPANISH["flag_reasons"].keys()) == (
        ENGLISH.keys(),
        ENGLISH["flag_reasons"].keys(),
    )
