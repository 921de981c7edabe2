from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from swath.models import FlagReason, IssueStatus, IssueType, JobEventType, JobStatus
from swath.photos.schemas import Photo
from swath.schemas import (
    CalendarDate,
    ItemList,
    ItemPage,
    Latitude,
    Longitude,
    QueryParameters,
    RequestBody,
    Schema,
    Text,
    Timestamp,
)

AccuracyM = Annotated[float, Field(ge=0)]


class JobWrite(RequestBody):
    """The new status, with every start, end and skip field that the phone knows."""

    status: JobStatus
    updated_at: Timestamp
    started_at: Timestamp | None = None
    start_lat: Latitude | None = None
    start_lng: Longitude | None = None
    start_accuracy_m: AccuracyM | None = None
    is_start_mocked: bool = False
    completed_at: Timestamp | None = None
    end_lat: Latitude | None = None
    end_lng: Longitude | None = None
    end_accuracy_m: AccuracyM | None = None
    is_end_mocked: bool = False
    skipped_at: Timestamp | None = None
    skip_reason: Annotated[Text, Field(max_length=1000)] | None = None
    is_photo_missing: bool = False

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.start_lat is None) != (self.start_lng is None):
            raise ValueError("startLat and startLng must be given together")
        if (self.end_lat is None) != (self.end_lng is None):
            raise ValueError("endLat and endLng must be given together")
        return self


class NoteWrite(Schema):
    job_id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=1000)]
    created_at: Timestamp


class IssueWrite(RequestBody):
    job_id: UUID
    type: IssueType
    text: Annotated[Text, Field(max_length=1000)] = ""
    photo_id: UUID | None = None
    created_at: Timestamp


class JobFilters(QueryParameters):
    yard_id: UUID | None = None
    mower_id: UUID | None = None
    status: JobStatus | None = None
    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to")
    cursor: str | None = Field(default=None, max_length=100)
    limit: int = Field(default=30, ge=1, le=100)


class Note(Schema):
    id: UUID
    job_id: UUID
    author_id: UUID
    author_name: str
    text: str
    created_at: datetime


class Issue(Schema):
    id: UUID
    job_id: UUID
    type: IssueType
    text: str
    photo_id: UUID | None
    status: IssueStatus
    resolved_by: UUID | None
    resolved_at: datetime | None
    created_at: datetime


class JobEvent(Schema):
    id: int
    type: JobEventType
    actor_name: str
    skip_reason: str | None
    occurred_at: datetime
    received_at: datetime


class JobYard(Schema):
    """Once the job has started, the name, address, pin and radius are those of that moment."""

    id: UUID
    name: str
    address: str
    lat: float | None
    lng: float | None
    is_pin_confirmed: bool
    radius_m: int
    client_name: str | None
    gate_code: str | None
    notes: str


class Job(Schema):
    id: UUID
    route_id: UUID
    yard_id: UUID
    mower_id: UUID
    mower_name: str
    date: date
    sequence: int
    is_removed: bool = Field(description="A removed job is in no route and no history.")
    status: JobStatus
    started_at: datetime | None
    start_lat: float | None
    start_lng: float | None
    start_accuracy_m: float | None
    start_distance_m: float | None
    is_start_mocked: bool
    completed_at: datetime | None
    end_lat: float | None
    end_lng: float | None
    end_accuracy_m: float | None
    end_distance_m: float | None
    is_end_mocked: bool
    skipped_at: datetime | None
    skip_reason: str | None
    is_photo_missing: bool
    flagged: bool
    flag_reasons: list[FlagReason]
    verified_at: datetime | None
    updated_at: datetime
    yard: JobYard
    photos: list[Photo]
    notes: list[Note]
    issues: list[Issue]
    previous_after_photo_id: UUID | None = Field(description="Set only while the job is unfinished.")


class JobDetail(Job):
    events: list[JobEvent]


class JobList(ItemList[Job]):
    pass


class JobPage(ItemPage[Job]):
    pass
