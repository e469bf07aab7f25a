from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.checklists.snapshots import IS_CURRENT_SNAPSHOT
from prelift.core.database import Values, fetch_values
from prelift.core.errors import NotFoundError
from prelift.core.sorting import get_natural_sort_key
from prelift.models import ChecklistRow, SnapshotRow, TruckRow
from prelift.trucks.lockout import select_locked_modules
from prelift.trucks.schemas import AssignedChecklist, Truck

_TRUCK_LIST_ADAPTER = TypeAdapter(list[Truck])
_SELECT_VERSIONED_CHECKLISTS = (
    select(
        col(ChecklistRow.id),
        col(SnapshotRow.name),
        col(ChecklistRow.status),
        col(ChecklistRow.version),
        col(ChecklistRow.qr_token),
    )
    .join_from(ChecklistRow, SnapshotRow, IS_CURRENT_SNAPSHOT)
    .where(col(ChecklistRow.org_id) == bindparam("org_id"))
)


def build_truck_summary(row: Values) -> Values:
    """Return the values of a TruckSummary from a row that is joined to its truck."""
    return {
        "id": row["truck_id"],
        "fleet_number": row["fleet_number"],
        "model": row["model"],
        "deleted": row["deleted"],
    }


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
    trucks = await load_truck_values(database, org_id, *conditions)
    return _TRUCK_LIST_ADAPTER.validate_python(trucks)


async def load_truck_values(
    database: AsyncSession, org_id: UUID, *conditions: ColumnElement[bool]
) -> list[Values]:
    """Return the values of each matching Truck, in natural order of the fleet numbers."""
    # In the trucks' statement, because a module change before a second one would hide a lock-out.
    is_locked_out = col(TruckRow.nfc_module_id).in_(select_locked_modules(org_id))
    statement = select(TruckRow, is_locked_out.label("locked_out")).where(
        col(TruckRow.org_id) == org_id, *conditions
    )
    trucks = await fetch_values(database, statement)
    checklists = await _load_versioned_checklists(database, org_id)
    for truck in trucks:
        truck["checklist"] = checklists[truck["checklist_id"]] if truck["checklist_id"] else None
    return sorted(trucks, key=lambda truck: get_natural_sort_key(truck["fleet_number"]))


async def _load_versioned_checklists(
    database: AsyncSession, org_id: UUID
) -> dict[UUID, AssignedChecklist]:
    rows = await fetch_values(database, _SELECT_VERSIONED_CHECKLISTS, org_id=org_id)
    return {row["id"]: AssignedChecklist.model_validate(row) for row in rows}
