from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from swath.auth.dependencies import CurrentUser
from swath.database import DatabaseSession
from swath.photos import service
from swath.photos.images import process_upload
from swath.photos.schemas import Photo, PhotoSize, PhotoUpload
from swath.photos.storage import build_photo_response
from swath.settings import AppSettings

router = APIRouter(tags=["photos"])


@router.post("/photos")
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    caller: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> Photo:
    """Store a JPEG of up to 1600 pixels and 5 MiB. A repeated id returns the stored photo."""
    # The upload is read and decoded before the session takes a connection or a lock.
    files = await process_upload(upload.file.file)
    photo = await service.store_photo(
        session, caller=caller, upload=upload, files=files, media_directory=settings.media_directory
    )
    return Photo.model_validate(photo)


@router.get(
    "/photos/{photo_id}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    photo_id: UUID,
    caller: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    size: PhotoSize = "original",
) -> FileResponse:
    storage_key = await service.get_storage_key(session, caller=caller, photo_id=photo_id)
    return await build_photo_response(settings.media_directory, storage_key, size)
