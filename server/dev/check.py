"""Run the server's static checks, and compare the migrations with the models."""

import os
import subprocess
import sys
from pathlib import Path

from dev.temporary_database import create_temporary_database

SERVER_ROOT = Path(__file__).parents[1]
SCRIPTS_DIRECTORY = Path(sys.executable).parent

COMMANDS = [
    ["ruff", "check"],
    ["ruff", "format", "--check"],
    ["mypy"],
    ["lint-imports"],
    ["alembic", "check"],
]


def run_command(command: list[str], database_url: str) -> bool:
    print(f"> {' '.join(command)}", flush=True)
    process = subprocess.run(
        [SCRIPTS_DIRECTORY / command[0], *command[1:]],
        cwd=SERVER_ROOT,
        env=os.environ | {"DATABASE_URL": database_url},
        check=False,
    )
    return process.returncode == 0


def main() -> None:
    with create_temporary_database() as database_url:
        failed = [command for command in COMMANDS if not run_command(command, database_url)]
    if failed:
        sys.exit(f"Failed: {', '.join(' '.join(command) for command in failed)}")


if __name__ == "__main__":
    main()
