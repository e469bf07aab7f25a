from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prelift.checklists.snapshots import IS_CURRENT_SNAPSHOT
from prelift.core.errors import NotFoundError
from prelift.core.sorting import get_natural_sort_key
from prelift.models import ChecklistRow, SnapshotRow, TruckRow
from prelift.trucks.lockout import select_locked_modules
from prelift.trucks.schemas import AssignedChecklist, Truck


async def list_trucks(
    database: AsyncSession, org_id: UUID, *, deleted: bool = False, nfc_module_id: str | None = None
) -> list[Truck]:
    conditions = [col(TruckRow.deleted) == deleted]
    if nfc_module_id is not None:
        conditions.append(col(TruckRow.nfc_module_id) == nfc_module_id)
    return await load_trucks(database, org_id, *conditions)


async def get_truck(database: AsyncSession, org_id: UUID, truck_id: UUID) -> Truck:
    trucks = await load_trucks(database, org_id, col(TruckRow.id) == truck_id)
    if not trucks:
        raise NotFoundError(f"Truck {truck_id} does not exist")
    return trucks[0]


async def get_truck_by_module(database: AsyncSession, org_id: UUID, nfc_module_id: str) -> Truck:
    trucks = await list_trucks(database, org_id, nfc_module_id=nfc_module_id)
    if not trucks:
        raise NotFoundError("nfcModuleId matches no registered truck")
    return trucks[0]


async def load_trucks(
    database: AsyncSession, org_id: UUID, *conditions: ColumnElement[bool]
) -> list[Truck]:
    # Every phone refreshes the whole fleet, so this selects columns instead of ORM instances.
    statement = Select[UUID, str, str, str, UUID | None, bool, bool](
        col(TruckRow.id),
        col(TruckRow.fleet_number),
        col(TruckRow.model),
        col(TruckRow.nfc_module_id),
        col(TruckRow.checklist_id),
        col(TruckRow.deleted),
        # In this statement, because a module change before a second one would hide a lock-out.
        col(TruckRow.nfc_module_id).in_(select_locked_modules(org_id)),
    )
    rows = await database.exec(statement.where(TruckRow.org_id == org_id, *conditions))
    checklists = await _load_versioned_checklists(database, org_id)
    trucks = [
        Truck(
            id=truck_id,
            org_id=org_id,
            fleet_number=fleet_number,
            model=model,
            nfc_module_id=nfc_module_id,
            checklist_id=checklist_id,
            checklist=checklists[checklist_id] if checklist_id else None,
            locked_out=locked_out,
            deleted=deleted,
        )
        for truck_id, fleet_number, model, nfc_module_id, checklist_id, deleted, locked_out in rows
    ]
    return sorted(trucks, key=lambda truck: get_natural_sort_key(truck.fleet_number))


async def _load_versioned_checklists(
    database: AsyncSession, org_id: UUID
) -> dict[UUID, AssignedChecklist]:
    rows = await database.exec(
        select(ChecklistRow, SnapshotRow.name)
        .join(SnapshotRow, IS_CURRENT_SNAPSHOT)
        .where(ChecklistRow.org_id == org_id)
    )
    return {
        checklist.id: AssignedChecklist(
            id=checklist.id,
            name=published_name,
            status=checklist.status,
            version=checklist.version,
            qr_token=checklist.qr_token,
        )
        for checklist, published_name in rows
    }
