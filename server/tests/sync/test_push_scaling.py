"""A new database has no statistics, and each connection keeps the plans made on empty tables."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.event import listen
from sqlmodel import SQLModel

from dev.temporary_database import create_temporary_database
from roadcase.main import create_app
from tests.sync.records import build_item, build_line, build_scan

PUSH_COUNT = 12
ITEMS_PER_PUSH = 20
MAX_GROWTH_RATIO = 1.5
COUNT_READ_ROWS = """
    SELECT sum(pg_stat_get_xact_tuples_returned(oid))::bigint
    FROM pg_class WHERE relnamespace = 'public'::regnamespace
"""


class ReadRowCounter:
    """Sums the table rows and index entries that the committed transactions of `engine` read."""

    def __init__(self, engine):
        self.row_count = 0
        listen(engine, "begin", self.record_start)
        listen(engine, "commit", self.record_end)

    def read_counter(self, connection):
        return connection.connection.driver_connection.execute(COUNT_READ_ROWS).fetchone()[0]

    def record_start(self, connection):
        connection.info["start_row_count"] = self.read_counter(connection)

    def record_end(self, connection):
        self.row_count += self.read_counter(connection) - connection.info["start_row_count"]


@pytest.fixture
def client(settings, mailer):
    with create_temporary_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}), mailer)
        with app.state.engine.begin() as connection:
            for name in SQLModel.metadata.tables:
                connection.exec_driver_sql(f"ALTER TABLE {name} SET (autovacuum_enabled = false)")
        with TestClient(app) as client:
            yield client


@pytest.fixture
def engine(client):
    return client.app.state.engine


def test_rows_read_by_a_push_do_not_grow_with_stored_rows(engine, phone, company):
    counter = ReadRowCounter(engine)

    row_counts = []
    for push_index in range(PUSH_COUNT):
        # A push reads every line of its own event, so each push gets an event of equal size.
        event = company.add_event()
        items = [build_item(qrCode=f"Q{push_index}-{index}") for index in range(ITEMS_PER_PUSH)]
        counter.row_count = 0
        phone.push_records(
            items=items,
            pickLines=[build_line(event, item["id"]) for item in items],
            scanEvents=[build_scan(item["id"], "pick", event) for item in items],
        )
        row_counts.append(counter.row_count)

    assert 0 < row_counts[-1] <= MAX_GROWTH_RATIO * row_counts[0], row_counts
