import asyncio
import logging
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.dependencies import Caller
from swath.errors import ApiError, build_not_found_error
from swath.jobs.access import (
    IS_UNFINISHED,
    build_id_conflict_error,
    is_visible_to,
    lock_job,
    require_job_mower,
)
from swath.jobs.events import restore_if_removed
from swath.jobs.queries import PREVIOUS_AFTER_PHOTO_ID
from swath.models import Job, Photo, PhotoKind
from swath.photos.images import PhotoFiles
from swath.photos.schemas import PhotoUpload
from swath.photos.storage import build_storage_error, write_photo_files

MAX_PHOTO_COUNT = 10
REQUIRED_KINDS = {"before", "after"}

logger = logging.getLogger(__name__)


def is_within_photo_limit(kinds: list[PhotoKind]) -> bool:
    """Return whether photos of `kinds` leave one slot for each required kind that is still missing."""
    return len(kinds) + len(REQUIRED_KINDS.difference(kinds)) <= MAX_PHOTO_COUNT


async def store_photo(
    session: AsyncSession, *, caller: Caller, upload: PhotoUpload, files: PhotoFiles, media_directory: Path
) -> Photo:
    job = await lock_job(session, caller=caller, job_id=upload.job_id)
    stored_photos = (await session.scalars(select(Photo).where(Photo.job_id == job.id))).all()
    for stored_photo in stored_photos:
        if stored_photo.id == upload.id:
            return stored_photo

    if upload.kind in REQUIRED_KINDS:
        require_job_mower(caller, job)
    if job.status == "completed":
        raise ApiError(409, "job_completed", "A completed job accepts no new photo.")
    if not is_within_photo_limit([*(photo.kind for photo in stored_photos), upload.kind]):
        message = f"A job holds {MAX_PHOTO_COUNT} photos, of which one must be before and one after."
        raise ApiError(409, "photo_limit_reached", message)

    # The insert claims the id first, so the files of another job's photo are never overwritten.
    storage_key = f"{job.org_id}/{job.date}/{upload.id}.jpg"
    photo: Photo | None = await session.scalar(
        insert(Photo)
        .values(storage_key=storage_key, **upload.model_dump(exclude={"file"}))
        .on_conflict_do_nothing()
        .returning(Photo)
    )
    if photo is None:
        raise build_id_conflict_error()
    try:
        await asyncio.to_thread(write_photo_files, media_directory, storage_key, files)
    except OSError as error:
        logger.error("Cannot write %s: %s", storage_key, error)
        raise build_storage_error() from error
    await restore_if_removed(session, caller=caller, job=job)
    return photo


async def get_storage_key(session: AsyncSession, *, caller: Caller, photo_id: UUID) -> str:
    rows = await session.execute(
        select(Photo.storage_key, Job.yard_id, is_visible_to(caller).label("is_visible"))
        .join(Photo.job)
        .where(Photo.id == photo_id, Job.org_id == caller.org_id)
    )
    row = rows.first()
    if row is None or not (
        row.is_visible
        or await is_previous_after_photo(session, caller, photo_id=photo_id, yard_id=row.yard_id)
    ):
        raise build_not_found_error("Photo")
    return str(row.storage_key)


async def is_previous_after_photo(
    session: AsyncSession, caller: Caller, *, photo_id: UUID, yard_id: UUID
) -> bool:
    """Return whether an unfinished job of `caller` shows the photo as the yard's previous visit."""
    statement = select(Job.id).where(
        Job.mower_id == caller.id,
        Job.yard_id == yard_id,
        IS_UNFINISHED,
        PREVIOUS_AFTER_PHOTO_ID.in_([photo_id]),
    )
    return await session.scalar(statement.limit(1)) is not None
