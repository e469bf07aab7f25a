"""Organisation scoping. Another organisation's row is indistinguishable from a missing one."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.errors import NotFoundError
from prelift.models import OrganisationRow, ScopedRow

RowT = TypeVar("RowT", bound=ScopedRow)


async def get_scoped_row(
    database: AsyncSession,
    table: type[RowT],
    org_id: UUID,
    row_id: UUID,
    fields: Sequence[str] = (),
) -> RowT:
    """Return the row or raise 404. `fields` names the request field that held `row_id`."""
    statement = select(table).where(table.id == row_id, table.org_id == org_id)
    row = (await database.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"id {row_id} is not in {table.__tablename__}", fields)
    return row


async def is_already_created(
    database: AsyncSession, table: type[ScopedRow], org_id: UUID, row_id: UUID
) -> bool:
    """Return whether a create repeats `row_id`. The caller holds the organisation's lock."""
    row = await database.get(table, row_id)
    if row and row.org_id != org_id:
        raise NotFoundError(f"id {row_id} is not in {table.__tablename__}", ["id"])
    return row is not None


async def lock_organisation(database: AsyncSession, org_id: UUID) -> OrganisationRow:
    """Serialise managers' writes until the transaction ends.

    Their rules span questions, checklists and trucks, and one lock cannot deadlock. It is
    FOR NO KEY UPDATE, which blocks neither reads nor check uploads.
    """
    return await database.get_one(OrganisationRow, org_id, with_for_update={"key_share": True})
