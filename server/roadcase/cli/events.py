from datetime import UTC, datetime
from typing import Annotated

import typer

from roadcase.backoffice.event_index import get_reference
from roadcase.backoffice.events import cancel_event, list_events, restore_event
from roadcase.cli.database import CompanyOption, begin_company_scope
from roadcase.cli.output import format_local_time, print_table
from roadcase.enums import LineStage

app = typer.Typer(help="List, cancel and restore events.")


@app.command("list")
def run_list(
    is_full_history: Annotated[
        bool, typer.Option("--all", help="Include cancelled and archived events.")
    ] = False,
    company: CompanyOption = None,
) -> None:
    """List events, with their lines by stage."""
    with begin_company_scope(company) as scope:
        rows = [
            (
                get_reference(summary.event),
                summary.event.name,
                format_local_time(summary.event.start_at, scope.time_zone),
                format_local_time(summary.event.end_at, scope.time_zone),
                summary.status,
                *summary.line_counts.values(),
            )
            for summary in list_events(scope, datetime.now(UTC), is_full_history)
        ]
    print_table(("reference", "name", "start", "end", "status", *LineStage), rows)


@app.command("cancel")
def run_cancel(reference: str, company: CompanyOption = None) -> None:
    """Take an event off the phones and free its items."""
    with begin_company_scope(company) as scope:
        event = cancel_event(scope, reference)
    typer.echo(f"Cancelled {get_reference(event)} {event.name}.")


@app.command("restore")
def run_restore(reference: str, company: CompanyOption = None) -> None:
    """Bring back a cancelled event with its pick list."""
    with begin_company_scope(company) as scope:
        event = restore_event(scope, reference)
    typer.echo(f"Restored {get_reference(event)} {event.name}.")
