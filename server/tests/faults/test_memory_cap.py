"""Oversized input, sent to an API process whose memory is capped far below the size of that input."""

import io
import resource
import sys
import zipfile
from uuid import uuid4

import pytest
from openpyxl import Workbook

from tests.field_work import create_job, create_jpeg, post_photo, put_note, put_route
from tests.support import run_concurrently

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="resource.prlimit exists only on Linux.")

MEBIBYTE = 1024 * 1024
MEMORY_CAP_BYTES = 384 * MEBIBYTE
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(autouse=True)
def cap_memory(stack, company):
    pid = stack.api.process.pid
    original_limits = resource.prlimit(pid, resource.RLIMIT_DATA)
    resource.prlimit(pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, original_limits[1]))
    yield
    assert stack.api.is_healthy()
    resource.prlimit(pid, resource.RLIMIT_DATA, original_limits)


def generate_chunks(prefix, mebibyte_count):
    yield prefix
    yield from [b"a" * MEBIBYTE] * mebibyte_count


def test_chunked_body_without_a_length_is_cut_off(company):
    response = company.admin.put(
        f"/yards/{uuid4()}", content=generate_chunks(b'{"name": "', 400), headers=JSON_HEADERS
    )

    assert response.status_code == 413


def test_oversized_upload_is_cut_off(company):
    prefix = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    assert (
        company.mower.post("/photos", content=generate_chunks(prefix, 400), headers=headers).status_code
        == 413
    )


def test_small_jpeg_that_declares_four_gigapixels_is_refused(company):
    frame_header = b"\xff\xc0\x00\x11\x08"
    content = create_jpeg((16, 16)).replace(
        frame_header + b"\x00\x10\x00\x10", frame_header + b"\xff\xdc\xff\xdc"
    )

    response = post_photo(company.mower, create_job(company.admin, company.mower), content=content)

    assert response.json()["code"] == "photo_too_large"


def test_workbook_that_expands_past_the_cap_is_refused(company):
    buffer = io.BytesIO()
    Workbook().save(buffer)
    with (
        zipfile.ZipFile(buffer, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("xl/sharedStrings2.xml", "w") as member,
    ):
        member.writelines(generate_chunks(b"", 400))

    response = company.admin.post("/yards/import/preview", files={"file": ("yards.xlsx", buffer.getvalue())})

    assert response.is_client_error


def test_deeply_nested_json_is_refused(company):
    assert company.admin.put(f"/yards/{uuid4()}", content="[" * 500_000, headers=JSON_HEADERS).is_client_error


def test_text_far_over_its_limit_is_refused(company):
    assert put_note(company.mower, {"id": str(uuid4())}, text="a" * 900_000).status_code == 422


def test_route_with_200_000_invalid_stops_is_refused(company):
    assert put_route(company.admin, company.mower, [0] * 200_000).status_code == 422


def test_import_of_3_million_invalid_rows_is_refused(company):
    assert company.admin.post("/yards/import", json={"yards": [{}] * 3_000_000}).is_client_error


@pytest.mark.parametrize("path", ["/routes", "/reports", "/reports/csv"])
def test_range_of_a_century_is_refused(company, path):
    assert company.admin.get(path, params={"from": "2000-01-01", "to": "2100-01-01"}).status_code == 422


def test_burst_of_the_largest_photos_is_stored(company):
    job = create_job(company.admin, company.mower)
    content = create_jpeg((1600, 1600), comment="Forces decoding").ljust(5 * MEBIBYTE, b"\0")

    responses = run_concurrently(*[lambda: post_photo(company.mower, job, content=content)] * 8)

    assert [response.status_code for response in responses] == [200] * 8
