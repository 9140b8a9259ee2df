"""Run the API and the fixture routes on a temporary database, which is dropped on exit."""

import argparse
import os
import secrets
import signal
import sys
import tempfile
from pathlib import Path

import uvicorn
from fastapi import FastAPI

from dev.cors import allow_loopback_origins
from dev.fixture_routes import router as fixture_router
from dev.mailers import DirectoryMailer
from dev.temporary_database import create_temporary_database
from roadcase.errors import add_error_handlers
from roadcase.main import create_app
from roadcase.settings import Settings
from roadcase.sync.lifespan import run_sync_tasks

SHUTDOWN_TIMEOUT_SECONDS = 3
# Longer than clients keep an idle connection, so that no request meets a closing socket.
KEEP_ALIVE_SECONDS = 75


def create_test_app() -> FastAPI:
    """Build one worker's app from the environment that `main` sets."""
    settings = Settings()
    api = create_app(settings, DirectoryMailer(settings.photo_directory.with_name("mail")))
    # An outer app keeps the fixture routes out of the API's OpenAPI document and body limits.
    app = FastAPI(openapi_url=None, lifespan=run_sync_tasks)
    app.state = api.state
    add_error_handlers(app)
    allow_loopback_origins(app)
    app.include_router(fixture_router)
    app.mount("", api)
    return app


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.test_server", description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--workers", type=int, default=1)
    arguments = parser.parse_args()

    # uvicorn raises SIGTERM again after it stops. The default action would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda _number, _frame: sys.exit())
    with create_temporary_database() as database_url, tempfile.TemporaryDirectory() as directory:
        os.environ.update(
            DATABASE_URL=database_url,
            JWT_SECRET=secrets.token_hex(32),
            PHOTO_DIRECTORY=str(Path(directory, "photos")),
        )
        try:
            uvicorn.run(
                "dev.test_server:create_test_app",
                factory=True,
                host="127.0.0.1",
                port=arguments.port,
                workers=arguments.workers,
                log_level="warning",
                timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
                timeout_keep_alive=KEEP_ALIVE_SECONDS,
            )
        finally:
            # A second signal must not interrupt the cleanup.
            signal.signal(signal.SIGTERM, signal.SIG_IGN)
            signal.signal(signal.SIGINT, signal.SIG_IGN)


if __name__ == "__main__":
    main()
