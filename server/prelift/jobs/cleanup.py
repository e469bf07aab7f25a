from sqlmodel import col, delete

from prelift.auth.tokens import revoke_tokens
from prelift.core.database import SessionFactory
from prelift.core.time import get_current_time
from prelift.models import RateLimitRow, ResetCodeRow, TokenRow


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    """Use one transaction per table, so that no lock order conflicts with that of a request."""
    now = get_current_time()
    async with session_factory.begin() as database:
        await revoke_tokens(database, col(TokenRow.expires_at) <= now)
    for table in (ResetCodeRow, RateLimitRow):
        async with session_factory.begin() as database:
            await database.exec(delete(table).where(col(table.expires_at) <= now))
