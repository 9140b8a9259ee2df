from typing import Annotated

import typer

from roadcase.backoffice.companies import create_company, list_companies
from roadcase.cli.database import begin_session
from roadcase.cli.output import print_table

app = typer.Typer(help="Create and list companies.")


@app.command("create")
def run_create(
    name: str, time_zone: Annotated[str, typer.Option(help="An IANA name, as Europe/London.")]
) -> None:
    """Create a company and print its id."""
    with begin_session() as session:
        company = create_company(session, name, time_zone)
    typer.echo(company.id)


@app.command("list")
def run_list() -> None:
    """List the companies."""
    with begin_session() as session:
        companies = list_companies(session)
    print_table(("id", "name", "time zone"), [(c.id, c.name, c.time_zone) for c in companies])
