from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

_context = CryptContext(schemes=["argon2"])

# Each argon2 run takes a core and 64 MiB, and a whole shift signs in at once.
_limiter = CapacityLimiter(2)


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(_context.hash, password, limiter=_limiter)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy hash, so timing reveals no account."""
    return await to_thread.run_sync(_context.verify, password, password_hash, limiter=_limiter)
