import sys
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.exports.attendance import export_attendance
from roadcase.backoffice.exports.items import export_items
from roadcase.backoffice.exports.missing_items import export_missing_items
from roadcase.backoffice.exports.timesheet import export_timesheet, export_timesheet_totals
from roadcase.backoffice.tables.dates import MAX_YEAR, MIN_YEAR
from roadcase.backoffice.tables.files import WORKBOOK_SUFFIXES
from roadcase.backoffice.tables.writer import ExportTable, encode_csv
from roadcase.cli.database import CompanyOption, begin_company_scope
from roadcase.cli.options import (
    DateOrderOption,
    EventOption,
    FirstDayOption,
    LastDayOption,
    parse_period,
)

app = typer.Typer(help="Write CSV for a spreadsheet. Times are in the company's time zone.")

OutputOption = Annotated[
    Path | None, typer.Option("--output", help="The file to write. Default: standard output.")
]
SemicolonOption = Annotated[
    bool, typer.Option("--semicolons", help="For an Excel that writes decimals with a comma.")
]


@app.command("items")
def run_items(
    output: OutputOption = None, semicolons: SemicolonOption = False, company: CompanyOption = None
) -> None:
    """The catalogue, ready to edit and import again."""
    with begin_company_scope(company) as scope:
        write_table(scope, export_items(scope), output, semicolons)


@app.command("timesheet")
def run_timesheet(
    first_day: FirstDayOption,
    last_day: LastDayOption,
    totals: Annotated[bool, typer.Option("--totals", help="One row per person.")] = False,
    date_order: DateOrderOption = None,
    output: OutputOption = None,
    semicolons: SemicolonOption = False,
    company: CompanyOption = None,
) -> None:
    """Hours worked, one row per shift, with flags on those to check."""
    export = export_timesheet_totals if totals else export_timesheet
    with begin_company_scope(company) as scope:
        period = parse_period(scope, first_day, last_day, date_order)
        write_table(scope, export(scope, period, datetime.now(UTC)), output, semicolons)


@app.command("attendance")
def run_attendance(
    first_day: FirstDayOption = f"{MIN_YEAR}-01-01",
    last_day: LastDayOption = f"{MAX_YEAR}-12-31",
    event: EventOption = None,
    date_order: DateOrderOption = None,
    output: OutputOption = None,
    semicolons: SemicolonOption = False,
    company: CompanyOption = None,
) -> None:
    """Each event's crew with their attendance."""
    with begin_company_scope(company) as scope:
        period = parse_period(scope, first_day, last_day, date_order)
        write_table(scope, export_attendance(scope, period, event), output, semicolons)


@app.command("missing-items")
def run_missing_items(
    event: EventOption = None,
    output: OutputOption = None,
    semicolons: SemicolonOption = False,
    company: CompanyOption = None,
) -> None:
    """Items that are lost or overdue, or with --event, still out on that event."""
    with begin_company_scope(company) as scope:
        table = export_missing_items(scope, datetime.now(UTC), event)
        write_table(scope, table, output, semicolons)


def write_table(
    scope: CompanyScope, table: ExportTable, output: Path | None, has_semicolons: bool
) -> None:
    content = encode_csv(table, scope.time_zone, ";" if has_semicolons else ",")
    if output is None:
        sys.stdout.buffer.write(content)
        sys.stdout.buffer.flush()
    elif output.suffix.lower() in WORKBOOK_SUFFIXES:
        raise BackOfficeError(f"Exports are CSV. Name the file {output.with_suffix('.csv')}.")
    else:
        output.write_bytes(content)
