"""The `roadcase` command. Each subcommand parses its arguments, calls a service and prints."""

from collections.abc import Sequence

import typer
from sqlalchemy.exc import DBAPIError

from roadcase.backoffice.errors import BackOfficeError, ImportRejectedError
from roadcase.cli import companies, events, exports, imports, labels, punches, sync, users
from roadcase.cli.database import describe_database_error

app = typer.Typer(
    help="Roadcase's back office. Reads the database address from DATABASE_URL.",
    add_completion=False,
)
app.add_typer(companies.app, name="company")
app.add_typer(users.app, name="user")
app.add_typer(imports.app, name="import")
app.add_typer(events.app, name="event")
app.add_typer(exports.app, name="export")
app.add_typer(punches.app, name="punch")
app.add_typer(labels.app, name="labels")
app.add_typer(sync.app, name="sync")


@app.callback(invoke_without_command=True)
def print_help_without_command(context: typer.Context) -> None:
    if context.invoked_subcommand is None:
        typer.echo(context.get_help())


def main(arguments: Sequence[str] | None = None) -> int:
    """Run the command and return its exit code. An expected failure prints one line."""
    try:
        exit_code: int | None = app(arguments, prog_name="roadcase", standalone_mode=False)
    except ImportRejectedError as error:
        typer.echo("\n".join(str(problem) for problem in error.problems), err=True)
        return print_error(str(error))
    except BackOfficeError as error:
        return print_error(str(error))
    except typer.TyperException as error:
        return print_error(f"{error.format_message().rstrip('.')}. See --help.", error.exit_code)
    except typer.Abort:
        return print_error("Cancelled.")
    except DBAPIError as error:
        return print_error(describe_database_error(error))
    except UnicodeEncodeError:
        return print_error("Some text does not fit the terminal's encoding. Use a UTF-8 locale.")
    except OSError as error:
        return print_error(f"{error.filename or 'File error'}: {error.strerror}.")
    return exit_code or 0


def print_error(message: str, exit_code: int = 1) -> int:
    typer.echo(f"Error: {' '.join(message.split())}", err=True)
    return exit_code
