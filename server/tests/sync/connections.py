"""Observes and ends the connections to the test database, and to no other."""

from sqlalchemy import text

OTHER_CONNECTIONS = """
    pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
      AND backend_type = 'client backend'
"""


def count_lock_waiters(engine):
    query = f"SELECT count(*) FROM {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'"
    with engine.connect() as connection:
        return connection.scalar(text(query))


def terminate_connections(engine):
    with engine.connect() as connection:
        connection.execute(text(f"SELECT pg_terminate_backend(pid) FROM {OTHER_CONNECTIONS}"))
