from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal, Self

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The part of the environment that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = "postgresql://localhost:5432/prelift"


class Settings(DatabaseSettings):
    # HS256 needs a key of at least 256 bits.
    jwt_secret: SecretStr = Field(min_length=32)
    photo_directory: Path
    cors_origins: list[str] = []

    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: str = ""

    @property
    def is_mail_configured(self) -> bool:
        return bool(self.smtp_host)

    @model_validator(mode="after")
    def require_sender(self) -> Self:
        if self.is_mail_configured and "@" not in parseaddr(self.smtp_from)[1]:
            raise ValueError("SMTP_FROM must be an email address when SMTP_HOST is set")
        return self


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
