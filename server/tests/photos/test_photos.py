import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from swath.errors import ApiError
from swath.photos.images import MAX_PHOTO_BYTES, create_photo_files
from tests.field_work import add_photos, complete_job, create_job, create_jpeg, get_json, post_photo
from tests.support import get_error

ROTATE_90_CLOCKWISE = 6


def create_camera_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "Private make"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (41, 46, 48)
    return create_jpeg((64, 48), exif=exif, comment="Private comment", xmp=b"Private XMP")


def upload_and_download(mower, job, content, **parameters):
    photo = get_json(post_photo(mower, job, content=content))
    return mower.get(f"/photos/{photo['id']}", params=parameters)


def test_photo_without_metadata_is_served_unchanged(mower, job):
    content = create_jpeg((1600, 1200))

    assert upload_and_download(mower, job, content).content == content


def test_photo_has_no_position(mower, job):
    photo = get_json(post_photo(mower, job, content=create_camera_jpeg()))

    assert (photo["lat"], photo["lng"]) == (None, None)


def test_photo_is_privately_cacheable(mower, job):
    headers = upload_and_download(mower, job, create_jpeg()).headers

    assert headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_thumbnail_is_320_pixels_wide(mower, job):
    response = upload_and_download(mower, job, create_jpeg((1600, 1200)), size="thumbnail")

    assert Image.open(io.BytesIO(response.content)).size == (320, 240)


@pytest.mark.parametrize("size", ["original", "thumbnail"])
def test_exif_orientation_is_applied(mower, job, size):
    response = upload_and_download(mower, job, create_camera_jpeg(), size=size)

    assert Image.open(io.BytesIO(response.content)).size == (48, 64)


@pytest.mark.parametrize("size", ["original", "thumbnail"])
def test_metadata_is_stripped(mower, job, size):
    content = upload_and_download(mower, job, create_camera_jpeg(), size=size).content

    assert b"Private" not in content
    assert not Image.open(io.BytesIO(content)).getexif()


def test_malformed_exif_tag_does_not_refuse_the_photo(mower, job):
    make_entry, resolution_entry = b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02"
    content = create_camera_jpeg().replace(make_entry, resolution_entry)

    assert Image.open(io.BytesIO(upload_and_download(mower, job, content).content)).size == (48, 64)


def test_photo_over_1600_pixels_is_refused(mower, job):
    assert get_error(post_photo(mower, job, content=create_jpeg((8, 1601)))) == (422, "photo_too_large")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_photo_has_at_most_5_mebibytes(mower, job, extra_bytes, expected_status):
    content = create_jpeg().ljust(MAX_PHOTO_BYTES + extra_bytes, b"\0")

    assert post_photo(mower, job, content=content).status_code == expected_status


@pytest.mark.parametrize(
    "content",
    [b"", b"\x89PNG\r\n\x1a\n", create_jpeg((1600, 1200))[:-5000], create_jpeg((200, 150))[:-200]],
    ids=["empty", "png", "truncated", "truncated and small"],
)
def test_invalid_file_is_refused(mower, job, content):
    assert get_error(post_photo(mower, job, content=content)) == (422, "invalid_photo")


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@settings(derandomize=True, deadline=None, database=None, max_examples=400)
@given(st.dictionaries(st.integers(0, 400), st.integers(0, 255), max_size=4))
def test_corrupted_header_is_decoded_or_refused(replacements):
    content = bytearray(create_camera_jpeg())
    for index, value in replacements.items():
        content[index] = value

    try:
        files = create_photo_files(bytes(content))
    except ApiError:
        return
    assert Image.open(io.BytesIO(files.thumbnail)).format == "JPEG"


def test_repeated_id_keeps_the_first_file(mower, job):
    photo = get_json(post_photo(mower, job, content=create_jpeg(color="red")))

    assert get_json(post_photo(mower, job, id=photo["id"], content=create_jpeg(color="blue"))) == photo
    assert mower.get(f"/photos/{photo['id']}").content == create_jpeg(color="red")


def test_id_of_another_jobs_photo_does_not_overwrite_it(admin, mower, other_mower, job):
    photo = get_json(post_photo(mower, job, content=create_jpeg(color="red")))

    response = post_photo(other_mower, create_job(admin, other_mower), id=photo["id"])

    assert get_error(response) == (409, "id_conflict")
    assert mower.get(f"/photos/{photo['id']}").content == create_jpeg(color="red")


def test_job_holds_10_photos(mower, job):
    add_photos(mower, job, "before", "after", *["issue"] * 8)

    assert get_error(post_photo(mower, job, "after")) == (409, "photo_limit_reached")


def test_tenth_photo_can_be_repeated(mower, job):
    *_, tenth_photo = add_photos(mower, job, *["before"] * 9, "after")

    assert get_json(post_photo(mower, job, "after", id=tenth_photo["id"])) == tenth_photo


@pytest.mark.parametrize(("kind", "allowed_count"), [("issue", 8), ("before", 9), ("after", 9)])
def test_one_slot_is_reserved_for_each_missing_required_kind(mower, job, kind, allowed_count):
    add_photos(mower, job, *[kind] * allowed_count)

    assert get_error(post_photo(mower, job, kind)) == (409, "photo_limit_reached")


def test_completed_job_refuses_a_new_photo(mower, job):
    complete_job(mower, job)

    assert get_error(post_photo(mower, job, "after")) == (409, "job_completed")


def test_completed_job_acknowledges_a_repeated_photo(mower, job):
    photo = complete_job(mower, job)["photos"][0]

    assert get_json(post_photo(mower, job, id=photo["id"])) == photo
