"""Sends the outbox, one mail per transaction. Rows are deleted once SMTP has accepted them."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from aiosmtplib import SMTPDataError, SMTPRecipientsRefused, SMTPResponseException
from anyio import to_thread
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.database import SessionFactory
from prelift.core.settings import Settings
from prelift.core.time import get_current_time
from prelift.defect_mail.attachments import MAX_ATTACHMENT_BYTES
from prelift.defect_mail.outbox import HOLD_DURATION
from prelift.defect_mail.queries import DefectMail, load_defect_mail, load_next_due_rows
from prelift.defect_mail.recipients import list_recipient_ids
from prelift.defect_mail.rendering import render_defect_mail
from prelift.mail.smtp import describe_error, get_reply_code, send_message
from prelift.models import OutboxRow

MISSING_PHOTO_TIMEOUT = timedelta(hours=1)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (15, 30, 60, 120, 300)]
REJECTION_TIMEOUT = timedelta(days=3)

_ADVISORY_LOCK_ID = 1
_REPLY_MESSAGE_TOO_LARGE = 552

logger = logging.getLogger(__name__)


async def send_due_mail(session_factory: SessionFactory, settings: Settings) -> None:
    """Work until nothing is due, or until another process is found sending."""
    while True:
        async with session_factory.begin() as database:
            if not await database.scalar(select(func.pg_try_advisory_xact_lock(_ADVISORY_LOCK_ID))):
                return
            rows = await load_next_due_rows(database)
            if not rows:
                return
            next_due_at = await _process_rows(database, settings, rows)
            for row in rows:
                if next_due_at:
                    row.due_at = next_due_at
                else:
                    await database.delete(row)


async def _process_rows(
    database: AsyncSession, settings: Settings, rows: Sequence[OutboxRow]
) -> datetime | None:
    """Send `rows` as one mail. Return when they are due again, or None when they are finished."""
    if rows[0].recipient_id not in await list_recipient_ids(database, rows[0].session_id):
        return None

    mail = await load_defect_mail(database, rows)
    if mail.is_follow_up:
        if not mail.queued_photos:
            return None
        # Waiting for the last photo puts all late photos into one mail.
        delay = MISSING_PHOTO_TIMEOUT if mail.missing_photo_count else HOLD_DURATION
        if (due_at := rows[-1].created_at + delay) > get_current_time():
            return due_at

    try:
        await _send_mail(settings, mail, MAX_ATTACHMENT_BYTES)
    # Whatever fails in one mail must not block those behind it.
    except Exception as error:
        return _schedule_retry(rows[0], error)
    return None


async def _send_mail(settings: Settings, mail: DefectMail, max_attachment_bytes: int) -> None:
    message = await to_thread.run_sync(
        render_defect_mail, mail, settings.photo_directory, max_attachment_bytes
    )
    try:
        await send_message(settings, message, mail.recipient.email, mail.rows[-1].id)
    except SMTPResponseException as error:
        if error.code != _REPLY_MESSAGE_TOO_LARGE or max_attachment_bytes == 0:
            raise
        await _send_mail(settings, mail, max_attachment_bytes=0)


def _schedule_retry(row: OutboxRow, error: Exception) -> datetime | None:
    """Only a mail that is itself rejected for days is dropped. An outage can last any time."""
    now = get_current_time()
    concerns_mail = isinstance(error, SMTPRecipientsRefused | SMTPDataError)
    is_rejected = concerns_mail and (get_reply_code(error) or 0) >= 500
    is_dropped = is_rejected and now > row.created_at + REJECTION_TIMEOUT
    logger.warning(
        "Defect mail for session %s to user %s failed and is %s: %s",
        row.session_id,
        row.recipient_id,
        "dropped" if is_dropped else "kept for a retry",
        describe_error(error),
    )
    delay = RETRY_DELAYS[min(row.attempt_count, len(RETRY_DELAYS) - 1)]
    row.attempt_count += 1
    return None if is_dropped else now + delay
