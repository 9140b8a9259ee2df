"""Archiving and restoring events."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Engine, text

from roadcase.database import open_session
from roadcase.versioning import CompanyWrite, begin_write

# How long phones keep finished work. The server keeps everything.
RETENTION_PERIOD = timedelta(days=60)
ARCHIVE_LOCK_TIMEOUT_MS = 5000

# A lost or written-off item no longer counts as out. With NOT EXISTS in place of the count, the
# planner reads the lines of every event.
IS_ARCHIVABLE = """
    NOT is_archived AND NOT is_cancelled AND end_at < now() - :retention_period
    AND 0 = (
        SELECT count(*) FROM pick_lines JOIN items ON items.id = pick_lines.item_id
        WHERE event_id = events.id AND stage = 'loaded'
          AND items.status NOT IN ('lost', 'written_off')
    )
"""


def archive_finished_events(engine: Engine) -> None:
    """Archive every event that ended over RETENTION_PERIOD ago and has nothing still out."""
    find_companies = text(f"SELECT DISTINCT company_id FROM events WHERE {IS_ARCHIVABLE}")
    with engine.begin() as connection:
        parameters = {"retention_period": RETENTION_PERIOD}
        company_ids = connection.scalars(find_companies, parameters).all()
    for company_id in company_ids:
        with open_session(engine) as session, session.begin():
            write = begin_write(session, company_id, lock_timeout_ms=ARCHIVE_LOCK_TIMEOUT_MS)
            write.execute_sql(
                f"""
                UPDATE events SET is_archived = true, version = :version
                WHERE company_id = :company_id AND {IS_ARCHIVABLE}
                """,
                retention_period=RETENTION_PERIOD,
            )


def restore_events(write: CompanyWrite, event_ids: Collection[UUID]) -> None:
    """Restore those of `event_ids` that are cancelled or archived.

    Phones dropped their lines and attendance, so these are stamped too.
    """
    if not event_ids:
        return
    write.execute_sql(
        """
        WITH restored AS (
            UPDATE events SET is_cancelled = false, is_archived = false, version = :version
            WHERE id = ANY(:event_ids) AND company_id = :company_id
              AND (is_cancelled OR is_archived)
            RETURNING id
        ), stamped_lines AS (
            UPDATE pick_lines SET version = :version
            WHERE event_id = ANY(ARRAY(SELECT id FROM restored))
        )
        UPDATE attendance SET version = :version
        WHERE event_id = ANY(ARRAY(SELECT id FROM restored))
        """,
        event_ids=list(event_ids),
    )
