"""These tests run a real server process on a PostgreSQL cluster of their own."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from fastapi.testclient import TestClient

from prelift.main import create_app
from tests.support.cluster import PostgresCluster
from tests.support.database import execute_sql, migrate_database
from tests.support.mail import SmtpServer
from tests.support.organisation import OrganisationFixture
from tests.support.servers import ServerProcess


@pytest.fixture(scope="package")
def cluster():
    # Not under pytest's directory, which the cluster's user cannot enter.
    with TemporaryDirectory(prefix="prelift-postgresql-") as directory:
        cluster = PostgresCluster(Path(directory))
        cluster.start()
        try:
            migrate_database(cluster.url)
            yield cluster
        finally:
            cluster.stop("immediate")


@pytest.fixture(scope="package")
def cluster_settings(settings, cluster):
    return settings.model_copy(update={"database_url": cluster.url})


@pytest.fixture(scope="package")
def smtp_server():
    with SmtpServer() as server:
        yield server


@pytest.fixture(scope="package")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="package")
def server(cluster_settings, smtp_server, log_path):
    with (
        log_path.open("a") as log_file,
        ServerProcess(cluster_settings, log_file, **smtp_server.settings) as process,
    ):
        yield process


@pytest.fixture(scope="package")
def setup_client(cluster_settings):
    with TestClient(create_app(cluster_settings)) as client:
        yield client


@pytest.fixture
def org(setup_client, server):
    org = OrganisationFixture(setup_client)
    org.switch_client(server.client)
    server.client.get("/health").raise_for_status()
    return org


@pytest.fixture(autouse=True)
def restore_services(cluster, smtp_server):
    yield
    cluster.start()
    execute_sql(cluster.url, "DELETE FROM defect_mail_outbox")
    smtp_server.messages.clear()
