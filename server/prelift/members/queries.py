from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import build_last_check_subquery
from prelift.core.database import Values, fetch_values
from prelift.core.enums import Role
from prelift.core.errors import NotFoundError
from prelift.core.sorting import get_natural_sort_key
from prelift.core.time import convert_to_local, get_today
from prelift.members.schemas import Member, MemberList
from prelift.models import CheckSessionRow, CredentialRow, MemberRow, TruckRow, UserRow

IS_ACTIVE = col(MemberRow.active).is_(True)
IS_ACTIVE_MANAGER = IS_ACTIVE & (col(MemberRow.role) == Role.MANAGER)
# Excludes former managers, or demoting a manager would be a way into their account.
_IS_RESET_CODE_ALLOWED = IS_ACTIVE & (col(MemberRow.role) == Role.DRIVER) & ~col(MemberRow.demoted)


async def list_members(database: AsyncSession, manager: MemberContext) -> MemberList:
    members = await _load_members(database, manager)
    members.sort(key=lambda member: get_natural_sort_key(member["display_name"]))
    return MemberList(items=members, today=get_today(manager.time_zone))


async def get_member(database: AsyncSession, manager: MemberContext, user_id: UUID) -> Member:
    members = await _load_members(database, manager, col(MemberRow.user_id) == user_id)
    if not members:
        raise NotFoundError(f"Member {user_id} does not exist")
    return Member.model_validate(members[0])


async def _load_members(
    database: AsyncSession, manager: MemberContext, *conditions: ColumnElement[bool]
) -> list[Values]:
    last_check = build_last_check_subquery(
        col(CheckSessionRow.driver_id) == MemberRow.user_id, manager.time_zone
    )
    statement = (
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
    return [
        row | {"last_check": _describe_last_check(row, manager.time_zone)}
        for row in await fetch_values(database, statement)
    ]


def _describe_last_check(row: Values, time_zone: ZoneInfo) -> Values | None:
    if not row["session_id"]:
        return None
    return {
        "id": row["session_id"],
        "state": row["state"],
        "finished_at": row["finished_at"],
        "finished_at_local": convert_to_local(row["finished_at"], time_zone),
        "fleet_number": row["fleet_number"],
    }


async def has_member(
    database: AsyncSession, org_id: UUID, *conditions: ColumnElement[bool]
) -> bool:
    statement = select(exists().where(col(MemberRow.org_id) == org_id, *conditions))
    return bool(await database.scalar(statement))
