"""The rules that mark a job for review. A value exactly at its limit passes."""

import math
from datetime import timedelta

from swath.models import FlagReason, Job

EARTH_RADIUS_M = 6_371_000
MAX_ACCURACY_M = 100
MIN_DURATION = timedelta(minutes=5)


def compute_haversine_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    lat_term = math.sin(math.radians(to_lat - from_lat) / 2) ** 2
    lng_term = math.sin(math.radians(to_lng - from_lng) / 2) ** 2
    haversine = lat_term + math.cos(math.radians(from_lat)) * math.cos(math.radians(to_lat)) * lng_term
    # Rounding errors can push antipodal points past 1.
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def compute_yard_distance_m(job: Job, lat: float | None, lng: float | None) -> float | None:
    if lat is None or lng is None or job.snapshot_lat is None or job.snapshot_lng is None:
        return None
    return round(compute_haversine_distance_m(lat, lng, job.snapshot_lat, job.snapshot_lng), 2)


def is_over_limit(limit: float | None, *values: float | None) -> bool:
    return limit is not None and any(value is not None and value > limit for value in values)


def find_flag_reasons(job: Job) -> list[FlagReason]:
    if job.started_at is None:
        return []
    is_far = is_over_limit(job.snapshot_radius_m, job.start_distance_m, job.end_distance_m)
    results: dict[FlagReason, bool] = {
        "distance": is_far and bool(job.snapshot_is_pin_confirmed),
        "accuracy": is_over_limit(MAX_ACCURACY_M, job.start_accuracy_m, job.end_accuracy_m),
        "duration": job.completed_at is not None and job.completed_at - job.started_at < MIN_DURATION,
        "no_gps_fix": job.start_lat is None or (job.completed_at is not None and job.end_lat is None),
        "mocked_location": job.is_start_mocked or job.is_end_mocked,
        "pin_unconfirmed": not job.snapshot_is_pin_confirmed,
        "photo_missing": job.is_photo_missing,
    }
    return [reason for reason, applies in results.items() if applies]


def update_flags(job: Job) -> None:
    """Derive the distances and flags of `job` from its start and end fields."""
    job.start_distance_m = compute_yard_distance_m(job, job.start_lat, job.start_lng)
    job.end_distance_m = compute_yard_distance_m(job, job.end_lat, job.end_lng)
    job.flag_reasons = find_flag_reasons(job)
    job.flagged = bool(job.flag_reasons)
