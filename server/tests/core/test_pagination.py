from base64 import urlsafe_b64encode

import pytest

from tests.support.api import parse_error

pytestmark = pytest.mark.parametrize("path", ["/history", "/defects"])


@pytest.mark.parametrize("cursor", ["x", "ü", "\0", urlsafe_b64encode(b'{"id":1}').decode()])
def test_broken_cursor_gets_422(org, path, cursor):
    response = org.manager.request("GET", path, params={"cursor": cursor})
    assert parse_error(response) == (422, "validation_failed", "cursor")


@pytest.mark.parametrize("limit", [0, 101, 10**30])
def test_limit_out_of_range_gets_422(org, path, limit):
    response = org.manager.request("GET", path, params={"limit": limit})
    assert parse_error(response) == (422, "validation_failed", "limit")
