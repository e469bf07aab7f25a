from fastapi import APIRouter

from prelift.auth.dependencies import CurrentManager
from prelift.core.database import Database
from prelift.dashboard import service
from prelift.dashboard.schemas import Dashboard

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(manager: CurrentManager, database: Database) -> Dashboard:
    return await service.get_dashboard(database, manager)
