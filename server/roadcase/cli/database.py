from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from psycopg.errors import UndefinedColumn, UndefinedObject, UndefinedTable
from pydantic import ValidationError
from sqlalchemy import Engine, make_url
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlmodel import Session

from roadcase.backoffice.companies import CompanyScope, open_company
from roadcase.backoffice.errors import BackOfficeError
from roadcase.database import create_database_engine, open_session
from roadcase.settings import DatabaseSettings

URL_HINT = "Set DATABASE_URL to an address such as postgresql://USER:PASSWORD@HOST/DATABASE."

CompanyOption = Annotated[
    str | None,
    typer.Option("--company", help="The company's id or name. Optional with only one company."),
]


def create_engine_from_environment() -> Engine:
    try:
        database_url = DatabaseSettings().database_url
        if make_url(database_url).get_backend_name() != "postgresql":
            raise BackOfficeError(URL_HINT)
        return create_database_engine(database_url)
    except (ValidationError, ArgumentError, ValueError, ImportError) as error:
        raise BackOfficeError(URL_HINT) from error


@contextmanager
def begin_session() -> Iterator[Session]:
    """Yield a transaction that commits unless the block raises."""
    engine = create_engine_from_environment()
    try:
        with open_session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()


@contextmanager
def begin_company_scope(id_or_name: str | None) -> Iterator[CompanyScope]:
    with begin_session() as session:
        yield open_company(session, id_or_name)


def describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable | UndefinedColumn | UndefinedObject):
        return "The database is not migrated. Run `alembic upgrade head` in the server directory."
    cause = str(error.orig).partition("\n")[0]
    # SQLAlchemy has no statement for an error that it meets while connecting.
    if error.statement is None and "connect" in cause:
        return f"Cannot reach the database of DATABASE_URL: {cause}"
    return f"The database refused the command: {cause}"
