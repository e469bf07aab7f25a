from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.accounts.schemas import Account, AccountUpdate, Membership
from prelift.models import CredentialRow, MemberRow, OrganisationRow, UserRow
from prelift.organisations.schemas import OrganisationSummary


async def get_account(database: AsyncSession, user_id: UUID) -> Account:
    statement = (
        select(UserRow, col(CredentialRow.email), MemberRow, OrganisationRow)
        .select_from(UserRow)
        .join(CredentialRow)
        .outerjoin(MemberRow, col(MemberRow.user_id) == UserRow.id)
        .outerjoin(OrganisationRow)
        .where(UserRow.id == user_id)
    )
    user, email, member, organisation = (await database.exec(statement)).one()
    return Account(
        id=user.id,
        email=email,
        display_name=user.display_name,
        language=user.language,
        membership=Membership.model_validate(member) if member else None,
        organisation=OrganisationSummary.model_validate(organisation) if organisation else None,
    )


async def update_account(database: AsyncSession, user_id: UUID, changes: AccountUpdate) -> Account:
    user = await database.get_one(UserRow, user_id)
    user.sqlmodel_update(changes.model_dump(exclude_none=True))
    return await get_account(database, user_id)
