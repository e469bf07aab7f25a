from functools import partial
from uuid import uuid4

import pytest
from anyio import to_thread
from fastapi.testclient import TestClient

from prelift.core.settings import Settings
from prelift.main import create_app
from tests.support.database import create_temporary_database, execute_sql, migrate_database
from tests.support.mail import SmtpServer
from tests.support.organisation import OrganisationFixture


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret=uuid4().hex,
        photo_directory=tmp_path_factory.mktemp("photos"),
        cors_origins=["http://app.example"],
        smtp_host="",
    )


@pytest.fixture(scope="session")
def client(settings):
    with TestClient(create_app(settings)) as test_client:
        yield test_client


@pytest.fixture
def run_sql(database_url):
    return partial(execute_sql, database_url)


@pytest.fixture
def interleave_action(monkeypatch):
    """Force one order of a race: `action` completes before the next call of a server function."""

    def patch_function(module, function_name, action):
        original = getattr(module, function_name)

        async def call_after_action(*arguments):
            setattr(module, function_name, original)
            await to_thread.run_sync(action)
            return await original(*arguments)

        monkeypatch.setattr(module, function_name, call_after_action)

    return patch_function


@pytest.fixture
def org(client):
    return OrganisationFixture(client)


@pytest.fixture
def other_org(client):
    return OrganisationFixture(client)


@pytest.fixture
def smtp_server(run_sql):
    with SmtpServer() as server:
        yield server
    run_sql("DELETE FROM defect_mail_outbox")


@pytest.fixture
def mail_client(settings, smtp_server):
    """A server that is configured to send mail. Its jobs run only when a test calls them."""
    with TestClient(create_app(settings.model_copy(update=smtp_server.settings))) as test_client:
        test_client.app.state.scheduler.pause()
        yield test_client
