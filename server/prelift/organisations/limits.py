"""Bounds the lists that are not paged, so that one organisation cannot stall the server."""

from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.errors import ConflictError, ErrorCode
from prelift.models import ChecklistRow, MemberRow, QuestionRow, ScopedRow, TruckRow

LimitedTable = type[ScopedRow] | type[MemberRow]

MAX_ROW_COUNTS: dict[LimitedTable, int] = {
    ChecklistRow: 1000,
    MemberRow: 10_000,
    QuestionRow: 5000,
    TruckRow: 10_000,
}


async def require_capacity(database: AsyncSession, table: LimitedTable, org_id: UUID) -> None:
    """Refuse one more row in `table` at its limit. The caller holds the organisation's lock."""
    row_count = (await database.exec(select(func.count()).where(table.org_id == org_id))).one()
    if row_count >= MAX_ROW_COUNTS[table]:
        raise ConflictError(
            ErrorCode.LIMIT_REACHED,
            f"An organisation has at most {MAX_ROW_COUNTS[table]} {table.__tablename__}",
        )
