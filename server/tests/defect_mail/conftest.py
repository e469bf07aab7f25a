import pytest

from tests.support.organisation import OrganisationFixture


@pytest.fixture
def org(mail_client):
    return OrganisationFixture(mail_client)
