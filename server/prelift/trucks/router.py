from typing import Annotated

from fastapi import APIRouter, Path, Query, Response

from prelift.auth.dependencies import CurrentManager, CurrentMember
from prelift.core.database import Database
from prelift.core.parameters import PathId
from prelift.live.publishing import publish_to_members
from prelift.live.schemas import TRUCKS_CHANGED
from prelift.trucks import fleet, overview, queries, service
from prelift.trucks.schemas import (
    ChecklistAssignment,
    NfcModuleId,
    Truck,
    TruckCreate,
    TruckList,
    TruckOverviewList,
    TruckUpdate,
)

router = APIRouter(prefix="/trucks", tags=["trucks"])


@router.get("", response_model=TruckList)
async def list_trucks(member: CurrentMember, database: Database) -> Response:
    """List the trucks that are not deleted, in natural order of their fleet numbers."""
    content = await fleet.load_fleet_json(database, member.org_id)
    return Response(content, media_type="application/json")


@router.post("", status_code=201)
async def create_truck(body: TruckCreate, manager: CurrentManager, database: Database) -> Truck:
    """Register a truck. A deleted, locked-out truck's module gets `truck_restore_required`."""
    truck = await service.create_truck(database, manager.org_id, body)
    await publish_to_members(database, manager.org_id, TRUCKS_CHANGED)
    await database.commit()
    return truck


@router.get("/overview")
async def list_truck_overviews(manager: CurrentManager, database: Database) -> TruckOverviewList:
    return await overview.list_truck_overviews(database, manager)


@router.get("/deleted")
async def list_deleted_trucks(
    manager: CurrentManager,
    database: Database,
    nfc_module_id: Annotated[NfcModuleId | None, Query(alias="nfcModuleId")] = None,
) -> TruckList:
    """List the deleted trucks, or only those that had the given module."""
    trucks = await queries.list_trucks(
        database, manager.org_id, deleted=True, nfc_module_id=nfc_module_id
    )
    return TruckList(items=trucks)


@router.get("/by-nfc/{nfcModuleId:path}")
async def get_truck_by_module(
    nfc_module_id: Annotated[NfcModuleId, Path(alias="nfcModuleId")],
    member: CurrentMember,
    database: Database,
) -> Truck:
    """Return the module's truck. A deleted truck gets 404."""
    return await queries.get_truck_by_module(database, member.org_id, nfc_module_id)


@router.post("/assign-checklist")
async def assign_checklist(
    body: ChecklistAssignment, manager: CurrentManager, database: Database
) -> TruckList:
    """Assign a published checklist to all of the given trucks atomically, and return them."""
    trucks = await service.assign_checklist(database, manager.org_id, body)
    await publish_to_members(database, manager.org_id, TRUCKS_CHANGED)
    await database.commit()
    return TruckList(items=trucks)


@router.get("/{id}")
async def get_truck(truck_id: PathId, manager: CurrentManager, database: Database) -> Truck:
    """Return a truck, also a deleted one."""
    return await queries.get_truck(database, manager.org_id, truck_id)


@router.patch("/{id}")
async def update_truck(
    truck_id: PathId, body: TruckUpdate, manager: CurrentManager, database: Database
) -> Truck:
    """Edit a truck. Changing a locked-out truck's module gets `truck_locked_out`."""
    truck = await service.update_truck(database, manager.org_id, truck_id, body)
    await publish_to_members(database, manager.org_id, TRUCKS_CHANGED)
    await database.commit()
    return truck


@router.delete("/{id}", status_code=204)
async def delete_truck(truck_id: PathId, manager: CurrentManager, database: Database) -> None:
    """Mark a truck as deleted. Its checks and defects stay."""
    await service.delete_truck(database, manager.org_id, truck_id)
    await publish_to_members(database, manager.org_id, TRUCKS_CHANGED)
    await database.commit()


@router.post("/{id}/restore")
async def restore_truck(
    truck_id: PathId, manager: CurrentManager, database: Database, body: TruckUpdate | None = None
) -> Truck:
    """Restore a deleted truck. The body can replace values, such as a reused fleet number."""
    truck = await service.restore_truck(database, manager.org_id, truck_id, body or TruckUpdate())
    await publish_to_members(database, manager.org_id, TRUCKS_CHANGED)
    await database.commit()
    return truck
