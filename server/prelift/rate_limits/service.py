"""Fixed-window limits per account. None is per address, since a whole shift shares one."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from math import ceil
from uuid import UUID

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.errors import ApiError, ErrorCode
from prelift.core.time import get_current_time
from prelift.models import RateLimitRow

WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_attempts: int

    def build_key(self, account: str | UUID) -> str:
        # Hashed, because `account` can be the email of somebody who is not registered.
        return sha256(f"{self.action}:{account}".encode()).hexdigest()


SIGN_IN_LIMIT = RateLimit("sign_in", 10)
PASSWORD_CONFIRMATION_LIMIT = RateLimit("confirm_password", 10)
RESET_MAIL_LIMIT = RateLimit("request_reset_code", 3)
RESET_LIMIT = RateLimit("reset_password", 10)
JOIN_LIMIT = RateLimit("join_organisation", 10)


class RateLimitedError(ApiError):
    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        detail = f"{limit.action} allows {limit.max_attempts} attempts in {WINDOW}"
        super().__init__(429, ErrorCode.RATE_LIMITED, detail)
        self.headers["Retry-After"] = str(ceil(retry_after.total_seconds()))


async def record_attempt(database: AsyncSession, limit: RateLimit, account: str | UUID) -> None:
    """Count an attempt and commit, or raise 429. Counting first also limits parallel guesses."""
    now = get_current_time()
    attempt_count, expires_at = col(RateLimitRow.attempt_count), col(RateLimitRow.expires_at)
    is_current = expires_at > now
    result = await database.exec(
        insert(RateLimitRow)
        .values(key=limit.build_key(account), attempt_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[RateLimitRow.key],
            set_={
                "attempt_count": case((is_current, attempt_count + 1), else_=1),
                "expires_at": case((is_current, expires_at), else_=now + WINDOW),
            },
        )
        .returning(attempt_count, expires_at)
    )
    counter = result.one()
    await database.commit()
    if counter.attempt_count > limit.max_attempts:
        raise RateLimitedError(limit, counter.expires_at - now)


async def clear_attempts(database: AsyncSession, limit: RateLimit, account: str | UUID) -> None:
    key = limit.build_key(account)
    await database.exec(delete(RateLimitRow).where(col(RateLimitRow.key) == key))
