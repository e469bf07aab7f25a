from fastapi import APIRouter

from prelift.auth.dependencies import CurrentMember
from prelift.check_sessions import service
from prelift.check_sessions.schemas import SessionReceipt, SessionUpload
from prelift.core.database import Database
from prelift.core.settings import AppSettings
from prelift.live.publishing import publish_to_managers
from prelift.live.schemas import CheckEvent

router = APIRouter(tags=["sessions"])


@router.post("/sessions")
async def upload_session(
    body: SessionUpload, member: CurrentMember, database: Database, settings: AppSettings
) -> SessionReceipt:
    """Store an ended check, idempotently.

    A repeat can confirm the unlock, expire an unused pass, declare more photos and set notes.
    """
    receipt = await service.store_session(database, settings, member, body)
    event = CheckEvent(type="check_changed", session_id=body.id)
    await publish_to_managers(database, member.org_id, event)
    await database.commit()
    return receipt
