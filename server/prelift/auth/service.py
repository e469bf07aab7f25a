from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.passwords import hash_password, verify_password
from prelift.auth.schemas import PasswordChange, SignInRequest, SignUpRequest
from prelift.auth.tokens import UnauthenticatedError, revoke_tokens
from prelift.core.database import translate_violations
from prelift.core.errors import ApiError, ConflictError, ErrorCode
from prelift.models import CredentialRow, ResetCodeRow, TokenRow, UserRow
from prelift.rate_limits.service import (
    PASSWORD_CONFIRMATION_LIMIT,
    SIGN_IN_LIMIT,
    clear_attempts,
    record_attempt,
)


async def create_user(database: AsyncSession, request: SignUpRequest) -> UUID:
    password_hash = await hash_password(request.password)
    user = UserRow(display_name=request.display_name, language=request.language)
    database.add(user)
    await database.flush()

    database.add(CredentialRow(user_id=user.id, email=request.email, password_hash=password_hash))
    email_taken = ConflictError(ErrorCode.EMAIL_TAKEN, "email is already registered", ["email"])
    with translate_violations({"uq_credentials_email": email_taken}):
        await database.flush()
    return user.id


async def verify_credentials(database: AsyncSession, request: SignInRequest) -> UUID:
    await record_attempt(database, SIGN_IN_LIMIT, request.email)
    statement = select(CredentialRow).where(CredentialRow.email == request.email)
    credential = (await database.exec(statement)).first()
    # Sign-ins queue for the hasher and must not hold pooled connections meanwhile.
    await database.close()

    password_hash = credential.password_hash if credential else None
    if not await verify_password(request.password, password_hash) or credential is None:
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    await lock_credential(database, credential)
    await clear_attempts(database, SIGN_IN_LIMIT, request.email)
    return credential.user_id


async def confirm_password(
    database: AsyncSession, user_id: UUID, password: str, field: str
) -> CredentialRow:
    """Verify a signed-in user's `password`, which the request holds in `field`."""
    await record_attempt(database, PASSWORD_CONFIRMATION_LIMIT, user_id)
    credential = await database.get(CredentialRow, user_id)
    await database.close()
    if credential is None:
        raise UnauthenticatedError("The account is deleted")
    if not await verify_password(password, credential.password_hash):
        # Not 401: the token is still valid.
        raise ApiError(422, ErrorCode.PASSWORD_INCORRECT, f"{field} is incorrect", [field])
    return credential


async def lock_credential(database: AsyncSession, verified: CredentialRow) -> CredentialRow:
    """Lock the row of `verified`, and refuse if its password changed during the verification."""
    current = await database.get(
        CredentialRow, verified.user_id, with_for_update={"key_share": True}
    )
    if current is None or current.password_hash != verified.password_hash:
        raise UnauthenticatedError("The password was changed or the account deleted")
    return current


async def change_password(database: AsyncSession, user_id: UUID, request: PasswordChange) -> None:
    verified = await confirm_password(
        database, user_id, request.current_password, "currentPassword"
    )
    password_hash = await hash_password(request.new_password)
    await replace_password(database, await lock_credential(database, verified), password_hash)


async def replace_password(
    database: AsyncSession, credential: CredentialRow, password_hash: str
) -> None:
    """Update the locked `credential`, and revoke its reset codes and tokens."""
    user_id = credential.user_id
    credential.password_hash = password_hash
    await database.exec(delete(ResetCodeRow).where(col(ResetCodeRow.user_id) == user_id))
    await revoke_tokens(database, col(TokenRow.user_id) == user_id)
    await clear_attempts(database, SIGN_IN_LIMIT, credential.email)
    await clear_attempts(database, PASSWORD_CONFIRMATION_LIMIT, user_id)
