from collections import defaultdict
from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from roadcase.auth.tokens import Caller
from roadcase.derived_state import derive_item_statuses, derive_line_stages, derive_movement
from roadcase.enums import RejectionReason, ScanStage
from roadcase.errors import OperationRejectedError
from roadcase.events.service import remove_added_lines
from roadcase.events.tombstones import restore_events
from roadcase.scans.schemas import (
    EVENT_STAGES,
    MOVEMENT_STAGES,
    ScanEventInput,
    ScanReversalInput,
)
from roadcase.versioning import CompanyWrite, encode_rows

# Returns those of :event_ids that are cancelled or archived, which saves most pushes a statement.
INSERT_SCANS = """
    WITH inserted AS (
        INSERT INTO scan_events (
            id, company_id, item_id, event_id, movement_id, stage, method, at, user_id, device_id,
            operation_id
        )
        SELECT id, :company_id, item_id, event_id, movement_id, stage, method, least(at, :now),
            :user_id, :device_id, :operation_id
        FROM json_populate_recordset(NULL::scan_events, :rows)
        ON CONFLICT (id, company_id) DO NOTHING
    )
    SELECT id FROM events WHERE id = ANY(:event_ids) AND (is_cancelled OR is_archived)
"""

REVERSE_SCANS = """
    WITH pushed AS (
        SELECT * FROM json_to_recordset(:rows)
            AS pushed (id uuid, scan_event_ids uuid[], at timestamptz)
    ), inserted AS (
        INSERT INTO scan_reversals (id, company_id, user_id, at)
        SELECT id, :company_id, :user_id, least(at, :now) FROM pushed
        ON CONFLICT (id, company_id) DO NOTHING
    )
    UPDATE scan_events AS scan SET reversal_id = coalesce(scan.reversal_id, pushed.id)
    FROM pushed, unnest(pushed.scan_event_ids) AS scan_id
    WHERE scan.id = scan_id AND scan.company_id = :company_id
    RETURNING scan.id, scan.user_id, scan.item_id, scan.event_id, scan.movement_id, scan.stage
"""


class Scan(Protocol):
    """What a pushed scan and a stored scan have in common."""

    item_id: UUID
    event_id: UUID | None
    movement_id: UUID | None
    stage: ScanStage


def derive_scanned_state(write: CompanyWrite, scans: Sequence[Scan]) -> None:
    """Derive the lines, movements and item statuses that `scans` affect."""
    item_ids_by_event = defaultdict(set)
    item_ids_by_movement = defaultdict(set)
    for scan in scans:
        if scan.event_id and scan.stage in EVENT_STAGES:
            item_ids_by_event[scan.event_id].add(scan.item_id)
        elif scan.movement_id and scan.stage in MOVEMENT_STAGES:
            item_ids_by_movement[scan.movement_id].add(scan.item_id)

    for event_id, item_ids in item_ids_by_event.items():
        if derive_line_stages(write, event_id, item_ids) < len(item_ids):
            raise OperationRejectedError(RejectionReason.NOT_IN_EVENT)
    for movement_id, item_ids in item_ids_by_movement.items():
        if derive_movement(write, movement_id, item_ids) < len(item_ids):
            raise OperationRejectedError(RejectionReason.NOT_ON_DISPATCH)
    derive_item_statuses(write, {scan.item_id for scan in scans if scan.stage != ScanStage.PICK})


def record_scans(
    write: CompanyWrite,
    user: Caller,
    device_id: str,
    operation_id: UUID,
    scans: Sequence[ScanEventInput],
) -> None:
    """Store `scans` whatever the current stage or status, since each one physically happened."""
    removed_event_ids = write.execute_sql(
        INSERT_SCANS,
        rows=encode_rows(scans),
        user_id=user.id,
        device_id=device_id,
        operation_id=operation_id,
        event_ids=list({scan.event_id for scan in scans if scan.stage in EVENT_STAGES}),
    ).scalars()
    restore_events(write, removed_event_ids.all())
    derive_scanned_state(write, scans)


def reverse_scans(
    write: CompanyWrite, user: Caller, reversals: Sequence[ScanReversalInput]
) -> None:
    scan_ids = {scan_id for reversal in reversals for scan_id in reversal.scan_event_ids}
    scans = write.execute_sql(REVERSE_SCANS, rows=encode_rows(reversals), user_id=user.id).all()
    if len(scans) < len(scan_ids):
        raise OperationRejectedError(RejectionReason.UNKNOWN_REFERENCE)
    if any(scan.user_id != user.id for scan in scans):
        raise OperationRejectedError(RejectionReason.NOT_PERMITTED)
    # Without its return the item is out again, and an event with gear out stays on the phones.
    restore_events(write, {scan.event_id for scan in scans if scan.stage == ScanStage.RETURN})
    derive_scanned_state(write, scans)
    remove_added_lines(write, list(scan_ids))
