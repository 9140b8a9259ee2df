from collections.abc import Iterable
from dataclasses import dataclass


class BackOfficeError(Exception):
    """A refused request. The message is one line, written for back-office staff."""


@dataclass(frozen=True)
class RowProblem:
    row_number: int
    column: str | None
    message: str

    def __str__(self) -> str:
        column = f", column {self.column}" if self.column else ""
        return f"Row {self.row_number}{column}: {self.message}"


class ImportRejectedError(BackOfficeError):
    def __init__(self, problems: Iterable[RowProblem]) -> None:
        self.problems = sorted(problems, key=lambda problem: problem.row_number)
        super().__init__(f"{format_count(len(self.problems), 'error')}. Nothing was imported.")


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_list(values: Iterable[str], max_count: int = 5) -> str:
    all_values = list(values)
    text = ", ".join(all_values[:max_count])
    omitted_count = len(all_values) - max_count
    return f"{text} and {omitted_count:,} more" if omitted_count > 0 else text
