import pytest
from pydantic import ValidationError

from prelift.core.settings import Settings


def test_jwt_secret_has_no_default(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)
    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(photo_directory="photos")


def test_short_jwt_secret_is_refused_without_being_printed():
    with pytest.raises(ValidationError, match="jwt_secret") as error:
        Settings(jwt_secret="hunter2", photo_directory="photos")
    assert "hunter2" not in str(error.value)


def test_cors_origins_are_read_as_a_json_list(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", '["http://app.example"]')
    assert Settings(jwt_secret="x" * 32, photo_directory="photos").cors_origins == [
        "http://app.example"
    ]


def test_smtp_host_requires_a_sender():
    with pytest.raises(ValidationError, match="SMTP_FROM"):
        Settings(jwt_secret="x" * 32, photo_directory="photos", smtp_host="localhost", smtp_from="")
