"""Versions order a company's writes for the pull.

A timestamp would lose rows that are stamped before a pull and committed after it. Every write
transaction therefore locks the company row to take its version, so version order is commit order.
"""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from psycopg.errors import LockNotAvailable
from pydantic_core import to_json
from sqlalchemy import CursorResult, text
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from roadcase.errors import RETRY_HEADERS, ApiError
from roadcase.wire import truncate_to_milliseconds

VERSION_CHANNEL = "company_version"
# A pull page ends on a version boundary, so a bulk writer calls `begin_write` again this often.
ROWS_PER_VERSION = 2000
REQUEST_LOCK_TIMEOUT_MS = 1000

# Setting the timeout in the FROM clause saves a round trip. Zero disables it.
TAKE_VERSION = text("""
    UPDATE companies
    SET version = greatest(version + 1, (extract(epoch FROM clock_timestamp()) * 1e6)::bigint)
    FROM set_config('lock_timeout', :timeout_ms, true)
    WHERE id = :company_id
    RETURNING version, clock_timestamp() AS now, pg_notify(:channel, id || ':' || version)
""")

parse_statement = lru_cache(text)


@dataclass(frozen=True)
class CompanyWrite:
    """A transaction that holds the company lock. It stamps changed rows with `version`."""

    session: Session
    company_id: UUID
    version: int
    now: datetime

    def execute_sql(self, statement: str, **parameters: object) -> CursorResult[Any]:
        """Execute `statement` with `parameters` and with :company_id, :version and :now."""
        defaults = {"company_id": self.company_id, "version": self.version, "now": self.now}
        return self.session.connection().execute(parse_statement(statement), defaults | parameters)


def encode_rows(rows: Collection[object]) -> str:
    """Encode `rows` as one JSON parameter, for `json_populate_recordset` and its relatives."""
    return to_json(rows, by_alias=False).decode()


def begin_write(
    session: Session, company_id: UUID, *, lock_timeout_ms: int | None = None
) -> CompanyWrite:
    """Lock the company until the transaction ends and take a new version.

    The commit notifies connected phones. After waiting `lock_timeout_ms` for the lock, this
    raises a 503 `ApiError`; with None it waits without limit.
    """
    session.flush()
    parameters = {
        "company_id": company_id,
        "channel": VERSION_CHANNEL,
        "timeout_ms": str(lock_timeout_ms or 0),
    }
    try:
        row = session.connection().execute(TAKE_VERSION, parameters).one()
    except OperationalError as error:
        if not isinstance(error.orig, LockNotAvailable):
            raise
        message = f"Another write held the company lock for {lock_timeout_ms} ms. Retry."
        raise ApiError(503, "company_busy", message, RETRY_HEADERS) from error
    return CompanyWrite(session, company_id, row.version, truncate_to_milliseconds(row.now))
