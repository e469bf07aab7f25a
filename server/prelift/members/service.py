"""Changes to memberships. Each holds the organisation's lock, so a manager always remains."""

from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.auth.tokens import revoke_tokens
from prelift.core.enums import Role
from prelift.core.errors import ApiError, ConflictError, ErrorCode
from prelift.live.publishing import publish_access_change, publish_to_managers
from prelift.live.schemas import MEMBERS_CHANGED
from prelift.members.queries import IS_ACTIVE, IS_ACTIVE_MANAGER, get_member, has_member
from prelift.members.schemas import Member, MemberUpdate
from prelift.models import CredentialRow, DepartureRow, MemberRow, TokenRow
from prelift.organisations.scope import lock_organisation
from prelift.password_reset.schemas import ResetCode
from prelift.password_reset.service import create_reset_code, revoke_manager_codes
from prelift.rate_limits.service import RESET_LIMIT, clear_attempts


class LastManagerError(ConflictError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.LAST_MANAGER, "The organisation would have no active manager")


async def update_member(
    database: AsyncSession, manager: MemberContext, user_id: UUID, changes: MemberUpdate
) -> Member:
    await _lock_as_manager(database, manager)
    previous = await get_member(database, manager, user_id)
    if previous.email is None:
        raise ConflictError(
            ErrorCode.ACCOUNT_DELETED, f"Member {user_id} has left or deleted the account"
        )

    row = await database.get_one(MemberRow, user_id)
    row.sqlmodel_update(changes.model_dump(exclude_none=True))
    if (row.role, row.active) == (previous.role, previous.active):
        return previous
    if previous.role is Role.MANAGER and row.role is Role.DRIVER:
        row.demoted = True
    await database.flush()
    if not await has_member(database, manager.org_id, IS_ACTIVE_MANAGER):
        raise LastManagerError

    await revoke_manager_codes(database, user_id)
    if not row.active:
        await revoke_tokens(database, col(TokenRow.user_id) == user_id)
    await publish_access_change(database, user_id)
    await publish_to_managers(database, manager.org_id, MEMBERS_CHANGED)
    return await get_member(database, manager, user_id)


async def end_membership(database: AsyncSession, user_id: UUID) -> DepartureRow | None:
    """Deactivate the user's membership, if any. The last manager can leave only as last member."""
    row = await database.get(MemberRow, user_id)
    if row is None:
        return None
    await lock_organisation(database, row.org_id)
    await database.refresh(row)
    departure = DepartureRow(
        user_id=user_id,
        org_id=row.org_id,
        was_active=row.active,
        was_manager=row.role is Role.MANAGER or row.demoted,
    )
    row.active = False
    await database.flush()
    has_manager = await has_member(database, row.org_id, IS_ACTIVE_MANAGER)
    if not has_manager and await has_member(database, row.org_id, IS_ACTIVE):
        raise LastManagerError
    await publish_to_managers(database, row.org_id, MEMBERS_CHANGED)
    return departure


async def issue_reset_code(
    database: AsyncSession, manager: MemberContext, user_id: UUID, secret: SecretStr
) -> ResetCode:
    await _lock_as_manager(database, manager)
    member = await get_member(database, manager, user_id)
    if not member.reset_code_allowed:
        raise ConflictError(
            ErrorCode.RESET_CODE_NOT_ALLOWED,
            f"Member {user_id} is deactivated, or is or was a manager",
        )
    credential = await database.get_one(CredentialRow, user_id)
    await revoke_manager_codes(database, user_id)
    # Earlier wrong guesses must not block the code that the driver is handed now.
    await clear_attempts(database, RESET_LIMIT, credential.email)
    return create_reset_code(database, credential, secret, manager.user_id)


async def _lock_as_manager(database: AsyncSession, manager: MemberContext) -> None:
    """Lock the organisation, and refuse a caller who lost the role while waiting for the lock."""
    await lock_organisation(database, manager.org_id)
    is_caller = col(MemberRow.user_id) == manager.user_id
    if not await has_member(database, manager.org_id, is_caller, IS_ACTIVE_MANAGER):
        raise ApiError(403, ErrorCode.FORBIDDEN, "The caller is no longer an active manager")
