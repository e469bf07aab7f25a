from functools import partial
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from prelift.core.settings import DatabaseSettings, Settings
from prelift.main import create_app
from tests.support.database import execute_sql
from tests.support.mail import SmtpServer
from tests.support.organisation import OrganisationFixture


@pytest.fixture(scope="session")
def alembic_config():
    return Config(Path(__file__).parent.parent / "alembic.ini")


@pytest.fixture(scope="session")
def database_url(alembic_config):
    """A migrated database of this run's own, on the server that DATABASE_URL names."""
    server_url = make_url(DatabaseSettings().database_url)
    database_name = f"prelift_test_{uuid4().hex}"
    maintenance_url, test_url = (
        server_url.set(database=name).render_as_string(hide_password=False)
        for name in ("postgres", database_name)
    )
    execute_sql(maintenance_url, f"CREATE DATABASE {database_name}")
    try:
        execute_sql(maintenance_url, f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        with pytest.MonkeyPatch.context() as patch:
            patch.setenv("DATABASE_URL", test_url)
            command.upgrade(alembic_config, "head")
            yield test_url
    finally:
        execute_sql(maintenance_url, f"DROP DATABASE {database_name} WITH (FORCE)")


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
def org(client):
    return OrganisationFixture(client)


@pytest.fixture
def other_org(client):
    return OrganisationFixture(client)


@pytest.fixture
def smtp_server(run_sql):
    server = SmtpServer()
    server.start()
    yield server
    server.stop()
    run_sql("DELETE FROM defect_mail_outbox")


@pytest.fixture
def mail_client(settings, smtp_server):
    """A server that is configured to send mail. Its jobs run only when a test calls them."""
    with TestClient(create_app(settings.model_copy(update=smtp_server.settings))) as test_client:
        test_client.app.state.scheduler.pause()
        yield test_client
