"""Lock-out is derived on every read, because a stored flag races with new shutdowns.

It follows the NFC module: a truck is locked out while any of the organisation's trucks with its
module ID has an open shutdown defect. That covers an offline shutdown that arrives after the
truck was deleted and its module registered anew.
"""

from collections import defaultdict
from uuid import UUID

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from prelift.models import IS_OPEN_DEFECT, DefectRow, TruckRow

IS_LOCKOUT = and_(IS_OPEN_DEFECT, col(DefectRow.locks_out))


async def load_lockouts(database: AsyncSession, org_id: UUID) -> defaultdict[str, list[DefectRow]]:
    """Map each module ID to the defects that lock it out, newest first."""
    rows = await database.exec(
        select(DefectRow, TruckRow.nfc_module_id)
        .join(TruckRow)
        .where(DefectRow.org_id == org_id, IS_LOCKOUT)
        .order_by(col(DefectRow.reported_at).desc())
    )
    lockouts = defaultdict(list)
    for defect, nfc_module_id in rows:
        lockouts[nfc_module_id].append(defect)
    return lockouts


def select_locked_modules(org_id: UUID) -> SelectOfScalar[str]:
    """Select the locked-out module IDs, also as a subquery of a statement on trucks."""
    return (
        select(TruckRow.nfc_module_id)
        .join(DefectRow)
        .where(DefectRow.org_id == org_id, IS_LOCKOUT)
        .correlate(None)
    )


async def is_module_locked_out(database: AsyncSession, org_id: UUID, nfc_module_id: str) -> bool:
    return nfc_module_id in (await database.exec(select_locked_modules(org_id))).all()
