from typing import Annotated

from fastapi import Depends
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection

MIN_JWT_SECRET_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """What the migrations and the back office read from the environment."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """What the API reads from the environment."""

    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
