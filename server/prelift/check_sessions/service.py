from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.first_upload import DuplicateSessionError, insert_session
from prelift.check_sessions.queries import is_session_stored
from prelift.check_sessions.repeat_upload import merge_session
from prelift.check_sessions.schemas import SessionReceipt, SessionUpload
from prelift.check_sessions.validation import PassRuleError
from prelift.checklists.snapshots import get_snapshot
from prelift.core.errors import ApiError, ErrorCode, NotFoundError
from prelift.core.settings import Settings
from prelift.models import MemberRow


async def store_session(
    database: AsyncSession, settings: Settings, sender: MemberContext, upload: SessionUpload
) -> SessionReceipt:
    driver_id = await _resolve_driver_id(database, sender, upload.driver_id)
    snapshot = await get_snapshot(database, sender.org_id, upload.checklist_id, upload.version)
    # Inserting first lets the primary key decide between simultaneous duplicates.
    try:
        return await insert_session(
            database, settings, sender, driver_id, upload, snapshot.questions
        )
    except DuplicateSessionError:
        await database.rollback()
    except PassRuleError:
        # A repeat is judged together with the stored answers and photos.
        if not await is_session_stored(database, upload.id):
            raise
    return await merge_session(database, sender, driver_id, upload, snapshot.questions)


async def _resolve_driver_id(
    database: AsyncSession, sender: MemberContext, driver_id: UUID | None
) -> UUID:
    if driver_id is None or driver_id == sender.user_id:
        return sender.user_id
    if not sender.is_manager:
        raise ApiError(
            403, ErrorCode.FORBIDDEN, "Only a manager may name another driverId", ["driverId"]
        )
    # The author may be deactivated by now; the check still counts.
    author = await database.get(MemberRow, driver_id)
    if author is None or author.org_id != sender.org_id:
        raise NotFoundError("driverId is not a member of the organisation", ["driverId"])
    return driver_id
