from uuid import UUID

from anyio import CapacityLimiter
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import build_visibility_condition, get_visible_session
from prelift.core.errors import ApiError, ErrorCode, NotFoundError
from prelift.core.settings import Settings
from prelift.defect_mail.outbox import queue_defect_mail
from prelift.live.publishing import publish_to_managers
from prelift.live.schemas import DEFECTS_CHANGED
from prelift.models import CheckSessionRow, PhotoRow
from prelift.photos import storage
from prelift.photos.images import create_thumbnail
from prelift.photos.schemas import PhotoSize, PhotoUpload

# Bounds the memory that files, decoded images and their threads take during a burst of uploads.
_limiter = CapacityLimiter(2)


async def store_photo(
    database: AsyncSession,
    member: MemberContext,
    session_id: UUID,
    upload: PhotoUpload,
    settings: Settings,
) -> None:
    """Store a declared photo's file. The first file wins, so evidence cannot be replaced."""
    await get_visible_session(database, member, session_id)
    photo = await database.get(PhotoRow, upload.photo_id)
    if photo is None or photo.session_id != session_id:
        raise ApiError(
            404, ErrorCode.PHOTO_NOT_DECLARED, "The session does not declare photoId", ["photoId"]
        )
    if photo.storage_key is not None:
        return
    # Decoding and writing must not hold a pooled connection.
    await database.close()

    async with _limiter:
        content = await upload.file.read()
        contents = {PhotoSize.FULL: content, PhotoSize.THUMBNAIL: await create_thumbnail(content)}
        storage_key = await storage.write_photo(settings.photo_directory, contents)
    result = await database.exec(
        update(PhotoRow)
        .where(col(PhotoRow.id) == upload.photo_id, col(PhotoRow.storage_key).is_(None))
        .values(storage_key=storage_key)
    )
    if result.rowcount == 0:
        await storage.delete_photo(settings.photo_directory, storage_key)
        return
    await queue_defect_mail(database, settings, session_id, upload.photo_id)
    await publish_to_managers(database, member.org_id, DEFECTS_CHANGED)


async def get_storage_key(database: AsyncSession, member: MemberContext, photo_id: UUID) -> str:
    statement = (
        select(PhotoRow)
        .join(CheckSessionRow)
        .where(PhotoRow.id == photo_id, build_visibility_condition(member))
    )
    photo = (await database.exec(statement)).first()
    if photo is None:
        raise NotFoundError(f"Photo {photo_id} does not exist")
    if photo.storage_key is None:
        raise ApiError(404, ErrorCode.PHOTO_NOT_UPLOADED, f"Photo {photo_id} has no file yet")
    return photo.storage_key
