"""The production entry: `uvicorn --factory roadcase.production:create_production_app`."""

import sys
import tempfile
from typing import NoReturn, TypeVar

from fastapi import FastAPI
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from uvicorn.config import STARTUP_FAILURE

from roadcase.auth.mailer import SmtpMailer
from roadcase.main import create_app
from roadcase.settings import Settings, SmtpSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def _refuse_to_start(message: str) -> NoReturn:
    print(message, file=sys.stderr)
    # With any other exit code, uvicorn restarts the worker forever.
    sys.exit(STARTUP_FAILURE)


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        lines = [f"{prefix}{str(each['loc'][0]).upper()}: {each['msg']}" for each in error.errors()]
        _refuse_to_start("\n".join(lines))


def create_production_app() -> FastAPI:
    settings = _load_settings(Settings)
    mailer = SmtpMailer(_load_settings(SmtpSettings))
    try:
        settings.photo_directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=settings.photo_directory).close()
    except OSError as error:
        _refuse_to_start(f"PHOTO_DIRECTORY: {settings.photo_directory}: {error.strerror}")
    return create_app(settings, mailer)
