from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.accounts.schemas import Account, AccountUpdate, Membership
from prelift.auth.service import confirm_password, lock_credential
from prelift.auth.tokens import UnauthenticatedError
from prelift.core.enums import Language
from prelift.core.errors import ApiError, ErrorCode
from prelift.live.publishing import publish_access_change, publish_to_managers
from prelift.live.schemas import MEMBERS_CHANGED
from prelift.members.service import end_membership
from prelift.models import CredentialRow, DepartureRow, MemberRow, OrganisationRow, UserRow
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
    row = (await database.exec(statement)).first()
    if row is None:
        raise UnauthenticatedError("The account is deleted")
    user, email, member, organisation = row
    return Account(
        id=user.id,
        email=email,
        display_name=user.display_name,
        language=user.language,
        membership=Membership.model_validate(member) if member else None,
        organisation=OrganisationSummary.model_validate(organisation) if organisation else None,
    )


async def get_language(database: AsyncSession, user_id: UUID) -> Language:
    return (await database.get_one(UserRow, user_id)).language


async def update_account(database: AsyncSession, user_id: UUID, changes: AccountUpdate) -> Account:
    user = await database.get_one(UserRow, user_id)
    user.sqlmodel_update(changes.model_dump(exclude_none=True))
    account = await get_account(database, user_id)
    if account.organisation and changes.display_name:
        await publish_to_managers(database, account.organisation.id, MEMBERS_CHANGED)
    return account


async def delete_account(database: AsyncSession, user_id: UUID, password: str) -> None:
    credential = await confirm_password(database, user_id, password, "password")
    await end_membership(database, user_id)
    await _delete_credential(database, credential)


async def leave_organisation(database: AsyncSession, user_id: UUID, password: str) -> UUID:
    """Move the sign-in data to a new user without a membership, and return that user's id.

    The organisation keeps `user_id`, as after a deletion. No check, pass, token or reset code
    of `user_id` can therefore reach the next organisation, on any phone.
    """
    credential = await confirm_password(database, user_id, password, "password")
    departure = await end_membership(database, user_id)
    if departure is None:
        raise ApiError(403, ErrorCode.MEMBERSHIP_REQUIRED, "The user has no organisation")
    await _delete_credential(database, credential)
    await database.merge(departure)

    user = await database.get_one(UserRow, user_id)
    new_user = UserRow(display_name=user.display_name, language=user.language)
    database.add(new_user)
    await database.flush()
    database.add(CredentialRow(**credential.model_dump(exclude={"user_id"}), user_id=new_user.id))
    await database.exec(
        update(DepartureRow).where(col(DepartureRow.user_id) == user_id).values(user_id=new_user.id)
    )
    return new_user.id


async def _delete_credential(database: AsyncSession, verified: CredentialRow) -> None:
    """Delete the sign-in data with its tokens and reset codes, and close its sockets."""
    await database.delete(await lock_credential(database, verified))
    await publish_access_change(database, verified.user_id)
