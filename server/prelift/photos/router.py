from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from prelift.auth.dependencies import CurrentMember
from prelift.core.database import Database
from prelift.core.parameters import PathId
from prelift.core.settings import AppSettings
from prelift.live.publishing import publish_to_managers
from prelift.live.schemas import CheckEvent
from prelift.photos import service
from prelift.photos.schemas import PhotoReceipt, PhotoSize, PhotoUpload
from prelift.photos.storage import get_photo_path

router = APIRouter(tags=["photos"])

# A photo never changes. Vary keeps it from the next user of a shared phone.
_CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}
_JPEG_RESPONSE = {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}


@router.post("/sessions/{id}/photos")
async def upload_photo(
    session_id: PathId,
    body: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    member: CurrentMember,
    database: Database,
    settings: AppSettings,
) -> PhotoReceipt:
    """Store the file of a photo that the session declares, idempotently."""
    await service.store_photo(database, member, session_id, body, settings)
    event = CheckEvent(type="check_changed", session_id=session_id)
    await publish_to_managers(database, member.org_id, event)
    await database.commit()
    return PhotoReceipt(id=body.photo_id)


@router.get("/photos/{id}", response_class=FileResponse, responses={200: _JPEG_RESPONSE})
async def get_photo(
    photo_id: PathId,
    member: CurrentMember,
    database: Database,
    settings: AppSettings,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    storage_key = await service.get_storage_key(database, member, photo_id)
    path = get_photo_path(settings.photo_directory, storage_key, size)
    return FileResponse(path, media_type="image/jpeg", headers=_CACHE_HEADERS)
