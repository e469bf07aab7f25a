import asyncio
from typing import Literal

from alembic import context
from sqlalchemy import Connection, Enum
from sqlmodel import AutoString, SQLModel, UTCDateTime

import prelift.models  # noqa: F401 (registers the tables)
from prelift.core.engine import create_database_engine
from prelift.core.settings import DatabaseSettings


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Generate plain SQL types, so that a migration does not depend on the models' classes."""
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
