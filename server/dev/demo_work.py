"""Builds the rows that a mower's work on a demo job leaves behind."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from dev.demo_company import offset_position
from dev.lawn_pictures import get_variant
from swath.jobs import evidence
from swath.jobs.flags import update_flags
from swath.jobs.schemas import JobWrite
from swath.models import (
    Base,
    Issue,
    IssueType,
    Job,
    JobEvent,
    JobEventType,
    JobStatus,
    Note,
    Photo,
    PhotoKind,
)


@dataclass(frozen=True)
class Visit:
    """What happened at a yard."""

    status: JobStatus = "completed"
    minutes: float | None = None
    end_distance_m: float | None = None
    accuracy_m: float | None = None
    skip_reason: str | None = None
    note: str | None = None
    issue: tuple[IssueType, str] | None = None


def get_storage_key(variant: int, *, is_mowed: bool) -> str:
    """All demo photos of one house share a file."""
    return f"demo/house-{variant}-{'after' if is_mowed else 'before'}.jpg"


class WorkRecorder:
    def __init__(self, *, admin_id: UUID, random: Random) -> None:
        self.admin_id = admin_id
        self.random = random
        self.rows: list[Base] = []

    def add_event(self, job: Job, event_type: JobEventType, time: datetime) -> None:
        actor_id = self.admin_id if event_type in ("scheduled", "verified") else job.mower_id
        skip_reason = job.skip_reason if event_type == "skipped" else None
        self.rows.append(
            JobEvent(
                job_id=job.id,
                type=event_type,
                actor_id=actor_id,
                skip_reason=skip_reason,
                occurred_at=time,
                received_at=time,
            )
        )

    def add_photo(self, job: Job, kind: PhotoKind, time: datetime) -> None:
        storage_key = get_storage_key(get_variant(str(job.yard_id)), is_mowed=kind == "after")
        self.rows.append(Photo(id=uuid4(), job_id=job.id, kind=kind, storage_key=storage_key, taken_at=time))

    def get_position(self, job: Job, distance_m: float | None = None) -> tuple[float, float]:
        assert job.yard.lat is not None
        assert job.yard.lng is not None
        distance_m = distance_m or self.random.uniform(4, 28)
        bearing = (
            math.pi / 2 + self.random.uniform(-0.3, 0.3)
            if distance_m > 100
            else self.random.uniform(0, math.tau)
        )
        return offset_position(job.yard.lat, job.yard.lng, distance_m=distance_m, bearing=bearing)

    def record_proof(self, job: Job, visit: Visit, start_time: datetime, end_time: datetime) -> None:
        start_lat, start_lng = self.get_position(job)
        end_lat, end_lng = self.get_position(job, visit.end_distance_m)
        write = JobWrite(
            status=visit.status,
            updated_at=end_time,
            started_at=start_time,
            start_lat=start_lat,
            start_lng=start_lng,
            start_accuracy_m=visit.accuracy_m or self.random.randint(4, 14),
            end_lat=end_lat,
            end_lng=end_lng,
            end_accuracy_m=self.random.randint(4, 14),
        )
        self.add_photo(job, "before", start_time - timedelta(seconds=20))
        evidence.set_start(job, write, job.yard)
        self.add_event(job, "started", start_time)
        if visit.status == "completed":
            self.add_photo(job, "after", end_time - timedelta(seconds=20))
            evidence.set_end(job, write)
            self.add_event(job, "completed", end_time)
            job.yard.last_mowed_at = end_time
        job.is_end_mocked = job.is_photo_missing = False
        update_flags(job)

    def record_visit(self, job: Job, visit: Visit, start_time: datetime, *, is_reviewed: bool) -> datetime:
        """Apply `visit` to `job`, and return the time at which the mower leaves."""
        end_time = start_time + timedelta(minutes=visit.minutes or self.random.uniform(17, 34))
        job.status = visit.status
        job.updated_at = end_time
        if visit.status == "skipped":
            job.skipped_at, job.skip_reason = end_time, visit.skip_reason
            self.add_event(job, "skipped", end_time)
        else:
            self.record_proof(job, visit, start_time, end_time)

        review_time = end_time + timedelta(hours=3)
        if visit.note:
            self.rows.append(
                Note(job_id=job.id, author_id=job.mower_id, text=visit.note, created_at=end_time)
            )
        if visit.issue:
            issue = Issue(job_id=job.id, type=visit.issue[0], text=visit.issue[1], created_at=end_time)
            if is_reviewed:
                issue.status, issue.resolved_by, issue.resolved_at = "resolved", self.admin_id, review_time
            self.rows.append(issue)
        if job.flagged and is_reviewed:
            job.verified_at = review_time
            self.add_event(job, "verified", review_time)
        return end_time
