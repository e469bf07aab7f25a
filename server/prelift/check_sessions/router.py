from fastapi import APIRouter

from prelift.auth.dependencies import CurrentMember
from prelift.check_sessions import service
from prelift.check_sessions.schemas import SessionReceipt, SessionUpload
from prelift.core.database import Database

router = APIRouter(tags=["sessions"])


@router.post("/sessions")
async def upload_session(
    body: SessionUpload, member: CurrentMember, database: Database
) -> SessionReceipt:
    """Store an ended check, idempotently.

    A repeat can confirm the unlock, expire an unused pass, declare more photos and set notes.
    """
    receipt = await service.store_session(database, member, body)
    await database.commit()
    return receipt
