import sys
from typing import Annotated

import typer

from roadcase.backoffice import users
from roadcase.cli.database import CompanyOption, begin_company_scope
from roadcase.cli.output import print_table
from roadcase.enums import Role

app = typer.Typer(help="Manage staff accounts.")


@app.command("create")
def run_create(
    email: str,
    name: Annotated[str, typer.Option(help="The name that colleagues see.")],
    role: Annotated[Role, typer.Option(case_sensitive=False)],
    company: CompanyOption = None,
) -> None:
    """Create an account. It needs no password: its user signs in with an emailed code."""
    with begin_company_scope(company) as scope:
        user = users.create_user(scope, email, name, role)
    typer.echo(f"Created {user.email}.")


@app.command("list")
def run_list(company: CompanyOption = None) -> None:
    """List the accounts."""
    with begin_company_scope(company) as scope:
        rows = [
            (user.name, user.email, user.role, "active" if user.is_active else "deactivated")
            for user in users.list_users(scope)
        ]
    print_table(("name", "email", "role", "status"), rows)


@app.command("activate")
def run_activate(email: str, company: CompanyOption = None) -> None:
    """Let a deactivated account sign in again."""
    with begin_company_scope(company) as scope:
        user = users.set_user_active(scope, email, is_active=True)
    typer.echo(f"Activated {user.email}.")


@app.command("deactivate")
def run_deactivate(email: str, company: CompanyOption = None) -> None:
    """Sign an account out everywhere and refuse its sign-ins. Its records stay."""
    with begin_company_scope(company) as scope:
        user = users.set_user_active(scope, email, is_active=False)
    typer.echo(f"Deactivated {user.email}.")


@app.command("set-password")
def run_set_password(email: str, company: CompanyOption = None) -> None:
    """Set a password from a prompt or standard input, and sign the account out everywhere."""
    with begin_company_scope(company) as scope:
        user = users.get_user(scope, email)
        users.set_user_password(scope, user, read_password())
    typer.echo(f"Set the password of {user.email}.")


def read_password() -> str:
    # Never an argument, which the shell's history and the process list would show.
    if sys.stdin.isatty():
        return str(typer.prompt("New password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")
