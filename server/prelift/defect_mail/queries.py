from collections.abc import Sequence
from dataclasses import dataclass

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.accounts.schemas import Account
from prelift.accounts.service import get_account
from prelift.check_sessions.queries import list_photos
from prelift.core.time import get_current_time
from prelift.defects.queries import DefectRecord, list_session_records
from prelift.models import OrganisationRow, OutboxRow, PhotoRow


@dataclass(frozen=True)
class DefectMail:
    """The outbox rows of one check and recipient, with everything that their mail shows."""

    rows: Sequence[OutboxRow]
    recipient: Account
    organisation: OrganisationRow
    records: Sequence[DefectRecord]
    declared_photos: Sequence[PhotoRow]

    @property
    def is_follow_up(self) -> bool:
        return all(row.photo_id for row in self.rows)

    @property
    def queued_photos(self) -> list[PhotoRow]:
        photo_ids = {row.photo_id for row in self.rows}
        return [photo for photo in self.declared_photos if photo.id in photo_ids]

    @property
    def missing_photo_count(self) -> int:
        return sum(photo.storage_key is None for photo in self.declared_photos)


async def load_next_due_rows(database: AsyncSession) -> Sequence[OutboxRow]:
    """Load the longest-due row and all others of its check and recipient, oldest first."""
    next_due = (
        select(OutboxRow.session_id, OutboxRow.recipient_id)
        .where(OutboxRow.due_at <= get_current_time())
        .order_by(col(OutboxRow.due_at))
        .limit(1)
        .subquery()
    )
    rows = await database.exec(
        select(OutboxRow)
        .where(OutboxRow.session_id == next_due.c.session_id)
        .where(OutboxRow.recipient_id == next_due.c.recipient_id)
        .order_by(col(OutboxRow.created_at))
    )
    return rows.all()


async def load_defect_mail(database: AsyncSession, rows: Sequence[OutboxRow]) -> DefectMail:
    session_id = rows[0].session_id
    records = await list_session_records(database, [session_id])
    question_ids = {record.defect.question_id for record in records}
    photos = await list_photos(database, [session_id])
    return DefectMail(
        rows=rows,
        recipient=await get_account(database, rows[0].recipient_id),
        organisation=await database.get_one(OrganisationRow, records[0].defect.org_id),
        records=records,
        declared_photos=[photo for photo in photos if photo.question_id in question_ids],
    )
