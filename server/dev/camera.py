"""What the preview's fake camera and GPS receiver observe at a job's yard."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from dev.lawn_pictures import draw_lawn
from swath.database import DatabaseSession
from swath.models import Job, Yard
from swath.schemas import Schema

router = APIRouter(prefix="/dev", include_in_schema=False)


class JobSite(Schema):
    yard_id: UUID
    lat: float | None
    lng: float | None
    is_started: bool


@router.get("/job-sites/{job_id}")
async def get_job_site(job_id: UUID, session: DatabaseSession) -> JobSite | None:
    statement = select(Yard, Job.started_at).join(Job, Job.yard_id == Yard.id).where(Job.id == job_id)
    row = (await session.execute(statement)).first()
    if row is None:
        return None
    yard, started_at = row
    return JobSite(yard_id=yard.id, lat=yard.lat, lng=yard.lng, is_started=started_at is not None)


@router.get("/lawn")
def get_lawn_picture(seed: str, is_mowed: Annotated[bool, Query(alias="isMowed")]) -> Response:
    return Response(draw_lawn(seed, is_mowed=is_mowed), media_type="image/jpeg")
