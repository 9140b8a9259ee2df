from typing import Annotated
from uuid import UUID

import typer

from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.punches import add_punch, list_punches, void_punch
from roadcase.backoffice.tables.dates import EXAMPLE, convert_to_utc, parse_date_time
from roadcase.cli.database import CompanyOption, begin_company_scope
from roadcase.cli.options import (
    DateOrderOption,
    EventOption,
    FirstDayOption,
    LastDayOption,
    parse_period,
)
from roadcase.cli.output import format_local_time, print_table
from roadcase.enums import PunchType
from roadcase.models import PunchRow

app = typer.Typer(help="Correct punches for payroll. The originals stay on record.")

ReasonOption = Annotated[str, typer.Option("--reason", help="Why the correction is needed.")]


@app.command("list")
def run_list(
    email: str,
    first_day: FirstDayOption,
    last_day: LastDayOption,
    date_order: DateOrderOption = None,
    company: CompanyOption = None,
) -> None:
    """List one person's punches with their ids, void ones included."""
    with begin_company_scope(company) as scope:
        punches = list_punches(scope, email, parse_period(scope, first_day, last_day, date_order))
    rows = [
        (punch.id, punch.type, format_local_time(punch.at, scope.time_zone), describe_punch(punch))
        for punch in punches
    ]
    print_table(("id", "type", "time", "note"), rows)


@app.command("add")
def run_add(
    email: str,
    punch_type: Annotated[PunchType, typer.Argument(metavar="in|out", case_sensitive=False)],
    time: Annotated[str, typer.Argument(help=f'In the company\'s time zone, as "{EXAMPLE}".')],
    reason: ReasonOption,
    event: EventOption = None,
    date_order: DateOrderOption = None,
    company: CompanyOption = None,
) -> None:
    """Add a missing punch and print its id."""
    local_time = parse_date_time(time, date_order)
    if not local_time.has_time:
        raise BackOfficeError(f"{time!r} has no time of day. Write it as {EXAMPLE}.")
    with begin_company_scope(company) as scope:
        at = convert_to_utc(local_time.value, scope.time_zone)
        punch = add_punch(scope, email, punch_type, at, reason, event)
    typer.echo(punch.id)


@app.command("void")
def run_void(punch_id: UUID, reason: ReasonOption, company: CompanyOption = None) -> None:
    """Stop a punch from counting."""
    with begin_company_scope(company) as scope:
        punch = void_punch(scope, punch_id, reason)
    typer.echo(f"Voided the {punch.type} punch of {format_local_time(punch.at, scope.time_zone)}.")


def describe_punch(punch: PunchRow) -> str:
    notes = {"added": punch.correction_reason, "void": punch.void_reason}
    text = "; ".join(f"{name}: {reason}" for name, reason in notes.items() if reason)
    return text or ("entered later" if punch.is_entered_later else "")
