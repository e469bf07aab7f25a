from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.checklists.queries import require_published_checklist
from prelift.core.database import translate_violations
from prelift.core.errors import ConflictError, ErrorCode, NotFoundError
from prelift.models import TruckRow
from prelift.organisations.limits import require_capacity
from prelift.organisations.scope import get_scoped_row, lock_organisation
from prelift.trucks.lockout import is_module_locked_out
from prelift.trucks.queries import get_truck, list_trucks, load_trucks
from prelift.trucks.schemas import ChecklistAssignment, Truck, TruckCreate, TruckUpdate


async def create_truck(database: AsyncSession, org_id: UUID, request: TruckCreate) -> Truck:
    await lock_organisation(database, org_id)
    await require_capacity(database, TruckRow, org_id)
    await _require_registrable_module(database, org_id, request.nfc_module_id)
    if request.checklist_id:
        await require_published_checklist(database, org_id, request.checklist_id, "checklistId")
    return await _save_truck(database, TruckRow(**request.model_dump(), org_id=org_id))


async def update_truck(
    database: AsyncSession, org_id: UUID, truck_id: UUID, changes: TruckUpdate
) -> Truck:
    await lock_organisation(database, org_id)
    truck = await get_scoped_row(database, TruckRow, org_id, truck_id)
    if truck.deleted:
        raise NotFoundError(f"Truck {truck_id} is deleted")
    await _apply_changes(database, truck, changes)
    return await _save_truck(database, truck)


async def restore_truck(
    database: AsyncSession, org_id: UUID, truck_id: UUID, changes: TruckUpdate
) -> Truck:
    await lock_organisation(database, org_id)
    truck = await get_scoped_row(database, TruckRow, org_id, truck_id)
    await _apply_changes(database, truck, changes)
    truck.deleted = False
    return await _save_truck(database, truck)


async def delete_truck(database: AsyncSession, org_id: UUID, truck_id: UUID) -> None:
    await lock_organisation(database, org_id)
    truck = await get_scoped_row(database, TruckRow, org_id, truck_id)
    truck.deleted = True


async def assign_checklist(
    database: AsyncSession, org_id: UUID, assignment: ChecklistAssignment
) -> list[Truck]:
    await lock_organisation(database, org_id)
    await require_published_checklist(database, org_id, assignment.checklist_id, "checklistId")
    is_selected = col(TruckRow.id).in_(assignment.truck_ids)
    result = await database.exec(
        update(TruckRow)
        .where(col(TruckRow.org_id) == org_id, is_selected, ~col(TruckRow.deleted))
        .values(checklist_id=assignment.checklist_id)
    )
    if result.rowcount != len(set(assignment.truck_ids)):
        raise NotFoundError("truckIds names an unknown or deleted truck", ["truckIds"])
    return await load_trucks(database, org_id, is_selected)


async def _apply_changes(database: AsyncSession, truck: TruckRow, changes: TruckUpdate) -> None:
    """Validate only the values that differ, because a form also sends the unchanged ones."""
    org_id = truck.org_id
    if changes.nfc_module_id and changes.nfc_module_id != truck.nfc_module_id:
        if await is_module_locked_out(database, org_id, truck.nfc_module_id):
            raise ConflictError(
                ErrorCode.TRUCK_LOCKED_OUT,
                "nfcModuleId cannot change while the truck is locked out",
                ["nfcModuleId"],
            )
        await _require_registrable_module(database, org_id, changes.nfc_module_id)
    if changes.checklist_id and changes.checklist_id != truck.checklist_id:
        await require_published_checklist(database, org_id, changes.checklist_id, "checklistId")

    truck.sqlmodel_update(changes.model_dump(exclude_none=True))
    if "checklist_id" in changes.model_fields_set:
        truck.checklist_id = changes.checklist_id


async def _require_registrable_module(
    database: AsyncSession, org_id: UUID, nfc_module_id: str
) -> None:
    if not await is_module_locked_out(database, org_id, nfc_module_id):
        return
    # A module that is in use is reported by its unique index instead.
    if not await list_trucks(database, org_id, nfc_module_id=nfc_module_id):
        raise ConflictError(
            ErrorCode.TRUCK_RESTORE_REQUIRED,
            "nfcModuleId belongs to a deleted truck that is locked out; restore that truck",
            ["nfcModuleId"],
        )


async def _save_truck(database: AsyncSession, truck: TruckRow) -> Truck:
    database.add(truck)
    errors_by_constraint = {
        "uq_trucks_fleet_number": ConflictError(
            ErrorCode.FLEET_NUMBER_TAKEN, "Another truck has this fleetNumber", ["fleetNumber"]
        ),
        "uq_trucks_nfc_module_id": ConflictError(
            ErrorCode.NFC_MODULE_TAKEN, "Another truck has this nfcModuleId", ["nfcModuleId"]
        ),
    }
    with translate_violations(errors_by_constraint):
        await database.flush()
    return await get_truck(database, truck.org_id, truck.id)
