"""Prepares the development database, and refuses one that may hold real data."""

import shutil
import sys
from uuid import UUID

from sqlalchemy import Connection, make_url

from dev.database_server import connect_with_autocommit, create_database_if_missing
from dev.demo.seed import get_local_time_zone, read_logins, seed_demo_company
from dev.temporary_database import migrate_database
from roadcase.database import create_database_engine, open_session
from roadcase.settings import Settings

# User ids derive from it, so a preview that is signed in stays signed in after a reset.
DEMO_COMPANY_ID = UUID("6f0c1d52-8a43-4b7e-9c15-2d7e5b90a3c4")

# The schema marks the database as disposable; its table appears once the seed is complete.
MARKER_SCHEMA = "roadcase_dev"
COMPLETION_TABLE = f"{MARKER_SCHEMA}.seed_completed"


def _is_empty(connection: Connection) -> bool:
    query = """
        SELECT 1 FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
        WHERE nspname <> 'information_schema' AND nspname !~ '^pg_'
    """
    return connection.exec_driver_sql(query).first() is None


def _is_marked(connection: Connection) -> bool:
    return (
        connection.exec_driver_sql(f"SELECT to_regnamespace('{MARKER_SCHEMA}')").scalar()
        is not None
    )


def _is_seeded(connection: Connection) -> bool:
    return (
        connection.exec_driver_sql(f"SELECT to_regclass('{COMPLETION_TABLE}')").scalar() is not None
    )


def _erase_data(connection: Connection, settings: Settings) -> None:
    connection.exec_driver_sql(
        f"DROP TABLE IF EXISTS {COMPLETION_TABLE}; DROP SCHEMA public CASCADE; CREATE SCHEMA public"
    )
    if settings.photo_directory.exists():
        shutil.rmtree(settings.photo_directory)


def _seed_database(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    try:
        with open_session(engine) as session:
            seed_demo_company(
                session, settings, DEMO_COMPANY_ID, get_local_time_zone(), read_logins()
            )
    finally:
        engine.dispose()


def prepare_database(settings: Settings, *, should_reset: bool) -> None:
    """Create and migrate the database. Seed it once, or again with `should_reset`."""
    url = make_url(settings.database_url)
    create_database_if_missing(url)
    with connect_with_autocommit(url) as connection:
        if _is_marked(connection):
            if should_reset or not _is_seeded(connection):
                _erase_data(connection, settings)
        elif _is_empty(connection):
            connection.exec_driver_sql(f"CREATE SCHEMA {MARKER_SCHEMA}")
        else:
            sys.exit(
                f'The database "{url.database}" has tables that the development seed did not '
                "create, so it is left unchanged. Set DATABASE_URL to a new or empty database."
            )
        migrate_database(settings.database_url)
        if not _is_seeded(connection):
            _seed_database(settings)
            connection.exec_driver_sql(f"CREATE TABLE {COMPLETION_TABLE} ()")
            print(f'Seeded "{url.database}" with the demo company.')
