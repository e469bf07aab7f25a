from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.database import translate_violations
from prelift.core.enums import Role
from prelift.core.errors import ApiError, ConflictError, ErrorCode
from prelift.models import MemberRow, OrganisationRow
from prelift.organisations.invite_codes import generate_invite_code, normalise_invite_code
from prelift.organisations.schemas import Organisation, OrganisationCreate


async def get_organisation(database: AsyncSession, org_id: UUID) -> Organisation:
    return Organisation.model_validate(await database.get_one(OrganisationRow, org_id))


async def create_organisation(
    database: AsyncSession, user_id: UUID, request: OrganisationCreate
) -> Organisation:
    organisation = OrganisationRow(**request.model_dump(), invite_code=generate_invite_code())
    database.add(organisation)
    await database.flush()
    await _add_member(database, user_id, organisation.id, Role.MANAGER)
    return Organisation.model_validate(organisation)


async def join_organisation(database: AsyncSession, user_id: UUID, invite_code: str) -> None:
    statement = select(OrganisationRow.id).where(
        OrganisationRow.invite_code == normalise_invite_code(invite_code)
    )
    org_id = (await database.exec(statement)).first()
    if org_id is None:
        raise ApiError(404, ErrorCode.INVITE_CODE_INVALID, "inviteCode is unknown", ["inviteCode"])
    await _add_member(database, user_id, org_id, Role.DRIVER)


async def _add_member(database: AsyncSession, user_id: UUID, org_id: UUID, role: Role) -> None:
    database.add(MemberRow(user_id=user_id, org_id=org_id, role=role))
    already_member = ConflictError(ErrorCode.ALREADY_MEMBER, "The user already has a membership")
    with translate_violations({"pk_members": already_member}):
        await database.flush()
