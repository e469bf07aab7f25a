from fastapi import APIRouter

from prelift.accounts import service
from prelift.accounts.schemas import Account, AccountDelete, AccountUpdate, OrganisationLeave
from prelift.auth.dependencies import CurrentUser
from prelift.auth.schemas import AuthToken
from prelift.auth.tokens import issue_token
from prelift.core.database import Database
from prelift.core.settings import AppSettings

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


@router.post("/leave-organisation")
async def leave_organisation(
    body: OrganisationLeave, identity: CurrentUser, database: Database, settings: AppSettings
) -> AuthToken:
    """Continue under a new user id. This revokes all tokens and returns a new one."""
    new_user_id = await service.leave_organisation(database, identity.user_id, body.password)
    token = issue_token(database, new_user_id, settings.jwt_secret)
    await database.commit()
    return AuthToken(token=token)
