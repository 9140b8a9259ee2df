"""Reads one page of changes from one snapshot."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import Connection, Engine, text

from roadcase.events.tombstones import RETENTION_PERIOD
from roadcase.models import UserRow
from roadcase.sync.pull_sources import PULL_SOURCES
from roadcase.sync.schemas import PullResponse

PAGE_ROW_COUNT = 5000
EARLIEST_TIME = datetime.min.replace(tzinfo=UTC)

SELECT_COMPANY = text("SELECT version, sync_epoch FROM companies WHERE id = :company_id")

CHANGED_VERSIONS = " UNION ALL ".join(
    f"""(
        SELECT '{name}' AS source, version FROM {source.table}
        WHERE {source.condition} AND version > :since
        ORDER BY version LIMIT :page_row_count
    )"""
    for name, source in PULL_SOURCES.items()
)

MEASURE_PAGE = text(f"""
    SELECT count(*) AS row_count, max(version) AS last_version,
        coalesce(array_agg(DISTINCT source), '{{}}') AS source_names
    FROM ({CHANGED_VERSIONS} ORDER BY version LIMIT :page_row_count) AS page
""")

SELECT_ROWS = {
    name: text(f"""
        SELECT {source.columns} FROM {source.table}
        WHERE {source.condition} AND version > :since AND version <= :cursor
    """)
    for name, source in PULL_SOURCES.items()
}


def read_page(
    connection: Connection, parameters: Mapping[str, object], company_version: int
) -> tuple[dict[str, Any], int]:
    """Return the rows of the next page by list name, and the cursor after them."""
    page = connection.execute(MEASURE_PAGE, {**parameters, "page_row_count": PAGE_ROW_COUNT}).one()
    # A full page extends to the end of its last version, which can have rows in any source.
    is_full = page.row_count == PAGE_ROW_COUNT
    cursor = page.last_version if is_full else company_version
    rows = {
        name: connection.execute(SELECT_ROWS[name], {**parameters, "cursor": cursor})
        .mappings()
        .all()
        for name in (PULL_SOURCES if is_full else page.source_names)
    }
    return rows, cursor


def read_changes(engine: Engine, user: UserRow, since: int, *, is_full_sync: bool) -> PullResponse:
    """Return what changed after version `since`.

    With `is_full_sync`, records that finished over RETENTION_PERIOD ago are left out. Any other
    pull needs them, because the phone may hold one as still open.
    """
    parameters = {
        "company_id": user.company_id,
        "user_id": user.id,
        "since": since,
        "retained_since": datetime.now(UTC) - RETENTION_PERIOD if is_full_sync else EARLIEST_TIME,
    }
    with engine.connect() as connection:
        connection.execution_options(isolation_level="REPEATABLE READ")
        # A rollback would discard the connection's prepared statements, so the read commits.
        with connection.begin():
            company = connection.execute(SELECT_COMPANY, parameters).one()
            if company.version > since:
                rows, cursor = read_page(connection, parameters, company.version)
            else:
                rows, cursor = {}, company.version
    return PullResponse.model_validate(
        {
            **{name: rows.get(name, []) for name in PULL_SOURCES},
            "cursor": cursor,
            "has_more": cursor < company.version,
            "server_time": datetime.now(UTC),
            "sync_epoch": str(company.sync_epoch),
        },
        by_alias=False,
        by_name=True,
    )
