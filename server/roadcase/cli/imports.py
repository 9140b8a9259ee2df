from collections.abc import Callable
from pathlib import Path
from typing import Annotated

import typer

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.imports.events import import_events
from roadcase.backoffice.imports.items import import_items
from roadcase.backoffice.imports.pick_list import import_pick_list
from roadcase.backoffice.imports.run import ImportOptions, ImportReport
from roadcase.backoffice.imports.staff import import_staff
from roadcase.cli.database import CompanyOption, begin_company_scope
from roadcase.cli.options import DateOrderOption
from roadcase.cli.output import print_warning, track_on_terminal

MAX_LISTED_CHANGE_COUNT = 10

app = typer.Typer(help="Import a CSV or XLSX file. With any error, nothing is imported.")

FileArgument = Annotated[Path, typer.Argument(help="A CSV or XLSX file.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Show the changes and save none.")]
VerboseOption = Annotated[bool, typer.Option("--verbose", help="List every change.")]
SheetOption = Annotated[str | None, typer.Option("--sheet", help="The workbook's sheet to read.")]
Importer = Callable[[CompanyScope, Path, ImportOptions], ImportReport]


@app.command("items")
def run_items(
    file: FileArgument,
    dry_run: DryRunOption = False,
    verbose: VerboseOption = False,
    sheet: SheetOption = None,
    company: CompanyOption = None,
) -> None:
    """Columns: name, category, qr_code, nfc_uid, rfid_epc, case_code, id."""
    options = ImportOptions(dry_run, sheet, track_progress=track_on_terminal)
    import_file(import_items, file, options, company, verbose)


@app.command("staff")
def run_staff(
    file: FileArgument,
    dry_run: DryRunOption = False,
    verbose: VerboseOption = False,
    sheet: SheetOption = None,
    company: CompanyOption = None,
) -> None:
    """Columns: name, email, role."""
    options = ImportOptions(dry_run, sheet, track_progress=track_on_terminal)
    import_file(import_staff, file, options, company, verbose)


@app.command("events")
def run_events(
    file: FileArgument,
    date_order: DateOrderOption = None,
    dry_run: DryRunOption = False,
    verbose: VerboseOption = False,
    sheet: SheetOption = None,
    company: CompanyOption = None,
) -> None:
    """Columns: reference, name, start, end, venue, address, reference_point, latitude,
    longitude, status, crew."""
    options = ImportOptions(dry_run, sheet, date_order=date_order, track_progress=track_on_terminal)
    import_file(import_events, file, options, company, verbose)


@app.command("pick-list")
def run_pick_list(
    file: FileArgument,
    event: Annotated[
        str | None, typer.Option(help="The event's reference, for rows that name none.")
    ] = None,
    dry_run: DryRunOption = False,
    verbose: VerboseOption = False,
    sheet: SheetOption = None,
    company: CompanyOption = None,
) -> None:
    """Columns: event, and code or name with quantity and category."""
    options = ImportOptions(dry_run, sheet, event_reference=event, track_progress=track_on_terminal)
    import_file(import_pick_list, file, options, company, verbose)


def import_file(
    importer: Importer, file: Path, options: ImportOptions, company: str | None, is_verbose: bool
) -> None:
    with begin_company_scope(company) as scope:
        report = importer(scope, file, options)
    changes = {"created": report.created, "updated": report.updated, "removed": report.removed}
    for action, labels in changes.items():
        listed_labels = labels if is_verbose else labels[:MAX_LISTED_CHANGE_COUNT]
        for label in listed_labels:
            typer.echo(f"{action}  {label}")
        if omitted_count := len(labels) - len(listed_labels):
            typer.echo(f"{action}  {omitted_count:,} more, which --verbose lists")
    for warning in report.warnings:
        print_warning(warning)
    counts = ", ".join(f"{len(labels):,} {action}" for action, labels in changes.items())
    prefix = "Dry run, nothing saved: " if options.is_dry_run else ""
    typer.echo(f"{prefix}{counts}, {report.unchanged_count:,} unchanged.")
