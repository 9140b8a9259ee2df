"""Reads one page of changes from one snapshot.

PostgreSQL renders the rows as JSON, several times faster than a Pydantic model for each row.
"""

import json
from collections.abc import Mapping
from datetime import UTC, datetime

from sqlalchemy import Connection, Engine, text

from roadcase.auth.tokens import TokenClaims, authenticate_claims
from roadcase.events.tombstones import RETENTION_PERIOD
from roadcase.sync.pull_sources import PULL_SOURCES
from roadcase.wire import WireModel, format_timestamp

PAGE_ROW_COUNT = 5000
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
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


def list_wire_columns(schema: type[WireModel]) -> str:
    """List the fields of `schema` as SQL columns with their JSON names. Times are named *at."""
    columns = []
    for name, field in schema.model_fields.items():
        is_time = name == "at" or name.endswith("_at")
        value = f"to_char({name} AT TIME ZONE 'UTC', '{TIMESTAMP_FORMAT}')" if is_time else name
        columns.append(f'{value} AS "{field.alias}"')
    return ", ".join(columns)


SELECT_JSON_LIST = {
    name: text(f"""
        SELECT coalesce(json_agg(wire_row)::text, '[]') FROM (
            SELECT {list_wire_columns(source.schema)} FROM (
                SELECT {source.columns} FROM {source.table}
                WHERE {source.condition} AND version > :since AND version <= :cursor
            ) AS changed_row
        ) AS wire_row
    """)
    for name, source in PULL_SOURCES.items()
}


def read_page(
    connection: Connection, parameters: Mapping[str, object], company_version: int
) -> tuple[dict[str, str], int]:
    """Return the JSON lists of the next page by name, and the cursor after them."""
    page = connection.execute(MEASURE_PAGE, {**parameters, "page_row_count": PAGE_ROW_COUNT}).one()
    # A full page extends to the end of its last version, which can have rows in any source.
    is_full = page.row_count == PAGE_ROW_COUNT
    cursor = page.last_version if is_full else company_version
    json_lists = {
        name: connection.scalar(SELECT_JSON_LIST[name], {**parameters, "cursor": cursor})
        for name in (PULL_SOURCES if is_full else page.source_names)
    }
    return json_lists, cursor


def read_changes(engine: Engine, claims: TokenClaims, since: int, *, is_full_sync: bool) -> str:
    """Authenticate `claims` and return the JSON of a `PullResponse` after version `since`.

    With `is_full_sync`, records that finished over RETENTION_PERIOD ago are left out. Any other
    pull needs them, because the phone may hold one as still open.
    """
    parameters = {
        "company_id": claims.company_id,
        "user_id": claims.user_id,
        "since": since,
        "retained_since": datetime.now(UTC) - RETENTION_PERIOD if is_full_sync else EARLIEST_TIME,
    }
    with engine.connect() as connection:
        connection.execution_options(isolation_level="REPEATABLE READ")
        # A rollback would discard the connection's prepared statements, so the read commits.
        with connection.begin():
            authenticate_claims(connection, claims)
            company = connection.execute(SELECT_COMPANY, parameters).one()
            if company.version > since:
                json_lists, cursor = read_page(connection, parameters, company.version)
            else:
                json_lists, cursor = {}, company.version
    json_fields = {
        **{name: json_lists.get(name, "[]") for name in PULL_SOURCES},
        "cursor": json.dumps(cursor),
        "hasMore": json.dumps(cursor < company.version),
        "serverTime": json.dumps(format_timestamp(datetime.now(UTC))),
        "syncEpoch": json.dumps(str(company.sync_epoch)),
    }
    return "{" + ",".join(f'"{name}":{value}' for name, value in json_fields.items()) + "}"
