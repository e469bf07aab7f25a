from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.checklists.snapshots import IS_CURRENT_SNAPSHOT
from prelift.core.errors import NotFoundError
from prelift.core.sorting import get_natural_sort_key
from prelift.models import ChecklistRow, SnapshotRow, TruckRow
from prelift.trucks.lockout import load_lockouts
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
    rows = await database.exec(
        select(TruckRow, ChecklistRow, SnapshotRow.name)
        .select_from(TruckRow)
        .outerjoin(ChecklistRow)
        .outerjoin(SnapshotRow, IS_CURRENT_SNAPSHOT)
        .where(TruckRow.org_id == org_id, *conditions)
    )
    lockouts = await load_lockouts(database, org_id)
    trucks = [
        Truck(
            **truck.model_dump(),
            checklist=_describe_checklist(checklist, published_name) if checklist else None,
            locked_out=truck.nfc_module_id in lockouts,
        )
        for truck, checklist, published_name in rows
    ]
    return sorted(trucks, key=lambda truck: get_natural_sort_key(truck.fleet_number))


def _describe_checklist(checklist: ChecklistRow, published_name: str) -> AssignedChecklist:
    return AssignedChecklist(
        id=checklist.id,
        name=published_name,
        status=checklist.status,
        version=checklist.version,
        qr_token=checklist.qr_token,
    )
