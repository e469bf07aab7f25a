from fastapi import APIRouter

from prelift.accounts.schemas import Account
from prelift.accounts.service import get_account
from prelift.auth.dependencies import CurrentManager, CurrentUser
from prelift.core.database import Database
from prelift.organisations import service
from prelift.organisations.schemas import Organisation, OrganisationCreate, OrganisationJoin

router = APIRouter(prefix="/orgs", tags=["organisations"])


@router.post("", status_code=201)
async def create_organisation(
    body: OrganisationCreate, identity: CurrentUser, database: Database
) -> Organisation:
    """Create an organisation with the caller as its manager."""
    organisation = await service.create_organisation(database, identity.user_id, body)
    await database.commit()
    return organisation


@router.post("/join")
async def join_organisation(
    body: OrganisationJoin, identity: CurrentUser, database: Database
) -> Account:
    """Join an organisation as a driver."""
    await service.join_organisation(database, identity.user_id, body.invite_code)
    await database.commit()
    return await get_account(database, identity.user_id)


@router.get("/current")
async def get_organisation(manager: CurrentManager, database: Database) -> Organisation:
    return await service.get_organisation(database, manager.org_id)
