from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.codes import generate_code
from prelift.core.database import translate_violations
from prelift.core.enums import Role
from prelift.core.errors import ApiError, ConflictError, ErrorCode
from prelift.live.publishing import publish_to_managers, publish_to_members
from prelift.live.schemas import MEMBERS_CHANGED, RESYNC
from prelift.members.queries import IS_ACTIVE_MANAGER, has_member
from prelift.models import DepartureRow, MemberRow, OrganisationRow
from prelift.organisations.limits import require_capacity
from prelift.organisations.schemas import Organisation, OrganisationCreate, OrganisationUpdate
from prelift.organisations.scope import lock_organisation
from prelift.rate_limits.service import JOIN_LIMIT, record_attempt


async def get_organisation(database: AsyncSession, org_id: UUID) -> Organisation:
    return Organisation.model_validate(await database.get_one(OrganisationRow, org_id))


async def create_organisation(
    database: AsyncSession, user_id: UUID, request: OrganisationCreate
) -> Organisation:
    organisation = OrganisationRow(**request.model_dump(), invite_code=generate_code())
    database.add(organisation)
    await database.flush()
    await _add_member(
        database, MemberRow(user_id=user_id, org_id=organisation.id, role=Role.MANAGER)
    )
    return Organisation.model_validate(organisation)


async def update_organisation(
    database: AsyncSession, org_id: UUID, changes: OrganisationUpdate
) -> Organisation:
    organisation = await lock_organisation(database, org_id)
    organisation.sqlmodel_update(changes.model_dump(exclude_none=True))
    # The time zone and the languages affect nearly every response.
    await publish_to_members(database, org_id, RESYNC)
    return Organisation.model_validate(organisation)


async def rotate_invite_code(database: AsyncSession, org_id: UUID) -> Organisation:
    organisation = await lock_organisation(database, org_id)
    organisation.invite_code = generate_code()
    await publish_to_managers(database, org_id, MEMBERS_CHANGED)
    return Organisation.model_validate(organisation)


async def join_organisation(database: AsyncSession, user_id: UUID, invite_code: str) -> None:
    await record_attempt(database, JOIN_LIMIT, user_id)
    # The lock keeps the last manager from leaving while the driver joins.
    statement = (
        select(OrganisationRow.id)
        .where(OrganisationRow.invite_code == invite_code)
        .with_for_update(key_share=True)
    )
    org_id = (await database.exec(statement)).first()
    if org_id is None or not await has_member(database, org_id, IS_ACTIVE_MANAGER):
        raise ApiError(404, ErrorCode.INVITE_CODE_INVALID, "inviteCode is unknown", ["inviteCode"])
    await require_capacity(database, MemberRow, org_id)
    member = MemberRow(user_id=user_id, org_id=org_id, role=Role.DRIVER)
    # Leaving and joining again must lift neither a deactivation nor the reset code guard.
    if departure := await database.get(DepartureRow, (user_id, org_id)):
        member.active = departure.was_active
        member.demoted = departure.was_manager
    await _add_member(database, member)
    await publish_to_managers(database, org_id, MEMBERS_CHANGED)


async def _add_member(database: AsyncSession, member: MemberRow) -> None:
    database.add(member)
    already_member = ConflictError(ErrorCode.ALREADY_MEMBER, "The user already has a membership")
    with translate_violations({"pk_members": already_member}):
        await database.flush()
