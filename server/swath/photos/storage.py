"""Photo files in the media directory. They are on disk before their row commits, and never change."""

import asyncio
import logging
import os
from pathlib import Path
from uuid import uuid4

from fastapi.responses import FileResponse

from swath.errors import ApiError
from swath.photos.images import PhotoFiles
from swath.photos.schemas import PhotoSize

IMMUTABLE_CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}

logger = logging.getLogger(__name__)


def get_photo_path(media_directory: Path, storage_key: str, size: PhotoSize) -> Path:
    path = media_directory / storage_key
    return path.with_suffix(".thumbnail.jpg") if size == "thumbnail" else path


def write_file_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def sync_directory(directory: Path) -> None:
    # Windows cannot open a directory as a file.
    if os.name != "posix":
        return
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_photo_files(media_directory: Path, storage_key: str, files: PhotoFiles) -> None:
    """Return only once both files would survive a power failure: the phone then deletes its copy."""
    original_path = get_photo_path(media_directory, storage_key, "original")
    original_path.parent.mkdir(parents=True, exist_ok=True)
    write_file_atomically(original_path, files.original)
    write_file_atomically(get_photo_path(media_directory, storage_key, "thumbnail"), files.thumbnail)
    for directory in Path(storage_key).parents:
        sync_directory(media_directory / directory)


def build_storage_error() -> ApiError:
    return ApiError(503, "storage_unavailable", "The media directory is unavailable.")


async def build_photo_response(
    media_directory: Path,
    storage_key: str,
    size: PhotoSize,
    *,
    headers: dict[str, str] = IMMUTABLE_CACHE_HEADERS,
) -> FileResponse:
    path = get_photo_path(media_directory, storage_key, size)
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except OSError as error:
        logger.error("Cannot read %s: %s", storage_key, error)
        raise build_storage_error() from error
    return FileResponse(path, media_type="image/jpeg", headers=headers, stat_result=stat_result)
