from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from pydantic import Field, NameEmail, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection

MIN_JWT_SECRET_LENGTH = 32
MIN_JWT_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "secret")


class DatabaseSettings(BaseSettings):
    """What the migrations and the back office read from the environment."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    """What the API reads from the environment."""

    jwt_secret: SecretStr
    photo_directory: Path = Path("/var/lib/roadcase/photos")

    @field_validator("jwt_secret")
    @classmethod
    def refuse_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_JWT_SECRET_LENGTH
            or len(set(value)) < MIN_JWT_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_JWT_SECRET_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret


class SmtpSettings(BaseSettings):
    """The mail server that delivers sign-in codes."""

    model_config = SettingsConfigDict(
        env_prefix="SMTP_", hide_input_in_errors=True, env_ignore_empty=True
    )

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: NameEmail


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
