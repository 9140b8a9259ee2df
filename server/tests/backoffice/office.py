import csv
import io
from dataclasses import dataclass
from pathlib import Path

from roadcase.cli.main import main

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "docs" / "samples"
SAMPLE_KINDS = ("items", "staff", "events", "pick-list")


@dataclass(frozen=True)
class Result:
    exit_code: int
    stdout: str
    stderr: str

    @property
    def summary(self):
        return self.stdout.splitlines()[-1]


def run_command(capsys, *arguments):
    exit_code = main([str(argument) for argument in arguments])
    return Result(exit_code, *capsys.readouterr())


class Office:
    """Runs the `roadcase` command for one company."""

    def __init__(self, company, capsys, directory):
        self.company = company
        self.capsys = capsys
        self.directory = directory

    def run_command(self, *arguments):
        result = run_command(self.capsys, *arguments, "--company", self.company.id)
        assert result.exit_code == 0, result.stderr
        return result

    def run_refused_command(self, *arguments):
        """Require a failure, and return its messages."""
        result = run_command(self.capsys, *arguments, "--company", self.company.id)
        assert result.exit_code != 0, result.stdout
        return result.stderr

    def write_file(self, *lines):
        path = self.directory / "import.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return path

    def import_lines(self, kind, *lines, options=()):
        return self.run_command("import", kind, self.write_file(*lines), *options)

    def import_refused_lines(self, kind, *lines, options=()):
        return self.run_refused_command("import", kind, self.write_file(*lines), *options)

    def export_rows(self, *arguments):
        text = self.run_command("export", *arguments).stdout.removeprefix("\ufeff")
        return list(csv.DictReader(io.StringIO(text)))
