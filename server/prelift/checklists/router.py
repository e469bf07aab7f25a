from typing import Annotated

from fastapi import APIRouter, Path

from prelift.auth.dependencies import CurrentManager, CurrentMember
from prelift.checklists import queries, service, snapshots
from prelift.checklists.schemas import (
    Checklist,
    ChecklistCreate,
    ChecklistDuplicate,
    ChecklistList,
    ChecklistSnapshot,
    ChecklistUpdate,
    ChecklistWithdraw,
)
from prelift.core.database import Database
from prelift.core.parameters import PathId
from prelift.core.schemas import SingleLine
from prelift.live.publishing import publish_to_managers, publish_to_members
from prelift.live.schemas import CATALOGUE_CHANGED, ChecklistEvent

router = APIRouter(prefix="/checklists", tags=["checklists"])


@router.get("")
async def list_checklists(manager: CurrentManager, database: Database) -> ChecklistList:
    return ChecklistList(items=await queries.list_checklists(database, manager))


@router.post("", status_code=201)
async def create_checklist(
    body: ChecklistCreate, manager: CurrentManager, database: Database
) -> Checklist:
    checklist_id = await service.create_checklist(database, manager.org_id, body)
    checklist = await queries.get_checklist(database, manager, checklist_id)
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()
    return checklist


@router.get("/by-token/{qrToken}")
async def get_snapshot_by_token(
    qr_token: Annotated[str, SingleLine, Path(alias="qrToken")],
    member: CurrentMember,
    database: Database,
) -> ChecklistSnapshot:
    """Return the latest version: 404 for an unknown token, 410 for a withdrawn checklist."""
    return await snapshots.get_snapshot_by_token(database, member.org_id, qr_token)


@router.get("/{id}")
async def get_checklist(
    checklist_id: PathId, manager: CurrentManager, database: Database
) -> Checklist:
    return await queries.get_checklist(database, manager, checklist_id)


@router.patch("/{id}")
async def update_checklist(
    checklist_id: PathId, body: ChecklistUpdate, manager: CurrentManager, database: Database
) -> Checklist:
    await service.update_checklist(database, manager.org_id, checklist_id, body)
    checklist = await queries.get_checklist(database, manager, checklist_id)
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()
    return checklist


@router.delete("/{id}", status_code=204)
async def delete_checklist(
    checklist_id: PathId, manager: CurrentManager, database: Database
) -> None:
    """Delete a draft. A checklist that was ever published can only be withdrawn."""
    await service.delete_draft(database, manager.org_id, checklist_id)
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()


@router.post("/{id}/publish")
async def publish_checklist(
    checklist_id: PathId, manager: CurrentManager, database: Database
) -> Checklist:
    """Store the working copy as the next version. This also ends a withdrawal."""
    await service.publish_checklist(database, manager.org_id, checklist_id)
    checklist = await queries.get_checklist(database, manager, checklist_id)
    event = ChecklistEvent(type="checklist_changed", checklist_id=checklist_id)
    await publish_to_members(database, manager.org_id, event)
    await database.commit()
    return checklist


@router.post("/{id}/withdraw")
async def withdraw_checklist(
    checklist_id: PathId,
    manager: CurrentManager,
    database: Database,
    body: ChecklistWithdraw | None = None,
) -> Checklist:
    replacement_id = body.replacement_checklist_id if body else None
    await service.withdraw_checklist(database, manager.org_id, checklist_id, replacement_id)
    checklist = await queries.get_checklist(database, manager, checklist_id)
    event = ChecklistEvent(type="checklist_changed", checklist_id=checklist_id)
    await publish_to_members(database, manager.org_id, event)
    await database.commit()
    return checklist


@router.post("/{id}/duplicate", status_code=201)
async def duplicate_checklist(
    checklist_id: PathId,
    manager: CurrentManager,
    database: Database,
    body: ChecklistDuplicate | None = None,
) -> Checklist:
    """Copy the working copy into a new draft."""
    duplicate_id = await service.duplicate_checklist(
        database, manager.org_id, checklist_id, body or ChecklistDuplicate()
    )
    duplicate = await queries.get_checklist(database, manager, duplicate_id)
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()
    return duplicate
