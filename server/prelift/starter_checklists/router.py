from fastapi import APIRouter

from prelift.auth.dependencies import CurrentManager
from prelift.core.database import Database
from prelift.live.publishing import publish_to_managers
from prelift.live.schemas import CATALOGUE_CHANGED
from prelift.starter_checklists import service
from prelift.starter_checklists.schemas import (
    StarterChecklistKey,
    StarterChecklistList,
    StarterImport,
    StarterImportResult,
)

router = APIRouter(prefix="/starter-checklists", tags=["starter checklists"])


@router.get("")
async def list_starter_checklists(
    manager: CurrentManager, database: Database
) -> StarterChecklistList:
    starters = await service.list_starter_checklists(database, manager.user_id)
    return StarterChecklistList(items=starters)


@router.post("/{key}/import", status_code=201)
async def import_starter_checklist(
    key: StarterChecklistKey,
    manager: CurrentManager,
    database: Database,
    body: StarterImport | None = None,
) -> StarterImportResult:
    """Create a draft. Questions from an earlier import are reused as they are now."""
    result = await service.import_starter_checklist(database, manager, key, body or StarterImport())
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()
    return result
