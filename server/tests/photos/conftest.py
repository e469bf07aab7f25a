import pytest

from tests.support.images import upload_photo


class DeclaredPhoto:
    """A photo that a stored check declares and whose file has not arrived."""

    def __init__(self, org):
        declaration = org.build_photo("tyres")
        self.org = org
        self.id = declaration["id"]
        self.check = org.build_check({"tyres": "no"}, photos=[declaration])
        org.driver.post("/sessions", self.check)

    def upload(self, content=None):
        return upload_photo(self.org.driver, self.check["id"], self.id, content)

    def download(self, **params):
        return self.org.manager.request("GET", f"/photos/{self.id}", params=params)


@pytest.fixture
def photo(org):
    return DeclaredPhoto(org)
