"""Loads defects with the rows that they refer to, for mail and exports."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prelift.core.database import Values
from prelift.core.enums import DefectStatus
from prelift.defects.attachments import ANSWER_PHOTOS, collect_notes
from prelift.models import AnswerRow, DefectRow, TruckRow, UserRow

Resolver = aliased(UserRow)

SELECT_DEFECT_RECORDS = (
    Select[DefectRow, AnswerRow, TruckRow, UserRow, UserRow | None, list[Values]](
        DefectRow, AnswerRow, TruckRow, UserRow, Resolver, ANSWER_PHOTOS
    )
    .select_from(DefectRow)
    .join(AnswerRow)
    .join(TruckRow, col(TruckRow.id) == DefectRow.truck_id)
    .join(UserRow, col(UserRow.id) == DefectRow.driver_id)
    .outerjoin(Resolver, col(Resolver.id) == DefectRow.resolved_by_id)
)


class DefectRecord(NamedTuple):
    """One result row of SELECT_DEFECT_RECORDS."""

    defect: DefectRow
    answer: AnswerRow
    truck: TruckRow
    driver: UserRow
    resolver: UserRow | None
    photos: list[Values]

    @property
    def notes(self) -> list[str]:
        return collect_notes(self.answer.note, self.photos)

    @property
    def status_key(self) -> str:
        """The status in mail and exports, which name an open lock-out as such."""
        is_lockout = self.defect.locks_out and self.defect.status is DefectStatus.OPEN
        return "lockout" if is_lockout else self.defect.status


async def list_session_records(
    database: AsyncSession, session_ids: Collection[UUID]
) -> list[DefectRecord]:
    """List the defects of the given checks: lock-outs first, then in the order reported."""
    rows = await database.exec(
        SELECT_DEFECT_RECORDS.where(col(DefectRow.session_id).in_(session_ids)).order_by(
            col(DefectRow.locks_out).desc(), col(DefectRow.reported_at), col(DefectRow.id)
        )
    )
    return [DefectRecord(*row) for row in rows]
