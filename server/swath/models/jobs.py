import datetime as dt
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from swath.models.accounts import User
from swath.models.base import Base, get_current_time
from swath.models.yards import Yard

JobStatus = Literal["scheduled", "in_progress", "completed", "skipped"]
FlagReason = Literal[
    "distance",
    "accuracy",
    "duration",
    "no_gps_fix",
    "mocked_location",
    "pin_unconfirmed",
    "photo_missing",
]
JobEventType = Literal[
    "scheduled", "started", "completed", "skipped", "reset", "verified", "removed", "restored"
]
PhotoKind = Literal["before", "after", "issue"]
IssueType = Literal["gate_locked", "dog", "obstacle", "damage", "weather", "other"]
IssueStatus = Literal["open", "resolved"]


class Route(Base):
    __tablename__ = "routes"
    __table_args__ = (UniqueConstraint("mower_id", "date"), Index(None, "org_id", "date"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    mower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        Index(None, "org_id", "date", "id"),
        Index(None, "yard_id", "date", "id"),
        Index(None, "mower_id", "date", "id"),
        Index("ix_jobs_finished_at", "org_id", text("COALESCE(completed_at, skipped_at)")),
        Index(
            "ix_jobs_in_progress",
            "mower_id",
            unique=True,
            postgresql_where=text("status = 'in_progress'"),
        ),
        Index(
            "ix_jobs_unfinished",
            "org_id",
            "date",
            postgresql_where=text("status IN ('scheduled', 'in_progress') AND removed_at IS NULL"),
        ),
        Index(
            "ix_jobs_unverified",
            "org_id",
            postgresql_where=text("flagged AND verified_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"), index=True)
    yard_id: Mapped[UUID] = mapped_column(ForeignKey("yards.id"))
    # mower_id and date repeat the route's values, which never change.
    mower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    sequence: Mapped[int]
    # A removed job keeps its row, so that proof recorded offline can restore it.
    removed_at: Mapped[datetime | None]

    status: Mapped[JobStatus] = mapped_column(default="scheduled")
    started_at: Mapped[datetime | None]
    start_lat: Mapped[float | None]
    start_lng: Mapped[float | None]
    start_accuracy_m: Mapped[float | None]
    start_distance_m: Mapped[float | None]
    is_start_mocked: Mapped[bool] = mapped_column(default=False)
    completed_at: Mapped[datetime | None]
    end_lat: Mapped[float | None]
    end_lng: Mapped[float | None]
    end_accuracy_m: Mapped[float | None]
    end_distance_m: Mapped[float | None]
    is_end_mocked: Mapped[bool] = mapped_column(default=False)
    skipped_at: Mapped[datetime | None]
    skip_reason: Mapped[str | None]
    is_photo_missing: Mapped[bool] = mapped_column(default=False)
    flagged: Mapped[bool] = mapped_column(default=False)
    flag_reasons: Mapped[list[FlagReason]] = mapped_column(ARRAY(Text), default=list)
    verified_at: Mapped[datetime | None]
    # The client time of the last status write, or None until there is one.
    updated_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The yard as it was at the start. All are None exactly when started_at is None.
    snapshot_name: Mapped[str | None]
    snapshot_address: Mapped[str | None]
    snapshot_lat: Mapped[float | None]
    snapshot_lng: Mapped[float | None]
    snapshot_radius_m: Mapped[int | None]
    snapshot_is_pin_confirmed: Mapped[bool | None]

    route: Mapped[Route] = relationship(lazy="raise")
    yard: Mapped[Yard] = relationship(lazy="raise")
    mower: Mapped[User] = relationship(lazy="raise")


class JobEvent(Base):
    """One entry of a job's timeline. Rows are only ever inserted."""

    __tablename__ = "job_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    type: Mapped[JobEventType]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    skip_reason: Mapped[str | None]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)

    job: Mapped[Job] = relationship(lazy="raise")


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    kind: Mapped[PhotoKind]
    storage_key: Mapped[str]
    taken_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    job: Mapped[Job] = relationship(lazy="raise")


class Note(Base):
    __tablename__ = "notes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    job: Mapped[Job] = relationship(lazy="raise")


class Issue(Base):
    __tablename__ = "issues"
    __table_args__ = (Index("ix_issues_open", "job_id", postgresql_where=text("status = 'open'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    type: Mapped[IssueType]
    text: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"))
    status: Mapped[IssueStatus] = mapped_column(default="open")
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    job: Mapped[Job] = relationship(lazy="raise")


class ProofLink(Base):
    __tablename__ = "proof_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    job: Mapped[Job] = relationship(lazy="raise")
