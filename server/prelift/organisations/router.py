from fastapi import APIRouter, Depends

from prelift.accounts.schemas import Account
from prelift.accounts.service import get_account
from prelift.auth.dependencies import CurrentManager, CurrentUser, require_user
from prelift.core.database import Database
from prelift.organisations import service
from prelift.organisations.schemas import (
    Organisation,
    OrganisationCreate,
    OrganisationJoin,
    OrganisationUpdate,
    TimeZoneList,
)
from prelift.organisations.time_zones import LISTED_TIME_ZONES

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
    """Join an organisation as a driver. Whoever left it while deactivated stays deactivated."""
    await service.join_organisation(database, identity.user_id, body.invite_code)
    await database.commit()
    return await get_account(database, identity.user_id)


@router.get("/current")
async def get_organisation(manager: CurrentManager, database: Database) -> Organisation:
    return await service.get_organisation(database, manager.org_id)


@router.patch("/current")
async def update_organisation(
    body: OrganisationUpdate, manager: CurrentManager, database: Database
) -> Organisation:
    """Edit the organisation. A checklist takes new languages at its next publish."""
    organisation = await service.update_organisation(database, manager.org_id, body)
    await database.commit()
    return organisation


@router.post("/current/rotate-invite-code")
async def rotate_invite_code(manager: CurrentManager, database: Database) -> Organisation:
    organisation = await service.rotate_invite_code(database, manager.org_id)
    await database.commit()
    return organisation


@router.get("/time-zones", dependencies=[Depends(require_user)])
async def list_time_zones() -> TimeZoneList:
    """List IANA time zone names alphabetically."""
    return TimeZoneList(items=LISTED_TIME_ZONES)
