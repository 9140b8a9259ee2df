from functools import partial
from pathlib import Path

from sqlalchemy import ARRAY, Text, any_, literal
from sqlmodel import col, select

from roadcase.backoffice.batches import begin_batches
from roadcase.backoffice.companies import CompanyScope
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
from roadcase.backoffice.tables.cells import get_match_key, parse_choice, parse_email, parse_name
from roadcase.backoffice.tables.table import Row, TableFormat
from roadcase.enums import Role
from roadcase.models import UserRow

STAFF_FORMAT = TableFormat(
    columns={"name": ("full name",), "email": ("email address",), "role": ()},
    required_groups=(("name",), ("email",), ("role",)),
)
ROLE_BY_TITLE = {"warehouse staff": Role.WAREHOUSE, "field crew": Role.CREW, "crew lead": Role.LEAD}

UserChange = tuple[UserRow | None, dict[str, object]]


def import_staff(scope: CompanyScope, path: Path, options: ImportOptions) -> ImportReport:
    return run_import(scope, path, options, STAFF_FORMAT, plan_staff)


def parse_role(text: str) -> Role:
    return ROLE_BY_TITLE.get(get_match_key(text)) or parse_choice(Role, text)


def plan_staff(scope: CompanyScope, rows: list[Row], options: ImportOptions) -> ImportPlan:
    emails = [
        row.parse_cell("email", parse_email, is_required=True)
        for row in options.track_progress(rows, "Checking")
    ]
    # An email identifies one account on the whole server, so this reads every company.
    query = select(UserRow).where(col(UserRow.email) == any_(literal(emails, ARRAY(Text))))
    user_by_email = {user.email: user for user in scope.session.exec(query)}

    report = ImportReport()
    changes: list[UserChange] = []
    row_number_by_email: dict[str, int] = {}
    for row, email in zip(rows, emails, strict=True):
        stored_user = user_by_email.get(email or "")
        is_new = email is not None and stored_user is None
        cells: dict[str, object] = {
            "email": email,
            "name": row.parse_cell("name", parse_name, is_required=is_new),
            "role": row.parse_cell("role", parse_role, is_required=is_new),
        }
        if email is None or not check_first_use(row, "email", email, row_number_by_email):
            continue
        if stored_user and stored_user.company_id != scope.company_id:
            row.report_problem("email", f"{email} has an account at another company.")
        if stored_user and not stored_user.is_active:
            report.warnings.append(f"Row {row.number}: {email} stays deactivated.")
        values = {name: value for name, value in cells.items() if value is not None}
        if report.add_outcome(email, is_new, find_changed_fields(stored_user, values)):
            changes.append((stored_user, values))
    return ImportPlan(report, partial(write_staff, scope, changes, options.track_progress))


def write_staff(
    scope: CompanyScope, changes: list[UserChange], track_progress: ProgressTracker
) -> None:
    for write, batch in begin_batches(scope, changes, ["users"], track_progress):
        for stored_user, values in batch:
            save_row(write, UserRow, stored_user, values)
