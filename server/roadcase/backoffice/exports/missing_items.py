from datetime import datetime

from sqlalchemy import text

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.event_index import find_event_id
from roadcase.backoffice.tables.writer import ExportTable

HEADERS = ("reason", "name", "category", "code", "event", "job", "due", "last_seen", "last_seen_by")
# The candidates come first and join `items` by key. A join from `items` to the lines takes minutes
# while the planner's statistics predate a large import.
SELECT_MISSING_ITEMS = text("""
    WITH unreturned AS MATERIALIZED (
        SELECT item_id, events.id AS event_id, events.reference, events.name AS job,
               (events.end_at AT TIME ZONE :time_zone)::date AS due,
               events.end_at <= :now OR events.status = 'done' AS is_overdue,
               is_archived OR is_cancelled AS is_job_removed
        FROM pick_lines JOIN events ON events.id = event_id
        WHERE events.company_id = :company_id AND stage = 'loaded' AND NOT is_removed
        UNION ALL
        SELECT item_id, NULL, NULL, coalesce(nullif(destination, ''), reason),
               expected_return, expected_return < :today, false
        FROM movement_items JOIN movements ON movements.id = movement_id
        WHERE movements.company_id = :company_id AND returned_at IS NULL
    ), candidates AS (
        SELECT * FROM unreturned
        UNION ALL
        SELECT id, NULL, NULL, NULL, NULL, true, false FROM items
        WHERE company_id = :company_id AND status = 'lost' AND merged_into_id IS NULL
          AND id NOT IN (SELECT item_id FROM unreturned)
    )
    SELECT CASE WHEN items.status = 'lost' THEN 'lost'
                WHEN event_id IS NULL THEN 'overdue dispatch'
                ELSE 'not returned' END,
           items.name, category, coalesce(qr_code, nfc_uid, rfid_epc) AS code,
           reference, job, due, last_scan.at, last_scan.user_name
    FROM candidates
    JOIN items ON items.id = item_id
    LEFT JOIN LATERAL (
        SELECT at, users.name AS user_name
        FROM scan_events JOIN users ON users.id = user_id
        WHERE scan_events.item_id = items.id AND reversal_id IS NULL
        ORDER BY at DESC LIMIT 1
    ) AS last_scan ON true
    -- An event is removed only with nothing out, so its item was lost and has been found since.
    WHERE items.status <> 'written_off' AND (items.status = 'lost' OR NOT is_job_removed)
      AND CASE WHEN CAST(:event_id AS uuid) IS NULL THEN is_overdue OR items.status = 'lost'
               ELSE event_id = :event_id END
    ORDER BY due, job, items.name, code
""")


def export_missing_items(
    scope: CompanyScope, now: datetime, event_reference: str | None = None
) -> ExportTable:
    """List lost and overdue items, or everything that is still out on one event."""
    parameters = {
        "company_id": scope.company_id,
        "time_zone": scope.time_zone.key,
        "now": now,
        "today": now.astimezone(scope.time_zone).date(),
        "event_id": find_event_id(scope, event_reference),
    }
    rows = scope.session.connection().execute(SELECT_MISSING_ITEMS, parameters).all()
    return ExportTable(HEADERS, rows)
