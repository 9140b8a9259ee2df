"""The developer's PostgreSQL server, with a one-line fix for each common failure."""

import getpass
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from psycopg import sql
from psycopg.errors import InsufficientPrivilege
from pydantic_settings import SettingsConfigDict
from sqlalchemy import URL, Connection, NullPool, create_engine, make_url
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError

from roadcase.database import CONNECT_TIMEOUT_SECONDS
from roadcase.settings import DatabaseSettings

REPOSITORY_ROOT = Path(__file__).parents[2]
DRIVER_NAMES = ("postgresql", "postgresql+psycopg")
SET_URL_HINT = "set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE in .env"


class DevDatabaseSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_ROOT / ".env", extra="ignore")

    database_url: str = "postgresql:///roadcase_dev"


def read_database_url() -> URL:
    """Return DATABASE_URL from the environment, else from the repository's .env."""
    message = f"DATABASE_URL is not a URL of a PostgreSQL database: {SET_URL_HINT}."
    try:
        url = make_url(DevDatabaseSettings().database_url)
    except (ArgumentError, ValueError):
        sys.exit(message)
    if url.drivername not in DRIVER_NAMES or not url.database:
        sys.exit(message)
    return url


def get_role_name(url: URL) -> str:
    return url.username or getpass.getuser()


def explain_connection_error(url: URL, libpq_message: str) -> str:
    # libpq reports no SQLSTATE for a failed connection, only text.
    role = get_role_name(url)
    if "role" in libpq_message and "does not exist" in libpq_message:
        return (
            f'PostgreSQL has no role "{role}". '
            f"Run `sudo -u postgres createuser --createdb {role}`, or {SET_URL_HINT}."
        )
    if "authentication failed" in libpq_message or "no password supplied" in libpq_message:
        return f'PostgreSQL refused the password of role "{role}". To correct it, {SET_URL_HINT}.'
    location = f"{url.host or 'the local socket'}, port {url.port or 'default'}"
    cause = libpq_message.splitlines()[0].rpartition(": ")[2].strip()
    return f"Cannot connect to PostgreSQL at {location} ({cause}). Start it, or {SET_URL_HINT}."


@contextmanager
def connect_with_autocommit(url: URL) -> Iterator[Connection]:
    """Connect to `url`, or exit with one line that names the fix."""
    engine = create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        connection = engine.connect()
    except OperationalError as error:
        sys.exit(explain_connection_error(url, str(error.orig)))
    with connection:
        yield connection


def create_database_if_missing(url: URL) -> None:
    with connect_with_autocommit(url.set(database="postgres")) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.exec_driver_sql(query, (url.database,)).first():
            return
        name = sql.Identifier(str(url.database)).as_string()
        try:
            connection.exec_driver_sql(f"CREATE DATABASE {name}")
        except ProgrammingError as error:
            if not isinstance(error.orig, InsufficientPrivilege):
                raise
            role = get_role_name(url)
            sys.exit(
                f'Role "{role}" may not create the database {name}. '
                f"As a superuser, run `ALTER ROLE {sql.Identifier(role).as_string()} CREATEDB`."
            )
