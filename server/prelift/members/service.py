from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.sorting import get_natural_sort_key
from prelift.members.schemas import Member
from prelift.models import MemberRow, UserRow


async def list_members(database: AsyncSession, org_id: UUID) -> list[Member]:
    statement = select(MemberRow, UserRow).join(UserRow).where(MemberRow.org_id == org_id)
    members = [
        Member(id=user.id, display_name=user.display_name, role=member.role, active=member.active)
        for member, user in await database.exec(statement)
    ]
    return sorted(members, key=lambda member: get_natural_sort_key(member.display_name))
