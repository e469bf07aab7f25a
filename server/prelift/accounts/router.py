from fastapi import APIRouter

from prelift.accounts import service
from prelift.accounts.schemas import Account, AccountDelete, AccountUpdate
from prelift.auth.dependencies import CurrentUser
from prelift.core.database import Database

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(identity: CurrentUser, database: Database) -> Account:
    return await service.get_account(database, identity.user_id)


@router.patch("")
async def update_account(body: AccountUpdate, identity: CurrentUser, database: Database) -> Account:
    account = await service.update_account(database, identity.user_id, body)
    await database.commit()
    return account


@router.post("/delete", status_code=204)
async def delete_account(body: AccountDelete, identity: CurrentUser, database: Database) -> None:
    """Delete the caller's sign-in data. The organisation keeps the checks under their name."""
    await service.delete_account(database, identity.user_id, body.password)
    await database.commit()
