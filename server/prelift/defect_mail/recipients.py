from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.enums import DefectMailPreference
from prelift.members.queries import IS_ACTIVE_MANAGER
from prelift.models import DefectRow, MemberRow


async def get_preference(database: AsyncSession, user_id: UUID) -> DefectMailPreference:
    return (await database.get_one(MemberRow, user_id)).defect_mail_preference


async def set_preference(
    database: AsyncSession, user_id: UUID, preference: DefectMailPreference
) -> None:
    member = await database.get_one(MemberRow, user_id)
    member.defect_mail_preference = preference


async def list_recipient_ids(database: AsyncSession, session_id: UUID) -> list[UUID]:
    """List the active managers whose preference covers a defect of the check."""
    preference = col(MemberRow.defect_mail_preference)
    has_covered_defect = exists().where(
        col(DefectRow.session_id) == session_id,
        col(DefectRow.org_id) == MemberRow.org_id,
        (preference == DefectMailPreference.ALL)
        | ((preference == DefectMailPreference.LOCKOUTS) & col(DefectRow.locks_out)),
    )
    statement = select(MemberRow.user_id).where(IS_ACTIVE_MANAGER, has_covered_defect)
    return list(await database.exec(statement))
