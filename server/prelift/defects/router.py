from typing import Annotated

from fastapi import APIRouter, Query

from prelift.auth.dependencies import CurrentManager
from prelift.core.database import Database
from prelift.core.parameters import PathId
from prelift.defects import detail, listing, service
from prelift.defects.schemas import (
    Defect,
    DefectPage,
    DefectQuery,
    DefectResolve,
    DefectResolveResult,
)

router = APIRouter(prefix="/defects", tags=["defects"])


@router.get("")
async def list_defects(
    query: Annotated[DefectQuery, Query()], manager: CurrentManager, database: Database
) -> DefectPage:
    """List open defects (lock-outs first, then newest) or resolved ones (latest resolved first)."""
    return await listing.list_defects(database, manager, query)


@router.get("/{id}")
async def get_defect(defect_id: PathId, manager: CurrentManager, database: Database) -> Defect:
    return await detail.get_defect(database, manager, defect_id)


@router.post("/{id}/resolve")
async def resolve_defect(
    defect_id: PathId, body: DefectResolve, manager: CurrentManager, database: Database
) -> DefectResolveResult:
    result = await service.resolve_defect(database, manager, defect_id, body)
    await database.commit()
    return result
