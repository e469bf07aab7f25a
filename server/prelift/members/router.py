from fastapi import APIRouter

from prelift.auth.dependencies import CurrentManager
from prelift.core.database import Database
from prelift.core.parameters import PathId
from prelift.core.settings import AppSettings
from prelift.members import queries, service
from prelift.members.schemas import Member, MemberList, MemberUpdate
from prelift.password_reset.schemas import ResetCode

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(manager: CurrentManager, database: Database) -> MemberList:
    return await queries.list_members(database, manager)


@router.patch("/{id}")
async def update_member(
    user_id: PathId, body: MemberUpdate, manager: CurrentManager, database: Database
) -> Member:
    """Change a role, deactivate or reactivate. The last manager gets 409 `last_manager`."""
    member = await service.update_member(database, manager, user_id, body)
    await database.commit()
    return member


@router.post("/{id}/reset-code", status_code=201)
async def issue_reset_code(
    user_id: PathId, manager: CurrentManager, database: Database, settings: AppSettings
) -> ResetCode:
    """Issue a password reset code for a driver. It replaces any that a manager issued before."""
    reset_code = await service.issue_reset_code(database, manager, user_id, settings.jwt_secret)
    await database.commit()
    return reset_code
