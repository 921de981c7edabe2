"""Copies the evidence of a status write to a job row."""

from swath.jobs.schemas import JobWrite
from swath.models import Job, Yard


def set_start(job: Job, write: JobWrite, yard: Yard) -> None:
    """Store the start fields of `write`. The first start also takes a snapshot of `yard`."""
    if job.started_at is None:
        job.snapshot_name = yard.name
        job.snapshot_address = yard.address
        job.snapshot_lat = yard.lat
        job.snapshot_lng = yard.lng
        job.snapshot_radius_m = yard.radius_m
        job.snapshot_is_pin_confirmed = yard.is_pin_confirmed
    job.started_at = write.started_at
    job.start_lat = write.start_lat
    job.start_lng = write.start_lng
    job.start_accuracy_m = write.start_accuracy_m
    job.is_start_mocked = write.is_start_mocked


def clear_start(job: Job) -> None:
    job.snapshot_name = job.snapshot_address = None
    job.snapshot_lat = job.snapshot_lng = job.snapshot_radius_m = job.snapshot_is_pin_confirmed = None
    job.started_at = None
    job.start_lat = job.start_lng = job.start_accuracy_m = None
    job.is_start_mocked = job.is_photo_missing = False


def set_end(job: Job, write: JobWrite) -> None:
    job.completed_at = write.completed_at or write.updated_at
    job.end_lat = write.end_lat
    job.end_lng = write.end_lng
    job.end_accuracy_m = write.end_accuracy_m
    job.is_end_mocked = write.is_end_mocked
