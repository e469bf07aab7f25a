import asyncio
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from alembic.config import Config


def migrate_database(database_url):
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", database_url)
        command.upgrade(Config(Path(__file__).parents[2] / "alembic.ini"), "head")


def execute_sql(database_url, statement, *arguments):
    async def fetch_rows():
        connection = await asyncpg.connect(database_url)
        try:
            return await connection.fetch(statement, *arguments)
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())
