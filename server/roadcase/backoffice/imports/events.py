from collections import defaultdict
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlmodel import col, delete, select

from roadcase.backoffice.batches import begin_batches
from roadcase.backoffice.codes import check_not_rounded
from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.event_index import EventIndex
from roadcase.backoffice.imports.event_rows import EVENT_FORMAT, read_event_values
from roadcase.backoffice.imports.run import (
    ImportOptions,
    ImportPlan,
    ImportReport,
    check_first_use,
    find_changed_fields,
    run_import,
    save_row,
)
from roadcase.backoffice.progress import ProgressTracker
from roadcase.backoffice.tables.cells import get_match_key, parse_name, split_emails
from roadcase.backoffice.tables.table import Row
from roadcase.backoffice.users import list_users
from roadcase.events.tombstones import restore_events
from roadcase.models import EventCrewRow, EventRow, UserRow
from roadcase.versioning import encode_rows

INSERT_CREW = """
    INSERT INTO event_crew (event_id, user_id, company_id)
    SELECT event_id, user_id, :company_id FROM json_populate_recordset(NULL::event_crew, :rows)
"""


@dataclass(frozen=True)
class EventChange:
    stored_event: EventRow | None
    values: dict[str, object]
    crew_ids: set[UUID]


def import_events(scope: CompanyScope, path: Path, options: ImportOptions) -> ImportReport:
    return run_import(scope, path, options, EVENT_FORMAT, plan_events)


def plan_events(scope: CompanyScope, rows: list[Row], options: ImportOptions) -> ImportPlan:
    event_index = EventIndex(scope)
    user_by_email = {user.email: user for user in list_users(scope)}
    crew_ids_by_event_id = load_crew_ids(scope)

    def read_reference(text: str) -> tuple[str, EventRow | None]:
        check_not_rounded(text)
        return parse_name(text), event_index.find_event(text)

    report = ImportReport()
    changes: list[EventChange] = []
    row_number_by_key: dict[str, int] = {}
    for row in options.track_progress(rows, "Checking"):
        reference, event = row.parse_cell("reference", read_reference, is_required=True) or (
            None,
            None,
        )
        values = read_event_values(row, event, scope.time_zone, options.date_order)
        stored_crew_ids = crew_ids_by_event_id[event.id] if event else set()
        crew_ids = read_crew_ids(row, user_by_email, report) or stored_crew_ids
        if reference is None:
            continue
        check_first_use(row, "reference", get_match_key(reference), row_number_by_key)
        if event is None:
            values["reference"] = reference
        elif event.is_cancelled:
            report.warnings.append(f"Row {row.number}: {reference} stays cancelled.")
        changed_fields = find_changed_fields(event, values)
        if crew_ids != stored_crew_ids:
            changed_fields.append("crew")
        label = f"{reference} {values.get('name', '')}".rstrip()
        if report.add_outcome(label, event is None, changed_fields):
            changes.append(EventChange(event, values, crew_ids))
    return ImportPlan(report, partial(write_events, scope, changes, options.track_progress))


def load_crew_ids(scope: CompanyScope) -> defaultdict[UUID, set[UUID]]:
    query = select(EventCrewRow.event_id, EventCrewRow.user_id)
    crew_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for event_id, user_id in scope.session.exec(
        query.where(EventCrewRow.company_id == scope.company_id)
    ):
        crew_ids[event_id].add(user_id)
    return crew_ids


def read_crew_ids(row: Row, user_by_email: dict[str, UserRow], report: ImportReport) -> set[UUID]:
    crew_ids = set()
    for email in row.parse_cell("crew", split_emails) or []:
        user = user_by_email.get(email.lower())
        if user is None:
            row.report_problem("crew", f"no staff member has the email {email!r}.")
            continue
        if not user.is_active:
            report.warnings.append(f"Row {row.number}: {user.email} is deactivated.")
        crew_ids.add(user.id)
    return crew_ids


def write_events(
    scope: CompanyScope, changes: list[EventChange], track_progress: ProgressTracker
) -> None:
    for write, batch in begin_batches(scope, changes, ["events", "event_crew"], track_progress):
        # Phones get an archived event back when its end changes.
        restored_ids = [
            event.id
            for change in batch
            if (event := change.stored_event)
            and not event.is_cancelled
            and change.values.get("end_at", event.end_at) != event.end_at
        ]
        crew_ids_by_event_id = {
            save_row(write, EventRow, change.stored_event, change.values).id: change.crew_ids
            for change in batch
        }
        scope.session.flush()
        scope.session.exec(
            delete(EventCrewRow).where(col(EventCrewRow.event_id).in_(crew_ids_by_event_id))
        )
        crew_rows = [
            {"event_id": event_id, "user_id": user_id}
            for event_id, crew_ids in crew_ids_by_event_id.items()
            for user_id in crew_ids
        ]
        write.execute_sql(INSERT_CREW, rows=encode_rows(crew_rows))
        restore_events(write, restored_ids)
