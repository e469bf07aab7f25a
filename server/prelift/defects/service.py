from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.core.enums import DefectStatus
from prelift.core.errors import ConflictError, ErrorCode, InvalidInputError
from prelift.core.time import get_current_time
from prelift.defects.schemas import DefectResolve, DefectResolveResult
from prelift.live.publishing import publish_to_managers, publish_to_members
from prelift.live.schemas import DEFECTS_CHANGED, TRUCKS_CHANGED
from prelift.models import DefectRow, TruckRow
from prelift.organisations.scope import get_scoped_row, lock_organisation
from prelift.trucks.lockout import is_module_locked_out


async def resolve_defect(
    database: AsyncSession, manager: MemberContext, defect_id: UUID, request: DefectResolve
) -> DefectResolveResult:
    await lock_organisation(database, manager.org_id)
    defect = await get_scoped_row(database, DefectRow, manager.org_id, defect_id)
    if defect.status is DefectStatus.RESOLVED:
        raise ConflictError(ErrorCode.DEFECT_ALREADY_RESOLVED, f"Defect {defect_id} is resolved")

    related_defects = await _get_related_defects(
        database, defect, set(request.related_defect_ids) - {defect_id}
    )
    # A related report that another manager resolved meanwhile keeps that resolution.
    open_defects = [row for row in (defect, *related_defects) if row.status is DefectStatus.OPEN]
    resolved_at = get_current_time()
    for row in open_defects:
        row.resolved_at = resolved_at
        row.resolved_by_id = manager.user_id
        row.resolved_note = request.note
    await database.flush()
    await publish_to_managers(database, manager.org_id, DEFECTS_CHANGED)
    if any(row.locks_out for row in open_defects):
        await publish_to_members(database, manager.org_id, TRUCKS_CHANGED)

    truck = await database.get_one(TruckRow, defect.truck_id)
    return DefectResolveResult(
        resolved_defect_ids=[row.id for row in open_defects],
        truck_locked_out=await is_module_locked_out(database, manager.org_id, truck.nfc_module_id),
    )


async def _get_related_defects(
    database: AsyncSession, defect: DefectRow, related_ids: set[UUID]
) -> list[DefectRow]:
    statement = select(DefectRow).where(
        col(DefectRow.id).in_(related_ids),
        DefectRow.truck_id == defect.truck_id,
        DefectRow.question_id == defect.question_id,
    )
    related_defects = list(await database.exec(statement))
    if len(related_defects) != len(related_ids):
        raise InvalidInputError(
            "relatedDefectIds must name reports of the same question on the same truck",
            ["relatedDefectIds"],
        )
    return related_defects
