from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from roadcase.errors import ApiError
from roadcase.history.schemas import HistoryEntry, HistoryPage
from roadcase.models import ItemRow

PAGE_SIZE = 50

# `keys` lists and orders the item's records; only those of the page are joined to their details.
# A cursor names the last entry of the previous page, so new records never shift later pages.
SELECT_PAGE = text("""
    WITH keys (kind, id, at, receipt_number, user_id) AS (
        SELECT 'scan', id, at, receipt_number, user_id FROM scan_events WHERE item_id = :item_id
        UNION ALL
        SELECT 'incident', id, at, receipt_number, created_by
        FROM incidents WHERE item_id = :item_id
        UNION ALL
        SELECT 'order_opened', orders.id, opened_at, coalesce(incidents.receipt_number, 0),
            opened_by
        FROM maintenance_orders AS orders LEFT JOIN incidents ON incidents.id = orders.incident_id
        WHERE orders.item_id = :item_id
        UNION ALL
        SELECT 'order_closed', id, closed_at, coalesce(receipt_number, 0), closed_by
        FROM maintenance_orders WHERE item_id = :item_id AND closed_at IS NOT NULL
        UNION ALL
        -- The codes with which the back office first imported the item are not label changes.
        SELECT 'label', id, assigned_at, 0, assigned_by FROM item_codes
        WHERE item_id = :item_id AND (
            assigned_by IS NOT NULL
            OR assigned_at > (SELECT min(assigned_at) FROM item_codes WHERE item_id = :item_id)
        )
    ), page AS (
        SELECT * FROM keys
        WHERE CAST(:cursor AS text) IS NULL OR (at, receipt_number, kind, id) < (
            SELECT at, receipt_number, kind, id FROM keys WHERE kind || '.' || id = :cursor
        )
        ORDER BY at DESC, receipt_number DESC, kind DESC, id DESC
        LIMIT :row_count
    )
    SELECT page.kind, page.id, page.at, users.name AS user_name,
        events.id AS event_id, movements.id AS movement_id,
        coalesce(events.name, nullif(movements.destination, ''), movements.reason) AS job_name,
        scans.stage, scans.method, scans.reversal_id IS NOT NULL AS is_undone,
        incidents.category, incidents.description, orders.result, codes.code_type, codes.code
    FROM page
    LEFT JOIN users ON users.id = page.user_id
    LEFT JOIN scan_events AS scans
        ON page.kind = 'scan' AND scans.id = page.id AND scans.company_id = :company_id
    LEFT JOIN incidents ON page.kind = 'incident' AND incidents.id = page.id
    LEFT JOIN maintenance_orders AS orders ON page.kind = 'order_closed' AND orders.id = page.id
    LEFT JOIN item_codes AS codes ON page.kind = 'label' AND codes.id = page.id
    LEFT JOIN events ON events.id = coalesce(scans.event_id, incidents.event_id)
    LEFT JOIN movements ON movements.id = scans.movement_id
    ORDER BY page.at DESC, page.receipt_number DESC, page.kind DESC, page.id DESC
""")


def read_history_page(
    session: Session, company_id: UUID, item_id: UUID, cursor: str | None
) -> HistoryPage:
    """Return the entries after `cursor`. A merged item has the history of the item it joined."""
    item = session.get(ItemRow, item_id)
    if item is None or item.company_id != company_id:
        raise ApiError(404, "unknown_item", f"Item {item_id} does not exist.")
    parameters = {
        "item_id": item.merged_into_id or item.id,
        "company_id": company_id,
        "cursor": cursor,
        "row_count": PAGE_SIZE + 1,
    }
    rows = session.connection().execute(SELECT_PAGE, parameters).all()
    entries = [HistoryEntry.model_validate(row) for row in rows[:PAGE_SIZE]]
    next_cursor = f"{entries[-1].kind}.{entries[-1].id}" if len(rows) > PAGE_SIZE else None
    return HistoryPage(entries=entries, next_cursor=next_cursor)
