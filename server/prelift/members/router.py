from fastapi import APIRouter

from prelift.auth.dependencies import CurrentManager
from prelift.core.database import Database
from prelift.members import service
from prelift.members.schemas import MemberList

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(manager: CurrentManager, database: Database) -> MemberList:
    return MemberList(items=await service.list_members(database, manager.org_id))
