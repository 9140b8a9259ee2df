"""State that derives from history. The app reaches the same results one operation at a time."""

from collections.abc import Collection
from uuid import UUID

from roadcase.versioning import CompanyWrite

DERIVE_LINE_STAGES = """
    UPDATE pick_lines AS line
    SET version = :version, (stage, updated_at, updated_by, is_removed) = (
        SELECT
            CASE furthest.stage
                WHEN 'pick' THEN 'picked'
                WHEN 'load' THEN 'loaded'
                WHEN 'return' THEN 'returned'
                ELSE 'pending'::line_stage
            END,
            furthest.at,
            furthest.user_id,
            line.is_removed AND furthest.stage IS NULL
        FROM (SELECT) AS one_row
        LEFT JOIN (
            SELECT stage, at, user_id FROM scan_events AS scan
            WHERE scan.event_id = line.event_id AND scan.item_id = line.item_id
              AND scan.stage <= 'return' AND reversal_id IS NULL
            ORDER BY stage DESC, at DESC, receipt_number DESC
            LIMIT 1
        ) AS furthest ON true
    )
    WHERE company_id = :company_id AND event_id = :event_id AND item_id = ANY(:item_ids)
"""

DERIVE_RETURNED_ITEMS = """
    UPDATE movement_items AS entry
    SET returned_at = (
        SELECT min(at) FROM scan_events AS scan
        WHERE scan.movement_id = entry.movement_id AND scan.item_id = entry.item_id
          AND stage = 'adhoc_in' AND reversal_id IS NULL
    )
    WHERE company_id = :company_id AND movement_id = :movement_id AND item_id = ANY(:item_ids)
"""

DERIVE_MOVEMENT_CLOSE = """
    UPDATE movements
    SET version = :version, closed_at = (
        SELECT greatest(max(returned_at), movements.created_at) FROM movement_items
        WHERE movement_id = movements.id
        HAVING bool_and(returned_at IS NOT NULL)
    )
    WHERE company_id = :company_id AND id = :movement_id
"""

# The latest record that counts for the status of the outer query's `items` row.
LATEST_STATUS_RECORD = """
    (
        SELECT at, receipt_number,
            CASE WHEN stage IN ('load', 'adhoc_out') THEN 'out' ELSE 'in_stock' END AS status
        FROM scan_events AS scan
        WHERE item_id = items.id AND reversal_id IS NULL AND CASE stage
            WHEN 'pick' THEN false
            WHEN 'load' THEN (
                SELECT stage <> 'returned' FROM pick_lines
                WHERE event_id = scan.event_id AND item_id = scan.item_id
            )
            WHEN 'adhoc_out' THEN (
                SELECT returned_at IS NULL FROM movement_items
                WHERE movement_id = scan.movement_id AND item_id = scan.item_id
            )
            ELSE true
        END
        ORDER BY at DESC, receipt_number DESC
        LIMIT 1
    )
    UNION ALL
    SELECT at, receipt_number, 'lost' FROM incidents
    WHERE item_id = items.id AND category = 'loss' AND NOT (never_returned AND (
        SELECT stage FROM pick_lines
        WHERE event_id = incidents.event_id AND item_id = incidents.item_id
    ) IS NOT DISTINCT FROM 'returned')
    UNION ALL
    SELECT closed_at, receipt_number, 'in_stock' FROM maintenance_orders
    WHERE item_id = items.id AND result = 'repaired'
    ORDER BY at DESC, receipt_number DESC
    LIMIT 1
"""

DERIVE_ITEM_STATUSES = f"""
    UPDATE items
    SET version = :version, (status, status_changed_at) = (
        SELECT
            CASE
                WHEN orders.has_write_off THEN 'written_off'
                WHEN orders.has_open_order THEN 'in_maintenance'
                ELSE coalesce(latest.status, 'in_stock')
            END::item_status,
            latest.at
        FROM (
            SELECT bool_or(result = 'written_off') AS has_write_off,
                bool_or(closed_at IS NULL) AS has_open_order
            FROM maintenance_orders WHERE item_id = items.id
        ) AS orders
        LEFT JOIN ({LATEST_STATUS_RECORD}) AS latest ON true
    )
    WHERE company_id = :company_id AND id = ANY(:item_ids)
"""


def derive_line_stages(write: CompanyWrite, event_id: UUID, item_ids: Collection[UUID]) -> int:
    """Set each line to the furthest stage of its scans, and return the number of lines found.

    A removed line with a scan is restored, because the item did move.
    """
    return write.execute_sql(
        DERIVE_LINE_STAGES, event_id=event_id, item_ids=list(item_ids)
    ).rowcount


def derive_movement(write: CompanyWrite, movement_id: UUID, item_ids: Collection[UUID]) -> int:
    """Mark the returns among `item_ids`, and return the number of them on the movement."""
    item_count = write.execute_sql(
        DERIVE_RETURNED_ITEMS, movement_id=movement_id, item_ids=list(item_ids)
    ).rowcount
    write.execute_sql(DERIVE_MOVEMENT_CLOSE, movement_id=movement_id)
    return item_count


def derive_item_statuses(write: CompanyWrite, item_ids: Collection[UUID]) -> None:
    """Set the status of `item_ids`. Their lines and movements must be derived first."""
    if item_ids:
        write.execute_sql(DERIVE_ITEM_STATUSES, item_ids=list(item_ids))
