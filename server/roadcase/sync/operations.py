"""Applies the records of one operation."""

from uuid import UUID

from roadcase.auth.tokens import Caller
from roadcase.events.service import add_lines
from roadcase.incidents.service import record_incidents
from roadcase.items.service import assign_codes, find_merge_targets, register_items
from roadcase.maintenance.service import save_orders
from roadcase.movements.service import open_movements
from roadcase.scans.service import record_scans, reverse_scans
from roadcase.sync.schemas import Operation
from roadcase.timekeeping.service import mark_attendance, record_punches
from roadcase.versioning import CompanyWrite


def redirect_merged_items(operation: Operation, merge_targets: dict[UUID, UUID]) -> None:
    """Rewrite each reference to a merged item in `operation`, so that no record is orphaned."""
    for records in (
        operation.code_assignments,
        operation.pick_lines,
        operation.scan_events,
        operation.incidents,
        operation.maintenance_orders,
    ):
        for record in records:
            if record.item_id in merge_targets:
                record.item_id = merge_targets[record.item_id]
    for line in operation.pick_lines:
        if line.replaces_item_id in merge_targets:
            line.replaces_item_id = merge_targets[line.replaces_item_id]
    for movement in operation.movements:
        movement.item_ids = [merge_targets.get(item_id, item_id) for item_id in movement.item_ids]


def apply_operation(
    write: CompanyWrite, user: Caller, device_id: str, operation: Operation
) -> list[str]:
    """Write the records of `operation`, and return the ids of its lines with a stale stage."""
    stale_line_ids = []
    if operation.items:
        register_items(write, user, operation.items)
    if merge_targets := find_merge_targets(write):
        redirect_merged_items(operation, merge_targets)
    if operation.code_assignments:
        assign_codes(write, user, operation.code_assignments)
    if operation.pick_lines:
        stale_line_ids = add_lines(write, user, operation.id, operation.pick_lines)
    if operation.movements:
        open_movements(write, user, operation.movements)
    if operation.scan_events:
        record_scans(write, user, device_id, operation.id, operation.scan_events)
    if operation.scan_reversals:
        reverse_scans(write, user, operation.scan_reversals)
    if operation.incidents:
        record_incidents(write, user, operation.incidents)
    if operation.maintenance_orders:
        save_orders(write, user, operation.maintenance_orders)
    if operation.attendance:
        mark_attendance(write, user, operation.attendance)
    if operation.punches:
        record_punches(write, user, operation.punches)
    return stale_line_ids
