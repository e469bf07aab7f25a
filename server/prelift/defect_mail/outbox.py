"""Queues mail in an upload's transaction. It only inserts, so it never waits for a delivery."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.database import insert_rows
from prelift.core.settings import Settings
from prelift.core.time import get_current_time
from prelift.defect_mail.recipients import list_recipient_ids
from prelift.models import OutboxRow

# Photos upload after their check.
HOLD_DURATION = timedelta(minutes=1)


async def queue_defect_mail(
    database: AsyncSession, settings: Settings, session_id: UUID, photo_id: UUID | None = None
) -> None:
    """Queue the check's defects for each recipient or, given `photo_id`, one of its photos."""
    if not settings.is_mail_configured:
        return
    now = get_current_time()
    rows = [
        {
            "id": uuid4(),
            "session_id": session_id,
            "recipient_id": recipient_id,
            "photo_id": photo_id,
            "created_at": now,
            "due_at": now + HOLD_DURATION,
            "attempt_count": 0,
        }
        for recipient_id in await list_recipient_ids(database, session_id)
    ]
    await insert_rows(database, OutboxRow, rows)
