from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import build_last_check_subquery
from prelift.core.enums import Role
from prelift.core.errors import NotFoundError
from prelift.core.sorting import get_natural_sort_key
from prelift.core.time import convert_to_local
from prelift.members.schemas import Member, MemberLastCheck
from prelift.models import CheckSessionRow, CredentialRow, MemberRow, TruckRow, UserRow

IS_ACTIVE = col(MemberRow.active).is_(True)
IS_ACTIVE_MANAGER = IS_ACTIVE & (col(MemberRow.role) == Role.MANAGER)
# Excludes former managers, or demoting a manager would be a way into their account.
_IS_RESET_CODE_ALLOWED = IS_ACTIVE & (col(MemberRow.role) == Role.DRIVER) & ~col(MemberRow.demoted)


async def list_members(
    database: AsyncSession, manager: MemberContext, *conditions: ColumnElement[bool]
) -> list[Member]:
    last_check = build_last_check_subquery(
        col(CheckSessionRow.driver_id) == MemberRow.user_id, manager.time_zone
    )
    connection = await database.connection()
    rows = await connection.execute(
        select(
            col(UserRow.id),
            col(UserRow.display_name),
            col(MemberRow.role),
            col(MemberRow.active),
            col(CredentialRow.email),
            _IS_RESET_CODE_ALLOWED.label("reset_code_allowed"),
            last_check.c.id.label("session_id"),
            last_check.c.state,
            last_check.c.finished_at,
            col(TruckRow.fleet_number),
        )
        .select_from(MemberRow)
        .join(UserRow)
        .outerjoin(CredentialRow)
        .outerjoin(last_check, true())
        .outerjoin(TruckRow, col(TruckRow.id) == last_check.c.truck_id)
        .where(col(MemberRow.org_id) == manager.org_id, *conditions)
    )
    members = []
    for row in rows.mappings():
        member = Member.model_validate({**row, "last_check": None})
        if row["session_id"]:
            member.last_check = MemberLastCheck(
                id=row["session_id"],
                state=row["state"],
                finished_at=row["finished_at"],
                finished_at_local=convert_to_local(row["finished_at"], manager.time_zone),
                fleet_number=row["fleet_number"],
            )
        members.append(member)
    return sorted(members, key=lambda member: get_natural_sort_key(member.display_name))


async def get_member(database: AsyncSession, manager: MemberContext, user_id: UUID) -> Member:
    members = await list_members(database, manager, col(MemberRow.user_id) == user_id)
    if not members:
        raise NotFoundError(f"Member {user_id} does not exist")
    return members[0]


async def has_member(
    database: AsyncSession, org_id: UUID, *conditions: ColumnElement[bool]
) -> bool:
    statement = select(exists().where(col(MemberRow.org_id) == org_id, *conditions))
    return bool(await database.scalar(statement))
