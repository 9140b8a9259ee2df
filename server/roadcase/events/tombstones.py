"""Archiving and restoring events."""

from collections.abc import Collection
from uuid import UUID

from roadcase.versioning import CompanyWrite


def restore_events(write: CompanyWrite, event_ids: Collection[UUID]) -> None:
    """Restore those of `event_ids` that are cancelled or archived.

    Phones dropped their lines and attendance, so these are stamped too.
    """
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
