"""Photo files. A storage key is random, so no request value reaches a path."""

import os
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread

from prelift.photos.schemas import PhotoSize


def get_photo_path(photo_directory: Path, storage_key: str, size: PhotoSize) -> Path:
    # 256 subdirectories keep each one small.
    return photo_directory / storage_key[:2] / f"{storage_key}-{size}.jpg"


async def write_photo(photo_directory: Path, contents: Mapping[PhotoSize, bytes]) -> str:
    """Write every size durably, because the phone deletes its copy. Return the storage key."""
    storage_key = uuid4().hex
    subdirectory = get_photo_path(photo_directory, storage_key, PhotoSize.FULL).parent
    await aiofiles.os.makedirs(subdirectory, exist_ok=True)
    try:
        for size, content in contents.items():
            await _write_atomically(get_photo_path(photo_directory, storage_key, size), content)
        for directory in (subdirectory, photo_directory):
            await to_thread.run_sync(_sync_directory, directory)
    except OSError:
        await delete_photo(photo_directory, storage_key)
        raise
    return storage_key


async def delete_photo(photo_directory: Path, storage_key: str) -> None:
    for size in PhotoSize:
        await _delete_file(get_photo_path(photo_directory, storage_key, size))


async def _write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(".tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await to_thread.run_sync(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    except OSError:
        await _delete_file(temporary_path)
        raise


async def _delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
