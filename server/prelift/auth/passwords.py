from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

# OWASP's Argon2id parameters. The default of 64 MiB a run starves uploads at a shift's start.
_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)

# Each argon2 run takes a core and 19 MiB, and a whole shift signs in at once.
_limiter = CapacityLimiter(2)


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(_context.hash, password, limiter=_limiter)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy hash, so timing reveals no account."""
    return await to_thread.run_sync(_context.verify, password, password_hash, limiter=_limiter)
