import asyncio
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from prelift.core.settings import DatabaseSettings


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server that DATABASE_URL names."""
    server_url = make_url(DatabaseSettings().database_url)
    database_name = f"prelift_test_{uuid4().hex}"
    maintenance_url, test_url = (
        server_url.set(database=name).render_as_string(hide_password=False)
        for name in ("postgres", database_name)
    )
    execute_sql(maintenance_url, f"CREATE DATABASE {database_name}")
    try:
        execute_sql(maintenance_url, f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield test_url
    finally:
        execute_sql(maintenance_url, f"DROP DATABASE {database_name} WITH (FORCE)")


def migrate_database(database_url, revision="head"):
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", database_url)
        command.upgrade(Config(Path(__file__).parents[2] / "alembic.ini"), revision)


def execute_sql(database_url, statement, *arguments):
    async def fetch_rows():
        connection = await asyncpg.connect(database_url)
        try:
            return await connection.fetch(statement, *arguments)
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())
