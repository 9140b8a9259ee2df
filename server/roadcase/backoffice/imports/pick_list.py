from collections import defaultdict
from dataclasses import dataclass, fields
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from roadcase.backoffice.batches import begin_batches
from roadcase.backoffice.catalogue import load_catalogue
from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import format_count, format_list
from roadcase.backoffice.event_index import EventIndex, get_reference
from roadcase.backoffice.imports.allocation import Bookings, allocate_units, list_stored_items
from roadcase.backoffice.imports.event_lines import EventLines, Line, is_removable
from roadcase.backoffice.imports.pick_list_rows import (
    EventRequest,
    PickListReader,
    build_pick_list_format,
)
from roadcase.backoffice.imports.run import ImportOptions, ImportPlan, ImportReport, run_import
from roadcase.backoffice.progress import ProgressTracker
from roadcase.backoffice.tables.table import Row
from roadcase.enums import LineOrigin, LineStage
from roadcase.models import EventRow, PickLineRow
from roadcase.versioning import encode_rows

UPSERT_LINES = """
    INSERT INTO pick_lines
        (event_id, item_id, is_removed, company_id, version, stage, origin, created_at)
    SELECT event_id, item_id, is_removed, :company_id, :version, 'pending', 'import', :now
    FROM json_populate_recordset(NULL::pick_lines, :rows)
    ON CONFLICT (event_id, item_id) DO UPDATE
    SET is_removed = excluded.is_removed, version = :version,
        origin = 'import', replaces_item_id = NULL, operation_id = NULL
"""


@dataclass(frozen=True, slots=True)
class LineChange:
    event_id: UUID
    item_id: UUID
    is_removed: bool


def import_pick_list(scope: CompanyScope, path: Path, options: ImportOptions) -> ImportReport:
    return run_import(scope, path, options, build_pick_list_format(options), plan_pick_list)


def plan_pick_list(scope: CompanyScope, rows: list[Row], options: ImportOptions) -> ImportPlan:
    catalogue = load_catalogue(scope)
    requests = PickListReader(catalogue, EventIndex(scope)).read_requests(rows, options)
    report = ImportReport()
    changes: list[LineChange] = []
    if requests:
        events = [request.event for request in requests]
        stored_lines = load_lines(scope, events)
        lists = [(r, EventLines(stored_lines[r.event.id], catalogue)) for r in requests]
        bookings = Bookings(scope, events)
        list_requested_items(lists, bookings)
        for request, lines in lists:
            changes.extend(plan_new_lines(request.event, lines, report))
            changes.extend(plan_dropped_lines(request, lines, report))
            report.warnings.extend(describe_conflicts(request.event, lines, bookings))
    return ImportPlan(report, partial(write_lines, scope, changes, options.track_progress))


def load_lines(scope: CompanyScope, events: list[EventRow]) -> defaultdict[UUID, list[Line]]:
    columns = [getattr(PickLineRow, field.name) for field in fields(Line)]
    query = select(col(PickLineRow.event_id), *columns).where(
        col(PickLineRow.event_id).in_([event.id for event in events])
    )
    lines_by_event_id: defaultdict[UUID, list[Line]] = defaultdict(list)
    for event_id, *values in scope.session.connection().execute(query):
        lines_by_event_id[event_id].append(Line(*values))
    return lines_by_event_id


def list_requested_items(lists: list[tuple[EventRequest, EventLines]], bookings: Bookings) -> None:
    # Every event books what it keeps before any takes a free unit.
    shortfalls = [list_stored_items(request, lines) for request, lines in lists]
    for request, lines in lists:
        bookings.set_items(request.event, lines.get_booked_ids())
    for (request, lines), event_shortfalls in zip(lists, shortfalls, strict=True):
        busy_ids = bookings.get_busy_ids(request.event)
        for demand, missing_count in event_shortfalls:
            if missing_count:
                allocate_units(demand, missing_count, lines, busy_ids)
        bookings.set_items(request.event, lines.get_booked_ids())


def plan_new_lines(event: EventRow, lines: EventLines, report: ImportReport) -> list[LineChange]:
    new_ids = [item_id for item_id in lines.get_required_ids() if item_id not in lines.live_lines]
    reference, event_id = get_reference(event), event.id
    report.created.extend(f"{reference} {lines.catalogue.items[id_].label}" for id_ in new_ids)
    report.unchanged_count += len(lines.live_lines)
    return [LineChange(event_id, item_id, is_removed=False) for item_id in new_ids]


def plan_dropped_lines(
    request: EventRequest, lines: EventLines, report: ImportReport
) -> list[LineChange]:
    reference = get_reference(request.event)
    changes = []
    loaded_labels, scanned_labels = [], []
    for line in lines.get_unlisted_lines():
        label = lines.catalogue.items[line.item_id].label
        if is_removable(line):
            changes.append(LineChange(request.event.id, line.item_id, is_removed=True))
            report.removed.append(f"{reference} {label}")
            report.unchanged_count -= 1
        elif line.origin is LineOrigin.IMPORT and line.stage is LineStage.LOADED:
            loaded_labels.append(label)
        elif line.origin is LineOrigin.IMPORT or line.item_id in lines.original_ids:
            scanned_labels.append(label)
    # A row with an error lists nothing, which would make its lines look dropped.
    if loaded_labels and not request.has_errors:
        request.first_row.report_problem(
            None,
            f"{reference} cannot lose {format_count(len(loaded_labels), 'loaded line')}, because "
            f"the gear is out: {format_list(sorted(loaded_labels))}. List it again or return it.",
        )
    if scanned_labels:
        report.warnings.append(
            f"{reference} keeps {format_count(len(scanned_labels), 'scanned line')} that the file "
            f"dropped: {format_list(sorted(scanned_labels))}."
        )
    return changes


def describe_conflicts(event: EventRow, lines: EventLines, bookings: Bookings) -> list[str]:
    reference, items = get_reference(event), lines.catalogue.items
    booked_ids = lines.get_booked_ids()
    warnings = []
    for other in bookings.find_overlapping(event):
        if labels := sorted(items[item_id].label for item_id in booked_ids & other.item_ids):
            warnings.append(
                f"{reference} overlaps {other.reference} and shares "
                f"{format_count(len(labels), 'item')} with it: {format_list(labels)}."
            )
    if labels := sorted(
        f"{item.label} is {item.status.replace('_', ' ')}"
        for item_id in booked_ids
        if not (item := items[item_id]).is_usable
    ):
        warnings.append(f"{reference}: {format_list(labels)}.")
    return warnings


def write_lines(
    scope: CompanyScope, changes: list[LineChange], track_progress: ProgressTracker
) -> None:
    for write, batch in begin_batches(scope, changes, ["pick_lines"], track_progress):
        write.execute_sql(UPSERT_LINES, rows=encode_rows(batch))
