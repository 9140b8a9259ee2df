from typing import Annotated

import typer

from roadcase.backoffice.companies import list_companies, open_company
from roadcase.cli.database import begin_session
from roadcase.sync.reset import reset_sync

app = typer.Typer(help="Control how phones sync.")


@app.command("reset")
def run_reset(
    company: Annotated[
        str | None, typer.Option(help="The company's id or name. Default: every company.")
    ] = None,
) -> None:
    """After a database restore, make every phone download all data again. Uploads are kept."""
    with begin_session() as session:
        if company is None:
            company_ids = [row.id for row in list_companies(session)]
        else:
            company_ids = [open_company(session, company).company_id]
        for company_id in company_ids:
            reset_sync(session, company_id)
    for company_id in company_ids:
        typer.echo(f"The phones of company {company_id} download all data at their next sync.")
