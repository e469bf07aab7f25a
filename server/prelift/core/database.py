from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy import ColumnElement, DateTime, Executable, insert, type_coerce
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker
from sqlalchemy.orm import Mapped
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

# A result row by column name, or a schema's input by field name.
Values = dict[str, Any]

TIMESTAMP = DateTime(timezone=True)

# A reused statement keeps its cache key.
_build_insert = cache(insert)


def create_session_factory(engine: AsyncEngine) -> async_sessionmaker[AsyncSession]:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def open_database_session(request: Request) -> AsyncIterator[AsyncSession]:
    # Under READ COMMITTED a transaction gives reads no common snapshot, and costs two round trips.
    state = request.app.state
    factory = state.autocommit_session_factory if request.method == "GET" else state.session_factory
    async with factory() as database:
        yield database


# Handlers commit before they return, so a failed commit is never answered with 200.
Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]


async def fetch_values(
    database: AsyncSession, statement: Executable, **parameters: object
) -> list[Values]:
    """Return the rows of `statement` without the cost of ORM instances.

    A long list stays in this form until its response schema validates it in one call, which is
    faster than a constructor call per item.
    """
    await database.flush()
    connection = await database.connection()
    result = await connection.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def select_timestamp(column: Mapped[Any]) -> ColumnElement[datetime]:
    """Select `column` without SQLModel's conversion of each value to UTC, which asyncpg returns."""
    return type_coerce(column, TIMESTAMP)


async def insert_rows(
    database: AsyncSession, table: type[SQLModel], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows` with one executemany, without the cost of ORM instances."""
    if rows:
        connection = await database.connection()
        await connection.execute(_build_insert(table), rows)


@contextmanager
def translate_violations(errors_by_constraint: Mapping[str, Exception]) -> Iterator[None]:
    """Raise the mapped error for a violated constraint. Unlike a prior SELECT, this cannot race."""
    try:
        yield
    except IntegrityError as error:
        constraint_name = getattr(error.driver_exception, "constraint_name", "")
        if constraint_name in errors_by_constraint:
            raise errors_by_constraint[constraint_name] from None
        raise


async def get_session_factory(connection: HTTPConnection) -> async_sessionmaker[AsyncSession]:
    session_factory: async_sessionmaker[AsyncSession] = connection.app.state.session_factory
    return session_factory


# For work that outlasts a handler, and so takes a connection only for each of its steps.
SessionFactory = Annotated[async_sessionmaker[AsyncSession], Depends(get_session_factory)]
