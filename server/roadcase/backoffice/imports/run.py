"""The steps that every import shares: read, plan, lock, write."""

from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

from sqlmodel import select

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import BackOfficeError, ImportRejectedError, format_list
from roadcase.backoffice.progress import ProgressTracker, track_silently
from roadcase.backoffice.tables.dates import DateOrder
from roadcase.backoffice.tables.table import Row, TableFormat, read_table
from roadcase.models import CompanyRow
from roadcase.models.base import SyncedRow
from roadcase.versioning import CompanyWrite

T = TypeVar("T", bound=SyncedRow)


@dataclass(frozen=True)
class ImportOptions:
    is_dry_run: bool = False
    sheet_name: str | None = None
    date_order: DateOrder | None = None
    # The event of pick list rows that name none.
    event_reference: str | None = None
    track_progress: ProgressTracker = track_silently


@dataclass
class ImportReport:
    created: list[str] = field(default_factory=list)
    updated: list[str] = field(default_factory=list)
    removed: list[str] = field(default_factory=list)
    unchanged_count: int = 0
    warnings: list[str] = field(default_factory=list)

    @property
    def has_changes(self) -> bool:
        return bool(self.created or self.updated or self.removed)

    def add_outcome(self, label: str, is_new: bool, changed_fields: list[str]) -> bool:
        """Count one record, and return whether it needs a write."""
        if is_new:
            self.created.append(label)
        elif changed_fields:
            self.updated.append(f"{label}: {', '.join(changed_fields)}")
        else:
            self.unchanged_count += 1
        return is_new or bool(changed_fields)


@dataclass(frozen=True)
class ImportPlan:
    report: ImportReport
    write_changes: Callable[[], None]


# Only reads the database, and reports each error on its row.
Planner = Callable[[CompanyScope, list[Row], ImportOptions], ImportPlan]


def run_import(
    scope: CompanyScope,
    path: Path,
    options: ImportOptions,
    table_format: TableFormat,
    plan_import: Planner,
) -> ImportReport:
    table = read_table(path, table_format, options.sheet_name)
    if not table.rows:
        raise BackOfficeError("The file has no rows below its header.")

    def build_valid_plan() -> ImportPlan:
        plan = plan_import(scope, table.rows, options)
        if table.problems:
            raise ImportRejectedError(table.problems)
        return plan

    version_query = select(CompanyRow.version).where(CompanyRow.id == scope.company_id)
    planned_version = scope.session.exec(version_query).one()
    plan = build_valid_plan()
    if plan.report.has_changes and not options.is_dry_run:
        # FOR NO KEY UPDATE: the lock of `begin_write`, taken here to compare the version first.
        locked_version = scope.session.exec(version_query.with_for_update(key_share=True)).one()
        if locked_version != planned_version:
            scope.session.expire_all()
            plan = build_valid_plan()
        plan.write_changes()
    if table.ignored_headers:
        plan.report.warnings.append(f"Ignored columns: {format_list(table.ignored_headers, 20)}.")
    return plan.report


def find_changed_fields(stored_row: SyncedRow | None, values: dict[str, object]) -> list[str]:
    if stored_row is None:
        return []
    return [name for name, value in values.items() if getattr(stored_row, name) != value]


def save_row(
    write: CompanyWrite, row_class: type[T], stored_row: T | None, values: dict[str, object]
) -> T:
    values = values | {"company_id": write.company_id, "version": write.version}
    row = stored_row.sqlmodel_update(values) if stored_row else row_class.model_validate(values)
    write.session.add(row)
    return row


def check_first_use(row: Row, column: str, value: str, row_numbers: dict[str, int]) -> bool:
    """Report an error and return False if `row_numbers` has `value` on an earlier row."""
    first_row_number = row_numbers.setdefault(value, row.number)
    if first_row_number != row.number:
        row.report_problem(column, f"{row.cells[column]!r} is also in row {first_row_number}.")
    return first_row_number == row.number
