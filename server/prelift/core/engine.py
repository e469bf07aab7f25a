"""The connection pool. It tells an outage of PostgreSQL apart from a faulty statement."""

from typing import Any

import asyncpg
from pydantic_core import from_json
from sqlalchemy import event, exc
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

POOL_SIZE = 10
# A phone abandons its request after 15 s.
POOL_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 10
# Without it, connections that the network drops silently would occupy the pool indefinitely.
STATEMENT_TIMEOUT_SECONDS = 30

_CONNECTION_ERRORS = (
    OSError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    # Raised between PostgreSQL's shutdown notice and the closing of the socket.
    asyncpg.InternalClientError,
)


class DatabaseUnavailableError(Exception):
    """A connection could not be opened, was lost, or timed out."""


# After one of these, the same request can succeed later.
OUTAGE_ERRORS = (DatabaseUnavailableError, exc.TimeoutError)


def create_database_engine(
    database_url: str, statement_timeout_seconds: float | None = None
) -> AsyncEngine:
    async def open_connection() -> Any:
        try:
            # asyncpg parses the address itself, so libpq options such as sslmode work.
            return await asyncpg.connect(
                database_url,
                timeout=CONNECT_TIMEOUT_SECONDS,
                command_timeout=statement_timeout_seconds,
            )
        except (OSError, asyncpg.PostgresError) as error:
            raise DatabaseUnavailableError from error

    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=open_connection,
        pool_size=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        max_overflow=0,
        hide_parameters=True,
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "checkout", _discard_closed_connection)
    event.listen(engine.sync_engine, "handle_error", _translate_connection_error)
    return engine


def _discard_closed_connection(connection: Any, _record: object, _proxy: object) -> None:
    """Make the pool reconnect after a restart. Unlike pool_pre_ping, this costs no round trip."""
    if connection.driver_connection.is_closed():
        raise exc.DisconnectionError


def _translate_connection_error(context: ExceptionContext) -> None:
    error = context.original_exception
    if isinstance(getattr(error, "driver_exception", error), _CONNECTION_ERRORS):
        context.is_disconnect = True
    # SQLAlchemy also counts a cancellation as a disconnect, and that must propagate.
    if context.is_disconnect and isinstance(error, Exception):
        raise DatabaseUnavailableError from error
