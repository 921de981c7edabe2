from datetime import datetime
from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from swath.models import PhotoKind
from swath.schemas import Schema, Timestamp

PhotoSize = Literal["original", "thumbnail"]


class PhotoUpload(Schema):
    file: UploadFile
    id: UUID
    job_id: UUID
    kind: PhotoKind
    taken_at: Timestamp


class Photo(Schema):
    id: UUID
    job_id: UUID
    kind: PhotoKind
    storage_key: str
    taken_at: datetime
    lat: None = Field(default=None, description="Location is read only at Start and Complete.")
    lng: None = None
