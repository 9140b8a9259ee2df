"""Expands the outcome of an operation into one result for each of its records."""

from dataclasses import dataclass, field

from roadcase.enums import RejectionReason
from roadcase.sync.schemas import InvalidOperation, Operation, RecordResult, RecordType

RECORD_FIELDS = {
    RecordType.ITEM: "items",
    RecordType.CODE_ASSIGNMENT: "code_assignments",
    RecordType.PICK_LINE: "pick_lines",
    RecordType.MOVEMENT: "movements",
    RecordType.SCAN_EVENT: "scan_events",
    RecordType.SCAN_REVERSAL: "scan_reversals",
    RecordType.INCIDENT: "incidents",
    RecordType.MAINTENANCE_ORDER: "maintenance_orders",
    RecordType.ATTENDANCE: "attendance",
    RecordType.PUNCH: "punches",
}


@dataclass(frozen=True)
class Outcome:
    rejection_reason: RejectionReason | None = None
    stale_line_ids: list[str] = field(default_factory=list)


def count_records(operation: Operation | InvalidOperation) -> int:
    if isinstance(operation, InvalidOperation):
        return 0
    return sum(len(getattr(operation, name)) for name in RECORD_FIELDS.values())


def list_record_keys(operation: Operation | InvalidOperation) -> list[tuple[RecordType, str]]:
    if count_records(operation) == 0:
        return [(RecordType.OPERATION, str(operation.id))]
    return [
        (record_type, str(record.id))
        for record_type, name in RECORD_FIELDS.items()
        for record in getattr(operation, name)
    ]


def build_results(operation: Operation | InvalidOperation, outcome: Outcome) -> list[RecordResult]:
    operation_id = str(operation.id)
    stale_line_ids = set(outcome.stale_line_ids)
    results = []
    for record_type, record_id in list_record_keys(operation):
        is_stale = record_id in stale_line_ids and record_type is RecordType.PICK_LINE
        reason = RejectionReason.STALE_STAGE if is_stale else outcome.rejection_reason
        results.append(
            RecordResult(
                operation_id=operation_id,
                record_type=record_type,
                record_id=record_id,
                status="rejected" if reason else "accepted",
                reason=reason,
            )
        )
    return results
