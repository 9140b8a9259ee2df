"""Migrated throwaway databases for tests, benchmarks and development tools."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config

from dev.database_server import (
    connect_with_autocommit,
    create_database_if_missing,
    read_database_url,
)

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(*, is_migrated: bool = True) -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop only that one."""
    url = read_database_url().set(database=f"roadcase_test_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(url)
    try:
        if is_migrated:
            migrate_database(database_url)
        yield database_url
    finally:
        with connect_with_autocommit(url.set(database="postgres")) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {url.database} WITH (FORCE)")
