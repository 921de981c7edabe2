"""Validates an uploaded JPEG and derives the files to store."""

import asyncio
import io
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import BinaryIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from swath.errors import ApiError

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_SIDE_PIXELS = 1600
PHOTO_QUALITY = 88
THUMBNAIL_SIZE = (320, 320)
THUMBNAIL_QUALITY = 62

# Decoding a photo takes up to 40 MB, so a burst of uploads waits for one of two threads.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")


@dataclass(frozen=True)
class PhotoFiles:
    original: bytes
    thumbnail: bytes


def build_too_large_error(status_code: int) -> ApiError:
    message = f"A photo has at most {MAX_PHOTO_BYTES} bytes and {MAX_SIDE_PIXELS} pixels on each side."
    return ApiError(status_code, "photo_too_large", message)


def encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    buffer = io.BytesIO()
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    # Pillow copies an image's comment unless it is given another.
    image.convert("RGB").save(buffer, "JPEG", quality=quality, icc_profile=icc_profile, comment=b"")
    return buffer.getvalue()


def has_metadata(image: JpegImageFile) -> bool:
    return any(not content.startswith((b"JFIF\0", b"ICC_PROFILE\0")) for _marker, content in image.applist)


def apply_orientation(image: JpegImageFile) -> None:
    # exif_transpose would serialize info["exif"] again, which fails on a camera's malformed tag.
    image.getexif()
    image.info.pop("exif", None)
    ImageOps.exif_transpose(image, in_place=True)


def create_photo_files(content: bytes) -> PhotoFiles:
    """Return `content` upright and without metadata, re-encoding it only if it has any."""
    if len(content) > MAX_PHOTO_BYTES:
        raise build_too_large_error(413)
    try:
        # Opening reads only the header, so an oversized image is refused before any pixel is decoded.
        image = JpegImageFile(io.BytesIO(content))
        if max(image.size) > MAX_SIDE_PIXELS:
            raise build_too_large_error(422)
        if has_metadata(image):
            apply_orientation(image)
            content = encode_jpeg(image, quality=PHOTO_QUALITY)
        # Decoding is the validation: Pillow's verify() accepts a truncated file.
        image.thumbnail(THUMBNAIL_SIZE)
        return PhotoFiles(original=content, thumbnail=encode_jpeg(image, quality=THUMBNAIL_QUALITY))
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_photo", "The file is not a complete JPEG image.") from error


async def process_upload(file: BinaryIO) -> PhotoFiles:
    return await asyncio.get_running_loop().run_in_executor(
        image_executor, lambda: create_photo_files(file.read(MAX_PHOTO_BYTES + 1))
    )
