import hmac
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.passwords import hash_password
from prelift.auth.service import replace_password
from prelift.core.codes import generate_code
from prelift.core.errors import ApiError, ErrorCode
from prelift.core.time import get_current_time
from prelift.models import CredentialRow, ResetCodeRow
from prelift.password_reset.schemas import PasswordReset, ResetCode
from prelift.rate_limits.service import RESET_LIMIT, clear_attempts, record_attempt

CODE_LIFETIME_MINUTES = 30


def create_reset_code(
    database: AsyncSession,
    credential: CredentialRow,
    secret: SecretStr,
    issued_by_id: UUID | None = None,
) -> ResetCode:
    code = generate_code()
    row = ResetCodeRow(
        user_id=credential.user_id,
        code_hash=_hash_code(code, secret),
        issued_by_id=issued_by_id,
        expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    database.add(row)
    return ResetCode(
        code=code,
        email=credential.email,
        expires_at=row.expires_at,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )


async def revoke_manager_codes(database: AsyncSession, user_id: UUID) -> None:
    """Delete the codes that managers have issued for `user_id`."""
    await database.exec(
        delete(ResetCodeRow).where(
            col(ResetCodeRow.user_id) == user_id, col(ResetCodeRow.issued_by_id).is_not(None)
        )
    )


async def reset_password(database: AsyncSession, request: PasswordReset, secret: SecretStr) -> UUID:
    """Redeem a code and return its user id. An unknown email takes a wrong code's path."""
    await record_attempt(database, RESET_LIMIT, request.email)
    # Hashed before the queries, so that no connection or lock waits for the hasher.
    password_hash = await hash_password(request.new_password)

    has_email = col(CredentialRow.email) == request.email
    credentials = await database.exec(
        select(CredentialRow).where(has_email).with_for_update(key_share=True)
    )
    deletion = await database.exec(
        delete(ResetCodeRow).where(
            col(ResetCodeRow.user_id).in_(select(CredentialRow.user_id).where(has_email)),
            col(ResetCodeRow.code_hash) == _hash_code(request.code, secret),
            col(ResetCodeRow.expires_at) > get_current_time(),
        )
    )
    if deletion.rowcount == 0:
        raise ApiError(
            422, ErrorCode.RESET_CODE_INVALID, "code is wrong, used or expired for email", ["code"]
        )

    credential = credentials.one()
    await replace_password(database, credential, password_hash)
    await clear_attempts(database, RESET_LIMIT, request.email)
    return credential.user_id


def _hash_code(code: str, secret: SecretStr) -> str:
    # Keyed, because a code is short enough to be found from a plain hash by brute force.
    key = secret.get_secret_value().encode()
    return hmac.new(key, f"reset_code:{code}".encode(), "sha256").hexdigest()
