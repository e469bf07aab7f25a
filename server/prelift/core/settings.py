from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, SecretStr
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


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
