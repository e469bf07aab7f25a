"""A token is a JWT that names a TokenRow. The row holds the expiry, and deleting it revokes."""

from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID
from zoneinfo import ZoneInfo

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prelift.auth.identity import Identity, MemberContext
from prelift.core.enums import Role
from prelift.core.errors import ApiError, ErrorCode
from prelift.core.time import get_current_time
from prelift.live.publishing import publish_access_change
from prelift.models import MemberRow, OrganisationRow, TokenRow

TOKEN_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(days=1)
_ALGORITHM = "HS256"

# Built once, because every request runs it.
_SELECT_IDENTITY = (
    Select[UUID, datetime, UUID | None, Role, bool, str](
        col(TokenRow.user_id),
        col(TokenRow.expires_at),
        col(MemberRow.org_id),
        col(MemberRow.role),
        col(MemberRow.active),
        col(OrganisationRow.time_zone),
    )
    .select_from(TokenRow)
    .outerjoin(MemberRow, col(MemberRow.user_id) == TokenRow.user_id)
    .outerjoin(OrganisationRow, col(OrganisationRow.id) == MemberRow.org_id)
    .where(col(TokenRow.id) == bindparam("token_id"), col(TokenRow.expires_at) > bindparam("now"))
)


class UnauthenticatedError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(401, ErrorCode.UNAUTHENTICATED, detail)


@cache
def _load_key(jwt_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(jwt_secret.get_secret_value(), _ALGORITHM)


def issue_token(database: AsyncSession, user_id: UUID, jwt_secret: SecretStr) -> str:
    row = TokenRow(user_id=user_id, expires_at=get_current_time() + TOKEN_LIFETIME)
    database.add(row)
    claims = {"jti": str(row.id), "sub": str(user_id)}
    return jwt.encode(claims, _load_key(jwt_secret), _ALGORITHM)


async def revoke_token(database: AsyncSession, token_id: UUID) -> None:
    await revoke_tokens(database, col(TokenRow.id) == token_id)


async def revoke_tokens(database: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the tokens that match `condition`, and close their sockets."""
    result = await database.exec(delete(TokenRow).where(condition).returning(col(TokenRow.user_id)))
    for user_id in set(result.scalars()):
        await publish_access_change(database, user_id)


# Caches only the signature check, whose result cannot change. Expiry and revocation are in the row.
@lru_cache(maxsize=2000)
def _decode_token_id(token: str, jwt_secret: SecretStr) -> UUID:
    try:
        return UUID(jwt.decode(token, _load_key(jwt_secret), [_ALGORITHM])["jti"])
    except (jwt.InvalidTokenError, KeyError, ValueError):
        raise UnauthenticatedError("The bearer token is invalid") from None


async def authenticate_token(database: AsyncSession, token: str, jwt_secret: SecretStr) -> Identity:
    """Resolve `token` with one query. At most once a day, also commit its renewed expiry."""
    token_id = _decode_token_id(token, jwt_secret)
    now = get_current_time()
    connection = await database.connection()
    row = (await connection.execute(_SELECT_IDENTITY, {"token_id": token_id, "now": now})).first()
    if row is None:
        raise UnauthenticatedError("The bearer token is expired or revoked")
    user_id, expires_at, org_id, role, active, time_zone = row

    if expires_at < now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        renewal = update(TokenRow).where(col(TokenRow.id) == token_id)
        await database.exec(renewal.values(expires_at=now + TOKEN_LIFETIME))
        await database.commit()

    member = MemberContext(user_id, org_id, role, active, ZoneInfo(time_zone)) if org_id else None
    return Identity(user_id, token_id, member)
