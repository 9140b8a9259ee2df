"""Migrated throwaway databases for tests, benchmarks and development tools."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
DEFAULT_SERVER_URL = "postgresql:///postgres"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(*, is_migrated: bool = True) -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop only that one."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL))
    name = f"roadcase_test_{secrets.token_hex(6)}"
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    server = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with server.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    try:
        if is_migrated:
            migrate_database(database_url)
        yield database_url
    finally:
        with server.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
