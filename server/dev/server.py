"""Run the API on a seeded development database."""

import argparse
import secrets
from pathlib import Path

import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr

from dev.cors import allow_loopback_origins
from dev.database_server import read_database_url
from dev.demo_database import prepare_database
from dev.mailers import ConsoleMailer
from roadcase.main import create_app
from roadcase.settings import Settings

SERVER_ROOT = Path(__file__).parents[1]
DATA_DIRECTORY = SERVER_ROOT / ".dev-data"


def load_jwt_secret() -> SecretStr:
    """Return this checkout's random secret, which the first call creates."""
    path = DATA_DIRECTORY / "jwt-secret"
    if not path.exists():
        DATA_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


def load_dev_settings() -> Settings:
    return Settings(
        database_url=read_database_url().render_as_string(hide_password=False),
        jwt_secret=load_jwt_secret(),
        photo_directory=DATA_DIRECTORY / "photos",
    )


def create_dev_app() -> FastAPI:
    app = create_app(load_dev_settings(), ConsoleMailer())
    allow_loopback_origins(app)
    return app


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="erase the data, reseed and exit")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    prepare_database(load_dev_settings(), should_reset=arguments.reset)
    if arguments.reset:
        return
    print("Logins are in dev/logins.json. Emailed codes are printed here.", flush=True)
    uvicorn.run(
        "dev.server:create_dev_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        reload=True,
        reload_dirs=[str(SERVER_ROOT / "roadcase")],
        access_log=False,
    )
