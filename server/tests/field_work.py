"""The requests that the app sends for yards, routes and jobs. `user` is any signed-in HTTP client.

A `put_` or `post_` function returns the response. The others require success and return its JSON.
"""

import io
import math
from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import UUID, uuid4, uuid5

from PIL import Image

from swath.timestamps import get_today

TIME_ZONE = "America/Chicago"
# Read once, so that a test that runs across midnight still refers to one day.
TODAY = get_today(TIME_ZONE)
YARD_LAT, YARD_LNG = 41.78, -72.52
METERS_PER_DEGREE = 6_371_000 * math.pi / 180
START_TIME = datetime(2024, 6, 4, 14, 0, tzinfo=UTC)
LONG_AGO = "2020-01-01T00:00:00Z"

write_counter = count()


def generate_updated_at():
    """Return a past timestamp that is later than every one returned before."""
    return (START_TIME + timedelta(seconds=next(write_counter))).isoformat()


def get_date(day_offset=0):
    return (TODAY + timedelta(days=day_offset)).isoformat()


def get_lat_north_of_yard(distance_m):
    return YARD_LAT + distance_m / METERS_PER_DEGREE


def get_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def create_jpeg(size=(64, 48), color="green", **options):
    buffer = io.BytesIO()
    Image.new("RGB", size, color).save(buffer, "JPEG", **options)
    return buffer.getvalue()


def put_yard(user, yard_id=None, **fields):
    defaults = {
        "name": "Okafor residence",
        "address": "58 Juniper Lane",
        "lat": YARD_LAT,
        "lng": YARD_LNG,
        "isPinConfirmed": True,
        "gateCode": "4471",
        "updatedAt": generate_updated_at(),
    }
    return user.put(f"/yards/{yard_id or uuid4()}", json=defaults | fields)


def create_yard_ids(admin, yard_count):
    return [get_json(put_yard(admin))["id"] for _ in range(yard_count)]


def put_route(user, mower, yard_ids, *, date=None, removed=(), **fields):
    date = date or get_date()
    body = {
        "mowerId": str(mower.id),
        "date": date,
        "yardIds": list(yard_ids),
        "removedYardIds": list(removed),
        "updatedAt": generate_updated_at(),
    }
    return user.put(f"/routes/{uuid5(UUID(str(mower.id)), date)}", json=body | fields)


def create_jobs(admin, mower, job_count, *, date=None):
    return get_json(put_route(admin, mower, create_yard_ids(admin, job_count), date=date))["jobs"]


def create_job(admin, mower, *, date=None, yard_id=None, **yard_fields):
    yard_id = yard_id or get_json(put_yard(admin, **yard_fields))["id"]
    return get_json(put_route(admin, mower, [yard_id], date=date))["jobs"][0]


def remove_job(admin, mower, job):
    return get_json(put_route(admin, mower, [], date=job["date"], removed=[job["yardId"]]))


def request_routes(user, date=None, *, etag=None):
    date = date or get_date()
    headers = {"If-None-Match": etag} if etag else {}
    return user.get("/routes", params={"from": date, "to": date}, headers=headers)


def get_route_jobs(user, date=None):
    return [job for route in get_json(request_routes(user, date))["items"] for job in route["jobs"]]


def get_job(user, job):
    return get_json(user.get(f"/jobs/{job['id']}"))


def post_photo(user, job, kind="before", *, content=None, **fields):
    defaults = {"id": str(uuid4()), "jobId": job["id"], "kind": kind, "takenAt": generate_updated_at()}
    files = {"file": ("photo.jpg", create_jpeg() if content is None else content, "image/jpeg")}
    return user.post("/photos", data=defaults | fields, files=files)


def add_photos(user, job, *kinds):
    return [get_json(post_photo(user, job, kind)) for kind in kinds]


def put_job(user, job, status, **fields):
    return user.put(
        f"/jobs/{job['id']}", json={"status": status, "updatedAt": generate_updated_at()} | fields
    )


START_FIELDS = {
    "startedAt": START_TIME.isoformat(),
    "startLat": YARD_LAT,
    "startLng": YARD_LNG,
    "startAccuracyM": 8,
}


def put_start(user, job, **fields):
    return put_job(user, job, "in_progress", **START_FIELDS | fields)


def put_completion(user, job, *, duration=timedelta(minutes=20), **fields):
    end_fields = {
        "completedAt": (START_TIME + duration).isoformat(),
        "endLat": YARD_LAT,
        "endLng": YARD_LNG,
        "endAccuracyM": 8,
    }
    return put_job(user, job, "completed", **START_FIELDS | end_fields | fields)


def put_skip(user, job, **fields):
    return put_job(user, job, "skipped", **{"skipReason": "Gate locked"} | fields)


def start_job(user, job, **fields):
    add_photos(user, job, "before")
    return get_json(put_start(user, job, **fields))


def complete_job(user, job, **fields):
    add_photos(user, job, "before", "after")
    return get_json(put_completion(user, job, **fields))


def put_note(user, job, note_id=None, **fields):
    defaults = {"jobId": job["id"], "text": "Edged the walk.", "createdAt": generate_updated_at()}
    return user.put(f"/notes/{note_id or uuid4()}", json=defaults | fields)


def put_issue(user, job, issue_id=None, **fields):
    defaults = {"jobId": job["id"], "type": "dog", "text": "Loose dog.", "createdAt": generate_updated_at()}
    return user.put(f"/issues/{issue_id or uuid4()}", json=defaults | fields)
