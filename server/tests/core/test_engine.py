from fastapi.testclient import TestClient
from sqlmodel import func, select

from prelift import main
from prelift.core import engine
from prelift.core.database import Database, SessionFactory
from tests.support.api import parse_error


def call_handler(settings, handler):
    app = main.create_app(settings)
    app.add_api_route("/test", handler)
    with TestClient(app, raise_server_exceptions=False) as client:
        return client.get("/test")


def test_statement_timeout_gets_503(settings, monkeypatch):
    async def run_slow_statement(database: Database):
        await database.exec(select(func.pg_sleep(60)))

    monkeypatch.setattr(main, "STATEMENT_TIMEOUT_SECONDS", 0.5)
    assert parse_error(call_handler(settings, run_slow_statement)) == (503, "service_unavailable")


def test_exhausted_pool_gets_503(settings, monkeypatch):
    async def take_two_connections(database: Database, session_factory: SessionFactory):
        await database.connection()
        async with session_factory() as second_database:
            await second_database.connection()

    monkeypatch.setattr(engine, "POOL_SIZE", 1)
    monkeypatch.setattr(engine, "POOL_TIMEOUT_SECONDS", 0.1)
    assert parse_error(call_handler(settings, take_two_connections)) == (503, "service_unavailable")


def test_faulty_statement_is_no_outage(settings):
    async def run_faulty_statement(database: Database):
        await database.exec(select(func.missing_function()))

    assert parse_error(call_handler(settings, run_faulty_statement)) == (500, "internal_error")
