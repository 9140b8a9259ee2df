"""Lines that phones add to an event: Add anyway and Swap."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from roadcase.auth.tokens import Caller
from roadcase.enums import RejectionReason, Role
from roadcase.errors import OperationRejectedError
from roadcase.events.schemas import PickLineInput
from roadcase.versioning import CompanyWrite, encode_rows

ADDING_ROLES = {Role.LEAD}
SWAPPING_ROLES = {Role.LEAD, Role.WAREHOUSE}

PUSHED_LINES = """
    json_to_recordset(:rows) AS pushed (
        id text, event_id uuid, item_id uuid, stage line_stage, updated_at timestamptz,
        replaces_item_id uuid
    )
"""

# LIMIT forces a lookup by key. Planned on an empty table, a plain join reads every line.
COMPARE_STAGES = f"""
    SELECT pushed.id, line.stage > pushed.stage AS is_stale FROM {PUSHED_LINES}
    CROSS JOIN LATERAL (
        SELECT stage FROM pick_lines
        WHERE company_id = :company_id AND event_id = pushed.event_id AND item_id = pushed.item_id
        LIMIT 1
    ) AS line
"""

COUNT_MISMATCHED_SWAPS = f"""
    SELECT count(*) FROM {PUSHED_LINES}
    WHERE replaces_item_id IS NOT NULL AND NOT EXISTS (
        SELECT FROM pick_lines AS replaced_line
        JOIN items AS replaced ON replaced.id = replaced_line.item_id
        JOIN items AS added ON added.id = pushed.item_id
        WHERE replaced_line.company_id = :company_id AND added.company_id = :company_id
          AND replaced_line.event_id = pushed.event_id
          AND replaced_line.item_id = pushed.replaces_item_id
          AND lower(added.name) = lower(replaced.name)
          AND lower(added.category) = lower(replaced.category)
    )
"""

# A replaced line that another phone has scanned meanwhile is no longer pending, so it stays.
# The condition with ANY is redundant, and keeps the update from reading other events' lines.
INSERT_LINES = f"""
    WITH added AS (
        INSERT INTO pick_lines (
            company_id, version, event_id, item_id, stage, created_at, origin, replaces_item_id,
            operation_id, is_removed
        )
        SELECT DISTINCT ON (event_id, item_id)
            :company_id, :version, event_id, item_id, 'pending', least(updated_at, :now),
            CASE WHEN replaces_item_id IS NULL THEN 'phone' ELSE 'swap' END::line_origin,
            replaces_item_id, :operation_id, false
        FROM {PUSHED_LINES}
        ON CONFLICT (event_id, item_id) DO UPDATE
        SET version = :version, is_removed = false, origin = excluded.origin,
            replaces_item_id = excluded.replaces_item_id, operation_id = :operation_id
        WHERE pick_lines.is_removed AND pick_lines.company_id = :company_id
        RETURNING event_id, replaces_item_id
    )
    UPDATE pick_lines AS line SET is_removed = true, version = :version
    FROM added
    WHERE line.event_id = added.event_id AND line.item_id = added.replaces_item_id
      AND line.event_id = ANY(ARRAY(SELECT event_id FROM added WHERE replaces_item_id IS NOT NULL))
      AND line.company_id = :company_id AND line.stage = 'pending' AND NOT line.is_removed
"""

REMOVE_LINES_OF_REVERSED_SCANS = """
    UPDATE pick_lines AS line SET is_removed = true, version = :version
    FROM scan_events AS scan
    WHERE scan.id = ANY(:scan_ids) AND scan.company_id = :company_id
      AND line.event_id = scan.event_id AND line.item_id = scan.item_id
      AND line.operation_id = scan.operation_id AND line.stage = 'pending'
    RETURNING line.event_id, line.replaces_item_id
"""

# Two phones can swap different units for one line. The line returns when neither swap remains.
RESTORE_REPLACED_LINES = """
    UPDATE pick_lines SET is_removed = false, version = :version
    WHERE event_id = :event_id AND item_id = ANY(:item_ids) AND item_id NOT IN (
        SELECT replaces_item_id FROM pick_lines
        WHERE event_id = :event_id AND replaces_item_id IS NOT NULL AND NOT is_removed
    )
"""


def add_lines(
    write: CompanyWrite, user: Caller, operation_id: UUID, lines: Sequence[PickLineInput]
) -> list[str]:
    """Add `lines` as pending, and return the ids of those that the server has further along."""
    for line in lines:
        if user.role not in (SWAPPING_ROLES if line.replaces_item_id else ADDING_ROLES):
            raise OperationRejectedError(RejectionReason.NOT_PERMITTED)
    rows = encode_rows(lines)
    if write.execute_sql(COUNT_MISMATCHED_SWAPS, rows=rows).scalar_one():
        raise OperationRejectedError(RejectionReason.SWAP_MISMATCH)
    write.execute_sql(INSERT_LINES, rows=rows, operation_id=operation_id)
    stored_lines = write.execute_sql(COMPARE_STAGES, rows=rows).all()
    # The insert skips a line that another company holds, without a foreign key violation.
    if len(stored_lines) < len(lines):
        raise OperationRejectedError(RejectionReason.UNKNOWN_REFERENCE)
    return [line.id for line in stored_lines if line.is_stale]


def remove_added_lines(write: CompanyWrite, reversed_scan_ids: Sequence[UUID]) -> None:
    """Remove lines that only the reversed scans held, and restore the lines that they replaced."""
    replaced_ids_by_event = defaultdict(list)
    for line in write.execute_sql(REMOVE_LINES_OF_REVERSED_SCANS, scan_ids=list(reversed_scan_ids)):
        if line.replaces_item_id:
            replaced_ids_by_event[line.event_id].append(line.replaces_item_id)
    for event_id, item_ids in replaced_ids_by_event.items():
        write.execute_sql(RESTORE_REPLACED_LINES, event_id=event_id, item_ids=item_ids)
